import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/Services';

import { AppRoot } from './AppRoot';
import { registerBackgroundRefresh } from './backgroundRefresh';

/** Registers everything that the phone can start. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerBackgroundRefresh(services);
  registerRootComponent(() => <AppRoot services={services} />);
}
