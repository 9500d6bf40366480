import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/hooks/useApi';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import { useServices } from '@/services/ServicesProvider';
import { useEntitlement } from '@/store/entitlement';
import { useWatchlists } from '@/store/watchlists';
import type { WidgetDimensions } from '@/widgets/dimensions';
import { createWidgetDocument } from '@/widgets/document/createWidgetDocument';
import { getSupporterUntil } from '@/widgets/document/locks';
import { drawWidget } from '@/widgets/drawing/drawWidget';
import type { WidgetDrawing } from '@/widgets/drawing/shapes';
import { loadWidgetData } from '@/widgets/loadWidgetData';
import { findWatchlist, OPTIONS_BY_KIND, type WidgetPreset } from '@/widgets/preset';

interface Preview {
  /** Null while the data loads. */
  drawing: WidgetDrawing | null;
  /** Whether the request failed and nothing is cached. */
  hasFailed: boolean;
  retry: () => void;
}

export function usePreviewDrawing(
  preset: WidgetPreset,
  { size, width, height }: WidgetDimensions,
): Preview {
  const api = useApi();
  const { apiUrl } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const { mode, colorScheme, themeId } = useTheme();
  const supporterUntil = useEntitlement(getSupporterUntil);
  const watchlist = useWatchlists(({ watchlists }) => findWatchlist(preset, watchlists));
  const symbols = watchlist?.symbols ?? [];
  const options = OPTIONS_BY_KIND[preset.kind].map((option) => preset[option]);

  const { data, refetch } = useQuery({
    queryKey: ['widgetData', preset.kind, options, symbols],
    queryFn: async ({ client, queryKey }) => {
      const cachedData = await loadWidgetData({ api, preset, symbols, policy: 'cacheOnly' });
      if (cachedData) client.setQueryData(queryKey, cachedData);
      return loadWidgetData({ api, preset, symbols, policy: 'refresh' });
    },
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const drawing = useMemo(() => {
    if (data === undefined) return null;
    const document = createWidgetDocument({
      preset,
      watchlist,
      data,
      dimensions: [{ size, width, height }],
      apiUrl,
      locale: formatter,
      appearance: mode,
      colorScheme,
      themeId,
      supporterUntil,
    });
    return drawWidget(document, { mode, formatter, now });
  }, [
    preset,
    watchlist,
    data,
    size,
    width,
    height,
    apiUrl,
    formatter,
    mode,
    colorScheme,
    themeId,
    supporterUntil,
    now,
  ]);

  const needsData = preset.kind !== 'watchlist' || symbols.length > 0;
  return { drawing, hasFailed: needsData && data === null, retry: () => void refetch() };
}
