import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRefreshControl } from '@/components/layout/useRefreshControl';
import { HeatMap } from '@/components/shared/heat-map/HeatMap';
import { MapLegend } from '@/components/shared/heat-map/MapLegend';
import { MapSkeleton } from '@/components/shared/heat-map/MapSkeleton';
import { useMapScene } from '@/components/shared/heat-map/useMapScene';
import { openCompany } from '@/components/shared/openCompany';
import { TimeFrameStrip } from '@/components/shared/TimeFrameStrip';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { Snapshot, TimeFrame } from '@/lib/api/types';
import type { SizeMode } from '@/lib/market/constants';
import { createMapData } from '@/lib/market/mapData';

const HORIZONTAL_MARGIN = 12;
/** The height of the legend and the time-frame strip under the map. */
const CONTROLS_HEIGHT = 84;
const MIN_MAP_HEIGHT = 180;

interface WatchlistMapProps {
  securities: Snapshot[] | undefined;
  sizeMode: SizeMode;
  onRefresh: () => Promise<unknown>;
}

export function WatchlistMap({ securities, sizeMode, onRefresh }: WatchlistMapProps): ReactElement {
  const { selectTimeFrame } = useTimeFrame();
  const [previewedTimeFrame, setPreviewedTimeFrame] = useState<TimeFrame | null>(null);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const viewport = {
    width: Math.max(0, area.width - 2 * HORIZONTAL_MARGIN),
    height: Math.max(MIN_MAP_HEIGHT, area.height - CONTROLS_HEIGHT),
  };
  const data = useMemo(
    () => securities?.[0] && createMapData(securities, securities[0].frame),
    [securities],
  );
  const scene = useMapScene({ data, sizeMode, isFlat: true, minTileArea: 0, ...viewport });
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setArea(layout)}>
      <ScrollView
        nestedScrollEnabled
        contentContainerClassName="gap-1 px-3 pb-2"
        refreshControl={refreshControl}
      >
        {scene ? (
          <HeatMap
            testID="watchlist-map"
            scene={scene}
            onSelectSecurity={({ symbol }) => openCompany(symbol)}
            onTimeFramePreview={setPreviewedTimeFrame}
            onTimeFrameSelect={selectTimeFrame}
          />
        ) : (
          <MapSkeleton {...viewport} />
        )}
        {scene ? <MapLegend scene={scene} /> : <View className="h-5" />}
        <TimeFrameStrip highlightedTimeFrame={previewedTimeFrame} />
      </ScrollView>
    </View>
  );
}
