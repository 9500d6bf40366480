import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeatMap } from '@/components/shared/heat-map/HeatMap';
import { MapLegend } from '@/components/shared/heat-map/MapLegend';
import { MapSkeleton } from '@/components/shared/heat-map/MapSkeleton';
import { TimeFrameStrip } from '@/components/shared/TimeFrameStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { Snapshot, TimeFrame } from '@/lib/api/types';
import type { MapScene } from '@/lib/heat-map/scene';
import type { Size, ZoomPath } from '@/lib/treemap/types';
import { updateSettings } from '@/store/settings';

import { MapDetails } from './MapDetails';

interface MapContentProps {
  /** Null while loading. */
  scene: MapScene | null;
  viewport: Size;
  selectedSymbol: string | undefined;
  onZoomChange: (zoomPath: ZoomPath) => void;
  onSelectSecurity: (security: Snapshot) => void;
}

export function MapContent({
  scene,
  viewport,
  selectedSymbol,
  ...handlers
}: MapContentProps): ReactElement {
  const { t } = useTranslation();
  const { selectTimeFrame } = useTimeFrame();
  const [previewedTimeFrame, setPreviewedTimeFrame] = useState<TimeFrame | null>(null);
  // The cards render after the map has started its animation.
  const deferredScene = useDeferredValue(scene);

  function renderMap(): ReactElement {
    if (!scene) return <MapSkeleton {...viewport} />;
    if (scene.geometry.tiles.length === 0) {
      return (
        <EmptyState
          icon={LayoutDashboard}
          title={t('map.noCaps.title')}
          message={t('map.noCaps.message')}
          action={{
            label: t('map.noCaps.action'),
            onPress: () => updateSettings({ sizeMode: 'equal' }),
          }}
        />
      );
    }
    return (
      <HeatMap
        scene={scene}
        selectedSymbol={selectedSymbol}
        onTimeFramePreview={setPreviewedTimeFrame}
        onTimeFrameSelect={selectTimeFrame}
        {...handlers}
      />
    );
  }

  return (
    <>
      <View className="items-center" style={{ minHeight: viewport.height }}>
        {renderMap()}
      </View>
      <View className="gap-2.5 px-3 pb-4 pt-1">
        <View className="gap-1">
          {scene ? <MapLegend scene={scene} /> : <View className="h-5" />}
          <TimeFrameStrip highlightedTimeFrame={previewedTimeFrame} />
        </View>
        {scene && <MapDetails scene={deferredScene ?? scene} {...handlers} />}
      </View>
    </>
  );
}
