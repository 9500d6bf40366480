import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePill } from '@/components/shared/ChangePill';
import { useGroupNames } from '@/components/shared/heat-map/useGroupNames';
import { Card, CardHeader } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { MapScene } from '@/lib/heat-map/scene';
import { getGroupChange } from '@/lib/market/statistics';
import type { ZoomPath } from '@/lib/treemap/types';

interface GroupsCardProps {
  scene: MapScene;
  hasFunds: boolean;
  onZoomChange: (zoomPath: ZoomPath) => void;
}

const TITLE_KEYS = {
  stocks: ['map.groups.sectors', 'map.groups.industries'],
  funds: ['map.groups.assetClasses', 'map.groups.categories'],
} as const;

/** The sectors or industries on the map, as full-size targets for the same zoom as their headers. */
export function GroupsCard({ scene, hasFunds, onZoomChange }: GroupsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getGroupNames = useGroupNames();
  const { groups, zoomPath } = scene.geometry.layout;
  const { caps, changes } = scene.values;
  const [marketTitleKey, sectorTitleKey] = TITLE_KEYS[hasFunds ? 'funds' : 'stocks'];

  return (
    <Card isDivided testID="groups">
      <CardHeader
        icon={Layers}
        title={t(zoomPath.length === 0 ? marketTitleKey : sectorTitleKey)}
      />
      {groups.map(({ level, memberIndexes }, groupIndex) => (
        <ListRow
          key={groupIndex}
          title={getGroupNames(level)[0]}
          subtitle={t(hasFunds ? 'map.groups.fundCount' : 'map.groups.stockCount', {
            count: memberIndexes.length,
            total: formatNumber(memberIndexes.length),
          })}
          onPress={() => onZoomChange([...zoomPath, level])}
          badge={<ChangePill changePct={getGroupChange(caps, changes, memberIndexes)} />}
        />
      ))}
    </Card>
  );
}
