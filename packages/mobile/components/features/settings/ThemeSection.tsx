import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { useTheme } from '@/hooks/useTheme';
import { MAP_THEME_IDS } from '@/lib/theme/mapThemes';
import { updateSettings } from '@/store/settings';

import { PictureOption } from './PictureOption';
import { ThemePreview } from './ThemePreview';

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
            <ThemePreview themeId={themeId} />
          </PictureOption>
        ))}
      </View>
    </>
  );
}
