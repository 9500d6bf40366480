import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { BUNDLED_HISTORY } from '@/lib/history/bundledHistory';
import type { History } from '@/lib/history/types';
import { getMapPalette } from '@/lib/theme/mapPalette';
import { createPalette } from '@/lib/theme/tokens';
import { createFakeApi, createJsonResponse } from '@/test/fakes/createFakeApi';
import { PHONE_WINDOW } from '@/test/layout';
import { readCanvasPixels } from '@/test/pixels';
import { pressByRole } from '@/test/pressByRole';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import { setTimeZone } from '@/test/timeZone';

const CRISIS_ROUTE = '/history/drawdown/2007-10-09';
const HIDDEN = { includeHiddenElements: true };

function renderOffline(route: string, settings?: RenderAppOptions['settings']) {
  return renderApp({ route, settings, services: { api: createFakeApi({ condition: 'offline' }) } });
}

function readChartColors(): string[] {
  const size = { width: PHONE_WINDOW.width, height: 250 };
  return [...readCanvasPixels('history-chart', size).countColors().keys()];
}

describe('with no network', () => {
  test('the bear market of 2007–2009 opens a chart with its peak, trough, drawdown and recovery', async () => {
    await renderOffline('/history', { appearance: 'dark' });

    await pressByRole('radio', 'Bear markets');
    await pressByRole('button', /^2007–2009, Global financial crisis/);

    for (const text of [
      '−56.8%',
      '17 months down, 4 years back',
      'Oct 9, 2007',
      'Mar 9, 2009',
      'Mar 28, 2013',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Peak on Oct 9, 2007, trough on Mar 9, 2009 at −56.8%, recovered on Mar 28, 2013.',
    );
    const colors = createPalette({ mode: 'dark', colorScheme: 'greenUp', isColorSafe: false });
    expect(readChartColors()).toEqual(
      expect.arrayContaining([colors.accentText, colors.primary, colors.downFill, colors.upFill]),
    );
  });

  test('the grid has a cell for each year from 1926', async () => {
    await renderOffline('/history');

    expect(screen.getAllByTestId(/^year-cell-/, HIDDEN)).toHaveLength(101);
    expect(screen.getByTestId('year-cell-1931', HIDDEN)).toHaveTextContent('−47');
  });

  test('the sources are credited', async () => {
    await renderOffline('/history');

    expect(screen.getByText(/Robert Shiller.*Stooq.*Yahoo/)).toBeOnTheScreen();
  });

  test('a year opens a chart of its return', async () => {
    await renderOffline('/history');

    await pressByRole('button', '2026, +6.1%');

    expect(screen.getByText('+6.1%')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/from 6,845.50 to 7,265.61/);
  });

  test('a year from monthly averages is marked approximate', async () => {
    await renderOffline('/history/year/1926');

    expect(screen.getByText('≈ +8.3%')).toBeOnTheScreen();
    expect(screen.getByText('Dec 1925 average')).toBeOnTheScreen();
  });

  test('the next-year button shows the next year', async () => {
    await renderOffline('/history/year/2007');

    await pressByRole('button', 'Next year');

    expect(screen.getByText('−38.5%')).toBeOnTheScreen();
  });

  test('the latest fall is shown as not recovered', async () => {
    await renderOffline('/history');

    await pressByRole('radio', 'Falls');
    await pressByRole('button', /^2026, Correction/);

    expect(screen.getByText('70 days down, not recovered')).toBeOnTheScreen();
  });

  test('scrubbing shows the close under the finger and its change from the peak', async () => {
    await renderOffline('/history/drawdown/2026-10-06');
    const gesture = createGestureController('chart-drag');

    await act(() => {
      gesture.begin();
      gesture.activate({ x: PHONE_WINDOW.width });
    });

    expect(await screen.findByText('Dec 31, 2026 · 7,265.61')).toBeOnTheScreen();
    expect(screen.queryByText('−11.8%')).toBeNull();
  });

  test.each(['/history/year/1800', '/history/year/x', '/history/drawdown/2001-01-01'])(
    '%s says that the history has no such entry',
    async (route) => {
      await renderOffline(route);

      expect(await screen.findByText('Not in the history')).toBeOnTheScreen();
    },
  );
});

describe('comparison', () => {
  test('ranks the chosen fall by depth and by length', async () => {
    await renderOffline(CRISIS_ROUTE);

    await pressByRole('button', 'Compare with other falls');

    expect(screen.getByText('Rank by depth').parent).toHaveTextContent(/3 of 34/);
    expect(screen.getByText('Rank by length').parent).toHaveTextContent(/5 of 34/);
  });

  test('starts from the current fall when none is chosen', async () => {
    await renderOffline('/history/compare');

    expect(screen.getByText('2026 · Correction')).toBeOnTheScreen();
  });

  test('reads out the highlighted fall beside the chosen one', async () => {
    await renderOffline('/history/compare?peakDate=2007-10-09');

    await pressByRole('radio', /^1987/);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /2007–2009.*1987/ });
  });
});

describe('with a server', () => {
  const { years, closes } = BUNDLED_HISTORY;
  const laterHistory: History = {
    ...BUNDLED_HISTORY,
    years: [...years, { year: 2027, returnPct: 10, isApproximate: false }],
    closes: { ...closes, dates: [...closes.dates, '2027-12-31'], values: [...closes.values, 7992] },
  };

  function createApi(body: unknown) {
    return createFakeApi({
      handlers: [(_, url) => (url.pathname === '/history' ? createJsonResponse(body) : undefined)],
    });
  }

  test('a later year appears, and is still there offline after a relaunch', async () => {
    const api = createApi(laterHistory);
    const app = await renderApp({ route: '/history', services: { api } });
    await screen.findByRole('button', { name: '2027, +10.0%' });

    api.condition = 'offline';
    await app.relaunch('/history');

    expect(await screen.findByRole('button', { name: '2027, +10.0%' })).toBeOnTheScreen();
  });

  test('a malformed answer leaves the bundled history in place', async () => {
    await renderApp({
      route: '/history',
      services: { api: createApi({ ...laterHistory, years: [] }) },
    });

    expect(screen.getByRole('button', { name: '2026, +6.1%' })).toBeOnTheScreen();
  });
});

test.each([
  ['Pacific/Honolulu', 6],
  ['Pacific/Auckland', 7],
])('dates before and after 1970 show the same day in %s', async (timeZone, localDay) => {
  setTimeZone(timeZone);
  expect(new Date('1929-09-07').getDate()).toBe(localDay);

  await renderOffline('/history/drawdown/1968-11-29');

  for (const date of ['Nov 29, 1968', 'May 26, 1970', 'Mar 6, 1972']) {
    expect(screen.getByText(date)).toBeOnTheScreen();
  }
});

test.each([
  { colorScheme: 'redUp', themeId: 'classic', rampIndex: 0 },
  { colorScheme: 'greenUp', themeId: 'color-safe', rampIndex: -1 },
] as const)(
  'the best year follows $colorScheme and $themeId',
  async ({ rampIndex, ...settings }) => {
    await renderOffline('/history', { ...settings, appearance: 'dark' });

    const { ramp } = getMapPalette({
      themeId: settings.themeId,
      mode: 'dark',
      colorScheme: 'greenUp',
    });
    expect(screen.getByTestId('year-cell-1954', HIDDEN)).toHaveStyle({
      backgroundColor: ramp.at(rampIndex),
    });
  },
);
