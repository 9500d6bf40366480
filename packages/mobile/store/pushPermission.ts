import { create } from 'zustand';

import type { Push, PushPermission } from '@/services/Push';

/** Null until the system has been asked. */
export const usePushPermission = create<PushPermission | null>(() => null);

export async function refreshPushPermission(push: Push): Promise<void> {
  usePushPermission.setState(await push.getPermission(), true);
}

/** Shows the system's dialog where it is still available, and returns whether it is granted. */
export async function requestPushPermission(push: Push): Promise<boolean> {
  const permission = await push.requestPermission();
  usePushPermission.setState(permission, true);
  return permission === 'granted';
}
