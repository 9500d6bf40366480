import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: LucideIcon;
  /** Adds the chevron of a chip that opens a picker. */
  isPicker?: boolean;
  /** Given for a chip that is one of several choices. */
  isSelected?: boolean;
  isLocked?: boolean;
};

export function Chip({
  label,
  icon,
  isPicker,
  isSelected,
  isLocked,
  className,
  ...props
}: ChipProps): ReactElement {
  return (
    <Touchable
      hitSlop={{ top: 6, bottom: 6 }}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={mergeClassNames(
        'min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
        isPicker && 'gap-1 pr-2',
        isPicker && icon && 'pl-2.5',
        isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
        className,
      )}
      {...props}
    >
      {icon && <Icon icon={icon} size={14} color="secondary" />}
      <Text
        numberOfLines={1}
        className={mergeClassNames(
          'shrink font-semibold text-sm',
          isLocked && 'text-muted',
          isSelected && 'text-accent-text',
        )}
      >
        {label}
      </Text>
      {isLocked && <Icon icon={Lock} size={12} color="muted" />}
      {isPicker && <Icon icon={ChevronDown} size={14} color="secondary" />}
    </Touchable>
  );
}
