import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { dependencies } from '../../package.json';
import { listLinkedPackages } from './autolinking';
import { createTemporaryDirectory, runNode } from './commands';

const NATIVE_PACKAGE_PATTERN =
  /^(@nozbe\/|@maplibre\/maplibre-react|@react-native-|expo-|react-native-)/;
const PLATFORM_PACKAGES = {
  android: ['expo-sensors', 'react-native-bluetooth-classic'],
  ios: ['@nozbe/simdjson', 'expo-screen-orientation'],
};
const EXCLUDED_PACKAGES = [
  'react-native-web',
  'expo-status-bar',
  'expo-build-properties',
  ...Object.values(PLATFORM_PACKAGES).flat(),
];
const NATIVE_PACKAGES = Object.keys(dependencies).filter(
  (name) => NATIVE_PACKAGE_PATTERN.test(name) && !EXCLUDED_PACKAGES.includes(name),
);
const CODEGEN_LIBRARIES = [
  'BleManagerSpec',
  'MapLibreReactNativeSpec',
  'RNCNetInfoSpec',
  'rnscreens',
  'rnsvg',
];

for (const platform of ['android', 'ios']) {
  test(`${platform}: autolinking resolves every native module, and none that sends data`, () => {
    const linkedNames = listLinkedPackages(platform).map(({ name }) => name);
    const expectedNames = [...NATIVE_PACKAGES, ...PLATFORM_PACKAGES[platform]];
    assert.deepEqual(
      expectedNames.filter((name) => !linkedNames.includes(name)),
      [],
    );
    assert.deepEqual(
      linkedNames.filter((name) => /^expo-(updates|insights|observe)$/.test(name)),
      [],
    );
    const otherPlatform = platform === 'ios' ? 'android' : 'ios';
    assert.deepEqual(
      linkedNames.filter((name) => PLATFORM_PACKAGES[otherPlatform].includes(name)),
      [],
    );
  });

  test(`${platform}: codegen generates the native interfaces`, () => {
    const outputDirectory = createTemporaryDirectory();
    const script = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
    // Without -f, React Native's own interfaces are written into node_modules.
    runNode([script, '-p', '.', '-t', platform, '-o', outputDirectory, '-f']);
    const names = readdirSync(outputDirectory, { recursive: true }).map((name) =>
      path.basename(name),
    );
    for (const library of CODEGEN_LIBRARIES)
      assert.ok(names.includes(library), `${library} is missing`);
  });
}
