import { findAccessibilityViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const ROUTES = [
  '/',
  '/company/AAPL',
  '/watchlists',
  '/movers',
  '/history',
  '/settings',
  '/paywall',
];

for (const route of ROUTES) {
  test(`${route} has no serious accessibility violation`, async ({ openApp, page }) => {
    await openApp(route);
    await page.getByRole('heading').first().waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
