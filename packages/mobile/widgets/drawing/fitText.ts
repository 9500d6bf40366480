import { estimateTextWidth } from '../document/measureText';

const MIN_SCALE = 0.72;

/** Shrinks `text` to `maxWidth`, and truncates it once it is at `MIN_SCALE` of `fontSize`. */
export function fitText(
  text: string,
  fontSize: number,
  maxWidth: number,
  fontDesign: string,
): { text: string; fontSize: number } {
  const fittingSize = maxWidth / estimateTextWidth(text, fontDesign);
  const minSize = fontSize * MIN_SCALE;
  if (fittingSize >= minSize) return { text, fontSize: Math.min(fontSize, fittingSize) };

  const characters = [...text];
  const truncate = (): string => `${characters.join('').trimEnd()}…`;
  while (characters.length > 1 && estimateTextWidth(truncate(), fontDesign) * minSize > maxWidth) {
    characters.pop();
  }
  return { text: truncate(), fontSize: minSize };
}
