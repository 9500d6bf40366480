import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePill } from '@/components/shared/ChangePill';
import { SecurityRow } from '@/components/shared/SecurityRow';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { Snapshot } from '@/lib/api/types';
import { getTileChange } from '@/lib/heat-map/coloring';
import type { MapScene } from '@/lib/heat-map/scene';
import { getCurrentSnapshot } from '@/lib/market/mapData';
import { formatMetricValue } from '@/lib/market/metrics';
import { getSecurityLabels } from '@/lib/market/securityNames';
import type { ZoomPath } from '@/lib/treemap/types';
import { getSmallerLevel, isMergedTile } from '@/lib/treemap/zoom';

const PAGE_SIZE = 20;

interface CompaniesCardProps {
  scene: MapScene;
  hasFunds: boolean;
  onZoomChange: (zoomPath: ZoomPath) => void;
  onSelectSecurity: (security: Snapshot) => void;
}

/** The companies of the last zoom level, as full-size targets. It includes those with no tile. */
export function CompaniesCard({
  scene,
  hasFunds,
  onZoomChange,
  onSelectSecurity,
}: CompaniesCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { data, values } = scene;
  const { tiles, memberIndexes, zoomPath } = scene.geometry.layout;
  const mergedTile = tiles.find(isMergedTile);
  const mergedIndexes = new Set(mergedTile?.memberIndexes);
  const listedIndexes = memberIndexes
    .filter((index) => !mergedIndexes.has(index))
    .sort((first, second) => (values.caps[second] ?? 0) - (values.caps[first] ?? 0));

  function renderCompany(securityIndex: number): ReactElement | undefined {
    const security = getCurrentSnapshot(data, securityIndex);
    if (!security) return undefined;
    const metricValue = formatMetricValue(
      formatter,
      values.metric,
      values.metricValues[securityIndex] ?? null,
    );
    const metricText = `${t(`map.metrics.${values.metric}.name`)} ${metricValue}`;
    const { subtitle } = getSecurityLabels(security, formatter.language);
    return (
      <SecurityRow
        key={security.symbol}
        security={security}
        detail={values.metric === 'change' ? subtitle : `${metricText} · ${subtitle}`}
        onPress={() => onSelectSecurity(security)}
      />
    );
  }

  return (
    <Card isDivided testID="companies">
      <CardHeader icon={List} title={t(hasFunds ? 'map.groups.funds' : 'map.groups.companies')} />
      {listedIndexes.slice(0, rowCount).map(renderCompany)}
      {listedIndexes.length > rowCount && (
        <Button
          variant="ghost"
          label={t('map.groups.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {mergedTile && (
        <ListRow
          title={t('map.smaller', { memberCount: mergedIndexes.size })}
          onPress={() => onZoomChange([...zoomPath, getSmallerLevel(data.securities, mergedTile)])}
          badge={<ChangePill changePct={getTileChange(mergedTile, values)} />}
        />
      )}
    </Card>
  );
}
