import { DEFAULT_ICON_ID, type Permissions } from '@/lib/plan/limits';
import { APP_ICON_IDS, type AppIconId } from '@/lib/theme/appIcons';
import { useSettings } from '@/store/settings';

import { usePermissions } from './usePermissions';

/** Returns the chosen icon, or the default one while the chosen one is locked. */
export function resolveAppIconId(chosenIconId: string, permissions: Permissions): AppIconId {
  const allowedIconIds = APP_ICON_IDS.filter(permissions.canUseAppIcon);
  return allowedIconIds.find((iconId) => iconId === chosenIconId) ?? DEFAULT_ICON_ID;
}

export function useAppIconId(): AppIconId {
  const chosenIconId = useSettings((settings) => settings.iconId);
  return resolveAppIconId(chosenIconId, usePermissions());
}
