import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// The library's own parts speak English labels to screen readers. A sheet's close button serves them.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border border-b-0 border-border bg-surface"
      style={style}
    />
  );
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  );
}
