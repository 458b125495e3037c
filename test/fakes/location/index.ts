/** The position of acceptance check 9, at an ellipsoidal height of 80 m. */
export const SYDNEY_COORDS = {
  latitude: -33.8688,
  longitude: 151.2093,
  altitude: 80,
  accuracy: 4,
  altitudeAccuracy: 6,
};

/**
 * Location services that give every watch one fixed fix. `options.coords` overrides parts of the
 * fix, or is null for no fix. A test changes the state through `locationControl`.
 */
export function createLocationServices(options = {}) {
  const { heightReference = 'ellipsoid', maxFixAgeMs = null, mocked = false } = options;
  let access = options.access ?? 'precise';
  let coords = options.coords === null ? null : { ...SYDNEY_COORDS, ...options.coords };
  const positionListeners = new Set();
  const headingListeners = new Set();
  const wakeLocks = new Set();
  const openedSettingsPages = [];

  function notifyListener(listener) {
    listener.onAccessChange(access);
    if (coords && (access === 'precise' || access === 'approximate')) {
      listener.onSample({ coords, timestamp: Date.now(), mocked });
    }
  }

  function addMember(members, member) {
    members.add(member);
    return () => void members.delete(member);
  }

  return {
    locationSource: {
      heightReference,
      maxFixAgeMs,
      isSimulated: false,
      watchPosition(listener) {
        notifyListener(listener);
        return addMember(positionListeners, listener);
      },
    },
    compass: { watchHeading: (listener) => addMember(headingListeners, listener) },
    keepScreenAwake: () => addMember(wakeLocks, Symbol('wakeLock')),
    async openLocationSettings(page) {
      openedSettingsPages.push(page);
      return true;
    },
    getMonotonicTime: () => performance.now(),
    locationControl: {
      emitFix(changedCoords = {}) {
        coords = { ...(coords ?? SYDNEY_COORDS), ...changedCoords };
        positionListeners.forEach(notifyListener);
      },
      emitHeading(heading) {
        for (const listener of headingListeners) {
          listener({ heading, north: 'true', needsCalibration: false });
        }
      },
      setAccess(changedAccess) {
        access = changedAccess;
        positionListeners.forEach(notifyListener);
      },
      getWatchCount: () => positionListeners.size,
      isScreenAwake: () => wakeLocks.size > 0,
      openedSettingsPages,
    },
  };
}
