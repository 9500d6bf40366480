import {
  Circle,
  DashPathEffect,
  Line as SkiaLine,
  LinearGradient,
  Rect,
  vec,
} from '@shopify/react-native-skia';
import { extent } from 'd3-array';
import { memo, type ReactElement, useMemo } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';

import { useTheme } from '@/hooks/useTheme';

import type { ChartContent, ChartScales } from './types';

const LINE_WIDTH = 2;
const MARKER_RADIUS = 4.5;
const Y_KEYS: 'y'[] = ['y'];
const HIDDEN_AXES = { lineWidth: 0, tickCount: 0 };
const AXIS_OPTIONS = {
  linear: HIDDEN_AXES,
  log: { ...HIDDEN_AXES, axisScales: { yAxisScale: 'log' } },
} as const;
const CURSOR_PADDING = { top: 6, bottom: 6, left: 6, right: 6 };
const MARKER_LABEL_PADDING = { top: 24, bottom: 24 };
const Y_LABEL_PADDING = { left: 48 };

interface ChartCanvasProps extends ChartContent {
  width: number;
  height: number;
  onScalesChange: (scales: ChartScales) => void;
}

/** Draws everything but text and the cursor. Memoized, so scrubbing does not redraw it. */
export const ChartCanvas = memo(function ChartCanvas({
  points,
  color,
  baseline,
  yScaleType = 'linear',
  hasArea = true,
  maxX,
  yLabels,
  markers,
  bands,
  overlays,
  width,
  height,
  onScalesChange,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const data = useMemo(() => points.map(({ x, y }) => ({ x, y })), [points]);
  const domain = useMemo(() => {
    const allPoints = [points, ...(overlays ?? []).map((overlay) => overlay.points)].flat();
    const [minX = 0, lastX = 0] = extent(points, ({ x }) => x);
    const [minY = 0, maxY = 0] = extent([baseline, ...allPoints.map(({ y }) => y)], (y) => y);
    return { x: [minX, maxX ?? lastX] as [number, number], y: [minY, maxY] as [number, number] };
  }, [points, overlays, baseline, maxX]);

  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={Y_KEYS}
      domain={domain}
      padding={{
        ...CURSOR_PADDING,
        ...(markers && MARKER_LABEL_PADDING),
        ...(yLabels && Y_LABEL_PADDING),
      }}
      axisOptions={AXIS_OPTIONS[yScaleType]}
      explicitSize={{ width, height }}
      onScaleChange={(x, y) => onScalesChange({ x, y })}
      // The chart clips its children to the plot, which would cut lines and dots at the edges.
      renderOutside={({ points: plotted, xScale, yScale, chartBounds: { top, left, right } }) => (
        <>
          {bands?.map(({ startX, endX, color: bandColor }) => (
            <Rect
              key={startX}
              x={xScale(startX)}
              y={0}
              width={Math.max(1.5, xScale(endX) - xScale(startX))}
              height={height}
              color={bandColor}
              opacity={0.22}
            />
          ))}
          {yLabels?.map(({ value }) => (
            <SkiaLine
              key={value}
              p1={vec(left, yScale(value))}
              p2={vec(right, yScale(value))}
              color={colors.border}
            />
          ))}
          {hasArea && (
            <Area points={plotted.y} y0={height} opacity={0.25}>
              <LinearGradient
                start={vec(0, top)}
                end={vec(0, height)}
                colors={[color, `${color}00`]}
              />
            </Area>
          )}
          {baseline !== undefined && (
            <SkiaLine
              p1={vec(left, yScale(baseline))}
              p2={vec(right, yScale(baseline))}
              color={colors.muted}
              strokeWidth={1}
            >
              <DashPathEffect intervals={[3, 4]} />
            </SkiaLine>
          )}
          {overlays?.map((overlay) => (
            <Line
              key={overlay.id}
              points={overlay.points.map(({ x, y }) => ({
                x: xScale(x),
                y: yScale(y),
                xValue: x,
                yValue: y,
              }))}
              color={overlay.color}
              strokeWidth={overlay.strokeWidth}
              strokeJoin="round"
            />
          ))}
          <Line
            points={plotted.y}
            color={color}
            strokeWidth={LINE_WIDTH}
            strokeJoin="round"
            strokeCap="round"
          />
          {markers?.map(({ index, color: markerColor, label }) => (
            <Circle
              key={label}
              cx={plotted.y[index]?.x ?? 0}
              cy={plotted.y[index]?.y ?? 0}
              r={MARKER_RADIUS}
              color={markerColor}
            />
          ))}
        </>
      )}
    >
      {() => null}
    </CartesianChart>
  );
});
