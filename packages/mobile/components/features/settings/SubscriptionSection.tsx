import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBillingRequests } from '@/hooks/useBillingRequests';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/services/ServicesProvider';
import { showToast } from '@/store/toast';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isSupporter } = usePermissions();
  const { activeRequest, restore, manageSubscription } = useBillingRequests((outcome) =>
    showToast({ message: t(`paywall.messages.${outcome}`) }),
  );
  return (
    <>
      <SectionTitle>{t('settings.sections.subscription')}</SectionTitle>
      <Card isDivided>
        {isSupporter && (
          <ListRow icon={CreditCard} title={t('paywall.manage')} onPress={manageSubscription} />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('paywall.restore')}
          subtitle={billing.isAvailable ? undefined : t('paywall.unavailable.title')}
          value={activeRequest ? t('common.loading') : undefined}
          onPress={billing.isAvailable ? restore : undefined}
        />
      </Card>
    </>
  );
}
