import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TabHeaderProps {
  title: string;
  /** Controls at the trailing edge. They move under the title when both do not fit. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row flex-wrap items-center justify-between gap-2 py-2.5 pl-4 pr-3">
      <Text role="heading" maxFontSizeMultiplier={1.5} className="shrink font-extrabold text-2xl">
        {title}
      </Text>
      <View className="shrink flex-row flex-wrap items-center gap-2">{children}</View>
    </View>
  );
}
