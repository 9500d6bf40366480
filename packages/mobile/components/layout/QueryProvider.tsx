import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';

const STALE_TIME_MS = 30_000;

// By default NetInfo on iOS requests a Google URL every minute. Only `isConnected` is read here.
configureNetInfo({ reachabilityShouldRun: () => false });

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A request that fails shows the cache at once; the next refresh is its retry.
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        // A deep comparison of thousands of rows costs more than the render that it saves.
        structuralSharing: false,
      },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  const isAppActive = useIsAppActive();

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(
    () => addNetworkListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );
  useEffect(() => () => client.clear(), [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
