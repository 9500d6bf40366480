import type { Page } from '@playwright/test';

import type { Scenario } from '../Scenario';

const selectSection = (index: number) => (page: Page) => page.getByRole('radio').nth(index).click();

/** Drags to the middle of the chart and keeps the pointer down. */
async function scrubChart(page: Page): Promise<void> {
  const bounds = await page.getByRole('slider').boundingBox();
  if (!bounds) throw new Error('The chart is not visible.');
  const y = bounds.y + bounds.height / 2;
  await page.mouse.move(bounds.x + 20, y);
  await page.mouse.down();
  await page.mouse.move(bounds.x + bounds.width / 2, y, { steps: 10 });
}

export const scenarios: Scenario[] = [
  { name: 'history-years', route: '/history' },
  {
    name: 'history-years-red-up-offline',
    route: '/history',
    settings: { colorScheme: 'redUp' },
    apiCondition: 'offline',
    variants: ['light'],
  },
  { name: 'history-bear-markets', route: '/history', steps: selectSection(1) },
  { name: 'history-falls', route: '/history', steps: selectSection(2) },
  { name: 'history-year', route: '/history/year/2008' },
  { name: 'history-year-approximate', route: '/history/year/1926', variants: ['light'] },
  { name: 'history-bear-market', route: '/history/drawdown/2007-10-09' },
  {
    name: 'history-bear-market-scrubbed',
    route: '/history/drawdown/1929-09-07',
    settings: { themeId: 'color-safe' },
    steps: scrubChart,
    variants: ['dark'],
  },
  {
    name: 'history-fall-unrecovered',
    route: '/history/drawdown/2026-10-06',
    variants: ['dark', 'german'],
  },
  { name: 'history-compare', route: '/history/compare?peakDate=2007-10-09' },
  { name: 'history-compare-current', route: '/history/compare', variants: ['dark'] },
  { name: 'history-missing', route: '/history/year/1800', variants: ['light'] },
];
