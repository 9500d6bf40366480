import { useMemo, useState } from 'react';

import type { Snapshot } from '@/lib/api/types';
import { hasSameMembers } from '@/lib/market/mapData';

/** Caps that are this much older than the latest ones, as in last week's cache, are replaced. */
const MAX_CAP_AGE_MS = 24 * 60 * 60 * 1000;

type Securities = readonly Snapshot[];

function getQuoteTime(securities: Securities): number {
  return Date.parse(securities[0]?.asOf ?? '');
}

function needsNewLayout(sizingSecurities: Securities, securities: Securities): boolean {
  return (
    !hasSameMembers(sizingSecurities, securities) ||
    getQuoteTime(securities) - getQuoteTime(sizingSecurities) > MAX_CAP_AGE_MS
  );
}

/** Returns `securities` as they were when first laid out, so that a refresh moves no tile. */
export function useSizingSecurities(securities: Securities): Securities {
  const [sizingSecurities, setSizingSecurities] = useState(securities);
  const isOutdated = useMemo(
    () => needsNewLayout(sizingSecurities, securities),
    [sizingSecurities, securities],
  );
  if (isOutdated) setSizingSecurities(securities);
  return isOutdated ? securities : sizingSecurities;
}
