import type { Page } from '@playwright/test';

/** Returns a point of the map, given as shares of its width and height. */
export async function getMapPoint(
  page: Page,
  xShare: number,
  yShare: number,
): Promise<[x: number, y: number]> {
  const bounds = await page.getByTestId('heat-map').boundingBox();
  if (!bounds) throw new Error('The map is not visible.');
  return [bounds.x + bounds.width * xShare, bounds.y + bounds.height * yShare];
}

/** Presses until the callout opens, and keeps the pointer down. */
export async function holdMap(page: Page, xShare: number, yShare: number): Promise<void> {
  await page.mouse.move(...(await getMapPoint(page, xShare, yShare)));
  await page.mouse.down();
  await page.getByTestId('callout').waitFor();
}

/** Drags sideways and keeps the pointer down. */
export async function dragMap(page: Page, startXShare: number, endXShare: number): Promise<void> {
  const [endX, y] = await getMapPoint(page, endXShare, 0.5);
  const [startX] = await getMapPoint(page, startXShare, 0.5);
  await page.mouse.move(startX, y);
  // The first move is sent with the press, so that a slow machine does not turn it into a hold.
  await Promise.all([
    page.mouse.down(),
    page.mouse.move(startX + Math.sign(endX - startX) * 16, y),
  ]);
  await page.mouse.move(endX, y, { steps: 8 });
}
