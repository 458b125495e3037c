const { availableParallelism } = require('node:os');

/** Name prefixes of packages that publish ES modules, Flow or JSX and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  '@exodus',
  '@expo',
  '@formatjs',
  '@mapbox',
  '@maplibre',
  '@react-native',
  '@tanstack/(react-table|table-core|react-store)',
  'd3-',
  'delaunator',
  'expo',
  'flatbush',
  'flatqueue',
  'internmap',
  'intl-messageformat',
  'kdbush',
  'lucide-react-native',
  'nanoid',
  'pbf',
  'quickselect',
  'react-native',
  'robust-predicates',
  'standard-navigation',
  'tinyqueue',
];

function createProject(displayName, babelCaller, overrides) {
  return {
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // WatermelonDB's own Node driver (better-sqlite3) takes the role of its native module.
      '^\\./makeDispatcher$': '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
    },
    transform: {
      '\\.(ttf|otf|pbf|bin)$': '<rootDir>/test/support/jest/assetTransformer.js',
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { caller: babelCaller, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    // A global lookup through Jest's VM context is slow enough to dominate numerical loops.
    sandboxInjectedGlobals: ['Math'],
    ...overrides,
  };
}

function createScreenProject(platform) {
  return createProject(
    platform,
    { name: 'metro', bundler: 'jest', platform },
    {
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpScreenTests.ts'],
    },
  );
}

module.exports = {
  // The first screen test of a run also transpiles React Native.
  testTimeout: 240_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createProject(
      'unit',
      {},
      { testEnvironment: 'node', testMatch: ['<rootDir>/test/unit/**/*.test.{ts,tsx}'] },
    ),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
