import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { type Course, updateCourse } from '@/domain/stakeout/guidance';
import type { LivePosition } from '@/features/location/useLivePosition';
import type { CaptureSettings } from '@/model/captureSettings';
import type { CompassSample } from '@/services/location';
import { useServices } from '@/services/services';

export interface Direction {
  /** The grid bearing at the top of the dial; null when north is up. */
  heading: number | null;
  /** Names the source for the user. */
  label: string;
}

/** Degrees. A compass reports up to 60 times a second; smaller changes are not rendered. */
const MIN_HEADING_CHANGE = 1;

function isSameSample(previous: CompassSample | null, reading: CompassSample): boolean {
  return (
    previous?.north === reading.north &&
    previous.needsCalibration === reading.needsCalibration &&
    Math.abs(normalizeSignedAngle(reading.heading - previous.heading)) < MIN_HEADING_CHANGE
  );
}

function useCompassReading(isWatching: boolean): CompassSample | null {
  const { compass } = useServices();
  const [reading, setReading] = useState<CompassSample | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!isWatching) return undefined;
      const stopWatch = compass.watchHeading((next) =>
        setReading((previous) => (isSameSample(previous, next) ? previous : next)),
      );
      return () => {
        stopWatch();
        setReading(null);
      };
    }, [compass, isWatching]),
  );
  return isWatching ? reading : null;
}

/** The direction faced: from `preferredSource`, else the direction of travel, else north. */
export function useDirection(
  position: LivePosition | null,
  preferredSource: CaptureSettings['stakeDirection'],
): Direction {
  const [storedCourse, setCourse] = useState<Course | null>(null);
  const course = position?.point
    ? updateCourse(storedCourse, position.point, position.fix.horizontalAccuracy)
    : storedCourse;
  if (course !== storedCourse) setCourse(course);
  // The phone's compass needs the location permission, which the first fix proves.
  const reading = useCompassReading(preferredSource === 'compass' && course !== null);

  if (preferredSource === 'north' || !position) return { heading: null, label: 'North up' };
  const travelBearing = course?.bearing ?? null;
  if (reading && !(reading.needsCalibration && travelBearing !== null)) {
    const heading = normalizeBearing(
      reading.heading - (position.grid.getConvergence(position.fix) ?? 0),
    );
    if (reading.needsCalibration) return { heading, label: 'Compass, not calibrated' };
    return { heading, label: reading.north === 'true' ? 'Compass' : 'Magnetic compass' };
  }
  return {
    heading: travelBearing,
    label: travelBearing === null ? 'North up until you walk' : 'Walking direction',
  };
}
