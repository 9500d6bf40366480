import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';

import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

const watchlists = createTestCollection(
  { name: 'Tech', symbols: ['NVDA', 'AAPL', 'MSFT', 'TSLA', 'AMZN', 'META', 'AMD', 'COST'] },
  {
    name: 'Around the world',
    symbols: ['7203.T', 'SHEL.L', '005930.KS', 'GONE1', '0700.HK', 'KO'],
  },
  { name: 'Dividends' },
);

function createScenario(name: string, view: string, listIndex = 0): Scenario {
  const watchlistView = {
    selectedId: createTestWatchlist(listIndex).id,
    view,
    sortKey: 'added',
    sizeMode: 'cap',
  };
  return { name, route: '/watchlists', isSupporter: true, records: { watchlists, watchlistView } };
}

function pressButton(
  key: 'watchlists.new' | 'watchlists.star.edit' | 'common.delete',
): Scenario['steps'] {
  return (page, { variant }) =>
    page
      .getByRole('button', { name: getTranslator(variant.locale)(key) })
      .last()
      .click();
}

export const scenarios: Scenario[] = [
  { name: 'empty', route: '/watchlists' },
  createScenario('map', 'map'),
  createScenario('list', 'list', 1),
  createScenario('charts', 'charts'),
  { ...createScenario('empty-list', 'map', 2), variants: ['dark'] },
  {
    ...createScenario('read-only', 'map', 1),
    isSupporter: false,
    variants: ['light', 'small', 'large-text'],
  },
  { ...createScenario('loading', 'charts'), apiCondition: 'slow', variants: ['dark'] },
  { ...createScenario('no-data', 'list'), apiCondition: 'offline', variants: ['light'] },
  {
    ...createScenario('new', 'list'),
    steps: pressButton('watchlists.new'),
    variants: ['dark', 'large-text'],
  },
  {
    ...createScenario('edit', 'list'),
    route: '/edit-watchlists',
    steps: pressButton('common.delete'),
  },
  {
    ...createScenario('add-stocks', 'list'),
    route: `/add-stocks/${createTestWatchlist(0).id}`,
    variants: ['light', 'small'],
  },
  {
    ...createScenario('chooser', 'list'),
    route: '/company/NVDA',
    steps: pressButton('watchlists.star.edit'),
  },
  {
    name: 'account-changed',
    route: '/watchlists',
    isSupporter: true,
    records: { watchlists, sync: { isOn: true, deviceId: 'earlier-account' } },
    variants: ['dark', 'german'],
  },
];
