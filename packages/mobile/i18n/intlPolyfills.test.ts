it('selects plural forms without the Intl.PluralRules of the engine', () => {
  const descriptors = Object.getOwnPropertyDescriptors(Intl);
  for (const name of ['PluralRules', 'Locale']) Reflect.deleteProperty(Intl, name);
  try {
    jest.isolateModules(() => jest.requireActual('./intlPolyfills'));
    const categories = ['en', 'fr', 'zh-Hant'].map((language) =>
      new Intl.PluralRules(language).select(0),
    );
    expect(categories).toEqual(['other', 'one', 'other']);
  } finally {
    Object.defineProperties(Intl, descriptors);
  }
});
