import { useTranslation } from 'react-i18next';

import ResourceScreen from '../../components/resources/ResourceScreen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import AlpineForecastView from '../../components/weather/AlpineForecastView';
import PublicForecastView from '../../components/weather/PublicForecastView';

const TABS = {
  public: { resourceName: 'publicForecast', TabView: PublicForecastView },
  alpine: { resourceName: 'alpineForecast', TabView: AlpineForecastView },
};

export default function WeatherScreen({ navigation, route }) {
  const { t } = useTranslation();
  const selectedTab = route.params?.tab === 'alpine' ? 'alpine' : 'public';
  const { resourceName, TabView } = TABS[selectedTab];
  return (
    <ResourceScreen title={t('weather.title')} resourceNames={[resourceName]}>
      <SegmentedControl
        options={Object.keys(TABS).map((tab) => ({ value: tab, label: t(`weather.tabs.${tab}`) }))}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      <TabView />
    </ResourceScreen>
  );
}
