import { DAY_MS, getEpochMs } from '../../domain/time';

const PRODUCTS = [
  { id: 'annual', period: 'annual', price: 29.99, currency: 'CAD' },
  { id: 'monthly', period: 'monthly', price: 7.99, currency: 'CAD' },
];
const DURATIONS_MS = { annual: 365 * DAY_MS, monthly: 30 * DAY_MS };

/** @returns {import('../../services/billing').Billing} */
export function createBillingStandIn(switches, clock) {
  function assertStoreReachable() {
    const { isOffline, isStoreReachable } = switches.getValues();
    if (isOffline || !isStoreReachable) throw new Error('The store is unreachable.');
  }

  async function getSubscription() {
    assertStoreReachable();
    const { storeSubscription } = switches.getValues();
    if (!storeSubscription) return null;
    const active = getEpochMs(storeSubscription.expires_at) > clock.getTime();
    return { ...storeSubscription, active };
  }

  return {
    async getProducts() {
      assertStoreReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertStoreReachable();
      const { purchaseOutcome } = switches.getValues();
      if (purchaseOutcome === 'cancel') return null;
      if (purchaseOutcome === 'fail') throw new Error(`Payment for "${productId}" was declined.`);
      const expiresAt = new Date(clock.getTime() + DURATIONS_MS[productId]).toISOString();
      switches.setValues({ storeSubscription: { product_id: productId, expires_at: expiresAt } });
      return getSubscription();
    },
    restore: getSubscription,
    currentEntitlement: getSubscription,
  };
}
