import { RADII } from '@/lib/theme/tokens';
import type { Size } from '@/lib/treemap/types';

import type { WidgetMessage } from '../document/types';
import type { DrawingContext } from './drawContent';
import { fitText } from './fitText';
import { createIcon, createText, type Shape } from './shapes';

const BADGE_SIZE = 38;
const TEXT_MARGIN = 10;
/** The badge and two lines of text. */
const BLOCK_HEIGHT = 82;

export function drawMessage(
  { icon, title, detail }: WidgetMessage,
  { width, height }: Size,
  { palette, fontDesign }: DrawingContext,
): Shape[] {
  const x = width / 2;
  const top = (height - BLOCK_HEIGHT) / 2;
  const textWidth = width - 2 * TEXT_MARGIN;
  const badge = { x: x - BADGE_SIZE / 2, y: top, width: BADGE_SIZE, height: BADGE_SIZE };
  return [
    { type: 'rect', ...badge, radius: RADII.icon, fill: palette.accent.tint },
    createIcon(icon, { x, y: top + BADGE_SIZE / 2 }, 19, palette.accent.text),
    createText({
      ...fitText(title, 14, textWidth, fontDesign),
      x,
      centerY: top + BADGE_SIZE + 16,
      anchor: 'middle',
      fontWeight: 700,
      color: palette.primary,
    }),
    createText({
      ...fitText(detail, 11.5, textWidth, fontDesign),
      x,
      centerY: top + BLOCK_HEIGHT - 8,
      anchor: 'middle',
      fontWeight: 500,
      color: palette.secondary,
    }),
  ];
}
