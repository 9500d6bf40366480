import { expect, test } from '../support/fixtures';
import { dragMap, getMapPoint, holdMap } from '../support/mapPointer';

test.beforeEach(async ({ openApp, page }) => {
  await openApp('/');
  await page.getByTestId('heat-map').waitFor();
});

test('the S&P 500 has its eleven sectors', async ({ page }) => {
  await expect(page.getByTestId('groups').getByRole('button')).toHaveCount(11);
});

test('a swipe changes the time frame and opens no tile', async ({ page }) => {
  await dragMap(page, 0.7, 0.4);
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: '1 week' })).toBeChecked();
  await expect(page).toHaveURL('/');
});

test('a hold that slides sideways moves the callout and keeps the time frame', async ({ page }) => {
  await holdMap(page, 0.1, 0.1);
  const firstCallout = await page.getByTestId('callout').innerText();

  await page.mouse.move(...(await getMapPoint(page, 0.6, 0.1)), { steps: 8 });
  await expect(page.getByTestId('callout')).not.toHaveText(firstCallout, { useInnerText: true });
  await page.mouse.up();

  await expect(page.getByTestId('callout')).toBeHidden();
  await expect(page.getByRole('radio', { name: '1 day' })).toBeChecked();
});

test('a tap on the first header zooms to Technology', async ({ page }) => {
  await page.touchscreen.tap(...(await getMapPoint(page, 0.1, 0.015)));

  await expect(page.getByTestId('zoom-title')).toHaveText('Technology');
});

test('the map reopens offline', async ({ page, setApiCondition }) => {
  await setApiCondition('offline');

  await page.reload();

  await expect(page.getByText(/Last updated/)).toBeVisible();
  await expect(page.getByTestId('groups').getByRole('button')).toHaveCount(11);
});
