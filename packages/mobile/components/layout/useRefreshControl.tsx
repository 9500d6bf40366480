import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Returns a list's `refreshControl`. Its indicator shows for a pull, not for a periodic refresh. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
