import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { HistoryYear } from '@/lib/history/types';

import { openYear } from './navigation';
import { APPROXIMATE_MARK, PERCENT_DIGITS, useHistoryText } from './useHistoryText';
import { ValueBar } from './ValueBar';

const FULL_BAR_PCT = 50;

export function YearRow({ year }: { year: HistoryYear }): ReactElement {
  const { describeYear } = useHistoryText();
  const isLargeText = useIsLargeText();
  const share = Math.abs(year.returnPct) / FULL_BAR_PCT;
  const isRise = year.returnPct >= 0;

  return (
    <Touchable
      feedback="highlight"
      aria-label={describeYear(year)}
      onPress={() => openYear(year.year)}
      className="min-h-11 flex-row items-center justify-between gap-3 px-3.5 py-2"
    >
      <Text isNumeric className="min-w-11 font-bold">
        {year.year}
      </Text>
      {!isLargeText && (
        <View className="flex-1 flex-row">
          <View className="flex-1 items-end">
            {!isRise && <ValueBar share={share} className="bg-down-fill" />}
          </View>
          <View className="flex-1">
            {isRise && <ValueBar share={share} className="bg-up-fill" />}
          </View>
        </View>
      )}
      <View className="min-w-[116px] flex-row items-center justify-end gap-1.5">
        {year.isApproximate && <Text className="text-secondary">{APPROXIMATE_MARK}</Text>}
        <ChangePill changePct={year.returnPct} fractionDigits={PERCENT_DIGITS} />
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </View>
    </Touchable>
  );
}
