import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg, type RichText } from '@/core/message';
import {
  createSuccess,
  type InputError,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import {
  computeCurvatureAndRefraction,
  DEFAULT_REFRACTION_COEFFICIENT,
  reduceSetup,
} from '@/domain/traverse/reduction';

/** Degrees. A steeper sight is rare, and is usually a vertical angle typed as a zenith angle. */
const MAX_INCLINATION = 45;

const NO_DIRECTIONS = { backsightLeft: null, backsightRight: null, angle: null, angleRight: null };

export interface Sight {
  /** Slope distance when there is a zenith angle, otherwise horizontal distance. */
  distance: number | null;
  /** Degrees, on face left. */
  zenith: number | null;
  /** Null repeats the previous sight's height, or is 0 in the first sight. */
  targetHeight: number | null;
}

export interface ReducedSight {
  horizontalDistance: number | null;
  /** Null without a zenith angle. `heightDifference` is from mark to mark. */
  vertical: {
    targetHeight: number;
    curvatureAndRefraction: number;
    heightDifference: number;
  } | null;
}

function validateSight({ zenith, distance }: Sight, tableKey: string, index: number): InputError[] {
  if (zenith === null) return [];
  if (zenith <= 0 || zenith >= 180) {
    // A face-right zenith leaves it unknown whether the horizontal reading is also turned by 180°.
    const message: RichText = msg(
      'Enter face-left readings: the zenith angle must be less than {angle}',
      { angle: { kind: 'angle', value: 180 } },
    );
    return [{ code: 'range', path: [tableKey, index, 'zenith'], message }];
  }
  if (distance !== null) return [];
  const message = msg('Enter the slope distance that goes with the zenith angle');
  return [{ code: 'blank', path: [tableKey, index, 'distance'], message }];
}

/** Reduces slope distances. Error paths start with `tableKey`. */
export function reduceSights(
  sights: readonly Sight[],
  instrumentHeight: number | null,
  tableKey: string,
): Outcome<ReducedSight[]> {
  const errors = sights.flatMap((sight, index) => validateSight(sight, tableKey, index));
  if (errors.length > 0) return { ok: false, errors };
  const warnings: Warning[] = [];
  let targetHeight = 0;
  const reducedSights = sights.map((sight, index): ReducedSight => {
    targetHeight = sight.targetHeight ?? targetHeight;
    const { zenith, horizontalDistance, curvatureAndRefraction, heightDifference } = reduceSetup(
      { ...sight, ...NO_DIRECTIONS, zenithRight: null, instrumentHeight, targetHeight },
      DEFAULT_REFRACTION_COEFFICIENT,
    );
    if (zenith && Math.abs(zenith.value - 90) > MAX_INCLINATION && warnings.length === 0) {
      warnings.push({
        code: 'steepSight',
        message: msg(
          'Row {number} is steeper than {maxInclination}. Check its zenith angle: a level sight reads {angle}.',
          {
            number: index + 1,
            maxInclination: { kind: 'angle', value: MAX_INCLINATION },
            angle: { kind: 'angle', value: 90 },
          },
        ),
      });
    }
    const vertical = zenith && {
      targetHeight,
      curvatureAndRefraction: requireValue(curvatureAndRefraction, 'curvatureAndRefraction'),
      heightDifference: requireValue(heightDifference, 'heightDifference'),
    };
    return { horizontalDistance, vertical };
  });
  return createSuccess(reducedSights, warnings);
}

/** The readings to a target that is `rise` metres above the instrument's axis. */
export function computeSlopeReadings(
  horizontalDistance: number,
  rise: number,
  refractionCoefficient = DEFAULT_REFRACTION_COEFFICIENT,
): { zenith: number; slopeDistance: number } {
  const vertical = rise - computeCurvatureAndRefraction(horizontalDistance, refractionCoefficient);
  return {
    zenith: Math.atan2(horizontalDistance, vertical) / RADIANS_PER_DEGREE,
    slopeDistance: Math.hypot(horizontalDistance, vertical),
  };
}
