import { createFakeAppIcons } from '@/test/fakes/createFakeAppIcons';
import { createFakePush } from '@/test/fakes/createFakePush';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { createDevBilling } from '../billing/createDevBilling';
import { browserSharing } from './browserSharing';

/** Returns services that reach the real API at `apiUrl` and fake everything else. */
export function createBrowserServices(apiUrl: string) {
  return {
    ...createFakeServices({
      apiUrl,
      fetch: (request) => fetch(request),
      WebSocket,
      secureStorage: {
        getItem: async (key) => localStorage.getItem(`secure/${key}`),
        setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      },
    }),
    appIcons: createFakeAppIcons(),
    billing: createDevBilling(),
    push: createFakePush(),
    sharing: browserSharing,
  };
}
