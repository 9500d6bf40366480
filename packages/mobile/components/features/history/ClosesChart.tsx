import { type ComponentProps, type ReactElement, useMemo } from 'react';

import { LineChart } from '@/components/shared/chart/LineChart';
import type { ChartMarker } from '@/components/shared/chart/types';
import { useFormatter } from '@/hooks/useFormatter';
import type { IndexClose } from '@/lib/history/closes';
import { getTimeTicks } from '@/lib/history/timeAxis';

import { useHistoryText } from './useHistoryText';

export type CloseMarker = Omit<ChartMarker, 'index'> & { date: string };

export type ClosesChartProps = Pick<
  ComponentProps<typeof LineChart>,
  'color' | 'height' | 'summary' | 'baseline' | 'yScaleType' | 'yLabels' | 'bands'
> & {
  closes: readonly IndexClose[];
  markers?: readonly CloseMarker[];
  /** Receives the close under the finger, and undefined on release. */
  onSelectionChange: (close: IndexClose | undefined) => void;
};

/** A chart of index closes over time. Its x values are milliseconds since the epoch. */
export function ClosesChart({
  closes,
  markers,
  onSelectionChange,
  ...props
}: ClosesChartProps): ReactElement {
  const { formatCalendarDate } = useFormatter();
  const { describeClose } = useHistoryText();

  const { points, xLabels } = useMemo(() => {
    const times = getTimeTicks(closes[0]?.date ?? '', closes.at(-1)?.date ?? '');
    return {
      points: closes.map(({ date, value }) => ({ x: Date.parse(date), y: value })),
      xLabels: times.map((value) => {
        const date = new Date(value);
        // A bare year, since five of them with a CJK suffix overlap on a narrow phone.
        const text =
          date.getUTCMonth() === 0
            ? String(date.getUTCFullYear())
            : formatCalendarDate(value, 'month');
        return { value, text };
      }),
    };
  }, [closes, formatCalendarDate]);
  const indexedMarkers = useMemo(
    () =>
      markers?.map((marker) => ({
        ...marker,
        index: closes.findIndex(({ date }) => date === marker.date),
      })),
    [closes, markers],
  );

  return (
    <LineChart
      {...props}
      points={points}
      xLabels={xLabels}
      markers={indexedMarkers}
      describePoint={(index) => (closes[index] ? describeClose(closes[index]) : '')}
      onSelectionChange={(index) => onSelectionChange(index === null ? undefined : closes[index])}
    />
  );
}
