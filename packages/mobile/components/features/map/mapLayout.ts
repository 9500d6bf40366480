import { WIDE_WINDOW_WIDTH } from '@/lib/theme/tokens';
import type { Size } from '@/lib/treemap/types';

const MAP_MARGIN = 8;
const PANE_WIDTH_SHARE = 0.35;
const MIN_PANE_WIDTH = 360;
/** The header, chips, legend, time frames, breadth and tab bar, which share the first screen with the map. */
const CONTROLS_HEIGHT = 322;
/** The header and the tab bar, which do not scroll. */
const FIXED_HEIGHT = 120;
const MIN_MAP_HEIGHT = 290;
const MAX_HEIGHT_PER_WIDTH = 1.6;

interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapScreenLayout {
  viewport: Size;
  /** Whether a company opens in a pane beside the map. */
  isWide: boolean;
  paneWidth: number;
}

/** Depends only on the window, so that no banner, guide card or loading state resizes the map. */
export function getMapScreenLayout(
  window: Size,
  insets: Insets,
  hasCompany: boolean,
): MapScreenLayout {
  const isWide = window.width >= WIDE_WINDOW_WIDTH;
  const paneWidth =
    isWide && hasCompany
      ? Math.max(MIN_PANE_WIDTH, Math.round(window.width * PANE_WIDTH_SHARE))
      : 0;
  const safeHeight = window.height - insets.top - insets.bottom;
  const width = window.width - insets.left - insets.right - paneWidth - 2 * MAP_MARGIN;
  const height = Math.max(
    safeHeight - CONTROLS_HEIGHT,
    Math.min(MIN_MAP_HEIGHT, safeHeight - FIXED_HEIGHT),
  );
  return {
    viewport: {
      width: Math.floor(width),
      height: Math.floor(Math.min(height, width * MAX_HEIGHT_PER_WIDTH)),
    },
    isWide,
    paneWidth,
  };
}
