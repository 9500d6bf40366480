import type { Size } from './types';
import { listWrappings } from './wrapTitle';

export type LabelStyle = 'title' | 'value' | 'header';

/** Returns the width of `text` at a font size of 1. */
export type MeasureText = (text: string, style: LabelStyle) => number;

const MIN_FONT_SIZE = 7;
export const LINE_HEIGHT = 1.15;
const MAX_FONT_SIZE = 24;
/** The size of the value as a share of the size of the title. */
const VALUE_SIZE_SHARE = 0.68;
const TEXT_WIDTH_SHARE = 0.86;
const TEXT_HEIGHT_SHARE = 0.86;
/** Titles grow with the square root of the tile's area, so that larger companies read larger. */
const FONT_SIZE_PER_SIDE = 0.3;
/** A title takes another line only when that makes it this much larger. */
const MIN_WRAP_GAIN = 1.2;

export interface FittedTitle {
  lines: readonly string[];
  fontSize: number;
}

/** Rounds down to half points, which keeps the glyph cache small. */
export function roundFontSize(fontSize: number): number {
  return Math.floor(fontSize * 2) / 2;
}

function fitLines(
  lines: readonly string[],
  { width, height }: Size,
  measureText: MeasureText,
): FittedTitle {
  const textWidth = Math.max(...lines.map((line) => measureText(line, 'title')));
  const heightInLines = (height * TEXT_HEIGHT_SHARE) / LINE_HEIGHT;
  const sizeWithValue = Math.min(
    heightInLines / (lines.length + VALUE_SIZE_SHARE),
    heightInLines - MIN_FONT_SIZE,
  );
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.max(MIN_FONT_SIZE, Math.sqrt(width * height) * FONT_SIZE_PER_SIDE),
    (width * TEXT_WIDTH_SHARE) / textWidth,
    sizeWithValue >= MIN_FONT_SIZE ? sizeWithValue : heightInLines / lines.length,
  );
  return { lines, fontSize: roundFontSize(fontSize) };
}

/** Returns false for a tile that no title fits, without measuring any text. */
export function canHoldTitle({ width, height }: Size): boolean {
  return height * TEXT_HEIGHT_SHARE >= MIN_FONT_SIZE * LINE_HEIGHT && width >= MIN_FONT_SIZE * 1.5;
}

/** Returns the largest form of `title` that fits `bounds`, or null. It does not depend on the value. */
export function fitTitle(
  title: string,
  bounds: Size,
  measureText: MeasureText,
): FittedTitle | null {
  let fitted = fitLines([title], bounds, measureText);
  for (const lines of listWrappings(title)) {
    const wrapped = fitLines(lines, bounds, measureText);
    const isLarger = wrapped.fontSize >= fitted.fontSize * MIN_WRAP_GAIN;
    if (isLarger || fitted.fontSize < MIN_FONT_SIZE) fitted = wrapped;
  }
  return fitted.fontSize >= MIN_FONT_SIZE ? fitted : null;
}

/** Returns the font size of `value` beneath `title` in `bounds`, or null when it does not fit. */
export function fitValue(
  value: string,
  title: FittedTitle,
  bounds: Size,
  measureText: MeasureText,
): number | null {
  const remainingHeight =
    (bounds.height * TEXT_HEIGHT_SHARE) / LINE_HEIGHT - title.lines.length * title.fontSize;
  const fontSize = Math.min(
    Math.max(MIN_FONT_SIZE, title.fontSize * VALUE_SIZE_SHARE),
    (bounds.width * TEXT_WIDTH_SHARE) / measureText(value, 'value'),
    remainingHeight,
  );
  return fontSize >= MIN_FONT_SIZE ? roundFontSize(fontSize) : null;
}

/** Returns a `MeasureText` that adds up character widths, and measures each character only once. */
export function createTextMeasurer(measureCharacter: MeasureText): MeasureText {
  const widthsByStyle: Record<LabelStyle, Map<string, number>> = {
    title: new Map(),
    value: new Map(),
    header: new Map(),
  };
  return (text, style) => {
    const widths = widthsByStyle[style];
    let textWidth = 0;
    for (const character of text) {
      let width = widths.get(character);
      if (width === undefined) {
        width = measureCharacter(character, style);
        widths.set(character, width);
      }
      textWidth += width;
    }
    return textWidth;
  };
}
