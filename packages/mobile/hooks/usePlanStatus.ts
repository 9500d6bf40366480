import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/store/entitlement';

import { useFormatter } from './useFormatter';

interface PlanStatus {
  /** Such as "Yearly plan". */
  planName: string;
  /** Such as "Renews Jan 10, 2028". */
  renewal: string;
}

/** Describes the current subscription. Both texts are empty without one. */
export function usePlanStatus(): PlanStatus {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { plan, expiresAt, inTrial, willRenew } = useEntitlement();
  if (plan === null || expiresAt === null) return { planName: '', renewal: '' };

  const renewingKey = inTrial ? 'trial' : 'renews';
  const date = formatInstant(expiresAt, 'date');
  return {
    planName: t(`paywall.status.${plan}`),
    renewal: t(`paywall.status.${willRenew ? renewingKey : 'ends'}`, { date }),
  };
}
