import { createSnapshot } from '@/test/fakes/marketFixtures';

import { searchSnapshots } from './searchSnapshots';

const snapshots = [
  createSnapshot({ symbol: 'BAC', shortName: 'Bank of America', marketCap: 300 }),
  createSnapshot({ symbol: 'BA', shortName: 'Boeing', marketCap: 100 }),
  createSnapshot({
    symbol: '9988.HK',
    shortName: 'Alibaba',
    localName: '阿里巴巴',
    marketCap: 400,
  }),
];

const searchSymbols = (text: string, rows = snapshots) =>
  searchSnapshots(rows, text).map(({ symbol }) => symbol);

it('ranks the exact symbol, then prefixes, then other matches', () => {
  expect(searchSymbols('ba')).toEqual(['BA', 'BAC', '9988.HK']);
});

it('matches the local name', () => {
  expect(searchSymbols('阿里')).toEqual(['9988.HK']);
});

it('lists a security of two markets once', () => {
  expect(searchSymbols('boeing', [...snapshots, ...snapshots])).toEqual(['BA']);
});
