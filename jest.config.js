const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|dist|\\.cache|dev/generated)/'],
};

function createNodeProject(displayName, testPattern) {
  return { ...sharedConfig, displayName, testMatch: [`<rootDir>/__tests__/${testPattern}`] };
}

function createPlatformProject(platform, testPattern) {
  return {
    ...createNodeProject(platform, testPattern),
    preset: `jest-expo/${platform}`,
    // These packages ship ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!@?(react-native|expo|react-navigation|shopify|standard-navigation))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('rules', 'lib/**/*.test.ts'),
    createNodeProject('pipeline', '{scripts,dev}/**/*.test.ts'),
    createPlatformProject('ios', '{acceptance,app,services,theme,locales}/**/*.test.{ts,tsx}'),
    createPlatformProject('android', 'acceptance/**/*.test.tsx'),
  ],
};
