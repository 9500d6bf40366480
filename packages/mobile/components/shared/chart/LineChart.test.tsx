import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { type Theme, ThemeContext } from '@/hooks/useTheme';
import { createPalette } from '@/lib/theme/tokens';
import { PHONE_WINDOW } from '@/test/layout';
import { readCanvasPixels } from '@/test/pixels';
import { advanceTime } from '@/test/timers';

import { LineChart } from './LineChart';

jest.mock('expo-haptics');

const SIZE = { width: PHONE_WINDOW.width, height: 200 };
const LINE_COLOR = '#0000ff';
const THEME: Theme = {
  mode: 'dark',
  colorScheme: 'greenUp',
  themeId: 'classic',
  colors: createPalette({ mode: 'dark', colorScheme: 'greenUp', isColorSafe: false }),
};

const createPoints = (values: number[]) => values.map((y, x) => ({ x, y }));

async function renderChart(props: Partial<ComponentProps<typeof LineChart>> = {}) {
  const onSelectionChange = jest.fn<undefined, [number | null]>();
  await render(
    <GestureHandlerRootView testID="chart">
      <ThemeContext value={THEME}>
        <LineChart
          points={createPoints([1, 10, 100])}
          color={LINE_COLOR}
          height={SIZE.height}
          summary="Rising"
          describePoint={(index) => `Point ${index}`}
          onSelectionChange={onSelectionChange}
          {...props}
        />
      </ThemeContext>
    </GestureHandlerRootView>,
  );
  await advanceTime(100);
  return { onSelectionChange };
}

async function scrub(gestureId: string, xPositions: number[]): Promise<void> {
  const gesture = createGestureController(gestureId);
  await act(() => {
    gesture.begin();
    gesture.activate({ x: xPositions[0] });
    xPositions.forEach((x) => gesture.update({ x }));
    gesture.end();
  });
  await advanceTime(100);
}

const readCenterColor = () =>
  readCanvasPixels('chart', SIZE).getColor(SIZE.width / 2, SIZE.height / 2);

test.each(['chart-drag', 'chart-hold'])(
  '%s reports each new point, then null on release',
  async (gestureId) => {
    const { onSelectionChange } = await renderChart();

    await scrub(gestureId, [10, 20, 200, 380]);

    expect(onSelectionChange.mock.calls).toEqual([[0], [1], [2], [null]]);
  },
);

test('scrubbing plays a haptic for each new point', async () => {
  await renderChart();
  jest.mocked(selectionAsync).mockClear();

  await scrub('chart-drag', [10, 20, 200]);

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a screen reader steps through the points', async () => {
  await renderChart();
  const chart = screen.getByRole('adjustable', { name: 'Rising' });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Point 1' });
});

test('a log scale puts 10 halfway between 1 and 100', async () => {
  await renderChart({ yScaleType: 'log', hasArea: false });

  expect(readCenterColor()).toContain(LINE_COLOR);
});

test('a series that does not move is drawn across the middle', async () => {
  await renderChart({ points: createPoints([5, 5]), hasArea: false });

  expect(readCenterColor()).toBe(LINE_COLOR);
});
