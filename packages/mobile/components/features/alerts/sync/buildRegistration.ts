import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import type { DeviceRegistration } from '@/lib/api/alertRequests';
import { getBackgroundExpiry } from '@/lib/plan/entitlement';
import type { Push } from '@/services/Push';
import { useAlerts } from '@/store/alerts';
import { useEntitlement } from '@/store/entitlement';
import { useSettings } from '@/store/settings';

export async function buildRegistration(
  push: Push,
): Promise<Omit<DeviceRegistration, 'installId'>> {
  const isPermitted = (await push.getPermission()) === 'granted';
  const pushToken = isPermitted ? await push.getToken() : null;
  const { closeNoteOn } = useSettings.getState();
  return {
    pushToken,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    language: getCurrentLocale().language,
    closeNoteMarketIds: closeNoteOn ? useAlerts.getState().closeNoteMarketIds : [],
    entitlementExpiresAt: getBackgroundExpiry(useEntitlement.getState()),
  };
}
