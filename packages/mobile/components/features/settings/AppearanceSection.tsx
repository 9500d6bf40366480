import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/hooks/useTheme';
import { updateSettings, useSettings } from '@/store/settings';

const APPEARANCES = ['light', 'dark', 'system'] as const;
const COLOR_SCHEMES = ['greenUp', 'redUp'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const appearance = useSettings((settings) => settings.appearance);
  const { colorScheme, themeId } = useTheme();
  // The Color Safe theme has no green or red, so its options name its own hues.
  const schemeNames = themeId === 'color-safe' ? 'colorSafeScheme' : 'colorScheme';
  return (
    <>
      <SectionTitle>{t('settings.sections.appearance')}</SectionTitle>
      <SegmentedControl
        label={t('settings.sections.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <SegmentedControl
        label={t('settings.colorScheme.label')}
        options={COLOR_SCHEMES.map((value) => ({
          value,
          label: t(`settings.${schemeNames}.${value}`),
        }))}
        value={colorScheme}
        onChange={(value) => updateSettings({ colorScheme: value })}
      />
    </>
  );
}
