import type { LucideIcon } from 'lucide-react-native';
import { Children, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { IconBadge } from './IconBadge';
import { Text } from './Text';

type CardProps = ComponentProps<typeof View> & {
  /** Draws a line between each two children. */
  isDivided?: boolean;
};

export function Card({ className, isDivided, children, ...props }: CardProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-border bg-surface',
        className,
      )}
      {...props}
    >
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <View
              key={(child as ReactElement).key}
              className={index > 0 ? 'border-t border-border' : undefined}
            >
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

interface CardHeaderProps {
  icon: LucideIcon;
  title: string;
  /** Shown at the trailing edge, or under the title when both do not fit. */
  children?: ReactNode;
}

export function CardHeader({ icon, title, children }: CardHeaderProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 px-3.5 py-2">
      <IconBadge icon={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" className="shrink font-bold text-sm">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
