import type { LocationListener, LocationSample, LocationSource } from '@/services/location';

const MAX_FIX_AGE_MS = 5000;
/** Leaves the browser the rest of `MAX_FIX_AGE_MS` to confirm a silent position. */
const CONFIRMATION_DELAY_MS = 2000;

/** No timeout: a browser reports only changes, so a stationary device is silent. */
const WATCH_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

function convertPosition({ coords, timestamp }: GeolocationPosition): LocationSample {
  return {
    coords: {
      latitude: coords.latitude,
      longitude: coords.longitude,
      altitude: coords.altitude ?? null,
      // No measurement is exact, so an accuracy of 0 is an unknown accuracy.
      accuracy: coords.accuracy || null,
      altitudeAccuracy: coords.altitudeAccuracy || null,
    },
    timestamp,
    mocked: null,
  };
}

function watchPosition(listener: LocationListener, confirmsPosition: boolean): () => void {
  const { geolocation, permissions } = navigator;
  if (!geolocation || !isSecureContext) {
    listener.onAccessChange('unsupported');
    return () => {};
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  let watchId: number | null = null;
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  function handlePosition(position: GeolocationPosition): void {
    listener.onAccessChange('precise');
    clearTimeout(confirmationTimer);
    if (confirmsPosition) confirmationTimer = setTimeout(renewWatch, CONFIRMATION_DELAY_MS);
    listener.onSample(convertPosition(position));
  }

  function handleError(error: GeolocationPositionError): void {
    if (error.code === error.PERMISSION_DENIED) {
      listener.onAccessChange('denied');
    } else {
      listener.onAccessChange('precise');
      listener.onInterruption();
    }
  }

  function clearWatch(): void {
    clearTimeout(confirmationTimer);
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  /** A hidden page gets no updates, and only a new watch repeats an unchanged position. */
  function renewWatch(): void {
    clearWatch();
    if (document.hidden) return;
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function restartWatch(): void {
    listener.onInterruption();
    renewWatch();
  }

  document.addEventListener('visibilitychange', restartWatch, { signal });
  permissions
    ?.query({ name: 'geolocation' })
    .then((status) => status.addEventListener('change', restartWatch, { signal }))
    // Without the Permissions API a new grant takes effect when the watch next restarts.
    .catch(() => null);
  restartWatch();

  return () => {
    abortController.abort();
    clearWatch();
  };
}

/** A touch device is carried, so its silence can also mean a lost signal. A desktop stays put. */
export function createLocationSource(isTouchDevice: boolean): LocationSource {
  return {
    // A browser passes on its operating system's altitude, and Apple's is above sea level.
    heightReference: /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'seaLevel' : 'ellipsoid',
    maxFixAgeMs: isTouchDevice ? MAX_FIX_AGE_MS : null,
    isSimulated: false,
    watchPosition: (listener) => watchPosition(listener, isTouchDevice),
  };
}
