import { selectionAsync } from 'expo-haptics';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestIndex } from './selection';

const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 200;
/** The least distance between haptics, which would otherwise blur into a buzz on a dense chart. */
const HAPTIC_SPACING = 12;

interface ScrubOptions {
  /** The x position of each point, ascending. */
  positions: readonly number[];
  snapIndexes: readonly number[];
  cursorIndex: SharedValue<number | null>;
  onSelectionChange: (index: number | null) => void;
}

function playSelectionHaptic(): void {
  void selectionAsync();
}

/** Moves `cursorIndex` on a horizontal drag or after a hold. A vertical drag is left to scroll. */
export function useScrubGesture({
  positions,
  snapIndexes,
  cursorIndex,
  onSelectionChange,
}: ScrubOptions): ComposedGesture {
  const lastHapticX = useSharedValue(-Infinity);

  function selectPoint({ x }: { x: number }): void {
    'worklet';
    const index = findNearestIndex(positions, snapIndexes, x);
    if (index === cursorIndex.get()) return;
    cursorIndex.set(index);
    scheduleOnRN(onSelectionChange, index);
    if (Math.abs(x - lastHapticX.get()) >= HAPTIC_SPACING || snapIndexes.includes(index)) {
      lastHapticX.set(x);
      scheduleOnRN(playSelectionHaptic);
    }
  }

  function clearSelection(): void {
    'worklet';
    cursorIndex.set(null);
    lastHapticX.set(-Infinity);
    scheduleOnRN(onSelectionChange, null);
  }

  const dragGesture = usePanGesture({
    testID: 'chart-drag',
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: selectPoint,
    onUpdate: selectPoint,
    onDeactivate: clearSelection,
  });
  const holdGesture = usePanGesture({
    testID: 'chart-hold',
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: selectPoint,
    onUpdate: selectPoint,
    onDeactivate: clearSelection,
  });
  return useCompetingGestures(dragGesture, holdGesture);
}
