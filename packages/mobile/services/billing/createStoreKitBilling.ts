import { isEntitlementActive } from '@/lib/plan/entitlement';
import type { StoreEntitlement } from '@/lib/plan/storeEntitlement';
import type { StoreKit } from '@/modules/store-kit/types';

import type { Billing } from '../Billing';
import { mapProducts, mapTransactions, PRODUCT_IDS } from './storeKitMapping';

export function createStoreKitBilling(storeKit: StoreKit): Billing {
  const productIds = Object.values(PRODUCT_IDS);

  async function getEntitlement(): Promise<StoreEntitlement> {
    return mapTransactions(await storeKit.getLatestTransactions(productIds));
  }

  return {
    isAvailable: true,
    getEntitlement,

    async getProducts() {
      const products = mapProducts(await storeKit.getProducts(productIds));
      if (products.length === 0) {
        throw new Error(`The App Store returned none of productIds=${productIds.join(',')}`);
      }
      return products;
    },

    async purchase(planId) {
      const status = await storeKit.purchase(PRODUCT_IDS[planId]);
      if (status !== 'purchased') return { status };

      // StoreKit can list a new transaction late. It then arrives through onEntitlementChange.
      const entitlement = await getEntitlement();
      return isEntitlementActive(entitlement, Date.now())
        ? { status: 'completed', entitlement }
        : { status: 'pending' };
    },

    async restore() {
      if ((await storeKit.sync()) === 'cancelled') return { status: 'cancelled' };
      return { status: 'completed', entitlement: await getEntitlement() };
    },

    manageSubscription: () => storeKit.showManageSubscriptions(),

    onEntitlementChange(listener) {
      const subscription = storeKit.addListener('onSubscriptionChange', () => {
        // The next refresh makes up for a read that fails.
        getEntitlement().then(listener, () => undefined);
      });
      return () => subscription.remove();
    },
  };
}
