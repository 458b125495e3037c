import assert from 'node:assert/strict';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { listLinkedPackages } from './autolinking';
import { createTemporaryDirectory, readText, runExpo } from './commands';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

describe('prebuild', () => {
  // A copy, so that a developer's own android/ and ios/ stay untouched.
  const projectDirectory = createTemporaryDirectory();
  const androidDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(androidDirectory, 'AndroidManifest.xml');
  const readIosFile = (name) => readText(IOSConfig.Paths.getSourceRoot(projectDirectory), name);

  before(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', projectDirectory, '--no-install']);
  });

  test('android: cloud backup and device transfer are off', async () => {
    const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath)).$;
    assert.equal(application['android:allowBackup'], 'false');
    const rulesPath = `res/${application['android:dataExtractionRules'].slice(1)}.xml`;
    const rules = await XML.readXMLAsync({ path: path.join(androidDirectory, rulesPath) });
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [{ exclude }] = rules['data-extraction-rules'][section];
      const domains = exclude.map((element) => element.$.domain);
      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
    }
  });

  test('android: the app and its linked packages request only the permissions in use', async () => {
    const libraryManifestPaths = listLinkedPackages('android')
      .flatMap(({ sourceDirectories }) => sourceDirectories)
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((filePath) => existsSync(filePath));
    const manifests = await Promise.all(
      [manifestPath, ...libraryManifestPaths].map((filePath) =>
        XML.readXMLAsync({ path: filePath }),
      ),
    );
    const requests = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(requests.map((request) => request.$['android:name']));
    for (const request of requests) {
      if (request.$['tools:node'] === 'remove') names.delete(request.$['android:name']);
    }
    assert.deepEqual([...names].sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.BLUETOOTH',
      'android.permission.BLUETOOTH_ADMIN',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      // expo-image-picker opens the camera of Android 9 and earlier only with this one.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
    // The Bluetooth plugin's `neverForLocation` would end the location permissions at Android 11.
    const locationRequests = manifests
      .flatMap(({ manifest }) =>
        [manifest['uses-permission'], manifest['uses-permission-sdk-23']].flat(),
      )
      .filter((request) => request?.$['android:name'].endsWith('_LOCATION'));
    assert.deepEqual(
      locationRequests.filter((request) => request.$['android:maxSdkVersion']),
      [],
    );
  });

  test('ios: a release build has purpose strings only for the frameworks that it links', () => {
    const infoPlist = readIosFile('Info.plist');
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g).sort(), [
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // expo-audio and expo-location link these APIs, so App Store Connect requires both.
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    assert.match(infoPlist, /NSMotionUsageDescription<\/key>\s*<string>Motion sensors keep/);
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
    // The local network entry belongs to expo-dev-launcher, whose build phase deletes it.
    const xcodeProject = readText(IOSConfig.Paths.getPBXProjectPath(projectDirectory));
    assert.ok(xcodeProject.includes('Delete :NSLocalNetworkUsageDescription'));
  });

  test('ios: the app adopts scenes, without which an Xcode 27 build crashes at launch', () => {
    assert.match(
      readIosFile('Info.plist'),
      /UIApplicationSceneManifest.+UISceneDelegateClassName/s,
    );
    assert.match(readIosFile('AppDelegate.swift'), /AppDelegate: .*ExpoReactNativeFactoryProvider/);
  });

  test('ios: Documents is excluded from backup, and there is no iCloud entitlement', () => {
    assert.match(
      readIosFile('AppDelegate.swift'),
      /\.documentDirectory[^}]+isExcludedFromBackup = true[^}]+setResourceValues/,
    );
    const entitlementsPath = IOSConfig.Entitlements.getEntitlementsPath(projectDirectory);
    assert.doesNotMatch(readText(entitlementsPath), /<key>/);
  });

  test('ios: the Podfile installs MapLibre and does not repeat the autolinked simdjson pod', () => {
    const podfile = readText(projectDirectory, 'ios/Podfile');
    assert.match(podfile, /\$MLRN\.post_install/);
    assert.doesNotMatch(podfile, /simdjson/);
  });
});
