import type { AppNotification } from '@/lib/alerts/notification';

/** `undetermined` means that a request would still show the system's dialog. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationListener = (notification: AppNotification) => void;

/** Each `on…` function returns a function that removes `listener`. */
export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Returns the APNs or FCM token, or null when the platform issues none. */
  getToken: () => Promise<string | null>;
  onTokenChange: (listener: () => void) => () => void;
  /** Hands over remote notifications that arrive in the foreground, without showing them. */
  onReceive: (listener: NotificationListener) => () => void;
  /** Reports tapped notifications, starting with the one that launched the app. */
  onOpen: (listener: NotificationListener) => () => void;
  /** Shows a local notification. */
  present: (notification: AppNotification) => Promise<void>;
  /** Returns the ids of the notifications in the system's notification list. */
  getPresentedIds: () => Promise<string[]>;
}
