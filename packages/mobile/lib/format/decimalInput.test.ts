import { formatPriceInput, parseDecimalInput } from './decimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['12,5', 12.5],
    ['1.234,5', 1234.5],
    ['1.234', 1234],
    ['1,234', 1.234],
    ['1 234,5', 1234.5],
  ])('reads %s with a decimal comma as %d', (text, expected) => {
    expect(parseDecimalInput(text, ',')).toBe(expected);
  });

  it.each([
    ['1,234.5', 1234.5],
    ['1,234,567', 1234567],
    ['.5', 0.5],
    ['12.', 12],
    ['１２．５', 12.5],
  ])('reads %s with a decimal point as %d', (text, expected) => {
    expect(parseDecimalInput(text, '.')).toBe(expected);
  });

  it.each([
    ['12.5', ',', 12.5],
    ['0.125', ',', 0.125],
    ['12,5', '.', 12.5],
  ])('reads %s from a keypad without the separator %s', (text, decimalSeparator, expected) => {
    expect(parseDecimalInput(text, decimalSeparator)).toBe(expected);
  });

  it.each(['', ',', 'abc', '-5', '1e3', '1.2.3', '1,2,3', '12.34,5', '1,234,5'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimalInput(text, ',')).toBeNull();
    },
  );
});

describe('formatPriceInput', () => {
  it('writes the decimal separator and no groups', () => {
    expect(formatPriceInput(1234.5, 'EUR', ',')).toBe('1234,50');
  });

  it('leaves out optional zeros', () => {
    expect(formatPriceInput(2500.04, 'JPY', '.')).toBe('2500');
  });
});
