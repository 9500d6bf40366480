import { rgb } from 'd3-color';
import { interpolateRgb } from 'd3-interpolate';

import { getContrastRatio } from './contrast';
import { type ColorName, createPalette } from './tokens';

const TEXT_COLORS: ColorName[] = [
  'primary',
  'secondary',
  'muted',
  'accentText',
  'up',
  'down',
  'success',
  'danger',
  'warning',
];
const TINTED_PAIRS: [text: ColorName, tint: ColorName][] = [
  ['up', 'upTint'],
  ['down', 'downTint'],
  ['accentText', 'accentTint'],
  ['secondary', 'accentTint'],
  ['secondary', 'surfacePressed'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onAccent', 'accent'],
];

function blendOver(tint: string, surface: string) {
  const { r, g, b, opacity } = rgb(tint);
  return interpolateRgb(surface, rgb(r, g, b))(opacity);
}

describe.each([
  ['light', false],
  ['light', true],
  ['dark', false],
  ['dark', true],
] as const)('the %s palette with isColorSafe %p', (mode, isColorSafe) => {
  const colors = createPalette({ mode, colorScheme: 'greenUp', isColorSafe });
  const surfaces = [colors.background, colors.surface];

  it('has a contrast of 4.5 for text on each surface', () => {
    const faintColors = TEXT_COLORS.filter((name) =>
      surfaces.some((surface) => getContrastRatio(colors[name], surface) < 4.5),
    );
    expect(faintColors).toEqual([]);
  });

  it('has a contrast of 4.5 for text on its tint', () => {
    const faintPairs = TINTED_PAIRS.filter(([text, tint]) =>
      surfaces.some(
        (surface) => getContrastRatio(colors[text], blendOver(colors[tint], surface)) < 4.5,
      ),
    );
    expect(faintPairs).toEqual([]);
  });
});

it('swaps the up and down colors under red-up', () => {
  const greenUp = createPalette({ mode: 'dark', colorScheme: 'greenUp', isColorSafe: false });
  const redUp = createPalette({ mode: 'dark', colorScheme: 'redUp', isColorSafe: false });
  expect([redUp.up, redUp.down]).toEqual([greenUp.down, greenUp.up]);
});
