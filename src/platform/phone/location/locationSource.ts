import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import type {
  LocationAccess,
  LocationListener,
  LocationSample,
  LocationSource,
} from '@/services/location';

const MAX_FIX_AGE_MS = 5000;
/** Android reports no event when location is switched on or off, so a silent watch polls. */
const ACCESS_POLL_INTERVAL_MS = 2000;
/** iOS can deliver several cached fixes in a burst when a watch starts. */
const CACHE_BURST_DURATION_MS = 1000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Android otherwise derives a distance filter from `accuracy`.
  distanceInterval: 0,
  // The dialog asks to enable Google's network location, which sends data.
  mayShowUserSettingsDialog: false,
};

async function readAccess(mayPrompt: boolean): Promise<LocationAccess> {
  // iOS reports the permission as denied while services are off, so they are tested first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, android, ios } = mayPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

/** The status message of `CommonStatusCodes.API_NOT_CONNECTED`. */
const MISSING_PLAY_SERVICES_PATTERN = /is not available on this device/;

/** Without Google Play services a watch stays silent, and only a single request fails. */
async function detectMissingPlayServices(): Promise<boolean> {
  try {
    await Location.getCurrentPositionAsync(WATCH_OPTIONS);
    return false;
  } catch (error) {
    return MISSING_PLAY_SERVICES_PATTERN.test(String(error));
  }
}

/** A missing accuracy is 0 on Android and negative on iOS. */
function normalizeAccuracy(accuracy: number | null): number | null {
  return accuracy !== null && accuracy > 0 ? accuracy : null;
}

function convertLocation({ coords, timestamp, mocked }: Location.LocationObject): LocationSample {
  const hasAltitude =
    Platform.OS === 'android' ? coords.altitude !== 0 : (coords.altitudeAccuracy ?? 0) > 0;
  return {
    coords: {
      latitude: coords.latitude,
      longitude: coords.longitude,
      altitude: hasAltitude ? (coords.altitude ?? null) : null,
      accuracy: normalizeAccuracy(coords.accuracy),
      altitudeAccuracy: hasAltitude ? normalizeAccuracy(coords.altitudeAccuracy) : null,
    },
    timestamp,
    mocked: mocked ?? null,
  };
}

/** One native watch, without its cached, repeated and invalid fixes. */
function startNativeWatch(
  onSample: (sample: LocationSample) => void,
  onError: () => void,
): () => void {
  const startTime = Date.now();
  let previousTimestamp: number | null = null;
  let isStopped = false;

  function handleLocation(location: Location.LocationObject): void {
    // Only the first fixes are compared with the phone's clock, which can differ from GNSS time.
    const isInitial =
      previousTimestamp === null || Math.abs(Date.now() - startTime) < CACHE_BURST_DURATION_MS;
    const isCached = isInitial && location.timestamp < startTime;
    const isRepeated = location.timestamp === previousTimestamp;
    // Core Location marks invalid coordinates with a negative horizontal accuracy.
    const isInvalid = (location.coords.accuracy ?? 0) < 0;
    previousTimestamp = location.timestamp;
    if (!isStopped && !isCached && !isRepeated && !isInvalid) onSample(convertLocation(location));
  }

  function handleError(): void {
    if (!isStopped) onError();
  }

  const pendingSubscription = Location.watchPositionAsync(
    WATCH_OPTIONS,
    handleLocation,
    handleError,
  ).catch(handleError);
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

function watchPosition(listener: LocationListener): () => void {
  let stopNativeWatch: (() => void) | null = null;
  let isStopped = false;
  let isInBackground = false;
  let isCheckingAccess = false;
  let hasPrompted = false;
  let playServices: 'unchecked' | 'checked' | 'missing' =
    Platform.OS === 'android' ? 'unchecked' : 'checked';
  let hasRecentSample = false;

  function handleSample(sample: LocationSample): void {
    hasRecentSample = true;
    if (playServices === 'missing') void refreshWatch();
    playServices = 'checked';
    listener.onSample(sample);
  }

  /** An iOS watch ends after an error; the next poll starts another. */
  function interruptWatch(): void {
    stopNativeWatch?.();
    stopNativeWatch = null;
    if (!isStopped) listener.onInterruption();
  }

  async function checkPlayServices(): Promise<void> {
    playServices = 'checked';
    if (!(await detectMissingPlayServices()) || isStopped) return;
    playServices = 'missing';
    listener.onAccessChange('noPlayServices');
  }

  async function refreshWatch(): Promise<void> {
    if (isCheckingAccess || isInBackground) return;
    isCheckingAccess = true;
    try {
      const access = await readAccess(!hasPrompted);
      hasPrompted ||= access !== 'servicesOff';
      if (isStopped) return;
      const isGranted = access === 'precise' || access === 'approximate';
      listener.onAccessChange(isGranted && playServices === 'missing' ? 'noPlayServices' : access);
      if (isGranted && stopNativeWatch && playServices === 'unchecked') void checkPlayServices();
      if (!isGranted) interruptWatch();
      else if (!isInBackground) stopNativeWatch ??= startNativeWatch(handleSample, interruptWatch);
    } catch {
      interruptWatch();
    } finally {
      isCheckingAccess = false;
    }
  }

  const pollTimer = setInterval(() => {
    if (!hasRecentSample || !stopNativeWatch) void refreshWatch();
    hasRecentSample = false;
  }, ACCESS_POLL_INTERVAL_MS);
  // The monotonic clock can stop while the phone sleeps, so age alone cannot expire the last fix.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    isInBackground = state === 'background';
    if (isInBackground) interruptWatch();
    else void refreshWatch();
  });
  void refreshWatch();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    appStateSubscription.remove();
    interruptWatch();
  };
}

export function createLocationSource(): LocationSource {
  return {
    // Location.getAltitude on Android is ellipsoidal; CLLocation.altitude is above sea level.
    heightReference: Platform.OS === 'android' ? 'ellipsoid' : 'seaLevel',
    maxFixAgeMs: MAX_FIX_AGE_MS,
    isSimulated: false,
    watchPosition,
  };
}
