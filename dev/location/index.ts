import type { LocationServices } from '@/services/location';

import type { ScriptedTrack } from './scriptedTrack';

const FIX_INTERVAL_MS = 1000;

/** Calls `callback` now and at every interval. Returns the function that stops it. */
function startInterval(callback: () => void): () => void {
  const timer = setInterval(callback, FIX_INTERVAL_MS);
  callback();
  return () => clearInterval(timer);
}

/** Location services that replay `track`. */
export function createLocationServices(track: ScriptedTrack): LocationServices {
  return {
    locationSource: {
      heightReference: 'ellipsoid',
      maxFixAgeMs: 5000,
      isSimulated: true,
      watchPosition(listener) {
        listener.onAccessChange('precise');
        return startInterval(() => {
          listener.onSample(track.getSample());
          track.advanceStep();
        });
      },
      setDestination: track.setDestination,
    },
    compass: {
      watchHeading: (listener) =>
        startInterval(() =>
          listener({ heading: track.getHeading(), north: 'true', needsCalibration: false }),
        ),
    },
    keepScreenAwake: () => () => {},
    openLocationSettings: async () => false,
    getMonotonicTime: () => performance.now(),
  };
}
