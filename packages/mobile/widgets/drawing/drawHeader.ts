import { getTrend } from '@/lib/format/numbers';

import { estimateTextWidth } from '../document/measureText';
import type { WidgetLayout } from '../document/types';
import type { DrawingContext } from './drawContent';
import { fitText } from './fitText';
import { createText, type Shape, SUFFIX_GAP } from './shapes';

const TITLE_FONT_SIZE = 13;
const CAPTION_FONT_SIZE = 10;
/** The most of the header that the caption takes. */
const MAX_CAPTION_SHARE = 0.52;
const CAPTION_GAP = 6;

interface HeaderText {
  title: string;
  change: number | null;
  caption: string;
}

export function drawHeader(
  { title, change, caption }: HeaderText,
  { header, footer }: WidgetLayout,
  { palette, fontDesign, formatter }: DrawingContext,
): Shape[] {
  const captionLine = footer ?? header;
  const maxCaptionWidth = footer ? footer.width : header.width * MAX_CAPTION_SHARE;
  const fittedCaption = fitText(caption, CAPTION_FONT_SIZE, maxCaptionWidth, fontDesign);
  const captionWidth = estimateTextWidth(fittedCaption.text, fontDesign) * fittedCaption.fontSize;

  const suffix =
    change === null
      ? undefined
      : { text: formatter.formatChange(change), color: palette[getTrend(change)].text };
  const suffixWidth = suffix
    ? estimateTextWidth(suffix.text, fontDesign) * TITLE_FONT_SIZE + SUFFIX_GAP
    : 0;
  const titleWidth = header.width - suffixWidth - (footer ? 0 : captionWidth + CAPTION_GAP);

  return [
    createText({
      ...fitText(title, TITLE_FONT_SIZE, titleWidth, fontDesign),
      suffix,
      x: header.x,
      centerY: header.y + header.height / 2,
      anchor: 'start',
      fontWeight: 700,
      color: palette.primary,
    }),
    createText({
      ...fittedCaption,
      x: footer ? footer.x : header.x + header.width,
      centerY: captionLine.y + captionLine.height / 2,
      anchor: footer ? 'start' : 'end',
      fontWeight: 500,
      color: palette.secondary,
    }),
  ];
}
