import { MAX_ALERT_COUNT, type PriceAlert } from '@/lib/alerts/alert';
import type { AppNotification } from '@/lib/alerts/notification';
import { hasPassedTarget } from '@/lib/alerts/target';
import type { DeviceRegistration } from '@/lib/api/alertRequests';
import type { ApiSchemas } from '@/lib/api/types';

import { createJsonResponse, type FakeApi } from './createFakeApi';

/** The alert endpoints of a `FakeApi`, for one install. */
export interface FakeAlertServer {
  registrations: DeviceRegistration[];
  alerts: PriceAlert[];
  outbox: AppNotification[];
  /** Sets a price, triggers the alerts that it crosses and announces their notifications. */
  setPrice: (symbol: string, price: number) => void;
}

export function createPriceAlert(overrides: Partial<PriceAlert> = {}): PriceAlert {
  return {
    id: 'alert-1',
    symbol: 'AAPL',
    direction: 'above',
    target: 210,
    currency: 'USD',
    state: 'active',
    revision: 1,
    createdAt: '2026-03-04T15:00:00Z',
    triggeredAt: null,
    triggeredPrice: null,
    ...overrides,
  };
}

export function createNotification(overrides: Partial<AppNotification> = {}): AppNotification {
  return {
    id: 'notification-1',
    title: 'AAPL rose above $210.00',
    body: 'Price $211.00',
    symbol: 'AAPL',
    marketId: null,
    ...overrides,
  };
}

export function createFakeAlertServer(api: FakeApi): FakeAlertServer {
  const server: FakeAlertServer = { registrations: [], alerts: [], outbox: [], setPrice };

  function setPrice(symbol: string, price: number): void {
    const snapshot = api.snapshots.find((candidate) => candidate.symbol === symbol);
    if (!snapshot?.price) throw new Error(`The fake API has no price for ${symbol}`);
    for (const alert of server.alerts) {
      const isCrossed =
        !hasPassedTarget(alert.direction, alert.target, snapshot.price) &&
        hasPassedTarget(alert.direction, alert.target, price);
      if (alert.symbol !== symbol || alert.state !== 'active' || !isCrossed) continue;
      alert.state = 'triggered';
      alert.triggeredAt = new Date().toISOString();
      alert.triggeredPrice = price;
      server.outbox.push(createNotification({ id: `${alert.id}-${alert.revision}`, symbol }));
      api.announce({ type: 'notification' });
    }
    snapshot.price = price;
  }

  function saveAlert(id: string, input: ApiSchemas['PriceAlertInput']): Response {
    const { symbol, direction, target, revision } = input;
    const stored = server.alerts.find((alert) => alert.id === id);
    if (stored && revision <= stored.revision) return createJsonResponse(stored);
    if (!stored && server.alerts.length >= MAX_ALERT_COUNT) {
      return createJsonResponse({ code: 'alert_limit_reached', message: '' }, 409);
    }
    const currency = api.snapshots.find((snapshot) => snapshot.symbol === symbol)?.currency;
    if (!currency) return createJsonResponse({ code: 'unknown_symbol', message: '' }, 422);
    const alert = createPriceAlert({ id, symbol, direction, target, revision, currency });
    server.alerts = [...server.alerts.filter((other) => other !== stored), alert];
    return createJsonResponse(alert);
  }

  api.handlers.unshift(async (request, url) => {
    const [, resource, id = ''] = url.pathname.split('/');
    switch (`${request.method} ${resource}`) {
      case 'POST devices':
        server.registrations.push((await request.json()) as DeviceRegistration);
        break;
      case 'GET alerts':
        return createJsonResponse(server.alerts);
      case 'PUT alerts':
        return saveAlert(id, (await request.json()) as ApiSchemas['PriceAlertInput']);
      case 'DELETE alerts':
        server.alerts = server.alerts.filter((alert) => alert.id !== id);
        break;
      case 'GET notifications':
        return createJsonResponse(server.outbox);
      case 'DELETE notifications':
        server.outbox = server.outbox.filter((notification) => notification.id !== id);
        break;
      default:
        return undefined;
    }
    return new Response(null, { status: 204 });
  });
  return server;
}
