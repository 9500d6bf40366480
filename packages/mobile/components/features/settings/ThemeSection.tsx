import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarketPreview } from '@/components/shared/MarketPreview';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { useTheme } from '@/hooks/useTheme';
import { getMapPalette } from '@/lib/theme/mapPalette';
import { MAP_THEME_IDS, type MapThemeId } from '@/lib/theme/mapThemes';
import { updateSettings } from '@/store/settings';

import { PictureOption } from './PictureOption';

const PREVIEW_TILE_COUNT = 6;
const PREVIEW_HEIGHT = 64;

/** Shows both of the theme's hues, also on a day when every previewed company moved one way. */
function ThemeRamp({ themeId }: { themeId: MapThemeId }): ReactElement {
  const { mode, colorScheme } = useTheme();
  const { ramp } = getMapPalette({ themeId, mode, colorScheme });
  return (
    <View className="mt-1 h-1 overflow-hidden rounded-pill">
      <LinearGradient
        colors={ramp as [string, string, ...string[]]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const { themeId: currentThemeId } = useTheme();
  const { canUseTheme } = usePermissions();
  const runIfAllowed = usePlanGate();
  return (
    <>
      <SectionTitle>{t('settings.sections.theme')}</SectionTitle>
      <View
        role="radiogroup"
        aria-label={t('settings.sections.theme')}
        className="-m-1 flex-row flex-wrap"
      >
        {MAP_THEME_IDS.map((themeId) => (
          <PictureOption
            key={themeId}
            name={t(`settings.themes.${themeId}`)}
            isSelected={themeId === currentThemeId}
            isLocked={!canUseTheme(themeId)}
            onPress={() =>
              runIfAllowed(canUseTheme(themeId), 'themes', () => updateSettings({ themeId }))
            }
          >
            <MarketPreview
              themeId={themeId}
              tileCount={PREVIEW_TILE_COUNT}
              height={PREVIEW_HEIGHT}
              fallback={<View className="flex-1 rounded-pill bg-skeleton" />}
            />
            <ThemeRamp themeId={themeId} />
          </PictureOption>
        ))}
      </View>
    </>
  );
}
