import type { MarketReturns } from '@/lib/api/types';
import type { ColorMetric } from '@/lib/market/constants';
import { getCapWeights, type MapData } from '@/lib/market/mapData';
import { getGroupChange } from '@/lib/market/statistics';
import type { MapPalette } from '@/lib/theme/mapPalette';
import { layoutTreemap, type LayoutOptions } from '@/lib/treemap/layoutTreemap';

import { colorMap, createMapValues, type MapColoring, type MapValues } from './coloring';
import { createMapGeometry, type MapGeometry, type MapText } from './geometry';
import type { TextPainter } from './textPainter';

/** A map that is ready to draw. */
export interface MapScene {
  data: MapData;
  values: MapValues;
  geometry: MapGeometry;
  coloring: MapColoring;
  palette: MapPalette;
  painter: TextPainter;
}

export interface SceneOptions extends LayoutOptions {
  metric: ColorMetric;
  palette: MapPalette;
  text: MapText;
}

/** Builds a scene in one pass. `useMapScene` runs the same steps and keeps the result of each. */
export function createMapScene(
  data: MapData,
  { metric, palette, text, ...layoutOptions }: SceneOptions,
): MapScene {
  const layout = layoutTreemap(data.securities, layoutOptions);
  const geometry = createMapGeometry(layout, data.securities, palette.theme.gap, text);
  const values = createMapValues(data, getCapWeights(data.securities), metric);
  return {
    data,
    values,
    geometry,
    coloring: colorMap(geometry, values, text),
    palette,
    painter: text.painter,
  };
}

/** Returns the change of the index, or of the zoomed group. */
export function getSceneChange(
  { data, values, geometry }: MapScene,
  returns: MarketReturns,
): number | null {
  const { zoomPath, memberIndexes } = geometry.layout;
  return zoomPath.length > 0
    ? getGroupChange(values.caps, values.changes, memberIndexes)
    : returns.indexChangePct[data.timeFrame];
}
