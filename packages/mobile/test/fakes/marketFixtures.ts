import type { MarketState, Snapshot } from '@/lib/api/types';

export function createSnapshot(overrides: Partial<Snapshot> & { symbol: string }): Snapshot {
  const shortName = overrides.shortName ?? overrides.symbol;
  const marketCap = overrides.marketCap === undefined ? 1e11 : overrides.marketCap;
  return {
    name: `${shortName} Inc.`,
    shortName,
    localName: null,
    localLanguage: null,
    exchange: 'Nasdaq',
    marketIds: ['sp500'],
    sector: 'technology',
    industry: 'Software',
    marketCap,
    marketCapUsd: marketCap,
    currency: 'USD',
    frame: '1D',
    changePct: 1,
    price: 100,
    pe: 25,
    peNtm: 20,
    ps: 5,
    pb: 4,
    divYield: 0.5,
    beta: 1.1,
    high52: 150,
    low52: 80,
    volume: 1_000_000,
    avgVolume30: 2_000_000,
    asOf: '2026-03-04T15:00:00Z',
    ...overrides,
  };
}

/** An open market that a source confirmed just now. */
export function createMarketState(overrides: Partial<MarketState> = {}): MarketState {
  return {
    status: 'open',
    nextStatusChangeAt: new Date(Date.now() + 3 * 3_600_000).toISOString(),
    updatedAt: new Date().toISOString(),
    isStale: false,
    isSimulated: false,
    indexLevel: 6812.4,
    ...overrides,
  };
}

/** Eight S&P 500 members in three sectors, one of them loss-making, and one Nikkei 225 member. */
export function createSampleSnapshots(): Snapshot[] {
  const financials = { sector: 'financials', exchange: 'NYSE' } as const;
  return [
    createSnapshot({
      symbol: 'AAPL',
      shortName: 'Apple',
      industry: 'Hardware',
      marketCap: 3e12,
      price: 200,
      high52: 240,
      changePct: 0.92,
      pe: 32,
      volume: 5e7,
    }),
    createSnapshot({
      symbol: 'MSFT',
      shortName: 'Microsoft',
      marketCap: 2.8e12,
      price: 420,
      high52: 500,
      changePct: -0.71,
      pe: 35,
      volume: 2e7,
    }),
    createSnapshot({
      symbol: 'NVDA',
      shortName: 'Nvidia',
      industry: 'Semiconductors',
      marketCap: 2.5e12,
      price: 120,
      changePct: 2.84,
      pe: 40.5,
      peNtm: 26.1,
      volume: 9e7,
    }),
    createSnapshot({
      symbol: 'INTC',
      shortName: 'Intel',
      industry: 'Semiconductors',
      marketCap: 8e11,
      price: 90,
      changePct: -3.5,
      pe: -12,
      volume: 7e7,
    }),
    createSnapshot({
      symbol: 'JPM',
      shortName: 'JPMorgan Chase',
      ...financials,
      industry: 'Banks',
      marketCap: 1.2e12,
      changePct: -0.28,
      pe: 12,
    }),
    createSnapshot({
      symbol: 'V',
      shortName: 'Visa',
      ...financials,
      industry: 'Payments',
      marketCap: 9e11,
      changePct: 0,
      pe: 30,
    }),
    createSnapshot({
      symbol: 'LLY',
      shortName: 'Eli Lilly',
      sector: 'health-care',
      industry: 'Pharmaceuticals',
      marketCap: 1.1e12,
      changePct: -2.2,
      pe: 55,
    }),
    createSnapshot({
      symbol: 'JNJ',
      shortName: 'Johnson & Johnson',
      sector: 'health-care',
      industry: 'Pharmaceuticals',
      marketCap: 7e11,
      changePct: 1.3,
      pe: 18,
    }),
    createSnapshot({
      symbol: '7203.T',
      shortName: 'Toyota',
      localName: 'トヨタ自動車',
      localLanguage: 'ja',
      exchange: 'Tokyo',
      marketIds: ['nikkei225'],
      sector: 'consumer-cyclical',
      industry: 'Automobiles',
      currency: 'JPY',
      marketCap: 45e12,
      marketCapUsd: 3e11,
      price: 2850,
      high52: 3400,
      low52: 2200,
    }),
  ];
}
