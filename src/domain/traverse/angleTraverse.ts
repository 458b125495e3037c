import { type Label, msg } from '@/core/message';
import {
  createSuccess,
  type InputError,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import type { SpatialPoint } from '@/model/geometry';

import { type AngleChain, type CarriedBearings, carryBearings } from './bearings';
import { carryHeights, type StationHeights } from './heights';
import { type BookedSetup, type ReducedSetup, reduceSetup } from './reduction';
import { type AdjustmentRule, computeTraverse, type Traverse } from './traverse';

export interface AngleTraverseInput {
  start: SpatialPoint;
  /** Null for an open traverse. */
  close: SpatialPoint | null;
  /** The known bearing at the start, to the backsight or along the first leg. */
  orientation: { sight: 'backsight' | 'firstLeg'; bearing: number };
  /** The known bearing of the closing sight; `firstLeg` when a loop sights its second station. */
  closingBearing: number | 'firstLeg' | null;
  /** One for each leg, at its start. A last setup without a distance is the closing sight. */
  setups: readonly BookedSetup[];
  carriesHeights: boolean;
  refractionCoefficient: number;
  scaleFactor: number;
  rule: AdjustmentRule;
}

export interface AngleTraverse extends CarriedBearings {
  input: AngleTraverseInput;
  setups: ReducedSetup[];
  /** The setup that holds the closing angle; null without an angular closure. */
  closingSetupIndex: number | null;
  chain: AngleChain;
  traverse: Traverse;
  heights: StationHeights | null;
}

function countLegs(setups: readonly BookedSetup[]): number {
  return setups.length > 1 && setups[setups.length - 1].distance === null
    ? setups.length - 1
    : setups.length;
}

function validateSetups(input: AngleTraverseInput): InputError[] {
  const { setups, orientation, closingBearing } = input;
  const legCount = countLegs(setups);
  const errors: InputError[] = [];
  setups.forEach((setup, index) => {
    const addError = (code: string, key: keyof BookedSetup, message: Label): void => {
      errors.push({ code, path: ['setups', index, key], message });
    };
    if (index > 0 || orientation.sight === 'backsight') {
      if (setup.angle === null) addError('blank', 'angle', msg('Enter a value'));
    } else if (setup.angle !== null && closingBearing !== 'firstLeg') {
      addError('unusedAngle', 'angle', msg('Leave blank: the bearing of the first leg is given'));
    } else if (setup.angle !== null && legCount < setups.length) {
      addError(
        'repeatedAngle',
        'angle',
        msg('Enter the angle at the start once: here or in the last setup'),
      );
    }
    if (setup.backsightLeft === null && setup.backsightRight !== null) {
      addError('blank', 'backsightLeft', msg('Enter a value'));
    }
    if (index === legCount) {
      if (closingBearing !== null) return;
      const message = input.close
        ? msg('Enter the distance, or choose the closing sight below')
        : msg('Enter the distance');
      return addError('blank', 'distance', message);
    }
    if (setup.distance === null) addError('blank', 'distance', msg('Enter a value'));
    if (setup.zenith !== null && setup.zenith % 180 === 0) {
      addError(
        'verticalSight',
        'zenith',
        msg('This sight is vertical. A level sight is 90° (100 gon).'),
      );
    }
  });
  if (input.carriesHeights && input.start.z === null) {
    const message = msg('Enter the elevation of the start to carry heights');
    errors.push({ code: 'blank', path: ['start', 'z'], message });
  }
  return errors;
}

function findClosingSetupIndex({ setups, orientation }: AngleTraverseInput): number | null {
  if (countLegs(setups) < setups.length) return setups.length - 1;
  return orientation.sight === 'firstLeg' && setups[0].angle !== null ? 0 : null;
}

function listWarnings({ input, angularMisclosure, heights }: AngleTraverse): Warning[] {
  const warnings: Warning[] = [];
  if (input.close && angularMisclosure === null) {
    const message = msg('No closing angle — the angles are not checked or adjusted');
    warnings.push({ code: 'noAngularClosure', message });
  }
  if (input.close && heights?.misclosure === null) {
    const message = msg('The closing point has no elevation — heights are not checked or adjusted');
    warnings.push({ code: 'noHeightClosure', message });
  }
  return warnings;
}

export function computeAngleTraverse(input: AngleTraverseInput): Outcome<AngleTraverse> {
  const errors = validateSetups(input);
  if (errors.length > 0) return { ok: false, errors };

  const { start, close, orientation, closingBearing, scaleFactor, rule } = input;
  const setups = input.setups.map((setup) => reduceSetup(setup, input.refractionCoefficient));
  const legSetups = setups.slice(0, countLegs(input.setups));
  const getAngle = (setup: ReducedSetup): number => requireValue(setup.angle, 'angle').value;
  const firstBearing =
    orientation.bearing + (orientation.sight === 'backsight' ? getAngle(setups[0]) : 0);
  const closingSetupIndex = findClosingSetupIndex(input);
  const chain: AngleChain = {
    firstBearing,
    isFirstBearingFixed: orientation.sight === 'firstLeg' || closingBearing === 'firstLeg',
    angles: legSetups.slice(1).map(getAngle),
    closingSight:
      closingSetupIndex === null || closingBearing === null
        ? null
        : {
            angle: getAngle(setups[closingSetupIndex]),
            bearing: closingBearing === 'firstLeg' ? firstBearing : closingBearing,
          },
  };
  const carriedBearings = carryBearings(chain);
  const legs = legSetups.map((setup, index) => ({
    bearing: carriedBearings.bearings[index],
    distance: requireValue(setup.horizontalDistance, 'horizontalDistance'),
  }));
  const outcome = computeTraverse({ start, close, legs, scaleFactor, rule });
  if (!outcome.ok) {
    return { ok: false, errors: outcome.errors.map((error) => ({ ...error, path: ['setups'] })) };
  }

  const traverse = outcome.value;
  const heights = input.carriesHeights
    ? carryHeights(
        traverse,
        legSetups.map((setup) => requireValue(setup.heightDifference, 'heightDifference')),
        requireValue(start.z, 'start.z'),
        close?.z ?? null,
      )
    : null;
  const result = { ...carriedBearings, input, setups, closingSetupIndex, chain, traverse, heights };
  return createSuccess(result, [...outcome.warnings, ...listWarnings(result)]);
}
