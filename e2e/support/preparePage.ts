import type { Page } from '@playwright/test';

import type { HarnessOptions } from '../../dev/browser/globals';

export interface LaunchState extends HarnessOptions {
  /** The state of persisted stores by name, such as `{ watchlists: { lists: [] } }`. */
  records?: Record<string, unknown>;
}

const RECORD_VERSION = 1;

/** Sets what the app finds when it starts in `page`. `guideSeen` is true unless set. */
export async function preparePage(page: Page, { records = {}, ...options }: LaunchState) {
  const harnessOptions = { ...options, settings: { guideSeen: true, ...options.settings } };
  const storageItems = Object.entries(records).map(
    ([name, state]) =>
      [`record/${name}`, JSON.stringify({ version: RECORD_VERSION, state })] as const,
  );

  // Without Metro's sockets, saving a file cannot reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.addInitScript(
    ({ harnessOptions, storageItems }) => {
      globalThis.harnessOptions = harnessOptions;
      // A reload keeps what the app has stored since.
      for (const [key, value] of storageItems) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      }
    },
    { harnessOptions, storageItems },
  );
}
