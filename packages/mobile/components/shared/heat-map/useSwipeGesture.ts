import { selectionAsync } from 'expo-haptics';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeFrame } from '@/lib/api/types';
import { getSwipeStepCount } from '@/lib/heat-map/swipe';
import { TIME_FRAMES } from '@/lib/market/constants';

/** A drag that first moves this far sideways is a swipe, and one that moves this far up or down scrolls. */
const DIRECTION_THRESHOLD = 12;

export interface SwipeHandlers {
  /** Called during a drag with the time frame that releasing would select, and with null at its end. */
  onTimeFramePreview?: (timeFrame: TimeFrame | null) => void;
  onTimeFrameSelect?: (timeFrame: TimeFrame) => void;
}

export function useSwipeGesture(
  timeFrame: TimeFrame,
  { onTimeFramePreview, onTimeFrameSelect }: SwipeHandlers,
  testID: string,
): PanGesture {
  const startIndex = TIME_FRAMES.indexOf(timeFrame);
  const lastIndex = TIME_FRAMES.length - 1;
  const previewIndex = useSharedValue(startIndex);

  function previewTimeFrame(index: number): void {
    onTimeFramePreview?.(TIME_FRAMES[index] ?? null);
    if (Math.abs(index - startIndex) > 1) void selectionAsync();
  }

  function finishSwipe(index: number): void {
    onTimeFramePreview?.(null);
    if (index !== startIndex) onTimeFrameSelect?.(TIME_FRAMES[index] ?? timeFrame);
  }

  const getTargetIndex = (translationX: number) => {
    'worklet';
    return Math.min(Math.max(startIndex + getSwipeStepCount(translationX), 0), lastIndex);
  };

  return usePanGesture({
    testID,
    enabled: onTimeFrameSelect !== undefined,
    maxPointers: 1,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: () => {
      'worklet';
      previewIndex.set(startIndex);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const index = getTargetIndex(translationX);
      if (index === previewIndex.get()) return;
      previewIndex.set(index);
      scheduleOnRN(previewTimeFrame, index);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      scheduleOnRN(finishSwipe, canceled ? startIndex : getTargetIndex(translationX));
    },
  });
}
