import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import { LABEL_HEIGHT } from './ChartLabel';
import { ChartLabels } from './ChartLabels';
import { getAdjacentIndex } from './selection';
import type { AxisLabel, ChartContent, ChartScales } from './types';
import { useScrubGesture } from './useScrubGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps extends ChartContent {
  /** The height of the plot. Labels of the x axis add a row below it. */
  height: number;
  xLabels?: readonly AxisLabel[];
  /** What a screen reader says of the whole chart. */
  summary: string;
  /** Returns what a screen reader says of one point. */
  describePoint: (index: number) => string;
  /** Receives the index of the point under the finger, and null on release. */
  onSelectionChange: (index: number | null) => void;
}

/** A line chart that is scrubbed by touch, or stepped through with a screen reader. */
export function LineChart({
  height,
  xLabels,
  summary,
  describePoint,
  onSelectionChange,
  ...content
}: LineChartProps): ReactElement {
  const { points, markers } = content;
  const [width, setWidth] = useState(0);
  const [scales, setScales] = useState<ChartScales>();
  const [steppedIndex, setSteppedIndex] = useState(0);
  const accessibleIndex = Math.min(steppedIndex, points.length - 1);
  const cursorIndex = useSharedValue<number | null>(null);

  const { xPositions, yPositions } = useMemo(
    () => ({
      xPositions: points.map(({ x }) => scales?.x(x) ?? 0),
      yPositions: points.map(({ y }) => scales?.y(y) ?? 0),
    }),
    [points, scales],
  );
  const snapIndexes = useMemo(() => markers?.map(({ index }) => index) ?? [], [markers]);
  const scrubGesture = useScrubGesture({
    positions: xPositions,
    snapIndexes,
    cursorIndex,
    onSelectionChange,
  });

  function stepSelection({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const direction = actionName === 'increment' ? 1 : -1;
    setSteppedIndex(getAdjacentIndex(accessibleIndex, direction, points.length, snapIndexes));
  }

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={accessibleIndex}
        aria-valuetext={describePoint(accessibleIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: xLabels ? height + LABEL_HEIGHT : height }}
      >
        <View className="pointer-events-none" style={{ height }}>
          {width > 0 && (
            <ChartCanvas {...content} width={width} height={height} onScalesChange={setScales} />
          )}
        </View>
        {scales && (
          <ChartLabels
            {...content}
            xLabels={xLabels}
            scales={scales}
            width={width}
            height={height}
          />
        )}
        <ChartCursor
          index={cursorIndex}
          xPositions={xPositions}
          yPositions={yPositions}
          color={content.color}
          height={height}
        />
      </View>
    </GestureDetector>
  );
}
