import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AboutRow from '../../components/settings/AboutRow';
import OfflineMapsRow from '../../components/settings/OfflineMapsRow';
import ListCard from '../../components/ui/ListCard';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScrollPage from '../../components/ui/ScrollPage';
import SectionTitle from '../../components/ui/SectionTitle';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { LANGUAGES } from '../../domain/language';
import { UNIT_SYSTEMS } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import useSubscriptionStatusText from '../../hooks/useSubscriptionStatusText';
import { selectLanguage, selectUnits, setLanguage, setUnits } from '../../store/settings';

const EXAMPLE_QUANTITIES = ['elevation', 'depth', 'speed', 'temperature'];

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormat();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const units = useSelector(selectUnits);
  const subscriptionStatusText = useSubscriptionStatusText();

  return (
    <Screen title={t('settings.title')}>
      <ScrollPage>
        <SectionTitle title={t('settings.language')} />
        <SegmentedControl
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`settings.languageName.${value}`),
          }))}
          value={language}
          onChange={(value) => dispatch(setLanguage(value))}
        />
        <SectionTitle
          title={t('settings.units')}
          detail={EXAMPLE_QUANTITIES.map(getUnitSymbol).join(' · ')}
        />
        <SegmentedControl
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.unitSystem.${value}`),
          }))}
          value={units}
          onChange={(value) => dispatch(setUnits(value))}
        />
        <SectionTitle title={t('settings.thisPhone')} />
        <ListCard>
          <ListRow
            icon={faMountainSun}
            title={t('settings.subscription')}
            subtitle={subscriptionStatusText}
            onPress={() => navigation.navigate('Paywall')}
          />
          <OfflineMapsRow />
          <AboutRow />
        </ListCard>
      </ScrollPage>
    </Screen>
  );
}
