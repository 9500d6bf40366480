export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'fr', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

export interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  /** The region of the language variant, such as `TW` in `zh-TW`. */
  languageRegionCode: string | null;
}

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for numbers and dates: `language`, with the device's region for it. */
  tag: string;
  /** The device's setting. Without it, the convention of `tag` applies. */
  uses24HourClock?: boolean | null;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function findLanguage(locale: DeviceLocale): Language | undefined {
  if (locale.languageCode !== 'zh') {
    return LANGUAGES.find((language) => language === locale.languageCode);
  }
  const isTraditional = locale.languageScriptCode
    ? locale.languageScriptCode === 'Hant'
    : TRADITIONAL_CHINESE_REGIONS.includes(locale.languageRegionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** `deviceLocales` is in the user's order of preference. */
export function resolveLocale(
  setting: Language | 'system',
  deviceLocales: readonly DeviceLocale[],
): AppLocale {
  const language =
    setting === 'system' ? (deviceLocales.map(findLanguage).find(Boolean) ?? 'en') : setting;
  const region = deviceLocales.find(
    (locale) => findLanguage(locale) === language,
  )?.languageRegionCode;
  return { language, tag: region ? `${language}-${region}` : language };
}
