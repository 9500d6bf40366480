import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Rect } from '@/lib/treemap/types';

const OUTLINE_WIDTH = 2;
/** A smaller tile gets an outline of this size around its center, so that it can be found. */
const MIN_OUTLINE_SIZE = 10;

interface TileOutlineProps {
  tile: Rect;
  cornerRadius: number;
}

export function TileOutline({ tile, cornerRadius }: TileOutlineProps): ReactElement {
  const width = Math.max(MIN_OUTLINE_SIZE, tile.width + OUTLINE_WIDTH);
  const height = Math.max(MIN_OUTLINE_SIZE, tile.height + OUTLINE_WIDTH);
  return (
    <View
      testID="tile-outline"
      className="pointer-events-none absolute border-primary"
      style={{
        left: tile.x + (tile.width - width) / 2,
        top: tile.y + (tile.height - height) / 2,
        width,
        height,
        borderWidth: OUTLINE_WIDTH,
        borderRadius: cornerRadius + OUTLINE_WIDTH,
      }}
    />
  );
}
