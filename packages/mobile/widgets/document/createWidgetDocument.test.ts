import { createSnapshot } from '@/test/fakes/marketFixtures';
import { createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { createTestData, createTestDocument } from '@/test/fakes/widgetFixtures';

import { WIDGET_SIZES } from '../preset';
import type { WidgetDocument } from './types';

function listTileSymbols({ layouts }: WidgetDocument): string[] {
  return layouts.flatMap(({ tiles }) => tiles.map(({ symbol }) => symbol));
}

const largeMarket = createTestData(
  Array.from({ length: 6000 }, (_, index) =>
    createSnapshot({ symbol: `S${index}`, marketCap: 1e12 / (index + 1) }),
  ),
);

describe('tiles', () => {
  it.each(WIDGET_SIZES)('stay inside a %s widget, below its header', (size) => {
    const [layout] = createTestDocument({ size }).layouts;
    const { width = 0, height = 0, tiles = [] } = layout ?? {};

    expect(tiles).toHaveLength(9);
    for (const { rect } of tiles) {
      expect(rect.x).toBeGreaterThanOrEqual(12);
      expect(rect.y).toBeGreaterThanOrEqual(32);
      expect(rect.x + rect.width).toBeLessThanOrEqual(width - 12);
      expect(rect.y + rect.height).toBeLessThanOrEqual(height - 12);
    }
  });

  it('are the largest companies of a market that does not fit', () => {
    const symbols = listTileSymbols(createTestDocument({ size: 'large' }, { data: largeMarket }));

    expect(new Set(symbols)).toEqual(
      new Set(Array.from({ length: 150 }, (_, index) => `S${index}`)),
    );
  });

  it('keep the document of a 6,000-company market under 50 kB', () => {
    const document = createTestDocument({ size: 'large' }, { data: largeMarket });

    expect(JSON.stringify(document).length).toBeLessThan(50_000);
  });

  it('include a watchlist symbol that has no row or no market cap', () => {
    const watchlist = createTestWatchlist(0, { symbols: ['AAPL', 'NOCAP', 'GONE'] });
    const data = createTestData([
      createSnapshot({ symbol: 'AAPL' }),
      createSnapshot({ symbol: 'NOCAP', marketCap: null }),
    ]);

    const document = createTestDocument({ kind: 'watchlist' }, { watchlist, data });

    expect(listTileSymbols(document).sort()).toEqual(['AAPL', 'GONE', 'NOCAP']);
  });

  it('link to their company in a medium Sectors widget', () => {
    const data = createTestData([createSnapshot({ symbol: 'M&M.NS' })]);

    const [layout] = createTestDocument({ kind: 'sectors' }, { data }).layouts;

    expect(layout?.tiles[0]?.link).toBe('tickertile://company/M%26M.NS');
  });
});

describe('values', () => {
  const doublingAndHalving = createTestData([
    createSnapshot({ symbol: 'UP', marketCap: 200, changePct: 100 }),
    createSnapshot({ symbol: 'DOWN', marketCap: 50, changePct: -50 }),
  ]);

  it("take a market's change from its index", () => {
    const data = { ...doublingAndHalving, index: { level: 6812.4, change: 0.12 } };

    expect(createTestDocument({}, { data }).values).toMatchObject({
      change: 0.12,
      indexLevel: 6812.4,
      advancerShare: 0.5,
    });
  });

  it("take a sector's change from its start-of-frame caps, which are also its weights", () => {
    const { values, source } = createTestDocument(
      { kind: 'sectors' },
      { data: doublingAndHalving },
    );

    expect(values?.change).toBe(25);
    expect(source?.weights).toEqual({ UP: 100, DOWN: 100 });
  });

  it('name a mover with a numeric code in the language of the reader', () => {
    const locale = { language: 'ja', tag: 'ja-JP' } as const;

    const { values } = createTestDocument({ kind: 'movers' }, { locale });

    expect(values?.movers.at(-1)).toMatchObject({ title: 'トヨタ自動車', subtitle: '7203.T' });
  });
});

describe('locks', () => {
  it.each(['1D', '1W'] as const)('never lock the medium S&P 500 map at %s', (timeFrame) => {
    expect(createTestDocument({ timeFrame }, { supporterUntil: 0 }).layouts[0]?.locksAt).toBeNull();
  });

  it.each([
    { size: 'small' },
    { size: 'large' },
    { marketId: 'dow30' },
    { timeFrame: '1M' },
    { kind: 'sectors' },
    { kind: 'watchlist' },
    { kind: 'movers' },
  ] as const)('lock %j at the end of the subscription', (changes) => {
    expect(createTestDocument(changes, { supporterUntil: 5000 }).layouts[0]?.locksAt).toBe(5000);
  });
});

describe('style', () => {
  it('swaps the hues under red-up', () => {
    const { light, dark } = createTestDocument({}, { colorScheme: 'redUp' }).style;

    expect([light.ramp.at(-1)?.fill, dark.ramp.at(-1)?.fill]).toEqual(['#cf1f2e', '#dc2635']);
    expect([light.up.text, dark.up.text]).toEqual(['#c81e1e', '#f87171']);
  });

  it("is dark in both of the system's modes when the app is set to dark", () => {
    const { light, dark } = createTestDocument({}, { appearance: 'dark' }).style;

    expect(light).toEqual(dark);
    expect(light.background).toBe('#090e1a');
  });

  it('has only opaque six-digit colors, which is all that Swift parses', () => {
    const colors = JSON.stringify(createTestDocument({}, { themeId: 'neon' }).style).match(/#\w+/g);

    expect(new Set(colors?.map((color) => color.length))).toEqual(new Set([7]));
  });
});

describe('addresses', () => {
  const watchlist = createTestWatchlist(0, { symbols: ['AAPL', 'BRK.B'] });

  it.each([
    ['marketMap', '/markets/sp500/returns', '/?market=sp500&frame=1W'],
    ['sectors', '/markets/sp500/returns', '/?market=sp500&frame=1W&sector=technology'],
    ['watchlist', '/snapshots?symbols=AAPL%2CBRK.B&frame=1W', `watchlists?list=${watchlist.id}`],
    ['movers', '/markets/sp500/movers?frame=1W', 'movers?market=sp500&frame=1W&ranking=gainers'],
  ] as const)('of a %s widget are its refresh URL and its screen', (kind, path, screen) => {
    const { source, link } = createTestDocument({ kind, timeFrame: '1W' }, { watchlist });

    expect([source?.url, link]).toEqual([`https://api.test${path}`, `tickertile://${screen}`]);
  });

  it('are absent for an empty watchlist', () => {
    expect(createTestDocument({ kind: 'watchlist' }).source).toBeNull();
  });
});

it('gives Swift the German number format', () => {
  const { strings } = createTestDocument({}, { locale: { language: 'de', tag: 'de-DE' } });

  expect(strings).toMatchObject({ decimalSeparator: ',', percentSuffix: '\u00a0%' });
});
