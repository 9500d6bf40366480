import { createContext, use } from 'react';

import type { MapThemeId } from '@/lib/theme/mapThemes';
import type { ColorMode, ColorScheme, Palette } from '@/lib/theme/tokens';

export interface Theme {
  mode: ColorMode;
  colorScheme: ColorScheme;
  /** The chosen map theme, or the default one while the chosen one is locked. */
  themeId: MapThemeId;
  colors: Palette;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}
