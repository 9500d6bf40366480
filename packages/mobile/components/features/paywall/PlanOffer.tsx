import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { type BillingOutcome, useBillingRequests } from '@/hooks/useBillingRequests';
import { useServices } from '@/services/ServicesProvider';

import { OutcomeNotice } from './OutcomeNotice';
import { PlanForm } from './PlanForm';

function PlansSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-2">
      <SkeletonBlock className="h-[60px] rounded-button" />
      <SkeletonBlock className="h-[60px] rounded-button" />
      <SkeletonBlock className="mt-1 h-[50px] rounded-button" />
      <SkeletonBlock className="mt-1 h-9 w-3/4 self-center" />
    </Skeleton>
  );
}

/** The store's plans, or their loading or error state, and the restore button. */
export function PlanOffer(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { activeRequest, purchase, restore } = useBillingRequests(setOutcome);
  // Eligibility for the trial changes with a purchase, so no visit reuses an earlier answer.
  const products = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, gcTime: 0 });
  const notice = <OutcomeNotice outcome={activeRequest ? null : outcome} />;

  return (
    <View className="gap-1">
      {products.isPending && <PlansSkeleton />}
      {products.data ? (
        <PlanForm
          products={products.data}
          notice={notice}
          isBusy={activeRequest === 'purchase'}
          isDisabled={activeRequest === 'restore'}
          onSubmit={purchase}
        />
      ) : (
        <View className="gap-3">
          <OutcomeNotice outcome={outcome ?? (products.isError ? 'unreachable' : null)} />
          {products.isError && (
            <Button label={t('common.retry')} onPress={() => void products.refetch()} />
          )}
        </View>
      )}
      <Button
        variant="ghost"
        size="medium"
        label={t('paywall.restore')}
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={restore}
      />
    </View>
  );
}
