import { getLocales } from 'expo-localization';

import { type AppLocale, resolveLocale } from '@/lib/format/languages';
import { useSettings } from '@/store/settings';

/** For code outside a render, such as a background task. Pass it to `getI18n` or `getFormatter`. */
export function getCurrentLocale(): AppLocale {
  return resolveLocale(useSettings.getState().language, getLocales());
}
