import type { Snapshot } from '@/lib/api/types';
import { getSecurityLabels } from '@/lib/market/securityNames';

export const SORT_KEYS = ['added', 'name', 'gain', 'loss', 'cap'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface WatchlistEntry {
  symbol: string;
  /** Undefined while loading, offline without a cached row, or when the symbol is unavailable. */
  security: Snapshot | undefined;
  /** True when the server no longer knows the symbol. */
  isUnavailable: boolean;
}

export function createEntries(
  symbols: readonly string[],
  snapshots: readonly Snapshot[],
  unknownSymbols: readonly string[],
): WatchlistEntry[] {
  const snapshotsBySymbol = new Map(snapshots.map((snapshot) => [snapshot.symbol, snapshot]));
  return symbols.map((symbol) => ({
    symbol,
    security: snapshotsBySymbol.get(symbol),
    isUnavailable: unknownSymbols.includes(symbol),
  }));
}

/** Entries without the value that `sortKey` needs come last. */
export function sortEntries(
  entries: readonly WatchlistEntry[],
  sortKey: SortKey,
  language: string,
): WatchlistEntry[] {
  if (sortKey === 'added') return [...entries];
  if (sortKey === 'name') {
    const { compare } = new Intl.Collator(language);
    const getTitle = ({ symbol, security }: WatchlistEntry): string =>
      security ? getSecurityLabels(security, language).title : symbol;
    return [...entries].sort((left, right) => compare(getTitle(left), getTitle(right)));
  }
  const getRank = ({ security }: WatchlistEntry): number => {
    const value = (sortKey === 'cap' ? security?.marketCapUsd : security?.changePct) ?? null;
    if (value === null) return Number.MAX_SAFE_INTEGER;
    return sortKey === 'loss' ? value : -value;
  };
  return [...entries].sort((left, right) => getRank(left) - getRank(right));
}
