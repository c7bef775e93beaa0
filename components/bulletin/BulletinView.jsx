import { useSelector } from 'react-redux';

import { getBulletinStatus } from '../../domain/bulletin';
import { selectNowMs } from '../../store/device';
import ResourceView from '../resources/ResourceView';
import NoBulletinCard from './NoBulletinCard';

/** Selects the view of the `/bulletin` resource. `children` renders a bulletin of this season. */
export default function BulletinView({ skeletonHeights, children }) {
  const nowMs = useSelector(selectNowMs);

  function renderResponse(response) {
    const status = getBulletinStatus(response, nowMs);
    if (status === 'current' || status === 'expired') return children(response.bulletin);
    return <NoBulletinCard status={status} lastBulletin={response.bulletin} />;
  }

  return (
    <ResourceView resourceName="bulletin" skeletonHeights={skeletonHeights}>
      {renderResponse}
    </ResourceView>
  );
}
