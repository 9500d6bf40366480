import type { Page } from '@playwright/test';

import { createTestCollection } from '@/test/fakes/watchlistFixtures';

import { expect, test } from '../support/fixtures';

/** The list ignores a press until it has measured its rows, and scales the row that it lifts. */
async function liftFirstRow(page: Page) {
  const getRowWidth = async () => (await page.getByRole('group').first().boundingBox())?.width ?? 0;
  await page.getByTestId('drag-handle').first().hover();
  const restingWidth = await getRowWidth();
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect.poll(getRowWidth, { timeout: 3_000 }).toBeGreaterThan(restingWidth + 1);
  }).toPass({ timeout: 30_000 });
}

test('a watchlist that is dragged down stays there after a restart', async ({ page, openApp }) => {
  const watchlists = createTestCollection({ name: 'First' }, { name: 'Second' });
  await openApp('/edit-watchlists', { isSupporter: true, records: { watchlists } });
  const rows = page.getByRole('group');

  await liftFirstRow(page);
  const { y: secondRowTop } = (await page.getByText('Second').boundingBox())!;
  await page.mouse.move(30, secondRowTop + 30, { steps: 30 });
  await expect
    .poll(async () => (await page.getByText('Second').boundingBox())?.y)
    .toBeLessThan(secondRowTop - 50);
  await page.mouse.up();
  await expect(rows.first()).toHaveAccessibleName(/^Second/);

  await page.goto(new URL('/watchlists', page.url()).href);
  await expect(page.getByRole('radio').first()).toHaveText('Second · 0');
});
