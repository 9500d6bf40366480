import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { BillingOutcome } from '@/hooks/useBillingRequests';

const NOTICE_STYLES = {
  pending: { icon: Clock, tone: 'warning' },
  cancelled: { icon: Info, tone: 'info' },
  failed: { icon: CircleAlert, tone: 'danger' },
  nothingToRestore: { icon: Info, tone: 'info' },
  restoreCancelled: { icon: Info, tone: 'info' },
  unreachable: { icon: CloudOff, tone: 'warning' },
} as const;

/** Shows nothing for a success, which closes the Paywall. */
export function OutcomeNotice({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const isShown = outcome !== null && outcome !== 'purchased' && outcome !== 'restored';

  // iOS has no live regions.
  useEffect(() => {
    if (isShown) AccessibilityInfo.announceForAccessibility(t(`paywall.messages.${outcome}`));
  }, [isShown, outcome, t]);

  return isShown ? (
    <Notice {...NOTICE_STYLES[outcome]} message={t(`paywall.messages.${outcome}`)} />
  ) : null;
}
