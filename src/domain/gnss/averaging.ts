import { FIX_TYPES } from '@/model/observation';

import { addInQuadrature } from '../geodesy/coordinateAccuracy';
import { type Fix, isAccuracyWithin, isSameSource, lacksRequiredRtkFix } from './fix';

/** An occupation in progress. Times are milliseconds on the monotonic clock. */
export interface Averaging {
  fixes: readonly Fix[];
  /** Counts only the time with a usable fix. */
  elapsedMs: number;
  sampleTime: number;
  isPaused: boolean;
}

/** A longer gap between samples means that the app was suspended, which is not occupation time. */
const MAX_SAMPLE_GAP_MS = 2000;

/** A browser confirms an unchanged position by sending it again, which is no new measurement. */
function isRepeatedFix(fix: Fix, previousFix: Fix): boolean {
  return (['fixTime', 'latitude', 'longitude', 'rawHeight'] as const).every(
    (key) => fix[key] === previousFix[key],
  );
}

function getFixRank({ receiver }: Fix): number {
  return FIX_TYPES.indexOf(receiver?.solution.fixType ?? 'single');
}

export function startAveraging(firstFix: Fix, time: number): Averaging {
  return { fixes: [firstFix], elapsedMs: 0, sampleTime: time, isPaused: false };
}

/**
 * Samples the current `fix`, which is null when there is none. The average pauses for a fix outside
 * `accuracyLimit`, for one from a different receiver, whose height may be of another kind, and,
 * where an RTK fix is required, for one of a worse type than the first.
 */
export function advanceAveraging(
  averaging: Averaging,
  fix: Fix | null,
  time: number,
  accuracyLimit: number | null,
  transformationAccuracy: number | null = 0,
): Averaging {
  const { fixes, elapsedMs, sampleTime } = averaging;
  const isUsable =
    fix !== null &&
    isSameSource(fix, fixes[0]) &&
    !(lacksRequiredRtkFix(fix) && getFixRank(fix) < getFixRank(fixes[0])) &&
    (accuracyLimit === null ||
      isAccuracyWithin(
        addInQuadrature(fix.horizontalAccuracy, transformationAccuracy),
        accuracyLimit,
      ));
  if (!isUsable) return { ...averaging, sampleTime: time, isPaused: true };
  // The first GGA after a change of fix type precedes its GST, and would void the mean's accuracy.
  const lacksAccuracy = fix.horizontalAccuracy === null && fixes[0].horizontalAccuracy !== null;
  return {
    fixes: lacksAccuracy || isRepeatedFix(fix, fixes[fixes.length - 1]) ? fixes : [...fixes, fix],
    elapsedMs: elapsedMs + Math.min(time - sampleTime, MAX_SAMPLE_GAP_MS),
    sampleTime: time,
    isPaused: false,
  };
}
