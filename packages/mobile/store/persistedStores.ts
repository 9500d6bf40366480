import { useAlerts } from './alerts';
import { useEntitlement } from './entitlement';
import { useRecentSearches } from './recentSearches';
import { useSettings } from './settings';
import { useSyncSettings } from './sync';
import { useWatchlists } from './watchlists';
import { useWatchlistView } from './watchlistView';
import { useWidgets } from './widgets';

export const PERSISTED_STORES = [
  useSettings,
  useEntitlement,
  useRecentSearches,
  useAlerts,
  useWatchlists,
  useWatchlistView,
  useSyncSettings,
  useWidgets,
];

let firstLoad: Promise<unknown> | undefined;

/** Loads every store once per process. The app and each background task await it first. */
export async function loadStores(): Promise<void> {
  firstLoad ??= Promise.all(PERSISTED_STORES.map((store) => store.load()));
  await firstLoad;
}

/** A background task awaits this last, because the system may end the process after it returns. */
export async function flushStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.flush()));
}
