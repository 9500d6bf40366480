import './intlPolyfills';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/format/languages';

import { CATALOGS } from './catalogs';

const instancesByLanguage = new Map<Language, i18n>();

/** Returns a ready i18next instance that is fixed to `language`. */
export function getI18n(language: Language): i18n {
  let instance = instancesByLanguage.get(language);
  if (!instance) {
    instance = createInstance();
    void instance.init({
      lng: language,
      fallbackLng: 'en',
      resources: {
        en: { translation: CATALOGS.en },
        [language]: { translation: CATALOGS[language] },
      },
      initAsync: false,
      // Strings go to native text views, which do not interpret markup.
      interpolation: { escapeValue: false },
    });
    instancesByLanguage.set(language, instance);
  }
  return instance;
}
