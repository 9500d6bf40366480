const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const SERVICE_NAME = 'app.tickertile.tile.OpenAppTileService';
const DIRECTORIES_BY_FILE_NAME = {
  'OpenAppTileService.kt': 'java/app/tickertile/tile',
  'ic_open_app_tile.xml': 'res/drawable',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withTileService = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'true',
          'android:label': '@string/app_name',
          'android:icon': '@drawable/ic_open_app_tile',
          'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
        },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
        ],
      },
    ];
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withTileFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const mainDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      for (const [fileName, directory] of Object.entries(DIRECTORIES_BY_FILE_NAME)) {
        await fs.cp(
          path.join(__dirname, 'android', fileName),
          path.join(mainDirectory, directory, fileName),
        );
      }
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withQuickSettingsTile = (config) => withTileFiles(withTileService(config));

module.exports = { withQuickSettingsTile };
