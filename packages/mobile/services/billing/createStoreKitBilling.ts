import { isEntitlementActive } from '@/lib/plan/entitlement';
import type { StoreEntitlement } from '@/lib/plan/storeEntitlement';
import type { StoreKit, StoreKitTransaction } from '@/modules/store-kit/types';

import type { Billing } from '../Billing';
import { getExpiry, mapProducts, mapTransactions, PRODUCT_IDS } from './storeKitMapping';

/** StoreKit can return the previous state for about a second after it announces a change. */
const CHANGE_DEBOUNCE_MS = 1500;

function isListed(purchase: StoreKitTransaction, transactions: StoreKitTransaction[]): boolean {
  return transactions.some(
    (listed) => listed.productId === purchase.productId && getExpiry(listed) >= getExpiry(purchase),
  );
}

export function createStoreKitBilling(storeKit: StoreKit): Billing {
  const productIds = Object.values(PRODUCT_IDS);
  /** The last purchase, until StoreKit lists it. */
  let unlistedPurchases: StoreKitTransaction[] = [];

  async function getEntitlement(): Promise<StoreEntitlement> {
    const transactions = await storeKit.getLatestTransactions(productIds);
    unlistedPurchases = unlistedPurchases.filter((purchase) => !isListed(purchase, transactions));
    return mapTransactions([...transactions, ...unlistedPurchases]);
  }

  return {
    isAvailable: true,
    getEntitlement,

    async getProducts() {
      const [storeProducts, transactions] = await Promise.all([
        storeKit.getProducts(productIds),
        storeKit.getLatestTransactions(productIds),
      ]);
      const products = mapProducts(storeProducts, transactions);
      if (products.length === 0) {
        throw new Error(`The App Store returned none of productIds=${productIds.join(',')}`);
      }
      return products;
    },

    async purchase(planId) {
      const result = await storeKit.purchase(PRODUCT_IDS[planId]);
      if (result.status !== 'purchased') return { status: result.status };

      // StoreKit can report success with an expired transaction and make no purchase.
      const entitlement = mapTransactions([result.transaction]);
      if (!isEntitlementActive(entitlement, Date.now())) {
        throw new Error(`StoreKit returned an inactive transaction for planId=${planId}`);
      }
      unlistedPurchases = [result.transaction];
      return { status: 'completed', entitlement };
    },

    async restore() {
      if ((await storeKit.sync()) === 'cancelled') return { status: 'cancelled' };
      return { status: 'completed', entitlement: await getEntitlement() };
    },

    manageSubscription: () => storeKit.showManageSubscriptions(),

    onEntitlementChange(listener) {
      let changeCount = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;

      async function reportEntitlement(): Promise<void> {
        const changeCountBeforeRequest = changeCount;
        // The next refresh makes up for a read that fails.
        const entitlement = await getEntitlement().catch(() => null);
        if (entitlement && changeCount === changeCountBeforeRequest) listener(entitlement);
      }

      const subscription = storeKit.addListener('onSubscriptionChange', () => {
        changeCount += 1;
        clearTimeout(timer);
        timer = setTimeout(() => void reportEntitlement(), CHANGE_DEBOUNCE_MS);
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
  };
}
