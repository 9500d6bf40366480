import type { SkData, SkTypeface } from '@shopify/react-native-skia';
import type { TextStyle } from 'canvaskit-wasm';

export const FALLBACK_FONTS = {
  'Noto Sans SC': '@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
  'Noto Sans KR': '@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
};

export type FallbackFamily = keyof typeof FALLBACK_FONTS;

const FALLBACK_FAMILIES = Object.keys(FALLBACK_FONTS) as FallbackFamily[];

/**
 * On a phone, a paragraph falls back to the system's fonts for Chinese, Japanese and Korean.
 * CanvasKit has no system fonts, so this adds `FALLBACK_FONTS` to every provider and text style.
 */
export function installFontFallback(
  skia: typeof SkiaApi,
  getFontData: (family: FallbackFamily) => SkData,
): void {
  const typefaces = new Map<FallbackFamily, SkTypeface>();

  function getTypeface(family: FallbackFamily): SkTypeface {
    const typeface =
      typefaces.get(family) ?? skia.Typeface.MakeFreeTypeFaceFromData(getFontData(family));
    if (!typeface) throw new Error(`The font file of "${family}" is not a valid typeface.`);
    typefaces.set(family, typeface);
    return typeface;
  }

  const createProvider = skia.TypefaceFontProvider.Make.bind(skia.TypefaceFontProvider);
  skia.TypefaceFontProvider.Make = () => {
    const provider = createProvider();
    for (const family of FALLBACK_FAMILIES) provider.registerFont(getTypeface(family), family);
    return provider;
  };

  const BaseTextStyle = CanvasKit.TextStyle;
  Object.assign(CanvasKit, {
    TextStyle: function createTextStyle(style: TextStyle) {
      const fontFamilies = [...(style.fontFamilies ?? []), ...FALLBACK_FAMILIES];
      return new BaseTextStyle({ ...style, fontFamilies });
    },
  });
}
