import { getSecurityLabels } from './securityNames';

const toyota = {
  symbol: '7203.T',
  shortName: 'Toyota',
  localName: 'トヨタ自動車',
  localLanguage: 'ja',
} as const;

it('leads with the local name of a numeric code in its language', () => {
  expect(getSecurityLabels(toyota, 'ja')).toEqual({ title: 'トヨタ自動車', subtitle: '7203.T' });
});

it('leads with the English name of a numeric code in another language', () => {
  expect(getSecurityLabels(toyota, 'ko').title).toBe('Toyota');
});

it('leads with a symbol that is not a numeric code', () => {
  const threeI = {
    symbol: '3IN.L',
    shortName: '3i Infrastructure',
    localName: null,
    localLanguage: null,
  };
  expect(getSecurityLabels(threeI, 'en').title).toBe('3IN.L');
});
