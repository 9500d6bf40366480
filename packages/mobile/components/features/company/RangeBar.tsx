import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface RangeBarProps {
  low: number;
  high: number;
  price: number;
  currency: string;
}

/** The 52-week range, with a dot at the price. */
export function RangeBar({ low, high, price, currency }: RangeBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const fraction = high > low ? Math.min(1, Math.max(0, (price - low) / (high - low))) : 0.5;
  return (
    <View accessible className="gap-1 px-3.5 pb-3 pt-2.5">
      <Text className="text-sm text-secondary">{t('company.range52')}</Text>
      <View className="flex-row items-center gap-3">
        <Text isNumeric maxFontSizeMultiplier={1.5} className="font-bold text-sm">
          {formatPrice(low, currency)}
        </Text>
        <View className="h-1 flex-1 justify-center rounded-full bg-border-strong">
          <View
            testID="range-marker"
            className="absolute -ml-1.5 h-3 w-3 rounded-full bg-accent-text"
            style={{ left: `${fraction * 100}%` }}
          />
        </View>
        <Text isNumeric maxFontSizeMultiplier={1.5} className="font-bold text-sm">
          {formatPrice(high, currency)}
        </Text>
      </View>
    </View>
  );
}
