import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling column of cards, which ends clear of the home indicator. */
export function ScreenScrollView({ children, onRefresh }: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      refreshControl={refreshControl}
    >
      <View className="grow gap-2.5 px-3" style={{ paddingBottom: bottom + 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}
