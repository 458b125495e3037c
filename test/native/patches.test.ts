import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { expo, scripts } from '../../package.json';
import { createTemporaryDirectory, readText } from './commands';

const WATERMELON_PATH = 'node_modules/@nozbe/watermelondb';
const DATABASE_PATH = `${WATERMELON_PATH}/native/android/src/main/java/com/nozbe/watermelondb/WMDatabase.java`;
const BLUETOOTH_PATH = 'node_modules/react-native-bluetooth-classic';
const BLUETOOTH_SOURCE_PATH = `${BLUETOOTH_PATH}/android/src/main/java/kjd/reactnative/bluetooth`;
const SENSORS_PATH = 'node_modules/expo-sensors';
const MOTION_PATH = `${SENSORS_PATH}/android/src/main/java/expo/modules/sensors/modules/DeviceMotionModule.kt`;

describe('android, after an install', () => {
  const directory = createTemporaryDirectory();

  before(() => {
    assert.match(scripts.postinstall, /^patch-package --error-on-fail/);
    const manifestPaths = ['.', WATERMELON_PATH, BLUETOOTH_PATH, SENSORS_PATH].map(
      (name) => `${name}/package.json`,
    );
    for (const name of [
      ...manifestPaths,
      'patches',
      DATABASE_PATH,
      BLUETOOTH_SOURCE_PATH,
      MOTION_PATH,
    ]) {
      cpSync(name, path.join(directory, name), { recursive: true });
    }
    execFileSync(process.execPath, [require.resolve('patch-package/index.js'), '--error-on-fail'], {
      cwd: directory,
    });
  });

  test('WatermelonDB keeps a corrupt database', () => {
    assert.deepEqual(readText(directory, DATABASE_PATH).match(/openDatabase\(.*/g), [
      'openDatabase(path, null, openFlags, corruptDatabase -> {});',
    ]);
  });

  test('DeviceMotion restarts no sensor in the foreground after its last listener is removed', () => {
    assert.match(
      readText(directory, MOTION_PATH),
      /OnStopObserving \{(?:(?!AsyncFunction).)+isObserving = false/s,
    );
    // Otherwise Gradle links the package's prebuilt library, which lacks the patch.
    assert.ok(expo.autolinking.android.buildFromSource.includes('expo-sensors'));
  });

  test('Bluetooth Classic survives data or a disconnection before its listener is added', () => {
    assert.match(
      readText(directory, BLUETOOTH_SOURCE_PATH, 'conn/StandardOption.java'),
      /READ_SIZE\("readSize", Integer\.class, 262144\)/,
    );
    assert.match(
      readText(directory, BLUETOOTH_SOURCE_PATH, 'RNBluetoothClassicModule.java'),
      /void addListener\((?:(?!@ReactMethod).)+!mConnections\.containsKey\(eventDevice\)\) \{[^}]+return;/s,
    );
  });
});
