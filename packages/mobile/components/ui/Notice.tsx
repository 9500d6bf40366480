import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  warning: {
    container: 'border-warning-border bg-warning-tint',
    text: 'text-warning',
    color: 'warning',
  },
  danger: { container: 'border-danger-tint bg-danger-tint', text: 'text-danger', color: 'danger' },
  info: {
    container: 'border-accent-tint bg-accent-tint',
    text: 'text-accent-text',
    color: 'accentText',
  },
} as const;

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** An inline message. */
export function Notice({ icon, message, tone = 'warning', action }: NoticeProps): ReactElement {
  const style = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      className={mergeClassNames('flex-row gap-2.5 rounded-icon border p-3', style.container)}
    >
      <Icon icon={icon} size={17} color={style.color} />
      <View className="flex-1 items-start gap-0.5">
        <Text className={mergeClassNames('font-medium text-sm', style.text)}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={13}>
            <Text className={mergeClassNames('font-semibold text-sm underline', style.text)}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
