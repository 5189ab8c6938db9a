const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

/** A layer may import the layers after it, never those before it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'lib'];
const LEAVES = ['theme', 'locales'];
const TOOLING = ['dev', 'scripts', 'plugins', '__tests__', 'e2e', 'server'];

const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Import other directories through "@/".' };
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'lib/ is plain TypeScript: it imports nothing from React, React Native or Expo.',
};
const DEVICE_IMPORTS = {
  regex: 'async-storage|netinfo|^expo-(audio|clipboard|crypto|document-picker|file-system|sharing)',
  message: 'Only services/ calls device libraries.',
};

/** TypeScript's libraries declare all of Intl, so tsconfig.json cannot restrict it. */
const HERMES_INTL = {
  object: 'Intl',
  allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  message: 'Hermes implements no other member of Intl.',
};

function restrictImports(files, forbiddenDirectories, otherPatterns = []) {
  const directoryPattern = {
    regex: `^@/(${forbiddenDirectories.join('|')})/`,
    message: `Imports run one way (${LAYERS.join(' → ')}) and never reach development code.`,
  };
  const patterns = [directoryPattern, PARENT_IMPORTS, ...otherPatterns];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(layer, layerIndex) {
  const libraryPatterns = { services: [], lib: [FRAMEWORK_IMPORTS] }[layer] ?? [DEVICE_IMPORTS];
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex), ...TOOLING];
  return restrictImports(`${layer}/**`, forbiddenDirectories, libraryPatterns);
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    '.cache',
    '**/.expo',
    'dev/generated',
    'services/api/generated',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // tsc resolves imports, and declarations.d.ts declares the generated book packages.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx'],
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  {
    files: [...LAYERS, ...LEAVES].map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: { 'no-restricted-properties': ['error', HERMES_INTL] },
  },
  {
    files: ['{app,components,contexts,hooks}/**'],
    // Reports syntax that makes React Compiler skip a function, and so its memoization.
    rules: { 'react-hooks/todo': 'error' },
  },
  restrictImports('index.tsx', TOOLING),
  ...LAYERS.map(restrictLayerImports),
  ...LEAVES.map((leaf) => restrictImports(`${leaf}/**/*.ts`, [...LAYERS, ...TOOLING])),
]);
