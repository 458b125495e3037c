import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Linking, Platform } from 'react-native';

import { createLocationServices } from '@/platform/phone/location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/build/ScreenOrientation.types'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
  Linking: { openSettings: jest.fn(async () => {}), sendIntent: jest.fn(async () => {}) },
}));

const COORDS = {
  latitude: -33.8688,
  longitude: 151.2093,
  altitude: 80,
  accuracy: 4,
  altitudeAccuracy: 6,
};
let nativeWatches;

function setPermission(response) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

async function startWatch(os = 'android') {
  Object.assign(Platform, { OS: os });
  const listener = { onSample: jest.fn(), onAccessChange: jest.fn(), onInterruption: jest.fn() };
  const source = createLocationServices().locationSource;
  const stopWatch = source.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, source, stopWatch };
}

function emitLocation(coords = {}, rest = {}) {
  jest.advanceTimersByTime(1);
  nativeWatches
    .at(-1)
    .onLocation({ coords: { ...COORDS, ...coords }, timestamp: Date.now(), ...rest });
}

async function setAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeWatches = [];
  setPermission({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockImplementation(async (options, onLocation, onError) => {
    const watch = { options, onLocation, onError, remove: jest.fn() };
    nativeWatches.push(watch);
    return watch;
  });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('watches every second with no distance filter and no settings dialog', async () => {
  await startWatch();
  expect(nativeWatches.map((watch) => watch.options)).toEqual([
    { accuracy: 6, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false },
  ]);
});

test.each([
  ['android', 'ellipsoid'],
  ['ios', 'seaLevel'],
])('%s heights refer to %s and fixes expire after 5 s', async (os, heightReference) => {
  const { source } = await startWatch(os);
  expect(source).toMatchObject({ heightReference, maxFixAgeMs: 5000, isSimulated: false });
});

test.each([
  ['android', { altitude: 0, altitudeAccuracy: 0 }, { altitude: null, altitudeAccuracy: null }],
  [
    'android',
    { accuracy: 0, altitudeAccuracy: undefined },
    { altitude: 80, accuracy: null, altitudeAccuracy: null },
  ],
  ['ios', { altitudeAccuracy: -1 }, { altitude: null, altitudeAccuracy: null }],
  ['ios', { altitude: 0 }, { altitude: 0, altitudeAccuracy: 6 }],
])('%s reads %j as %j', async (os, coords, expectedCoords) => {
  const { onSample } = await startWatch(os);
  emitLocation(coords);
  expect(onSample.mock.lastCall[0].coords).toMatchObject(expectedCoords);
});

test('records a mocked location and does not reject it', async () => {
  const { onSample } = await startWatch();
  emitLocation({}, { mocked: true });
  expect(onSample.mock.lastCall[0].mocked).toBe(true);
});

test('drops cached, repeated and invalid fixes', async () => {
  const { onSample } = await startWatch('ios');
  emitLocation({}, { timestamp: Date.now() - 60_000 });
  emitLocation({}, { timestamp: Date.now() - 30_000 });
  emitLocation({ accuracy: -1 });
  expect(onSample).not.toHaveBeenCalled();
  const timestamp = Date.now() + 1000;
  emitLocation({}, { timestamp });
  emitLocation({}, { timestamp });
  expect(onSample).toHaveBeenCalledTimes(1);
});

test("delivers fixes when the phone's clock is an hour fast", async () => {
  const { onSample } = await startWatch();
  for (let second = 0; second < 3; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    emitLocation({}, { timestamp: Date.now() - 3_600_000 });
  }
  expect(onSample).toHaveBeenCalledTimes(2);
});

test.each([
  ['android', { android: { accuracy: 'coarse' } }],
  ['ios', { ios: { accuracy: 'reduced' } }],
])('%s reports an approximate permission', async (os, details) => {
  setPermission({ granted: true, ...details });
  const { onAccessChange } = await startWatch(os);
  expect(onAccessChange).toHaveBeenLastCalledWith('approximate');
});

test('prompts once, and starts when the user returns from Settings with permission', async () => {
  setPermission({ granted: false });
  const { onAccessChange } = await startWatch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onAccessChange).toHaveBeenLastCalledWith('denied');
  expect(nativeWatches).toHaveLength(0);
  await setAppState('background');
  setPermission({ granted: true });
  await setAppState('active');
  expect(nativeWatches).toHaveLength(1);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('notices location being switched off and on without an event', async () => {
  const { onAccessChange } = await startWatch();
  emitLocation();
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(4000);
  expect(onAccessChange).toHaveBeenLastCalledWith('servicesOff');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(onAccessChange).toHaveBeenLastCalledWith('precise');
  expect(nativeWatches.map((watch) => watch.remove.mock.calls.length)).toEqual([1, 0]);
});

test('restarts an iOS watch that ended with an error', async () => {
  const { onInterruption, onSample } = await startWatch('ios');
  nativeWatches[0].onError('Location unavailable');
  expect(onInterruption).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  emitLocation();
  expect(nativeWatches).toHaveLength(2);
  expect(onSample).toHaveBeenCalledTimes(1);
});

test('ends the fix and the native watch in the background', async () => {
  const { onInterruption } = await startWatch();
  await setAppState('background');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onInterruption).toHaveBeenCalledTimes(1);
  expect(nativeWatches.map((watch) => watch.remove.mock.calls.length)).toEqual([1]);
});

test('leaves no watch or timer when stopped, even during the permission prompt', async () => {
  (await startWatch()).stopWatch();
  let resolvePermission;
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => (resolvePermission = resolve)),
  );
  (await startWatch()).stopWatch();
  resolvePermission({ granted: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeWatches.map((watch) => watch.remove.mock.calls.length)).toEqual([1]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [{ trueHeading: 12, magHeading: 0, accuracy: 3 }, 12, 'true', false],
  [{ trueHeading: -9, magHeading: 5, accuracy: 2 }, 351, 'true', false],
  [{ trueHeading: -1, magHeading: 40, accuracy: 1 }, 40, 'magnetic', true],
])('reads the compass event %j', async (event, heading, north, needsCalibration) => {
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  createLocationServices().compass.watchHeading(listener);
  await jest.advanceTimersByTimeAsync(0);
  Location.watchHeadingAsync.mock.lastCall[0](event);
  expect(listener).toHaveBeenCalledWith({ heading, north, needsCalibration });
});

test('the compass asks for the location permission only while it is not granted', async () => {
  for (const granted of [true, false]) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    await startCompass('android');
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(granted ? 0 : 1);
  }
});

/** The top of the device points 300° from true north. */
async function startCompass(os) {
  Object.assign(Platform, { OS: os });
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const headings = [];
  const stopWatch = createLocationServices().compass.watchHeading(({ heading }) =>
    headings.push(heading),
  );
  await jest.advanceTimersByTimeAsync(0);
  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading: 300, accuracy: 3 });
  return { headings, stopWatch };
}

test("android: the heading follows the display's rotation", async () => {
  const { headings, stopWatch } = await startCompass('android');
  for (const orientation of [90, 90, 180, -90])
    DeviceMotion.addListener.mock.lastCall[0]({ orientation });
  expect(headings).toEqual([300, 30, 120, 210]);
  stopWatch();
  await jest.advanceTimersByTimeAsync(0);
  expect(DeviceMotion.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test('ios: the heading follows the interface orientation, from the first sample', async () => {
  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
  const { headings } = await startCompass('ios');
  addOrientationChangeListener.mock.lastCall[0]({
    orientationInfo: { orientation: Orientation.LANDSCAPE_LEFT },
  });
  expect(headings).toEqual([30, 210]);
});

test.each([
  ['17: API: LocationServices.API is not available on this device.', 'noPlayServices'],
  ['Current location is unavailable', 'precise'],
])(
  'a silent watch whose single request fails with "%s" has the access %s',
  async (message, expectedAccess) => {
    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error(message));
    const { onAccessChange } = await startWatch();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onAccessChange).toHaveBeenLastCalledWith(expectedAccess);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
    emitLocation();
    await jest.advanceTimersByTimeAsync(0);
    expect(onAccessChange).toHaveBeenLastCalledWith('precise');
  },
);

test('releases the wake lock that it took', async () => {
  createLocationServices().keepScreenAwake()();
  await jest.advanceTimersByTimeAsync(0);
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith(
    KeepAwake.activateKeepAwakeAsync.mock.lastCall[0],
  );
});

test("opens Android's location switch, and the app's settings otherwise", async () => {
  const { openLocationSettings } = createLocationServices();
  Object.assign(Platform, { OS: 'android' });
  await openLocationSettings('device');
  await openLocationSettings('app');
  Object.assign(Platform, { OS: 'ios' });
  await openLocationSettings('device');
  expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.LOCATION_SOURCE_SETTINGS']]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
});
