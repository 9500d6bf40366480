import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import type { ColorMode } from '@/lib/theme/tokens';

export function createWidgetInfo(overrides: Partial<WidgetInfo> = {}): WidgetInfo {
  const screenInfo = { screenWidthDp: 412, screenHeightDp: 915, density: 2, densityDpi: 320 };
  return {
    widgetName: 'MarketMapWidget',
    widgetId: 7,
    width: 360,
    height: 200,
    screenInfo,
    ...overrides,
  };
}

interface RootProps {
  accessibilityLabel: string;
  clickActionData: { uri: string };
  children: [ReactElement<{ svg: string }>, unknown];
}

export interface DrawnWidget {
  label: string;
  link: string;
  svg: string;
}

/** Reads what was passed to `renderWidget`. */
export function readDrawnWidget(
  widget: WidgetRepresentation,
  mode: ColorMode = 'light',
): DrawnWidget {
  const { props } = (widget as Record<ColorMode, ReactElement<RootProps>>)[mode];
  return {
    label: props.accessibilityLabel,
    link: props.clickActionData.uri,
    svg: props.children[0].props.svg,
  };
}
