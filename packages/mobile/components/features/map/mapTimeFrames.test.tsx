import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { TIME_FRAMES } from '@/lib/market/constants';
import { createFakeApi, type FakeApi } from '@/test/fakes/createFakeApi';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import {
  dragMap,
  getMapRect,
  readMapPixels,
  readTileColor,
  SHORT_SWIPE_LEFT,
  swipeMap,
} from '@/test/heatMap';
import { renderApp } from '@/test/renderApp';
import { advanceTime, finishAnimations } from '@/test/timers';

const GREEN = '#088742';
const RED = '#dc2635';
const TWO_FRAMES_LEFT = -185;

/** One tile, which is fully green at 1D and then alternates between fully red and fully green. */
function createAlternatingApi(): FakeApi {
  return createFakeApi({
    snapshots: [createSnapshot({ symbol: 'NVDA' })],
    getChangePct: (_, timeFrame) => (TIME_FRAMES.indexOf(timeFrame) % 2 === 0 ? 70 : -70),
  });
}

function readEdgeColors(): { left: string; right: string } {
  const pixels = readMapPixels();
  return { left: pixels.getColor(8, 40), right: pixels.getColor(pixels.width - 8, 40) };
}

function getTimeFrameOption(name: string): TestInstance {
  // The Map is hidden from screen readers while the Paywall covers it.
  return screen.getByRole('radio', { name, includeHiddenElements: true });
}

describe('a free user', () => {
  test('swipes from 1D to 1W', async () => {
    await renderApp();

    await swipeMap(SHORT_SWIPE_LEFT);

    expect(getTimeFrameOption('1 week')).toBeChecked();
  });

  test('who swipes from 1D to 1M gets the Paywall and stays on 1D', async () => {
    const app = await renderApp();

    await swipeMap(TWO_FRAMES_LEFT);
    await finishAnimations();

    expect(app.getPathname()).toBe('/paywall');
    expect(getTimeFrameOption('1 day')).toBeChecked();
  });
});

describe('a Supporter', () => {
  test('sees new colors for each time frame from 1D through 10Y', async () => {
    await renderApp({
      isSupporter: true,
      services: { api: createAlternatingApi() },
      settings: { appearance: 'dark' },
    });
    const colors = [readTileColor('NVDA')];

    while (colors.length < TIME_FRAMES.length) {
      await swipeMap(SHORT_SWIPE_LEFT);
      await finishAnimations();
      colors.push(readTileColor('NVDA'));
    }

    expect(colors).toEqual([GREEN, RED, GREEN, RED, GREEN, RED, GREEN, RED, GREEN]);
    expect(getTimeFrameOption('10 years')).toBeChecked();
  });

  test('commits a long drag only on release', async () => {
    await renderApp({ isSupporter: true });

    const drag = await dragMap(TWO_FRAMES_LEFT);
    expect(getTimeFrameOption('1 day')).toBeChecked();
    await drag.release();

    expect(getTimeFrameOption('1 month')).toBeChecked();
  });
});

describe('a swipe', () => {
  test('that is cancelled keeps the time frame', async () => {
    await renderApp();

    await (await dragMap(SHORT_SWIPE_LEFT)).cancel();

    expect(getTimeFrameOption('1 day')).toBeChecked();
  });

  test('past the first time frame keeps it', async () => {
    await renderApp();

    await swipeMap(-SHORT_SWIPE_LEFT);

    expect(getTimeFrameOption('1 day')).toBeChecked();
  });

  test('sends no request and moves no tile', async () => {
    const api = createFakeApi();
    await renderApp({ services: { api } });
    const initialState = [api.requests.length, getMapRect('Nvidia')];

    await swipeMap(SHORT_SWIPE_LEFT);
    await finishAnimations();

    expect([api.requests.length, getMapRect('Nvidia')]).toEqual(initialState);
  });
});

describe('halfway through the animation', () => {
  test.each([
    ['left', '1D', SHORT_SWIPE_LEFT, { left: GREEN, right: RED }],
    ['right', '1W', -SHORT_SWIPE_LEFT, { left: GREEN, right: RED }],
  ] as const)(
    'a swipe to the %s has swept only the side that it came from',
    async (_, timeFrame, translationX, expectedColors) => {
      await renderApp({
        services: { api: createAlternatingApi() },
        settings: { appearance: 'dark', timeFrame },
      });

      await swipeMap(translationX);
      await advanceTime(240);

      expect(readEdgeColors()).toEqual(expectedColors);
    },
  );

  test('reduced motion has crossfaded both sides alike', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
    await renderApp({
      services: { api: createAlternatingApi() },
      settings: { appearance: 'dark' },
    });

    await swipeMap(SHORT_SWIPE_LEFT);
    await advanceTime(140);

    const { left, right } = readEdgeColors();
    expect(left).toBe(right);
    expect([GREEN, RED]).not.toContain(left);
  });
});
