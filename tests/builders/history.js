import { HOUR_MS } from '../../domain/time';

const LATEST_TIME = '2027-01-13T14:00:00Z';

/** Returns `hourCount` + 1 hourly instants up to `endTime`: by default, Wednesday 09:00 in the range. */
export function buildHourlyTimes(hourCount, endTime = LATEST_TIME) {
  return Array.from({ length: hourCount + 1 }, (_value, index) =>
    new Date(Date.parse(endTime) - (hourCount - index) * HOUR_MS).toISOString(),
  );
}
