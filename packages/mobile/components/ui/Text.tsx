import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { MAX_FONT_SCALE } from '@/lib/theme/tokens';

const styles = StyleSheet.create({ tabularFigures: { fontVariant: ['tabular-nums'] } });

export type TextProps = ComponentProps<typeof NativeText> & {
  /** Gives digits one width, so that a changing or stacked number keeps its alignment. */
  isNumeric?: boolean;
};

export function Text({ className, style, isNumeric, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames('font-regular text-base text-primary', className)}
      style={[isNumeric && styles.tabularFigures, style]}
      {...props}
    />
  );
}
