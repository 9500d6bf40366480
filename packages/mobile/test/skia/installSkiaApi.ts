import { readFileSync } from 'node:fs';
import { FALLBACK_FONTS, installFontFallback } from './installFontFallback';

type SkiaWebModule = typeof import('@shopify/react-native-skia/lib/typescript/src/skia/web');

/** Defines the `SkiaApi` global that the native module installs on a phone, backed by CanvasKit. */
export function installSkiaApi(): void {
  const { JsiSkApi } = jest.requireActual<SkiaWebModule>('@shopify/react-native-skia/src/skia/web');
  const skia = JsiSkApi(CanvasKit);
  const readData = (filePath: string) => skia.Data.fromBytes(readFileSync(filePath));

  skia.Data.fromURI = async (filePath) => readData(filePath);
  installFontFallback(skia, (family) => readData(require.resolve(FALLBACK_FONTS[family])));
  globalThis.SkiaApi = skia;
}
