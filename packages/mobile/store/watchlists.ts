import { randomUUID } from 'expo-crypto';

import {
  addWatchlist,
  editWatchlist,
  removeWatchlist,
  reorderWatchlist,
  reviveWatchlist,
} from '@/lib/watchlists/edits';
import {
  collectionSchema,
  EMPTY_COLLECTION,
  recoverCollection,
  type Watchlist,
} from '@/lib/watchlists/watchlist';

import { createPersistedStore } from './createPersistedStore';

/** The actions check no plan limit: `useWatchlistActions` does, before it calls them. */
export const useWatchlists = createPersistedStore({
  name: 'watchlists',
  version: 1,
  schema: collectionSchema,
  recover: recoverCollection,
  initialState: EMPTY_COLLECTION,
});

/** Returns the new list's id. */
export function createWatchlist(name: string, symbols: string[] = []): string {
  const id = randomUUID();
  useWatchlists.setState((state) => addWatchlist(state, { id, name, symbols }, Date.now()));
  return id;
}

export function renameWatchlist(id: string, name: string): void {
  useWatchlists.setState((state) => editWatchlist(state, id, () => ({ name }), Date.now()));
}

export function moveWatchlist(id: string, toIndex: number): void {
  useWatchlists.setState((state) => reorderWatchlist(state, id, toIndex, Date.now()));
}

export function deleteWatchlist(id: string): void {
  useWatchlists.setState((state) => removeWatchlist(state, id, Date.now()));
}

export function restoreWatchlist(watchlist: Watchlist): void {
  useWatchlists.setState((state) => reviveWatchlist(state, watchlist, Date.now()));
}

function editSymbols(id: string, getSymbols: (symbols: string[]) => string[]): void {
  useWatchlists.setState((state) =>
    editWatchlist(state, id, ({ symbols }) => ({ symbols: getSymbols(symbols) }), Date.now()),
  );
}

/** Inserts `symbol` at `index`, or at the end. */
export function addSymbol(id: string, symbol: string, index = Infinity): void {
  editSymbols(id, (symbols) =>
    symbols.includes(symbol)
      ? symbols
      : [...symbols.slice(0, index), symbol, ...symbols.slice(index)],
  );
}

export function removeSymbol(id: string, symbol: string): void {
  editSymbols(id, (symbols) => symbols.filter((other) => other !== symbol));
}

export function getSymbolCount(id: string): number {
  return (
    useWatchlists.getState().watchlists.find((watchlist) => watchlist.id === id)?.symbols.length ??
    0
  );
}
