import * as Location from 'expo-location';

import { normalizeBearing } from '@/core/angles';
import type { CompassSample } from '@/services/location';

import { watchScreenRotation } from './screenRotation';

/** Android gives other negative values where the declination is west, and they are valid. */
const UNKNOWN_TRUE_HEADING = -1;
/** On expo-location's scale of 0 to 3; below it the heading can be more than 35° wrong. */
const MIN_CALIBRATION_LEVEL = 2;

/** The compass needs the location permission, which nothing else asks for while a receiver is in use. */
async function watchDeviceHeading(
  listener: Location.LocationHeadingCallback,
): Promise<{ remove(): void }> {
  if (!(await Location.getForegroundPermissionsAsync()).granted)
    await Location.requestForegroundPermissionsAsync();
  return Location.watchHeadingAsync(listener);
}

export function watchHeading(listener: (sample: CompassSample) => void): () => void {
  let deviceHeading: Location.LocationHeadingObject | null = null;
  let screenRotation = 0;

  function emitSample(): void {
    if (!deviceHeading) return;
    const { trueHeading, magHeading, accuracy } = deviceHeading;
    const isTrue = trueHeading !== UNKNOWN_TRUE_HEADING;
    listener({
      heading: normalizeBearing((isTrue ? trueHeading : magHeading) + screenRotation),
      north: isTrue ? 'true' : 'magnetic',
      needsCalibration: accuracy < MIN_CALIBRATION_LEVEL,
    });
  }

  // A rejection means that there is no sensor or permission; guidance then uses the direction of travel.
  const pendingSubscriptions = Promise.allSettled([
    watchDeviceHeading((heading) => {
      deviceHeading = heading;
      emitSample();
    }),
    watchScreenRotation((rotation) => {
      if (rotation === screenRotation) return;
      screenRotation = rotation;
      emitSample();
    }),
  ]);
  return () =>
    void pendingSubscriptions.then((results) => {
      for (const result of results) if (result.status === 'fulfilled') result.value.remove();
    });
}
