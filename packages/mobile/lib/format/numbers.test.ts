import { createNumberFormatter } from './numbers';

const NativeNumberFormat = Intl.NumberFormat;

/** Hermes on iOS has no compact notation, sign display or formatToParts. */
beforeEach(() => {
  jest.spyOn(Intl, 'NumberFormat').mockImplementation((locales, options = {}) => {
    const hermesOptions = { ...options, notation: undefined, signDisplay: undefined };
    const intlFormat = new NativeNumberFormat(locales, hermesOptions);
    return { format: (value: number) => intlFormat.format(value) } as Intl.NumberFormat;
  });
});

const createEnglishFormatter = () => createNumberFormatter({ language: 'en', tag: 'en-US' });
const createGermanFormatter = () => createNumberFormatter({ language: 'de', tag: 'de-DE' });

describe('formatChange', () => {
  it.each([
    [2.844, '+2.84%'],
    [-0.71, '−0.71%'],
    [-0.001, '0.00%'],
    [12345.678, '+12,345.68%'],
    [null, '—'],
  ])('prints %p as %s', (value, expected) => {
    expect(createEnglishFormatter().formatChange(value)).toBe(expected);
  });

  it('follows the locale', () => {
    expect(createGermanFormatter().formatChange(-1.5)).toBe('−1,50\u00a0%');
  });

  it('follows the region within a language', () => {
    expect(createNumberFormatter({ language: 'es', tag: 'es-MX' }).formatChange(1.5)).toBe(
      '+1.50%',
    );
  });
});

describe('formatPrice', () => {
  it.each([
    [1011.7, 'USD', '$1,011.70'],
    [0.1234, 'USD', '$0.1234'],
    [2850, 'JPY', '¥2,850'],
    [176100, 'KRW', '₩176,100'],
    [500, 'GBp', '500p'],
  ])('prints %p %s as %s', (value, currency, expected) => {
    expect(createEnglishFormatter().formatPrice(value, currency)).toBe(expected);
  });
});

describe('formatPriceChange', () => {
  it('takes its precision from the price', () => {
    expect(createEnglishFormatter().formatPriceChange(-0.2849, 120, 'USD')).toBe('−$0.28');
  });
});

describe('formatCompactNumber', () => {
  it.each([
    ['en', '2.5B'],
    ['zh-Hans', '25亿'],
    ['zh-Hant', '25億'],
    ['ja', '25億'],
    ['ko', '25억'],
    ['fr', '2,5\u00a0Md'],
    ['es', '2,5\u00a0mil\u00a0M'],
    ['de', '2,5\u00a0Mrd.'],
  ] as const)('prints 2.5e9 in %s as %s', (language, expected) => {
    expect(createNumberFormatter({ language, tag: language }).formatCompactNumber(2.5e9)).toBe(
      expected,
    );
  });

  it('moves to the next unit when rounding reaches it', () => {
    expect(createEnglishFormatter().formatCompactNumber(999.7e6)).toBe('1B');
  });
});

describe('formatCompactMoney', () => {
  it('puts the unit between the number and a trailing currency symbol', () => {
    expect(createGermanFormatter().formatCompactMoney(2.86e12, 'USD')).toBe(
      '2,86\u00a0Bio.\u00a0$',
    );
  });

  it('prints the market cap of a security quoted in pence in pounds', () => {
    expect(createEnglishFormatter().formatCompactMoney(1.6e11, 'GBp')).toBe('£160B');
  });
});
