import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import { type ApiConnection, createApiClient } from '@/lib/api/client';
import { DEFAULT_THEME_ID, getPermissions } from '@/lib/plan/limits';
import { useEntitlement } from '@/store/entitlement';
import { useSettings } from '@/store/settings';
import { useWatchlists } from '@/store/watchlists';

import type { WidgetDimensions } from './dimensions';
import { createWidgetDocument, type WidgetContext } from './document/createWidgetDocument';
import { getLockTime, getSupporterUntil, isLockedAt } from './document/locks';
import type { WidgetDocument } from './document/types';
import type { LoadPolicy } from './loadThroughCache';
import { loadWidgetData } from './loadWidgetData';
import { findWatchlist, type WidgetPreset } from './preset';

function readContext(apiUrl: string): WidgetContext {
  const { appearance, colorScheme, themeId } = useSettings.getState();
  const supporterUntil = getSupporterUntil(useEntitlement.getState());
  const { canUseTheme } = getPermissions(supporterUntil > Date.now());
  return {
    apiUrl,
    locale: getCurrentLocale(),
    appearance,
    colorScheme,
    themeId: canUseTheme(themeId) ? themeId : DEFAULT_THEME_ID,
    supporterUntil,
  };
}

/**
 * Returns the document of `preset` under the current settings, lists and plan. The stores must be
 * loaded. It makes no request when every one of `dimensions` is locked.
 */
export async function loadWidgetDocument(
  connection: ApiConnection,
  preset: WidgetPreset,
  dimensions: readonly WidgetDimensions[],
  policy: LoadPolicy = 'refresh',
): Promise<WidgetDocument> {
  const watchlist = findWatchlist(preset, useWatchlists.getState().watchlists);
  const supporterUntil = getSupporterUntil(useEntitlement.getState());
  const isLocked =
    dimensions.length > 0 &&
    dimensions.every(({ size }) =>
      isLockedAt(getLockTime(preset, size, supporterUntil), Date.now()),
    );
  const api = createApiClient(connection);
  const data = isLocked
    ? null
    : await loadWidgetData({ api, preset, symbols: watchlist?.symbols ?? [], policy });
  const context = readContext(connection.apiUrl);
  const isLoading = policy === 'cacheOnly';
  return createWidgetDocument({ ...context, preset, watchlist, data, isLoading, dimensions });
}
