import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartLabel } from './ChartLabel';
import type { AxisLabel, ChartContent, ChartScales } from './types';

const LABEL_GAP = 4;
const MARKER_GAP = 7;
const ANCHORS = {
  above: { x: 0.5, y: 1 },
  aboveLeft: { x: 1, y: 1 },
  below: { x: 0.5, y: 0 },
  left: { x: 1, y: 0.5 },
};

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
}: ChartLabelsProps): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0" aria-hidden>
      {xLabels?.map(({ value, text }) => (
        <ChartLabel
          key={value}
          text={text}
          x={scales.x(value)}
          y={height + LABEL_GAP}
          anchor={ANCHORS.below}
          chartWidth={width}
          className="text-muted"
        />
      ))}
      {yLabels?.map(({ value, text }) => (
        <ChartLabel
          key={value}
          text={text}
          x={scales.x(points[0]?.x ?? 0) - LABEL_GAP}
          y={scales.y(value)}
          anchor={ANCHORS.left}
          chartWidth={width}
          className="text-muted"
        />
      ))}
      {markers?.map(({ index, label, labelPosition }) => {
        const point = points[index];
        return (
          point && (
            <ChartLabel
              key={label}
              text={label}
              x={scales.x(point.x)}
              y={scales.y(point.y) + (labelPosition === 'below' ? MARKER_GAP : -MARKER_GAP)}
              anchor={ANCHORS[labelPosition]}
              chartWidth={width}
              className="font-bold"
            />
          )
        );
      })}
    </View>
  );
}
