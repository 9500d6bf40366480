import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePermissions } from '@/hooks/usePermissions';
import { type Theme, ThemeContext } from '@/hooks/useTheme';
import { DEFAULT_THEME_ID } from '@/lib/plan/limits';
import { createPalette, getColorClassName } from '@/lib/theme/tokens';
import { useSettings } from '@/store/settings';

function useResolvedTheme(): Theme {
  const appearance = useSettings((settings) => settings.appearance);
  const colorScheme = useSettings((settings) => settings.colorScheme);
  const chosenThemeId = useSettings((settings) => settings.themeId);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const themeId = usePermissions().canUseTheme(chosenThemeId) ? chosenThemeId : DEFAULT_THEME_ID;

  // System surfaces, such as the keyboard and the share sheet, follow the app's appearance.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return useMemo(() => {
    const colors = createPalette({ mode, colorScheme, isColorSafe: themeId === 'color-safe' });
    return { mode, colorScheme, themeId, colors };
  }, [mode, colorScheme, themeId]);
}

/** Provides the palette to `useTheme`, to Tailwind classes and to the navigator. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useResolvedTheme();
  const { mode, colors } = theme;

  const cssVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, color]) => [
            `--color-${getColorClassName(name)}`,
            color,
          ]),
        ),
      ),
    [colors],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [mode, colors]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1" style={cssVariables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
