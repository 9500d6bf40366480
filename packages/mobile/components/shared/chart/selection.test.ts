import { findNearestIndex, getAdjacentIndex } from './selection';

describe('findNearestIndex', () => {
  const positions = [0, 10, 14, 100];

  test.each([
    [-50, 0],
    [11, 1],
    [13, 2],
    [500, 3],
  ])('a touch at %d selects index %d', (touchX, expected) => {
    expect(findNearestIndex(positions, [], touchX)).toBe(expected);
  });

  test('a nearby snap index wins over a nearer point', () => {
    expect(findNearestIndex(positions, [2], 10)).toBe(2);
  });

  test('a single point is always selected', () => {
    expect(findNearestIndex([5], [], 80)).toBe(0);
  });
});

describe('getAdjacentIndex', () => {
  test('a step crosses a twentieth of the points', () => {
    expect(getAdjacentIndex(0, 1, 200, [])).toBe(10);
  });

  test('a step stops at a snap index', () => {
    expect(getAdjacentIndex(50, -1, 200, [47, 50])).toBe(47);
  });

  test('a step stops at the ends', () => {
    expect([getAdjacentIndex(3, -1, 200, []), getAdjacentIndex(199, 1, 200, [])]).toEqual([0, 199]);
  });
});
