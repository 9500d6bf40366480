import { getCalendars, getLocales } from 'expo-localization';

import { type AppLocale, resolveLocale } from '@/lib/format/languages';
import { useSettings } from '@/store/settings';

/** For code outside a render, such as a background task. Pass it to `getI18n` or `getFormatter`. */
export function getCurrentLocale(): AppLocale {
  const locale = resolveLocale(useSettings.getState().language, getLocales());
  return { ...locale, uses24HourClock: getCalendars()[0].uses24hourClock };
}
