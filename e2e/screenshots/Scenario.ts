import type { Page } from '@playwright/test';

import type { ApiCondition } from '../support/apiCondition';
import type { LaunchState } from '../support/preparePage';
import type { Variant, VariantName } from './variants';

export interface ScenarioContext {
  variant: Variant;
  apiUrl: string;
  setApiCondition: (condition: ApiCondition) => Promise<void>;
  /** Waits for requests to finish, skeletons to go and transitions to end. */
  waitUntilSettled: () => Promise<void>;
}

/** One state of one screen. Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario extends Pick<LaunchState, 'isSupporter' | 'records' | 'settings'> {
  name: string;
  route: string;
  apiCondition?: ApiCondition;
  /** Replaces the variant's window height, to show all of a screen that scrolls. */
  height?: number;
  /** Limits the scenario to these variants. */
  variants?: VariantName[];
  /** Runs before the app starts, for example to answer a request with `page.route`. */
  prepare?: (page: Page, context: ScenarioContext) => Promise<unknown>;
  /** Runs once `route` has settled. It must work in every language, so locate by test id or role. */
  steps?: (page: Page, context: ScenarioContext) => Promise<unknown>;
}
