import { cross, range } from 'd3-array';
import { lab } from 'd3-color';

import { NO_DATA_COLOR_INDEX } from './colorScale';
import { getContrastRatio, MIN_TEXT_CONTRAST } from './contrast';
import { getMapPalette } from './mapPalette';
import { MAP_THEME_IDS, MAP_THEMES } from './mapThemes';

/** Several times the smallest difference that can be seen, which is about 2.3. */
const MIN_COLOR_DISTANCE = 15;

function getColorDistance(firstColor: string, secondColor: string): number {
  const [first, second] = [lab(firstColor), lab(secondColor)];
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

describe.each(cross(MAP_THEME_IDS, ['light', 'dark'] as const))(
  '%s in %s mode',
  (themeId, mode) => {
    const palette = getMapPalette({ themeId, mode, colorScheme: 'greenUp' });

    test('passes through its five stops', () => {
      expect(palette.ramp.filter((_, index) => index % 16 === 0)).toEqual(
        MAP_THEMES[themeId][mode].ramp,
      );
    });

    test('swaps its hues under red-up', () => {
      expect(getMapPalette({ themeId, mode, colorScheme: 'redUp' }).ramp).toEqual(
        [...palette.ramp].reverse(),
      );
    });

    test('has a readable label on every fill', () => {
      const ratios = range(NO_DATA_COLOR_INDEX + 1)
        .map(palette.getTileColors)
        .map(({ label, fill }) => getContrastRatio(label, fill));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('has a no-data gray that differs from every color of the ramp', () => {
      expect(
        Math.min(...palette.ramp.map((color) => getColorDistance(color, palette.noData))),
      ).toBeGreaterThan(MIN_COLOR_DISTANCE);
    });
  },
);
