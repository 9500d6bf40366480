import type { Formatter } from '@/lib/format/formatter';
import type { ColorMode } from '@/lib/theme/tokens';

import { CAPTION_SEPARATOR, getCaptionParts } from '../document/createStrings';
import { isLockedAt } from '../document/locks';
import type { WidgetDocument, WidgetLayout, WidgetMessage, WidgetValues } from '../document/types';
import { getCompanyLink } from '../links';
import { type DrawingContext, drawMover, drawTile } from './drawContent';
import { drawHeader } from './drawHeader';
import { drawMessage } from './drawMessage';
import type { WidgetDrawing } from './shapes';

export const WIDGET_CORNER_RADIUS = 22;
/** A screen reader's summary names this many tiles or rows. */
const SPOKEN_ENTRY_COUNT = 5;

interface DrawOptions {
  mode: ColorMode;
  formatter: Formatter;
  now: number;
}

type Content = Pick<WidgetDrawing, 'shapes' | 'label' | 'linkAreas'>;

function drawValues(
  { title, shortTitle, strings }: WidgetDocument,
  layout: WidgetLayout,
  values: WidgetValues,
  context: DrawingContext,
  now: number,
): Content {
  const { formatChange, formatRecentTime } = context.formatter;
  const captionParts = getCaptionParts(strings, values, formatRecentTime(values.updatedAt, now));

  const tiles = layout.tiles.map((tile) => {
    const change = values.changes[tile.symbol] ?? null;
    const label = `${tile.titleLines.join(' ') || tile.symbol} ${formatChange(change)}`;
    return { rect: tile.rect, link: tile.link, label, shapes: drawTile(tile, change, context) };
  });
  const rows = layout.rows.flatMap((rect, index) => {
    const mover = values.movers[index];
    if (!mover) return [];
    return {
      rect,
      link: layout.size === 'small' ? null : getCompanyLink(mover.symbol),
      label: `${mover.title} ${formatChange(mover.change)}`,
      shapes: drawMover(mover, rect, layout.hasRowSubtitles, context),
    };
  });
  const entries = [...tiles, ...rows];
  const headerText = {
    title: layout.size === 'small' ? shortTitle : title,
    change: values.change,
    caption: captionParts.join(CAPTION_SEPARATOR),
  };
  return {
    shapes: [
      ...drawHeader(headerText, layout, context),
      ...entries.flatMap(({ shapes }) => shapes),
    ],
    label: [
      values.change === null ? title : `${title} ${formatChange(values.change)}`,
      ...captionParts,
      ...entries.slice(0, SPOKEN_ENTRY_COUNT).map(({ label }) => label),
    ].join(', '),
    linkAreas: entries.flatMap(({ rect, link, label }) => (link ? { rect, link, label } : [])),
  };
}

function drawContent(
  document: WidgetDocument,
  layout: WidgetLayout,
  context: DrawingContext,
  now: number,
): Content {
  const { values, strings } = document;
  const drawAsMessage = (message: WidgetMessage): Content => ({
    shapes: drawMessage(message, layout, context),
    label: [document.title, message.title, message.detail].join(', '),
    linkAreas: [],
  });
  if (isLockedAt(layout.locksAt, now)) return drawAsMessage(strings.locked);
  if (values === null || layout.tiles.length + layout.rows.length === 0) {
    return drawAsMessage(strings.placeholder);
  }
  if (layout.rows.length > 0 && values.movers.length === 0) return drawAsMessage(strings.noMovers);
  return drawValues(document, layout, values, context, now);
}

/** Draws the first layout of `document`. targets/widgets/HomeWidgetView.swift is its counterpart. */
export function drawWidget(
  document: WidgetDocument,
  { mode, formatter, now }: DrawOptions,
): WidgetDrawing {
  const [layout] = document.layouts;
  if (!layout) throw new Error(`The document of presetId=${document.presetId} has no layout`);
  const { width, height } = layout;
  const { fontDesign, changeLimit, [mode]: palette } = document.style;
  const context = { palette, fontDesign, changeLimit, formatter };
  const { shapes, ...content } = drawContent(document, layout, context, now);
  const background = { x: 0, y: 0, width, height, radius: WIDGET_CORNER_RADIUS };
  return {
    width,
    height,
    fontDesign,
    link: isLockedAt(layout.locksAt, now) ? document.paywallLink : document.link,
    shapes: [{ type: 'rect', ...background, fill: palette.background }, ...shapes],
    ...content,
  };
}
