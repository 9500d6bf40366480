import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type SnapshotSet, useSnapshots } from '@/hooks/useSnapshots';
import type { Snapshot, TimeFrame } from '@/lib/api/types';

const SYMBOL_PATTERN = /^[^\s,]{1,24}$/;

interface Company {
  query: UseQueryResult<SnapshotSet>;
  security: Snapshot | undefined;
  isUnknown: boolean;
}

/** While another time frame loads, `security` keeps its other values and has no change. */
export function useCompany(symbol: string, timeFrame: TimeFrame): Company {
  const isValidSymbol = SYMBOL_PATTERN.test(symbol);
  const query = useSnapshots(isValidSymbol ? [symbol] : [], timeFrame);
  const loadedSecurity = query.data?.snapshots[0];

  const [last, setLast] = useState({ symbol, security: loadedSecurity });
  if (loadedSecurity && loadedSecurity !== last.security)
    setLast({ symbol, security: loadedSecurity });
  const lastSecurity = last.symbol === symbol ? last.security : undefined;

  const isUnknown = !isValidSymbol || (query.data !== undefined && !loadedSecurity);
  const placeholder = lastSecurity && { ...lastSecurity, frame: timeFrame, changePct: null };
  return { query, isUnknown, security: isUnknown ? undefined : (loadedSecurity ?? placeholder) };
}
