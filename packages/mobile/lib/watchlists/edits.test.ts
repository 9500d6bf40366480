import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';

import { editWatchlist, removeWatchlist, reorderWatchlist, reviveWatchlist } from './edits';
import { recoverCollection } from './watchlist';

const NOW = Date.parse('2026-06-01T00:00:00Z');
const SLOW_CLOCK = Date.parse('2020-01-01T00:00:00Z');
const collection = createTestCollection({ name: 'A' }, { name: 'B' }, { name: 'C' });
const listA = createTestWatchlist(0, { name: 'A' });
const { id: idC } = createTestWatchlist(2);

it('stamps an edit later than the version that it replaces, on a slow clock', () => {
  const edited = editWatchlist(collection, listA.id, () => ({ name: 'Z' }), SLOW_CLOCK);
  expect(edited.watchlists[0]?.updatedAt).toBe('2026-01-01T00:00:00.001Z');
});

it('stamps an undone deletion later than its tombstone', () => {
  const revived = reviveWatchlist(removeWatchlist(collection, listA.id, NOW), listA, SLOW_CLOCK);
  expect(revived.watchlists[0]?.updatedAt).toBe('2026-06-01T00:00:00.001Z');
});

it.each([
  [idC, 0, 'CAB'],
  [idC, 1, 'ACB'],
  [listA.id, 2, 'BCA'],
  [listA.id, 3, 'BCA'],
])('moves list %s to index %i', (id, toIndex, expectedNames) => {
  const { watchlists } = reorderWatchlist(collection, id, toIndex, NOW);
  expect(watchlists.map(({ name }) => name).join('')).toBe(expectedNames);
});

it('edits only the list that it moves', () => {
  const { watchlists } = reorderWatchlist(collection, idC, 1, NOW);
  expect(
    watchlists.filter(({ updatedAt }) => updatedAt !== listA.updatedAt).map(({ name }) => name),
  ).toEqual(['C']);
});

it('moves a list between two lists of the same order', () => {
  const tiedCollection = createTestCollection(
    { name: 'A', order: 5 },
    { name: 'B', order: 5 },
    { name: 'C' },
  );
  const { watchlists } = reorderWatchlist(tiedCollection, idC, 1, NOW);
  expect(watchlists.map(({ name }) => name).join('')).toBe('ACB');
});

it('recovers the valid lists of a damaged collection', () => {
  expect(recoverCollection({ watchlists: [{ id: 7 }, listA], tombstones: 'damaged' })).toEqual({
    watchlists: [listA],
    tombstones: {},
  });
});
