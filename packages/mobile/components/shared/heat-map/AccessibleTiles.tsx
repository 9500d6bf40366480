import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { getTileChange, getTileValue } from '@/lib/heat-map/coloring';
import type { MapScene } from '@/lib/heat-map/scene';
import { getDisplayName } from '@/lib/market/securityNames';
import { getGroupChange } from '@/lib/market/statistics';
import type { Group, Rect, Tile } from '@/lib/treemap/types';
import { isMergedTile } from '@/lib/treemap/zoom';

import { useGroupNames } from './useGroupNames';
import { useTileDescription } from './useTileDescription';

/** The other tiles are reached by zooming, and through the list of companies under the map. */
const MAX_TILE_COUNT = 40;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface AccessibleRegionProps {
  rect: Rect;
  label: string;
  hint: string;
  onActivate: () => void;
}

function AccessibleRegion({ rect, label, hint, onActivate }: AccessibleRegionProps): ReactElement {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      className="absolute"
      style={{ left: rect.x, top: rect.y, width: rect.width, height: rect.height }}
    />
  );
}

interface AccessibleTilesProps {
  scene: MapScene;
  onOpenGroup: (group: Group) => void;
  onOpenTile: (tile: Tile) => void;
}

/** Invisible views that give screen readers each group, followed by those of the largest tiles in it. */
export const AccessibleTiles = memo(function AccessibleTiles({
  scene,
  onOpenGroup,
  onOpenTile,
}: AccessibleTilesProps): ReactElement[] {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { data, values, geometry } = scene;
  const { groups, tiles } = geometry.layout;
  const getGroupNames = useGroupNames();
  const describeTile = useTileDescription(values);
  const largestTiles = useMemo(
    () =>
      [...tiles]
        .sort((first, second) => second.width * second.height - first.width * first.height)
        .slice(0, MAX_TILE_COUNT),
    [tiles],
  );

  function renderTile(tile: Tile): ReactElement {
    const [securityIndex] = tile.memberIndexes;
    const security = isMergedTile(tile) ? undefined : data.securities[securityIndex];
    const name = security
      ? getDisplayName(security, language)
      : t('map.smaller', { memberCount: tile.memberIndexes.length });
    return (
      <AccessibleRegion
        key={securityIndex}
        rect={tile}
        label={describeTile(name, getTileChange(tile, values), getTileValue(tile, values))}
        hint={t(security ? 'map.openCompanyHint' : 'map.openGroupHint')}
        onActivate={() => onOpenTile(tile)}
      />
    );
  }

  if (groups.length === 0) return largestTiles.map(renderTile);
  return groups.flatMap((group, groupIndex) => [
    <AccessibleRegion
      key={`group-${groupIndex}`}
      rect={group}
      label={describeTile(
        getGroupNames(group.level)[0],
        getGroupChange(values.caps, values.changes, group.memberIndexes),
      )}
      hint={t('map.openGroupHint')}
      onActivate={() => onOpenGroup(group)}
    />,
    ...largestTiles.filter((tile) => tile.group === group).map(renderTile),
  ]);
});
