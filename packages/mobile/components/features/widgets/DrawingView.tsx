import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path, Rect, Text, TSpan } from 'react-native-svg';

import { FONT_FAMILIES } from '@/lib/theme/tokens';
import {
  ICON_STROKE_WIDTH,
  type Shape,
  SUFFIX_GAP,
  type TextShape,
  type WidgetDrawing,
} from '@/widgets/drawing/shapes';

const SYSTEM_FONT_FAMILIES: Record<string, string> = Platform.select({
  ios: { monospaced: 'Menlo', serif: 'Georgia' },
  default: { monospaced: 'monospace', serif: 'serif' },
});

/** Each weight of the app's own font is a family of its own. */
function getFont(
  { fontWeight }: TextShape,
  fontDesign: string,
): { fontFamily: string; fontWeight?: number } {
  const fontFamily = SYSTEM_FONT_FAMILIES[fontDesign];
  if (fontFamily) return { fontFamily, fontWeight };
  return { fontFamily: fontWeight === 700 ? FONT_FAMILIES.bold : FONT_FAMILIES.medium };
}

function ShapeView({ shape, fontDesign }: { shape: Shape; fontDesign: string }): ReactElement {
  switch (shape.type) {
    case 'rect': {
      const { type: _type, radius, ...props } = shape;
      return <Rect {...props} rx={radius} />;
    }
    case 'text':
      return (
        <Text
          {...getFont(shape, fontDesign)}
          x={shape.x}
          y={shape.y}
          textAnchor={shape.anchor}
          fontSize={shape.fontSize}
          fill={shape.color}
        >
          {shape.text}
          {shape.suffix && (
            <TSpan dx={SUFFIX_GAP} fill={shape.suffix.color}>
              {shape.suffix.text}
            </TSpan>
          )}
        </Text>
      );
    case 'icon':
      return (
        <Path
          d={shape.path}
          transform={shape.transform}
          fill="none"
          stroke={shape.color}
          strokeWidth={ICON_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
  }
}

interface DrawingViewProps {
  drawing: WidgetDrawing;
  scale: number;
}

export function DrawingView({ drawing, scale }: DrawingViewProps): ReactElement {
  const { width, height, shapes, fontDesign } = drawing;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} fontDesign={fontDesign} />
      ))}
    </Svg>
  );
}
