import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Breadth } from '@/lib/market/statistics';

const SEGMENTS = [
  {
    name: 'advancing',
    countField: 'advancerCount',
    text: 'font-semibold text-sm text-up',
    bar: 'min-w-1.5 rounded-full bg-up-fill',
  },
  {
    name: 'unchanged',
    countField: 'unchangedCount',
    text: 'font-medium text-sm text-secondary',
    bar: 'min-w-1.5 rounded-full bg-muted',
  },
  {
    name: 'declining',
    countField: 'declinerCount',
    text: 'font-semibold text-sm text-down',
    bar: 'min-w-1.5 rounded-full bg-down-fill',
  },
] as const;

export function BreadthBar({ breadth }: { breadth: Breadth }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View accessible className="gap-1.5 px-1 pb-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {SEGMENTS.map(({ name, countField, text }) => (
          <Text key={name} className={text}>
            {t(`map.breadth.${name}`, { total: formatNumber(breadth[countField]) })}
          </Text>
        ))}
      </View>
      <View className="h-1.5 flex-row gap-0.5">
        {SEGMENTS.filter(({ countField }) => breadth[countField] > 0).map(
          ({ name, countField, bar }) => (
            <View key={name} className={bar} style={{ flex: breadth[countField] }} />
          ),
        )}
      </View>
    </View>
  );
}
