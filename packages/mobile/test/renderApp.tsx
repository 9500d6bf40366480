import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { ReactElement, ReactNode } from 'react';

import type { Services } from '@/services/Services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { useEntitlement } from '@/store/entitlement';
import { flushStores, loadStores, PERSISTED_STORES } from '@/store/persistedStores';
import { type Settings, updateSettings } from '@/store/settings';

import { createFakeBilling, createSupporterEntitlement } from './fakes/createFakeBilling';
import { createFakeServices } from './fakes/createFakeServices';
import { setWindow, type WindowMetrics } from './layout';
import { advanceTime, finishAnimations } from './timers';

export interface RenderAppOptions {
  route?: string;
  /** Replaces some of the default fakes. */
  services?: Parameters<typeof createFakeServices>[0];
  /** Stores a subscription, which the default billing fake then confirms. */
  isSupporter?: boolean;
  /** Changes the settings before launch. `guideSeen` is true unless set here. */
  settings?: Partial<Settings>;
  window?: WindowMetrics;
}

export interface RenderedApp {
  services: Services;
  getPathname: () => string;
  getSearchParams: () => Record<string, unknown>;
  /** Closes the app and opens it again with the same services and storage. */
  relaunch: (route?: string) => Promise<RenderedApp>;
}

const ROUTES_DIRECTORY = path.join(__dirname, '../app');
const LAUNCH_DURATION_MS = 100;

// The first load replaces each store's state, so it must precede whatever a test puts there.
beforeAll(loadStores);

async function launchApp(route: string, services: Services): Promise<RenderedApp> {
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  // `renderRouter` discards pending timers, and Reanimated stalls if a frame never arrives.
  const launchTime = Date.now();
  await finishAnimations();
  jest.setSystemTime(launchTime);

  const { getPathname, getSearchParams } = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: route,
    wrapper: Wrapper,
  });
  await advanceTime(LAUNCH_DURATION_MS);

  async function relaunch(nextRoute = '/'): Promise<RenderedApp> {
    await screen.unmount();
    await flushStores();
    await Promise.all(PERSISTED_STORES.map((store) => store.load()));
    return launchApp(nextRoute, services);
  }

  return { services, getPathname, getSearchParams, relaunch };
}

/** Launches the app's real routes on fake services, and resolves once the first screen shows. */
export function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  if (options.isSupporter) useEntitlement.setState(createSupporterEntitlement());
  const billing = createFakeBilling(useEntitlement.getState());
  const services = createFakeServices({ billing, ...options.services });
  if (options.window) setWindow(options.window);
  updateSettings({ guideSeen: true, ...options.settings });
  return launchApp(options.route ?? '/', services);
}
