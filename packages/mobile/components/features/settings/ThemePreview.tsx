import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketPreview } from '@/components/shared/MarketPreview';
import { useTheme } from '@/hooks/useTheme';
import { MIDDLE_COLOR_INDEX, RAMP_COLOR_COUNT } from '@/lib/theme/colorScale';
import { getMapPalette, type MapPalette } from '@/lib/theme/mapPalette';
import type { MapThemeId } from '@/lib/theme/mapThemes';

const TILE_COUNT = 6;
const PREVIEW_HEIGHT = 64;
const SWATCH_COLOR_INDEXES = [0, MIDDLE_COLOR_INDEX, RAMP_COLOR_COUNT - 1];

function Swatches({ palette: { theme, getTileColors } }: { palette: MapPalette }): ReactElement {
  return (
    <View className="flex-1 flex-row" style={{ gap: theme.gap }}>
      {SWATCH_COLOR_INDEXES.map((colorIndex) => {
        const { fill, outline } = getTileColors(colorIndex);
        return (
          <View
            key={colorIndex}
            className="flex-1 border"
            style={{
              backgroundColor: fill,
              borderColor: outline ?? fill,
              borderRadius: theme.cornerRadius,
            }}
          />
        );
      })}
    </View>
  );
}

/** The live market in `themeId`. The ramp shows both hues on a day when every tile moved one way. */
export function ThemePreview({ themeId }: { themeId: MapThemeId }): ReactElement {
  const { mode, colorScheme } = useTheme();
  const palette = getMapPalette({ themeId, mode, colorScheme });
  return (
    <>
      <MarketPreview
        themeId={themeId}
        tileCount={TILE_COUNT}
        height={PREVIEW_HEIGHT}
        fallback={<Swatches palette={palette} />}
      />
      <View className="mt-1 h-1 overflow-hidden rounded-pill">
        <LinearGradient
          colors={palette.ramp as [string, string, ...string[]]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </>
  );
}
