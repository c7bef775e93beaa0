import { faPersonSkiingNordic } from '@fortawesome/free-solid-svg-icons/faPersonSkiingNordic';
import { useTranslation } from 'react-i18next';

import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import SavedAtBanner from '../../components/resources/SavedAtBanner';
import RouteList from '../../components/routes/RouteList';
import MessageState from '../../components/ui/MessageState';
import Screen from '../../components/ui/Screen';
import useResourceData from '../../hooks/useResourceData';

const RESOURCE_NAMES = ['routes', 'sectors', 'closures', 'bulletin'];

export default function RoutesScreen() {
  const { t } = useTranslation();
  const routes = useResourceData('routes')?.routes ?? [];
  const sectors = useResourceData('sectors')?.sectors ?? [];

  if (routes.length === 0) {
    return (
      <ResourceScreen title={t('common.tabs.routes')} resourceNames={RESOURCE_NAMES}>
        <ResourceView resourceName="routes" skeletonHeights={[112, 112, 112, 112, 112]}>
          {() => (
            <MessageState
              icon={faPersonSkiingNordic}
              title={t('routes.empty.title')}
              message={t('routes.empty.message')}
            />
          )}
        </ResourceView>
      </ResourceScreen>
    );
  }
  return (
    <Screen title={t('common.tabs.routes')}>
      <SavedAtBanner resourceNames={RESOURCE_NAMES} />
      <RouteList routes={routes} sectors={sectors} resourceNames={RESOURCE_NAMES} />
    </Screen>
  );
}
