import type { Page } from '@playwright/test';

/** `slow` never answers, and `refusing` answers 503. */
export type ApiCondition = 'online' | 'offline' | 'slow' | 'refusing';

/** Sets how the API at `apiUrl` answers the requests of `page` from now on. */
export async function setApiCondition(page: Page, apiUrl: string, condition: ApiCondition) {
  const pattern = `${apiUrl}/**`;
  await page.unroute(pattern);
  if (condition === 'online') return;

  await page.route(pattern, async (route) => {
    if (condition === 'offline') await route.abort('internetdisconnected');
    if (condition === 'refusing') {
      await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } });
    }
  });
}
