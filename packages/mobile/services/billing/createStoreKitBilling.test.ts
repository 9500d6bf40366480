import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import type {
  StoreKit,
  StoreKitProduct,
  StoreKitPurchase,
  StoreKitTransaction,
} from '@/modules/store-kit/types';

import { createStoreKitBilling } from './createStoreKitBilling';
import { PRODUCT_IDS } from './storeKitMapping';

const PAST = '2001-01-01T00:00:00.000Z';
const FUTURE = '2101-01-01T00:00:00.000Z';

const YEARLY_PRODUCT: StoreKitProduct = {
  id: PRODUCT_IDS.yearly,
  price: 19.99,
  displayPrice: '19,99 €',
  freeTrialUnit: 'week',
  freeTrialUnitCount: 1,
  isEligibleForIntroOffer: true,
};

function createTransaction(overrides: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return {
    productId: PRODUCT_IDS.yearly,
    expirationTime: Date.parse(FUTURE),
    isRevoked: false,
    isUpgraded: false,
    isIntroductoryOffer: false,
    renewalState: 'subscribed',
    willAutoRenew: true,
    gracePeriodExpirationTime: null,
    ...overrides,
  };
}

function createPurchase(overrides: Partial<StoreKitTransaction> = {}): StoreKitPurchase {
  const transaction = createTransaction({ renewalState: null, willAutoRenew: null, ...overrides });
  return { status: 'purchased', transaction };
}

function createBilling(transactions: StoreKitTransaction[], overrides: Partial<StoreKit> = {}) {
  return createStoreKitBilling({
    getProducts: () => Promise.resolve([YEARLY_PRODUCT]),
    getLatestTransactions: () => Promise.resolve(transactions),
    purchase: () => Promise.resolve(createPurchase()),
    sync: () => Promise.resolve('synced'),
    showManageSubscriptions: () => Promise.resolve(),
    addListener: () => ({ remove: jest.fn() }),
    ...overrides,
  });
}

describe('getProducts', () => {
  it("returns the store's price and the trial in days", async () => {
    expect(await createBilling([]).getProducts()).toEqual([
      { planId: 'yearly', price: 19.99, displayPrice: '19,99 €', trialDays: 7 },
    ]);
  });

  it('offers no trial to a user who has had one', async () => {
    const product = { ...YEARLY_PRODUCT, isEligibleForIntroOffer: false };
    const billing = createBilling([], { getProducts: () => Promise.resolve([product]) });

    expect(await billing.getProducts()).toMatchObject([{ trialDays: null }]);
  });

  it('offers no trial after one that ended while the app was running', async () => {
    const billing = createBilling([createTransaction({ isIntroductoryOffer: true })]);

    expect(await billing.getProducts()).toMatchObject([{ trialDays: null }]);
  });

  it('rejects when the store lists neither plan', async () => {
    const billing = createBilling([], { getProducts: () => Promise.resolve([]) });

    await expect(billing.getProducts()).rejects.toThrow(PRODUCT_IDS.yearly);
  });
});

describe('getEntitlement', () => {
  it('reports the plan, expiry, trial and renewal setting of an active subscription', async () => {
    const transaction = createTransaction({ isIntroductoryOffer: true, willAutoRenew: false });

    expect(await createBilling([transaction]).getEntitlement()).toEqual({
      isSupporter: true,
      plan: 'yearly',
      expiresAt: FUTURE,
      inTrial: true,
      willRenew: false,
      isPartial: false,
    });
  });

  it('extends the expiry to the end of the billing grace period', async () => {
    const transaction = createTransaction({
      expirationTime: Date.parse(PAST),
      renewalState: 'inGracePeriod',
      gracePeriodExpirationTime: Date.parse(FUTURE),
    });

    expect(await createBilling([transaction]).getEntitlement()).toMatchObject({
      expiresAt: FUTURE,
    });
  });

  it.each<Partial<StoreKitTransaction>>([
    { renewalState: 'expired' },
    { renewalState: 'inBillingRetryPeriod' },
    { renewalState: null, isRevoked: true },
  ])('conclusively grants nothing for %j', async (overrides) => {
    const billing = createBilling([createTransaction(overrides)]);

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('follows the newer transaction after a change of plan', async () => {
    const billing = createBilling([
      createTransaction({ expirationTime: Date.parse(PAST) }),
      createTransaction({ productId: PRODUCT_IDS.monthly }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'monthly', expiresAt: FUTURE });
  });

  it('follows the newer transaction during a grace period', async () => {
    const gracePeriod = {
      renewalState: 'inGracePeriod',
      gracePeriodExpirationTime: Date.parse(FUTURE),
    } as const;
    const billing = createBilling([
      createTransaction({ ...gracePeriod, productId: PRODUCT_IDS.monthly, expirationTime: 0 }),
      createTransaction({ ...gracePeriod, expirationTime: Date.parse(PAST) }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'yearly' });
  });

  it('ignores a transaction that an upgrade replaced', async () => {
    const billing = createBilling([
      createTransaction({ productId: PRODUCT_IDS.monthly, isUpgraded: true }),
      createTransaction({ isRevoked: true }),
    ]);

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('is partial when StoreKit has no transaction', async () => {
    expect(await createBilling([]).getEntitlement()).toMatchObject({
      isSupporter: false,
      isPartial: true,
    });
  });

  it('is partial when StoreKit has no renewal information', async () => {
    const transaction = createTransaction({ renewalState: null, willAutoRenew: null });

    expect(await createBilling([transaction]).getEntitlement()).toMatchObject({ isPartial: true });
  });
});

describe('purchase', () => {
  it('completes with the entitlement of the verified transaction', async () => {
    expect(await createBilling([]).purchase('yearly')).toMatchObject({
      status: 'completed',
      entitlement: { isSupporter: true, expiresAt: FUTURE },
    });
  });

  it('holds while StoreKit still lists the previous, expired transaction', async () => {
    const billing = createBilling([
      createTransaction({ expirationTime: Date.parse(PAST), renewalState: 'expired' }),
    ]);

    await billing.purchase('yearly');

    expect(await billing.getEntitlement()).toMatchObject({ isSupporter: true, expiresAt: FUTURE });
  });

  it('holds beside a refunded plan that expires later', async () => {
    const refunded = createTransaction({ isRevoked: true, expirationTime: Date.parse(FUTURE) + 1 });
    const purchase = async () => createPurchase({ productId: PRODUCT_IDS.monthly });
    const billing = createBilling([refunded], { purchase });

    await billing.purchase('monthly');

    expect(await billing.getEntitlement()).toMatchObject({ isSupporter: true, plan: 'monthly' });
  });

  it('ends once StoreKit lists it as refunded', async () => {
    const billing = createBilling([createTransaction({ isRevoked: true })]);

    await billing.purchase('yearly');

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('rejects when StoreKit returns an expired transaction', async () => {
    const purchase = async () => createPurchase({ expirationTime: Date.parse(PAST) });

    await expect(createBilling([], { purchase }).purchase('yearly')).rejects.toThrow('inactive');
  });

  it.each(['pending', 'cancelled'] as const)('carries no entitlement when %s', async (status) => {
    const billing = createBilling([createTransaction()], {
      purchase: () => Promise.resolve({ status }),
    });

    expect(await billing.purchase('yearly')).toEqual({ status });
  });
});

it('reports a restore as cancelled when the user dismisses the sign-in prompt', async () => {
  const billing = createBilling([], { sync: () => Promise.resolve('cancelled') });

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

describe('onEntitlementChange', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function observeChanges(getLatestTransactions: StoreKit['getLatestTransactions']) {
    const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
    const listener = jest.fn();
    createBilling([], { addListener, getLatestTransactions }).onEntitlementChange(listener);
    return { listener, announceChange: addListener.mock.lastCall[1] };
  }

  it('reports a renewal that StoreKit lists a second after announcing it', async () => {
    let transaction = createTransaction({ renewalState: 'expired' });
    const { listener, announceChange } = observeChanges(async () => [transaction]);

    announceChange();
    await jest.advanceTimersByTimeAsync(1000);
    transaction = createTransaction();
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toMatchObject([[{ isSupporter: true, expiresAt: FUTURE }]]);
  });

  it('drops a read that a later change has superseded', async () => {
    const staleTransactions = [createTransaction({ renewalState: 'expired' })];
    const slowRead = new Promise((resolve) => setTimeout(resolve, 10_000, staleTransactions));
    const { listener, announceChange } = observeChanges(
      jest.fn().mockReturnValueOnce(slowRead).mockResolvedValue([createTransaction()]),
    );

    announceChange();
    await jest.advanceTimersByTimeAsync(2000);
    announceChange();
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toMatchObject([[{ isSupporter: true }]]);
  });
});
