import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { squarify } from '@/lib/treemap/squarify';
import type { Rect, Size } from '@/lib/treemap/types';

const BLOCKS = Array.from({ length: 22 }, (_, index) => ({ weight: 1 / (index + 2) }));

export function MapSkeleton({ width, height }: Size): ReactElement {
  const rects: Rect[] = [];
  squarify(BLOCKS, { x: 0, y: 0, width, height }, (_, rect) => rects.push(rect));
  return (
    <Skeleton>
      <View style={{ width, height }}>
        {rects.map(({ x, y, ...size }, index) => (
          <View key={index} className="absolute p-[1.5px]" style={{ left: x, top: y, ...size }}>
            <SkeletonBlock className="flex-1 rounded-md" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
