import { range } from 'd3-array';

import type { WidgetDimensions } from '../dimensions';
import type { WidgetRect } from './types';

const PADDING = 12;
const HEADER_HEIGHT = 16;
const FOOTER_HEIGHT = 12;
const LINE_GAP = 5;
const MIN_ROW_HEIGHT = 23;
const MIN_SUBTITLED_ROW_HEIGHT = 34;
const MIN_COLUMN_WIDTH = 135;
const COLUMN_GAP = 20;
/** The length of a ranking in the movers response. */
const MAX_ROW_COUNT = 20;

export interface WidgetFrame {
  header: WidgetRect;
  footer: WidgetRect | null;
  content: WidgetRect;
}

/** A small widget has no room for the caption in its header, so it has a footer. */
export function layoutFrame({ size, width, height }: WidgetDimensions): WidgetFrame {
  const column = { x: PADDING, width: width - 2 * PADDING };
  const header = { ...column, y: PADDING - 1, height: HEADER_HEIGHT };
  const footer =
    size === 'small' ? { ...column, y: height - PADDING - 8, height: FOOTER_HEIGHT } : null;
  const top = header.y + header.height + LINE_GAP;
  const bottom = footer ? footer.y - 3 : height - PADDING;
  return { header, footer, content: { ...column, y: top, height: bottom - top } };
}

/** Returns as many rows as fit `content`. A medium widget has two columns where they fit. */
export function layoutRows(content: WidgetRect, { size }: WidgetDimensions): WidgetRect[] {
  const fitsTwoColumns = content.width >= 2 * MIN_COLUMN_WIDTH + COLUMN_GAP;
  const columnCount = size === 'medium' && fitsTwoColumns ? 2 : 1;
  const minHeight = size === 'large' ? MIN_SUBTITLED_ROW_HEIGHT : MIN_ROW_HEIGHT;
  const rowCount = Math.min(MAX_ROW_COUNT / columnCount, Math.floor(content.height / minHeight));
  const width = (content.width - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const height = content.height / rowCount;
  return range(columnCount * rowCount).map((index) => ({
    x: content.x + Math.floor(index / rowCount) * (width + COLUMN_GAP),
    y: content.y + (index % rowCount) * height,
    width,
    height,
  }));
}
