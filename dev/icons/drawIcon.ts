import type { Canvas, CanvasKit, Paint } from 'canvaskit-wasm';

import type { Gradient, IconStyle } from './styles';

/** Left, top, right and bottom of each tile in a 100 × 100 treemap, largest first. */
const TILE_BOUNDS = [
  [0, 0, 62, 62],
  [62, 0, 100, 62],
  [0, 62, 40, 100],
  [40, 62, 74, 100],
  [74, 62, 100, 100],
] as const;

/** Flat x, y pairs inside the largest tile. */
const TREND_LINE_POINTS = {
  sloped: [14, 42, 25, 29, 34, 37, 48, 20],
  stepped: [11, 45, 24, 45, 24, 32, 38, 32, 38, 18, 51, 18],
};

const OUTLINE_WIDTH = 2.2;
const TREND_LINE_WIDTH = 5.5;
const TEXTURE_SPACING = 4;

function createFill(kit: CanvasKit, gradient: Gradient, top: number, bottom: number): Paint {
  const paint = new kit.Paint();
  const colors = gradient.map((color) => kit.parseColorString(color));
  paint.setAntiAlias(true);
  paint.setShader(
    kit.Shader.MakeLinearGradient([0, top], [0, bottom], colors, null, kit.TileMode.Clamp),
  );
  return paint;
}

function createStroke(kit: CanvasKit, color: string, width: number): Paint {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setColor(kit.parseColorString(color));
  return paint;
}

function createGlow(kit: CanvasKit, stroke: Paint, radius: number): Paint {
  const paint = stroke.copy();
  paint.setMaskFilter(kit.MaskFilter.MakeBlur(kit.BlurStyle.Normal, radius, true));
  return paint;
}

function drawTexture(kit: CanvasKit, canvas: Canvas, style: IconStyle): void {
  const paint = createStroke(kit, style.background[0], 0.7);
  const rise = style.texture === 'hatching' ? 100 : 0;
  paint.setAlphaf(0.45);
  for (let y = 0; y <= 100 + rise; y += TEXTURE_SPACING) {
    canvas.drawLine(0, y, 100, y - rise, paint);
  }
}

function drawTiles(kit: CanvasKit, canvas: Canvas, style: IconStyle): void {
  const inset = style.gap / 2;
  TILE_BOUNDS.forEach(([left, top, right, bottom], index) => {
    const bounds = kit.LTRBRect(left + inset, top + inset, right - inset, bottom - inset);
    const tile = kit.RRectXY(bounds, style.cornerRadius, style.cornerRadius);
    canvas.drawRRect(
      tile,
      createFill(kit, style.tileFills[index] ?? style.background, top, bottom),
    );

    if (style.texture) {
      canvas.save();
      canvas.clipRRect(tile, kit.ClipOp.Intersect, true);
      drawTexture(kit, canvas, style);
      canvas.restore();
    }

    const outlineColor = style.tileOutlines?.[index];
    if (outlineColor) {
      const outline = createStroke(kit, outlineColor, OUTLINE_WIDTH);
      if (style.glowRadius) canvas.drawRRect(tile, createGlow(kit, outline, style.glowRadius));
      canvas.drawRRect(tile, outline);
    }
  });
}

function drawTrendLine(kit: CanvasKit, canvas: Canvas, style: IconStyle): void {
  const points = TREND_LINE_POINTS[style.trendLine.shape];
  const paint = createStroke(kit, style.trendLine.color, TREND_LINE_WIDTH);
  paint.setStrokeCap(
    style.trendLine.shape === 'sloped' ? kit.StrokeCap.Round : kit.StrokeCap.Square,
  );
  if (style.glowRadius) {
    canvas.drawPoints(kit.PointMode.Polygon, points, createGlow(kit, paint, style.glowRadius));
  }
  // Src replaces the tile's pixels, so a transparent color cuts the line out.
  paint.setBlendMode(kit.BlendMode.Src);
  canvas.drawPoints(kit.PointMode.Polygon, points, paint);
}

export interface IconLayers {
  /** Width and height in pixels. */
  size: number;
  hasBackground: boolean;
  /** The treemap's width as a fraction of `size`; 0 leaves the treemap out. */
  treemapScale: number;
}

/** Returns the icon as PNG bytes. */
export function drawIcon(kit: CanvasKit, style: IconStyle, layers: IconLayers): Uint8Array {
  const { size, hasBackground, treemapScale } = layers;
  const surface = kit.MakeSurface(size, size);
  if (!surface) throw new Error(`CanvasKit could not allocate a surface of size=${size}`);

  const canvas = surface.getCanvas();
  canvas.clear(kit.TRANSPARENT);
  if (hasBackground) canvas.drawPaint(createFill(kit, style.background, 0, size));

  const margin = (size * (1 - treemapScale)) / 2;
  canvas.translate(margin, margin);
  canvas.scale((size * treemapScale) / 100, (size * treemapScale) / 100);
  drawTiles(kit, canvas, style);
  drawTrendLine(kit, canvas, style);

  const png = surface.makeImageSnapshot().encodeToBytes();
  surface.delete();
  if (!png) throw new Error(`CanvasKit could not encode a PNG of size=${size}`);
  return png;
}
