const appConfig = require('./packages/mobile/jest.config');
const { createBabelTransform } = require('./packages/mobile/test/jest/createBabelTransform');

/** @type {import('jest').Config} */
module.exports = {
  ...appConfig,
  projects: [
    ...appConfig.projects,
    {
      displayName: 'tools',
      rootDir: __dirname,
      roots: ['dev', 'bench'],
      testMatch: ['**/*.test.ts'],
      transform: createBabelTransform('ios'),
      transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap|expo/))'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/packages/mobile/$1' },
      restoreMocks: true,
    },
  ],
};
