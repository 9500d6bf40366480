import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/services/ServicesProvider';
import { syncWatchlists, useSyncSettings } from '@/store/sync';
import { useWatchlists } from '@/store/watchlists';

/** Syncs on opening the app, and after each change on this device or another. */
export function useWatchlistSync(): void {
  const { syncStore } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!syncStore || !isAppActive) return undefined;
    const sync = (): void => void syncWatchlists(syncStore);
    sync();
    const cleanUps = [
      syncStore.onChange(sync),
      useWatchlists.subscribe(sync),
      useSyncSettings.subscribe(sync),
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }, [syncStore, isAppActive]);
}
