import type { Browser } from '@playwright/test';

import type { Screenshot } from './takeScreenshot';

const SHEET_WIDTH = 2000;
const IMAGES_PER_SHEET = 10;

function renderFigure({ id, image, width }: Screenshot): string {
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `<div><div>${id}</div><img width="${width}" src="${source}"></div>`;
}

/** Lays screenshots out side by side at one pixel per point, and returns a PNG for each sheet. */
export async function createContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
): Promise<Buffer[]> {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  const sheets: Buffer[] = [];
  for (let index = 0; index < screenshots.length; index += IMAGES_PER_SHEET) {
    const figures = screenshots.slice(index, index + IMAGES_PER_SHEET).map(renderFigure);
    await page.setContent(`
      <body style="margin: 0">
        <main style="display: inline-flex; flex-wrap: wrap; gap: 8px; padding: 8px;
          background: #666; color: white; font: 16px sans-serif">${figures.join('')}</main>
      </body>`);
    sheets.push(await page.locator('main').screenshot());
  }
  await page.close();
  return sheets;
}
