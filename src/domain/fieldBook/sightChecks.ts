import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { type Pointing, type SetupRecords } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import { getFollowedId, getKnownLevel, isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Tolerances } from '@/model/project';

import { computeBearing, computeDistance } from '../geometry/plane';
import type { InstrumentFrame } from './orientInstrument';
import { getSetupReduction, isBacksight } from './reduceInstrumentSetup';
import type { ReducedPointing } from './reducePointing';
import { computeMeanSight } from './sets';

/** Metres. Centring two tripods and taping their heights leave this much on a sight of any length. */
const MIN_CHECK_TOLERANCE = { plan: 0.01, height: 0.02 };

/** Measured minus known, in degrees and metres. */
export interface SightDifferences {
  directionDifference: number;
  distanceDifference: number | null;
  heightDifference: number | null;
  isPassed: boolean;
}

export interface SightCheck extends SightDifferences {
  /** A check pointing, or the first pointing of a backsight. */
  pointing: Pointing;
  name: string;
  /** The sight alone orients the setup, so its direction is not checked. */
  definesOrientation: boolean;
}

/** Passes within the project's closure ratio and height tolerance, for the length of the sight. */
export function compareSight(
  { station, zeroBearing, scaleFactor }: InstrumentFrame,
  sight: ReducedPointing,
  known: SpatialPoint,
  { closureDenominator, heightPerRootKilometre }: Tolerances,
): SightDifferences {
  const length = computeDistance(station, known) / scaleFactor;
  const directionDifference = normalizeSignedAngle(
    sight.direction + zeroBearing - computeBearing(station, known),
  );
  const distanceDifference =
    sight.horizontalDistance === null ? null : sight.horizontalDistance - length;
  const heightDifference =
    sight.heightDifference === null || station.z === null || known.z === null
      ? null
      : station.z + sight.heightDifference - known.z;
  const planDifference = Math.hypot(
    directionDifference * RADIANS_PER_DEGREE * length,
    distanceDifference ?? 0,
  );
  const heightTolerance = heightPerRootKilometre * Math.sqrt(length / 1000);
  const isPassed =
    planDifference <= Math.max(MIN_CHECK_TOLERANCE.plan, length / closureDenominator) &&
    Math.abs(heightDifference ?? 0) <= Math.max(MIN_CHECK_TOLERANCE.height, heightTolerance);
  return { directionDifference, distanceDifference, heightDifference, isPassed };
}

/** Each backsight, then each check in order of observation, against the points as they are now. */
export function listSightChecks(
  records: SetupRecords,
  points: PointList,
  tolerances: Tolerances,
): SightCheck[] {
  const reduction = getSetupReduction(records);
  if (!reduction.ok) return [];
  const { setup, pointings } = records;
  const { backsights } = reduction.value;
  const checks = pointings
    .filter(({ role }) => role === 'check')
    .map((check) => computeMeanSight([check], setup));
  return backsights.concat(checks).flatMap((sight) => {
    const [pointing] = sight.pointings;
    const point = points.findById(pointing.pointId);
    if (!point || !isPlotted(point)) return [];
    if (isBacksight(pointing) && getFollowedId(point.positionOrigin) === setup.id) return [];
    return {
      ...compareSight(reduction.value, sight, { ...point, z: getKnownLevel(point) }, tolerances),
      pointing,
      name: point.name,
      definesOrientation:
        isBacksight(pointing) && backsights.length === 1 && setup.method !== 'circle',
    };
  });
}

/** A sole backsight without a distance agrees with any point. */
export function isUnchecked({ definesOrientation, distanceDifference }: SightCheck): boolean {
  return definesOrientation && distanceDifference === null;
}
