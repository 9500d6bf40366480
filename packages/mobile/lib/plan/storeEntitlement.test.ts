import { FREE_ENTITLEMENT, type Entitlement } from './entitlement';
import { mergeStoreEntitlement } from './storeEntitlement';

const STORED: Entitlement = {
  isSupporter: true,
  plan: 'monthly',
  expiresAt: '2027-02-01T00:00:00.000Z',
  inTrial: false,
  willRenew: false,
};

it('ends the entitlement on a complete report that grants nothing', () => {
  expect(mergeStoreEntitlement(STORED, FREE_ENTITLEMENT)).toEqual(FREE_ENTITLEMENT);
});

it('keeps the entitlement on a partial report that grants nothing', () => {
  expect(mergeStoreEntitlement(STORED, { ...FREE_ENTITLEMENT, isPartial: true })).toBe(STORED);
});

it('keeps the last known renewal setting on a partial report of the same period', () => {
  expect(mergeStoreEntitlement(STORED, { ...STORED, willRenew: true, isPartial: true })).toBe(
    STORED,
  );
});

it('takes a later expiry from a partial report', () => {
  const renewed = { ...STORED, expiresAt: '2027-03-01T00:00:00.000Z' };

  expect(mergeStoreEntitlement(STORED, { ...renewed, isPartial: true })).toEqual(renewed);
});
