import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size calls for stacking what otherwise shares a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
