import { Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { renderHeatMapImage } from '@/lib/heat-map/drawHeatMap';
import type { MapScene } from '@/lib/heat-map/scene';
import {
  chooseTransition,
  type MapTransition,
  TRANSITION_DURATIONS_MS,
} from '@/lib/heat-map/transition';
import { getTransitionLayers, type Layer, type Viewport } from '@/lib/heat-map/transitionLayers';

const TRANSITION_EASING = Easing.inOut(Easing.quad);

interface TransitionState {
  transition: MapTransition;
  viewport: Viewport;
  previousImage: SkImage | null;
  image: SkImage | null;
}

const EMPTY_STATE: TransitionState = {
  transition: { kind: 'cut' },
  viewport: { width: 0, height: 0, pixelRatio: 1 },
  previousImage: null,
  image: null,
};

export interface TransitionFrame {
  bottomImage: SkImage | null;
  topImage: SkImage | null;
  layers: Layer[];
}

/**
 * Renders each new `scene` to an image, once, and animates from the previous image on the UI thread.
 * The images are swapped and disposed on that thread too, so that no frame draws a disposed one.
 */
export function useSceneTransition(scene: MapScene): DerivedValue<TransitionFrame> {
  const { scale: pixelRatio } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const state = useSharedValue(EMPTY_STATE);
  const progress = useSharedValue(1);
  const shownScene = useRef<MapScene | null>(null);

  const getTransition = useEffectEvent(() =>
    chooseTransition(shownScene.current, scene, isMotionReduced),
  );

  useEffect(() => {
    const transition = getTransition();
    const duration = TRANSITION_DURATIONS_MS[transition.kind];
    const image = renderHeatMapImage(Skia, scene, pixelRatio);
    const viewport = {
      width: image.width() / pixelRatio,
      height: image.height() / pixelRatio,
      pixelRatio,
    };
    shownScene.current = scene;
    scheduleOnUI(() => {
      const { previousImage: unusedImage, image: previousImage } = state.get();
      state.set({ transition, viewport, previousImage, image });
      unusedImage?.dispose();
      progress.set(0);
      // `chooseTransition` has already applied the reduced motion setting.
      progress.set(
        withTiming(1, { duration, easing: TRANSITION_EASING, reduceMotion: ReduceMotion.Never }),
      );
    });
  }, [scene, pixelRatio, state, progress]);

  useEffect(
    () => () => {
      shownScene.current = null;
      scheduleOnUI(() => {
        const { previousImage, image } = state.get();
        state.set(EMPTY_STATE);
        previousImage?.dispose();
        image?.dispose();
      });
    },
    [state],
  );

  return useDerivedValue(() => {
    const { transition, viewport, previousImage, image } = state.get();
    const layers = getTransitionLayers(transition, progress.get(), viewport);
    return transition.kind === 'zoomOut'
      ? { bottomImage: image, topImage: previousImage, layers }
      : { bottomImage: previousImage, topImage: image, layers };
  });
}
