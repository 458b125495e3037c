import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance, interpolatePoint } from '@/domain/geometry/plane';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';

/** A shorter line has a bearing uncertain by over 5.7° (1σ), and a visibly biased distance. */
const MIN_LENGTH_IN_SIGMAS = 10;

export interface InversePoint extends SpatialPoint {
  /** Standard deviation of each horizontal coordinate in metres; null is taken as exact. */
  sigma: number | null;
}

export interface Inverse {
  bearing: number;
  backBearing: number;
  delta: PlanePoint;
  gridDistance: number;
  /** Grid distance ÷ scale factor. The slope values derive from it. */
  distance: number;
  /** Null unless both points have an elevation. `grade` is in percent. */
  slope: { heightDifference: number; distance: number; grade: number; angle: number } | null;
  /** Standard deviations for independent errors, in metres and degrees. */
  sigma: { distance: number; bearing: number } | null;
  midpoint: SpatialPoint;
}

export function computeInverse(
  from: InversePoint,
  to: InversePoint,
  scaleFactor: number,
): Outcome<Inverse> {
  if (areCoincident(from, to)) {
    return createFailure(
      'coincidentPoints',
      ['to'],
      msg('The two points are at the same position, so there is no bearing between them'),
    );
  }
  const bearing = computeBearing(from, to);
  const gridDistance = computeDistance(from, to);
  const distance = gridDistance / scaleFactor;
  const heightDifference = from.z === null || to.z === null ? null : to.z - from.z;
  const gridSigma = Math.hypot(from.sigma ?? 0, to.sigma ?? 0);
  const warnings: Warning[] = [];
  if (gridDistance < MIN_LENGTH_IN_SIGMAS * gridSigma) {
    warnings.push({
      code: 'weakGeometry',
      message: msg(
        'The line is shorter than {multiple} times its uncertainty, so its bearing is only a rough guide.',
        { multiple: MIN_LENGTH_IN_SIGMAS },
      ),
    });
  }
  const inverse: Inverse = {
    bearing,
    backBearing: normalizeBearing(bearing + 180),
    delta: { e: to.e - from.e, n: to.n - from.n },
    gridDistance,
    distance,
    slope:
      heightDifference === null
        ? null
        : {
            heightDifference,
            distance: Math.hypot(distance, heightDifference),
            grade: (100 * heightDifference) / distance,
            angle: Math.atan2(heightDifference, distance) / RADIANS_PER_DEGREE,
          },
    sigma:
      gridSigma === 0
        ? null
        : {
            distance: gridSigma / scaleFactor,
            bearing: Math.min(180, gridSigma / gridDistance / RADIANS_PER_DEGREE),
          },
    midpoint: {
      ...interpolatePoint(from, to, 0.5),
      z: from.z === null || to.z === null ? null : (from.z + to.z) / 2,
    },
  };
  return createSuccess(inverse, warnings);
}
