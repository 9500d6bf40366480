import { TIME_FRAMES } from '@/lib/market/constants';
import { MAP_THEME_IDS } from '@/lib/theme/mapThemes';

import { getPermissions } from './limits';

const free = getPermissions(false);
const supporter = getPermissions(true);
const freeWidget = {
  kind: 'marketMap',
  size: 'medium',
  marketId: 'sp500',
  timeFrame: '1W',
} as const;

describe('a free user', () => {
  it('has the time frames 1D and 1W', () => {
    expect(TIME_FRAMES.filter(free.canUseTimeFrame)).toEqual(['1D', '1W']);
  });

  it('has two themes', () => {
    expect(MAP_THEME_IDS.filter(free.canUseTheme)).toEqual(['classic', 'color-safe']);
  });

  it('has one watchlist', () => {
    expect([0, 1].map(free.checkNewWatchlist)).toEqual(['allowed', 'requiresSupporter']);
  });

  it('has five symbols in a watchlist', () => {
    expect([4, 5].map(free.checkNewSymbol)).toEqual(['allowed', 'requiresSupporter']);
  });

  it('edits only the first watchlist', () => {
    expect([0, 1].map(free.canEditWatchlist)).toEqual([true, false]);
  });

  it('has the medium S&P 500 Market Map widget', () => {
    expect(free.canUseWidget(freeWidget)).toBe(true);
  });

  it.each([
    { kind: 'movers' },
    { size: 'large' },
    { marketId: 'dow30' },
    { timeFrame: '1M' },
  ] as const)('does not have the widget with %p', (difference) => {
    expect(free.canUseWidget({ ...freeWidget, ...difference })).toBe(false);
  });
});

describe('a Supporter', () => {
  it('has 21 watchlists', () => {
    expect([20, 21].map(supporter.checkNewWatchlist)).toEqual(['allowed', 'limitReached']);
  });

  it('has 300 symbols in a watchlist', () => {
    expect([299, 300].map(supporter.checkNewSymbol)).toEqual(['allowed', 'limitReached']);
  });
});
