import { TIME_FRAMES } from '@/lib/market/constants';
import { hasSameMembers } from '@/lib/market/mapData';
import type { Rect } from '@/lib/treemap/types';
import { findZoomRect } from '@/lib/treemap/zoom';

import type { MapScene } from './scene';

export type MapTransition =
  | { kind: 'cut' }
  | { kind: 'crossfade' }
  | { kind: 'sweep'; isLeftward: boolean }
  /** `rect` is the inner level's area in the outer level. */
  | { kind: 'zoomIn' | 'zoomOut'; rect: Rect };

export const TRANSITION_DURATIONS_MS: Record<MapTransition['kind'], number> = {
  cut: 0,
  crossfade: 250,
  sweep: 450,
  zoomIn: 300,
  zoomOut: 300,
};

function chooseZoom(previous: MapScene, next: MapScene): MapTransition | null {
  const previousLayout = previous.geometry.layout;
  const nextLayout = next.geometry.layout;
  const depthChange = nextLayout.zoomPath.length - previousLayout.zoomPath.length;
  if (depthChange === 0 || !hasSameMembers(previous.data.securities, next.data.securities))
    return null;
  const rect =
    depthChange > 0
      ? findZoomRect(previousLayout, nextLayout)
      : findZoomRect(nextLayout, previousLayout);
  return rect ? { kind: depthChange > 0 ? 'zoomIn' : 'zoomOut', rect } : null;
}

/** Returns the animation from the scene on screen to `next`. */
export function chooseTransition(
  previous: MapScene | null,
  next: MapScene,
  isMotionReduced: boolean,
): MapTransition {
  const { width, height } = next.geometry.layout;
  if (previous?.geometry.layout.width !== width || previous.geometry.layout.height !== height)
    return { kind: 'cut' };
  if (isMotionReduced) return { kind: 'crossfade' };
  const zoom = chooseZoom(previous, next);
  if (zoom) return zoom;
  const stepCount =
    TIME_FRAMES.indexOf(next.data.timeFrame) - TIME_FRAMES.indexOf(previous.data.timeFrame);
  // A swipe to the left selects a longer time frame.
  return stepCount === 0 ? { kind: 'crossfade' } : { kind: 'sweep', isLeftward: stepCount > 0 };
}
