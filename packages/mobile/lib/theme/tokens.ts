export type ColorMode = 'light' | 'dark';
export type ColorScheme = 'greenUp' | 'redUp';

const BASE_COLORS = {
  dark: {
    background: '#090e1a',
    surface: '#111827',
    surfacePressed: '#1a2535',
    skeleton: '#182234',
    border: '#1e293b',
    borderStrong: '#2c3a52',
    primary: '#f1f5f9',
    secondary: '#94a3b8',
    muted: '#8391a7',
    accent: '#7c3aed',
    accentText: '#a78bfa',
    accentTint: '#8b5cf61f',
    onAccent: '#ffffff',
    success: '#22c55e',
    danger: '#f87171',
    dangerTint: '#ef44441f',
    warning: '#fbbf24',
    warningTint: '#f59e0b1f',
    warningBorder: '#f59e0b59',
    backdrop: '#000000',
  },
  light: {
    background: '#f8fafc',
    surface: '#ffffff',
    surfacePressed: '#f1f5f9',
    skeleton: '#e8edf4',
    border: '#e2e8f0',
    borderStrong: '#cbd5e1',
    primary: '#0f172a',
    secondary: '#475569',
    muted: '#5b6b82',
    accent: '#7c3aed',
    accentText: '#7c3aed',
    accentTint: '#8b5cf61f',
    onAccent: '#ffffff',
    success: '#15803d',
    danger: '#c81e1e',
    dangerTint: '#fdecec',
    warning: '#92400e',
    warningTint: '#fef3e2',
    warningBorder: '#f59e0b73',
    backdrop: '#0f172a',
  },
} as const;

/** `text` has a contrast of 4.5 on every surface and on `tint`. `fill` is for bars and lines. */
const TREND_HUES = {
  dark: {
    green: { text: '#22c55e', fill: '#22c55e', tint: '#22c55e1f' },
    red: { text: '#f87171', fill: '#ef4444', tint: '#ef44441f' },
    blue: { text: '#60a5fa', fill: '#3b82f6', tint: '#3b82f61f' },
    orange: { text: '#fb923c', fill: '#f97316', tint: '#f973161f' },
  },
  light: {
    green: { text: '#15803d', fill: '#16a34a', tint: '#e9f9ef' },
    red: { text: '#c81e1e', fill: '#ef4444', tint: '#fdecec' },
    blue: { text: '#1d4ed8', fill: '#2563eb', tint: '#e8f0fe' },
    orange: { text: '#b43c0b', fill: '#ea580c', tint: '#fef0e6' },
  },
} as const;

type TrendColorName = `${'up' | 'down'}${'' | 'Fill' | 'Tint'}`;
export type ColorName = keyof typeof BASE_COLORS.dark | TrendColorName;
export type Palette = Record<ColorName, string>;

export interface PaletteOptions {
  mode: ColorMode;
  colorScheme: ColorScheme;
  /** Replaces green and red with blue and orange. */
  isColorSafe: boolean;
}

export function createPalette({ mode, colorScheme, isColorSafe }: PaletteOptions): Palette {
  const hues = TREND_HUES[mode];
  const [coolHue, warmHue] = isColorSafe ? [hues.blue, hues.orange] : [hues.green, hues.red];
  const [upHue, downHue] = colorScheme === 'greenUp' ? [coolHue, warmHue] : [warmHue, coolHue];
  return {
    ...BASE_COLORS[mode],
    up: upHue.text,
    upFill: upHue.fill,
    upTint: upHue.tint,
    down: downHue.text,
    downFill: downHue.fill,
    downTint: downHue.tint,
  };
}

/** Returns the name that Tailwind classes and CSS variables use: `accentText` is `accent-text`. */
export function getColorClassName(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export const ACCENT_GRADIENT = ['#7c3aed', '#5b21b6'] as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const TEXT_SIZES = {
  xs: { fontSize: 11, lineHeight: 15 },
  sm: { fontSize: 13, lineHeight: 18 },
  base: { fontSize: 15, lineHeight: 20 },
  md: { fontSize: 16, lineHeight: 22 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 20, lineHeight: 26 },
  '2xl': { fontSize: 24, lineHeight: 30 },
  '3xl': { fontSize: 28, lineHeight: 34 },
  '4xl': { fontSize: 32, lineHeight: 40 },
} as const;

export const RADII = {
  pill: 8,
  icon: 12,
  button: 16,
  card: 20,
  sheet: 24,
} as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 2;
/** The window width from which the Company page is a pane beside the Map. */
export const WIDE_WINDOW_WIDTH = 900;
