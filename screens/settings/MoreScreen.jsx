import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faKitMedical } from '@fortawesome/free-solid-svg-icons/faKitMedical';
import { useTranslation } from 'react-i18next';

import AboutRow from '../../components/settings/AboutRow';
import OfflineMapsRow from '../../components/settings/OfflineMapsRow';
import SubscriptionBanner from '../../components/subscription/SubscriptionBanner';
import ListCard from '../../components/ui/ListCard';
import ListRow from '../../components/ui/ListRow';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollPage from '../../components/ui/ScrollPage';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.more')}>
      <ScrollPage>
        <Notice
          variant="warning"
          icon={faKitMedical}
          title={t('emergency.title')}
          message={t('settings.more.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
        <ListCard>
          <OfflineMapsRow />
          <ListRow
            icon={faBan}
            title={t('closures.title')}
            subtitle={t('settings.more.closures')}
            onPress={() => navigation.navigate('Closures')}
          />
        </ListCard>
        <SubscriptionBanner />
        <ListCard>
          <ListRow
            icon={faGear}
            title={t('settings.title')}
            subtitle={t('settings.more.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <AboutRow />
        </ListCard>
      </ScrollPage>
    </Screen>
  );
}
