import type { Language } from './languages';

type CompactUnit = readonly [divisor: number, suffix: string];

/** Largest first. Hermes on iOS has no compact notation, so the units are listed here. */
const COMPACT_UNITS: Record<Language, readonly CompactUnit[]> = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
  'zh-Hans': [
    [1e12, '万亿'],
    [1e8, '亿'],
    [1e4, '万'],
  ],
  'zh-Hant': [
    [1e12, '兆'],
    [1e8, '億'],
    [1e4, '萬'],
  ],
  ja: [
    [1e12, '兆'],
    [1e8, '億'],
    [1e4, '万'],
  ],
  ko: [
    [1e12, '조'],
    [1e8, '억'],
    [1e4, '만'],
  ],
  fr: [
    [1e12, '\u00a0Bn'],
    [1e9, '\u00a0Md'],
    [1e6, '\u00a0M'],
    [1e3, '\u00a0k'],
  ],
  es: [
    [1e12, '\u00a0B'],
    [1e9, '\u00a0mil\u00a0M'],
    [1e6, '\u00a0M'],
    [1e3, '\u00a0mil'],
  ],
  de: [
    [1e12, '\u00a0Bio.'],
    [1e9, '\u00a0Mrd.'],
    [1e6, '\u00a0Mio.'],
  ],
};

const SIGNIFICANT_DIGITS = 3;

/** Rounds `value` to three significant digits and divides it by the language's nearest unit. */
export function scaleToCompactUnit(
  value: number,
  language: Language,
): { scaledValue: number; suffix: string } {
  const roundedValue = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  const unit = COMPACT_UNITS[language].find(([divisor]) => Math.abs(roundedValue) >= divisor);
  const [divisor, suffix] = unit ?? [1, ''];
  return { scaledValue: roundedValue / divisor, suffix };
}
