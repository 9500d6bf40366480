import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export async function loadSkia(): Promise<void> {
  // Skia's web view asks for Display P3, which shifts a canvas's colors against the page's.
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    get: () => 'srgb',
    set: () => undefined,
  });
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
}
