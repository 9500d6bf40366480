import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { SourceSerif4_500Medium } from '@expo-google-fonts/source-serif-4/500Medium';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import { loadData, Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { createTextPainter, type TextPainter } from '@/lib/heat-map/textPainter';
import type { MapFontFamily } from '@/lib/theme/mapThemes';

const FONT_FILES: [MapFontFamily, number][] = [
  ['Inter', Inter_500Medium],
  ['Inter', Inter_600SemiBold],
  ['Inter', Inter_700Bold],
  ['JetBrains Mono', JetBrainsMono_500Medium],
  ['JetBrains Mono', JetBrainsMono_700Bold],
  ['Source Serif 4', SourceSerif4_500Medium],
  ['Source Serif 4', SourceSerif4_700Bold],
];

type TextPainters = Record<MapFontFamily, TextPainter>;

async function loadTextPainters(): Promise<TextPainters> {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    FONT_FILES.map(async ([fontFamily, fontFile]) => {
      const typeface = await loadData(fontFile, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`A font file of ${fontFamily} is not a typeface`);
      fontProvider.registerFont(typeface, fontFamily);
    }),
  );
  return {
    Inter: createTextPainter(Skia, fontProvider, 'Inter'),
    'JetBrains Mono': createTextPainter(Skia, fontProvider, 'JetBrains Mono'),
    'Source Serif 4': createTextPainter(Skia, fontProvider, 'Source Serif 4'),
  };
}

// The fonts are loaded once and shared by every map. Skia's `useFonts` would load them on each mount.
let loadPromise: Promise<TextPainters> | undefined;

/** Returns null until the map fonts have loaded. A failure goes to the error boundary, whose retry loads them again. */
export function useTextPainter(fontFamily: MapFontFamily): TextPainter | null {
  const [result, setResult] = useState<{ painters?: TextPainters; error?: Error }>({});
  useEffect(() => {
    loadPromise ??= loadTextPainters();
    loadPromise.then(
      (painters) => setResult({ painters }),
      (cause: unknown) => {
        loadPromise = undefined;
        setResult({ error: new Error('The map fonts failed to load', { cause }) });
      },
    );
  }, []);
  if (result.error) throw result.error;
  return result.painters?.[fontFamily] ?? null;
}
