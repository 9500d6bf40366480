import { Platform } from 'react-native';

import { createPhoneBilling } from './billing/createPhoneBilling';
import { createICloudSyncStore } from './createICloudSyncStore';
import { phoneAppIcons } from './phoneAppIcons';
import { createPhonePush } from './phonePush';
import { phoneSecureStorage } from './phoneSecureStorage';
import { phoneSharing } from './phoneSharing';
import { phoneWidgetHost } from './phoneWidgetHost';
import type { Services } from './Services';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    WebSocket,
    appIcons: phoneAppIcons,
    billing: createPhoneBilling(),
    push: createPhonePush(),
    secureStorage: phoneSecureStorage,
    sharing: phoneSharing,
    syncStore: Platform.OS === 'ios' ? createICloudSyncStore() : null,
    widgetHost: phoneWidgetHost,
  };
}
