import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { findDrawdown, formatDrawdownYears, getRank, RANK_CRITERIA } from '@/lib/history/drawdowns';

import { ComparisonCard } from './ComparisonCard';
import { DrawdownRanking } from './DrawdownRanking';
import { MissingEntry } from './MissingEntry';
import { StatisticsRow } from './StatisticsRow';
import { useHistory } from './useHistory';
import { useHistoryText } from './useHistoryText';

/** Compares the drawdown with the `peakDate` parameter, or else the latest, with all others. */
export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { getDrawdownName } = useHistoryText();
  const { history, isPending } = useHistory();
  const { peakDate } = useLocalSearchParams<{ peakDate?: string }>();
  const drawdown = peakDate ? findDrawdown(history, peakDate) : history.drawdowns.at(-1);
  if (!drawdown) return <MissingEntry isPending={isPending} />;

  const describeRank = (rank: number) => {
    const value = t('history.outOf', { value: rank, total: history.drawdowns.length });
    return drawdown.recoveryDate ? value : t('history.compare.soFar', { value });
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('history.compare.title')}
        subtitle={`${formatDrawdownYears(drawdown)} · ${getDrawdownName(drawdown, history)}`}
      />
      <ScreenScrollView>
        <Card>
          <StatisticsRow
            items={RANK_CRITERIA.map((criterion) => ({
              label: t(`history.compare.${criterion}Rank`),
              value: describeRank(getRank(drawdown, history, criterion)),
              className: 'text-lg',
            }))}
          />
        </Card>
        <ComparisonCard key={drawdown.peakDate} drawdown={drawdown} history={history} />
        <DrawdownRanking drawdown={drawdown} history={history} />
      </ScreenScrollView>
    </Screen>
  );
}
