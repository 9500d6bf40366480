import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { MarketId } from '@/lib/api/types';
import { MARKET_IDS, SECTOR_IDS, TIME_FRAMES } from '@/lib/market/constants';
import type { ZoomLevel, ZoomPath } from '@/lib/treemap/types';
import { updateSettings, useSettings } from '@/store/settings';

/** A parameter with an unknown value is ignored, and the others still apply. */
const linkSchema = z.object({
  market: z.enum(MARKET_IDS).optional().catch(undefined),
  frame: z.enum(TIME_FRAMES).optional().catch(undefined),
  sector: z.enum(SECTOR_IDS).optional().catch(undefined),
  industry: z.string().min(1).optional().catch(undefined),
  symbol: z.string().min(1).optional().catch(undefined),
});

const CLEARED_PARAMETERS = Object.fromEntries(
  Object.keys(linkSchema.shape).map((name) => [name, undefined]),
);

export interface MapLink {
  marketId: MarketId;
  zoomPath: ZoomPath;
  symbol?: string;
}

/** Applies the route's parameters once and clears them, so that the same link works again. */
export function useMapLink(onOpenLink: (link: MapLink) => void): void {
  const { market, frame, sector, industry, symbol } = linkSchema.parse(useLocalSearchParams());
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const { selectTimeFrame } = useTimeFrame();

  const openLink = useEffectEvent(() => {
    navigation.setParams(CLEARED_PARAMETERS);
    const marketId = market ?? useSettings.getState().marketId;
    const zoomPath: ZoomLevel[] = [];
    if (sector) zoomPath.push({ kind: 'sector', sector });
    if (industry) zoomPath.push({ kind: 'industry', industry });
    updateSettings({ marketId });
    onOpenLink({ marketId, zoomPath, symbol });
    if (frame) selectTimeFrame(frame);
  });

  useEffect(() => {
    if (market ?? frame ?? sector ?? industry ?? symbol) openLink();
  }, [market, frame, sector, industry, symbol]);
}
