import type { WidgetTaskHandler } from 'react-native-android-widget';

import type { ApiConnection } from '@/lib/api/client';
import { flushStores, loadStores } from '@/store/persistedStores';
import { unassignPreset } from '@/store/widgets';

import { loadWidgetDocument } from '../loadWidgetDocument';
import { hasSameOptions } from '../preset';
import { createAndroidWidget } from './createAndroidWidget';
import { getWidgetDimensions, getWidgetPreset } from './placedWidget';

/** Android runs the handler without any screen when a widget is added, updated, resized or removed. */
export function createTaskHandler(connection: ApiConnection): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    await loadStores();
    if (widgetAction === 'WIDGET_DELETED') {
      unassignPreset(widgetInfo.widgetId);
      await flushStores();
      return;
    }
    // The cache is drawn first, because a request can take 10 s and a new widget is blank.
    for (const policy of ['cacheOnly', 'refresh'] as const) {
      const preset = getWidgetPreset(widgetInfo);
      const dimensions = [getWidgetDimensions(widgetInfo)];
      const document = await loadWidgetDocument(connection, preset, dimensions, policy);
      // The configuration screen can assign another preset during the request.
      if (!hasSameOptions(getWidgetPreset(widgetInfo), preset)) return;
      renderWidget(createAndroidWidget(document, widgetInfo));
    }
  };
}
