import { createTestWatchlist } from '@/test/fakes/watchlistFixtures';

import { classifyDimensions } from './dimensions';
import { createDefaultPreset, editPreset, findWatchlist } from './preset';

it('replaces a stock sector when the market changes to ETFs', () => {
  expect(editPreset(createDefaultPreset('sectors'), { marketId: 'etf-all' }).sector).toBe('equity');
});

it('follows the first watchlist once its own has been deleted', () => {
  const watchlists = [createTestWatchlist(0), createTestWatchlist(1)];
  const preset = { ...createDefaultPreset('watchlist'), watchlistId: 'deleted' };

  expect(findWatchlist(preset, watchlists)).toBe(watchlists[0]);
});

it.each([
  [130, 220, 'small'],
  [276, 220, 'medium'],
  [554, 117, 'medium'],
  [276, 338, 'large'],
])('classifies a widget of %i × %i dp as %s', (width, height, size) => {
  expect(classifyDimensions({ width, height }).size).toBe(size);
});
