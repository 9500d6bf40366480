import '@/global.css';

import type { ReactElement, ReactNode } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { useIsAppReady } from '@/components/features/shell/useIsAppReady';
import { AppProviders } from '@/components/layout/AppProviders';
import type { Services } from '@/services/Services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { createTaskHandler } from '@/widgets/android/createTaskHandler';

import { ConfigurationScreen } from './ConfigurationScreen';

function ReadyProviders({ children }: { children: ReactNode }): ReactElement | null {
  return useIsAppReady() ? <AppProviders>{children}</AppProviders> : null;
}

/** Registers the headless task and the configuration screen. iOS never starts either. */
export function registerAndroidWidgets(services: Services): void {
  registerWidgetTaskHandler(createTaskHandler(services));
  registerWidgetConfigurationScreen((props) => (
    <ServicesProvider services={services}>
      <ReadyProviders>
        <ConfigurationScreen {...props} />
      </ReadyProviders>
    </ServicesProvider>
  ));
}
