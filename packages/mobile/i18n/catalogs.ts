import type { Language } from '@/lib/format/languages';

import { catalog as de } from './locales/de';
import { catalog as en } from './locales/en';
import { catalog as es } from './locales/es';
import { catalog as fr } from './locales/fr';
import { catalog as ja } from './locales/ja';
import { catalog as ko } from './locales/ko';
import { catalog as zhHans } from './locales/zh-Hans';
import { catalog as zhHant } from './locales/zh-Hant';

export const CATALOGS: Record<Language, object> = {
  en,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ja,
  ko,
  fr,
  es,
  de,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
