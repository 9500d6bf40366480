import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import type { Snapshot } from '@/lib/api/types';
import { isFund } from '@/lib/market/isFund';

import { Figure, FigureRow } from './Figure';
import { RangeBar } from './RangeBar';

export function KeyFiguresCard({ security }: { security: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactMoney, formatNumber, formatPercent } = useFormatter();
  const { marketCap, currency, divYield, pe, peNtm, low52, high52, price } = security;
  const formatEarningsRatio = (ratio: number | null): string =>
    ratio !== null && ratio < 0 ? t('company.loss') : formatNumber(ratio, 1);

  return (
    <Card isDivided>
      <CardHeader icon={ChartColumn} title={t('company.keyFigures')} />
      <FigureRow>
        <Figure
          label={t(isFund(security) ? 'market.fundAssets' : 'market.marketCap')}
          value={formatCompactMoney(marketCap, currency)}
        />
        <Figure label={t('company.dividendYield')} value={formatPercent(divYield)} />
      </FigureRow>
      {!(isFund(security) && pe === null) && (
        <FigureRow>
          <Figure
            label={t('company.pe.label')}
            value={formatEarningsRatio(pe)}
            info={{ formula: t('company.pe.formula'), explanation: t('company.pe.explanation') }}
          />
          <Figure
            label={t('company.peNtm.label')}
            value={formatEarningsRatio(peNtm)}
            info={{
              formula: t('company.peNtm.formula'),
              explanation: t('company.peNtm.explanation'),
            }}
          />
        </FigureRow>
      )}
      {low52 !== null && high52 !== null && price !== null && (
        <RangeBar low={low52} high={high52} price={price} currency={currency} />
      )}
    </Card>
  );
}
