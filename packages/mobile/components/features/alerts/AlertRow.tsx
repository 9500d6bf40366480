import type { TFunction } from 'i18next';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { type AlertState, getAlertState, type StoredAlert } from '@/lib/alerts/alert';
import { getDistancePct, hasPassedTarget } from '@/lib/alerts/target';
import type { Formatter } from '@/lib/format/formatter';
import { deleteAlert, rearmAlert, undoAlertDeletion } from '@/store/alerts';
import { showToast } from '@/store/toast';

const STATUS_CLASS_NAMES = {
  active: 'text-sm font-semibold text-success',
  triggered: 'text-sm font-semibold text-accent-text',
  disabled: 'text-sm font-semibold text-secondary',
  pending: 'text-sm font-semibold text-warning',
  refused: 'text-sm font-semibold text-danger',
} as const;
type AlertStatus = keyof typeof STATUS_CLASS_NAMES;

function getStatus({ uploadStatus }: StoredAlert, state: AlertState): AlertStatus {
  return state === 'active' && uploadStatus !== 'uploaded' ? uploadStatus : state;
}

function describeDetail(
  alert: StoredAlert,
  status: AlertStatus,
  price: number | null,
  t: TFunction,
  { formatInstant, formatPercent, formatPrice }: Formatter,
): string | null {
  if (alert.triggeredAt !== null) {
    const time = formatInstant(alert.triggeredAt, 'monthDayTime');
    return `${formatPrice(alert.triggeredPrice, alert.currency)} · ${time}`;
  }
  if (status === 'refused') return t('alerts.status.refusedHint');
  if (status !== 'active' || price === null) return null;
  return hasPassedTarget(alert.direction, alert.target, price)
    ? t('alerts.status.awaitsCrossing')
    : t('alerts.status.away', { distance: formatPercent(getDistancePct(alert.target, price), 1) });
}

interface AlertRowProps {
  alert: StoredAlert;
  price: number | null;
  onEdit: () => void;
}

export function AlertRow({ alert, price, onEdit }: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canUseAlerts } = usePermissions();
  const runIfAllowed = usePlanGate();
  const status = getStatus(alert, getAlertState(alert, canUseAlerts));
  const detail = describeDetail(alert, status, price, t, formatter);
  const target = formatter.formatPrice(alert.target, alert.currency);
  const title = t(`alerts.row.${alert.direction}`, { target });
  const name = `${alert.symbol}, ${title}`;

  function deleteWithUndo(): void {
    deleteAlert(alert.id);
    showToast({
      message: t('alerts.row.deleted'),
      action: { label: t('common.undo'), onPress: () => undoAlertDeletion(alert) },
    });
  }

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Touchable
          feedback="highlight"
          accessibilityHint={t('alerts.setup.editTitle')}
          onPress={() => runIfAllowed(canUseAlerts, 'alerts', onEdit)}
          className="min-h-[58px] flex-1 flex-row items-center gap-2.5 py-2 pl-3.5"
        >
          <View className="w-10 items-center">
            <Icon
              icon={alert.direction === 'above' ? ArrowUpRight : ArrowDownRight}
              color="secondary"
            />
          </View>
          <View className="flex-1">
            <Text isNumeric className="font-semibold">
              {title}
            </Text>
            <Text className="text-sm text-secondary">
              <Text className={STATUS_CLASS_NAMES[status]}>{t(`alerts.status.${status}`)}</Text>
              {detail && ` · ${detail}`}
            </Text>
          </View>
        </Touchable>
        <Touchable
          aria-label={t('alerts.row.deleteLabel', { name })}
          onPress={deleteWithUndo}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={Trash2} size={18} color="secondary" />
        </Touchable>
      </View>
      {status === 'triggered' && (
        <View className="items-start pb-3 pl-16 pr-3.5">
          <Chip
            icon={RotateCcw}
            label={t('alerts.row.rearm')}
            aria-label={t('alerts.row.rearmLabel', { name })}
            isLocked={!canUseAlerts}
            onPress={() => runIfAllowed(canUseAlerts, 'alerts', () => rearmAlert(alert))}
          />
        </View>
      )}
    </View>
  );
}
