import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { colorMap, createMapValues } from '@/lib/heat-map/coloring';
import { createMapGeometry, type MapText } from '@/lib/heat-map/geometry';
import type { MapScene } from '@/lib/heat-map/scene';
import type { ColorMetric } from '@/lib/market/constants';
import { getCapWeights, type MapData } from '@/lib/market/mapData';
import { getMapPalette } from '@/lib/theme/mapPalette';
import type { MapFontFamily, MapThemeId } from '@/lib/theme/mapThemes';
import { type LayoutOptions, layoutTreemap } from '@/lib/treemap/layoutTreemap';

import { useGroupNames } from './useGroupNames';
import { useSizingSecurities } from './useSizingSecurities';
import { useTextPainter } from './useTextPainter';

const NO_SECURITIES: MapData['securities'] = [];

/** `data` and `zoomPath` must keep their identity between renders: each new scene is drawn anew. */
export interface MapSceneOptions extends LayoutOptions {
  data: MapData | undefined;
  metric?: ColorMetric;
  /** Defaults to the user's theme. */
  themeId?: MapThemeId;
}

function useMapText(fontFamily: MapFontFamily): MapText | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const painter = useTextPainter(fontFamily);
  const getGroupNames = useGroupNames();
  return useMemo(
    () =>
      painter && {
        formatter,
        painter,
        getGroupNames,
        getSmallerTitle: (memberCount) => t('map.smaller', { memberCount }),
      },
    [formatter, painter, getGroupNames, t],
  );
}

/**
 * Returns the scene of `data`, or null until there are data, fonts and a size. Each step runs only
 * when its own input changes: a new time frame or a refresh only recolors.
 */
export function useMapScene(options: MapSceneOptions): MapScene | null {
  const {
    data,
    metric = 'change',
    width,
    height,
    sizeMode,
    zoomPath,
    isFlat,
    headerHeight,
    minTileArea,
  } = options;
  const { themeId, mode, colorScheme } = useTheme();
  const palette = getMapPalette({ themeId: options.themeId ?? themeId, mode, colorScheme });
  const { fontFamily, gap } = palette.theme;
  const text = useMapText(fontFamily);
  const securities = data?.securities ?? NO_SECURITIES;
  const sizingSecurities = useSizingSecurities(securities);

  const layout = useMemo(
    () =>
      layoutTreemap(sizingSecurities, {
        width,
        height,
        sizeMode,
        zoomPath,
        isFlat,
        headerHeight,
        minTileArea,
      }),
    [sizingSecurities, width, height, sizeMode, zoomPath, isFlat, headerHeight, minTileArea],
  );
  const geometry = useMemo(
    () => text && createMapGeometry(layout, sizingSecurities, gap, text),
    [layout, sizingSecurities, gap, text],
  );
  const caps = useMemo(() => getCapWeights(securities), [securities]);
  const values = useMemo(() => data && createMapValues(data, caps, metric), [data, caps, metric]);

  return useMemo(() => {
    if (!data || !values || !geometry || !text || width <= 0 || height <= 0) return null;
    return {
      data,
      values,
      geometry,
      coloring: colorMap(geometry, values, text),
      palette,
      painter: text.painter,
    };
  }, [data, values, geometry, text, palette, width, height]);
}
