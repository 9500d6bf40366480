import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import type { Rect } from '@/lib/treemap/types';

const HIGHLIGHT_OPACITY = 0.16;

interface PressHighlightProps {
  rect: SharedValue<Rect | null>;
  cornerRadius: number;
}

export function PressHighlight({ rect, cornerRadius }: PressHighlightProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, width = 0, height = 0 } = rect.get() ?? {};
    return { left: x, top: y, width, height };
  });
  const baseStyle = {
    position: 'absolute',
    pointerEvents: 'none',
    opacity: HIGHLIGHT_OPACITY,
    backgroundColor: colors.primary,
    borderRadius: cornerRadius,
  } as const;
  return <Animated.View style={[baseStyle, animatedStyle]} />;
}
