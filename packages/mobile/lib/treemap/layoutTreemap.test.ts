import { createSnapshot } from '@/test/fakes/marketFixtures';

import { layoutTreemap } from './layoutTreemap';
import type { Rect } from './types';

const VIEWPORT = { width: 300, height: 200 };

function createSecurities(...marketCaps: (number | null)[]) {
  return marketCaps.map((marketCap, index) => createSnapshot({ symbol: `S${index}`, marketCap }));
}

function getArea({ width, height }: Rect): number {
  return width * height;
}

test('a flat layout is squarified, largest first', () => {
  const { tiles } = layoutTreemap(createSecurities(1, 4, 1), { ...VIEWPORT, isFlat: true });

  expect(tiles).toMatchObject([
    { memberIndexes: [1], x: 0, y: 0, width: 200, height: 200 },
    { memberIndexes: [0], x: 200, y: 0, width: 100, height: 100 },
    { memberIndexes: [2], x: 200, y: 100, width: 100, height: 100 },
  ]);
});

test('a sector header takes area at market level, and an industry header does not', () => {
  const { tiles } = layoutTreemap(createSecurities(1), { ...VIEWPORT, headerHeight: 20 });

  expect(tiles).toMatchObject([{ x: 0, y: 20, width: 300, height: 180 }]);
});

test('a sector that is too small for a header has none', () => {
  const securities = [
    ...createSecurities(100),
    createSnapshot({ symbol: 'XOM', sector: 'energy', marketCap: 2 }),
  ];

  const { groups } = layoutTreemap(securities, { ...VIEWPORT, headerHeight: 20 });

  expect(groups.map(({ headerHeight }) => headerHeight)).toEqual([20, 0]);
});

test('mixed currencies are sized in US dollars', () => {
  const securities = [
    createSnapshot({ symbol: '7203.T', currency: 'JPY', marketCap: 45e12, marketCapUsd: 3e11 }),
    createSnapshot({ symbol: 'AAPL', marketCap: 3e12 }),
  ];

  const { tiles } = layoutTreemap(securities, { width: 110, height: 100, isFlat: true });

  expect(tiles.map(getArea)).toEqual([10_000, 1_000]);
});

test('one currency with no exchange rate is sized by its own caps', () => {
  const securities = [3, 1].map((marketCap) =>
    createSnapshot({ symbol: `${marketCap}.T`, currency: 'JPY', marketCap, marketCapUsd: null }),
  );

  expect(layoutTreemap(securities, { ...VIEWPORT, isFlat: true }).tiles.map(getArea)).toEqual([
    45_000, 15_000,
  ]);
});

describe.each([null, 0, -5, NaN, Infinity])('a security with a cap of %p', (marketCap) => {
  const securities = createSecurities(10, marketCap);

  test('is a member with no tile', () => {
    expect(layoutTreemap(securities, VIEWPORT)).toMatchObject({
      memberIndexes: [0, 1],
      tiles: [{ memberIndexes: [0] }],
    });
  });

  test('has a tile under equal weight', () => {
    expect(layoutTreemap(securities, { ...VIEWPORT, sizeMode: 'equal' }).tiles).toHaveLength(2);
  });
});

test('tiles under 16 pt² merge into one tile of exactly their area', () => {
  const { tiles } = layoutTreemap(createSecurities(59_959, 20, 15, 5, 1), {
    ...VIEWPORT,
    isFlat: true,
  });

  expect(tiles.map(({ memberIndexes }) => memberIndexes)).toEqual([[0], [1], [2, 3, 4]]);
  expect(tiles.map(getArea)[2]).toBeCloseTo(21);
});

test('equal tiles that are all under 16 pt² do not merge into one that opens onto itself', () => {
  expect(
    layoutTreemap(createSecurities(1, 1, 1, 1), { width: 6, height: 6, isFlat: true }).tiles,
  ).toHaveLength(4);
});

test.each([
  ['no securities', [], VIEWPORT],
  ['an empty viewport', createSecurities(1), { width: 0, height: 0 }],
])('%s gives no tiles', (_, securities, viewport) => {
  expect(layoutTreemap(securities, viewport).tiles).toEqual([]);
});
