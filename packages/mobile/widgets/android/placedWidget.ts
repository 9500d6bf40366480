import type { WidgetInfo } from 'react-native-android-widget';

import { findAssignedPreset } from '@/store/widgets';

import { classifyDimensions, getStandardDimensions, type WidgetDimensions } from '../dimensions';
import { androidProviders } from '../nativeNames.json';
import { WIDGET_KINDS, type WidgetPreset } from '../preset';

export function getWidgetPreset({ widgetName, widgetId }: WidgetInfo): WidgetPreset {
  const kind = WIDGET_KINDS.find((candidate) => androidProviders[candidate] === widgetName);
  if (!kind) throw new Error(`No widget kind has the provider widgetName=${widgetName}`);
  return findAssignedPreset(kind, widgetId);
}

/** A launcher reports a size of 0 until it has placed the widget. */
export function getWidgetDimensions({ width, height, screenInfo }: WidgetInfo): WidgetDimensions {
  const screen = { width: screenInfo.screenWidthDp, height: screenInfo.screenHeightDp };
  return width > 0 && height > 0
    ? classifyDimensions({ width, height })
    : getStandardDimensions('medium', screen);
}
