import { createMarketState } from '@/test/fakes/marketFixtures';

import { getFreshness, getRefreshInterval } from './freshness';

const now = Date.parse('2026-03-04T12:30:00Z');
const closedMarket = createMarketState({
  status: 'closed',
  nextStatusChangeAt: '2026-03-04T14:30:00Z',
});

it('refreshes every 60 s while any market is open', () => {
  expect(getRefreshInterval([closedMarket, createMarketState()], now)).toBe(60_000);
});

it('waits for the open while every market is closed', () => {
  expect(getRefreshInterval([closedMarket], now)).toBe(2 * 3_600_000);
});

it.each([
  ['2026-03-03T12:31:00Z', false],
  ['2026-03-03T12:29:00Z', true],
])('reads data confirmed at %s as stale: %p', (updatedAt, expected) => {
  expect(getFreshness([createMarketState({ updatedAt })], now, now).isStale).toBe(expected);
});

it('dates cached rows by their own fetch when the market state is newer', () => {
  const fetchedAt = Date.parse('2026-03-01T12:00:00Z');
  const state = createMarketState({ updatedAt: '2026-03-04T12:29:00Z' });
  expect(getFreshness([state], fetchedAt, now)).toEqual({ updatedAt: fetchedAt, isStale: true });
});
