import type { Snapshot } from '@/lib/api/types';

import { expect, test } from '../support/fixtures';

const SYMBOL = 'KO';
const INGESTION = { timeout: 60_000 };

test('an alert saved without permission notifies once after it is allowed and the price crosses', async ({
  page,
  request,
  openApp,
  apiUrl,
  feedUrl,
}) => {
  async function fetchPrice(): Promise<number | null | undefined> {
    const response = await request.get(`${apiUrl}/snapshots?symbols=${SYMBOL}&frame=1D`);
    return ((await response.json()) as Snapshot[])[0]?.price;
  }
  async function setPrice(price: number): Promise<void> {
    await request.put(`${feedUrl}/control/prices/${SYMBOL}`, { data: { price } });
    await expect.poll(fetchPrice, INGESTION).toBe(price);
  }
  const listPresentedTitles = (): Promise<string[]> =>
    page.evaluate(() => devServices.push.presented.map(({ title }) => title));

  await setPrice(70);
  await openApp(`/company/${SYMBOL}`, { isSupporter: true });
  await page.getByRole('button', { name: 'Price alert' }).click();
  await page.evaluate(() => devServices.push.setDialogAnswer('denied'));
  await page.getByRole('textbox', { name: 'Target price' }).fill('72');
  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByText('Notifications are off, so this alert')).toBeVisible();

  await page.evaluate(() => devServices.push.setPermission('granted'));
  await page.getByRole('button', { name: 'Manage alerts' }).click();
  await expect(page.getByText('Active · ')).toBeVisible();
  await setPrice(73);
  await expect.poll(listPresentedTitles, INGESTION).toEqual(['KO rose above $72.00']);
  await expect(page.getByText('Triggered · $73.00')).toBeVisible();

  await setPrice(71);
  await setPrice(74);
  const collection = page.waitForResponse(`${apiUrl}/notifications`);
  await page.evaluate(() => devServices.push.setToken('another-token'));
  expect(await (await collection).json()).toEqual([]);
  expect(await listPresentedTitles()).toHaveLength(1);
});
