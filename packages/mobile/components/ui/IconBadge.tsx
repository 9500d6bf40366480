import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

const SIZES = {
  small: {
    className: 'h-7 w-7 items-center justify-center rounded-pill bg-accent-tint',
    iconSize: 15,
  },
  medium: {
    className: 'h-11 w-11 items-center justify-center rounded-icon bg-accent-tint',
    iconSize: 22,
  },
  large: {
    className: 'h-[72px] w-[72px] items-center justify-center rounded-sheet bg-accent-tint',
    iconSize: 32,
  },
} as const;

interface IconBadgeProps {
  icon: LucideIcon;
  size?: keyof typeof SIZES;
}

export function IconBadge({ icon, size = 'small' }: IconBadgeProps): ReactElement {
  return (
    <View className={SIZES[size].className}>
      <Icon icon={icon} size={SIZES[size].iconSize} color="accentText" />
    </View>
  );
}
