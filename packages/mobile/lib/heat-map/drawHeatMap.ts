import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { NO_DATA_COLOR_INDEX } from '@/lib/theme/colorScale';
import type { MapPalette, TileColors } from '@/lib/theme/mapPalette';
import type { MapTheme } from '@/lib/theme/mapThemes';
import { LINE_HEIGHT } from '@/lib/treemap/fitLabel';
import type { Rect } from '@/lib/treemap/types';

import type { HeaderLabel, TileLabel } from './coloring';
import { HEADER_PADDING } from './geometry';
import type { MapScene } from './scene';
import type { SkiaApi, TextPainter, TextRun } from './textPainter';

const OUTLINE_WIDTH = 1.25;
const MAX_OUTLINE_SHARE = 0.2;
const MAX_RADIUS_SHARE = 0.25;
/** Headers that lie over tiles have the background color at this hexadecimal alpha. */
const OVERLAY_HEADER_ALPHA = 'e0';

type FillRect = (rect: Rect, radius: number, color: string) => void;

/** Returns a function that fills a rounded rectangle with `paint`, parsing each color only once. */
function createRectFiller(skia: SkiaApi, canvas: SkCanvas, paint: SkPaint): FillRect {
  const parsedColors = new Map<string, Float32Array>();
  return (rect, radius, color) => {
    const parsedColor = parsedColors.get(color) ?? skia.Color(color);
    parsedColors.set(color, parsedColor);
    paint.setColor(parsedColor);
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  };
}

function drawTile(
  fillRect: FillRect,
  rect: Rect,
  { fill, outline }: TileColors,
  theme: MapTheme,
): void {
  const { x, y, width, height } = rect;
  const shortSide = Math.min(width, height);
  const radius = Math.min(theme.cornerRadius, shortSide * MAX_RADIUS_SHARE);
  fillRect(rect, radius, outline ?? fill);
  if (outline === null) return;
  const inset = Math.min(OUTLINE_WIDTH, shortSide * MAX_OUTLINE_SHARE);
  const innerRect = {
    x: x + inset,
    y: y + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
  fillRect(innerRect, Math.max(0, radius - inset), fill);
}

export function drawTileLabel(
  canvas: SkCanvas,
  painter: TextPainter,
  { rect, title, value }: TileLabel,
  color: string,
): void {
  const runs: TextRun[] = title.lines.map((text) => ({
    text,
    style: 'title',
    fontSize: title.fontSize,
    color,
  }));
  if (value) runs.push({ ...value, style: 'value', color });
  const textHeight = runs.reduce((total, { fontSize }) => total + fontSize * LINE_HEIGHT, 0);
  let top = rect.y + (rect.height - textHeight) / 2;
  for (const run of runs) {
    const lineHeight = run.fontSize * LINE_HEIGHT;
    painter.drawLine(canvas, [run], rect.x + rect.width / 2, top + lineHeight / 2, 'center');
    top += lineHeight;
  }
}

function drawHeaderLabel(
  canvas: SkCanvas,
  painter: TextPainter,
  { group, name, fontSize, change }: HeaderLabel,
  { appColors }: MapPalette,
): void {
  const nameRun: TextRun = {
    text: name,
    style: 'header',
    fontSize,
    color: appColors.secondary,
  };
  const runs = [nameRun];
  if (change) {
    runs.push({
      ...nameRun,
      text: change.text,
      color: change.trend === 'flat' ? appColors.secondary : appColors[change.trend],
    });
  }
  painter.drawLine(
    canvas,
    runs,
    group.x + HEADER_PADDING,
    group.y + group.headerHeight / 2 + 0.5,
    'start',
  );
}

/** Draws `scene` at the origin of `canvas`, in points, over a transparent background. */
function drawHeatMap(
  skia: SkiaApi,
  canvas: SkCanvas,
  { geometry, coloring, palette, painter }: MapScene,
): void {
  const paint = skia.Paint();
  const fillRect = createRectFiller(skia, canvas, paint);
  if (palette.gapColor) {
    for (const { tile } of geometry.tiles) fillRect(tile, 0, palette.gapColor);
  }
  geometry.tiles.forEach(({ drawnRect }, tileIndex) => {
    const colors = palette.getTileColors(coloring.colorIndexes[tileIndex] ?? NO_DATA_COLOR_INDEX);
    drawTile(fillRect, drawnRect, colors, palette.theme);
  });
  for (const label of coloring.tileLabels) {
    drawTileLabel(canvas, painter, label, palette.getTileColors(label.colorIndex).label);
  }
  for (const label of coloring.headerLabels) {
    if (geometry.layout.hasOverlayHeaders) {
      const { x, y, width, headerHeight } = label.group;
      fillRect(
        { x, y, width, height: headerHeight },
        0,
        palette.appColors.background + OVERLAY_HEADER_ALPHA,
      );
    }
    drawHeaderLabel(canvas, painter, label, palette);
  }
  paint.dispose();
}

/** Returns `scene` as an opaque image with `pixelRatio` pixels to a point. The caller disposes it. */
export function renderHeatMapImage(skia: SkiaApi, scene: MapScene, pixelRatio: number): SkImage {
  const pixelWidth = Math.ceil(scene.geometry.layout.width * pixelRatio);
  const pixelHeight = Math.ceil(scene.geometry.layout.height * pixelRatio);
  const surface = skia.Surface.Make(pixelWidth, pixelHeight);
  if (!surface)
    throw new Error(`Cannot allocate a surface of ${pixelWidth} × ${pixelHeight} pixels`);
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(scene.palette.appColors.background));
  canvas.scale(pixelRatio, pixelRatio);
  drawHeatMap(skia, canvas, scene);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
