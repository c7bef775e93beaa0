import { createSlice } from '@reduxjs/toolkit';
import { boolean, nullable, string, type } from 'superstruct';

import { hasPremiumAccess } from '../domain/entitlement';
import { getEpochMs } from '../domain/time';
import { selectNowMs } from './device';

export const entitlementSchema = type({
  active: boolean(),
  product_id: nullable(string()),
  expires_at: nullable(string()),
  last_verified_at: nullable(string()),
});

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { active: false, product_id: null, expires_at: null, last_verified_at: null },
  reducers: {
    setEntitlement: (_entitlement, action) => action.payload,
  },
});

export const selectEntitlement = entitlementSlice.selectSlice;

export function selectHasPremiumAccess(state) {
  return hasPremiumAccess(selectEntitlement(state), selectNowMs(state));
}

export function selectIsRenewalDue(state) {
  const entitlement = selectEntitlement(state);
  return entitlement.active && selectNowMs(state) >= getEpochMs(entitlement.expires_at);
}

/** @param {import('../services/billing').Subscription | null} subscription */
function recordSubscription(subscription) {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      entitlementSlice.actions.setEntitlement({
        active: subscription?.active ?? false,
        product_id: subscription?.product_id ?? null,
        expires_at: subscription?.expires_at ?? null,
        last_verified_at: new Date(clock.getTime()).toISOString(),
      }),
    );
}

/** Asks the store for the subscription. An unreachable store leaves the entitlement unchanged. */
export function verifyEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const entitlementBeforeRequest = selectEntitlement(getState());
    const [answer] = await Promise.allSettled([billing.currentEntitlement()]);
    // A purchase that completed during the request is newer than the answer.
    const isSuperseded = selectEntitlement(getState()) !== entitlementBeforeRequest;
    if (answer.status === 'fulfilled' && !isSuperseded) dispatch(recordSubscription(answer.value));
  };
}

/** Resolves to 'purchased' or 'cancelled', and rejects when the purchase fails. */
export function purchaseSubscription(productId) {
  return async (dispatch, _getState, { billing }) => {
    const subscription = await billing.purchase(productId);
    if (!subscription) return 'cancelled';
    dispatch(recordSubscription(subscription));
    return 'purchased';
  };
}

/** Resolves to 'restored' or 'notFound', and rejects when the store is unreachable. */
export function restoreSubscription() {
  return async (dispatch, getState, { billing }) => {
    dispatch(recordSubscription(await billing.restore()));
    return selectHasPremiumAccess(getState()) ? 'restored' : 'notFound';
  };
}
