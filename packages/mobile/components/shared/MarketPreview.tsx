import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useMarketData } from '@/hooks/useMarketData';
import { DEFAULT_TIME_FRAME } from '@/lib/plan/limits';
import { selectLargestSecurities } from '@/lib/market/largestSecurities';
import type { MapThemeId } from '@/lib/theme/mapThemes';
import { useSettings } from '@/store/settings';

import { HeatMapImage } from './heat-map/HeatMapImage';
import { useMapScene } from './heat-map/useMapScene';

interface MarketPreviewProps {
  themeId: MapThemeId;
  tileCount: number;
  height: number;
  /** Shown until there is market data. */
  fallback: ReactNode;
}

/** Today's map of the largest companies of the user's market, as wide as its parent. */
export function MarketPreview({
  themeId,
  tileCount,
  height,
  fallback,
}: MarketPreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const marketId = useSettings((settings) => settings.marketId);
  const { data: marketData } = useMarketData(marketId);
  const data = useMemo(
    () => marketData && selectLargestSecurities(marketData, DEFAULT_TIME_FRAME, tileCount),
    [marketData, tileCount],
  );
  const scene = useMapScene({ data, width, height, themeId, isFlat: true, minTileArea: 0 });

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {scene && scene.geometry.layout.tiles.length > 0 ? (
        <HeatMapImage scene={scene} testID={`market-preview-${themeId}`} />
      ) : (
        fallback
      )}
    </View>
  );
}
