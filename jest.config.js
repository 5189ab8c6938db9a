const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|dist|\\.cache|dev/generated)/'],
  setupFiles: ['<rootDir>/__tests__/support/mock-report-error.ts'],
};

function createNodeProject(displayName, ...testPatterns) {
  const testMatch = testPatterns.map((testPattern) => `<rootDir>/__tests__/${testPattern}`);
  return { ...sharedConfig, displayName, testMatch };
}

/** As in Metro, React Compiler runs on the app's modules and not on its packages. */
function createTransformer(platform, isNodeModule) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return ['babel-jest', { caller: { ...caller, isNodeModule } }];
}

function createPlatformProject(platform, ...testPatterns) {
  return {
    ...createNodeProject(platform, ...testPatterns),
    preset: `jest-expo/${platform}`,
    transform: {
      '/node_modules/.+\\.[jt]sx?$': createTransformer(platform, true),
      '.+\\.tsx?$': createTransformer(platform, false),
    },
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
    createNodeProject('pipeline', '{scripts,dev,native}/**/*.test.ts'),
    createPlatformProject(
      'ios',
      '{acceptance,app,services,theme,locales}/**/*.test.{ts,tsx}',
      'dev/*.test.tsx',
    ),
    createPlatformProject('android', 'acceptance/**/*.test.tsx'),
  ],
};
