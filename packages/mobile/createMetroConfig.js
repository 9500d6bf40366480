const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The app bundles the same market history file that the server serves.
const historyDirectory = path.join(__dirname, '../server/src/tickertile/data');

/** Returns the Metro configuration for an Expo project at `projectRoot` that bundles the app. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [...config.watchFolders, historyDirectory];

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
