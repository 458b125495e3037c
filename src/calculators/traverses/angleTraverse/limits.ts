import type { AngleTraverse } from '@/domain/traverse/angleTraverse';
import type { Tolerances } from '@/model/project';

/** Faces that differ by more than this many times the tolerance of one angle are reported. */
const FACE_SPREAD_MULTIPLE = 3;

export interface AngleTraverseLimits {
  /** In degrees. */
  angularMisclosure: number;
  faceSpread: number;
  heightMisclosure: number;
}

export function computeLimits(
  { angleCount, traverse }: AngleTraverse,
  tolerances: Tolerances,
): AngleTraverseLimits {
  const angleTolerance = tolerances.angularSeconds / 3600;
  return {
    angularMisclosure: angleTolerance * Math.sqrt(angleCount),
    faceSpread: angleTolerance * FACE_SPREAD_MULTIPLE,
    // A getter, so that a traverse without heights does not depend on this tolerance.
    get heightMisclosure(): number {
      return tolerances.heightPerRootKilometre * Math.sqrt(traverse.totalLength / 1000);
    },
  };
}
