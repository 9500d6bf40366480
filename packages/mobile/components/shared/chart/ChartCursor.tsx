import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const DOT_SIZE = 12;

interface ChartCursorProps {
  index: SharedValue<number | null>;
  xPositions: readonly number[];
  yPositions: readonly number[];
  color: string;
  height: number;
}

/** The rule and dot at the selected point. They move on the UI thread, without a render. */
export function ChartCursor({
  index,
  xPositions,
  yPositions,
  color,
  height,
}: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const ruleStyle = useAnimatedStyle(() => ({
    opacity: index.get() === null ? 0 : 1,
    transform: [{ translateX: xPositions[index.get() ?? 0] ?? 0 }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: yPositions[index.get() ?? 0] ?? 0 }],
  }));

  return (
    <Animated.View style={[styles.rule, { height, backgroundColor: colors.muted }, ruleStyle]}>
      <Animated.View
        style={[styles.dot, { backgroundColor: color, borderColor: colors.surface }, dotStyle]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, left: -0.5, width: 1, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
