import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatDrawdownYears } from '@/lib/history/drawdowns';
import type { Drawdown, History } from '@/lib/history/types';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { openDrawdown } from './navigation';
import { PERCENT_DIGITS, useHistoryText } from './useHistoryText';

interface DrawdownRowProps {
  drawdown: Drawdown;
  history: History;
}

export function DrawdownRow({ drawdown, history }: DrawdownRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { describeDrawdown, getDrawdownName } = useHistoryText();
  const isLargeText = useIsLargeText();
  const years = formatDrawdownYears(drawdown);
  const name = getDrawdownName(drawdown, history);
  const { peakDate, troughDate, recoveryDate } = drawdown;
  const dates = [
    { label: t('history.drawdown.peak'), date: peakDate },
    {
      label: t(recoveryDate ? 'history.drawdown.trough' : 'history.drawdown.lowestClose'),
      date: troughDate,
    },
    { label: t('history.drawdown.recovery'), date: recoveryDate },
  ];

  return (
    <Touchable
      feedback="highlight"
      aria-label={`${years}, ${name}. ${describeDrawdown(drawdown)}`}
      onPress={() => openDrawdown(drawdown)}
      className="gap-2 px-3.5 py-3"
    >
      <View className={isLargeText ? 'items-start gap-1' : 'flex-row items-center gap-1.5'}>
        <View className={isLargeText ? undefined : 'flex-1'}>
          <Text className="font-bold">{years}</Text>
          <Text className="text-sm text-secondary">{name}</Text>
        </View>
        <ChangePill changePct={drawdown.drawdownPct} fractionDigits={PERCENT_DIGITS} />
        {!isLargeText && <Icon icon={ChevronRight} size={16} color="secondary" />}
      </View>
      <View className={isLargeText ? 'gap-1' : 'flex-row gap-2'}>
        {dates.map(({ label, date }) => (
          <View key={label} className={isLargeText ? undefined : 'flex-1'}>
            <Text className="text-xs text-muted">{label}</Text>
            <Text className={mergeClassNames('font-medium text-xs', !date && 'text-warning')}>
              {date ? formatCalendarDate(date) : t('history.drawdown.notRecovered')}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
