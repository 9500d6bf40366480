import { ICON_STROKE_WIDTH, type Shape, SUFFIX_GAP, type WidgetDrawing } from '../drawing/shapes';

const FONT_FAMILIES: Record<string, string> = { monospaced: 'monospace', serif: 'serif' };

/** Escapes markup, and drops the control characters that XML cannot hold. */
function escapeText(text: string): string {
  return text
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/[\u0000-\u001f\ufffe\uffff]/g, '');
}

function serializeShape(shape: Shape): string {
  switch (shape.type) {
    case 'rect': {
      const { x, y, width, height, radius, fill, stroke = 'none' } = shape;
      return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}"/>`;
    }
    case 'text': {
      const { x, y, anchor, fontSize, fontWeight, color, suffix } = shape;
      const span = suffix
        ? `<tspan dx="${SUFFIX_GAP}" fill="${suffix.color}">${escapeText(suffix.text)}</tspan>`
        : '';
      return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${fontSize}" font-weight="${fontWeight}" fill="${color}">${escapeText(shape.text)}${span}</text>`;
    }
    case 'icon':
      return `<path d="${shape.path}" transform="${shape.transform}" fill="none" stroke="${shape.color}" stroke-width="${ICON_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`;
  }
}

/** Returns `drawing` as an SVG document with `pixelRatio` pixels to a point. */
export function serializeSvg(
  { width, height, fontDesign, shapes }: WidgetDrawing,
  pixelRatio: number,
): string {
  const fontFamily = FONT_FAMILIES[fontDesign] ?? 'sans-serif';
  const size = `width="${Math.round(width * pixelRatio)}" height="${Math.round(height * pixelRatio)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" font-family="${fontFamily}">${shapes.map(serializeShape).join('')}</svg>`;
}
