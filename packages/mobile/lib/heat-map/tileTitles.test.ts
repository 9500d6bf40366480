import { createSnapshot } from '@/test/fakes/marketFixtures';

import { createTitleReader } from './tileTitles';

const TOYOTA = createSnapshot({
  symbol: '7203.T',
  shortName: 'Toyota',
  localName: 'トヨタ自動車',
  localLanguage: 'ja',
});

test.each([
  ['ja', 'トヨタ自動車'],
  ['ko', 'Toyota'],
])('a numeric code is titled in %s as %s', (language, expectedTitle) => {
  expect(createTitleReader([TOYOTA], language)(TOYOTA)).toBe(expectedTitle);
});

test.each([
  [
    ['SHEL.L', 'ASML.AS'],
    ['SHEL', 'ASML'],
  ],
  [
    ['BA', 'BA.L'],
    ['BA', 'BA.L'],
  ],
  [['BRK.B'], ['BRK.B']],
])('%j are titled %j', (symbols, expectedTitles) => {
  const securities = symbols.map((symbol) => createSnapshot({ symbol }));

  expect(securities.map(createTitleReader(securities, 'en'))).toEqual(expectedTitles);
});
