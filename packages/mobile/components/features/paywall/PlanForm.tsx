import type { TFunction } from 'i18next';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PlanId } from '@/lib/plan/entitlement';
import type { Product } from '@/services/Billing';

import { PlanOption } from './PlanOption';

const MONTHS_PER_YEAR = 12;

/** Returns how much less a year costs on the yearly plan, in whole percent, rounded down. */
function getYearlySavings(yearly?: Product, monthly?: Product): number {
  if (!yearly || !monthly) return 0;
  return Math.floor((1 - yearly.price / (monthly.price * MONTHS_PER_YEAR)) * 100);
}

function describePrice(t: TFunction, { planId, displayPrice, trialDays }: Product): string {
  const terms = t(`paywall.renewal.${planId}`, { price: displayPrice });
  return trialDays === null ? terms : t('paywall.renewal.afterTrial', { days: trialDays, terms });
}

interface PlanFormProps {
  products: Product[];
  /** Shown between the plans and the button. */
  notice: ReactNode;
  isBusy: boolean;
  isDisabled: boolean;
  onSubmit: (planId: PlanId) => void;
}

export function PlanForm({
  products,
  notice,
  isBusy,
  isDisabled,
  onSubmit,
}: PlanFormProps): ReactElement | null {
  const { t } = useTranslation();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const yearly = products.find(({ planId }) => planId === 'yearly');
  const monthly = products.find(({ planId }) => planId === 'monthly');
  const options = [yearly, monthly].filter((product) => product !== undefined);
  const selected = options.find(({ planId }) => planId === chosenPlanId) ?? options[0];
  if (!selected) return null;

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t('paywall.plans.label')} className="gap-2">
        {options.map((product) => (
          <PlanOption
            key={product.planId}
            product={product}
            savingsPct={product === yearly ? getYearlySavings(yearly, monthly) : 0}
            isSelected={product === selected}
            isDisabled={isBusy}
            onPress={() => setChosenPlanId(product.planId)}
          />
        ))}
      </View>
      {notice}
      <Button
        label={t(selected.trialDays === null ? 'paywall.subscribe' : 'paywall.startTrial')}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => onSubmit(selected.planId)}
      />
      <Text className="text-center text-sm text-secondary">{`${describePrice(t, selected)}\n${t('paywall.renewal.note')}`}</Text>
    </View>
  );
}
