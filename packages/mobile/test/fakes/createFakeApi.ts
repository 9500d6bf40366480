import type { MarketId, MarketState, Snapshot, TimeFrame } from '@/lib/api/types';

import { answerMarketRequest } from './answerMarketRequest';
import { createFakeSocketClass, type FakeSocket } from './createFakeSocketClass';
import { createMarketState, createSampleSnapshots } from './marketFixtures';

/** Returns undefined for a request that it does not answer. */
export type RequestHandler = (
  request: Request,
  url: URL,
) => Promise<Response | undefined> | Response | undefined;

export interface FakeMarketData {
  /** Rows at 1D. A market's members are the rows that list it in `marketIds`. */
  snapshots: Snapshot[];
  marketState: MarketState;
  getChangePct: (snapshot: Snapshot, timeFrame: TimeFrame) => number | null;
}

export interface FakeApi extends FakeMarketData {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  WebSocket: typeof WebSocket;
  /** `hanging` answers no request, `refusing` answers 503, and `truncating` cuts each body short. */
  condition: 'online' | 'offline' | 'hanging' | 'refusing' | 'truncating';
  /** Asked in order, before the market data endpoints. */
  handlers: RequestHandler[];
  /** Each request as `GET /path?query`. */
  requests: string[];
  sockets: Set<FakeSocket>;
  announce: (event: { type: 'market'; marketId: MarketId } | { type: 'notification' }) => void;
}

/** Consecutive time frames differ in sign and size, so that each has its own colors. */
const CHANGE_FACTORS: Record<TimeFrame, number> = {
  '1D': 1,
  '1W': -2,
  '1M': 3,
  '3M': -4,
  '6M': 5,
  YTD: -6,
  '1Y': 7,
  '5Y': -15,
  '10Y': 20,
};

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

async function answerRequest(api: FakeApi, request: Request, url: URL): Promise<Response> {
  for (const handler of api.handlers) {
    const response = await handler(request, url);
    if (response) return response;
  }
  const body = answerMarketRequest(api, url);
  return body === undefined
    ? createJsonResponse({ code: 'not_found', message: `No route for ${url.pathname}` }, 404)
    : createJsonResponse(body);
}

/** An in-memory API. A test changes its fields at any time. */
export function createFakeApi(
  overrides: Partial<FakeMarketData & Pick<FakeApi, 'condition' | 'handlers'>> = {},
): FakeApi {
  const sockets = new Set<FakeSocket>();
  const api: FakeApi = {
    apiUrl: 'https://api.test',
    snapshots: createSampleSnapshots(),
    marketState: createMarketState(),
    getChangePct: ({ changePct }, timeFrame) =>
      changePct === null ? null : changePct * CHANGE_FACTORS[timeFrame],
    condition: 'online',
    handlers: [],
    requests: [],
    sockets,
    WebSocket: createFakeSocketClass(sockets),
    announce: (event) => sockets.forEach((socket) => socket.receive(JSON.stringify(event))),
    fetch: async (request) => {
      const url = new URL(request.url);
      api.requests.push(`${request.method} ${url.pathname}${decodeURIComponent(url.search)}`);
      switch (api.condition) {
        case 'offline':
          throw new TypeError('Network request failed');
        case 'hanging':
          return new Promise((_, reject) => {
            request.signal.addEventListener('abort', () => reject(new Error('Request aborted')));
          });
        case 'refusing':
          return createJsonResponse({ code: 'unavailable', message: 'Service unavailable' }, 503);
        case 'truncating':
          return new Response((await (await answerRequest(api, request, url)).text()).slice(0, -1));
        case 'online':
          return answerRequest(api, request, url);
      }
    },
    ...overrides,
  };
  return api;
}
