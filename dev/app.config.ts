import type { ExpoConfig } from 'expo/config';

import { version } from '../packages/mobile/package.json';

// Native settings come from the installed development build of packages/mobile.
const config: ExpoConfig = {
  name: 'Tickertile',
  slug: 'tickertile',
  scheme: 'tickertile',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
