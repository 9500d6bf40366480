import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SheetTextField } from '@/components/ui/SheetTextField';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { AlertDirection } from '@/lib/alerts/alert';
import { getDistancePct, listQuickPicks } from '@/lib/alerts/target';
import type { Snapshot } from '@/lib/api/types';
import { formatPriceInput, parseDecimalInput } from '@/lib/format/decimalInput';

const MAX_INPUT_LENGTH = 18;

interface TargetFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  direction: AlertDirection;
  currency: string;
  snapshot: Snapshot | undefined;
  error: string | undefined;
}

/** The target price in the user's locale, with quick picks relative to the current price. */
export function TargetField(props: TargetFieldProps): ReactElement {
  const { text, onChangeText, direction, currency, snapshot, error } = props;
  const { t } = useTranslation();
  const { decimalSeparator, formatChange, formatPercent, formatPrice } = useFormatter();
  const isLargeText = useIsLargeText();
  const price = snapshot?.price ?? null;
  const target = parseDecimalInput(text, decimalSeparator);
  const toInputText = (value: number): string =>
    formatPriceInput(value, currency, decimalSeparator);

  const [signBefore = '', signAfter = ''] = formatPrice(1, currency).split(/[\d.,]+/);
  const distance = price && target && !error && (
    <Text isNumeric className="px-1 text-sm text-secondary">
      {t('alerts.status.away', { distance: formatPercent(getDistancePct(target, price), 1) })}
    </Text>
  );

  return (
    <View className="gap-3">
      <SheetTextField
        label={t('alerts.setup.target', { currency: (signBefore + signAfter).trim() })}
        size="large"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={props.onSubmit}
        placeholder={toInputText(0)}
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        selectTextOnFocus
        error={error}
        prefix={
          signBefore ? (
            <Text aria-hidden className="font-bold text-2xl">
              {signBefore}
            </Text>
          ) : null
        }
        suffix={distance && !isLargeText ? distance : null}
      />
      {distance && isLargeText ? distance : null}
      {snapshot && (
        <View
          role="radiogroup"
          aria-label={t('alerts.setup.quickPicks')}
          className="flex-row flex-wrap gap-x-2 gap-y-3"
        >
          {listQuickPicks(direction, snapshot).map(({ changePct, target: pick }) => (
            <Chip
              key={changePct}
              label={
                changePct === null
                  ? t(`alerts.setup.yearExtreme.${direction}`)
                  : formatChange(changePct, 0)
              }
              isSelected={text === toInputText(pick)}
              onPress={() => onChangeText(toInputText(pick))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
