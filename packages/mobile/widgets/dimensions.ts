import type { Size } from '@/lib/treemap/types';

import type { WidgetSize } from './preset';

/** A widget's size class, which the plan limits, and its extent in points. */
export interface WidgetDimensions extends Size {
  size: WidgetSize;
}

/** Apple's widget dimensions, by the shortest screen that has them. */
const IPHONE_DIMENSIONS = [
  { screenHeight: 926, side: 170, wideWidth: 364, largeHeight: 382 },
  { screenHeight: 896, side: 169, wideWidth: 360, largeHeight: 379 },
  { screenHeight: 844, side: 158, wideWidth: 338, largeHeight: 354 },
  { screenHeight: 780, side: 155, wideWidth: 329, largeHeight: 345 },
] as const;
const SMALLEST_IPHONE_DIMENSIONS = { side: 148, wideWidth: 321, largeHeight: 324 };
/** Apple's canvas dimensions, by the narrowest screen that has them. iPadOS scales the canvas down. */
const IPAD_DIMENSIONS = [
  { screenWidth: 1192, side: 188, wideWidth: 412, largeHeight: 412 },
  { screenWidth: 1024, side: 170, wideWidth: 378.5, largeHeight: 378.5 },
  { screenWidth: 954, side: 162, wideWidth: 350, largeHeight: 350 },
  { screenWidth: 820, side: 155, wideWidth: 342, largeHeight: 342 },
  { screenWidth: 810, side: 146, wideWidth: 320.5, largeHeight: 320.5 },
  { screenWidth: 744, side: 141, wideWidth: 305.5, largeHeight: 305.5 },
] as const;

/** Returns the dimensions that iOS gives a widget of `size` on `screen`, in either orientation. */
export function getStandardDimensions(size: WidgetSize, screen: Size): WidgetDimensions {
  const longSide = Math.max(screen.width, screen.height);
  const shortSide = Math.min(screen.width, screen.height);
  const { side, wideWidth, largeHeight } =
    IPAD_DIMENSIONS.find(({ screenWidth }) => shortSide >= screenWidth) ??
    IPHONE_DIMENSIONS.find(({ screenHeight }) => longSide >= screenHeight) ??
    SMALLEST_IPHONE_DIMENSIONS;
  return {
    size,
    width: size === 'small' ? side : wideWidth,
    height: size === 'large' ? largeHeight : side,
  };
}

// Android launchers give four columns at least 250 dp, and two rows at most about 260 dp.
const MIN_MEDIUM_WIDTH = 230;
const MIN_LARGE_HEIGHT = 300;

/** Returns the size class of a freely resized widget. */
export function classifyDimensions({ width, height }: Size): WidgetDimensions {
  if (width < MIN_MEDIUM_WIDTH) return { size: 'small', width, height };
  return { size: height < MIN_LARGE_HEIGHT ? 'medium' : 'large', width, height };
}
