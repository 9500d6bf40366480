import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  formatDrawdownYears,
  getEndDate,
  measureDrawdown,
  RANK_CRITERIA,
  type RankCriterion,
  rankDrawdowns,
} from '@/lib/history/drawdowns';
import type { Drawdown, History } from '@/lib/history/types';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { openDrawdown } from './navigation';
import { useHistoryText } from './useHistoryText';
import { ValueBar } from './ValueBar';

interface DrawdownRankingProps {
  /** The drawdown whose row stands out. */
  drawdown: Drawdown;
  history: History;
}

export function DrawdownRanking({ drawdown, history }: DrawdownRankingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPct, getDrawdownName } = useHistoryText();
  const [criterion, setCriterion] = useState<RankCriterion>('depth');
  const ranked = rankDrawdowns(history, criterion);
  const maxMeasure = measureDrawdown(ranked[0] ?? drawdown, history, criterion);

  function formatMeasure(item: Drawdown): string {
    const value =
      criterion === 'depth'
        ? formatPct(item.drawdownPct)
        : formatDuration(item.peakDate, getEndDate(item, history));
    return item.recoveryDate ? value : t('history.compare.soFar', { value });
  }

  return (
    <>
      <SectionTitle>{t('history.compare.ranking')}</SectionTitle>
      <SegmentedControl
        label={t('history.compare.ranking')}
        options={RANK_CRITERIA.map((value) => ({ value, label: t(`history.compare.${value}`) }))}
        value={criterion}
        onChange={setCriterion}
      />
      <Card isDivided>
        {ranked.map((item, index) => (
          <Touchable
            key={item.peakDate}
            feedback="highlight"
            onPress={() => openDrawdown(item)}
            className={mergeClassNames(
              'flex-row items-center gap-2 px-3.5 py-2.5',
              item === drawdown && 'bg-accent-tint',
            )}
          >
            <Text isNumeric className="min-w-6 text-sm text-secondary">
              {index + 1}
            </Text>
            <View className="flex-1 gap-1.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text className="font-bold text-sm">{formatDrawdownYears(item)}</Text>
                <Text isNumeric className="font-semibold text-sm">
                  {formatMeasure(item)}
                </Text>
                <Text className="w-full text-xs text-secondary">
                  {getDrawdownName(item, history)}
                </Text>
              </View>
              <ValueBar
                share={measureDrawdown(item, history, criterion) / maxMeasure}
                className={item === drawdown ? 'bg-accent-text' : 'bg-border-strong'}
              />
            </View>
          </Touchable>
        ))}
      </Card>
      <Text className="px-2 text-xs text-muted">{t('history.compare.lengthNote')}</Text>
    </>
  );
}
