import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import { getI18n } from '@/i18n/getI18n';
import type { Services } from '@/services/Services';
import { useWatchlists } from '@/store/watchlists';
import { useWidgets } from '@/store/widgets';

import { getPresetName } from './document/createStrings';
import type { LoadPolicy } from './loadThroughCache';
import { loadWidgetDocument } from './loadWidgetDocument';
import { findWatchlist } from './preset';

type WidgetServices = Pick<Services, 'apiUrl' | 'fetch' | 'widgetHost'>;

let lastRefresh = Promise.resolve();
/** A rewrite stops when this changes, so that it cannot undo the write made before a suspension. */
let suspensionCount = 0;

function updateHost(services: WidgetServices, policy: LoadPolicy): Promise<void> {
  const { t } = getI18n(getCurrentLocale().language);
  const { watchlists } = useWatchlists.getState();
  const suspensionCountAtStart = suspensionCount;
  return services.widgetHost.updateWidgets({
    presets: useWidgets.getState().presets.map((preset) => ({
      ...preset,
      name: getPresetName(t, preset, findWatchlist(preset, watchlists)),
    })),
    async loadDocument(preset, dimensions) {
      const document = await loadWidgetDocument(services, preset, dimensions, policy);
      if (suspensionCount !== suspensionCountAtStart) {
        throw new Error(`A later rewrite superseded the document of presetId=${preset.id}`);
      }
      return document;
    },
  });
}

/**
 * Rewrites every widget. Refreshes run in order, so that a slow one cannot overwrite a later one.
 * Never rejects: after a failure the widgets keep their content until the next refresh.
 */
export function refreshWidgets(services: WidgetServices): Promise<void> {
  lastRefresh = lastRefresh.then(() => updateHost(services, 'refresh')).catch(() => undefined);
  return lastRefresh;
}

/** Rewrites every widget from the cache first, since the system can suspend the app mid-request. */
export async function refreshWidgetsBeforeSuspension(services: WidgetServices): Promise<void> {
  suspensionCount += 1;
  await updateHost(services, 'cacheOnly').catch(() => undefined);
  await refreshWidgets(services);
}
