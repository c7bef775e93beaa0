import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';

import ResourceScreen from '../resources/ResourceScreen';
import ResourceView from '../resources/ResourceView';
import MessageState from '../ui/MessageState';

/** The loading, error and withdrawn states of a screen about one route. */
export default function UnavailableRoutePage() {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('routes.route')} resourceNames={['routes']}>
      <ResourceView resourceName="routes" skeletonHeights={[200, 70, 100, 130]}>
        {() => (
          <MessageState
            icon={faRoute}
            title={t('routes.withdrawn.title')}
            message={t('routes.withdrawn.message')}
          />
        )}
      </ResourceView>
    </ResourceScreen>
  );
}
