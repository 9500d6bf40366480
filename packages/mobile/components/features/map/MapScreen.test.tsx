import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createMarketState, createSnapshot } from '@/test/fakes/marketFixtures';
import { getCenter, getMapRect, holdMap, readTileColor, tapMap } from '@/test/heatMap';
import { TABLET_WINDOW } from '@/test/layout';
import { renderApp } from '@/test/renderApp';
import { advanceTime, finishAnimations } from '@/test/timers';

describe('on a fresh install', () => {
  test('the S&P 500 appears in sectors, with 1D selected', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Market, S&P 500' })).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('heat-map'))
        .getAllByHintText('Zooms in on this group')
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
    ).toEqual(['Technology, +0.52%', 'Financials, −0.16%', 'Health Care, −0.87%']);
    expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
  });

  test('the breadth counts risers, fallers and unchanged stocks', async () => {
    await renderApp();

    expect(
      screen.getAllByText(/advancing|unchanged|declining/).map(({ children }) => children[0]),
    ).toEqual(['3 advancing', '1 unchanged', '4 declining']);
  });

  test('the largest contributor comes first', async () => {
    await renderApp();

    expect(
      within(screen.getByTestId('contributors')).getAllByRole('button')[0],
    ).toHaveAccessibleName('Nvidia, +2.84%, contribution +0.55 percentage points');
  });
});

describe('a tapped tile', () => {
  test('opens its company', async () => {
    const app = await renderApp();

    await tapMap(getCenter('Nvidia'));

    expect(app.getPathname()).toBe('/company/NVDA');
  });

  test('opens its company beside the map in a wide window', async () => {
    await renderApp({ window: TABLET_WINDOW });

    await tapMap(getCenter('Nvidia'));

    expect(screen.getByText('$120.00')).toBeOnTheScreen();
    expect(screen.getByTestId('tile-outline')).toBeOnTheScreen();
  });
});

describe('touch and hold', () => {
  test('shows the symbol, price, name, change and market cap', async () => {
    await renderApp();

    await holdMap(getCenter('Nvidia'));

    expect(screen.getByTestId('callout')).toHaveTextContent(
      'NVDA$120.00Nvidia+2.84%Market cap$2.5T',
    );
  });

  test('follows a slide to the neighbor', async () => {
    await renderApp();
    const hold = await holdMap(getCenter('Nvidia'));

    await hold.moveTo(getCenter('Intel'));

    expect(screen.getByTestId('callout')).toHaveTextContent(/^INTC/);
  });

  test('closes on release', async () => {
    await renderApp();
    const hold = await holdMap(getCenter('Nvidia'));

    await hold.release();

    expect(screen.queryByTestId('callout')).toBeNull();
  });

  test('adds the value of the color metric', async () => {
    await renderApp({ settings: { colorMetric: 'pe' } });

    await holdMap(getCenter('Nvidia'));

    expect(screen.getByTestId('callout')).toHaveTextContent(/P\/E40\.5/);
  });
});

describe('a refresh', () => {
  async function refreshWithDoubledIntel(): Promise<{
    initialRect: unknown;
    initialColor: string;
  }> {
    const api = createFakeApi();
    // A ratio on screen makes each refresh fetch the caps too.
    await renderApp({ services: { api }, settings: { colorMetric: 'pe' } });
    const initialState = { initialRect: getMapRect('Intel'), initialColor: readTileColor('Intel') };
    api.snapshots = api.snapshots.map((row) =>
      row.symbol === 'INTC' ? { ...row, marketCapUsd: 1.6e12, pe: 9 } : row,
    );
    await advanceTime(62_000);
    return initialState;
  }

  test('recolors a tile without moving it, even when its cap has changed', async () => {
    const { initialRect, initialColor } = await refreshWithDoubledIntel();

    expect(readTileColor('Intel')).not.toBe(initialColor);
    expect(getMapRect('Intel')).toEqual(initialRect);
  });

  test('by pull shows a new member', async () => {
    const api = createFakeApi();
    await renderApp({ services: { api } });
    api.snapshots.push(createSnapshot({ symbol: 'ORCL', shortName: 'Oracle', marketCap: 9e11 }));

    await act(() => screen.getByTestId('map-scroll-view').props.refreshControl.props.onRefresh());
    await finishAnimations();

    expect(screen.getByLabelText('Oracle, +1.00%')).toBeOnTheScreen();
  });
});

describe('with a cached map', () => {
  test.each([
    ['offline', 1_000],
    ['refusing', 1_000],
    ['hanging', 10_500],
  ] as const)(
    'reopening while the server is %s shows it with its time',
    async (condition, delayMs) => {
      const api = createFakeApi();
      const app = await renderApp({ services: { api } });
      const onlineColor = readTileColor('Nvidia');
      api.condition = condition;

      await app.relaunch();
      await advanceTime(delayMs);

      expect(screen.getByText(/^Last updated \d+:\d\d/)).toBeOnTheScreen();
      expect(readTileColor('Nvidia')).toBe(onlineColor);
    },
  );
});

describe('with nothing to draw', () => {
  test('a slow first load shows a skeleton', async () => {
    await renderApp({ services: { api: createFakeApi({ condition: 'hanging' }) } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed first load offers a retry that loads the map', async () => {
    const api = createFakeApi({ condition: 'offline' });
    await renderApp({ services: { api } });
    expect(screen.getByText('No data yet, connect to load')).toBeOnTheScreen();
    api.condition = 'online';

    await fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByTestId('heat-map')).toBeOnTheScreen();
  });

  test('a market with no members offers another market', async () => {
    await renderApp({ settings: { marketId: 'taiwan50' } });

    await fireEvent.press(screen.getByText('Choose another market'));
    await finishAnimations();
    await fireEvent.press(screen.getByText('Nikkei 225'));
    await finishAnimations();

    expect(screen.getByLabelText('Toyota, +1.00%')).toBeOnTheScreen();
  });

  test('a market with no caps offers equal weight', async () => {
    await renderApp({
      services: {
        api: createFakeApi({ snapshots: [createSnapshot({ symbol: 'SPY', marketCap: null })] }),
      },
    });

    await fireEvent.press(screen.getByText('Use equal weight'));

    expect(screen.getByLabelText('SPY, +1.00%')).toBeOnTheScreen();
  });
});

test('stale data are marked', async () => {
  await renderApp({
    services: { api: createFakeApi({ marketState: createMarketState({ isStale: true }) }) },
  });

  expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
});
