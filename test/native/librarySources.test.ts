// Native behaviour that the app depends on and no JavaScript test can observe. After a failure,
// read the library's new source and correct the app before changing a pattern.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { readText } from './commands';

const ANDROID_LOCATION = 'expo-location/android/src/main/java/expo/modules/location';
const ANDROID_REACT = 'react-native/ReactAndroid/src/main/java/com/facebook/react';

function assertSourceMatches(filePath, pattern) {
  assert.ok(
    pattern.test(readText('node_modules', filePath)),
    `${filePath} does not match ${pattern}`,
  );
}

describe('library sources', () => {
  test('android: altitude is Location.getAltitude(), the ellipsoidal height', () => {
    const filePath = `${ANDROID_LOCATION}/records/LocationResults.kt`;
    assertSourceMatches(filePath, /\baltitude = location\.altitude,/);
    assert.doesNotMatch(readText('node_modules', filePath), /mslAltitude/i);
  });

  test('android: the camera writes to the cache, and keeps its result when the activity is destroyed', () => {
    const filePath =
      'expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePickerModule.kt';
    assertSourceMatches(filePath, /tempFile = createOutputFile\(cacheDirectory,/);
    assertSourceMatches(filePath, /CameraContract\([^}]+handleResultUponActivityDestruction/);
    assertSourceMatches(
      filePath,
      /WRITE_EXTERNAL_STORAGE\.takeIf \{[^}]+< Build\.VERSION_CODES\.Q/,
    );
  });

  test('ios: the image manipulator turns a photo upright', () => {
    assertSourceMatches(
      'expo-image-manipulator/ios/ImageManipulatorModule.swift',
      /addTransformer\(ImageFixOrientationTransformer/,
    );
  });

  test('android: distanceInterval overrides the distance filter', () => {
    assertSourceMatches(
      `${ANDROID_LOCATION}/LocationHelpers.kt`,
      /options\.distanceInterval\?\.let \{\s+locationParams\.distance = it/,
    );
  });

  test('the heading ignores screen rotation, so the app adds it', () => {
    const androidSource = readText('node_modules', ANDROID_LOCATION, 'LocationModule.kt');
    assert.doesNotMatch(androidSource, /remapCoordinateSystem/);
    const iosPath = 'expo-location/ios/Providers/DeviceHeadingStreamer.swift';
    assert.doesNotMatch(readText('node_modules', iosPath), /headingOrientation/);
    assertSourceMatches(
      'expo-sensors/android/src/main/java/expo/modules/sensors/modules/DeviceMotionModule.kt',
      /Surface\.ROTATION_90 -> return 90\b/,
    );
  });

  test('android: a single position request reports the failure of Google Play services', () => {
    assertSourceMatches(
      `${ANDROID_LOCATION}/LocationHelpers.kt`,
      /addOnFailureListener \{\s+promise\.reject\(LocationRequestRejectedException\(it\)\)/,
    );
  });

  test('ios: the altitude of a watch is CLLocation.altitude, the height above sea level', () => {
    // EXLocation.m has a second converter that reports ellipsoidalAltitude.
    assertSourceMatches(
      'expo-location/ios/LocationModule.swift',
      /"watchPositionImplAsync"((?!AsyncFunction).)+"location": exportLocation\(location\)/s,
    );
    assertSourceMatches(
      'expo-location/ios/LocationUtils.swift',
      /func exportLocation[^}]+"altitude": location\.altitude,[^}]+"altitudeAccuracy": location\.verticalAccuracy,/,
    );
  });

  test('ios: React Native declares the RCTCxxBridge that WatermelonDB compiles against', () => {
    assertSourceMatches(
      '@nozbe/watermelondb/native/ios/WatermelonDB/JSIInstaller.h',
      /RCTCxxBridge/,
    );
    // The declaration and its `runtime` property must be outside any preprocessor condition.
    assertSourceMatches(
      'react-native/React/Base/RCTBridge+Private.h',
      /@end\s+@interface RCTCxxBridge : RCTBridge[^#]+void \*runtime;/,
    );
  });

  test('android: React Native keeps the deprecated APIs that WatermelonDB uses', () => {
    assertSourceMatches(
      `${ANDROID_REACT}/bridge/NativeModule.java`,
      /void onCatalystInstanceDestroy\(\)/,
    );
    assertSourceMatches(
      `${ANDROID_REACT}/bridge/ReactContext.java`,
      /CatalystInstance getCatalystInstance\(\)/,
    );
    assertSourceMatches(
      `${ANDROID_REACT}/internal/featureflags/ReactNativeNewArchitectureFeatureFlagsDefaults.kt`,
      /useTurboModuleInterop\(\): Boolean = true/,
    );
  });

  test('android: Bluetooth Classic has a binary connection, which sends base64 with line breaks', () => {
    const directory =
      'react-native-bluetooth-classic/android/src/main/java/kjd/reactnative/bluetooth';
    assertSourceMatches(
      `${directory}/RNBluetoothClassicPackage.java`,
      /put\("binary", ByteArrayDeviceConnectionImpl::new\)/,
    );
    assertSourceMatches(
      `${directory}/conn/ByteArrayDeviceConnectionImpl.java`,
      /Base64\.encodeToString\(arr, Base64\.DEFAULT\)/,
    );
  });

  test('ios: importing Bluetooth Classic does not touch its unlinked native module', () => {
    assertSourceMatches(
      'react-native-bluetooth-classic/lib/BluetoothModule.js',
      /constructor\(nativeModule\) \{\s+this\._nativeModule = nativeModule;[^}]+new NativeEventEmitter\(new NativeModule\(\)\);\s+\}/,
    );
  });

  test('ios: Bluetooth LE creates its central manager, which prompts the user, only in start', () => {
    const methods = readText(
      'node_modules/react-native-ble-manager/ios/SwiftBleManager.swift',
    ).split(/\bfunc /);
    assert.deepEqual(
      methods
        .filter((text) => text.includes('CBCentralManager('))
        .map((text) => /^\w+/.exec(text)[0]),
      ['start'],
    );
  });

  test('android: a Bluetooth LE scan needs no location permission from Android 12', () => {
    assertSourceMatches(
      'react-native-ble-manager/android/src/main/AndroidManifest.xml',
      /BLUETOOTH_SCAN"\s+android:usesPermissionFlags="neverForLocation"/,
    );
  });

  test('Expo installs structuredClone, which Hermes lacks and fontkit calls', () => {
    assertSourceMatches('expo/src/winter/runtime.native.ts', /^install\('structuredClone'/m);
  });

  test('ios: the database is in Documents, the directory that is excluded from backup', () => {
    assertSourceMatches(
      '@nozbe/watermelondb/native/ios/WatermelonDB/objc/WMDatabaseDriver.m',
      /URLForDirectory:NSDocumentDirectory/,
    );
  });

  test("reachabilityShouldRun controls NetInfo's probe", () => {
    assertSourceMatches(
      '@react-native-community/netinfo/src/internal/internetReachability.ts',
      /if \(expectsConnection && this\._configuration\.reachabilityShouldRun\(\)\)/,
    );
  });
});
