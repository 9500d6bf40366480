import { getTranslator } from '../../support/translate';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'stock', route: '/company/NVDA', isSupporter: true, height: 1200 },
  {
    name: 'ten-years',
    route: '/company/7203.T',
    isSupporter: true,
    settings: { timeFrame: '10Y' },
  },
  { name: 'pence', route: '/company/SHEL.L', settings: { timeFrame: '1W' }, variants: ['light'] },
  { name: 'fund', route: '/company/SPY', variants: ['dark', 'german'] },
  {
    name: 'formula',
    route: '/company/INTC',
    steps: (page, { variant }) =>
      page
        .getByRole('button', { name: getTranslator(variant.locale)('company.peNtm.label') })
        .click(),
  },
  {
    name: 'scrubbing',
    route: '/company/AAPL',
    variants: ['dark', 'light'],
    steps: async (page) => {
      await page.getByRole('slider').hover();
      await page.mouse.down();
      await page.mouse.move(120, 300, { steps: 8 });
    },
  },
  { name: 'loading', route: '/company/NVDA', apiCondition: 'slow', variants: ['dark', 'light'] },
  {
    name: 'no-data',
    route: '/company/NVDA',
    apiCondition: 'offline',
    variants: ['dark', 'german'],
  },
  { name: 'unknown', route: '/company/GONE1', variants: ['light', 'large-text'] },
];
