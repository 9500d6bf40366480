import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoLabel } from '@/components/ui/InfoLabel';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Snapshot } from '@/lib/api/types';
import type { MapScene } from '@/lib/heat-map/scene';
import { isFund } from '@/lib/market/isFund';
import { countBreadth, rankContributions } from '@/lib/market/statistics';
import type { ZoomPath } from '@/lib/treemap/types';

import { BreadthBar } from './BreadthBar';
import { CompaniesCard } from './CompaniesCard';
import { ContributionCard } from './ContributionCard';
import { GroupsCard } from './GroupsCard';

const CONTRIBUTION_KINDS = ['contributors', 'detractors'] as const;

interface MapDetailsProps {
  scene: MapScene;
  onZoomChange: (zoomPath: ZoomPath) => void;
  onSelectSecurity: (security: Snapshot) => void;
}

/** The breadth, contributors and groups of the securities on the map. */
export const MapDetails = memo(function MapDetails(props: MapDetailsProps): ReactElement {
  const { scene, onZoomChange, onSelectSecurity } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { caps, changes } = scene.values;
  const { memberIndexes, groups, zoomPath } = scene.geometry.layout;
  const contributions = rankContributions(caps, changes, memberIndexes);
  const fullBarPoints = Math.max(
    ...CONTRIBUTION_KINDS.map((kind) => Math.abs(contributions[kind][0]?.points ?? 0)),
  );
  const hasFunds = scene.data.securities.every(isFund);

  return (
    <>
      <BreadthBar breadth={countBreadth(changes, memberIndexes)} />
      <View className={isLargeText ? 'gap-2.5' : 'flex-row gap-2.5'}>
        {CONTRIBUTION_KINDS.map((kind) => (
          <ContributionCard
            key={kind}
            kind={kind}
            contributions={contributions[kind]}
            fullBarPoints={fullBarPoints}
            data={scene.data}
            className={isLargeText ? undefined : 'flex-1'}
            onSelectSecurity={onSelectSecurity}
          />
        ))}
      </View>
      <View className="px-1 pb-1">
        <InfoLabel
          label={t('map.contribution.label')}
          formula={t('map.contribution.formula')}
          explanation={t('map.contribution.explanation')}
        />
      </View>
      {groups.length > 0 ? (
        <GroupsCard scene={scene} hasFunds={hasFunds} onZoomChange={onZoomChange} />
      ) : (
        <CompaniesCard key={zoomPath.length} hasFunds={hasFunds} {...props} />
      )}
    </>
  );
});
