import type { TFunction } from 'i18next';

import { getI18n } from '@/i18n/getI18n';
import { LANGUAGES } from '@/lib/format/languages';

/** Returns the app's `t` for a browser locale such as `de-DE`, to locate controls by their names. */
export function getTranslator(locale: string): TFunction {
  return getI18n(LANGUAGES.find((language) => locale.startsWith(language)) ?? 'en').t;
}
