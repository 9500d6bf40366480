import { scaleToCompactUnit } from './compactUnits';
import type { AppLocale } from './languages';

const MISSING_VALUE = '—';
const MINUS_SIGN = '−';
const PENCE = 'GBp';
const ZERO_DECIMAL_CURRENCIES = ['JPY', 'KRW'];

export type Trend = 'up' | 'down' | 'flat';

/** Every function returns `MISSING_VALUE` for null. Percentages are in percent: 1.5 is 1.5%. */
export interface NumberFormatter {
  decimalSeparator: string;
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  formatPercent: (value: number | null, fractionDigits?: number) => string;
  /** A percentage with a sign, unless it rounds to zero. */
  formatChange: (value: number | null, fractionDigits?: number) => string;
  formatPrice: (value: number | null, currency: string) => string;
  /** A difference in price, with a sign and the precision of `price`. */
  formatPriceChange: (value: number | null, price: number, currency: string) => string;
  formatCompactNumber: (value: number | null) => string;
  /** A market cap. For the currency `GBp`, `value` is in pounds. */
  formatCompactMoney: (value: number | null, currency: string) => string;
}

/** Returns the direction of `value` as printed with `fractionDigits`: −0.001 is flat. */
export function getTrend(value: number | null, fractionDigits = 2): Trend {
  if (value === null || Math.abs(value) < 0.5 / 10 ** fractionDigits) return 'flat';
  return value > 0 ? 'up' : 'down';
}

const SIGNS: Record<Trend, string> = { up: '+', down: MINUS_SIGN, flat: '' };

export function getPriceDigits(
  price: number,
  currency: string,
): [minimum: number, maximum: number] {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return [0, price < 10_000 ? 1 : 0];
  if (currency === PENCE) return [0, 2];
  return [2, price < 1 ? 4 : 2];
}

export function createNumberFormatter({ language, tag }: AppLocale): NumberFormatter {
  const intlFormats = new Map<string, Intl.NumberFormat>();

  function formatMagnitude(
    value: number,
    minimum: number,
    maximum: number,
    currency?: string,
  ): string {
    const cacheKey = `${minimum}/${maximum}/${currency ?? ''}`;
    let intlFormat = intlFormats.get(cacheKey);
    if (!intlFormat) {
      intlFormat = new Intl.NumberFormat(tag, {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: minimum,
        maximumFractionDigits: maximum,
      });
      intlFormats.set(cacheKey, intlFormat);
    }
    return intlFormat.format(Math.abs(value));
  }

  const decimalSeparator = formatMagnitude(0, 1, 1).charAt(1);
  const percentSuffix = new Intl.NumberFormat(tag, { style: 'percent' }).format(0).slice(1);

  // A map formats hundreds of labels for each time frame, and Intl calls are slow on Hermes.
  function formatFixed(value: number, fractionDigits: number): string {
    const magnitude = Math.abs(value);
    return magnitude < 999
      ? magnitude.toFixed(fractionDigits).replace('.', decimalSeparator)
      : formatMagnitude(magnitude, fractionDigits, fractionDigits);
  }

  function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    const sign = getTrend(value, fractionDigits) === 'down' ? MINUS_SIGN : '';
    return sign + formatFixed(value, fractionDigits);
  }

  function formatMoney(value: number, price: number, currency: string): string {
    const [minimum, maximum] = getPriceDigits(price, currency);
    // Intl accepts `GBp` as a currency code and prints it as pounds.
    return currency === PENCE
      ? `${formatMagnitude(value, minimum, maximum)}p`
      : formatMagnitude(value, minimum, maximum, currency);
  }

  function formatCompact(value: number | null, currency?: string): string {
    if (value === null) return MISSING_VALUE;
    const { scaledValue, suffix } = scaleToCompactUnit(value, language);
    return formatMagnitude(scaledValue, 0, 2, currency).replace(
      /\d(?!.*\d)/,
      (digit) => digit + suffix,
    );
  }

  return {
    decimalSeparator,
    formatNumber,
    formatPercent: (value, fractionDigits = 2) =>
      value === null ? MISSING_VALUE : formatNumber(value, fractionDigits) + percentSuffix,
    formatChange: (value, fractionDigits = 2) =>
      value === null
        ? MISSING_VALUE
        : SIGNS[getTrend(value, fractionDigits)] +
          formatFixed(value, fractionDigits) +
          percentSuffix,
    formatPrice: (value, currency) =>
      value === null ? MISSING_VALUE : formatMoney(value, value, currency),
    formatPriceChange: (value, price, currency) =>
      value === null
        ? MISSING_VALUE
        : SIGNS[getTrend(value, getPriceDigits(price, currency)[1])] +
          formatMoney(value, price, currency),
    formatCompactNumber: (value) => formatCompact(value),
    formatCompactMoney: (value, currency) =>
      formatCompact(value, currency === PENCE ? 'GBP' : currency),
  };
}
