import { createApiClient } from '@/lib/api/client';
import { createFakeApi, createJsonResponse } from '@/test/fakes/createFakeApi';
import { createSnapshot } from '@/test/fakes/marketFixtures';

import { cacheMarketData, fetchMarketData, readCachedMarketData } from './loadMarketData';

async function loadMarket(api = createFakeApi()) {
  const client = createApiClient(api);
  const data = await fetchMarketData(client, 'sp500');
  api.requests.length = 0;
  return { api, data, refresh: () => fetchMarketData(client, 'sp500', data) };
}

it('refreshes a market with the returns alone', async () => {
  const { api, refresh } = await loadMarket();
  await refresh();
  expect(api.requests).toEqual(['GET /markets/sp500/returns']);
});

it('fetches the snapshots again when a member joins', async () => {
  const { api, refresh } = await loadMarket();
  api.snapshots.push(createSnapshot({ symbol: 'ABNB' }));
  expect((await refresh()).securities.map(({ symbol }) => symbol)).toContain('ABNB');
});

it('rejects snapshots and returns that list different symbols', async () => {
  const api = createFakeApi({
    handlers: [
      (_, url) => (url.pathname.endsWith('/snapshots') ? createJsonResponse([]) : undefined),
    ],
  });
  await expect(loadMarket(api)).rejects.toThrow('list different symbols');
});

it('rejects a row with a field of the wrong type', async () => {
  const api = createFakeApi({
    snapshots: [createSnapshot({ symbol: 'AAPL', currency: 'dollars' })],
  });
  await expect(loadMarket(api)).rejects.toThrow('currency');
});

it('rejects a truncated response', async () => {
  await expect(loadMarket(createFakeApi({ condition: 'truncating' }))).rejects.toThrow('JSON');
});

it('reads a market of 6,000 securities back from the cache', async () => {
  const snapshots = Array.from({ length: 6_000 }, (_, index) =>
    createSnapshot({ symbol: `S${index}` }),
  );
  const { data } = await loadMarket(createFakeApi({ snapshots }));
  await cacheMarketData('sp500', data);
  expect(JSON.stringify((await readCachedMarketData('sp500'))?.value)).toBe(JSON.stringify(data));
});
