import type { Services } from '@/services/Services';

import { createFakeApi, type FakeApi } from './createFakeApi';
import { createFakeAppIcons } from './createFakeAppIcons';
import { createFakeBilling } from './createFakeBilling';
import { createFakePush } from './createFakePush';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSyncStore } from './createFakeSyncStore';
import { createFakeWidgetHost } from './createFakeWidgetHost';

/** A test creates the fakes that it controls and passes them in `overrides`. */
export function createFakeServices({
  api = createFakeApi(),
  ...overrides
}: Partial<Services> & { api?: FakeApi } = {}): Services {
  return {
    apiUrl: api.apiUrl,
    fetch: api.fetch,
    WebSocket: api.WebSocket,
    appIcons: createFakeAppIcons(),
    billing: createFakeBilling(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    syncStore: createFakeSyncStore(),
    widgetHost: createFakeWidgetHost(),
    ...overrides,
  };
}
