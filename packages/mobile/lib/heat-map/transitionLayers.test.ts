import { getTransitionLayers, LAYER_COUNT } from './transitionLayers';

const VIEWPORT = { width: 300, height: 200, pixelRatio: 2.625 };
const BOUNDS = { x: 0, y: 0, width: 300, height: 200 };
const SECTOR = { x: 150, y: 100, width: 150, height: 100 };

test('a sweep has a fixed number of layers', () => {
  expect(getTransitionLayers({ kind: 'sweep', isLeftward: false }, 0.5, VIEWPORT)).toHaveLength(
    LAYER_COUNT,
  );
});

test('the strips of a sweep start on whole pixels', () => {
  for (const { clip } of getTransitionLayers(
    { kind: 'sweep', isLeftward: false },
    0.37,
    VIEWPORT,
  )) {
    const pixelX = clip.x * VIEWPORT.pixelRatio;
    expect(pixelX).toBeCloseTo(Math.round(pixelX));
  }
});

test('a zoom in starts with the inner level hidden over its sector', () => {
  const layers = getTransitionLayers({ kind: 'zoomIn', rect: SECTOR }, 0, VIEWPORT);

  expect([layers[0], layers.at(-1)]).toMatchObject([
    { rect: BOUNDS },
    { rect: SECTOR, opacity: 0 },
  ]);
});

test('a zoom in ends with the sector filling the viewport', () => {
  const layers = getTransitionLayers({ kind: 'zoomIn', rect: SECTOR }, 1, VIEWPORT);

  expect([layers[0], layers.at(-1)]).toMatchObject([
    { rect: { x: -300, y: -200, width: 600, height: 400 } },
    { rect: BOUNDS, opacity: 1 },
  ]);
});

test('a zoom out is a zoom in backwards', () => {
  expect(getTransitionLayers({ kind: 'zoomOut', rect: SECTOR }, 0.25, VIEWPORT)).toEqual(
    getTransitionLayers({ kind: 'zoomIn', rect: SECTOR }, 0.75, VIEWPORT),
  );
});
