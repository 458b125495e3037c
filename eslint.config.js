const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const { LAYER_ZONES, PURE_LAYERS } = require('./scripts/lint/layers');
const { TEXT_CONFIGS } = require('./scripts/lint/textConfigs');

const REACT_PACKAGES = {
  regex: '^(react|react-dom|react-native.*|expo.*|@expo.*|@tanstack/react-.*|formik|zustand)(/|$)',
  message: 'A pure layer does not use React or Expo.',
};
const DATABASE_PACKAGES = {
  regex: '^@nozbe/',
  message: 'Only storage and platform import WatermelonDB.',
};
const DEVICE_PACKAGES = {
  regex:
    '^(expo-(asset|audio|clipboard|document-picker|file-system|haptics|keep-awake|localization|location|sharing)|react-native-(ble-manager|bluetooth-classic)|@react-native-community/netinfo|@maplibre/maplibre-react-native|maplibre-gl)(/|$)',
  allowTypeImports: true,
  message: 'Only platform imports device services. Call useServices.',
};

function restrictPackages(layers, patterns) {
  return {
    files: layers.map((layer) => `src/${layer}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: 'Import zod/mini, which is smaller.' },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
            },
          ],
          patterns: [{ regex: '^node:', message: 'The app does not run on Node.' }, ...patterns],
        },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

/**
 * Rules that take most of the lint time. The import rules parse every dependency to repeat checks
 * that TypeScript makes; the other hook rules run the React Compiler, which the app does not use.
 */
const SLOW_RULE_PATTERN =
  /^(import\/(named|namespace|export|no-named-as-default.*)|react-hooks\/(?!rules-of-hooks|exhaustive-deps).*)$/;
const slowRuleNames = expoConfig
  .flatMap((config) => Object.keys(config.rules ?? {}))
  .filter((name) => SLOW_RULE_PATTERN.test(name));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'test-results', '**/public', '**/.expo']),
  expoConfig,
  { rules: Object.fromEntries(slowRuleNames.map((name) => [name, 'off'])) },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
    },
  },
  {
    ignores: ['src/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point selects the services.' },
        { name: 'WebAssembly', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser.' },
      ],
    },
  },
  TEXT_CONFIGS,
  restrictPackages(['*'], [DATABASE_PACKAGES, DEVICE_PACKAGES]),
  restrictPackages(PURE_LAYERS, [DATABASE_PACKAGES, DEVICE_PACKAGES, REACT_PACKAGES]),
  restrictPackages(['storage'], [DEVICE_PACKAGES]),
  restrictPackages(['platform'], []),
  {
    files: ['src/**/*.{android,ios,native,web}.{ts,tsx}'],
    ignores: ['src/entry/index.web.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: 'Put platform differences behind a service, not a file suffix.',
        },
      ],
    },
  },
  {
    files: ['test/browser/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@playwright/test',
          importNames: ['test', 'default'],
          message: 'Import test from test/support/browser/fixtures, which guards requests.',
        },
      ],
    },
  },
]);
