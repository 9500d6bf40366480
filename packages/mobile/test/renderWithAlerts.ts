import type { PriceAlert } from '@/lib/alerts/alert';

import { createFakeAlertServer, type FakeAlertServer } from './fakes/createFakeAlertServer';
import { createFakeApi, type FakeApi } from './fakes/createFakeApi';
import { createFakeBilling, type FakeBilling } from './fakes/createFakeBilling';
import { createFakePush, type FakePush } from './fakes/createFakePush';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

interface AlertOptions extends Omit<RenderAppOptions, 'services'> {
  /** The alerts that the server holds at launch. */
  alerts?: PriceAlert[];
  api?: FakeApi;
  push?: FakePush;
}

interface AppWithAlerts extends RenderedApp {
  api: FakeApi;
  billing: FakeBilling;
  push: FakePush;
  server: FakeAlertServer;
}

/** Launches the app against a fake alert server, by default as a Supporter with permission. */
export async function renderWithAlerts({
  alerts = [],
  api = createFakeApi(),
  push = createFakePush('granted'),
  isSupporter = true,
  ...options
}: AlertOptions): Promise<AppWithAlerts> {
  const server = createFakeAlertServer(api);
  server.alerts = alerts;
  const billing = createFakeBilling();
  if (isSupporter) billing.grant();
  const app = await renderApp({ ...options, services: { api, billing, push } });
  return { ...app, api, billing, push, server };
}
