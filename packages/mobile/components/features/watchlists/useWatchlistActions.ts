import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { getCurrentPermissions, usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { type LimitDecision, WATCHLIST_LIMITS } from '@/lib/plan/limits';
import type { Watchlist } from '@/lib/watchlists/watchlist';
import { showToast } from '@/store/toast';
import {
  addSymbol,
  deleteWatchlist,
  getSymbolCount,
  removeSymbol,
  restoreWatchlist,
  useWatchlists,
} from '@/store/watchlists';

interface WatchlistActions {
  isReadOnly: (watchlist: Watchlist) => boolean;
  runIfEditable: (watchlist: Watchlist, action: () => void) => void;
  runIfListFits: (action: () => void) => void;
  toggleSymbol: (watchlist: Watchlist, symbol: string) => void;
  removeSymbolWithUndo: (watchlist: Watchlist, symbol: string) => void;
  deleteWithUndo: (watchlist: Watchlist) => void;
}

/** The edits that the user's plan limits. A refused one opens the Paywall or shows "Limit reached". */
export function useWatchlistActions(): WatchlistActions {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const runIfAllowed = usePlanGate();
  const watchlists = useWatchlists((state) => state.watchlists);

  function runWithinLimit(
    decision: LimitDecision,
    feature: 'watchlists' | 'watchlistSize',
    action: () => void,
  ): void {
    if (decision === 'limitReached') {
      showToast({ message: t(`watchlists.limitReached.${feature}`, WATCHLIST_LIMITS.supporter) });
    } else {
      runIfAllowed(decision === 'allowed', feature, action);
    }
  }

  function isReadOnly(watchlist: Watchlist): boolean {
    return !permissions.canEditWatchlist(watchlists.findIndex(({ id }) => id === watchlist.id));
  }

  function runIfEditable(watchlist: Watchlist, action: () => void): void {
    const refusal = permissions.isSupporter ? 'limitReached' : 'requiresSupporter';
    runWithinLimit(isReadOnly(watchlist) ? refusal : 'allowed', 'watchlists', action);
  }

  function addSymbolIfFits(id: string, symbol: string, index?: number): void {
    // It also runs after a purchase or an Undo, when the plan and the list of this render are old.
    const decision = getCurrentPermissions().checkNewSymbol(getSymbolCount(id));
    if (decision === 'allowed') addSymbol(id, symbol, index);
    else runWithinLimit(decision, 'watchlistSize', () => addSymbolIfFits(id, symbol, index));
  }

  function toggleSymbol(watchlist: Watchlist, symbol: string): void {
    const { id, symbols } = watchlist;
    void selectionAsync();
    runIfEditable(watchlist, () => {
      if (symbols.includes(symbol)) removeSymbol(id, symbol);
      else addSymbolIfFits(id, symbol);
    });
  }

  /** A list may return to its earlier size even above the limit, but not grow past both. */
  function undoSymbolRemoval({ id, symbols }: Watchlist, symbol: string): void {
    const index = symbols.indexOf(symbol);
    if (getSymbolCount(id) < symbols.length) addSymbol(id, symbol, index);
    else addSymbolIfFits(id, symbol, index);
  }

  function removeSymbolWithUndo(watchlist: Watchlist, symbol: string): void {
    runIfEditable(watchlist, () => {
      removeSymbol(watchlist.id, symbol);
      showToast({
        message: t('watchlists.removed', { symbol }),
        action: { label: t('common.undo'), onPress: () => undoSymbolRemoval(watchlist, symbol) },
      });
    });
  }

  function deleteWithUndo(watchlist: Watchlist): void {
    deleteWatchlist(watchlist.id);
    showToast({
      message: t('watchlists.deleted', { name: watchlist.name }),
      action: { label: t('common.undo'), onPress: () => restoreWatchlist(watchlist) },
    });
  }

  return {
    isReadOnly,
    runIfEditable,
    runIfListFits: (action) =>
      runWithinLimit(permissions.checkNewWatchlist(watchlists.length), 'watchlists', action),
    toggleSymbol,
    removeSymbolWithUndo,
    deleteWithUndo,
  };
}
