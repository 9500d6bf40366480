import { ErrorScreen } from '@/components/features/shell/ErrorScreen';

export { RootErrorScreen as ErrorBoundary } from '@/components/features/shell/ErrorScreen';
export { RootLayout as default } from '@/components/features/shell/RootLayout';

/** `anchor` puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };
