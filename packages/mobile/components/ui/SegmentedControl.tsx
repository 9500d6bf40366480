import { selectionAsync } from 'expo-haptics';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group that a screen reader speaks. */
  label: string;
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row flex-wrap rounded-button border border-border bg-surface p-[3px]"
    >
      {props.options.map(({ value, label, isLocked }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? t('common.lockedOption', { name: label }) : label}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => {
              void selectionAsync();
              props.onChange(value);
            }}
            className={mergeClassNames(
              'min-h-[34px] flex-row items-center justify-center gap-1 rounded-icon px-1.5 py-1',
              isLargeText ? 'grow px-3' : 'flex-1',
              isSelected && 'bg-accent',
            )}
          >
            <Text
              className={mergeClassNames(
                'shrink text-center font-semibold text-sm',
                isSelected ? 'text-on-accent' : 'text-secondary',
              )}
            >
              {label}
            </Text>
            {isLocked && <Icon icon={Lock} size={12} color={isSelected ? 'onAccent' : 'muted'} />}
          </Touchable>
        );
      })}
    </View>
  );
}
