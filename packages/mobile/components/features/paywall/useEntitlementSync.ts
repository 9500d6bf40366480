import { useEffect } from 'react';
import { AppState } from 'react-native';

import { resolveAppIconId } from '@/hooks/useAppIconId';
import { getCurrentPermissions, usePermissions } from '@/hooks/usePermissions';
import type { Services } from '@/services/Services';
import { useServices } from '@/services/ServicesProvider';
import { refreshEntitlement, setEntitlement } from '@/store/entitlement';
import { useSettings } from '@/store/settings';

/** The icon follows the refresh, so a renewal while the app was closed never resets it. */
async function refreshEntitlementAndIcon({ billing, appIcons }: Services): Promise<void> {
  await refreshEntitlement(billing);
  const iconId = resolveAppIconId(useSettings.getState().iconId, getCurrentPermissions());
  if (iconId === appIcons.getIconId()) return;
  // The system refuses in the background. The next return to the foreground tries again.
  await appIcons.setIconId(iconId).catch(() => undefined);
}

/** Follows the store: at launch, on each return to the foreground, at expiry and on its updates. */
export function useEntitlementSync(): void {
  const services = useServices();
  const { isSupporter } = usePermissions();

  useEffect(() => services.billing.onEntitlementChange(setEntitlement), [services]);

  useEffect(() => {
    void refreshEntitlementAndIcon(services);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshEntitlementAndIcon(services);
    });
    return () => subscription.remove();
  }, [services, isSupporter]);
}
