import { resolveLocale } from './languages';

function createLocale(
  languageCode: string,
  languageRegionCode: string | null,
  languageScriptCode: string | null = null,
) {
  return { languageCode, languageRegionCode, languageScriptCode };
}

it.each([
  ['TW', null, 'zh-Hant'],
  ['HK', null, 'zh-Hant'],
  ['CN', null, 'zh-Hans'],
  ['HK', 'Hans', 'zh-Hans'],
  ['US', 'Hant', 'zh-Hant'],
])('reads Chinese in region %s with script %s as %s', (region, script, expected) => {
  expect(resolveLocale('system', [createLocale('zh', region, script)]).language).toBe(expected);
});

it('takes the first device language that has a catalog', () => {
  const deviceLocales = [createLocale('it', 'IT'), createLocale('fr', 'CH')];
  expect(resolveLocale('system', deviceLocales)).toEqual({ language: 'fr', tag: 'fr-CH' });
});

it('falls back to English', () => {
  expect(resolveLocale('system', [createLocale('it', 'IT')])).toEqual({
    language: 'en',
    tag: 'en',
  });
});

it('prefers the chosen language to the language of the device', () => {
  expect(resolveLocale('de', [createLocale('en', 'US')])).toEqual({ language: 'de', tag: 'de' });
});
