import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isLocked?: boolean;
  /** Shown before the check mark, or on the title's line when the row is narrow. */
  children?: ReactNode;
}

/** One choice in a sheet. */
export function OptionRow(props: OptionRowProps): ReactElement {
  const { title, subtitle, isSelected, onPress, role = 'radio', isLocked, children } = props;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isCheckbox = role === 'checkbox';
  return (
    <Touchable
      feedback="highlight"
      role={role}
      aria-checked={isSelected}
      aria-label={isLocked ? t('common.lockedOption', { name: title }) : undefined}
      onPress={onPress}
      className={mergeClassNames(
        '-mx-1 min-h-12 flex-row items-center gap-3 rounded-icon px-3 py-2',
        isSelected && !isCheckbox && 'bg-accent-tint',
      )}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text className={mergeClassNames('shrink font-semibold', isLocked && 'text-muted')}>
            {title}
          </Text>
          {isNarrow && children}
        </View>
        {subtitle ? <Text className="text-sm text-secondary">{subtitle}</Text> : null}
      </View>
      {!isNarrow && children}
      <View
        className={mergeClassNames(
          'h-6 w-6 items-center justify-center rounded-pill',
          isCheckbox && !isLocked && (isSelected ? 'bg-accent' : 'border-[1.5px] border-muted'),
        )}
      >
        {isLocked && <Icon icon={Lock} size={16} color="muted" />}
        {!isLocked && isSelected && (
          <Icon icon={Check} size={18} color={isCheckbox ? 'onAccent' : 'accentText'} />
        )}
      </View>
    </Touchable>
  );
}
