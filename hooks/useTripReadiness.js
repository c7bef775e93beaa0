import { useSelector } from 'react-redux';

import {
  checkBulletin,
  checkClosures,
  checkSector,
  checkSubscription,
  getTripDate,
} from '../domain/tripReadiness';
import { selectNowMs } from '../store/device';
import { selectSectorDownload } from '../store/downloads/selectors';
import { selectEntitlement } from '../store/entitlement';
import { selectResource, selectTimeZone } from '../store/resources/selectors';
import useResourceData from './useResourceData';

/** Returns the date of the next trip and the status of each check for `route`. */
export default function useTripReadiness(route) {
  const nowMs = useSelector(selectNowMs);
  const timeZone = useSelector(selectTimeZone);
  const entitlement = useSelector(selectEntitlement);
  const sectorStatus = useSelector((state) =>
    checkSector(selectSectorDownload(state, route.sector_id)),
  );
  const bulletinResponse = useResourceData('bulletin');
  const isBulletinStored = useSelector((state) => selectResource(state, 'bulletin').isStored);
  useResourceData('closures');
  const closuresEntry = useSelector((state) => selectResource(state, 'closures').entry);

  const tripDate = getTripDate(nowMs, timeZone);
  return {
    tripDate,
    statuses: {
      sector: sectorStatus,
      bulletin: route.in_forecast_area
        ? checkBulletin(isBulletinStored ? bulletinResponse : null, tripDate, timeZone)
        : 'outsideArea',
      subscription: checkSubscription(entitlement, tripDate, timeZone, nowMs),
      closures: checkClosures(closuresEntry, route, tripDate, nowMs),
    },
  };
}
