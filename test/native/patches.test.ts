import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { scripts } from '../../package.json';
import { createTemporaryDirectory, readText } from './commands';

const PACKAGE_PATH = 'node_modules/@nozbe/watermelondb';
const SOURCE_PATH = `${PACKAGE_PATH}/native/android/src/main/java/com/nozbe/watermelondb/WMDatabase.java`;

test('android: after an install, WatermelonDB keeps a corrupt database', () => {
  assert.match(scripts.postinstall, /^patch-package --error-on-fail/);
  const directory = createTemporaryDirectory();
  for (const name of ['package.json', 'patches', `${PACKAGE_PATH}/package.json`, SOURCE_PATH]) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  execFileSync(process.execPath, [require.resolve('patch-package/index.js'), '--error-on-fail'], {
    cwd: directory,
  });
  assert.deepEqual(readText(directory, SOURCE_PATH).match(/openDatabase\(.*/g), [
    'openDatabase(path, null, openFlags, corruptDatabase -> {});',
  ]);
});
