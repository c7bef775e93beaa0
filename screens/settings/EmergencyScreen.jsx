import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';

import EmergencyPositionCard from '../../components/settings/EmergencyPositionCard';
import RescueSteps from '../../components/settings/RescueSteps';
import AppText from '../../components/ui/AppText';
import ListCard from '../../components/ui/ListCard';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScrollPage from '../../components/ui/ScrollPage';
import SectionTitle from '../../components/ui/SectionTitle';
import useFormat from '../../hooks/useFormat';
import useOpenUrl from '../../hooks/useOpenUrl';
import useResourceData from '../../hooks/useResourceData';

export default function EmergencyScreen() {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const openUrl = useOpenUrl();
  const contacts = useResourceData('range')?.range?.emergency_contacts ?? [];

  return (
    <Screen title={t('emergency.title')}>
      <ScrollPage>
        <EmergencyPositionCard />
        <SectionTitle variant="title" title={t('emergency.contacts.title')} />
        {contacts.length > 0 ? (
          <ListCard>
            {contacts.map((contact, index) => (
              <ListRow
                key={index}
                icon={faPhone}
                title={contact.phone}
                titleVariant="heading"
                subtitle={localizeField(contact, 'name')}
                onPress={() => openUrl(`tel:${contact.phone.replace(/[^\d+]/g, '')}`)}
              />
            ))}
          </ListCard>
        ) : (
          <AppText variant="bodyBold">{t('emergency.contacts.none')}</AppText>
        )}
        <AppText color="textSecondary">{t('emergency.contacts.advice')}</AppText>
        <SectionTitle variant="title" title={t('emergency.rescue.title')} />
        <RescueSteps />
      </ScrollPage>
    </Screen>
  );
}
