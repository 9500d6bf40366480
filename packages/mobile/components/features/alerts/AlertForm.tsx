import { randomUUID } from 'expo-crypto';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { MAX_ALERT_COUNT, type StoredAlert } from '@/lib/alerts/alert';
import { findTargetError } from '@/lib/alerts/target';
import type { Snapshot } from '@/lib/api/types';
import { formatPriceInput, parseDecimalInput } from '@/lib/format/decimalInput';
import { useServices } from '@/services/ServicesProvider';
import { saveAlert, useAlerts } from '@/store/alerts';
import { requestPushPermission, usePushPermission } from '@/store/pushPermission';
import { showToast } from '@/store/toast';

import { PermissionNotice } from './PermissionNotice';
import { TargetField } from './TargetField';

const DIRECTIONS = ['above', 'below'] as const;

interface AlertFormProps {
  security: Pick<Snapshot, 'symbol' | 'currency'>;
  /** The alert to edit. */
  alert: StoredAlert | undefined;
  snapshot: Snapshot | undefined;
  /** When `snapshot` was fetched, in milliseconds since the epoch. */
  fetchedAt: number;
  onClose: () => void;
}

export function AlertForm(props: AlertFormProps): ReactElement {
  const { security, alert, snapshot, fetchedAt, onClose } = props;
  const { symbol, currency } = security;
  const { t } = useTranslation();
  const { push } = useServices();
  const { decimalSeparator, formatPrice } = useFormatter();
  const [id] = useState(() => alert?.id ?? randomUUID());
  const [fields, setFields] = useState({
    direction: alert?.direction ?? 'above',
    text: alert ? formatPriceInput(alert.target, currency, decimalSeparator) : '',
  });
  const [outcome, setOutcome] = useState<'refused' | 'savedWithoutPermission' | null>(null);
  const isDenied = usePushPermission((permission) => permission === 'denied');
  const isOverLimit = useAlerts(
    ({ alerts }) => alerts.filter((other) => other.id !== id).length >= MAX_ALERT_COUNT,
  );

  const { direction, text } = fields;
  const price = snapshot?.price ?? null;
  const target = parseDecimalInput(text, decimalSeparator);
  const targetError = findTargetError(direction, target, price);
  const isSaved = outcome === 'savedWithoutPermission';

  function changeFields(changes: Partial<typeof fields>): void {
    setFields({ ...fields, ...changes });
    setOutcome(null);
  }

  async function save(): Promise<void> {
    if (target === null || targetError || isOverLimit) {
      setOutcome('refused');
      return;
    }
    const seenAt = new Date(fetchedAt).toISOString();
    const referenceQuote = price === null ? null : { price, seenAt };
    saveAlert({ id, symbol, currency, direction, target, referenceQuote });
    Keyboard.dismiss();
    if (await requestPushPermission(push)) {
      onClose();
      showToast({ message: t('alerts.setup.saved') });
    } else {
      setOutcome('savedWithoutPermission');
    }
  }

  function describeTargetError(): string | undefined {
    if (outcome !== 'refused' || !targetError) return undefined;
    return targetError === 'invalid'
      ? t('alerts.setup.invalid')
      : t(`alerts.setup.passed.${direction}`, { price: formatPrice(price, currency) });
  }

  return (
    <>
      <SegmentedControl
        label={t('alerts.setup.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`alerts.setup.${value}`) }))}
        value={direction}
        onChange={(value) => changeFields({ direction: value })}
      />
      <TargetField
        text={text}
        onChangeText={(value) => changeFields({ text: value })}
        onSubmit={() => void save()}
        direction={direction}
        currency={currency}
        snapshot={snapshot}
        error={describeTargetError()}
      />
      {isOverLimit && (
        <Notice icon={CircleAlert} message={t('alerts.setup.limit', { limit: MAX_ALERT_COUNT })} />
      )}
      {isSaved && <Notice tone="info" icon={CircleCheck} message={t('alerts.setup.saved')} />}
      {(isDenied || isSaved) && <PermissionNotice message={t('alerts.permission.alert')} />}
      <Button
        label={isSaved ? t('common.done') : t('alerts.setup.save')}
        onPress={isSaved ? onClose : () => void save()}
        isDisabled={isOverLimit}
      />
    </>
  );
}
