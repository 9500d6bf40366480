import type { Page, Route } from '@playwright/test';

import { MARKET_IDS } from '@/lib/market/constants';
import { MAP_THEME_IDS } from '@/lib/theme/mapThemes';

import { dragMap, holdMap } from '../../support/mapPointer';
import type { Scenario, ScenarioContext } from '../Scenario';

const holdTile = (page: Page) => holdMap(page, 0.1, 0.6);
const dragAcrossMap = (page: Page) => dragMap(page, 0.9, 0.3);

async function reopenOffline(page: Page, { setApiCondition }: ScenarioContext): Promise<void> {
  await setApiCondition('offline');
  await page.reload();
  await page.getByRole('status').first().waitFor();
}

async function removeMembers(route: Route): Promise<void> {
  const response = await route.fetch();
  // Both responses keep their shape, with every array emptied.
  const json: unknown = JSON.parse(await response.text(), (_, value: unknown) =>
    Array.isArray(value) ? [] : value,
  );
  await route.fulfill({ response, json });
}

const openPicker = (index: number) => (page: Page) =>
  page.getByTestId('map-scroll-view').getByRole('button').nth(index).click();

export const scenarios: Scenario[] = [
  { name: 'map-home', route: '/' },
  {
    name: 'map-full',
    route: '/',
    height: 2100,
    variants: ['dark', 'german', 'large-text', 'small'],
  },
  {
    name: 'map-groups',
    route: '/',
    steps: (page) => page.getByTestId('groups').scrollIntoViewIfNeeded(),
    variants: ['large-text'],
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
  {
    name: 'map-empty-market',
    route: '/',
    variants: ['dark', 'german'],
    prepare: (page) => page.route('**/markets/sp500/*', removeMembers),
  },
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
