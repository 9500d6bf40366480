import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  /** Fills the icon with the accent color. `label` states the difference. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isActive,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={2}
      className={mergeClassNames(
        'h-10 w-10 items-center justify-center rounded-icon border',
        isActive ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
        isDisabled && 'opacity-50',
      )}
    >
      <Icon icon={icon} color={isActive ? 'accentText' : 'primary'} isFilled={isActive} />
    </Touchable>
  );
}
