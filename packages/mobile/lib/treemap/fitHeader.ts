import { type MeasureText, roundFontSize } from './fitLabel';

const HEADER_FONT_SIZE = 10.5;
const MIN_HEADER_FONT_SIZE = 8.5;
const ELLIPSIS = '…';
const MIN_TRUNCATED_LENGTH = 3;

export interface FittedHeader {
  name: string;
  fontSize: number;
}

/** `maxWidth` is at a font size of 1. */
function truncateName(name: string, maxWidth: number, measureText: MeasureText): string | null {
  const characters = [...name];
  while (characters.length >= MIN_TRUNCATED_LENGTH) {
    const truncatedName = characters.join('').trimEnd() + ELLIPSIS;
    if (measureText(truncatedName, 'header') <= maxWidth) return truncatedName;
    characters.pop();
  }
  return null;
}

/**
 * Returns the first of `names` that fits `width` followed by `suffix`, else the first that fits
 * alone, else the last one in a smaller size, truncated if it still does not fit, else null.
 */
export function fitHeader(
  names: readonly string[],
  suffix: string,
  width: number,
  measureText: MeasureText,
): FittedHeader | null {
  const canFit = (text: string): boolean => measureText(text, 'header') * HEADER_FONT_SIZE <= width;
  const name = names.find((candidate) => canFit(candidate + suffix)) ?? names.find(canFit);
  if (name !== undefined) return { name, fontSize: HEADER_FONT_SIZE };

  const shortName = names.at(-1) ?? '';
  const fontSize = roundFontSize(width / measureText(shortName, 'header'));
  if (fontSize >= MIN_HEADER_FONT_SIZE) return { name: shortName, fontSize };
  const truncatedName = truncateName(shortName, width / MIN_HEADER_FONT_SIZE, measureText);
  return truncatedName === null ? null : { name: truncatedName, fontSize: MIN_HEADER_FONT_SIZE };
}
