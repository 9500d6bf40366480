import { rgb } from 'd3-color';

export const MIN_TEXT_CONTRAST = 4.5;

const LIGHT_LABEL = '#ffffff';
const DARK_LABEL = '#0f172a';
const BLACK_LABEL = '#000000';

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const { r, g, b } = rgb(color);
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** Returns the WCAG contrast ratio of two opaque colors, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns white or navy for text on `fill`, and black on the mid tones where both are too faint. */
export function getLabelColor(fill: string): string {
  return (
    [LIGHT_LABEL, DARK_LABEL].find((label) => getContrastRatio(label, fill) >= MIN_TEXT_CONTRAST) ??
    BLACK_LABEL
  );
}
