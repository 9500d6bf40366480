const SNAP_DISTANCE = 6;
const ACCESSIBLE_STEP_COUNT = 20;

/**
 * Returns the index of the ascending `positions` nearest to `touchX`. One of `snapIndexes` wins
 * within `SNAP_DISTANCE`, since a finger cannot hit one point among hundreds.
 */
export function findNearestIndex(
  positions: readonly number[],
  snapIndexes: readonly number[],
  touchX: number,
): number {
  'worklet';
  const getDistance = (index: number) => Math.abs((positions[index] ?? Infinity) - touchX);
  const snapIndex = snapIndexes.find((index) => getDistance(index) <= SNAP_DISTANCE);
  if (snapIndex !== undefined) return snapIndex;

  let low = 0;
  let high = positions.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((positions[middle] ?? Infinity) < touchX) low = middle;
    else high = middle;
  }
  return getDistance(low) <= getDistance(high) ? low : high;
}

/**
 * Returns the index that a screen reader's next step selects. Steps cross the chart in about
 * `ACCESSIBLE_STEP_COUNT` moves and stop at each of `snapIndexes`.
 */
export function getAdjacentIndex(
  index: number,
  direction: 1 | -1,
  pointCount: number,
  snapIndexes: readonly number[],
): number {
  const stride = Math.ceil(pointCount / ACCESSIBLE_STEP_COUNT);
  const distanceToEnd = direction === 1 ? pointCount - 1 - index : index;
  const snapDistances = snapIndexes
    .map((snapIndex) => (snapIndex - index) * direction)
    .filter((distance) => distance > 0);
  return index + direction * Math.min(stride, distanceToEnd, ...snapDistances);
}
