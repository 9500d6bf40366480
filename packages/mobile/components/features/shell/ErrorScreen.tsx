import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppProviders } from '@/components/layout/AppProviders';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function returnToMap(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <Screen>
      <ScreenScrollView>
        <View className="grow justify-center">
          <View>
            <EmptyState
              icon={TriangleAlert}
              title={t('common.crash.title')}
              message={t('common.crash.message')}
              action={{ label: t('common.retry'), onPress: () => void retry() }}
            />
          </View>
          <Button
            variant="ghost"
            size="medium"
            className="-mt-6 self-center"
            label={t('common.backToMap')}
            onPress={() => void returnToMap()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

/** Replaces the root layout, and with it the providers that `ErrorScreen` needs. */
export function RootErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <ErrorScreen {...props} />
    </AppProviders>
  );
}
