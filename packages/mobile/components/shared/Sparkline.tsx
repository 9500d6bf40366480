import { extent } from 'd3-array';
import { type ReactElement, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { PriceSeries } from '@/lib/api/types';
import { getTrend } from '@/lib/format/numbers';

export const TREND_FILL_COLORS = { up: 'upFill', down: 'downFill', flat: 'muted' } as const;
const STROKE_WIDTH = 1.5;

interface SparklineProps {
  series: PriceSeries | undefined;
  changePct: number | null;
  width: number;
  height: number;
  /** Draws a dashed line at the price that the change is measured from. */
  showsBaseline?: boolean;
}

/** A small chart for list cells. It is SVG because a Skia canvas per cell costs a GPU surface. */
export function Sparkline({
  series,
  changePct,
  width,
  height,
  showsBaseline,
}: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const prices = series?.prices ?? [];
  if (prices.length < 2) return <Svg aria-hidden width={width} height={height} />;

  const color = colors[TREND_FILL_COLORS[getTrend(changePct)]];
  const baseline = showsBaseline ? (series?.baseline ?? null) : null;
  const [minimum = 0, maximum = 0] = extent(baseline === null ? prices : [...prices, baseline]);
  const getY = (price: number): number =>
    maximum === minimum
      ? height / 2
      : STROKE_WIDTH + ((maximum - price) / (maximum - minimum)) * (height - 2 * STROKE_WIDTH);
  const points = prices.map(
    (price, index) =>
      `${((index / (prices.length - 1)) * width).toFixed(1)},${getY(price).toFixed(1)}`,
  );
  const linePath = `M${points.join('L')}`;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
      {baseline !== null && (
        <Line
          x1={0}
          x2={width}
          y1={getY(baseline)}
          y2={getY(baseline)}
          stroke={colors.muted}
          strokeDasharray="2 3"
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
