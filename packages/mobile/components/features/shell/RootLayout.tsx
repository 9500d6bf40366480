import '@/global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from '@/components/layout/AppProviders';
import { useModalFocusStore } from '@/store/modalFocus';

import { AppEffects } from './AppEffects';
import { useIsAppReady } from './useIsAppReady';

const MODAL_ROUTE_NAMES = ['paywall', 'legal/[document]'];

function RootStack(): ReactElement {
  const isCoveredBySheet = useModalFocusStore((state) => state.openModalCount > 0);
  const isMotionReduced = useReducedMotion();
  return (
    <View className="flex-1" aria-hidden={isCoveredBySheet}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: MODAL_ROUTE_NAMES.includes(route.name) ? 'fullScreenModal' : 'card',
          animation: isMotionReduced ? 'fade' : 'default',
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
