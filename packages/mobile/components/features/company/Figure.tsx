import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InfoLabel } from '@/components/ui/InfoLabel';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface FigureProps {
  label: string;
  value: string;
  /** Makes the label open a sheet with the figure's formula. */
  info?: { formula: string; explanation: string };
}

export function Figure({ label, value, info }: FigureProps): ReactElement {
  return (
    <View accessible={!info} className={useIsLargeText() ? undefined : 'flex-1'}>
      {info ? (
        <InfoLabel label={label} {...info} />
      ) : (
        <Text className="text-sm text-secondary">{label}</Text>
      )}
      <Text isNumeric className="font-bold text-md">
        {value}
      </Text>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={useIsLargeText() ? 'gap-3 px-3.5 py-2.5' : 'flex-row gap-3 px-3.5 py-2.5'}>
      {children}
    </View>
  );
}
