import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createSnapshot } from '@/test/fakes/marketFixtures';
import { getCenter, getMapRect, pinchMap, tapHeader, tapMap } from '@/test/heatMap';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

function getZoomTitle(): unknown {
  return screen.queryByTestId('zoom-title')?.children[0] ?? null;
}

/** One giant, and 60 companies that are each under 16 pt² beside it. */
function createLongTailApi() {
  const tail = Array.from({ length: 60 }, (_, index) =>
    createSnapshot({ symbol: `T${index}`, marketCap: 1e8 - index * 1e6 }),
  );
  return createFakeApi({
    snapshots: [createSnapshot({ symbol: 'MSFT', marketCap: 3e12 }), ...tail],
  });
}

describe('zooming in', () => {
  test('by a tap on a header shows the sector and its industries', async () => {
    await renderApp();

    await tapHeader('Technology');

    expect(getZoomTitle()).toBe('Technology');
    expect(screen.getByLabelText(/^Semiconductors, /)).toBeOnTheScreen();
  });

  test('by a spread opens the group under the fingers', async () => {
    await renderApp();

    await pinchMap(1.5, getCenter('Visa'));

    expect(getZoomTitle()).toBe('Financials');
  });

  test('by the card of groups opens that group', async () => {
    await renderApp();

    await fireEvent.press(within(screen.getByTestId('groups')).getByText('Health Care'));

    expect(getZoomTitle()).toBe('Health Care');
  });

  test("by a screen reader's action opens that group", async () => {
    await renderApp();

    await fireEvent(screen.getByLabelText(/^Technology, /), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(getZoomTitle()).toBe('Technology');
  });

  test('limits the breadth and the contributors to the group', async () => {
    await renderApp();

    await tapHeader('Health Care');

    expect(screen.getByText('1 advancing')).toBeOnTheScreen();
    expect(within(screen.getByTestId('contributors')).getByRole('button')).toHaveAccessibleName(
      /^Johnson & Johnson/,
    );
  });
});

describe('zooming out', () => {
  beforeEach(() => renderApp({ route: '/?sector=technology&industry=Semiconductors' }));

  test('by Back goes up one level', async () => {
    await fireEvent.press(screen.getByLabelText('Back'));

    expect(getZoomTitle()).toBe('Technology');
  });

  if (Platform.OS === 'android') {
    test('by the back button goes up one level', async () => {
      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(getZoomTitle()).toBe('Technology');
    });
  }

  test('by a pinch goes up one level', async () => {
    await pinchMap(0.5);

    expect(getZoomTitle()).toBe('Technology');
  });
});

describe('a long tail', () => {
  test('is reached through its "N smaller" tile', async () => {
    const app = await renderApp({ services: { api: createLongTailApi() } });

    await tapMap(getCenter('60 smaller'));
    await tapMap(getCenter('T30'));

    expect(app.getPathname()).toBe('/company/T30');
  });

  test('mounts a bounded number of tiles for screen readers', async () => {
    await renderApp({ services: { api: createLongTailApi() }, settings: { sizeMode: 'equal' } });

    expect(screen.getAllByHintText('Opens its page')).toHaveLength(40);
  });

  test('is listed in full under the map, a page at a time', async () => {
    await renderApp({
      services: { api: createLongTailApi() },
      route: '/?sector=technology&industry=Software',
    });
    await fireEvent.press(screen.getByText('60 smaller'));

    await fireEvent.press(screen.getByText('Show more'));
    await fireEvent.press(screen.getByText('Show more'));

    expect(within(screen.getByTestId('companies')).getAllByRole('button')).toHaveLength(60);
  });
});

describe('a link', () => {
  test('selects its market and time frame', async () => {
    await renderApp({ route: '/?market=nikkei225&frame=1W' });

    expect(screen.getByLabelText('Toyota, −2.00%')).toBeOnTheScreen();
  });

  test('to a locked time frame opens the Paywall', async () => {
    const app = await renderApp({ route: '/?frame=5Y' });

    expect(app.getPathname()).toBe('/paywall');
  });

  test('to a symbol zooms until it has a tile of its own, and outlines it', async () => {
    await renderApp({ services: { api: createLongTailApi() }, route: '/?market=sp500&symbol=T3' });

    expect(getZoomTitle()).toBe('60 smaller');
    expect(screen.getByTestId('tile-outline')).toHaveStyle({
      left: getMapRect('T3').x - 1,
      top: getMapRect('T3').y - 1,
    });
  });

  test.each([
    ['/?market=moon&frame=2D&sector=magic', null],
    ['/?sector=energy', null],
    ['/?symbol=NONE', null],
    ['/?sector=technology&industry=Alchemy', 'Technology'],
  ])('%s falls back to the level %p', async (route, expectedTitle) => {
    await renderApp({ route });

    expect(screen.getByLabelText(/^Nvidia, \+2.84%$/)).toBeOnTheScreen();
    expect(getZoomTitle()).toBe(expectedTitle);
  });

  test('works a second time', async () => {
    await renderApp({ route: '/?sector=technology' });
    await fireEvent.press(screen.getByLabelText('Back'));

    await act(() => router.navigate('/?sector=technology'));
    await finishAnimations();

    expect(getZoomTitle()).toBe('Technology');
  });

  test('to a sector of another market zooms once that market has loaded', async () => {
    await renderApp();

    await act(() => router.navigate('/?market=nikkei225&sector=consumer-cyclical'));
    await finishAnimations();

    expect(getZoomTitle()).toBe('Consumer Cyclical');
  });
});
