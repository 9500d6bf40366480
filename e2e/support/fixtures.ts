import { test as base, expect } from '@playwright/test';

import { type ApiCondition, setApiCondition } from './apiCondition';
import { type LaunchState, preparePage } from './preparePage';

interface Fixtures {
  apiUrl: string;
  feedUrl: string;
  /** Opens the app at `route`, connected to this run's API. */
  openApp: (route: string, state?: LaunchState) => Promise<void>;
  setApiCondition: (condition: ApiCondition) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_APP_URL,
  apiUrl: process.env.E2E_API_URL ?? '',
  feedUrl: process.env.E2E_FEED_URL ?? '',

  async openApp({ page, apiUrl }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(async (route, state) => {
      await preparePage(page, { ...state, apiUrl });
      await page.goto(route);
    });
    expect(uncaughtErrors).toEqual([]);
  },

  async setApiCondition({ page, apiUrl }, use) {
    await use((condition) => setApiCondition(page, apiUrl, condition));
  },
});

export { expect };
