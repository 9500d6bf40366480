import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import type { Snapshot } from '@/lib/api/types';
import type { ColorMetric } from '@/lib/market/constants';
import { isFund } from '@/lib/market/isFund';
import { createMapData } from '@/lib/market/mapData';
import { formatMetricValue, getMetricValues } from '@/lib/market/metrics';

import { Figure, FigureRow } from './Figure';

export function RatiosCard({ security }: { security: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const data = createMapData([security], security.frame);
  const formatMetric = (metric: ColorMetric): string =>
    formatMetricValue(formatter, metric, getMetricValues(data, metric)[0] ?? null);

  return (
    <Card isDivided>
      <CardHeader icon={Scale} title={t('company.moreFigures')} />
      {!isFund(security) && (
        <FigureRow>
          <Figure label={t('company.ps')} value={formatMetric('ps')} />
          <Figure label={t('company.pb')} value={formatMetric('pb')} />
        </FigureRow>
      )}
      <FigureRow>
        <Figure label={t('company.from52High')} value={formatMetric('from52High')} />
        <Figure label={t('company.from52Low')} value={formatMetric('from52Low')} />
      </FigureRow>
      <FigureRow>
        <Figure
          label={t('company.volume')}
          value={formatter.formatCompactNumber(security.volume)}
        />
        <Figure
          label={t('company.averageVolume')}
          value={formatter.formatCompactNumber(security.avgVolume30)}
        />
      </FigureRow>
      <FigureRow>
        <Figure label={t('company.relativeVolume')} value={formatMetric('relVolume')} />
        <Figure label={t('company.beta')} value={formatMetric('beta')} />
      </FigureRow>
    </Card>
  );
}
