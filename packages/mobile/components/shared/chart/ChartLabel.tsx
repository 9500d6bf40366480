import { useState } from 'react';

import { Text } from '@/components/ui/Text';

/** Labels sit at fixed positions and would overlap at the largest text sizes. */
const MAX_LABEL_FONT_SCALE = 1.3;
/** The line height of a label at `MAX_LABEL_FONT_SCALE`. */
export const LABEL_HEIGHT = 20;

interface ChartLabelProps {
  text: string;
  centerX: number;
  top: number;
  chartWidth: number;
  className: string;
}

/**
 * Text centered on `centerX`, but inside the chart. It is a native view because Skia's text has no
 * font fallback for CJK.
 */
export function ChartLabel({ text, centerX, top, chartWidth, className }: ChartLabelProps) {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(centerX - width / 2, chartWidth - width));

  return (
    <Text
      className={`absolute left-0 text-xs ${className}`}
      // A translation, unlike `left`, does not narrow the space that the text is measured in.
      style={{ top, transform: [{ translateX: left }] }}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {text}
    </Text>
  );
}
