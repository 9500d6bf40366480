import type { Settings } from '@/store/settings';

import type { createBrowserServices } from './createBrowserServices';

/** What Playwright sets on a page before the app starts. */
export interface HarnessOptions {
  apiUrl?: string;
  isSupporter?: boolean;
  settings?: Partial<Settings>;
  /** The system's text size: 2 is 200%. */
  fontScale?: number;
}

declare global {
  var harnessOptions: HarnessOptions | undefined;
  /** The running app's services, for Playwright and the browser's console. */
  var devServices: ReturnType<typeof createBrowserServices>;
}
