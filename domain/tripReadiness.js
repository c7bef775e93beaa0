// Whether the phone is ready for a day without signal. Nothing here assesses terrain.

import { isRouteClosed } from './closures';
import { hasPremiumAccess } from './entitlement';
import { addCalendarDays, DAY_MS, getCalendarDate, getEpochMs, getZonedEpochMs } from './time';

// From this local time on, skiers plan for the next day.
const SKI_DAY_END_TIME = '16:00';
const MAX_CLOSURES_AGE_MS = DAY_MS;

export function getTripDate(nowMs, timeZone) {
  const today = getCalendarDate(nowMs, timeZone);
  const hasSkiDayEnded = nowMs >= getZonedEpochMs(today, SKI_DAY_END_TIME, timeZone);
  return hasSkiDayEnded ? addCalendarDays(today, 1) : today;
}

export function checkSector({ status, isUsable, isUpdateAvailable }) {
  if (status === 'queued' || status === 'downloading') return 'pending';
  if (!isUsable) return 'missing';
  return isUpdateAvailable ? 'outdated' : 'ready';
}

export function checkBulletin(storedResponse, tripDate, timeZone) {
  const bulletin = storedResponse?.bulletin;
  if (!bulletin || storedResponse.season_ended) return 'missing';
  const coversDay =
    bulletin.days.some(({ date }) => date === tripDate) &&
    getEpochMs(bulletin.valid_until) >= getZonedEpochMs(tripDate, SKI_DAY_END_TIME, timeZone);
  return coversDay ? 'ready' : 'missing';
}

export function checkSubscription(entitlement, tripDate, timeZone, nowMs) {
  if (!hasPremiumAccess(entitlement, nowMs)) return 'missing';
  const tripEndMs = getZonedEpochMs(addCalendarDays(tripDate, 1), '00:00', timeZone);
  return getEpochMs(entitlement.expires_at) >= tripEndMs ? 'ready' : 'ending';
}

export function checkClosures(cacheEntry, route, tripDate, nowMs) {
  if (!cacheEntry) return 'unknown';
  if (isRouteClosed(cacheEntry.data.closures, route, tripDate)) return 'closed';
  return nowMs - cacheEntry.savedAt > MAX_CLOSURES_AGE_MS ? 'unknown' : 'ready';
}
