import '@/global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/components/layout/AppProviders';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useModalFocusStore } from '@/store/modalFocus';

import { AppEffects } from './AppEffects';
import { useIsAppReady } from './useIsAppReady';

/**
 * The Paywall only looks like a modal. On iOS a native modal would cover toasts, sheets and any
 * screen that a link or a notification opens.
 */
function getAnimation(
  routeName: string,
  isMotionReduced: boolean,
): 'fade' | 'slide_from_bottom' | 'default' {
  if (isMotionReduced) return 'fade';
  return routeName === 'paywall' ? 'slide_from_bottom' : 'default';
}

function RootStack(): ReactElement {
  const isCoveredBySheet = useModalFocusStore((state) => state.openModalCount > 0);
  const isMotionReduced = useIsMotionReduced();
  return (
    // A collapsable view is created when it becomes hidden, which reattaches the native stack.
    <View collapsable={false} className="flex-1" aria-hidden={isCoveredBySheet}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: getAnimation(route.name, isMotionReduced),
        })}
      />
    </View>
  );
}

export function RootLayout(): ReactElement | null {
  if (!useIsAppReady()) return null;
  return (
    <AppProviders>
      <RootStack />
      <AppEffects />
    </AppProviders>
  );
}
