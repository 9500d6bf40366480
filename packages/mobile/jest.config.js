const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const { createBabelTransform } = require('./test/jest/createBabelTransform');

// Prefixes of the packages that ship ES modules, Flow or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@bacons',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@shopify',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'victory-native',
];

/** Returns a project that runs with React Native's native modules mocked for one platform. */
function createNativeProject(preset) {
  return {
    rootDir: __dirname,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    testEnvironment: preset.testEnvironment,
    testEnvironmentOptions: preset.testEnvironmentOptions,
    globalSetup: '<rootDir>/test/jest/globalSetup.js',
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: [...preset.setupFilesAfterEnv, '<rootDir>/test/jest/setupCommon.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    restoreMocks: true,
    transform: {
      '\\.ttf$': '<rootDir>/test/jest/fontTransformer.js',
      '\\.(css|png|xml)$': 'jest-expo/src/preset/assetFileTransformer.js',
      ...createBabelTransform(preset.haste.defaultPlatform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Metro bundles these from source, and their compiled builds do not run under Jest.
      '^(@gorhom/bottom-sheet|@shopify/react-native-skia|react-native-sortables)$': '$1/src',
    },
  };
}

/** Returns a project that renders components with real styles, animations and Skia pixels. */
function createRenderProject(preset) {
  const project = createNativeProject(preset);
  return {
    ...project,
    displayName: preset.haste.defaultPlatform,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/jest/SkiaEnvironment.js',
    setupFilesAfterEnv: [
      ...project.setupFilesAfterEnv,
      '<rootDir>/test/jest/mockNativeModules.ts',
      '<rootDir>/test/jest/setupRendering.ts',
    ],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // A file's first test loads the routes, which takes minutes while the transform cache is cold.
  testTimeout: 600_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...createNativeProject(iosPreset), displayName: 'unit', testMatch: ['**/*.test.ts'] },
    createRenderProject(iosPreset),
    createRenderProject(androidPreset),
  ],
};
