import type { AppIconId } from '@/lib/theme/appIcons';
import type { AppIcons } from '@/services/AppIcons';

export interface FakeAppIcons extends AppIcons {
  /** While true, `setIconId` rejects. */
  isRefusing: boolean;
}

export function createFakeAppIcons(): FakeAppIcons {
  let currentIconId: AppIconId = 'default';
  const appIcons: FakeAppIcons = {
    isRefusing: false,
    getIconId: () => currentIconId,
    setIconId(iconId) {
      if (appIcons.isRefusing) return Promise.reject(new Error(`Refused iconId=${iconId}`));
      currentIconId = iconId;
      return Promise.resolve();
    },
  };
  return appIcons;
}
