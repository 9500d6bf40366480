import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getTrend } from '@/lib/format/numbers';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

export const TREND_TEXT_CLASS_NAMES = {
  up: 'text-up',
  down: 'text-down',
  flat: 'text-secondary',
} as const;
const TREND_TINT_CLASS_NAMES = {
  up: 'bg-up-tint',
  down: 'bg-down-tint',
  flat: 'bg-surface-pressed',
} as const;

interface ChangePillProps {
  changePct: number | null;
  fractionDigits?: number;
}

export function ChangePill({ changePct, fractionDigits = 2 }: ChangePillProps): ReactElement {
  const { formatChange } = useFormatter();
  const trend = getTrend(changePct, fractionDigits);
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-pill px-1.5 py-px',
        TREND_TINT_CLASS_NAMES[trend],
      )}
    >
      {trend !== 'flat' && (
        <Icon icon={trend === 'up' ? TrendingUp : TrendingDown} size={12} color={trend} />
      )}
      <Text
        isNumeric
        className={mergeClassNames('font-semibold text-sm', TREND_TEXT_CLASS_NAMES[trend])}
      >
        {formatChange(changePct, fractionDigits)}
      </Text>
    </View>
  );
}
