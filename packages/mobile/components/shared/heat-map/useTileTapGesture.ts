import { type TapGesture, useTapGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { findHeaderGroup, findRect } from '@/lib/treemap/hitTest';
import type { Group, Rect, Tile, TreemapLayout } from '@/lib/treemap/types';

const MAX_TAP_DISTANCE = 10;

interface TileTap {
  gesture: TapGesture;
  /** The tile or group under a finger that is down and may still tap. */
  pressedRect: SharedValue<Rect | null>;
}

export function useTileTapGesture(
  layout: TreemapLayout,
  onOpenGroup: (group: Group) => void,
  onOpenTile: (tile: Tile) => void,
  testID: string,
): TileTap {
  const pressedRect = useSharedValue<Rect | null>(null);
  const gesture = useTapGesture({
    testID,
    maxDistance: MAX_TAP_DISTANCE,
    // A tap ends in navigation or a new layout, both of which run on the JavaScript thread.
    disableReanimated: true,
    onBegin: ({ x, y }) => {
      const target = findHeaderGroup(layout, x, y) ?? findRect(layout.tiles, x, y);
      if (target)
        pressedRect.set({ x: target.x, y: target.y, width: target.width, height: target.height });
    },
    onActivate: ({ x, y }) => {
      const group = findHeaderGroup(layout, x, y);
      const tile = findRect(layout.tiles, x, y);
      if (group) onOpenGroup(group);
      else if (tile) onOpenTile(tile);
    },
    onFinalize: () => pressedRect.set(null),
  });
  return { gesture, pressedRect };
}
