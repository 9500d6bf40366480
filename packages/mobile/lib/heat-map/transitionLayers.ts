import type { Rect, Size } from '@/lib/treemap/types';

import type { MapTransition } from './transition';

/** The sweep's soft edge is this many strips of the new image, each more transparent than the last. */
const EDGE_STRIP_COUNT = 12;
const EDGE_WIDTH = 96;
/** The share of a zoom after which the inner level hides the outer one. */
const ZOOM_FADE_SHARE = 0.6;

/** The first layer draws the bottom image and the second the top image, both without blending. */
export const OPAQUE_LAYER_COUNT = 2;
/** The layers after those blend the top image over them. */
export const LAYER_COUNT = OPAQUE_LAYER_COUNT + EDGE_STRIP_COUNT;

/** One draw call: an image stretched over `rect` and cut to `clip`. */
export interface Layer {
  rect: Rect;
  clip: Rect;
  opacity: number;
}

export interface Viewport extends Size {
  pixelRatio: number;
}

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };
export const HIDDEN_LAYER: Layer = { rect: EMPTY_RECT, clip: EMPTY_RECT, opacity: 0 };

function getSweepLayers(
  isLeftward: boolean,
  progress: number,
  { width, height, pixelRatio }: Viewport,
): Layer[] {
  'worklet';
  const rect = { x: 0, y: 0, width, height };
  // Edges lie on whole pixels, so that no seam shows between two strips.
  const snapToPixel = (distance: number) =>
    Math.round(Math.min(Math.max(distance, 0), width) * pixelRatio) / pixelRatio;
  const createBand = (startDistance: number, endDistance: number, opacity: number): Layer => {
    const [start, end] = [snapToPixel(startDistance), snapToPixel(endDistance)];
    return {
      rect,
      clip: { x: isLeftward ? width - end : start, y: 0, width: end - start, height },
      opacity,
    };
  };

  const edgeStart = progress * (width + EDGE_WIDTH) - EDGE_WIDTH;
  const stripWidth = EDGE_WIDTH / EDGE_STRIP_COUNT;
  const layers = [createBand(edgeStart, width, 1), createBand(0, edgeStart, 1)];
  for (let stripIndex = 0; stripIndex < EDGE_STRIP_COUNT; stripIndex += 1) {
    const stripStart = edgeStart + stripIndex * stripWidth;
    layers.push(
      createBand(stripStart, stripStart + stripWidth, 1 - (stripIndex + 0.5) / EDGE_STRIP_COUNT),
    );
  }
  return layers;
}

/** At a `depth` of 0 the outer level fills `bounds`, and at 1 the inner level does. */
function getZoomLayers(zoomRect: Rect, depth: number, bounds: Rect): Layer[] {
  'worklet';
  const innerRect = {
    x: zoomRect.x * (1 - depth),
    y: zoomRect.y * (1 - depth),
    width: zoomRect.width * (1 - depth) + bounds.width * depth,
    height: zoomRect.height * (1 - depth) + bounds.height * depth,
  };
  const scaleX = innerRect.width / zoomRect.width;
  const scaleY = innerRect.height / zoomRect.height;
  const outerRect = {
    x: innerRect.x - zoomRect.x * scaleX,
    y: innerRect.y - zoomRect.y * scaleY,
    width: bounds.width * scaleX,
    height: bounds.height * scaleY,
  };
  return [
    { rect: outerRect, clip: bounds, opacity: 1 },
    HIDDEN_LAYER,
    { rect: innerRect, clip: bounds, opacity: Math.min(1, depth / ZOOM_FADE_SHARE) },
  ];
}

/**
 * Returns the draw calls of one animation frame: at most `LAYER_COUNT`, whatever the tile count.
 * The new image is on top, except in a zoom out.
 */
export function getTransitionLayers(
  transition: MapTransition,
  progress: number,
  viewport: Viewport,
): Layer[] {
  'worklet';
  const bounds = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const fullLayer = { rect: bounds, clip: bounds, opacity: 1 };
  switch (transition.kind) {
    case 'cut':
      return [HIDDEN_LAYER, fullLayer];
    case 'crossfade':
      return [fullLayer, HIDDEN_LAYER, { ...fullLayer, opacity: progress }];
    case 'sweep':
      return getSweepLayers(transition.isLeftward, progress, viewport);
    case 'zoomIn':
      return getZoomLayers(transition.rect, progress, bounds);
    case 'zoomOut':
      return getZoomLayers(transition.rect, 1 - progress, bounds);
  }
}
