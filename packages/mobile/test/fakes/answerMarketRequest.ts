import type {
  Market,
  MarketId,
  MarketReturns,
  Movers,
  PriceSeries,
  Snapshot,
  TimeFrame,
} from '@/lib/api/types';
import { MARKET_IDS, TIME_FRAMES } from '@/lib/market/constants';

import type { FakeMarketData } from './createFakeApi';

const INDEX_CHANGE_PCT = 0.12;
const SERIES_POINT_COUNT = 5;

function listRows(data: FakeMarketData, frame: TimeFrame): Snapshot[] {
  return data.snapshots
    .map((snapshot) => ({ ...snapshot, frame, changePct: data.getChangePct(snapshot, frame) }))
    .sort((left, right) => (left.symbol < right.symbol ? -1 : 1));
}

function listMembers(data: FakeMarketData, marketId: MarketId, frame: TimeFrame): Snapshot[] {
  return listRows(data, frame).filter(({ marketIds }) => marketIds.includes(marketId));
}

function mapTimeFrames<Value>(getValue: (frame: TimeFrame) => Value): Record<TimeFrame, Value> {
  return Object.fromEntries(TIME_FRAMES.map((frame) => [frame, getValue(frame)])) as Record<
    TimeFrame,
    Value
  >;
}

function createMarket(data: FakeMarketData, id: MarketId): Market {
  const constituents = listMembers(data, id, '1D').map(({ symbol }) => symbol);
  return {
    ...data.marketState,
    id,
    name: id,
    region: 'US',
    indexLevelChangePct: INDEX_CHANGE_PCT,
    constituents,
  };
}

function createReturns(data: FakeMarketData, marketId: MarketId): MarketReturns {
  const members = listMembers(data, marketId, '1D');
  const symbols = members.map(({ symbol }) => symbol);
  return {
    ...data.marketState,
    membersVersion: `${symbols.length}-${symbols.slice(0, 20).join()}`,
    symbols,
    prices: members.map(({ price }) => price),
    volumes: members.map(({ volume }) => volume),
    changePct: mapTimeFrames((frame) =>
      listMembers(data, marketId, frame).map(({ changePct }) => changePct),
    ),
    indexChangePct: mapTimeFrames(() => INDEX_CHANGE_PCT),
  };
}

function createMovers(members: Snapshot[]): Movers {
  const rankBy = (getScore: (row: Snapshot) => number): Snapshot[] =>
    members
      .filter((row) => getScore(row) > 0)
      .sort((left, right) => getScore(right) - getScore(left))
      .slice(0, 20);
  return {
    gainers: rankBy((row) => row.changePct ?? 0),
    losers: rankBy((row) => -(row.changePct ?? 0)),
    mostActive: rankBy((row) => row.volume ?? 0),
  };
}

/** A straight line from the baseline to the price, hourly for 1D and daily otherwise. */
function createSeries({ symbol, frame, price, changePct }: Snapshot): PriceSeries {
  const lastPrice = price ?? 0;
  const baseline = lastPrice / (1 + (changePct ?? 0) / 100);
  const isIntraday = frame === '1D';
  const startTime = Date.parse(isIntraday ? '2026-03-04T14:30:00Z' : '2026-02-23T00:00:00Z') / 1000;
  const indexes = Array.from(
    { length: price === null ? 0 : SERIES_POINT_COUNT },
    (_, index) => index,
  );
  return {
    symbol,
    frame,
    baseline,
    timeZone: 'America/New_York',
    isIntraday,
    times: indexes.map((index) => startTime + index * (isIntraday ? 3_600 : 86_400)),
    prices: indexes.map(
      (index) => baseline + ((lastPrice - baseline) * index) / (SERIES_POINT_COUNT - 1),
    ),
  };
}

/** Returns the body of a market data endpoint, or undefined for any other path. */
export function answerMarketRequest(
  data: FakeMarketData,
  { pathname, searchParams }: URL,
): unknown {
  const frame = (searchParams.get('frame') ?? '1D') as TimeFrame;
  const marketId = pathname.split('/')[2] as MarketId;
  const symbols = searchParams.get('symbols')?.split(',') ?? [];
  const query = searchParams.get('query')?.toLowerCase() ?? '';
  const listRequestedRows = (): Snapshot[] =>
    listRows(data, frame).filter(({ symbol }) => symbols.includes(symbol));

  switch (pathname) {
    case '/markets':
      return MARKET_IDS.map((id) => createMarket(data, id));
    case `/markets/${marketId}/snapshots`:
      return listMembers(data, marketId, frame);
    case `/markets/${marketId}/returns`:
      return createReturns(data, marketId);
    case `/markets/${marketId}/movers`:
      return createMovers(listMembers(data, marketId, frame));
    case '/snapshots':
      return listRequestedRows();
    case '/prices':
      return listRequestedRows().map(createSeries);
    case '/securities':
      return listRows(data, frame).filter((row) =>
        [row.symbol, row.name, row.localName].some((text) => text?.toLowerCase().includes(query)),
      );
    default:
      return undefined;
  }
}
