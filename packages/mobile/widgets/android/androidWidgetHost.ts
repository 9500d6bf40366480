import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import type { WidgetHost } from '@/services/WidgetHost';

import { androidProviders } from '../nativeNames.json';
import { createAndroidWidget } from './createAndroidWidget';
import { getWidgetDimensions, getWidgetPreset } from './placedWidget';

/** Draws each widget that is on the Home Screen, at its actual size. */
export const androidWidgetHost: WidgetHost = {
  async updateWidgets({ loadDocument }) {
    const placedWidgets = await Promise.all(Object.values(androidProviders).map(getWidgetInfo));
    // `requestWidgetUpdate` resolves before it draws, so a background task could end too early.
    await Promise.all(
      placedWidgets.flat().map(({ widgetName, widgetId }) =>
        requestWidgetUpdateById({
          widgetName,
          widgetId,
          renderWidget: async (info) =>
            createAndroidWidget(
              await loadDocument(getWidgetPreset(info), [getWidgetDimensions(info)]),
              info,
            ),
        }),
      ),
    );
  },
};
