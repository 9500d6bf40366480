import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

/** A screen's line of controls. It scrolls when it is too long, and wraps under large text. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText)
    return <View className="flex-row flex-wrap gap-1.5 px-3 py-1.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-3 py-1.5"
    >
      {children}
    </ScrollView>
  );
}
