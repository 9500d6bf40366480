import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { getCurrentLocale } from '@/i18n/getCurrentLocale';
import type { DeviceRegistration } from '@/lib/api/alertRequests';
import { getBackgroundExpiry } from '@/lib/plan/entitlement';
import type { Push } from '@/services/Push';
import { useAlerts } from '@/store/alerts';
import { useEntitlement } from '@/store/entitlement';
import { useSettings } from '@/store/settings';

/** Falls back to the last token, so that a failed request does not remove it from the server. */
async function getPushToken(push: Push): Promise<string | null> {
  if ((await push.getPermission()) !== 'granted') return null;
  const { lastPushToken } = useAlerts.getState();
  const pushToken = (await push.getToken()) ?? lastPushToken;
  if (pushToken !== lastPushToken) useAlerts.setState({ lastPushToken: pushToken });
  return pushToken;
}

export async function buildRegistration(
  push: Push,
): Promise<Omit<DeviceRegistration, 'installId'>> {
  const pushToken = await getPushToken(push);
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
