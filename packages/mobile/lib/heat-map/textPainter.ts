import type {
  SkCanvas,
  Skia,
  SkParagraph,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { MapFontFamily } from '@/lib/theme/mapThemes';
import { createTextMeasurer, type LabelStyle, type MeasureText } from '@/lib/treemap/fitLabel';

export type SkiaApi = typeof Skia;

const FONT_WEIGHTS = { title: 700, value: 500, header: 600 } as const;
const MEASURING_FONT_SIZE = 100;
/** Wider than any label, so that a paragraph is always one line. */
const PARAGRAPH_WIDTH = 10_000;

export interface TextRun {
  text: string;
  style: LabelStyle;
  fontSize: number;
  color: string;
}

export interface TextPainter {
  measureText: MeasureText;
  /** Draws `runs` as one line, centered on `centerY`. `align` says which point of it is at `x`. */
  drawLine: (
    canvas: SkCanvas,
    runs: readonly TextRun[],
    x: number,
    centerY: number,
    align: 'start' | 'center',
  ) => void;
}

/** Text is drawn as paragraphs because only they fall back to the system's CJK fonts. */
export function createTextPainter(
  skia: SkiaApi,
  fontProvider: SkTypefaceFontProvider,
  fontFamily: MapFontFamily,
): TextPainter {
  const builder = skia.ParagraphBuilder.Make({ maxLines: 1 }, fontProvider);

  function buildParagraph(runs: readonly TextRun[]): SkParagraph {
    builder.reset();
    for (const { text, style, fontSize, color } of runs) {
      builder
        .pushStyle({
          fontFamilies: [fontFamily, 'Inter'],
          fontStyle: { weight: FONT_WEIGHTS[style] },
          fontFeatures: style === 'value' ? [{ name: 'tnum', value: 1 }] : [],
          fontSize,
          color: skia.Color(color),
        })
        .addText(text)
        .pop();
    }
    const paragraph = builder.build();
    paragraph.layout(PARAGRAPH_WIDTH);
    return paragraph;
  }

  return {
    measureText: createTextMeasurer((text, style) => {
      const paragraph = buildParagraph([
        { text, style, fontSize: MEASURING_FONT_SIZE, color: 'black' },
      ]);
      const width = paragraph.getMaxIntrinsicWidth();
      paragraph.dispose();
      return width / MEASURING_FONT_SIZE;
    }),
    drawLine(canvas, runs, x, centerY, align) {
      const paragraph = buildParagraph(runs);
      const left = align === 'center' ? x - paragraph.getLongestLine() / 2 : x;
      paragraph.paint(canvas, left, centerY - paragraph.getHeight() / 2);
      paragraph.dispose();
    },
  };
}
