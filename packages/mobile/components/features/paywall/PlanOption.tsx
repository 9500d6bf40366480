import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import type { Product } from '@/services/Billing';

interface PlanOptionProps {
  product: Product;
  /** Shown when positive. */
  savingsPct: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product,
  savingsPct,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { planId, displayPrice, trialDays } = product;
  const highlights = [
    trialDays !== null && t('paywall.plans.trial', { days: trialDays }),
    savingsPct > 0 && t('paywall.plans.savings', { percent: formatPercent(savingsPct, 0) }),
  ].filter(Boolean);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-[60px] flex-row items-center gap-3 rounded-button border-[1.5px] bg-surface px-3.5 py-2',
        isSelected ? 'border-accent-text' : 'border-border',
      )}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'muted'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text className="font-semibold text-md">{t(`paywall.plans.${planId}`)}</Text>
          <Text className="text-secondary">
            <Text className="font-bold">{displayPrice}</Text> {t(`paywall.periods.${planId}`)}
          </Text>
        </View>
        {highlights.length > 0 && (
          <Text className="font-medium text-sm text-success">{highlights.join(' · ')}</Text>
        )}
      </View>
    </Touchable>
  );
}
