const {
  AndroidConfig,
  withAndroidManifest,
  withFinalizedMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const { androidProviders, appGroup } = require('../widgets/nativeNames.json');
const { withQuickSettingsTile } = require('./withQuickSettingsTile');
const { getAndroidResourceName, withWidgetStrings } = require('./withWidgetStrings');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60_000;

/** @type {import('react-native-android-widget').Widget[]} */
const ANDROID_WIDGETS = Object.entries(androidProviders).map(([kind, name]) => ({
  name,
  label: `@string/${getAndroidResourceName(`${kind}.name`)}`,
  previewImage: `./assets/widgets/${kind}.png`,
  // A new widget is medium, which is the free size.
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  updatePeriodMillis: UPDATE_PERIOD_MS,
}));

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAppGroup = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [appGroup],
    },
    // App Store review requires a declared reason for using the App Group's UserDefaults.
    privacyManifests: {
      ...config.ios?.privacyManifests,
      NSPrivacyAccessedAPITypes: [
        ...(config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes ?? []),
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
});

/**
 * Sets what react-native-android-widget has no option for: a translated description, and a
 * smallest width under `minWidth`, which before Android 12 is also the initial width.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withProviderAttributes = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [kind, name] of Object.entries(androidProviders)) {
        const filePath = path.join(directory, `widgetprovider_${name.toLowerCase()}.xml`);
        const xml = await XML.readXMLAsync({ path: filePath });
        Object.assign(xml['appwidget-provider'].$, {
          'android:description': `@string/${getAndroidResourceName(`${kind}.description`)}`,
          'android:minResizeWidth': '110dp',
        });
        await XML.writeXMLAsync({ path: filePath, xml });
      }
      return modConfig;
    },
  ]);

/**
 * Keeps Android from recreating the configuration screen, and so resetting its options, on a
 * rotation or a change of appearance.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withConfigurationActivity = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { activity = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const { $: attributes } = activity.find(
      ({ $ }) => $['android:name'] === '.WidgetConfigurationActivity',
    );
    attributes['android:configChanges'] =
      'keyboard|keyboardHidden|orientation|screenSize|screenLayout|uiMode|smallestScreenSize';
    return modConfig;
  });

/**
 * Adds the iOS widget extension, the Android widgets and the Quick Settings tile.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    withAppGroup,
    withWidgetStrings,
    '@bacons/apple-targets',
    // Manifest mods run in reverse order, and the next plugin declares the activity.
    withConfigurationActivity,
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    withProviderAttributes,
    withQuickSettingsTile,
  ]);
