import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { StoredAlert } from '@/lib/alerts/alert';
import type { Snapshot } from '@/lib/api/types';
import { getSecurityLabels } from '@/lib/market/securityNames';

import { AlertForm } from './AlertForm';

interface AlertSheetProps {
  isOpen: boolean;
  onClose: () => void;
  security: Pick<Snapshot, 'symbol' | 'currency'>;
  /** The alert to edit. Without it the sheet creates one. */
  alert?: StoredAlert;
  /** Shown under the form. */
  children?: ReactNode;
}

export function AlertSheet(props: AlertSheetProps): ReactElement {
  const { isOpen, onClose, security, alert, children } = props;
  const { t } = useTranslation();
  const { language, formatPrice } = useFormatter();
  const query = useSnapshots([security.symbol], '1D');
  const snapshot = query.data?.snapshots.find(({ symbol }) => symbol === security.symbol);
  const name = snapshot ? getSecurityLabels(snapshot, language).title : security.symbol;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={alert ? t('alerts.setup.editTitle') : t('alerts.setup.title')}
      subtitle={
        snapshot?.price
          ? t('alerts.setup.price', { name, price: formatPrice(snapshot.price, snapshot.currency) })
          : name
      }
    >
      <AlertForm
        key={alert?.id ?? security.symbol}
        security={security}
        alert={alert}
        snapshot={snapshot}
        fetchedAt={query.dataUpdatedAt}
        onClose={onClose}
      />
      {children}
    </Sheet>
  );
}
