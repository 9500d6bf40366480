import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.tickertile';
const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'fr', 'es', 'de'];
const RELEASE_PROFILES = ['preview', 'production'];

/** Returns `EXPO_PUBLIC_API_URL`. Throws in a release build unless it is an HTTPS URL. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isRelease =
    process.env.NODE_ENV === 'production' ||
    RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '');

  if (isRelease && URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// URL; got "${apiUrl ?? ''}".`,
    );
  }
  return apiUrl;
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Tickertile',
    slug: 'tickertile',
    scheme: 'tickertile',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      // Three of the native dependencies ship no Package.swift.
      useCocoaPods: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
    },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-background-task',
      'expo-notifications',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
    extra: { apiUrl: readApiUrl() },
  };
}
