import { ticks } from 'd3-array';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineChart } from '@/components/shared/chart/LineChart';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { alignAtPeak, getChangeOnDay, getHorizonInDays } from '@/lib/history/comparison';
import { formatDrawdownYears } from '@/lib/history/drawdowns';
import type { Drawdown, History } from '@/lib/history/types';

import { PERCENT_DIGITS } from './useHistoryText';

interface ComparisonChartProps {
  drawdown: Drawdown;
  highlighted: Drawdown;
  history: History;
}

export function ComparisonChart({
  drawdown,
  highlighted,
  history,
}: ComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatChange, formatNumber } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const content = useMemo(() => {
    const maxX = getHorizonInDays(drawdown, history);
    const createOverlay = (other: Drawdown, color: string, strokeWidth: number) => ({
      id: other.peakDate,
      points: alignAtPeak(other, history, maxX),
      color,
      strokeWidth,
    });
    const overlays = [
      ...history.drawdowns
        .filter((other) => other !== drawdown && other !== highlighted)
        .map((other) => createOverlay(other, colors.borderStrong, 1)),
      createOverlay(highlighted, colors.warning, 1.5),
    ];
    const points = alignAtPeak(drawdown, history, maxX);
    const minY = Math.min(
      ...[points, ...overlays.map((overlay) => overlay.points)].flat().map(({ y }) => y),
    );
    return {
      maxX,
      points,
      overlays,
      xLabels: ticks(0, maxX, 4).map((value) => ({ value, text: formatNumber(value) })),
      yLabels: ticks(minY, 0, 3).map((value) => ({ value, text: formatChange(value, 0) })),
    };
  }, [drawdown, highlighted, history, colors, formatChange, formatNumber]);

  const lines = [
    { item: drawdown, color: colors.accentText },
    { item: highlighted, color: colors.warning },
  ];
  const getDay = (index: number) => content.points[index]?.x ?? 0;
  const describeDay = (index: number) =>
    t('history.compare.day', { day: formatNumber(getDay(index)) });

  /** Describes the change of `item` on the day at `index`, or its depth when `index` is null. */
  function describeLine(item: Drawdown, index: number | null): string {
    const changePct =
      index === null ? item.drawdownPct : getChangeOnDay(item, history, getDay(index));
    return `${formatDrawdownYears(item)}  ${formatChange(changePct, PERCENT_DIGITS)}`;
  }

  return (
    <View className="gap-2 px-2 py-3" testID="comparison-chart">
      <View className="px-1.5">
        {lines.map(({ item, color }) => (
          <View key={color} className="flex-row items-center gap-1.5">
            <View className="h-1 w-3 rounded-full" style={{ backgroundColor: color }} />
            <Text isNumeric className="font-semibold text-sm">
              {describeLine(item, selectedIndex)}
            </Text>
          </View>
        ))}
        <Text isNumeric className="text-xs text-muted">
          {selectedIndex === null ? t('history.compare.hint') : describeDay(selectedIndex)}
        </Text>
      </View>
      <LineChart
        {...content}
        color={colors.accentText}
        baseline={0}
        hasArea={false}
        height={220}
        summary={t('history.compare.summary', { name: formatDrawdownYears(drawdown) })}
        describePoint={(index) =>
          [describeDay(index), ...lines.map(({ item }) => describeLine(item, index))].join(', ')
        }
        onSelectionChange={setSelectedIndex}
      />
    </View>
  );
}
