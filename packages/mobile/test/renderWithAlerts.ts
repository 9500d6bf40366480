import type { PriceAlert } from '@/lib/alerts/alert';

import { createFakeAlertServer, type FakeAlertServer } from './fakes/createFakeAlertServer';
import { createFakeApi, type FakeApi } from './fakes/createFakeApi';
import { createFakePush, type FakePush } from './fakes/createFakePush';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

interface AlertOptions extends Omit<RenderAppOptions, 'services'> {
  /** The alerts that the server holds at launch. */
  alerts?: PriceAlert[];
  api?: FakeApi;
  push?: FakePush;
}

/** Launches the app against a fake alert server, by default as a Supporter with permission. */
export async function renderWithAlerts({
  alerts = [],
  api = createFakeApi(),
  push = createFakePush('granted'),
  ...options
}: AlertOptions): Promise<RenderedApp & { api: FakeApi; push: FakePush; server: FakeAlertServer }> {
  const server = createFakeAlertServer(api);
  server.alerts = alerts;
  const app = await renderApp({ isSupporter: true, services: { api, push }, ...options });
  return { ...app, api, push, server };
}
