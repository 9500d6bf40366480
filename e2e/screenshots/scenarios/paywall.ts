import type { Page } from '@playwright/test';

import type { FakeBilling } from '@/test/fakes/createFakeBilling';

import { getTranslator } from '../../support/translate';
import type { Scenario, ScenarioContext } from '../Scenario';

type BillingState = Partial<Pick<FakeBilling, 'purchaseOutcome' | 'isReachable' | 'isAvailable'>>;

async function setBillingState(page: Page, state: BillingState): Promise<void> {
  await page.evaluate(
    (values) => void Object.assign(globalThis.devServices.billing, values),
    state,
  );
}

async function pressButton(
  page: Page,
  { variant }: ScenarioContext,
  key: 'subscribe' | 'startTrial' | 'restore',
): Promise<void> {
  await page.getByRole('button', { name: getTranslator(variant.locale)(`paywall.${key}`) }).click();
}

/** Opens the Paywall from Settings once the store is in `state`. */
function createStoreScenario(name: string, state: BillingState): Scenario {
  return {
    name,
    route: '/settings',
    async steps(page, context) {
      await setBillingState(page, state);
      await pressButton(page, context, 'subscribe');
    },
  };
}

function createPurchaseScenario(purchaseOutcome: FakeBilling['purchaseOutcome']): Scenario {
  return {
    name: `purchase-${purchaseOutcome}`,
    route: '/paywall',
    async steps(page, context) {
      await setBillingState(page, { purchaseOutcome });
      await pressButton(page, context, 'startTrial');
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'offer', route: '/paywall?feature=timeFrames' },
  { name: 'no-market-data', route: '/paywall?feature=alerts', apiCondition: 'offline' },
  { name: 'already-supporter', route: '/paywall', isSupporter: true },
  {
    name: 'loading',
    route: '/settings',
    apiCondition: 'slow',
    async steps(page, context) {
      await page.evaluate(() => {
        globalThis.devServices.billing.getProducts = () => new Promise(() => undefined);
      });
      await pressButton(page, context, 'subscribe');
    },
  },
  createStoreScenario('store-unreachable', { isReachable: false }),
  createStoreScenario('store-unavailable', { isAvailable: false }),
  ...(['completed', 'pending', 'failed', 'cancelled'] as const).map(createPurchaseScenario),
  {
    name: 'nothing-to-restore',
    route: '/paywall',
    steps: (page, context) => pressButton(page, context, 'restore'),
  },
];
