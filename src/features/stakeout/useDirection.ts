import { useState } from 'react';

import { normalizeBearing } from '@/core/angles';
import { t } from '@/core/message';
import { type Course, updateCourse } from '@/domain/stakeout/guidance';
import type { LivePosition } from '@/features/location/useLivePosition';
import type { CaptureSettings } from '@/model/captureSettings';

import { useCompass } from './useCompass';

export interface Direction {
  /** The grid bearing at the top of the dial; null when north is up. */
  heading: number | null;
  /** Names the source for the user. */
  label: string;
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
  // Started after the first fix, so that it and the location watch never prompt at once.
  const { trueHeading, needsCalibration, isTapRequired } = useCompass(
    preferredSource === 'compass' && course !== null,
    position?.fix,
  );

  if (preferredSource === 'north' || !position) return { heading: null, label: t('North up') };
  const travelBearing = course?.bearing ?? null;
  if (trueHeading !== null && !(needsCalibration && travelBearing !== null)) {
    const heading = normalizeBearing(
      trueHeading - (position.grid.getConvergence(position.fix) ?? 0),
    );
    return { heading, label: needsCalibration ? t('Compass, not calibrated') : t('Compass') };
  }
  if (isTapRequired) return { heading: travelBearing, label: t('Tap to start the compass') };
  return {
    heading: travelBearing,
    label: travelBearing === null ? t('North up until you walk') : t('Walking direction'),
  };
}
