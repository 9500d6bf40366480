import '@/lib/api/messageEventPolyfill';

import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { z } from 'zod';

import type { MarketId } from '@/lib/api/types';
import { MARKET_IDS } from '@/lib/market/constants';
import { parseJson } from '@/lib/storage/parseJson';
import { getInstallId } from '@/services/installId';
import { useServices } from '@/services/ServicesProvider';

import { useIsAppActive } from './useIsAppActive';
import { getMarketQueryKey } from './useMarketData';
import type { SnapshotSet } from './useSnapshots';

const MAX_RECONNECTION_DELAY_MS = 60_000;

const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('market'), marketId: z.enum(MARKET_IDS) }),
  z.object({ type: z.literal('notification') }),
]);

const notificationListeners = new Set<() => void>();

/** Calls `listener` when the server announces a notification. Returns its clean-up function. */
export function subscribeToNotificationEvents(listener: () => void): () => void {
  notificationListeners.add(listener);
  return () => notificationListeners.delete(listener);
}

function invalidateMarket(client: QueryClient, marketId: MarketId): void {
  const options = { cancelRefetch: false };
  void client.invalidateQueries({ queryKey: getMarketQueryKey(marketId) }, options);
  void client.invalidateQueries({ queryKey: ['movers', marketId] }, options);
  for (const [queryKey, data] of client.getQueriesData<SnapshotSet>({ queryKey: ['snapshots'] })) {
    if (data?.snapshots.some(({ marketIds }) => marketIds.includes(marketId))) {
      void client.invalidateQueries({ queryKey }, options);
    }
  }
}

/** Keeps the connection to `WS /events` open while the app is in the foreground. */
export function useLiveEvents(): void {
  const { apiUrl, WebSocket, secureStorage } = useServices();
  const client = useQueryClient();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return undefined;
    const socket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, [], {
      WebSocket,
      maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
    });
    socket.onopen = () => {
      getInstallId(secureStorage)
        .then((installId) => socket.send(JSON.stringify({ installId })))
        // Without the id the connection still announces market data.
        .catch(() => undefined);
    };
    socket.onmessage = ({ data }) => {
      const event = liveEventSchema.safeParse(parseJson(String(data))).data;
      if (event?.type === 'market') invalidateMarket(client, event.marketId);
      if (event?.type === 'notification') notificationListeners.forEach((listener) => listener());
    };
    return () => socket.close();
  }, [apiUrl, WebSocket, secureStorage, client, isAppActive]);
}
