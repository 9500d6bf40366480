import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

/** Below this window width, at the default text size, a name does not fit in a third of a row. */
const THREE_COLUMN_WIDTH = 360;

interface PictureOptionProps {
  name: string;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One choice in a wrapping row of themes or icons. */
export function PictureOption({
  name,
  isSelected,
  isLocked,
  onPress,
  children,
}: PictureOptionProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className={width / fontScale >= THREE_COLUMN_WIDTH ? 'w-1/3 p-1' : 'w-1/2 p-1'}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={isLocked ? t('common.lockedOption', { name }) : name}
        onPress={onPress}
        className={mergeClassNames(
          'grow gap-1.5 rounded-button border-[1.5px] bg-surface p-1.5',
          isSelected ? 'border-accent-text' : 'border-border',
        )}
      >
        <View className={isLocked ? 'opacity-80' : 'opacity-100'}>{children}</View>
        <View className="flex-row items-center justify-center gap-1">
          <Text
            className={mergeClassNames(
              'shrink text-center font-semibold text-sm',
              isLocked && 'text-secondary',
            )}
          >
            {name}
          </Text>
          {isLocked && <Icon icon={Lock} size={12} color="muted" />}
        </View>
      </Touchable>
    </View>
  );
}
