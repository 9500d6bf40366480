import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';

import type { Snapshot } from '@/lib/api/types';
import type { MapScene } from '@/lib/heat-map/scene';
import type { Group, Tile, ZoomPath } from '@/lib/treemap/types';
import { findSecurityTile, getSmallerLevel, isMergedTile } from '@/lib/treemap/zoom';

import { AccessibleTiles } from './AccessibleTiles';
import { Callout } from './Callout';
import { PressHighlight } from './PressHighlight';
import { AnimatedMap } from './AnimatedMap';
import { TileOutline } from './TileOutline';
import { useHoldGesture } from './useHoldGesture';
import { type SwipeHandlers, useSwipeGesture } from './useSwipeGesture';
import { useTileTapGesture } from './useTileTapGesture';
import { useZoomGesture } from './useZoomGesture';

interface HeatMapProps extends SwipeHandlers {
  scene: MapScene;
  onSelectSecurity: (security: Snapshot) => void;
  /** Without it, headers and pinches do nothing. */
  onZoomChange?: (zoomPath: ZoomPath) => void;
  /** The symbol whose tile is outlined. */
  selectedSymbol?: string;
  /** Its gestures have this id followed by `-tap`, `-hold`, `-swipe` and `-pinch`. */
  testID?: string;
}

/** A map that can be tapped, held, swiped and pinched. */
export function HeatMap({
  scene,
  onSelectSecurity,
  onZoomChange,
  selectedSymbol,
  testID = 'heat-map',
  ...swipeHandlers
}: HeatMapProps): ReactElement {
  const { securities, timeFrame } = scene.data;
  const { layout } = scene.geometry;
  const { zoomPath } = layout;

  const openGroup = useCallback(
    (group: Group) => onZoomChange?.([...zoomPath, group.level]),
    [onZoomChange, zoomPath],
  );
  const openTile = useCallback(
    (tile: Tile) => {
      const security = securities[tile.memberIndexes[0]];
      if (isMergedTile(tile)) onZoomChange?.([...zoomPath, getSmallerLevel(securities, tile)]);
      else if (security) onSelectSecurity(security);
    },
    [securities, zoomPath, onZoomChange, onSelectSecurity],
  );

  const tap = useTileTapGesture(layout, openGroup, openTile, `${testID}-tap`);
  const hold = useHoldGesture(layout.tiles, `${testID}-hold`);
  const gesture = useCompetingGestures(
    useZoomGesture(scene, onZoomChange, `${testID}-pinch`),
    hold.gesture,
    useSwipeGesture(timeFrame, swipeHandlers, `${testID}-swipe`),
    tap.gesture,
  );

  const selectedTile = useMemo(() => {
    if (selectedSymbol === undefined) return undefined;
    return findSecurityTile(
      layout,
      securities.findIndex(({ symbol }) => symbol === selectedSymbol),
    );
  }, [layout, securities, selectedSymbol]);
  const outlinedTile = hold.heldTile ?? selectedTile;
  const { cornerRadius } = scene.palette.theme;

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{ width: layout.width, height: layout.height }}
        testID={testID}
      >
        <AnimatedMap scene={scene} />
        <AccessibleTiles scene={scene} onOpenGroup={openGroup} onOpenTile={openTile} />
        <PressHighlight rect={tap.pressedRect} cornerRadius={cornerRadius} />
        {outlinedTile && <TileOutline tile={outlinedTile} cornerRadius={cornerRadius} />}
        {hold.heldTile && <Callout scene={scene} tile={hold.heldTile} finger={hold.finger} />}
      </View>
    </GestureDetector>
  );
}
