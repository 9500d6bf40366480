import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

interface Statistic {
  label: string;
  value: string;
  className?: string;
}

/** Labeled figures side by side, or stacked under large text. */
export function StatisticsRow({ items }: { items: readonly Statistic[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={mergeClassNames('gap-3 px-3.5 py-3', !isLargeText && 'flex-row')}>
      {items.map(({ label, value, className }) => (
        <View key={label} accessible className={isLargeText ? undefined : 'flex-1 justify-between'}>
          <Text className="text-xs text-muted">{label}</Text>
          <Text isNumeric className={mergeClassNames('font-bold', className)}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
