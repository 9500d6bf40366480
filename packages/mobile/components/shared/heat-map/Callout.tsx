import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { getCalloutPosition, type Point } from '@/lib/heat-map/calloutPosition';
import type { MapScene } from '@/lib/heat-map/scene';
import type { Tile } from '@/lib/treemap/types';

import { CalloutContent } from './CalloutContent';

const CALLOUT_WIDTH = 244;
const MAX_WIDTH_SHARE = 0.96;

interface CalloutProps {
  scene: MapScene;
  tile: Tile;
  finger: SharedValue<Point>;
}

/** The details of the held tile. It follows the finger on the UI thread. */
export function Callout({ scene, tile, finger }: CalloutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const viewport = { width: scene.geometry.layout.width, height: scene.geometry.layout.height };
  const width = Math.min(CALLOUT_WIDTH * Math.max(1, fontScale), viewport.width * MAX_WIDTH_SHARE);
  const height = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getCalloutPosition(finger.get(), { width, height: height.get() }, viewport);
    return { opacity: height.get() > 0 ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none', width }, animatedStyle]}>
      <View
        testID="callout"
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        className="gap-1 rounded-button border border-border-strong bg-surface px-3.5 py-3 shadow-lg"
      >
        <CalloutContent scene={scene} tile={tile} />
      </View>
    </Animated.View>
  );
}
