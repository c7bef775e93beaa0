/**
 * @typedef {object} Product
 * @property {string} id
 * @property {'monthly' | 'annual'} period
 * @property {number} price
 * @property {string} currency ISO 4217 code.
 *
 * @typedef {object} Subscription
 * @property {boolean} active
 * @property {string} product_id
 * @property {string} expires_at ISO 8601 instant.
 *
 * @typedef {object} Billing Each method rejects when the store fails or is unreachable.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Subscription | null>} purchase Null if cancelled.
 * @property {() => Promise<Subscription | null>} restore Null without a purchase history.
 * @property {() => Promise<Subscription | null>} currentEntitlement
 */

async function rejectAsUnavailable() {
  throw new Error('No store billing adapter is connected.');
}

/** @type {Billing} */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
};
