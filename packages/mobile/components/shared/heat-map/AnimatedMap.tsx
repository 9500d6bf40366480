import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapScene } from '@/lib/heat-map/scene';

import { TransitionCanvas } from './TransitionCanvas';
import { useSceneTransition } from './useSceneTransition';

interface AnimatedMapProps {
  scene: MapScene;
  testID?: string;
}

/** Draws `scene` and animates to each new one. It has no gestures, and screen readers skip it. */
export function AnimatedMap({ scene, testID }: AnimatedMapProps): ReactElement {
  const frame = useSceneTransition(scene);
  const { width, height } = scene.geometry.layout;
  return (
    <View aria-hidden className="pointer-events-none" style={{ width, height }} testID={testID}>
      <TransitionCanvas frame={frame} />
    </View>
  );
}
