import { FREE_ENTITLEMENT, getBackgroundExpiry, isEntitlementActive } from './entitlement';

const expiresAt = '2026-06-01T12:00:00.000Z';
const entitlement = { ...FREE_ENTITLEMENT, isSupporter: true, expiresAt };

it('is active until it expires', () => {
  const times = [Date.parse(expiresAt) - 1, Date.parse(expiresAt)];
  expect(times.map((now) => isEntitlementActive(entitlement, now))).toEqual([true, false]);
});

it('lasts 35 days longer in the background while it is set to renew', () => {
  expect(getBackgroundExpiry({ ...entitlement, willRenew: true })).toBe('2026-07-06T12:00:00.000Z');
});

it('ends on its expiry date in the background once it is cancelled', () => {
  expect(getBackgroundExpiry(entitlement)).toBe(expiresAt);
});
