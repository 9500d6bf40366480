import { median } from 'd3-array';

import { getTrend, type Trend } from '@/lib/format/numbers';
import type { ColorMetric } from '@/lib/market/constants';
import type { MapData, NumberColumn } from '@/lib/market/mapData';
import { formatMetricValue, getMetricValues } from '@/lib/market/metrics';
import { getGroupChange } from '@/lib/market/statistics';
import { type ColorScale, createColorScale, getColorIndex } from '@/lib/theme/colorScale';
import type { FittedHeader } from '@/lib/treemap/fitHeader';
import { fitValue, type FittedTitle } from '@/lib/treemap/fitLabel';
import type { Group, Rect, Tile } from '@/lib/treemap/types';
import { isMergedTile } from '@/lib/treemap/zoom';

import { HEADER_SEPARATOR, type MapGeometry, type MapText } from './geometry';

/** A market's values of one metric at one time frame. */
export interface MapValues {
  metric: ColorMetric;
  caps: readonly number[];
  changes: NumberColumn;
  metricValues: NumberColumn;
  scale: ColorScale | null;
}

export interface TileLabel {
  rect: Rect;
  title: FittedTitle;
  value: { text: string; fontSize: number } | null;
  colorIndex: number;
}

export interface HeaderLabel extends FittedHeader {
  group: Group;
  change: { text: string; trend: Trend } | null;
}

/** Everything about a drawn map that depends on the time frame and the metric. */
export interface MapColoring {
  /** One for each tile of the layout. */
  colorIndexes: readonly number[];
  tileLabels: readonly TileLabel[];
  headerLabels: readonly HeaderLabel[];
}

/** `caps` is `getCapWeights(data.securities)`. */
export function createMapValues(
  data: MapData,
  caps: readonly number[],
  metric: ColorMetric,
): MapValues {
  const metricValues = getMetricValues(data, metric);
  return {
    metric,
    caps,
    changes: data.changes,
    metricValues,
    scale: createColorScale(metric, data.timeFrame, metricValues),
  };
}

/** An "N smaller" tile has its members' change as a group. */
export function getTileChange(tile: Tile, { caps, changes }: MapValues): number | null {
  return isMergedTile(tile)
    ? getGroupChange(caps, changes, tile.memberIndexes)
    : (changes[tile.memberIndexes[0]] ?? null);
}

/** For a metric other than change, an "N smaller" tile has its members' median. */
export function getTileValue(tile: Tile, values: MapValues): number | null {
  const { metric, metricValues } = values;
  if (!isMergedTile(tile)) return metricValues[tile.memberIndexes[0]] ?? null;
  if (metric === 'change') return getTileChange(tile, values);
  return median(tile.memberIndexes, (index) => metricValues[index]) ?? null;
}

export function colorMap(
  geometry: MapGeometry,
  values: MapValues,
  { formatter, painter: { measureText } }: MapText,
): MapColoring {
  const tileLabels: TileLabel[] = [];
  const colorIndexes = geometry.tiles.map(({ tile, labelRect, title }) => {
    const tileValue = getTileValue(tile, values);
    const colorIndex = getColorIndex(values.scale, tileValue);
    if (title) {
      const text = formatMetricValue(formatter, values.metric, tileValue);
      const fontSize = fitValue(text, title, labelRect, measureText);
      tileLabels.push({
        rect: labelRect,
        title,
        value: fontSize === null ? null : { text, fontSize },
        colorIndex,
      });
    }
    return colorIndex;
  });

  const headerLabels = geometry.headers.map(({ group, name, fontSize, remainingWidth }) => {
    const change = getGroupChange(values.caps, values.changes, group.memberIndexes);
    const text = HEADER_SEPARATOR + formatter.formatChange(change);
    const isShown = change !== null && measureText(text, 'header') <= remainingWidth;
    return { group, name, fontSize, change: isShown ? { text, trend: getTrend(change) } : null };
  });
  return { colorIndexes, tileLabels, headerLabels };
}
