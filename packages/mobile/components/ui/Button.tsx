import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { container: 'bg-accent', label: 'text-on-accent', color: 'onAccent' },
  outline: {
    container: 'border border-accent-text',
    label: 'text-accent-text',
    color: 'accentText',
  },
  secondary: {
    container: 'border border-border-strong bg-surface',
    label: 'text-primary',
    color: 'primary',
  },
  ghost: { container: '', label: 'text-accent-text', color: 'accentText' },
  danger: { container: 'bg-danger-tint', label: 'text-danger', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isDisabled,
    isBusy,
    className,
  } = props;
  const { colors } = useTheme();
  const style = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-button px-5 py-2',
        size === 'large' ? 'min-h-[50px]' : 'min-h-11',
        style.container,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[style.color]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={style.color} />}
      <Text
        className={mergeClassNames(
          'shrink text-center font-semibold',
          size === 'large' && 'text-md',
          style.label,
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}
