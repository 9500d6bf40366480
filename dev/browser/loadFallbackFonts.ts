import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { installFontFallback } from '@/test/skia/installFontFallback';

export async function loadFallbackFonts(): Promise<void> {
  const [simplifiedChinese, korean] = await Promise.all([
    Skia.Data.fromURI(Asset.fromModule(NotoSansSC_600SemiBold).uri),
    Skia.Data.fromURI(Asset.fromModule(NotoSansKR_600SemiBold).uri),
  ]);
  const fontData = { 'Noto Sans SC': simplifiedChinese, 'Noto Sans KR': korean };
  installFontFallback(Skia, (family) => fontData[family]);
}
