import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_GRADIENT } from '@/lib/theme/tokens';

/** The background of a widget's preview. */
export function Wallpaper({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="items-center overflow-hidden rounded-sheet py-5">
      <LinearGradient colors={ACCENT_GRADIENT} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
