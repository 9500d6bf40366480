/** Each id is a directory of assets/icons. app.config.ts registers all but the first as alternates. */
export const APP_ICON_IDS = [
  'default',
  'daylight',
  'violet',
  'pastel',
  'neon',
  'terminal',
  'newsprint',
  'gold',
] as const;
export type AppIconId = (typeof APP_ICON_IDS)[number];
