import { getEpochMs, MINUTE_MS } from '../../domain/time';
import { selectIsOnline, selectNowMs } from '../device';
import { RESOURCES } from './definitions';

const MAX_ENTRY_AGE_MS = 15 * MINUTE_MS;
// A revalidation starts at MAX_ENTRY_AGE_MS. The margin keeps the banner from flashing during it.
const UNCONFIRMED_ENTRY_AGE_MS = MAX_ENTRY_AGE_MS + 2 * MINUTE_MS;
const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function selectResource(state, name) {
  return state.resources[name];
}

export function selectResourceData(state, name) {
  return selectResource(state, name).entry?.data ?? null;
}

/** `/bulletin` repeats the range's time zone, so that the ratings wait for one request only. */
export function selectTimeZone(state) {
  return (
    selectResourceData(state, 'range')?.range?.time_zone ??
    selectResourceData(state, 'bulletin')?.time_zone ??
    DEVICE_TIME_ZONE
  );
}

// The absolute value makes an entry old after the phone's clock was set back, too.
function selectEntryAgeMs(state, entry) {
  return Math.abs(selectNowMs(state) - entry.savedAt);
}

export function selectNeedsRevalidation(state, name) {
  const { entry, hasFailed } = selectResource(state, name);
  if (!entry || hasFailed || selectEntryAgeMs(state, entry) > MAX_ENTRY_AGE_MS) return true;
  const deadlines = RESOURCES[name].getDeadlines?.(entry.data) ?? [];
  return deadlines.some((deadline) => deadline && selectNowMs(state) >= getEpochMs(deadline));
}

/** `savedAt` is the save time of the oldest entry that the server has not confirmed, or null. */
export function selectCacheStatus(state, names) {
  const unconfirmedResources = names
    .map((name) => selectResource(state, name))
    .filter(({ entry }) => entry !== null)
    .filter(
      ({ entry, hasFailed }) =>
        hasFailed ||
        !selectIsOnline(state) ||
        selectEntryAgeMs(state, entry) > UNCONFIRMED_ENTRY_AGE_MS,
    );
  const saveTimes = unconfirmedResources.map(({ entry }) => entry.savedAt);
  return {
    savedAt: saveTimes.length > 0 ? Math.min(...saveTimes) : null,
    isLoading: unconfirmedResources.some(({ isLoading }) => isLoading),
  };
}
