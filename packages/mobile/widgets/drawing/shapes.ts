import type { WidgetRect } from '../document/types';

export type FontWeight = 500 | 700;

export interface RectShape extends WidgetRect {
  type: 'rect';
  radius: number;
  fill: string;
  stroke?: string;
}

export interface TextShape {
  type: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  fontSize: number;
  fontWeight: FontWeight;
  color: string;
  /** Follows `text` at a distance of `SUFFIX_GAP`. */
  suffix?: { text: string; color: string };
}

export interface IconShape {
  type: 'icon';
  /** An outline in a square of 24 units. */
  path: string;
  transform: string;
  color: string;
}

export type Shape = RectShape | TextShape | IconShape;

/** A region with a link of its own. */
export interface LinkArea {
  rect: WidgetRect;
  link: string;
  label: string;
}

/** A widget as shapes, which the preview and Android both draw. */
export interface WidgetDrawing {
  width: number;
  height: number;
  fontDesign: string;
  shapes: Shape[];
  link: string;
  /** The summary that a screen reader speaks. */
  label: string;
  linkAreas: LinkArea[];
}

export const SUFFIX_GAP = 5;
export const ICON_STROKE_WIDTH = 2.2;
const ICON_SIZE = 24;
/** The distance from the middle of a line of text to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;

const ICON_PATHS: Record<string, string> = {
  lock: 'M6 11h12a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM8 11V7a4 4 0 0 1 8 0v4',
  star: 'M12 3l2.8 5.9 6.4.9-4.6 4.5 1.1 6.4-5.7-3-5.7 3 1.1-6.4-4.6-4.5 6.4-.9z',
  offline:
    'M3 3l18 18M18 19H8a5.5 5.5 0 0 1-1.5-10.8M11 5a6.5 6.5 0 0 1 6.5 5.5A4.3 4.3 0 0 1 21.5 17',
  chart: 'M4 4h7v16H4zM15 4h5v7h-5zM15 15h5v5h-5z',
  up: 'M2 17l7-7 5 5 8-8M16 7h6v6',
  down: 'M2 7l7 7 5-5 8 8M16 17h6v-6',
  flat: 'M5 12h14',
};

export function createIcon(
  name: string,
  center: { x: number; y: number },
  size: number,
  color: string,
): IconShape {
  const origin = `${center.x - size / 2} ${center.y - size / 2}`;
  const transform = `translate(${origin}) scale(${size / ICON_SIZE})`;
  return { type: 'icon', path: ICON_PATHS[name] ?? '', transform, color };
}

/** Returns a line of text whose vertical middle is at `centerY`. */
export function createText({
  centerY,
  ...shape
}: Omit<TextShape, 'type' | 'y'> & { centerY: number }): TextShape {
  return { ...shape, type: 'text', y: centerY + shape.fontSize * BASELINE_OFFSET };
}
