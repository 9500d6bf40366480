import { type PinchGesture, usePinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapScene } from '@/lib/heat-map/scene';
import { findRect } from '@/lib/treemap/hitTest';
import type { ZoomPath } from '@/lib/treemap/types';
import { getSmallerLevel, isMergedTile } from '@/lib/treemap/zoom';

const ZOOM_SCALE_THRESHOLD = 1.2;

/** Zooms one level for each pinch, as soon as the fingers have spread or closed enough. */
export function useZoomGesture(
  scene: MapScene,
  onZoomChange: ((zoomPath: ZoomPath) => void) | undefined,
  testID: string,
): PinchGesture {
  const { zoomPath, groups, tiles } = scene.geometry.layout;
  const hasZoomed = useSharedValue(false);

  function zoomIn(x: number, y: number): void {
    const mergedTile = groups.length === 0 ? tiles.find(isMergedTile) : undefined;
    const level = mergedTile
      ? getSmallerLevel(scene.data.securities, mergedTile)
      : findRect(groups, x, y)?.level;
    if (level) onZoomChange?.([...zoomPath, level]);
  }

  function zoomOut(): void {
    if (zoomPath.length > 0) onZoomChange?.(zoomPath.slice(0, -1));
  }

  return usePinchGesture({
    testID,
    enabled: onZoomChange !== undefined,
    onActivate: () => {
      'worklet';
      hasZoomed.set(false);
    },
    onUpdate: ({ scale, focalX, focalY }) => {
      'worklet';
      if (hasZoomed.get() || Math.max(scale, 1 / scale) < ZOOM_SCALE_THRESHOLD) return;
      hasZoomed.set(true);
      if (scale > 1) scheduleOnRN(zoomIn, focalX, focalY);
      else scheduleOnRN(zoomOut);
    },
  });
}
