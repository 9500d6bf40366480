import type { ApiConnection } from '@/lib/api/client';
import type { SyncStore } from '@/lib/sync/SyncStore';

import type { AppIcons } from './AppIcons';
import type { Billing } from './Billing';
import type { Push } from './Push';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { WidgetHost } from './WidgetHost';

/** Everything outside the JavaScript runtime that an entry point hands to the app. */
export interface Services extends ApiConnection {
  WebSocket: typeof WebSocket;
  appIcons: AppIcons;
  billing: Billing;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Null on a platform that keeps watchlists on the device. */
  syncStore: SyncStore | null;
  widgetHost: WidgetHost;
}
