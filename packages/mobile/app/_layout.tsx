export { RootLayout as default } from '@/components/features/shell/RootLayout';

/** A screen that a deep link opens has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
