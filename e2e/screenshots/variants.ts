export interface Variant {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  locale: string;
  fontScale?: number;
}

const PHONE: Variant = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'dark',
  locale: 'en-US',
};

export const VARIANTS = {
  dark: PHONE,
  light: { ...PHONE, colorScheme: 'light' },
  small: { ...PHONE, width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { ...PHONE, width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  german: { ...PHONE, colorScheme: 'light', locale: 'de-DE' },
  japanese: { ...PHONE, locale: 'ja-JP' },
  'large-text': { ...PHONE, colorScheme: 'light', fontScale: 2 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

export const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];
