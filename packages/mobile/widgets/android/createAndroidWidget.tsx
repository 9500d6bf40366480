import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, type WidgetInfo } from 'react-native-android-widget';

import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import { getFormatter } from '@/lib/format/formatter';
import type { ColorMode } from '@/lib/theme/tokens';

import type { WidgetDocument } from '../document/types';
import { drawWidget } from '../drawing/drawWidget';
import type { WidgetDrawing } from '../drawing/shapes';
import { serializeSvg } from './serializeSvg';

const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;

function createElementTree(drawing: WidgetDrawing, pixelRatio: number): ReactElement {
  return (
    <OverlapWidget
      style={FULL_SIZE}
      accessibilityLabel={drawing.label}
      clickAction="OPEN_URI"
      clickActionData={{ uri: drawing.link }}
    >
      <SvgWidget style={FULL_SIZE} svg={serializeSvg(drawing, pixelRatio)} />
      {drawing.linkAreas.map(({ rect, link, label }) => (
        <FlexWidget
          key={link}
          style={{ marginLeft: rect.x, marginTop: rect.y, width: rect.width, height: rect.height }}
          accessibilityLabel={label}
          clickAction="OPEN_URI"
          clickActionData={{ uri: link }}
        />
      ))}
    </OverlapWidget>
  );
}

/** Returns the widget in both modes. The launcher shows the one that matches the system. */
export function createAndroidWidget(
  document: WidgetDocument,
  { screenInfo }: WidgetInfo,
): Record<ColorMode, ReactElement> {
  const formatter = getFormatter(getCurrentLocale());
  const createModeTree = (mode: ColorMode): ReactElement =>
    createElementTree(
      drawWidget(document, { mode, formatter, now: Date.now() }),
      screenInfo.density,
    );
  return { light: createModeTree('light'), dark: createModeTree('dark') };
}
