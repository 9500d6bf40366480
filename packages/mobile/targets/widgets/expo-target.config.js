const { appGroup } = require('../../widgets/nativeNames.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'TickertileWidgets',
  displayName: 'Tickertile',
  bundleIdentifier: '.widgets',
  // App Intent configuration needs iOS 17. The Control Center button checks for iOS 18 itself.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [appGroup] },
};
