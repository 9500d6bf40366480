import { createTestCollection } from '@/test/fakes/watchlistFixtures';

import { expect, test } from '../support/fixtures';

test('a watchlist that is dragged down stays there after a restart', async ({ page, openApp }) => {
  const watchlists = createTestCollection({ name: 'First' }, { name: 'Second' });
  await openApp('/edit-watchlists', { isSupporter: true, records: { watchlists } });
  const handles = page.getByTestId('drag-handle');

  await handles.first().hover();
  await page.mouse.down();
  const rows = page.getByRole('group');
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
