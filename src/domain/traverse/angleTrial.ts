import {
  computeSinCos,
  normalizeBearing,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
} from '@/core/angles';
import { computeBearing, computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import type { AngleTraverse } from './angleTraverse';
import { countCorrectedAngles } from './bearings';
import type { Trial } from './blunder';
import type { Leg } from './traverse';

/** A setup that is absent from the book. Its `distance` is horizontal. */
export interface MissingSetup extends Leg {
  angle: number;
  trial: Trial;
}

export interface AngleTrials {
  /** The closure after a change to the angle and the horizontal distance of one setup. */
  trySetup(setupIndex: number, angleChange: number, distanceChange: number): Trial;
  /** The change to the angle of one setup that closes best, in degrees. */
  findBestAngleChange(setupIndex: number): number;
  /** The setup that closes best when inserted at `setupIndex`; null when none can go there. */
  findMissingSetup(setupIndex: number): MissingSetup | null;
}

/** `sums[index]` plus the remainder of the last sum, rotated clockwise. */
function rotateRemainder(
  sums: readonly PlanePoint[],
  index: number,
  { sin, cos }: { sin: number; cos: number },
): PlanePoint {
  const pivot = sums[index];
  const e = sums[sums.length - 1].e - pivot.e;
  const n = sums[sums.length - 1].n - pivot.n;
  return { e: pivot.e + e * cos + n * sin, n: pivot.n + n * cos - e * sin };
}

/**
 * Evaluates a change in constant time. A changed angle rotates the rest of the traverse about its
 * station. Sharing the remaining angular misclosure is applied to first order, which is accurate
 * while that misclosure is within its tolerance.
 */
export function createAngleTrials(result: AngleTraverse, close: PlanePoint): AngleTrials {
  const { input, chain, traverse, correction, angularMisclosure, angleCount, closingSetupIndex } =
    result;
  const { legs, scaleFactor, totalLength } = traverse;
  const target = { e: close.e - input.start.e, n: close.n - input.start.n };
  const rawBearings = legs.map(
    (leg, index) => leg.bearing - correction * countCorrectedAngles(chain, index),
  );
  // Running sums of the unadjusted legs, and of each leg times its number of corrected angles.
  const positions = [ORIGIN];
  const moments = [ORIGIN];
  rawBearings.forEach((bearing, index) => {
    const distance = legs[index].distance * scaleFactor;
    positions.push(computePolarPoint(positions[index], bearing, distance));
    moments.push(
      computePolarPoint(moments[index], bearing, distance * countCorrectedAngles(chain, index)),
    );
  });

  return {
    trySetup(setupIndex, angleChange, distanceChange) {
      const stationIndex = setupIndex === closingSetupIndex ? legs.length : setupIndex;
      const rotation = computeSinCos(angleChange);
      const moment = rotateRemainder(moments, stationIndex, rotation);
      const rotatedEnd = rotateRemainder(positions, stationIndex, rotation);
      const end = distanceChange
        ? computePolarPoint(rotatedEnd, rawBearings[setupIndex], distanceChange * scaleFactor)
        : rotatedEnd;
      const isChecked = countCorrectedAngles(chain, stationIndex) > 0;
      const remainder =
        angularMisclosure === null
          ? undefined
          : normalizeSignedAngle(angularMisclosure + (isChecked ? angleChange : 0));
      const share = (-(remainder ?? 0) / angleCount) * RADIANS_PER_DEGREE;
      return {
        linearMisclosure: Math.hypot(
          end.e + share * moment.n - target.e,
          end.n - share * moment.e - target.n,
        ),
        totalLength: totalLength + distanceChange,
        angularMisclosure: remainder,
      };
    },
    // The angular misclosure gives the angle, and the linear misclosure along the new leg gives the
    // distance. The misclosure across the leg remains, and tests the position.
    findMissingSetup(setupIndex) {
      if (angularMisclosure === null || (setupIndex === 0 && chain.isFirstBearingFixed))
        return null;
      const entryBearing = rawBearings[setupIndex - 1] ?? input.orientation.bearing + 180;
      const bearing = normalizeBearing(entryBearing - angularMisclosure);
      const end = rotateRemainder(positions, setupIndex, computeSinCos(-angularMisclosure));
      const { sin, cos } = computeSinCos(bearing);
      const [gapE, gapN] = [target.e - end.e, target.n - end.n];
      const distance = (gapE * sin + gapN * cos) / scaleFactor;
      if (distance <= 0) return null;
      const trial = {
        linearMisclosure: Math.abs(gapE * cos - gapN * sin),
        totalLength: totalLength + distance,
      };
      return { angle: normalizeBearing(180 - angularMisclosure), bearing, distance, trial };
    },
    findBestAngleChange(setupIndex) {
      if (
        angularMisclosure !== null &&
        (setupIndex === closingSetupIndex || countCorrectedAngles(chain, setupIndex) > 0)
      ) {
        return -angularMisclosure;
      }
      const station = positions[setupIndex];
      return normalizeSignedAngle(
        computeBearing(station, target) - computeBearing(station, positions[legs.length]),
      );
    },
  };
}
