import { rgb } from 'd3-color';
import { interpolateRgb } from 'd3-interpolate';

import type { TimeFrame } from '@/lib/api/types';
import { CHANGE_LIMITS, NO_DATA_COLOR_INDEX } from '@/lib/theme/colorScale';
import { getMapPalette, type MapPaletteOptions } from '@/lib/theme/mapPalette';
import { MAP_THEMES, type MapFontFamily } from '@/lib/theme/mapThemes';
import type { ColorMode } from '@/lib/theme/tokens';

import type { WidgetPalette, WidgetStyle } from './types';

export interface StyleOptions extends Omit<MapPaletteOptions, 'mode'> {
  appearance: ColorMode | 'system';
}

const FONT_DESIGNS: Record<MapFontFamily, string> = {
  Inter: 'default',
  'JetBrains Mono': 'monospaced',
  'Source Serif 4': 'serif',
};

/** Returns the opaque color that a translucent `color` has over `background`. */
function flattenColor(color: string, background: string): string {
  const { r, g, b, opacity } = rgb(color);
  return rgb(interpolateRgb(background, rgb(r, g, b))(opacity)).formatHex();
}

function createWidgetPalette(options: MapPaletteOptions): WidgetPalette {
  const { appColors, ramp, getTileColors } = getMapPalette(options);
  const { background, primary, secondary } = appColors;
  return {
    background,
    primary,
    secondary,
    accent: { text: appColors.accentText, tint: flattenColor(appColors.accentTint, background) },
    up: { text: appColors.up, tint: flattenColor(appColors.upTint, background) },
    down: { text: appColors.down, tint: flattenColor(appColors.downTint, background) },
    flat: { text: secondary, tint: appColors.skeleton },
    ramp: ramp.map((_, colorIndex) => getTileColors(colorIndex)),
    noData: getTileColors(NO_DATA_COLOR_INDEX),
  };
}

/** A fixed `appearance` gives the same palette in both of the system's modes. */
export function createStyle(
  { appearance, themeId, colorScheme }: StyleOptions,
  timeFrame: TimeFrame,
): WidgetStyle {
  const createModePalette = (systemMode: ColorMode): WidgetPalette =>
    createWidgetPalette({
      themeId,
      colorScheme,
      mode: appearance === 'system' ? systemMode : appearance,
    });
  return {
    fontDesign: FONT_DESIGNS[MAP_THEMES[themeId].fontFamily],
    changeLimit: CHANGE_LIMITS[timeFrame],
    light: createModePalette('light'),
    dark: createModePalette('dark'),
  };
}
