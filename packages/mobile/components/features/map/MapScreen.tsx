import { useIsFocused } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompanyPane } from '@/components/features/company/CompanyPane';
import { GuideCard } from '@/components/features/guide/GuideCard';
import { Screen } from '@/components/layout/Screen';
import { useRefreshControl } from '@/components/layout/useRefreshControl';
import { useMapScene } from '@/components/shared/heat-map/useMapScene';
import { MarketPickerSheet } from '@/components/shared/MarketPickerSheet';
import { NoDataState } from '@/components/shared/NoDataState';
import { openCompany } from '@/components/shared/openCompany';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useMarketData } from '@/hooks/useMarketData';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { Snapshot } from '@/lib/api/types';
import { selectMapData } from '@/lib/market/mapData';
import type { ZoomPath } from '@/lib/treemap/types';
import { updateSettings, useSettings } from '@/store/settings';

import { MapContent } from './MapContent';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { getMapScreenLayout } from './mapLayout';
import { MarketSummary } from './MarketSummary';
import { useMapLink } from './useMapLink';
import { useMapZoom } from './useMapZoom';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { marketId, sizeMode, colorMetric: metric } = useSettings();
  const { timeFrame } = useTimeFrame();
  const [selectedSymbol, setSelectedSymbol] = useState<string>();
  const [isMarketPickerOpen, setIsMarketPickerOpen] = useState(false);
  const { viewport, isWide, paneWidth } = getMapScreenLayout(
    useWindowDimensions(),
    useSafeAreaInsets(),
    selectedSymbol !== undefined,
  );

  const query = useMarketData(marketId, { needsRatios: metric !== 'change' });
  const data = useMemo(
    () => query.data && selectMapData(query.data, timeFrame),
    [query.data, timeFrame],
  );
  const { zoomPath, setZoomPath, zoomToLink } = useMapZoom(marketId, data?.securities, {
    ...viewport,
    sizeMode,
  });
  const scene = useMapScene({ data, metric, sizeMode, zoomPath, ...viewport });
  const refreshControl = useRefreshControl(query.refetch);

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isLargeText = useIsLargeText();
  const isMotionReduced = useIsMotionReduced();
  const scrollTo = useCallback(
    (y: number) => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  const changeZoom = useCallback(
    (nextPath: ZoomPath) => {
      setZoomPath(nextPath);
      if (!isWide) setSelectedSymbol(undefined);
      scrollTo(0);
    },
    [setZoomPath, isWide, scrollTo],
  );
  const zoomOut = (): void => changeZoom(zoomPath.slice(0, -1));
  const selectSecurity = useCallback(
    ({ symbol }: Snapshot) => {
      setSelectedSymbol(isWide ? symbol : undefined);
      if (!isWide) openCompany(symbol);
    },
    [isWide],
  );

  useBackHandler(useIsFocused() && zoomPath.length > 0, zoomOut);
  useMapLink((link) => {
    zoomToLink(link);
    if (link.symbol !== undefined || !isWide) setSelectedSymbol(link.symbol);
    scrollTo(0);
  });

  function renderBody(): ReactElement {
    if (!data && query.isError) return <NoDataState onRetry={query.refetch} />;
    if (data?.securities.length === 0) {
      return (
        <EmptyState
          icon={LayoutDashboard}
          title={t('map.empty.title')}
          message={t('map.empty.message')}
          action={{ label: t('map.empty.action'), onPress: () => setIsMarketPickerOpen(true) }}
        />
      );
    }
    return (
      <>
        <MapControls />
        <MapContent
          scene={scene}
          viewport={viewport}
          selectedSymbol={selectedSymbol}
          onZoomChange={changeZoom}
          onSelectSecurity={selectSecurity}
        />
      </>
    );
  }

  return (
    <Screen isFullWidth>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <MapHeader
            marketId={marketId}
            data={data}
            zoomPath={zoomPath}
            onZoomOut={zoomOut}
            onChooseMarket={() => setIsMarketPickerOpen(true)}
          />
          <ScrollView
            ref={scrollViewRef}
            testID="map-scroll-view"
            contentContainerClassName="grow"
            refreshControl={refreshControl}
          >
            <MarketSummary marketId={marketId} query={query} scene={scene} />
            {renderBody()}
          </ScrollView>
          <GuideCard
            onStepChange={(step) =>
              scrollTo(step === 'timeFrames' ? viewport.height * (isLargeText ? 1 : 0.5) : 0)
            }
          />
        </View>
        {isWide && selectedSymbol !== undefined && (
          <View className="border-l border-border" style={{ width: paneWidth }}>
            <CompanyPane symbol={selectedSymbol} onClose={() => setSelectedSymbol(undefined)} />
          </View>
        )}
      </View>
      <MarketPickerSheet
        isOpen={isMarketPickerOpen}
        onClose={() => setIsMarketPickerOpen(false)}
        marketId={marketId}
        onSelect={(selectedMarketId) => updateSettings({ marketId: selectedMarketId })}
      />
    </Screen>
  );
}
