const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'runtime',
  'components',
  'theme',
  'generation',
  'preferences',
  'site',
  'inference',
  'db',
  'platform',
  'domain',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The only source files that may open a connection. */
const NETWORK_FILES = ['src/site/**', 'src/platform/expo-{file-transfer,model-downloader}.ts'];

const NETWORK_MESSAGE = 'Only src/site and the file transfer adapters may open a connection.';

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'refractor'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro would bundle the whole package.',
}));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} may import only from the layers below it.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'dev/public/sqlite']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@/', '^@dev/'], ['^\\.']] },
      ],
      'import/no-unresolved': ['error', { ignore: ['sqlite3\\.mjs$'] }],
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: './dev' }] },
      ],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...NETWORK_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARREL_IMPORTS,
            { name: 'socket.io-client', message: NETWORK_MESSAGE },
            { name: 'expo/fetch', message: NETWORK_MESSAGE },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'createDownloadTask', 'downloadFileAsync', 'createUploadTask'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
    },
  },
]);
