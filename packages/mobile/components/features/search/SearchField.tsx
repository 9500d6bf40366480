import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALE } from '@/lib/theme/tokens';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, mode } = useTheme();
  return (
    <View className="flex-row items-center gap-2 rounded-button border border-accent-text bg-surface pl-3">
      <Icon icon={Search} size={18} color="secondary" />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={mode}
        selectionColor={colors.accentText}
        className="min-h-11 min-w-0 flex-1 py-1 font-medium text-[16px] text-primary placeholder:text-muted"
      />
      {text !== '' && (
        <Touchable
          aria-label={t('search.clear')}
          onPress={() => onChange('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={CircleX} size={18} color="muted" />
        </Touchable>
      )}
    </View>
  );
}
