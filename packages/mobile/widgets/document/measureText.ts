import type { MeasureText } from '@/lib/treemap/fitLabel';

// A widget is laid out in the background, where no font is loaded, and is drawn in the system's
// font. These widths, in ems, are upper estimates for bold sans-serif and serif faces.
const WIDTHS_BY_PATTERN: readonly [RegExp, number][] = [
  [/[\u2e80-\uffef]/, 1],
  [/[MW%mw…—@]/, 0.98],
  [/[Iijl.,:·'\s]/, 0.32],
  [/[frt-]/, 0.44],
  [/[EFJLPS\d+−]/, 0.66],
  [/[A-ZÀ-Þ&]/, 0.75],
];
const DEFAULT_WIDTH = 0.61;
const MONOSPACED_WIDTH = 0.62;

function estimateWidth(character: string, fontDesign: string): number {
  if (fontDesign === 'monospaced' && character < '\u2e80') return MONOSPACED_WIDTH;
  return WIDTHS_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
}

export function estimateTextWidth(text: string, fontDesign: string): number {
  let width = 0;
  for (const character of text) width += estimateWidth(character, fontDesign);
  return width;
}

export function createWidthEstimator(fontDesign: string): MeasureText {
  return (text) => estimateTextWidth(text, fontDesign);
}
