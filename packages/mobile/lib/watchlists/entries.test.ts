import { createSnapshot } from '@/test/fakes/marketFixtures';

import { createEntries, sortEntries } from './entries';

const entries = createEntries(
  ['GONE', 'MSFT', '7203.T', 'AAPL'],
  [
    createSnapshot({ symbol: 'AAPL', changePct: 1, marketCap: 3e12 }),
    createSnapshot({ symbol: 'MSFT', changePct: -1, marketCap: 2e12 }),
    createSnapshot({
      symbol: '7203.T',
      shortName: 'Toyota',
      changePct: 2,
      marketCap: 45e12,
      marketCapUsd: 3e11,
    }),
  ],
  ['GONE'],
);

it.each([
  ['added', ['GONE', 'MSFT', '7203.T', 'AAPL']],
  ['name', ['AAPL', 'GONE', 'MSFT', '7203.T']],
  ['gain', ['7203.T', 'AAPL', 'MSFT', 'GONE']],
  ['loss', ['MSFT', 'AAPL', '7203.T', 'GONE']],
  ['cap', ['AAPL', 'MSFT', '7203.T', 'GONE']],
] as const)('sorts by %s', (sortKey, expectedSymbols) => {
  expect(sortEntries(entries, sortKey, 'en').map(({ symbol }) => symbol)).toEqual(expectedSymbols);
});
