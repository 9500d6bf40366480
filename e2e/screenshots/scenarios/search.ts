import type { Scenario } from '../Scenario';

function typeQuery(text: string): Scenario['steps'] {
  return async (page) => {
    const response = page.waitForResponse(/\/securities/);
    await page.getByRole('searchbox').fill(text);
    await response;
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'recent',
    route: '/search',
    records: { recentSearches: { symbols: ['0700.HK', 'NVDA'] } },
  },
  { name: 'results', route: '/search', steps: typeQuery('sam') },
  { name: 'no-results', route: '/search', steps: typeQuery('zzzz'), variants: ['dark', 'german'] },
  { name: 'prompt', route: '/search', apiCondition: 'offline', variants: ['light'] },
  {
    name: 'offline',
    route: '/search',
    variants: ['dark', 'german'],
    steps: async (page, { setApiCondition }) => {
      await setApiCondition('offline');
      await page.getByRole('searchbox').fill('micro');
      await page.getByRole('alert').waitFor();
    },
  },
];
