import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

const PULSE_DURATION_MS = 900;

/** Pulses its `SkeletonBlock` children together, and reads as "Loading". */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames('rounded-pill bg-skeleton', className)} />;
}
