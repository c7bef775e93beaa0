import { DAY_MS, getEpochMs } from './time';

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/**
 * Decides premium access at `nowMs`. The grace period applies only while the store has not
 * answered since `expires_at`.
 */
export function hasPremiumAccess(entitlement, nowMs) {
  if (!entitlement.active) return false;
  const expiresAtMs = getEpochMs(entitlement.expires_at);
  if (nowMs < expiresAtMs) return true;
  const isExpiryConfirmed = getEpochMs(entitlement.last_verified_at) >= expiresAtMs;
  return !isExpiryConfirmed && nowMs <= expiresAtMs + OFFLINE_GRACE_MS;
}

export function isRouteUnlocked(route, hasAccess) {
  return hasAccess || !route.premium;
}

/** @returns {'free' | 'active' | 'grace' | 'expired'} */
export function getSubscriptionStatus(entitlement, nowMs) {
  if (entitlement.expires_at === null) return 'free';
  const isPastExpiry = nowMs >= getEpochMs(entitlement.expires_at);
  if (hasPremiumAccess(entitlement, nowMs)) return isPastExpiry ? 'grace' : 'active';
  return isPastExpiry ? 'expired' : 'free';
}
