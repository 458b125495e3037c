import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { readText, runExpo } from './commands';

/** Expo exports only to a directory inside the project. */
const OUTPUT_DIRECTORY = '.expo/native-export';
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
/** The hermes-compiler package has no binary for Linux on Arm. */
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readText(OUTPUT_DIRECTORY, 'metadata.json'));
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** Paths relative to the project root. */
function listSources(platform) {
  const { sources } = JSON.parse(readText(`${getBundlePath(platform)}.map`));
  return sources.map((source) => source.replace(/^\//, ''));
}

describe('production bundles', () => {
  before(() => {
    const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
    if (!hasHermesCompiler) options.push('--no-bytecode');
    runExpo(['export', '-p', 'android', '-p', 'ios', ...options]);
  });

  for (const platform of ['android', 'ios']) {
    test(`${platform}: is Hermes bytecode`, { skip: !hasHermesCompiler }, () => {
      assert.equal(readFileSync(getBundlePath(platform)).readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test(`${platform}: holds no development, test or browser code`, () => {
      const sources = listSources(platform);
      assert.ok(sources.includes('src/entry/index.ts'), 'The source map lacks the phone entry');
      const forbiddenPattern =
        /^(dev|test|bench|scripts|src\/platform\/browser|node_modules\/maplibre-gl)\//;
      assert.deepEqual(
        sources.filter((source) => forbiddenPattern.test(source)),
        [],
      );
    });

    test(`${platform}: NetInfo is used only with its reachability probe off`, () => {
      const importers = listSources(platform).filter(
        (source) =>
          /^src\/.*\.tsx?$/.test(source) &&
          readText(source).includes('@react-native-community/netinfo'),
      );
      assert.deepEqual(importers, ['src/platform/shared/networkMonitor.ts']);
      assert.match(readText(importers[0]), /configure\(\{ reachabilityShouldRun: \(\) => false/);
    });
  }
});
