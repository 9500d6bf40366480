import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TREND_TEXT_CLASS_NAMES } from '@/components/shared/ChangePill';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getTrend } from '@/lib/format/numbers';
import type { IndexClose } from '@/lib/history/closes';
import { getChangePct } from '@/lib/history/comparison';

import { ClosesChart, type ClosesChartProps } from './ClosesChart';
import { APPROXIMATE_MARK, PERCENT_DIGITS, useHistoryText } from './useHistoryText';

interface DetailChartProps extends Pick<
  ClosesChartProps,
  'closes' | 'markers' | 'color' | 'summary'
> {
  /** The level that changes are measured from. */
  baseline: number;
  changePct: number;
  isApproximate?: boolean;
  caption: string;
}

/** A headline change above its chart. While the chart is scrubbed, it is that of the selected close. */
export function DetailChart({
  changePct,
  isApproximate,
  caption,
  ...chart
}: DetailChartProps): ReactElement {
  const { describeClose, formatPct } = useHistoryText();
  const [selectedClose, setSelectedClose] = useState<IndexClose>();
  const shownPct = selectedClose ? getChangePct(chart.baseline, selectedClose.value) : changePct;
  const trendClassName = TREND_TEXT_CLASS_NAMES[getTrend(shownPct, PERCENT_DIGITS)];

  return (
    <>
      <View accessible className="px-1">
        <Text isNumeric className={`font-extrabold text-4xl ${trendClassName}`}>
          {isApproximate ? `${APPROXIMATE_MARK} ${formatPct(shownPct)}` : formatPct(shownPct)}
        </Text>
        <View>
          {/* The caption keeps its space, so that the chart does not move under the finger. */}
          <Text className={`text-sm text-secondary ${selectedClose ? 'opacity-0' : ''}`}>
            {caption}
          </Text>
          {selectedClose && (
            <Text
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
              className="absolute inset-x-0 text-sm text-secondary"
            >
              {describeClose(selectedClose)}
            </Text>
          )}
        </View>
      </View>
      <Card className="px-2 pb-2 pt-3" testID="history-chart">
        <ClosesChart {...chart} height={250} onSelectionChange={setSelectedClose} />
      </Card>
    </>
  );
}
