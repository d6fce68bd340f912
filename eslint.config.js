const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SHIPPED_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const BOARD_DIRECTORIES = ['schieber', 'coiffeur', 'molotow', 'differenzler', 'points'];

/** Lets `directory` import from itself and from `allowedDirectories` of src/ only. */
function createLayerZone(directory, allowedDirectories) {
  const except = [directory, ...allowedDirectories];
  return {
    target: `src/${directory}`,
    from: 'src',
    except,
    message: `src/${directory} may import only from ${except.join(', ')}.`,
  };
}

function createBoardZone(directory) {
  const isBoard = BOARD_DIRECTORIES.includes(directory);
  return {
    target: `src/boards/${directory}`,
    from: BOARD_DIRECTORIES.filter((name) => name !== directory).map(
      (name) => `src/boards/${name}`,
    ),
    message: isBoard
      ? 'Code that several boards use belongs in src/boards/common or src/boards/table.'
      : 'Shared board code must not depend on one board.',
  };
}

const IMPORT_ZONES = [
  createLayerZone('domain', []),
  createLayerZone('data', ['domain']),
  createLayerZone('services', ['data', 'domain']),
  createLayerZone('stores', ['data', 'domain', 'services', 'translations']),
  ...[...BOARD_DIRECTORIES, 'common', 'table'].map(createBoardZone),
  {
    target: ['src/components', 'src/modals', 'src/listitems'],
    from: ['src/stores', 'src/data', 'src/screens', 'src/boards', 'src/navigation'],
    message: 'Presentational components receive data and callbacks as props.',
  },
  {
    target: ['index.ts', 'App.tsx', 'src'],
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'Shipped code must not import development code.',
  },
];

const ALERT_RESTRICTION = {
  name: 'react-native',
  importNames: ['Alert'],
  message: "Alert can be neither rotated nor themed. Use the app's own dialog.",
};
const TEXT_RESTRICTION = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use src/components/Text, which applies the font and the theme.',
};
const PURITY_MESSAGE = 'The domain is pure: the time and new ids come from CommandContext.';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'coverage', 'playwright-report']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'no-restricted-imports': ['error', { paths: [ALERT_RESTRICTION] }],
      // typescript-eslint advises against these two rules: they repeat tsc and misread types.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['src/components/Text.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: [ALERT_RESTRICTION, TEXT_RESTRICTION] }] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|valibot$)', message: 'The domain uses only valibot.' }] },
      ],
      'no-restricted-globals': ['error', { name: 'Date', message: PURITY_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: PURITY_MESSAGE },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
