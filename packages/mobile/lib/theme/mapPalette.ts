import { rgb } from 'd3-color';
import { interpolateLab, interpolateRgb, piecewise, quantize } from 'd3-interpolate';

import { NO_DATA_COLOR_INDEX, RAMP_COLOR_COUNT } from './colorScale';
import { getLabelColor } from './contrast';
import { MAP_THEMES, type MapTheme, type MapThemeId } from './mapThemes';
import { type ColorMode, type ColorScheme, createPalette, type Palette } from './tokens';

const OUTLINED_TINT_SHARE = 0.18;

/** Each color is `#rrggbb`. */
export interface TileColors {
  fill: string;
  outline: string | null;
  label: string;
}

export interface MapPalette {
  theme: MapTheme;
  /** The app's colors, for the background and the group headers. */
  appColors: Palette;
  /** The legend's colors, from the down end to the up end. */
  ramp: readonly string[];
  noData: string;
  gapColor: string | undefined;
  /** Takes the result of `getColorIndex`. */
  getTileColors: (colorIndex: number) => TileColors;
}

export interface MapPaletteOptions {
  themeId: MapThemeId;
  mode: ColorMode;
  colorScheme: ColorScheme;
}

function formatHex(color: string): string {
  return rgb(color).formatHex();
}

function createMapPalette({ themeId, mode, colorScheme }: MapPaletteOptions): MapPalette {
  const theme = MAP_THEMES[themeId];
  const appColors = createPalette({ mode, colorScheme, isColorSafe: themeId === 'color-safe' });
  const { ramp: stops, noData, gapColor } = theme[mode];
  const ramp = quantize<string>(piecewise(interpolateLab, [...stops]), RAMP_COLOR_COUNT).map(
    formatHex,
  );
  if (colorScheme === 'redUp') ramp.reverse();

  function createTileColors(color: string): TileColors {
    if (!theme.isOutlined) return { fill: color, outline: null, label: getLabelColor(color) };
    const fill = formatHex(interpolateRgb(appColors.background, color)(OUTLINED_TINT_SHARE));
    return { fill, outline: color, label: getLabelColor(fill) };
  }

  const noDataColors = createTileColors(noData);
  const colorTable = ramp.map(createTileColors);
  colorTable[NO_DATA_COLOR_INDEX] = noDataColors;
  return {
    theme,
    appColors,
    ramp,
    noData,
    gapColor,
    getTileColors: (colorIndex) => colorTable[colorIndex] ?? noDataColors,
  };
}

const palettesByKey = new Map<string, MapPalette>();

/** Returns the same object for the same options, with every tile color computed in advance. */
export function getMapPalette(options: MapPaletteOptions): MapPalette {
  const key = `${options.themeId}/${options.mode}/${options.colorScheme}`;
  const palette = palettesByKey.get(key) ?? createMapPalette(options);
  palettesByKey.set(key, palette);
  return palette;
}
