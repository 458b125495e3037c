import type { CalculationContext } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { msg } from '@/core/message';
import {
  createSuccess,
  type InputError,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import { describeCrossings } from '@/domain/area/area';
import { findCrossings } from '@/domain/area/crossings';
import { computeDeed, type Deed, type DeedCall } from '@/domain/deed/deed';
import { type Monument, placeDeed, type Placement } from '@/domain/deed/monuments';
import { isClosureAccepted } from '@/domain/traverse/closure';
import { describeNameList } from '@/quantities/formatText';

import { CALL_ELEMENT_NAMES, type DeedInput } from './deedFields';

/** A deed that closes worse than 1:100 does not return to its beginning: its end is a corner. */
const RETURN_DENOMINATOR = 100;

/** In degrees. More than the declination of a magnetic bearing, outside polar regions. */
const MAX_EXPECTED_ROTATION = 30;

export interface FoundMonument extends Monument {
  name: string;
  pointId: string | null;
}

export interface DeedResult {
  deed: Deed;
  /** One for each distinct corner of the deed's path. */
  cornerNames: string[];
  /** The found monuments, or the point of beginning. */
  monuments: FoundMonument[];
  placement: Placement | null;
  scaleFactor: number;
}

function createCall(row: DeedInput['calls'][number]): DeedCall {
  const { type } = row;
  if (type !== 'line') return { ...row, type };
  return {
    type,
    bearing: requireValue(row.bearing, 'bearing'),
    distance: requireValue(row.distance, 'distance'),
  };
}

/** Moves an error from the hidden chord bearing to the choice that shows it. */
function moveHiddenError(error: InputError, { calls }: DeedInput): InputError {
  const [tableKey, rowIndex, columnKey] = error.path;
  const isHidden = columnKey === 'chordBearing' && calls[rowIndex as number].elements !== 'all';
  return isHidden ? { ...error, path: [tableKey, rowIndex, 'elements'] } : error;
}

function listMonuments({ start, monuments }: DeedInput): FoundMonument[] {
  if (start) return [{ ...start, cornerIndex: 0, isHeld: true }];
  return (monuments ?? []).map(({ corner, point, isHeld }) => ({
    ...point,
    cornerIndex: corner - 1,
    isHeld,
  }));
}

function validateCorners(monuments: readonly Monument[], cornerCount: number): InputError[] {
  return monuments.flatMap(({ cornerIndex }, index) => {
    const path = ['monuments', index, 'corner'];
    if (!Number.isInteger(cornerIndex) || cornerIndex >= cornerCount) {
      return [
        {
          code: 'range',
          path,
          message: msg('Enter a corner number from 1 to {cornerCount}', { cornerCount }),
        },
      ];
    }
    const isRepeated = monuments.findIndex((other) => other.cornerIndex === cornerIndex) < index;
    return isRepeated
      ? [{ code: 'repeatedCorner', path, message: msg('This corner already has a monument') }]
      : [];
  });
}

function describeDiscrepancies({ discrepancies }: Deed): Warning[] {
  return discrepancies.flatMap((list, index) =>
    list.map(({ element, stated, computed }) => ({
      code: 'curveDiscrepancy',
      message: msg(
        'Call {number}: the {element} is stated as {stated}, but the other curve data give {computed}',
        {
          number: index + 1,
          element: CALL_ELEMENT_NAMES[element],
          stated,
          computed,
        },
      ),
    })),
  );
}

function describeOrientation({ calls }: DeedInput, placement: Placement | null): Warning[] {
  const numbers = calls.flatMap(({ isAssumed }, index) => (isAssumed ? String(index + 1) : []));
  if (numbers.length > 0) {
    const message = msg(
      '{count, plural, one {The bearing of call {numbers} is assumed, so north is approximate} other {The bearings of calls {numbers} are assumed, so north, the angles between them and the area are approximate}}',
      { count: numbers.length, numbers: describeNameList(numbers) },
    );
    return [{ code: 'assumedBearing', message }];
  }
  if (!placement || Math.abs(placement.rotation) <= MAX_EXPECTED_ROTATION) return [];
  const message = msg(
    'The monuments turn the record bearings by {rotation}. Check the corner numbers',
    { rotation: { kind: 'angle', value: placement.rotation } },
  );
  return [{ code: 'largeRotation', message }];
}

export function computeDeedResult(
  input: DeedInput,
  { scale }: CalculationContext,
): Outcome<DeedResult> {
  const outcome = computeDeed(input.calls.map(createCall));
  if (!outcome.ok)
    return { ok: false, errors: outcome.errors.map((error) => moveHiddenError(error, input)) };
  const deed = outcome.value;
  const returnsToStart = isClosureAccepted(deed.closure, RETURN_DENOMINATOR);
  const ring = returnsToStart ? deed.path.slice(0, -1) : deed.path;
  const cornerNames = ring.map((_, index) => `${input.cornerPrefix}${index + 1}`);
  const monuments = listMonuments(input);
  const errors = validateCorners(monuments, ring.length);
  if (errors.length > 0) return { ok: false, errors };

  const scaleFactor = getAppliedFactor(scale);
  const placement = monuments.length > 0 ? placeDeed(deed.path, monuments, scaleFactor) : null;
  if (placement && !placement.ok) return placement;
  const warnings = [
    ...describeDiscrepancies(deed),
    ...describeOrientation(input, placement?.value ?? null),
    ...(returnsToStart
      ? describeCrossings(
          cornerNames.map((name) => ({ name })),
          findCrossings(ring),
        )
      : [
          {
            code: 'openFigure',
            message: msg('The calls do not return to the point of beginning; area may be wrong'),
          },
        ]),
  ];
  return createSuccess(
    { deed, cornerNames, monuments, placement: placement?.value ?? null, scaleFactor },
    warnings,
  );
}
