import { countBreadth, getGroupChange, rankContributions } from './statistics';

test('breadth counts signs and leaves out unknown changes', () => {
  expect(countBreadth([2, 0.001, -1, 0, null], [0, 1, 2, 3, 4])).toEqual({
    advancerCount: 2,
    declinerCount: 1,
    unchangedCount: 1,
  });
});

test('a group of two equal stocks, one doubling and one halving, gains 25%', () => {
  expect(getGroupChange([200, 50], [100, -50])).toBeCloseTo(25);
});

test('a group leaves out a member whose change is unknown', () => {
  expect(getGroupChange([110, 900], [10, null])).toBeCloseTo(10);
});

test('a group with no cap has no change', () => {
  expect(getGroupChange([0], [5])).toBeNull();
});

test('a contribution is the share of the whole market times the change, also in a zoomed group', () => {
  expect(rankContributions([50, 25, 25], [9, 4, -2], [1, 2])).toEqual({
    contributors: [{ securityIndex: 1, points: 1 }],
    detractors: [{ securityIndex: 2, points: -0.5 }],
  });
});

test('only the five largest contributions are ranked', () => {
  const changes = [-1, -7, -3, -6, -2, -5, -4];

  const { detractors } = rankContributions(
    changes.map(() => 1),
    changes,
    [...changes.keys()],
  );

  expect(detractors.map(({ securityIndex }) => changes[securityIndex])).toEqual([
    -7, -6, -5, -4, -3,
  ]);
});
