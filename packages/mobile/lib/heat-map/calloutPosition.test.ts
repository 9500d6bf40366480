import fc from 'fast-check';

import { getCalloutPosition } from './calloutPosition';

const CALLOUT = { width: 216, height: 110 };
const VIEWPORT = { width: 304, height: 320 };

function checkEveryFinger(assertProperty: (finger: { x: number; y: number }) => void): void {
  const fingerArbitrary = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });
  fc.assert(fc.property(fingerArbitrary, assertProperty), { seed: 1, numRuns: 500 });
}

test('the callout is centered above the finger where there is room', () => {
  expect(getCalloutPosition({ x: 150, y: 200 }, CALLOUT, VIEWPORT)).toEqual({ x: 42, y: 46 });
});

test('the callout stays inside the map', () => {
  checkEveryFinger((finger) => {
    const { x, y } = getCalloutPosition(finger, CALLOUT, VIEWPORT);
    expect(
      Math.min(x, y, VIEWPORT.width - x - CALLOUT.width, VIEWPORT.height - y - CALLOUT.height),
    ).toBeGreaterThan(0);
  });
});

test('the callout stays clear of the finger', () => {
  checkEveryFinger((finger) => {
    const { x, y } = getCalloutPosition(finger, CALLOUT, VIEWPORT);
    expect(
      Math.max(
        x - finger.x,
        finger.x - x - CALLOUT.width,
        y - finger.y,
        finger.y - y - CALLOUT.height,
      ),
    ).toBeGreaterThanOrEqual(44);
  });
});
