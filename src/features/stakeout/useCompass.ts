import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import type { Fix } from '@/domain/gnss/fix';
import { computeDeclination } from '@/domain/stakeout/declination';
import type { CompassSample } from '@/services/location';
import { useServices } from '@/services/services';

interface CompassState {
  /** Degrees clockwise from true north; null without a sample. */
  trueHeading: number | null;
  needsCalibration: boolean;
  isTapRequired: boolean;
}

/** Degrees. A compass reports up to 60 times a second; smaller changes are not rendered. */
const MIN_HEADING_CHANGE = 1;

function isSameSample(previous: CompassSample | null, sample: CompassSample): boolean {
  return (
    previous?.north === sample.north &&
    previous.needsCalibration === sample.needsCalibration &&
    Math.abs(normalizeSignedAngle(sample.heading - previous.heading)) < MIN_HEADING_CHANGE
  );
}

/** A magnetic heading is corrected by the declination at `fix`. */
export function useCompass(isWatching: boolean, fix: Fix | undefined): CompassState {
  const { compass } = useServices();
  const [sample, setSample] = useState<CompassSample | null>(null);
  const [isTapRequired, setIsTapRequired] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isWatching) return undefined;
      const stopWatch = compass.watchHeading(
        (next) => setSample((previous) => (isSameSample(previous, next) ? previous : next)),
        setIsTapRequired,
      );
      return () => {
        stopWatch();
        setSample(null);
        setIsTapRequired(false);
      };
    }, [compass, isWatching]),
  );
  const [mountTime] = useState(Date.now);
  const isMagnetic = sample?.north === 'magnetic';
  const declination = useMemo(
    () => (isMagnetic && fix ? computeDeclination(fix, mountTime) : 0),
    [isMagnetic, fix, mountTime],
  );
  return {
    trueHeading: isWatching && sample ? normalizeBearing(sample.heading + declination) : null,
    needsCalibration: sample?.needsCalibration ?? false,
    isTapRequired,
  };
}
