import { EMPTY_COLLECTION } from '@/lib/watchlists/watchlist';
import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';

import { mergeCollections } from './mergeCollections';

const { id } = createTestWatchlist(0);
const march = createTestCollection({ name: 'March', updatedAt: '2026-03-01T00:00:00.000Z' });
const may = createTestCollection({ name: 'May', updatedAt: '2026-05-01T00:00:00.000Z' });
const deletedInApril = { watchlists: [], tombstones: { [id]: '2026-04-01T00:00:00.000Z' } };

it('keeps the latest version of a list', () => {
  expect(mergeCollections(may, march)).toEqual(may);
});

it('lets a deletion win over an older edit', () => {
  expect(mergeCollections(march, deletedInApril).watchlists).toEqual([]);
});

it('lets an edit win over an older deletion', () => {
  expect(mergeCollections(may, deletedInApril).watchlists).toEqual(may.watchlists);
});

it('resolves equal timestamps the same way on both devices', () => {
  const [first, second] = [
    createTestCollection({ name: 'A' }),
    createTestCollection({ name: 'B' }),
  ];
  expect(mergeCollections(first, second)).toEqual(mergeCollections(second, first));
});

it('deletes nothing for an empty remote store', () => {
  expect(mergeCollections(march, EMPTY_COLLECTION)).toEqual(march);
});
