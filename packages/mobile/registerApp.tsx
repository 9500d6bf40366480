import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerAndroidWidgets } from '@/components/features/widgets/registerAndroidWidgets';
import type { Services } from '@/services/Services';

import { AppRoot } from './AppRoot';
import { registerBackgroundRefresh } from './backgroundRefresh';

/** Registers everything that the phone can start. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerBackgroundRefresh(services);
  registerAndroidWidgets(services);
  registerRootComponent(() => <AppRoot services={services} />);
}
