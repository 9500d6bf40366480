const { withDangerousMod, XML } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../i18n/locales');
const SOURCE_LANGUAGE = 'en';

/**
 * Returns the text that the system shows without the app, with keys such as `movers.name`.
 * @returns {{ language: string, key: string, text: string }[]}
 */
function readNativeStrings() {
  const directories = fs.readdirSync(LOCALES_DIRECTORY, { withFileTypes: true });
  return directories
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name: language }) => {
      const { native } = require(path.join(LOCALES_DIRECTORY, language, 'widgets.json'));
      return Object.entries(native).flatMap(([group, texts]) =>
        Object.entries(texts).map(([name, text]) => ({ language, key: `${group}.${name}`, text })),
      );
    });
}

/** @param {string} key */
function getAndroidResourceName(key) {
  return `widgets_${key.replace('.', '_')}`;
}

/** @type {import('expo/config-plugins').Mod} */
function writeStringCatalog(config) {
  const strings = {};
  for (const { language, key, text } of readNativeStrings()) {
    strings[key] ??= { extractionState: 'manual', localizations: {} };
    strings[key].localizations[language] = { stringUnit: { state: 'translated', value: text } };
  }
  fs.writeFileSync(
    path.join(config.modRequest.projectRoot, 'targets/widgets/Localizable.xcstrings'),
    JSON.stringify({ sourceLanguage: SOURCE_LANGUAGE, strings, version: '1.0' }, null, 2),
  );
  return config;
}

/** @type {import('expo/config-plugins').Mod} */
async function writeAndroidResources(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  const strings = readNativeStrings();
  for (const language of new Set(strings.map((string) => string.language))) {
    const qualifier = language === SOURCE_LANGUAGE ? '' : `-b+${language.replace('-', '+')}`;
    const items = strings
      .filter((string) => string.language === language)
      .map(({ key, text }) => ({ $: { name: getAndroidResourceName(key) }, _: text }));
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values${qualifier}`, 'widget_strings.xml'),
      xml: { resources: { string: items } },
    });
  }
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withWidgetStrings = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', writeStringCatalog]), [
    'android',
    writeAndroidResources,
  ]);

module.exports = { getAndroidResourceName, withWidgetStrings };
