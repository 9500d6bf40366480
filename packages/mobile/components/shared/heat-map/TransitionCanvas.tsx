import { Canvas, Group, Image, select } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { HIDDEN_LAYER, LAYER_COUNT, OPAQUE_LAYER_COUNT } from '@/lib/heat-map/transitionLayers';

import type { TransitionFrame } from './useSceneTransition';

interface FrameProps {
  frame: DerivedValue<TransitionFrame>;
}

function ImageLayer({ frame, layerIndex }: FrameProps & { layerIndex: number }): ReactElement {
  const layer = useDerivedValue(() => {
    const { bottomImage, topImage, layers } = frame.get();
    return {
      ...(layers[layerIndex] ?? HIDDEN_LAYER),
      image: layerIndex === 0 ? bottomImage : topImage,
    };
  });
  return (
    <Group clip={select(layer, 'clip')} opacity={select(layer, 'opacity')}>
      <Image
        image={select(layer, 'image')}
        rect={select(layer, 'rect')}
        fit="fill"
        blendMode={layerIndex < OPAQUE_LAYER_COUNT ? 'src' : 'srcOver'}
      />
    </Group>
  );
}

/** Draws the layers of `frame`. It renders once: every later change comes through shared values. */
export const TransitionCanvas = memo(function TransitionCanvas({
  frame,
}: FrameProps): ReactElement {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {Array.from({ length: LAYER_COUNT }, (_, layerIndex) => (
        <ImageLayer key={layerIndex} frame={frame} layerIndex={layerIndex} />
      ))}
    </Canvas>
  );
});
