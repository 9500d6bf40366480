import fc from 'fast-check';

import { createTextMeasurer, fitTitle, fitValue, LINE_HEIGHT, type MeasureText } from './fitLabel';

const measureText: MeasureText = (text) => text.length * 0.5;

test('a title is at most 24 pt', () => {
  expect(fitTitle('AAPL', { width: 300, height: 300 }, measureText)).toEqual({
    lines: ['AAPL'],
    fontSize: 24,
  });
});

test('a title that needs less than 7 pt is dropped', () => {
  expect(fitTitle('GOOGL', { width: 18, height: 40 }, measureText)).toBeNull();
});

test.each([
  ['Samsung Electronics', ['Samsung', 'Electronics']],
  ['China Construction Bank', ['China', 'Construction', 'Bank']],
  ['リクルート', ['リク', 'ルート']],
  ['トヨタ自動車', ['トヨタ', '自動車']],
])('%s wraps in a narrow tile', (title, expectedLines) => {
  expect(fitTitle(title, { width: title.length * 3, height: 90 }, measureText)?.lines).toEqual(
    expectedLines,
  );
});

test('a value that does not fit under its title is dropped', () => {
  expect(
    fitValue('+1.25%', { lines: ['V'], fontSize: 9 }, { width: 60, height: 14 }, measureText),
  ).toBeNull();
});

test('a fitted title and value never leave their tile', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 200 });
  const textArbitrary = fc.stringMatching(/^[A-Z][A-Z ]{0,20}$/);
  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      fc.record({ width: sideArbitrary, height: sideArbitrary }),
      (text, value, bounds) => {
        const title = fitTitle(text, bounds, measureText);
        fc.pre(title !== null);
        const valueSize = fitValue(value, title, bounds, measureText) ?? 0;
        const lineWidths = title.lines.map((line) => measureText(line, 'title') * title.fontSize);
        expect(Math.max(...lineWidths, measureText(value, 'value') * valueSize)).toBeLessThan(
          bounds.width,
        );
        expect((title.lines.length * title.fontSize + valueSize) * LINE_HEIGHT).toBeLessThan(
          bounds.height,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a measurer asks for each character once', () => {
  const measureCharacter = jest.fn(() => 0.5);

  expect(createTextMeasurer(measureCharacter)('AAPL', 'title')).toBe(2);
  expect(measureCharacter).toHaveBeenCalledTimes(3);
});
