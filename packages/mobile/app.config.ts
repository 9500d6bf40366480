import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.tickertile';
const SCHEME = 'tickertile';
const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'fr', 'es', 'de'];
const ALTERNATE_ICON_IDS = [
  'daylight',
  'violet',
  'pastel',
  'neon',
  'terminal',
  'newsprint',
  'gold',
];
const RELEASE_PROFILES = ['preview', 'production'];

/** Returns `EXPO_PUBLIC_API_URL`. Throws in a release build unless it is an HTTPS URL. */
function readApiUrl(): string | undefined {
  const { EXPO_PUBLIC_API_URL: apiUrl, EAS_BUILD_PROFILE: profile, NODE_ENV: mode } = process.env;
  const isRelease = mode === 'production' || RELEASE_PROFILES.includes(profile ?? '');

  if (isRelease && URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// URL; got "${apiUrl ?? ''}".`,
    );
  }
  return apiUrl;
}

function getAdaptiveIcon(iconId: string) {
  return {
    foregroundImage: `./assets/icons/${iconId}/foreground.png`,
    backgroundImage: `./assets/icons/${iconId}/background.png`,
    monochromeImage: './assets/icons/monochrome.png',
  };
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Tickertile',
    slug: 'tickertile',
    scheme: SCHEME,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/default/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      // The widget extension takes its CFBundleVersion from here, and it must equal the app's.
      buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      // Three of the native dependencies ship no Package.swift.
      useCocoaPods: true,
      entitlements: {
        // The iCloud key-value store alone. The cloud storage plugin would also expose iCloud Drive.
        'com.apple.developer.ubiquity-kvstore-identifier':
          '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: getAdaptiveIcon('default'),
      // An alternate icon disables MainActivity, and its activity-alias copies only these filters.
      intentFilters: [
        { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: SCHEME }] },
      ],
    },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-background-task',
      ['expo-notifications', { icon: './assets/icons/notification.png', color: '#7c3aed' }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          imageWidth: 120,
          backgroundColor: '#f8fafc',
          dark: { backgroundColor: '#090e1a' },
        },
      ],
      [
        'expo-alternate-app-icons',
        ALTERNATE_ICON_IDS.map((iconId) => ({
          name: iconId.charAt(0).toUpperCase() + iconId.slice(1),
          ios: `./assets/icons/${iconId}/icon.png`,
          android: getAdaptiveIcon(iconId),
        })),
      ],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-secure-store', { faceIDPermission: false }],
      './plugins/withWidgets',
    ],
    extra: { apiUrl: readApiUrl() },
  };
}
