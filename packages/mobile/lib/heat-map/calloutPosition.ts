import type { Size } from '@/lib/treemap/types';

const FINGER_CLEARANCE = 44;
const MARGIN = 4;

export interface Point {
  x: number;
  y: number;
}

/**
 * Returns the top left corner of a callout inside `viewport`: above the finger, else beside it, else
 * below it, where the hand is most likely to cover it.
 */
export function getCalloutPosition(finger: Point, callout: Size, viewport: Size): Point {
  'worklet';
  const maxX = viewport.width - callout.width - MARGIN;
  const maxY = viewport.height - callout.height - MARGIN;
  const centeredX = Math.max(MARGIN, Math.min(maxX, finger.x - callout.width / 2));

  const aboveY = finger.y - FINGER_CLEARANCE - callout.height;
  if (aboveY >= MARGIN) return { x: centeredX, y: Math.min(maxY, aboveY) };
  const rightX = finger.x + FINGER_CLEARANCE;
  if (rightX <= maxX) return { x: Math.max(MARGIN, rightX), y: MARGIN };
  const leftX = finger.x - FINGER_CLEARANCE - callout.width;
  if (leftX >= MARGIN) return { x: Math.min(maxX, leftX), y: MARGIN };
  return { x: centeredX, y: Math.max(MARGIN, Math.min(maxY, finger.y + FINGER_CLEARANCE)) };
}
