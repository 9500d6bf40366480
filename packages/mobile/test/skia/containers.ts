import type { SkCanvas } from '@shopify/react-native-skia';

type StaticContainerModule =
  typeof import('@shopify/react-native-skia/lib/typescript/src/sksg/StaticContainer');

const { StaticContainer } = jest.requireActual<StaticContainerModule>(
  '@shopify/react-native-skia/src/sksg/StaticContainer',
);
const OFFSCREEN_ID = -1;
const containers = new Map<number, InstanceType<typeof StaticContainer>>();

/** Replaces Skia's native scene container with one that draws only when `drawScene` is called. */
export function createContainer(skia: typeof SkiaApi, nativeId: number) {
  const container = new StaticContainer(skia, OFFSCREEN_ID);
  containers.set(nativeId, container);
  return container;
}

/** Draws the scene of the `Canvas` with `nativeId`, using its shared values' current values. */
export function drawScene(nativeId: number, canvas: SkCanvas): void {
  const container = containers.get(nativeId);
  if (!container) throw new Error(`No Skia Canvas has nativeID ${nativeId}.`);
  container.drawOnCanvas(canvas);
}
