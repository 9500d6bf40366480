import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value?: string;
  /** Shown like `value`, such as a change pill. */
  badge?: ReactNode;
  /** Makes the row a button with a chevron, or with a lock when `isLocked`. */
  onPress?: () => void;
  isLocked?: boolean;
  /** A trailing control, such as a switch. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  badge,
  onPress,
  isLocked,
  children,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const valueText = value ? <Text className="shrink text-secondary">{value}</Text> : null;
  const content = (
    <>
      {icon && <IconBadge icon={icon} />}
      <View className="min-w-[35%] flex-1">
        <Text className="font-semibold">{title}</Text>
        {subtitle ? <Text className="text-sm text-secondary">{subtitle}</Text> : null}
        {isLargeText && valueText}
        {isLargeText && <View className="items-start">{badge}</View>}
      </View>
      {!isLargeText && valueText}
      {!isLargeText && badge}
      {children}
      {onPress && <Icon icon={isLocked ? Lock : ChevronRight} size={16} color="secondary" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      onPress={onPress}
      aria-label={isLocked ? t('common.lockedOption', { name: title }) : undefined}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
