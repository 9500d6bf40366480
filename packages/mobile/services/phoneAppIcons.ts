import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { DEFAULT_ICON_ID } from '@/lib/plan/limits';
import { APP_ICON_IDS, type AppIconId } from '@/lib/theme/appIcons';

import type { AppIcons } from './AppIcons';

type NativeIconName = ReturnType<typeof getAppIconName>;

/** The config plugin registers each alternate under its id in PascalCase. */
function getNativeName(iconId: AppIconId): NativeIconName {
  if (iconId === DEFAULT_ICON_ID) return null;
  return (iconId.charAt(0).toUpperCase() + iconId.slice(1)) as NativeIconName;
}

export const phoneAppIcons: AppIcons = {
  getIconId: () =>
    APP_ICON_IDS.find((iconId) => getNativeName(iconId) === getAppIconName()) ?? DEFAULT_ICON_ID,
  async setIconId(iconId) {
    await setAlternateAppIcon(getNativeName(iconId));
  },
};
