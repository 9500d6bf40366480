import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';

import type { TimeFrame } from '@/lib/api/types';
import { DEFAULT_TIME_FRAME } from '@/lib/plan/limits';
import { updateSettings, useSettings } from '@/store/settings';

import { usePermissions } from './usePermissions';
import { usePlanGate } from './usePlanGate';

interface TimeFrameSelection {
  /** The chosen time frame, or the default one while the chosen one is locked. */
  timeFrame: TimeFrame;
  /** Opens the Paywall for a locked time frame and keeps the current one. */
  selectTimeFrame: (timeFrame: TimeFrame) => void;
}

export function useTimeFrame(): TimeFrameSelection {
  const chosenTimeFrame = useSettings((settings) => settings.timeFrame);
  const { canUseTimeFrame } = usePermissions();
  const runIfAllowed = usePlanGate();

  const selectTimeFrame = useCallback(
    (timeFrame: TimeFrame) => {
      runIfAllowed(canUseTimeFrame(timeFrame), 'timeFrames', () => {
        void selectionAsync();
        updateSettings({ timeFrame });
      });
    },
    [canUseTimeFrame, runIfAllowed],
  );

  return {
    timeFrame: canUseTimeFrame(chosenTimeFrame) ? chosenTimeFrame : DEFAULT_TIME_FRAME,
    selectTimeFrame,
  };
}
