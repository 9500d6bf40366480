import * as Notifications from 'expo-notifications';

import { createNotification } from '@/test/fakes/createFakeAlertServer';

import { createPhonePush } from './phonePush';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const notification = createNotification();

function createSystemNotification(request: object): Notifications.Notification {
  const defaults = { content: { data: notification }, trigger: { type: 'push' } };
  return { request: { ...defaults, ...request } } as unknown as Notifications.Notification;
}

it.each([
  ['hands over a remote notification without showing it', {}, false],
  ['shows a local notification', { trigger: null }, true],
  ['shows a remote notification with unknown data', { content: { data: {} } }, true],
])('%s in the foreground', async (_, request, isShown) => {
  const listener = jest.fn();
  createPhonePush().onReceive(listener);
  const handler = native.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(createSystemNotification(request));
  expect(behavior?.shouldShowBanner).toBe(isShown);
  expect(listener).toHaveBeenCalledTimes(isShown ? 0 : 1);
});

it('reports the tap that launched the app', () => {
  const response = { notification: createSystemNotification({}), actionIdentifier: 'default' };
  native.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createPhonePush().onOpen(listener);
  expect(listener).toHaveBeenCalledWith(notification);
});

it('has no token when the platform issues none', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));
  await expect(createPhonePush().getToken()).resolves.toBeNull();
});

it('reports a token only when it differs from the last', () => {
  const listener = jest.fn();
  createPhonePush().onTokenChange(listener);
  const emitToken = native.addPushTokenListener.mock.lastCall?.[0];
  ['first', 'first', 'second'].forEach((data) => emitToken?.({ type: 'ios', data }));
  expect(listener).toHaveBeenCalledTimes(2);
});

it('identifies a notification that Firebase showed by its tag', async () => {
  const identifier = 'expo-notifications://foreign_notifications?tag=notification-1&id=0';
  native.getPresentedNotificationsAsync.mockResolvedValue([
    createSystemNotification({ identifier }),
  ]);
  await expect(createPhonePush().getPresentedIds()).resolves.toEqual(['notification-1']);
});
