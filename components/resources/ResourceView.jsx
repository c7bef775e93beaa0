import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faSignal } from '@fortawesome/free-solid-svg-icons/faSignal';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import useResourceData from '../../hooks/useResourceData';
import { selectIsOnline } from '../../store/device';
import { selectResource } from '../../store/resources/selectors';
import { refreshResources } from '../../store/resources/thunks';
import Button from '../ui/Button';
import MessageState from '../ui/MessageState';
import Skeleton from '../ui/Skeleton';

/**
 * Selects the skeleton, error, empty or content view of one resource.
 * `children` renders the content from the response; `emptyState` holds MessageState's props.
 */
export default function ResourceView({
  resourceName,
  skeletonHeights,
  isEmpty,
  emptyState,
  children,
}) {
  const data = useResourceData(resourceName);
  if (!data) return <PendingView resourceName={resourceName} skeletonHeights={skeletonHeights} />;
  if (isEmpty?.(data)) return <MessageState {...emptyState} />;
  return children(data);
}

function PendingView({ resourceName, skeletonHeights }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { hasFailed, isLoading } = useSelector((state) => selectResource(state, resourceName));
  if (!hasFailed) return <Skeleton heights={skeletonHeights} />;

  return (
    <MessageState
      icon={isOnline ? faCloudArrowDown : faSignal}
      title={t(isOnline ? 'common.loadError.title' : 'common.offlineError.title')}
      message={t(isOnline ? 'common.loadError.message' : 'common.offlineError.message')}
    >
      <Button
        title={t('common.retry')}
        isLoading={isLoading}
        onPress={() => dispatch(refreshResources([resourceName]))}
      />
    </MessageState>
  );
}
