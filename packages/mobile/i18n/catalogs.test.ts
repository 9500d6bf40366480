import { LANGUAGES } from '@/lib/format/languages';

import { CATALOGS } from './catalogs';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenCatalog(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + name, value] as [string, string]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function listVariables(text: string) {
  return [...new Set(text.match(/{{\w+/g))].sort().join();
}

const englishTexts = new Map(flattenCatalog(CATALOGS.en));

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const texts = flattenCatalog(CATALOGS[language]);

  it('has every key, in each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the variables of the English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText =
        englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return !key.endsWith('_one') && listVariables(text) !== listVariables(englishText ?? '');
    });
    expect(mismatches).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'leaves no English sentence in the %s catalog',
  (language) => {
    const isSentence = (text: string) =>
      (text.replace(/{{.*?}}/g, '').match(/\b[a-z]{2,}\b/g)?.length ?? 0) >= 3;
    const untranslatedTexts = flattenCatalog(CATALOGS[language]).filter(
      ([key, text]) => text === englishTexts.get(key) && isSentence(text),
    );
    expect(untranslatedTexts).toEqual([]);
  },
);
