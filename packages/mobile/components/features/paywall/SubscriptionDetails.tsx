import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/components/layout/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { type BillingOutcome, useBillingRequests } from '@/hooks/useBillingRequests';
import { usePlanStatus } from '@/hooks/usePlanStatus';

import { OutcomeNotice } from './OutcomeNotice';

export function SubscriptionDetails(): ReactElement {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { manageSubscription } = useBillingRequests(setOutcome);
  const { planName, renewal } = usePlanStatus();
  return (
    <View className="gap-2.5">
      <Card>
        <ListRow icon={Crown} title={planName} subtitle={renewal} />
      </Card>
      <OutcomeNotice outcome={outcome} />
      <Button label={t('common.done')} onPress={goBack} />
      <Button
        variant="ghost"
        size="medium"
        label={t('paywall.manage')}
        onPress={manageSubscription}
      />
    </View>
  );
}
