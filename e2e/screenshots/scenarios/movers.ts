import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

function openPicker(key: 'market.market' | 'market.timeFrame'): Scenario['steps'] {
  return (page, { variant }) =>
    page.getByRole('button', { name: `${getTranslator(variant.locale)(key)},` }).click();
}

export const scenarios: Scenario[] = [
  { name: 'gainers', route: '/movers' },
  {
    name: 'most-active',
    route: '/movers?market=kospi200',
    variants: ['dark', 'small', 'japanese'],
    steps: (page) => page.getByRole('radio').last().click(),
  },
  { name: 'market-picker', route: '/movers', steps: openPicker('market.market') },
  {
    name: 'time-frame-picker',
    route: '/movers',
    steps: openPicker('market.timeFrame'),
    variants: ['light', 'large-text'],
  },
  { name: 'loading', route: '/movers', apiCondition: 'slow', variants: ['dark', 'light'] },
  { name: 'no-data', route: '/movers', apiCondition: 'offline', variants: ['light'] },
  {
    name: 'empty',
    route: '/movers',
    variants: ['dark'],
    prepare: (page) =>
      page.route(/\/movers\?frame/, (route) =>
        route.fulfill({ json: { gainers: [], losers: [], mostActive: [] } }),
      ),
  },
  {
    name: 'offline',
    route: '/movers',
    variants: ['dark', 'small'],
    steps: async (page, { setApiCondition }) => {
      await setApiCondition('offline');
      await page.reload();
    },
  },
];
