import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { type Pixels, readImagePixels } from './pixels';

/** Decodes the data URI of the `Image` with `testId`. Coordinates are in pixels, not points. */
export function readImageViewPixels(testId: string): Pixels {
  const { source } = screen.getByTestId(testId, { includeHiddenElements: true }).props as {
    source: { uri: string };
  };
  const base64 = source.uri.slice(source.uri.indexOf(',') + 1);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) throw new Error(`The source of the Image with testID=${testId} is not an image`);
  return readImagePixels(image);
}
