import type { MarketId, SectorId, TimeFrame } from '@/lib/api/types';

export const TIME_FRAMES = [
  '1D',
  '1W',
  '1M',
  '3M',
  '6M',
  'YTD',
  '1Y',
  '5Y',
  '10Y',
] as const satisfies readonly TimeFrame[];

export const REGIONS = ['US', 'Intl', 'Global'] as const;

export const MARKET_IDS_BY_REGION = {
  US: ['sp500', 'nasdaq100', 'dow30', 'russell2000', 'us-all', 'etf-popular', 'etf-all'],
  Intl: ['hang-seng', 'csi300', 'nikkei225', 'kospi200', 'taiwan50', 'euro-stoxx50', 'ftse100'],
  Global: ['global'],
} as const satisfies Record<(typeof REGIONS)[number], readonly MarketId[]>;

export const MARKET_IDS = [
  ...MARKET_IDS_BY_REGION.US,
  ...MARKET_IDS_BY_REGION.Intl,
  ...MARKET_IDS_BY_REGION.Global,
] as const;

export const SECTOR_IDS = [
  'technology',
  'financials',
  'health-care',
  'consumer-cyclical',
  'communication',
  'industrials',
  'consumer-staples',
  'energy',
  'utilities',
  'real-estate',
  'materials',
  'equity',
  'fixed-income',
  'commodity',
  'currency',
  'multi-asset',
  'alternative',
  'other',
] as const satisfies readonly SectorId[];

export const SIZE_MODES = ['cap', 'equal'] as const;
export type SizeMode = (typeof SIZE_MODES)[number];

export const COLOR_METRICS = [
  'change',
  'pe',
  'ps',
  'pb',
  'yield',
  'from52High',
  'from52Low',
  'relVolume',
  'beta',
] as const;
export type ColorMetric = (typeof COLOR_METRICS)[number];

export const RANKINGS = ['gainers', 'losers', 'mostActive'] as const;
