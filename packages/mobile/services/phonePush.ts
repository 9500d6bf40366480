import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import { getI18n } from '@/i18n/getI18n';
import { notificationSchema, type AppNotification } from '@/lib/alerts/notification';

import type { Push, PushPermission } from './Push';

/** The server names the same channel in its push requests. */
const ANDROID_CHANNEL_ID = 'market-alerts';
/** iOS leaves a token request pending for as long as it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 5_000;

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function parseNotification({ request }: Notifications.Notification): AppNotification | undefined {
  return notificationSchema.safeParse(request.content.data).data;
}

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

function setForegroundFilter(shouldShow: (received: Notifications.Notification) => boolean): void {
  Notifications.setNotificationHandler({
    handleNotification: (received) => {
      const isShown = shouldShow(received);
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
}

/** Creates the channel, or renames it into the current language. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: getI18n(getCurrentLocale().language).t('alerts.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPhonePush(): Push {
  let token: string | null = null;

  function requestToken(): Promise<string | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, TOKEN_TIMEOUT_MS, null);
      Notifications.getDevicePushTokenAsync()
        .then(
          ({ data }) => resolve(String(data)),
          // An Android build without a Firebase project has no token.
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    async getToken() {
      await ensureAndroidChannel();
      token ??= await requestToken();
      return token;
    },

    onTokenChange(listener) {
      // The event also follows every token request.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === token) return;
        token = String(data);
        listener();
      });
      return () => subscription.remove();
    },

    onReceive(listener) {
      setForegroundFilter((received) => {
        const notification = isRemote(received) ? parseNotification(received) : undefined;
        if (notification) listener(notification);
        return !notification;
      });
      return () => setForegroundFilter(() => true);
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const notification = response && parseNotification(response.notification);
        if (!notification) return;
        Notifications.clearLastNotificationResponse();
        listener(notification);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async present(notification) {
      await ensureAndroidChannel();
      const { id, title, body } = notification;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: notification, sound: 'default' },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
    },

    async getPresentedIds() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      return presented.map(({ request }) => getNotificationId(request.identifier));
    },
  };
}

/** Android lists a notification that Firebase showed under a URL that contains its tag. */
function getNotificationId(identifier: string): string {
  return /[?&]tag=([^&]+)/.exec(identifier)?.[1] ?? identifier;
}
