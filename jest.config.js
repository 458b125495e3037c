const { availableParallelism } = require('node:os');

/** Name prefixes of packages that publish ES modules, Flow or JSX and so need compiling. */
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

/** `parser` is SWC's `jsc.parser`. `constants` maps expressions to the code that replaces them. */
function createSwcTransform(parser, constants) {
  const transform = {
    react: { runtime: 'automatic' },
    optimizer: { simplify: false, globals: { envs: [], vars: constants } },
    useDefineForClassFields: false,
  };
  return ['@swc/jest', { swcrc: false, inputSourceMap: false, jsc: { parser, transform } }];
}

function createProject(displayName, directory, constants = {}) {
  return {
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${directory}/**/*.test.{ts,tsx}`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // The first match applies, so the Babel entry of a preset is never reached.
    transform: {
      '\\.(ttf|otf|pbf|bin|wav)$': '<rootDir>/test/support/jest/assetTransformer.js',
      '\\.tsx?$': createSwcTransform({ syntax: 'typescript', tsx: true }, constants),
      '\\.m?jsx?$': createSwcTransform(
        { syntax: 'flow', jsx: true, enums: true, components: true },
        constants,
      ),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // A global lookup through Jest's VM context is slow enough to dominate numerical loops.
    sandboxInjectedGlobals: ['Math'],
  };
}

function createScreenProject(platform, directory) {
  return {
    ...createProject(platform, directory, { 'process.env.EXPO_OS': JSON.stringify(platform) }),
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker keeps the heap of earlier files. Freeing a gigabyte at exit takes longer than the
  // 500 ms after which Jest kills the worker and reports a leak.
  workerIdleMemoryLimit: '400MB',
  testSequencer: '<rootDir>/test/support/jest/testSequencer.js',
  projects: [
    createProject('unit', 'unit'),
    createProject('sequences', 'sequences'),
    createScreenProject('ios', 'screens'),
    createScreenProject('android', 'screens/phone'),
  ],
};
