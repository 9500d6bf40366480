import type { Page } from '@playwright/test';

import { MARKET_IDS } from '@/lib/market/constants';
import { MAP_THEME_IDS } from '@/lib/theme/mapThemes';

import type { Scenario, ScenarioContext } from '../Scenario';

const HOLD_DURATION_MS = 600;

/** Moves the pointer to a point of the map, given as shares of its width and height. */
async function moveToMap(page: Page, xShare: number, yShare: number): Promise<void> {
  const bounds = await page.getByTestId('heat-map').boundingBox();
  if (!bounds) throw new Error('The map is not visible.');
  await page.mouse.move(bounds.x + bounds.width * xShare, bounds.y + bounds.height * yShare, {
    steps: 8,
  });
}

async function holdTile(page: Page): Promise<void> {
  await moveToMap(page, 0.1, 0.6);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

async function dragAcrossMap(page: Page): Promise<void> {
  await moveToMap(page, 0.9, 0.5);
  await page.mouse.down();
  await moveToMap(page, 0.3, 0.5);
}

async function reopenOffline(page: Page, { setApiCondition }: ScenarioContext): Promise<void> {
  await setApiCondition('offline');
  await page.reload();
  await page.getByRole('status').first().waitFor();
}

const openPicker = (index: number) => (page: Page) =>
  page.getByTestId('map-scroll-view').getByRole('button').nth(index).click();

export const scenarios: Scenario[] = [
  { name: 'map', route: '/' },
  {
    name: 'map-full',
    route: '/',
    height: 2100,
    variants: ['dark', 'german', 'large-text', 'small'],
  },
  { name: 'map-callout', route: '/', steps: holdTile },
  {
    name: 'map-long-swipe',
    route: '/',
    isSupporter: true,
    steps: dragAcrossMap,
    variants: ['dark'],
  },
  { name: 'map-sector', route: '/?sector=technology' },
  {
    name: 'map-sector-equal',
    route: '/?sector=technology',
    settings: { sizeMode: 'equal' },
    variants: ['dark', 'light'],
  },
  { name: 'map-equal', route: '/', settings: { sizeMode: 'equal' }, variants: ['dark'] },
  {
    name: 'map-industry',
    route: '/?sector=technology&industry=Semiconductors',
    variants: ['dark', 'german'],
  },
  {
    name: 'map-pe',
    route: '/',
    settings: { colorMetric: 'pe' },
    variants: ['dark', 'light', 'small', 'large-text'],
  },
  {
    name: 'map-red-up',
    route: '/?market=csi300',
    settings: { colorScheme: 'redUp', language: 'zh-Hans' },
    variants: ['light'],
  },
  { name: 'map-show-symbol', route: '/?market=sp500&symbol=NVDA', variants: ['dark', 'tablet'] },
  { name: 'map-size-sheet', route: '/', steps: openPicker(0), variants: ['dark', 'german'] },
  {
    name: 'map-metric-sheet',
    route: '/',
    steps: openPicker(1),
    variants: ['light', 'german', 'large-text'],
  },
  { name: 'map-offline', route: '/', steps: reopenOffline, variants: ['dark', 'german', 'small'] },
  { name: 'map-loading', route: '/', apiCondition: 'slow', variants: ['dark', 'light'] },
  { name: 'map-no-data', route: '/', apiCondition: 'offline', variants: ['dark', 'german'] },
  ...MARKET_IDS.map((marketId): Scenario => ({
    name: `map-market-${marketId}`,
    route: '/',
    settings: { marketId },
    variants: ['dark', 'japanese'],
  })),
  ...MAP_THEME_IDS.map((themeId): Scenario => ({
    name: `map-theme-${themeId}`,
    route: '/',
    isSupporter: true,
    settings: { themeId },
    variants: ['dark', 'light'],
  })),
];
