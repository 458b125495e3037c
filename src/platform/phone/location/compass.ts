import * as Location from 'expo-location';

import { normalizeBearing } from '@/core/angles';
import type { CompassSample } from '@/services/location';

/** Android gives other negative values where the declination is west, and they are valid. */
const UNKNOWN_TRUE_HEADING = -1;
/** On expo-location's scale of 0 to 3; below it the heading can be more than 35° wrong. */
const MIN_CALIBRATION_LEVEL = 2;

/** Needs the location permission to have been granted. */
export function watchHeading(listener: (reading: CompassSample) => void): () => void {
  const pendingSubscription = Location.watchHeadingAsync(
    ({ trueHeading, magHeading, accuracy }) => {
      const isTrue = trueHeading !== UNKNOWN_TRUE_HEADING;
      listener({
        heading: normalizeBearing(isTrue ? trueHeading : magHeading),
        north: isTrue ? 'true' : 'magnetic',
        needsCalibration: accuracy < MIN_CALIBRATION_LEVEL,
      });
    },
    // A rejection means that there is no compass; guidance then uses the direction of travel.
  ).catch(() => null);
  return () => void pendingSubscription.then((subscription) => subscription?.remove());
}
