import { router } from 'expo-router';

import type { MarketId, Snapshot } from '@/lib/api/types';
import { MARKET_IDS } from '@/lib/market/constants';
import { useSettings } from '@/store/settings';

/** Prefers the market that the Map already shows. */
function chooseMarket({ marketIds }: Snapshot): MarketId | undefined {
  return [useSettings.getState().marketId, ...MARKET_IDS].find((id) => marketIds.includes(id));
}

/** Opens the Map on the security's sector, on its industry, or on its outlined tile. */
export function showOnMap(security: Snapshot, target: 'sector' | 'industry' | 'tile'): void {
  const { sector, industry, symbol } = security;
  const params = {
    sector: { sector },
    industry: { sector, industry },
    tile: { symbol },
  }[target];
  router.dismissTo({ pathname: '/', params: { market: chooseMarket(security), ...params } });
}
