import { type ReactElement, useState } from 'react';

import { Text } from '@/components/ui/Text';

/** Labels sit at fixed positions and would overlap at the largest text sizes. */
const MAX_LABEL_FONT_SCALE = 1.3;
/** The line height of a label at `MAX_LABEL_FONT_SCALE`. */
export const LABEL_HEIGHT = 20;

interface ChartLabelProps {
  text: string;
  x: number;
  y: number;
  /** The share of the label's width that is left of `x`, and of its height that is above `y`. */
  anchor: { x: number; y: number };
  chartWidth: number;
  className: string;
}

/**
 * Text at a position, moved sideways where it would leave the chart. It is a native view because
 * Skia's text has no font fallback for CJK.
 */
export function ChartLabel({
  text,
  x,
  y,
  anchor,
  chartWidth,
  className,
}: ChartLabelProps): ReactElement {
  const [width, setWidth] = useState(0);
  const clampedX = Math.max(width * anchor.x, Math.min(x, chartWidth - width * (1 - anchor.x)));

  return (
    <Text
      className={`absolute left-0 text-xs ${className}`}
      // A translation, unlike `left`, does not narrow the space that the text is measured in.
      style={{
        top: y,
        transform: [
          { translateX: clampedX },
          { translateX: `${-100 * anchor.x}%` },
          { translateY: `${-100 * anchor.y}%` },
        ],
      }}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {text}
    </Text>
  );
}
