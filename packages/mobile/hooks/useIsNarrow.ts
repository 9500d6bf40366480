import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a line holds little text: in a narrow window, or under large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
