// These follow each library's Kotlin and Swift source.
import { Platform } from 'react-native';

import { installNativeModule } from './installNativeModule';

/** expo-screen-orientation's `Orientation`, by the side of the screen that the device's top is on. */
const IOS_ORIENTATIONS = { top: 1, right: 3, left: 4 };
/** `Display.getRotation` in degrees, by the same side. */
const ANDROID_ROTATIONS = { top: 0, right: -90, left: 90 };

export const locationModule = installNativeModule('ExpoLocation', () => {
  const getPermissions = async () => ({
    granted: locationModule.isGranted,
    [Platform.OS]: { accuracy: Platform.OS === 'android' ? 'fine' : 'full' },
  });
  /** Maps the id of each active watch to its event. */
  const watches = new Map();
  return {
    watches,
    isGranted: true,
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: getPermissions,
    requestForegroundPermissionsAsync: jest.fn(getPermissions),
    getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
    watchPositionImplAsync: jest.fn(async (id) => void watches.set(id, 'Expo.locationChanged')),
    watchDeviceHeading: jest.fn(async (id) => void watches.set(id, 'Expo.headingChanged')),
    removeWatchAsync: async (id) => void watches.delete(id),
  };
});

const motionModule = installNativeModule('ExponentDeviceMotion', () => ({
  setUpdateInterval: async () => {},
}));

// expo-sensors requires this module on import, and has no mock of it.
installNativeModule('ExpoLightSensor', () => ({}));

const orientationModule = installNativeModule('ExpoScreenOrientation', () => ({
  getOrientationAsync: async () => IOS_ORIENTATIONS.top,
}));

function listWatchIds(eventName) {
  return [...locationModule.watches].flatMap(([id, name]) => (name === eventName ? id : []));
}

/** Only Android reports whether a location is mocked. */
export function emitLocation(coords, { mocked = false } = {}) {
  const location = { coords, timestamp: Date.now(), ...(Platform.OS === 'android' && { mocked }) };
  for (const watchId of listWatchIds('Expo.locationChanged'))
    locationModule.emit('Expo.locationChanged', { watchId, location });
}

/** The watch delivers nothing after its error. */
export function emitLocationError(reason) {
  for (const watchId of listWatchIds('Expo.locationChanged')) {
    locationModule.watches.delete(watchId);
    locationModule.emit('Expo.locationError', { watchId, reason });
  }
}

export function emitHeading(heading) {
  for (const watchId of listWatchIds('Expo.headingChanged'))
    locationModule.emit('Expo.headingChanged', { watchId, heading });
}

/** `topSide` is the side of the screen's content that the top of the device is on. */
export function rotateScreen(topSide) {
  if (Platform.OS === 'android') {
    motionModule.emit('deviceMotionDidUpdate', { orientation: ANDROID_ROTATIONS[topSide] });
  } else {
    orientationModule.emit('expoDidUpdateDimensions', {
      orientationInfo: { orientation: IOS_ORIENTATIONS[topSide] },
    });
  }
}

export function countRotationListeners() {
  return (
    motionModule.listenerCount('deviceMotionDidUpdate') +
    orientationModule.listenerCount('expoDidUpdateDimensions')
  );
}
