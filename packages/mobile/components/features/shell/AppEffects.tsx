import { useAlertSync } from '@/components/features/alerts/useAlertSync';
import { useEntitlementSync } from '@/components/features/paywall/useEntitlementSync';
import { useWatchlistSync } from '@/components/features/watchlists/useWatchlistSync';
import { useWidgetSync } from '@/components/features/widgets/useWidgetSync';
import { useLiveEvents } from '@/hooks/useLiveEvents';

import { useDismissSheetsOnLink } from './useDismissSheetsOnLink';

/** Runs the work that belongs to no screen. It is a leaf, so its state changes render nothing else. */
export function AppEffects(): null {
  useEntitlementSync();
  useAlertSync();
  useWatchlistSync();
  useWidgetSync();
  useLiveEvents();
  useDismissSheetsOnLink();
  return null;
}
