import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/Services';
import { ServicesProvider } from '@/services/ServicesProvider';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
