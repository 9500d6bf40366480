import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { rgb } from 'd3-color';
import { estimateSize, type Size } from './layout';
import { drawScene } from './skia/containers';

const CHANNEL_COUNT = 4;

export interface Pixels extends Size {
  /** Returns the color at a point as `#rrggbb`, or as `#rrggbbaa` if it is not opaque. */
  getColor: (x: number, y: number) => string;
  /** Returns the number of pixels of each color. */
  countColors: () => Map<string, number>;
}

export function readImagePixels(image: SkImage): Pixels {
  const width = image.width();
  const height = image.height();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!bytes) throw new Error(`Cannot read the pixels of a ${width}x${height} image.`);

  const getColorAtIndex = (index: number): string => {
    const offset = index * CHANNEL_COUNT;
    const [red = 0, green = 0, blue = 0, alpha = 0] = bytes.subarray(
      offset,
      offset + CHANNEL_COUNT,
    );
    const color = rgb(red, green, blue, alpha / 255);
    return alpha === 255 ? color.formatHex() : color.formatHex8();
  };

  return {
    width,
    height,
    getColor(x, y) {
      if (!(x >= 0 && x < width && y >= 0 && y < height)) {
        throw new RangeError(`(${x}, ${y}) is outside the ${width}x${height} image.`);
      }
      return getColorAtIndex(Math.floor(y) * width + Math.floor(x));
    },
    countColors() {
      const counts = new Map<string, number>();
      for (let index = 0; index < width * height; index += 1) {
        const color = getColorAtIndex(index);
        counts.set(color, (counts.get(color) ?? 0) + 1);
      }
      return counts;
    },
  };
}

/**
 * Draws the current frame of the `Canvas` with `testID`, or of the first one inside that element,
 * at one pixel per point. `size` defaults to the size that the canvas's style gives.
 */
export function readCanvasPixels(testID: string, size?: Size): Pixels {
  const [canvas] = screen
    .getByTestId(testID, { includeHiddenElements: true })
    .queryAll((element) => element.type === 'SkiaPictureView', { includeSelf: true });
  if (!canvas) throw new Error(`The element with testID "${testID}" contains no Skia Canvas.`);

  const { width, height } = size ?? estimateSize(canvas.props.style);
  const surface = Skia.Surface.Make(Math.ceil(width), Math.ceil(height));
  if (!surface) throw new Error(`Cannot create a ${width}x${height} surface.`);
  drawScene(Number(canvas.props.nativeID), surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const pixels = readImagePixels(image);
  image.dispose();
  surface.dispose();
  return pixels;
}
