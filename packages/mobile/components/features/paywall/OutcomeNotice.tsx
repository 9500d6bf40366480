import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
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
  const notice = isShown
    ? { ...NOTICE_STYLES[outcome], message: t(`paywall.messages.${outcome}`) }
    : null;
  useAnnouncement(notice?.message);
  return notice && <Notice {...notice} />;
}
