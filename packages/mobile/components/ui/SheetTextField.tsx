import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '@/lib/theme/tokens';

import { Text } from './Text';

type SheetTextFieldProps = ComponentProps<typeof BottomSheetTextInput> & {
  label: string;
  error?: string;
  size?: 'medium' | 'large';
  /** Shown inside the field, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
};

/** A labeled text field that keeps its sheet above the keyboard. */
export function SheetTextField({
  label,
  error,
  size = 'medium',
  prefix,
  suffix,
  ...props
}: SheetTextFieldProps): ReactElement {
  const { colors, mode } = useTheme();
  const isLarge = size === 'large';
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text aria-hidden className="px-1 font-medium text-sm text-secondary">
        {label}
      </Text>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-1 rounded-button border px-4',
          error ? 'border-danger' : 'border-accent-text',
        )}
      >
        {prefix}
        <BottomSheetTextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={mode}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accentText}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: isLarge ? 54 : 48,
            color: colors.primary,
            fontFamily: isLarge ? FONT_FAMILIES.bold : FONT_FAMILIES.medium,
            fontSize: TEXT_SIZES[isLarge ? '2xl' : 'md'].fontSize,
          }}
          {...props}
        />
        {suffix}
      </View>
      {error ? (
        <Text role="alert" className="px-1 text-sm text-danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
