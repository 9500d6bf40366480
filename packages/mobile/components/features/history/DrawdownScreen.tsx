import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getLastClose } from '@/lib/history/closes';
import { findDrawdown, formatDrawdownYears, sliceDrawdown } from '@/lib/history/drawdowns';

import type { CloseMarker } from './ClosesChart';
import { DetailChart } from './DetailChart';
import { LevelRow } from './LevelRow';
import { MissingEntry } from './MissingEntry';
import { openComparison } from './navigation';
import { SourceCredit } from './SourceCredit';
import { useHistory } from './useHistory';
import { useHistoryText } from './useHistoryText';

export function DrawdownScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCalendarDate } = useFormatter();
  const { describeDrawdown, describeTiming, getDrawdownName } = useHistoryText();
  const { history, isPending } = useHistory();
  const drawdown = findDrawdown(history, useLocalSearchParams<{ peakDate: string }>().peakDate);
  if (!drawdown) return <MissingEntry isPending={isPending} />;

  const { peakDate, peakClose, troughDate, troughClose, recoveryDate, recoveryClose } = drawdown;
  const isRecovered = recoveryDate !== null && recoveryClose !== null;
  const lastClose = getLastClose(history.closes);
  const markers: (CloseMarker & { level: number })[] = [
    {
      label: t('history.drawdown.peak'),
      date: peakDate,
      level: peakClose,
      color: colors.primary,
      labelPosition: 'above',
    },
    {
      label: t(isRecovered ? 'history.drawdown.trough' : 'history.drawdown.lowestClose'),
      date: troughDate,
      level: troughClose,
      color: colors.downFill,
      labelPosition: 'below',
    },
  ];
  if (isRecovered) {
    markers.push({
      label: t('history.drawdown.recovered'),
      date: recoveryDate,
      level: recoveryClose,
      color: colors.upFill,
      labelPosition: 'aboveLeft',
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatDrawdownYears(drawdown)}
        subtitle={getDrawdownName(drawdown, history)}
      />
      <ScreenScrollView>
        <DetailChart
          closes={sliceDrawdown(drawdown, history)}
          markers={markers}
          color={colors.accentText}
          baseline={peakClose}
          changePct={drawdown.drawdownPct}
          caption={describeTiming(drawdown)}
          summary={describeDrawdown(drawdown)}
        />
        <Card isDivided>
          {markers.map(({ label, date, level, color }) => (
            <LevelRow
              key={label}
              label={label}
              caption={formatCalendarDate(date)}
              level={level}
              color={color}
            />
          ))}
          {!isRecovered && (
            <LevelRow
              label={t('history.drawdown.notRecovered')}
              caption={t('history.drawdown.latestClose', {
                date: formatCalendarDate(lastClose.date),
              })}
              level={lastClose.value}
              color={colors.warning}
            />
          )}
        </Card>
        <Button
          variant="outline"
          label={t('history.compare.action')}
          onPress={() => openComparison(drawdown)}
        />
        <SourceCredit history={history} />
      </ScreenScrollView>
    </Screen>
  );
}
