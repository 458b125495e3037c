import type { LocationListener, LocationSample, LocationSource } from '@/services/location';

/** No timeout: a browser reports only changes, so silence means that the device is stationary. */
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

function watchPosition(listener: LocationListener): () => void {
  const { geolocation, permissions } = navigator;
  if (!geolocation || !isSecureContext) {
    listener.onAccessChange('unsupported');
    return () => {};
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  let watchId: number | null = null;

  function handlePosition(position: GeolocationPosition): void {
    listener.onAccessChange('precise');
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
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  /** A hidden page gets no updates, and only a new watch repeats an unchanged position. */
  function restartWatch(): void {
    clearWatch();
    listener.onInterruption();
    if (document.hidden) return;
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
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

export function createLocationSource(): LocationSource {
  return {
    // A browser passes on its operating system's altitude, and Apple's is above sea level.
    heightReference: /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'seaLevel' : 'ellipsoid',
    maxFixAgeMs: null,
    isSimulated: false,
    watchPosition,
  };
}
