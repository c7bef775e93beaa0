import { getSubscriptionStatus, hasPremiumAccess } from '../../domain/entitlement';

const ENTITLEMENT = {
  active: true,
  product_id: 'monthly',
  expires_at: '2027-01-10T12:00:00Z',
  last_verified_at: '2027-01-09T12:00:00Z',
};

it.each([
  ['1 s before expiry', '2027-01-10T11:59:59Z', true],
  ['at expiry', '2027-01-10T12:00:00Z', true],
  ['exactly 3 days after expiry', '2027-01-13T12:00:00Z', true],
  ['3 days and 1 s after expiry', '2027-01-13T12:00:01Z', false],
])('without an answer from the store, access %s (%s) is %s', (_name, time, expected) => {
  expect(hasPremiumAccess(ENTITLEMENT, Date.parse(time))).toBe(expected);
});

it('gives no grace once the store has answered after the expiry', () => {
  const entitlement = { ...ENTITLEMENT, last_verified_at: '2027-01-10T12:00:00Z' };

  expect(hasPremiumAccess(entitlement, Date.parse('2027-01-10T12:00:00Z'))).toBe(false);
});

it('denies access to a revoked subscription before its expiry', () => {
  const entitlement = { ...ENTITLEMENT, active: false };

  expect(hasPremiumAccess(entitlement, Date.parse('2027-01-09T13:00:00Z'))).toBe(false);
});

it.each([
  ['2027-01-09T13:00:00Z', 'active'],
  ['2027-01-11T12:00:00Z', 'grace'],
  ['2027-01-20T12:00:00Z', 'expired'],
])('the status at %s is %s', (time, expected) => {
  expect(getSubscriptionStatus(ENTITLEMENT, Date.parse(time))).toBe(expected);
});
