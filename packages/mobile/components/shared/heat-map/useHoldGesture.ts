import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/heat-map/calloutPosition';
import { findRectIndex, packRects } from '@/lib/treemap/hitTest';
import type { Tile } from '@/lib/treemap/types';

const HOLD_DURATION_MS = 280;
const NO_TILE = -1;

interface HoldState {
  gesture: PanGesture;
  finger: SharedValue<Point>;
  heldTile: Tile | undefined;
}

/** Tracks a touch and hold on the UI thread. React renders only when the finger enters another tile. */
export function useHoldGesture(tiles: readonly Tile[], testID: string): HoldState {
  const [heldTileIndex, setHeldTileIndex] = useState(NO_TILE);
  const tileEdges = useSharedValue<Float64Array>(new Float64Array());
  const fingerTileIndex = useSharedValue(NO_TILE);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => tileEdges.set(packRects(tiles)), [tiles, tileEdges]);

  const holdTile = useCallback((tileIndex: number) => {
    setHeldTileIndex(tileIndex);
    void selectionAsync();
  }, []);

  const trackFinger = ({ x, y }: Point) => {
    'worklet';
    finger.set({ x, y });
    const tileIndex = findRectIndex(tileEdges.get(), x, y);
    // The callout keeps its tile while the finger crosses a header or leaves the map.
    if (tileIndex === NO_TILE || tileIndex === fingerTileIndex.get()) return;
    fingerTileIndex.set(tileIndex);
    scheduleOnRN(holdTile, tileIndex);
  };

  const gesture = usePanGesture({
    testID,
    activateAfterLongPress: HOLD_DURATION_MS,
    maxPointers: 1,
    onActivate: trackFinger,
    onUpdate: trackFinger,
    onDeactivate: () => {
      'worklet';
      fingerTileIndex.set(NO_TILE);
      scheduleOnRN(setHeldTileIndex, NO_TILE);
    },
  });

  return { gesture, finger, heldTile: tiles[heldTileIndex] };
}
