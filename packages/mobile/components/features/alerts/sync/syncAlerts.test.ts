import * as Localization from 'expo-localization';

import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import { type AlertDraft, deleteAlert, saveAlert, useAlerts } from '@/store/alerts';
import { useEntitlement } from '@/store/entitlement';
import {
  createFakeAlertServer,
  createNotification,
  createPriceAlert,
  type FakeAlertServer,
} from '@/test/fakes/createFakeAlertServer';
import { createFakeApi, createJsonResponse, type FakeApi } from '@/test/fakes/createFakeApi';
import { createFakePush, type FakePush } from '@/test/fakes/createFakePush';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { syncAlerts } from './syncAlerts';

const DRAFT: AlertDraft = {
  id: 'alert-1',
  symbol: 'AAPL',
  currency: 'USD',
  direction: 'above',
  target: 210,
  referenceQuote: null,
};

let api: FakeApi;
let push: FakePush;
let server: FakeAlertServer;
let sync: () => Promise<void>;

/** Runs `intercept` before the first request with `method`. A returned response answers it. */
function interceptOnce(method: string, intercept: () => Response | void): void {
  let isUsed = false;
  api.handlers.unshift((request) => {
    if (isUsed || request.method !== method) return undefined;
    isUsed = true;
    return intercept() ?? undefined;
  });
}

const createOutage = (): Response => createJsonResponse({ code: 'unavailable' }, 503);

beforeEach(() => {
  api = createFakeApi();
  push = createFakePush('granted');
  server = createFakeAlertServer(api);
  const services = createFakeServices({ api, push });
  sync = () => syncAlerts(services);
  useEntitlement.setState({ isSupporter: true, expiresAt: '2999-01-01T12:00:00Z' });
});

describe('registration', () => {
  it('is sent once while nothing changes', async () => {
    await sync();
    await sync();
    expect(server.registrations).toHaveLength(1);
  });

  it('is sent again in a new time zone', async () => {
    await sync();
    const [calendar] = Localization.getCalendars();
    jest
      .spyOn(Localization, 'getCalendars')
      .mockReturnValue([{ ...calendar, timeZone: 'Asia/Seoul' }]);
    await sync();
    expect(server.registrations.at(-1)?.timeZone).toBe('Asia/Seoul');
  });

  it('has no token without permission', async () => {
    push.setPermission('denied');
    await sync();
    expect(server.registrations).toMatchObject([{ pushToken: null }]);
  });

  it('keeps its token when a token request fails', async () => {
    await sync();
    push.setToken(null);
    await sync();
    expect(server.registrations).toMatchObject([{ pushToken: 'fake-push-token' }]);
  });

  it('adds 35 days to a subscription that is set to renew', async () => {
    useEntitlement.setState({ willRenew: true });
    await sync();
    expect(server.registrations[0]?.entitlementExpiresAt).toMatch(/^2999-02-05/);
  });

  it('is the only request of a free user without alerts', async () => {
    useEntitlement.setState(FREE_ENTITLEMENT);
    await sync();
    expect(api.requests).toEqual(['POST /devices']);
  });
});

describe('alerts', () => {
  it('stay queued through a failed upload', async () => {
    saveAlert(DRAFT);
    interceptOnce('PUT', createOutage);
    await sync();
    await sync();
    expect(server.alerts).toHaveLength(1);
  });

  it('keep an edit that is made during their upload', async () => {
    saveAlert(DRAFT);
    interceptOnce('PUT', () => saveAlert({ ...DRAFT, target: 220 }));
    await sync();
    await sync();
    expect(server.alerts).toMatchObject([{ target: 220 }]);
  });

  it('stay deleted when deleted during a download', async () => {
    server.alerts = [createPriceAlert()];
    await sync();
    interceptOnce('GET', () => deleteAlert('alert-1'));
    await sync();
    expect(useAlerts.getState().alerts).toEqual([]);
  });

  it('take the target that the server adjusted for a split', async () => {
    saveAlert(DRAFT);
    await sync();
    server.alerts = [createPriceAlert({ target: 21 })];
    await sync();
    expect(useAlerts.getState().alerts).toMatchObject([{ target: 21 }]);
  });

  it('are uploaded again to a server that lost them, unless triggered', async () => {
    const triggered = createPriceAlert({ id: 'alert-2', triggeredAt: '2026-03-04T15:00:00Z' });
    server.alerts = [createPriceAlert(), triggered];
    await sync();
    server.alerts = [];
    await sync();
    expect(server.alerts).toMatchObject([{ id: 'alert-1' }]);
  });

  it('are not held up by one that the server refuses', async () => {
    saveAlert({ ...DRAFT, id: 'alert-0', symbol: 'DELISTED' });
    saveAlert(DRAFT);
    await sync();
    const statuses = useAlerts.getState().alerts.map(({ uploadStatus }) => uploadStatus);
    expect(statuses).toEqual(['refused', 'uploaded']);
  });
});

describe('an undelivered notification', () => {
  const notification = createNotification();
  beforeEach(() => server.outbox.push(notification));

  it('is shown and acknowledged', async () => {
    await sync();
    expect([push.presented, server.outbox]).toEqual([[notification], []]);
  });

  it('is not shown again after a failed acknowledgement and its dismissal', async () => {
    interceptOnce('DELETE', createOutage);
    await sync();
    push.presented = [];
    await sync();
    expect([push.presented, server.outbox]).toEqual([[], []]);
  });

  it('is not shown again when the system showed it while the app was closed', async () => {
    push.receive(notification);
    await sync();
    expect(push.presented).toHaveLength(1);
  });

  it('is shown later when showing it fails', async () => {
    jest.spyOn(push, 'present').mockRejectedValueOnce(new Error('Scheduling failed'));
    await sync();
    await sync();
    expect(push.presented).toHaveLength(1);
  });

  it('is shown although an upload fails', async () => {
    saveAlert(DRAFT);
    interceptOnce('PUT', createOutage);
    await sync();
    expect(push.presented).toHaveLength(1);
  });

  it('stays on the server without permission', async () => {
    push.setPermission('denied');
    await sync();
    expect(server.outbox).toHaveLength(1);
  });
});
