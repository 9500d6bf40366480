import { sum } from 'd3-array';

import type { Formatter } from '@/lib/format/formatter';
import { getTrend } from '@/lib/format/numbers';
import { getColorIndex } from '@/lib/theme/colorScale';
import { RADII } from '@/lib/theme/tokens';
import { LINE_HEIGHT } from '@/lib/treemap/fitLabel';

import { estimateTextWidth } from '../document/measureText';
import type { WidgetMover, WidgetPalette, WidgetRect, WidgetTile } from '../document/types';
import { fitText } from './fitText';
import { createIcon, createText, type Shape } from './shapes';

const PILL_HEIGHT = 19;
const PILL_FONT_SIZE = 11;
const PILL_ICON_SIZE = 11;
const PILL_PADDING = 5;
const MIN_ICON_ROW_WIDTH = 120;
const ROW_FONT_SIZE = 12.5;
const ROW_GAP = 6;

export interface DrawingContext {
  palette: WidgetPalette;
  fontDesign: string;
  changeLimit: number;
  formatter: Formatter;
}

export function drawTile(
  { rect, cornerRadius, titleLines, titleSize, valueSize }: WidgetTile,
  change: number | null,
  { palette, changeLimit, formatter }: DrawingContext,
): Shape[] {
  const scale = { low: -changeLimit, middle: 0, high: changeLimit, isReversed: false };
  const { fill, outline, label } = palette.ramp[getColorIndex(scale, change)] ?? palette.noData;
  const lines = [
    ...titleLines.map((text) => ({ text, fontSize: titleSize, fontWeight: 700 as const })),
    ...(valueSize === null
      ? []
      : [{ text: formatter.formatChange(change), fontSize: valueSize, fontWeight: 500 as const }]),
  ];
  const shapes: Shape[] = [
    { type: 'rect', ...rect, radius: cornerRadius, fill, stroke: outline ?? undefined },
  ];
  const x = rect.x + rect.width / 2;
  let top = rect.y + (rect.height - sum(lines, ({ fontSize }) => fontSize * LINE_HEIGHT)) / 2;
  for (const line of lines) {
    const lineHeight = line.fontSize * LINE_HEIGHT;
    const centerY = top + lineHeight / 2;
    shapes.push(createText({ ...line, x, centerY, anchor: 'middle', color: label }));
    top += lineHeight;
  }
  return shapes;
}

function drawPill(
  change: number | null,
  row: WidgetRect,
  { palette, fontDesign, formatter }: DrawingContext,
): { shapes: Shape[]; left: number } {
  const right = row.x + row.width;
  const centerY = row.y + row.height / 2;
  const hasIcon = row.width >= MIN_ICON_ROW_WIDTH;
  const trend = getTrend(change);
  const { text: color, tint } = palette[trend];
  const text = formatter.formatChange(change);
  const textWidth = estimateTextWidth(text, fontDesign) * PILL_FONT_SIZE;
  const width = textWidth + 2 * PILL_PADDING + (hasIcon ? PILL_ICON_SIZE + 2 : 0);
  const left = right - width;
  const pill = { x: left, y: centerY - PILL_HEIGHT / 2, width, height: PILL_HEIGHT };
  const iconCenter = { x: left + PILL_PADDING + PILL_ICON_SIZE / 2, y: centerY };
  const font = { fontSize: PILL_FONT_SIZE, fontWeight: 700, anchor: 'end' } as const;
  return {
    left,
    shapes: [
      { type: 'rect', ...pill, radius: RADII.pill - 2, fill: tint },
      ...(hasIcon ? [createIcon(trend, iconCenter, PILL_ICON_SIZE, color)] : []),
      createText({ ...font, text, x: right - PILL_PADDING, centerY, color }),
    ],
  };
}

export function drawMover(
  { title, subtitle, change }: WidgetMover,
  row: WidgetRect,
  hasSubtitle: boolean,
  context: DrawingContext,
): Shape[] {
  const { palette, fontDesign } = context;
  const centerY = row.y + row.height / 2;
  const pill = drawPill(change, row, context);
  const textWidth = pill.left - row.x - ROW_GAP;
  const line = { x: row.x, anchor: 'start' } as const;
  const titleShape = createText({
    ...line,
    ...fitText(title, ROW_FONT_SIZE, textWidth, fontDesign),
    centerY: hasSubtitle ? centerY - 6 : centerY,
    fontWeight: 700,
    color: palette.primary,
  });
  if (!hasSubtitle) return [titleShape, ...pill.shapes];
  const subtitleShape = createText({
    ...line,
    ...fitText(subtitle, 10, textWidth, fontDesign),
    centerY: centerY + 6.5,
    fontWeight: 500,
    color: palette.secondary,
  });
  return [titleShape, subtitleShape, ...pill.shapes];
}
