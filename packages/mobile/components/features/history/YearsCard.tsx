import { greatest, least } from 'd3-array';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { HistoryYear } from '@/lib/history/types';

import { StatisticsRow } from './StatisticsRow';
import { useHistoryText } from './useHistoryText';
import { YearGrid } from './YearGrid';

export function YearsCard({ years }: { years: readonly HistoryYear[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPct } = useHistoryText();
  const best = greatest(years, ({ returnPct }) => returnPct);
  const worst = least(years, ({ returnPct }) => returnPct);
  const risingCount = years.filter(({ returnPct }) => returnPct > 0).length;

  return (
    <Card isDivided>
      <CardHeader icon={Calendar} title={t('history.years.title')}>
        <Text className="shrink text-xs text-muted">{t('history.years.unit')}</Text>
      </CardHeader>
      <YearGrid years={years} />
      {best && worst && (
        <StatisticsRow
          items={[
            {
              label: t('history.years.rising'),
              value: t('history.outOf', { value: risingCount, total: years.length }),
            },
            {
              label: t('history.years.best', { year: best.year }),
              value: formatPct(best.returnPct),
              className: 'text-up',
            },
            {
              label: t('history.years.worst', { year: worst.year }),
              value: formatPct(worst.returnPct),
              className: 'text-down',
            },
          ]}
        />
      )}
    </Card>
  );
}
