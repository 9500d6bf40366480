const MIN_SWIPE_DISTANCE = 32;
/** A drag moves one time frame up to this distance, and one more for each `STEP_DISTANCE` beyond it. */
const SHORT_SWIPE_DISTANCE = 170;
const STEP_DISTANCE = 28;

/** Returns how many time frames a horizontal drag moves. A drag to the left moves to longer ones. */
export function getSwipeStepCount(translationX: number): number {
  'worklet';
  const distance = Math.abs(translationX);
  if (distance < MIN_SWIPE_DISTANCE) return 0;
  const stepCount = 1 + Math.max(0, Math.ceil((distance - SHORT_SWIPE_DISTANCE) / STEP_DISTANCE));
  return translationX < 0 ? stepCount : -stepCount;
}
