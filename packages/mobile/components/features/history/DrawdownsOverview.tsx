import { median } from 'd3-array';
import Activity from 'lucide-react-native/icons/activity';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays } from '@/lib/history/calendarDates';
import { getLastClose } from '@/lib/history/closes';
import { getChangePct } from '@/lib/history/comparison';
import { findCurrentDrawdown, getLengthInDays } from '@/lib/history/drawdowns';
import type { Drawdown, History } from '@/lib/history/types';

import { openComparison } from './navigation';
import { StatisticsRow } from './StatisticsRow';
import { PERCENT_DIGITS, useHistoryText } from './useHistoryText';

function CurrentDrawdownCard({
  drawdown,
  history,
}: {
  drawdown: Drawdown;
  history: History;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { formatPct } = useHistoryText();
  const lastClose = getLastClose(history.closes);
  const changePct = getChangePct(drawdown.peakClose, lastClose.value);

  return (
    <Card isDivided>
      <CardHeader icon={Activity} title={t('history.drawdown.current')}>
        <ChangePill changePct={changePct} fractionDigits={PERCENT_DIGITS} />
      </CardHeader>
      <View className="gap-3 p-3.5">
        <Text className="text-sm text-secondary">
          {t('history.drawdown.currentLevel', {
            change: formatPct(changePct),
            date: formatCalendarDate(lastClose.date),
            gain: formatPct(getChangePct(lastClose.value, drawdown.peakClose)),
          })}
        </Text>
        <Button
          variant="outline"
          size="medium"
          label={t('history.compare.action')}
          onPress={() => openComparison(drawdown)}
        />
      </View>
    </Card>
  );
}

/** The current drawdown, if there is one, and what a typical one looks like. */
export function DrawdownsOverview({ history }: { history: History }): ReactElement {
  const { t } = useTranslation();
  const { formatPct, formatDuration } = useHistoryText();
  const current = findCurrentDrawdown(history);
  // The depth and length of an unrecovered drawdown are not final.
  const recovered = history.drawdowns.filter(({ recoveryDate }) => recoveryDate !== null);
  const medianDays = median(recovered, (drawdown) => getLengthInDays(drawdown, history)) ?? 0;
  const { date: referenceDate } = getLastClose(history.closes);

  return (
    <>
      {current && <CurrentDrawdownCard drawdown={current} history={history} />}
      <Card isDivided>
        <CardHeader icon={TrendingDown} title={t('history.drawdown.overview')} />
        <StatisticsRow
          items={[
            {
              label: t('history.drawdown.total', { year: history.years[0]?.year }),
              value: String(history.drawdowns.length),
            },
            {
              label: t('history.drawdown.medianDepth'),
              value: formatPct(median(recovered, ({ drawdownPct }) => drawdownPct) ?? 0),
              className: 'text-down',
            },
            {
              label: t('history.drawdown.medianLength'),
              value: formatDuration(addDays(referenceDate, -medianDays), referenceDate),
            },
          ]}
        />
      </Card>
    </>
  );
}
