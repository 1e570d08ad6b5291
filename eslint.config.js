const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'dev/jest/**'];

// A directory may import from its own layer and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens', 'device'],
  ['components'],
  ['hooks', 'context'],
  ['sync', 'photos', 'i18n'],
  ['api', 'domain'],
  ['config', 'constants'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

// Node and Chromium have all of these, so no test would notice their use.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((member) => ({ ...member, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'build/',
    'dev/preview/dist/',
    'server/.venv/',
    'server/var/',
    '**/.expo/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,plugins}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='narrowSymbol'], Property[key.name='notation']",
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>: the package root adds 2.7 MB.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.js'], from: './dev' }, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/{api,domain,sync}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'This layer also runs under plain Node.' },
          ],
        },
      ],
    },
  },
]);
