import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

interface ScreenProps {
  children: ReactNode;
  /** Lifts the limit that keeps lines readable on a tablet. */
  isFullWidth?: boolean;
}

/** Keeps content clear of the status bar and of the notch in landscape. */
export function Screen({ children, isFullWidth }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={mergeClassNames('w-full flex-1', !isFullWidth && 'max-w-[760px]')}>
        {children}
      </View>
    </View>
  );
}
