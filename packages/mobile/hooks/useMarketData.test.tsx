import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/store/settings';
import { setAppState } from '@/test/appState';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createMarketState } from '@/test/fakes/marketFixtures';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/timers';

const RETURNS_REQUEST = 'GET /markets/sp500/returns';

// Node defines this global, and a phone does not.
beforeAll(() => {
  Reflect.deleteProperty(globalThis, 'MessageEvent');
});

async function openMap(api = createFakeApi()) {
  await renderApp({ services: { api } });
  await screen.findByText(/advancing/);
  api.requests.length = 0;
  return {
    api,
    listMarketRequests: () => api.requests.filter((request) => request.includes('/markets/sp500/')),
  };
}

it('fetches the returns after 60 s while the market is open', async () => {
  const { listMarketRequests } = await openMap();
  await advanceTime(61_000);
  expect(listMarketRequests()).toEqual([RETURNS_REQUEST]);
});

it('does not refresh while the market is closed', async () => {
  const { listMarketRequests } = await openMap(
    createFakeApi({ marketState: createMarketState({ status: 'closed' }) }),
  );
  await advanceTime(61_000);
  expect(listMarketRequests()).toEqual([]);
});

it('fetches the snapshots too while a ratio is on screen', async () => {
  const { listMarketRequests } = await openMap();
  await act(() => updateSettings({ colorMetric: 'pe' }));
  await advanceTime(61_000);
  expect(listMarketRequests()).toContain('GET /markets/sp500/snapshots?frame=1D');
});

it('refreshes on a live announcement', async () => {
  const { api, listMarketRequests } = await openMap();
  await act(() => api.announce({ type: 'market', marketId: 'sp500' }));
  await advanceTime(100);
  expect(listMarketRequests()).toEqual([RETURNS_REQUEST]);
});

it('uses no network in the background', async () => {
  const { api } = await openMap();
  await setAppState('background');
  await advanceTime(61_000);
  expect([api.requests, api.sockets.size]).toEqual([[], 0]);
});

it('refreshes on returning to the foreground', async () => {
  const { listMarketRequests } = await openMap();
  await setAppState('background');
  await setAppState('active');
  await advanceTime(100);
  expect(listMarketRequests()).toEqual([RETURNS_REQUEST]);
});

it('retries a refused request at the next refresh', async () => {
  const api = createFakeApi({ condition: 'refusing' });
  await renderApp({ services: { api } });
  await screen.findByText('No data yet, connect to load');
  api.condition = 'online';
  await advanceTime(61_000);
  expect(await screen.findByText(/advancing/)).toBeOnTheScreen();
});
