import { View } from 'react-native';

import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import type { AxisLabel, ChartContent, ChartScales } from './types';

const LABEL_GAP = 5;

interface ChartLabelsProps extends Pick<ChartContent, 'points' | 'yLabels' | 'markers'> {
  xLabels?: readonly AxisLabel[];
  scales: ChartScales;
  width: number;
  height: number;
}

export function ChartLabels({
  points,
  xLabels,
  yLabels,
  markers,
  scales,
  width,
  height,
}: ChartLabelsProps) {
  return (
    <View className="pointer-events-none absolute inset-0" aria-hidden>
      {xLabels?.map(({ value, text }) => (
        <ChartLabel
          key={value}
          text={text}
          centerX={scales.x(value)}
          top={height + LABEL_GAP}
          chartWidth={width}
          className="text-muted"
        />
      ))}
      {yLabels?.map(({ value, text }) => (
        <ChartLabel
          key={value}
          text={text}
          centerX={0}
          top={scales.y(value)}
          chartWidth={width}
          className="pl-1.5 text-muted"
        />
      ))}
      {markers?.map(({ index, label, labelPosition }) => {
        const point = points[index];
        const offset = labelPosition === 'above' ? -LABEL_HEIGHT - LABEL_GAP : LABEL_GAP;
        return (
          point && (
            <ChartLabel
              key={label}
              text={label}
              centerX={scales.x(point.x)}
              top={scales.y(point.y) + offset}
              chartWidth={width}
              className="font-bold"
            />
          )
        );
      })}
    </View>
  );
}
