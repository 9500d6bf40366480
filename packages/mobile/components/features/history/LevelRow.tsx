import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { useHistoryText } from './useHistoryText';

interface LevelRowProps {
  label: string;
  caption: string;
  level: number;
  /** The color of the point's marker in the chart. */
  color: string;
}

export function LevelRow({ label, caption, level, color }: LevelRowProps): ReactElement {
  const { formatLevel } = useHistoryText();
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-2.5 px-3.5 py-2">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text className="font-semibold">{label}</Text>
          <Text className="text-sm text-secondary">{caption}</Text>
        </View>
        <Text isNumeric className="font-bold">
          {formatLevel(level)}
        </Text>
      </View>
    </View>
  );
}
