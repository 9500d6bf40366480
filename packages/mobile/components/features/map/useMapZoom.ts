import { useCallback, useMemo, useState } from 'react';

import type { MarketId, Snapshot } from '@/lib/api/types';
import type { LayoutOptions } from '@/lib/treemap/layoutTreemap';
import type { ZoomPath } from '@/lib/treemap/types';
import { findZoomPath, trimZoomPath } from '@/lib/treemap/zoom';

import type { MapLink } from './useMapLink';

const MARKET_LEVEL: ZoomPath = [];

interface MapZoom {
  zoomPath: ZoomPath;
  setZoomPath: (zoomPath: ZoomPath) => void;
  /** Zooms to the link's group, or to the tile of its symbol once the market has loaded. */
  zoomToLink: (link: MapLink) => void;
}

/** Holds the zoom of `marketId`. Choosing another market returns to the market level. */
export function useMapZoom(
  marketId: MarketId,
  securities: readonly Snapshot[] | undefined,
  layoutOptions: LayoutOptions,
): MapZoom {
  const [target, setTarget] = useState<MapLink>({ marketId, zoomPath: MARKET_LEVEL });
  const [shownMarketId, setShownMarketId] = useState(marketId);

  if (marketId !== shownMarketId) {
    setShownMarketId(marketId);
    if (target.marketId !== marketId) setTarget({ marketId, zoomPath: MARKET_LEVEL });
  } else if (target.symbol !== undefined && target.marketId === marketId && securities) {
    const securityIndex = securities.findIndex(({ symbol }) => symbol === target.symbol);
    setTarget({ marketId, zoomPath: findZoomPath(securities, securityIndex, layoutOptions) });
  }

  const targetPath = target.marketId === marketId ? target.zoomPath : MARKET_LEVEL;
  const zoomPath = useMemo(
    () => (securities ? trimZoomPath(securities, targetPath) : MARKET_LEVEL),
    [securities, targetPath],
  );
  const setZoomPath = useCallback(
    (nextPath: ZoomPath) => setTarget({ marketId, zoomPath: nextPath }),
    [marketId],
  );
  return { zoomPath, setZoomPath, zoomToLink: setTarget };
}
