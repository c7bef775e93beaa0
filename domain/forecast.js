import { getEpochMs, HOUR_MS } from './time';

/** @typedef {import('../services/api/schema').SchemaPublicForecast} PublicForecast */

// The longest regular interval between two issues, from afternoon to morning, is about 13 hours.
const MAX_CURRENT_AGE_MS = 14 * HOUR_MS;

/** @param {PublicForecast} forecast */
export function isForecastStale(forecast, nowMs) {
  return nowMs - getEpochMs(forecast.issued_at) > MAX_CURRENT_AGE_MS;
}

/** @param {PublicForecast | null} forecast */
export function getRemainingPeriods(forecast, nowMs) {
  return (forecast?.periods ?? []).filter((period) => getEpochMs(period.ends_at) > nowMs);
}

/**
 * Classifies `period` by its date. Its own name, such as "Today", is true only on the issue date.
 * @returns {'today' | 'tonight' | 'overnight' | 'day' | 'night'}
 */
export function getPeriodKind(period, today) {
  if (!period.is_night) return period.date === today ? 'today' : 'day';
  if (period.date < today) return 'overnight';
  return period.date === today ? 'tonight' : 'night';
}

export function hasWarningExpired(warning, nowMs) {
  return warning.expires_at !== null && nowMs > getEpochMs(warning.expires_at);
}
