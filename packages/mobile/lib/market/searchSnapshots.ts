import type { Snapshot } from '@/lib/api/types';

const MAX_RESULT_COUNT = 20;

/** A lower rank is a better match. Returns undefined for no match. */
function rankMatch({ symbol, name, localName }: Snapshot, query: string): number | undefined {
  const lowerSymbol = symbol.toLowerCase();
  if (lowerSymbol === query) return 0;
  const texts = [lowerSymbol, name.toLowerCase(), localName?.toLowerCase() ?? ''];
  if (texts.some((text) => text.startsWith(query))) return 1;
  return texts.some((text) => text.includes(query)) ? 2 : undefined;
}

/** Searches the rows on the device, for when the server cannot be reached. Larger companies come first. */
export function searchSnapshots(snapshots: readonly Snapshot[], text: string): Snapshot[] {
  const query = text.trim().toLowerCase();
  const matches = new Map<string, { snapshot: Snapshot; rank: number }>();
  for (const snapshot of snapshots) {
    const rank = rankMatch(snapshot, query);
    if (rank !== undefined) matches.set(snapshot.symbol, { snapshot, rank });
  }
  return [...matches.values()]
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        (right.snapshot.marketCapUsd ?? 0) - (left.snapshot.marketCapUsd ?? 0),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ snapshot }) => snapshot);
}
