import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { decodeCollection, getRemoteChanges } from '@/lib/sync/remoteRecords';
import { flushStores } from '@/store/persistedStores';
import { createWatchlist, useWatchlists } from '@/store/watchlists';
import { createFakeSyncStore } from '@/test/fakes/createFakeSyncStore';
import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';
import { finishAnimations } from '@/test/timers';

async function openSyncedApp(route: string) {
  useWatchlists.setState(createTestCollection({ name: 'Tech' }));
  const syncStore = createFakeSyncStore();
  const app = await renderApp({ route, services: { syncStore } });
  const listRemoteNames = () =>
    decodeCollection(syncStore.items).watchlists.map(({ name }) => name);
  return { app, syncStore, listRemoteNames };
}

async function runAndSync(change: () => unknown) {
  await act(change);
  await finishAnimations();
}

it('uploads a new list', async () => {
  const { listRemoteNames } = await openSyncedApp('/watchlists');
  await runAndSync(() => createWatchlist('Asia'));
  expect(listRemoteNames()).toEqual(['Tech', 'Asia']);
});

it('receives a list past the free limit as read-only', async () => {
  const { syncStore } = await openSyncedApp('/watchlists');
  const watchlists = [createTestWatchlist(1, { name: 'Asia', symbols: ['7203.T'] })];
  await syncStore.write(getRemoteChanges(syncStore.items, { watchlists, tombstones: {} }));
  await runAndSync(() => syncStore.replaceItems(syncStore.items));
  await pressByRole('radio', 'Asia · 1');
  expect(screen.getByText(/so it is read-only/)).toBeOnTheScreen();
});

it('uploads nothing while sync is off', async () => {
  const { listRemoteNames } = await openSyncedApp('/settings');
  await fireEvent(screen.getByRole('switch', { name: 'Sync watchlists' }), 'valueChange', false);
  await runAndSync(() => createWatchlist('Asia'));
  expect(listRemoteNames()).toEqual(['Tech']);
});

it('says in Settings that iCloud is unreachable', async () => {
  const { syncStore } = await openSyncedApp('/settings');
  syncStore.isReachable = false;
  await runAndSync(() => createWatchlist('Asia'));
  expect(screen.getByText(/^iCloud is unavailable/)).toBeOnTheScreen();
});

it('says in Settings that a platform without sync keeps the lists on the device', async () => {
  await renderApp({ route: '/settings', services: { syncStore: null } });
  expect(screen.getByText('On this device only')).toBeOnTheScreen();
});

it.each([
  ['Upload', ['Tech']],
  ['Turn off sync', []],
])('asks after a change of account, and follows the answer %s', async (answer, expectedNames) => {
  const { syncStore, listRemoteNames } = await openSyncedApp('/watchlists');
  await runAndSync(() => syncStore.replaceItems({}));
  await pressByRole('button', answer);
  expect(listRemoteNames()).toEqual(expectedNames);
});

it('gets the lists back from iCloud when the record on the device is corrupt', async () => {
  const { app } = await openSyncedApp('/watchlists');
  await flushStores();
  await AsyncStorage.setItem('record/watchlists', '{"version":1,"sta');
  await app.relaunch('/watchlists');
  expect(await screen.findByText('Tech · 0')).toBeOnTheScreen();
});
