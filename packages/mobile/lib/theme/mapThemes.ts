import type { ColorMode } from './tokens';

export const MAP_THEME_IDS = [
  'classic',
  'color-safe',
  'pastel',
  'neon',
  'terminal',
  'newsprint',
] as const;
export type MapThemeId = (typeof MAP_THEME_IDS)[number];

export type MapFontFamily = 'Inter' | 'JetBrains Mono' | 'Source Serif 4';

export interface MapThemeColors {
  /** Five stops from the down end to the up end, under green-up. */
  ramp: readonly [string, string, string, string, string];
  noData: string;
  /** Fills the gaps of a ramp whose middle is too close to the app's background. */
  gapColor?: string;
}

export interface MapTheme extends Record<ColorMode, MapThemeColors> {
  fontFamily: MapFontFamily;
  /** The space between two large tiles, in points. */
  gap: number;
  cornerRadius: number;
  /** Draws the ramp's color as an outline around a tint of it. */
  isOutlined: boolean;
}

const CLASSIC_SHAPE = { fontFamily: 'Inter', gap: 1, cornerRadius: 2, isOutlined: false } as const;

export const MAP_THEMES: Record<MapThemeId, MapTheme> = {
  classic: {
    ...CLASSIC_SHAPE,
    dark: { ramp: ['#dc2635', '#a32235', '#2b3548', '#0d6a3b', '#088742'], noData: '#6e6e72' },
    light: { ramp: ['#cf1f2e', '#f79a9e', '#e2e8f0', '#7fd6a0', '#087a3c'], noData: '#a3a3a6' },
  },
  'color-safe': {
    ...CLASSIC_SHAPE,
    dark: { ramp: ['#c2410c', '#7c3f24', '#2b3548', '#1f4f8f', '#1d6fe0'], noData: '#6e6e72' },
    light: { ramp: ['#c2410c', '#fbb583', '#e2e8f0', '#8fbcf7', '#1d5fd0'], noData: '#a3a3a6' },
  },
  pastel: {
    fontFamily: 'Inter',
    gap: 3,
    cornerRadius: 8,
    isOutlined: false,
    dark: { ramp: ['#fb8fa0', '#f3c3cb', '#dfe3ee', '#b5e8cd', '#63d6a0'], noData: '#8e8e92' },
    light: { ramp: ['#f9899b', '#f8c0c9', '#e0e4ef', '#aee6c8', '#58d099'], noData: '#a3a3a6' },
  },
  neon: {
    fontFamily: 'Inter',
    gap: 2,
    cornerRadius: 5,
    isOutlined: true,
    dark: { ramp: ['#ff3d71', '#c2416f', '#475569', '#1fb58a', '#19f5a4'], noData: '#b4b4b8' },
    light: { ramp: ['#f0144f', '#f2789c', '#b6c2d4', '#35c79b', '#00995f'], noData: '#58585c' },
  },
  terminal: {
    fontFamily: 'JetBrains Mono',
    gap: 1,
    cornerRadius: 0,
    isOutlined: false,
    dark: {
      ramp: ['#b91c1c', '#5c1010', '#0a0a0a', '#0b4019', '#15803d'],
      noData: '#5e5e5e',
      gapColor: '#343a36',
    },
    light: { ramp: ['#b91c1c', '#e8958c', '#e4e4e0', '#8fca94', '#14702f'], noData: '#9c9c9c' },
  },
  newsprint: {
    fontFamily: 'Source Serif 4',
    gap: 1,
    cornerRadius: 0,
    isOutlined: false,
    dark: { ramp: ['#a23b32', '#dba595', '#efe6d5', '#a3bd9a', '#2f6b4a'], noData: '#949494' },
    light: { ramp: ['#962f27', '#d69b89', '#e9dec8', '#9bb791', '#275f40'], noData: '#a0a0a0' },
  },
};
