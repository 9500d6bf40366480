import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from './LocaleProvider';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LocaleProvider>
          <QueryProvider>
            <ThemeProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <ToastHost />
            </ThemeProvider>
          </QueryProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
