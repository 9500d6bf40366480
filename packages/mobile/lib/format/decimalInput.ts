import { getPriceDigits } from './numbers';

const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,])\d{3})(?:\1\d{3})*$/;
const DECIMAL_PARTS = /^(.*?)(?:([.,])(\d*))?$/;

function toNumber(integerPart: string, fractionPart = ''): number {
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
}

/**
 * Parses a non-negative number typed in a locale with `decimalSeparator`, or returns null.
 *
 * The keypad follows the phone's region, which can differ from the app's language, so the other
 * separator also starts the fraction wherever it cannot be a group separator.
 */
export function parseDecimalInput(text: string, decimalSeparator: string): number | null {
  const input = text.normalize('NFKC').replace(/[\s'’]/g, '');
  if (!/\d/.test(input)) return null;
  if (GROUPED_INTEGER.test(input) && !input.includes(decimalSeparator)) return toNumber(input);

  const [, integerPart = '', separator, fractionPart] = DECIMAL_PARTS.exec(input) ?? [];
  if (/^\d*$/.test(integerPart)) return toNumber(integerPart, fractionPart);
  const isGrouped = GROUPED_INTEGER.test(integerPart) && !integerPart.includes(separator ?? '');
  return isGrouped ? toNumber(integerPart, fractionPart) : null;
}

/** Writes a price without its currency sign and group separators, so that it is easy to edit. */
export function formatPriceInput(
  price: number,
  currency: string,
  decimalSeparator: string,
): string {
  const [minimumDigits, maximumDigits] = getPriceDigits(price, currency);
  const [integerPart = '', fractionPart = ''] = price.toFixed(maximumDigits).split('.');
  const fraction = fractionPart.replace(/0+$/, '').padEnd(minimumDigits, '0');
  return fraction ? integerPart + decimalSeparator + fraction : integerPart;
}
