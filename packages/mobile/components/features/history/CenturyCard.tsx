import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { downsampleCloses, getLastClose, type IndexClose, sliceCloses } from '@/lib/history/closes';
import type { History } from '@/lib/history/types';

import { ClosesChart } from './ClosesChart';
import { useHistoryText } from './useHistoryText';

const BUCKET_COUNT = 200;
const GRID_LEVELS = [10, 100, 1_000, 10_000];

/** The whole series on a log axis, with its bear markets shaded. */
export function CenturyCard({ history }: { history: History }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { describeClose, formatLevel, getDrawdownName } = useHistoryText();
  const [selectedClose, setSelectedClose] = useState<IndexClose>();

  const content = useMemo(() => {
    const { bearMarkets, closes } = history;
    return {
      closes: downsampleCloses(sliceCloses(closes, '', getLastClose(closes).date), BUCKET_COUNT),
      bands: bearMarkets.map(({ peakDate, troughDate }) => ({
        startX: Date.parse(peakDate),
        endX: Date.parse(troughDate),
        color: colors.downFill,
      })),
      yLabels: GRID_LEVELS.map((value) => ({ value, text: formatNumber(value) })),
    };
  }, [history, colors, formatNumber]);

  const year = history.years[0]?.year;
  const lastClose = getLastClose(history.closes);
  const selectedBearMarket = history.bearMarkets.find(
    ({ peakDate, troughDate }) =>
      selectedClose && peakDate <= selectedClose.date && selectedClose.date <= troughDate,
  );

  return (
    <Card isDivided>
      <CardHeader icon={ChartLine} title={t('history.century.title', { year })}>
        <Text className="shrink text-xs text-muted">{t('history.century.unit')}</Text>
      </CardHeader>
      <View className="gap-2 px-2 py-3">
        <View className="px-1.5">
          <Text isNumeric className="font-semibold text-sm">
            {describeClose(selectedClose ?? lastClose)}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-sm bg-down-fill opacity-40" />
            <Text className="flex-1 text-xs text-muted">
              {selectedBearMarket
                ? getDrawdownName(selectedBearMarket, history)
                : t('history.century.hint')}
            </Text>
          </View>
        </View>
        <ClosesChart
          {...content}
          color={colors.accentText}
          height={190}
          yScaleType="log"
          summary={t('history.century.summary', {
            year,
            start: formatLevel(content.closes[0]?.value ?? lastClose.value),
            end: formatLevel(lastClose.value),
            total: history.bearMarkets.length,
          })}
          onSelectionChange={setSelectedClose}
        />
      </View>
    </Card>
  );
}
