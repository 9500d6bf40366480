import { fireEvent, screen } from '@testing-library/react-native';

import { MAP_THEMES } from '@/lib/theme/mapThemes';
import { getMapRect, readTileColor } from '@/test/heatMap';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

async function chooseOption(pickerName: RegExp, optionName: string): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name: pickerName }));
  await finishAnimations();
  await fireEvent.press(screen.getByText(optionName));
  await finishAnimations();
}

function getTileArea(name: string): number {
  const { width, height } = getMapRect(name);
  return width * height;
}

test('equal weight gives the companies of a sector the same area', async () => {
  await renderApp();

  await chooseOption(/^Tile size/, 'Equal weight');

  for (const name of ['Microsoft', 'Nvidia', 'Intel'])
    expect(getTileArea(name)).toBeCloseTo(getTileArea('Apple'));
});

describe('coloring by P/E', () => {
  beforeEach(async () => {
    await renderApp({ settings: { appearance: 'dark' } });
    await chooseOption(/^Color by/, 'P/E');
  });

  test('draws a company with negative earnings gray', () => {
    expect(readTileColor('Intel')).toBe(MAP_THEMES.classic.dark.noData);
  });

  test('draws the lowest ratio in the up hue', () => {
    expect(readTileColor('JPMorgan Chase')).toBe(MAP_THEMES.classic.dark.ramp[4]);
  });

  test('changes the legend to the percentiles of the positive ratios', () => {
    expect(screen.getByLabelText(/^P\/E: colors run from 13\.8 to 50\.6/)).toBeOnTheScreen();
  });

  test('adds the ratio to the spoken label', () => {
    expect(screen.getByLabelText('Nvidia, +2.84%, P/E 40.5')).toBeOnTheScreen();
  });
});

test.each([
  ['greenUp', 'dark', '#088742'],
  ['greenUp', 'light', '#087a3c'],
  ['redUp', 'dark', '#dc2635'],
  ['redUp', 'light', '#cf1f2e'],
] as const)(
  'a rising tile under %s in %s mode is %s',
  async (colorScheme, appearance, expectedColor) => {
    const api = createFakeApi({ snapshots: [createSnapshot({ symbol: 'NVDA', changePct: 3 })] });

    await renderApp({ services: { api }, settings: { colorScheme, appearance } });

    expect(readTileColor('NVDA')).toBe(expectedColor);
  },
);
