import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { goBack } from './goBack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onClose,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-3 py-2">
      {onClose ? (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      )}
      <View className="flex-1 pl-1">
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className={subtitle ? 'font-bold text-md' : 'font-bold text-lg'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text numberOfLines={2} maxFontSizeMultiplier={1.5} className="text-sm text-secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
