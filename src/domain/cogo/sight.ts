import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg, type RichText } from '@/core/message';
import { createSuccess, type InputError, type Outcome, type Warning } from '@/core/outcome';
import {
  DEFAULT_SIGHT_CORRECTIONS,
  getFaceLeftZenith,
  type InstrumentState,
  reducePointing,
} from '@/domain/fieldBook/reducePointing';
import {
  computeCurvatureAndRefraction,
  DEFAULT_REFRACTION_COEFFICIENT,
} from '@/domain/traverse/reduction';

/** Degrees. A steeper sight is rare, and is usually a vertical angle typed as a zenith angle. */
const MAX_INCLINATION = 45;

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

export function isSteepSight(zenith: number | null): boolean {
  return Math.abs(getFaceLeftZenith(zenith ?? 90) - 90) > MAX_INCLINATION;
}

/** A calculator has no inputs for corrections, so it takes the defaults of the field book. */
export function createInstrumentState(instrumentHeight: number | null): InstrumentState {
  return { instrumentHeight: instrumentHeight ?? 0, corrections: DEFAULT_SIGHT_CORRECTIONS };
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
  const instrument = createInstrumentState(instrumentHeight);
  let targetHeight = 0;
  const reducedSights = sights.map((sight, index): ReducedSight => {
    targetHeight = sight.targetHeight ?? targetHeight;
    const { zenith, distance } = sight;
    const { horizontalDistance, heightDifference } = reducePointing(
      { direction: 0, zenith, distance, targetHeight },
      instrument,
    );
    if (isSteepSight(zenith) && warnings.length === 0) {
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
    if (horizontalDistance === null || heightDifference === null)
      return { horizontalDistance, vertical: null };
    const curvatureAndRefraction = computeCurvatureAndRefraction(
      horizontalDistance,
      DEFAULT_REFRACTION_COEFFICIENT,
    );
    return {
      horizontalDistance,
      vertical: { targetHeight, curvatureAndRefraction, heightDifference },
    };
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
