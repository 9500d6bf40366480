import type { AppNotification } from '@/lib/alerts/notification';
import type { NotificationListener, Push, PushPermission } from '@/services/Push';

export interface FakePush extends Push {
  /** Every notification shown so far, repeats included. */
  presented: AppNotification[];
  settingsOpenCount: number;
  /** Sets the permission, as the system settings would. */
  setPermission: (permission: PushPermission) => void;
  /** Sets the user's answer to the permission dialog. */
  setDialogAnswer: (answer: 'granted' | 'denied') => void;
  setToken: (token: string | null) => void;
  /** Delivers a remote notification. With no listener, as when the app is closed, it is shown. */
  receive: (notification: AppNotification) => void;
  /** Taps a notification. With no listener, the tap launches the app. */
  open: (notification: AppNotification) => void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakePush(initialPermission: PushPermission = 'undetermined'): FakePush {
  let permission = initialPermission;
  let dialogAnswer: PushPermission = 'granted';
  let token: string | null = 'fake-push-token';
  let launchNotification: AppNotification | null = null;
  const tokenListeners = new Set<() => void>();
  const receiveListeners = new Set<NotificationListener>();
  const openListeners = new Set<NotificationListener>();

  const push: FakePush = {
    presented: [],
    settingsOpenCount: 0,
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = dialogAnswer;
      return Promise.resolve(permission);
    },
    openSettings() {
      push.settingsOpenCount += 1;
      return Promise.resolve();
    },
    getToken: () => Promise.resolve(token),
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen(listener) {
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      return addListener(openListeners, listener);
    },
    present(notification) {
      push.presented.push(notification);
      return Promise.resolve();
    },
    getPresentedIds: () => Promise.resolve(push.presented.map(({ id }) => id)),
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setDialogAnswer(answer) {
      dialogAnswer = answer;
    },
    setToken(nextToken) {
      token = nextToken;
      tokenListeners.forEach((listener) => listener());
    },
    receive(notification) {
      if (receiveListeners.size === 0) push.presented.push(notification);
      receiveListeners.forEach((listener) => listener(notification));
    },
    open(notification) {
      if (openListeners.size === 0) launchNotification = notification;
      openListeners.forEach((listener) => listener(notification));
    },
  };
  return push;
}
