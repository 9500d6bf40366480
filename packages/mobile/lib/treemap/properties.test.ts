import { group, minIndex, sum } from 'd3-array';
import fc from 'fast-check';

import { SIZE_MODES } from '@/lib/market/constants';
import { createSnapshot } from '@/test/fakes/marketFixtures';

import { findRectIndex, packRects } from './hitTest';
import { insetTile } from './insetTile';
import { layoutTreemap } from './layoutTreemap';
import type { Rect, ZoomPath } from './types';
import { findSecurityTile, findZoomPath } from './zoom';

const TOLERANCE = 1e-6;
const RUN_OPTIONS = { seed: 20_260_304, numRuns: 150 };

const securitiesArbitrary = fc
  .array(
    fc.record({
      sector: fc.constantFrom('technology', 'energy', 'utilities', 'other' as const),
      industry: fc.constantFrom('A', 'B', 'C', null),
      // From $1M to $4T.
      marketCap: fc.integer({ min: 600, max: 1260 }).map((exponent) => 10 ** (exponent / 100)),
    }),
    { minLength: 1, maxLength: 150, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => createSnapshot({ symbol: `S${index}`, ...row })));

const optionsArbitrary = fc.record({
  width: fc.integer({ min: 120, max: 1200 }),
  height: fc.integer({ min: 120, max: 900 }),
  sizeMode: fc.constantFrom(...SIZE_MODES),
  zoomPath: fc.constantFrom<ZoomPath>(
    [],
    [{ kind: 'sector', sector: 'technology' }],
    [
      { kind: 'sector', sector: 'technology' },
      { kind: 'industry', industry: 'A' },
    ],
  ),
});

const caseArbitrary = fc
  .tuple(securitiesArbitrary, optionsArbitrary)
  .map(([securities, options]) => ({
    securities,
    options,
    layout: layoutTreemap(securities, options),
  }));

type LayoutCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function checkProperty(assertProperty: (layoutCase: LayoutCase) => void): void {
  fc.assert(fc.property(caseArbitrary, assertProperty), RUN_OPTIONS);
}

function getOverlapArea(first: Rect, second: Rect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

function getSpread(values: number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) / Math.min(...values) - 1;
}

test('tiles never overlap', () => {
  checkProperty(({ layout: { tiles } }) => {
    const overlaps = tiles.flatMap((tile, index) =>
      tiles.slice(index + 1).map((other) => getOverlapArea(tile, other)),
    );
    expect(sum(overlaps)).toBeLessThan(TOLERANCE);
  });
});

test('tiles never leave the viewport', () => {
  checkProperty(({ layout: { tiles, width, height } }) => {
    const overhangs = tiles.flatMap((tile) => [
      -tile.x,
      -tile.y,
      tile.x + tile.width - width,
      tile.y + tile.height - height,
    ]);
    expect(Math.max(...overhangs)).toBeLessThan(TOLERANCE);
  });
});

test('every member is in exactly one tile', () => {
  checkProperty(({ layout }) => {
    expect(layout.tiles.flatMap(({ memberIndexes }) => memberIndexes).sort()).toEqual(
      [...layout.memberIndexes].sort(),
    );
  });
});

test('areas are proportional to weights within a group', () => {
  checkProperty(({ securities, options, layout }) => {
    const getWeight = (index: number) =>
      options.sizeMode === 'equal' ? 1 : securities[index]?.marketCapUsd;
    for (const tiles of group(layout.tiles, (tile) => tile.group).values()) {
      const areasPerWeight = tiles.map(
        (tile) => (tile.width * tile.height) / sum(tile.memberIndexes, getWeight),
      );
      expect(getSpread(areasPerWeight)).toBeLessThan(TOLERANCE);
    }
  });
});

test('under equal weight, the companies of a zoomed sector have one area across its industries', () => {
  checkProperty(({ securities, options }) => {
    const { tiles } = layoutTreemap(securities, {
      ...options,
      sizeMode: 'equal',
      zoomPath: [{ kind: 'sector', sector: 'energy' }],
    });
    expect(getSpread(tiles.map(({ width, height }) => width * height))).toBeLessThan(TOLERANCE);
  });
});

test('hit testing finds the tile that is drawn, at both of its corners', () => {
  checkProperty(({ layout: { tiles } }) => {
    const edges = packRects(tiles);
    const foundIndexes = tiles
      .map((tile) => insetTile(tile, 1))
      .map(({ x, y, width, height }) => [
        findRectIndex(edges, x, y),
        findRectIndex(edges, x + width, y + height),
      ]);
    expect(foundIndexes).toEqual(tiles.map((_, index) => [index, index]));
  });
});

test('the smallest company has a tile of its own at the end of its zoom path', () => {
  checkProperty(({ securities, options }) => {
    const smallestIndex = minIndex(securities, ({ marketCapUsd }) => marketCapUsd);
    const layout = layoutTreemap(securities, {
      ...options,
      zoomPath: findZoomPath(securities, smallestIndex, options),
    });
    expect(findSecurityTile(layout, smallestIndex)?.memberIndexes).toEqual([smallestIndex]);
  });
});
