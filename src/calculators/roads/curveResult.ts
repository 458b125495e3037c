import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type InputError, type Outcome } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { createAlignment } from '@/domain/alignment/alignment';
import { createCentreline } from '@/domain/alignment/centreline';
import { type KeyPoint, listStations } from '@/domain/alignment/stations';
import {
  computeSighting,
  type CurvePlacement,
  listTangentPoints,
  placeCurve,
  type Sighting,
} from '@/domain/curves/curveSetOut';
import { type HorizontalCurve, solveHorizontalCurve } from '@/domain/curves/horizontalCurve';
import { type DegreeDefinition, solveCircularCurve } from '@/domain/curves/solveCircularCurve';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, ORIGIN } from '@/domain/geometry/plane';
import type { Alignment } from '@/model/datasets/alignment';
import { BLANK_PARSE_FAILURE } from '@/quantities/parseResult';
import { getFootLength } from '@/quantities/units';

import type { CalculationContext } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import type { CurveInput } from './curveFields';
import { buildPegRows, type PegRow } from './pegs';

const DEFAULT_DEGREE_LENGTH_FEET = 100;

export type SetOutRow = PegRow & { sighting: Sighting | null };

export interface CurveResult {
  curve: HorizontalCurve;
  degreeDefinition: DegreeDefinition;
  /** False without a PI: `placement`, `alignment` and the pegs are then in a local frame. */
  isOnGrid: boolean;
  placement: CurvePlacement;
  alignment: Alignment;
  /** By distance along `alignment`. The chainages are null without a PI chainage. */
  tangentPoints: (KeyPoint & { chainage: number | null })[];
  /** Empty unless an interval or a PI is given. */
  rows: SetOutRow[];
}

function resolvePlacement(
  { pi, bearing, backPoint, turn, leftOffset, rightOffset }: CurveInput,
  delta: number,
  scaleFactor: number,
): Outcome<CurvePlacement> {
  const turnSign = turn === 'right' ? 1 : -1;
  if (!pi) {
    if ((bearing ?? backPoint ?? leftOffset ?? rightOffset) !== null) {
      return createFailure('blank', ['pi', 'e'], msg('Enter the PI to get peg coordinates'));
    }
    // The long chord runs across the sketch.
    const localBearing = 90 - (turnSign * delta) / 2;
    return createSuccess({ pi: ORIGIN, bearing: localBearing, turnSign, scaleFactor: 1 });
  }
  if (!backPoint) {
    return bearing === null
      ? createFailure('blank', ['bearing'], msg('Enter the bearing to the PI, or a back point'))
      : createSuccess({ pi, bearing, turnSign, scaleFactor });
  }
  if (bearing !== null) {
    return createFailure('conflict', ['bearing'], msg('Enter a bearing or a back point, not both'));
  }
  if (areCoincident(backPoint, pi)) {
    return createFailure('coincident', ['backPoint', 'e'], msg('Choose a point away from the PI'));
  }
  return createSuccess({ pi, bearing: computeBearing(backPoint, pi), turnSign, scaleFactor });
}

/** The elements are optional fields, but a mode that names two of them needs both. */
function listBlankErrors(input: CurveInput): InputError[] {
  const { code, message } = BLANK_PARSE_FAILURE;
  return input.mode
    .split('-')
    .filter((key) => input[key as keyof CurveInput] === null)
    .map((key) => ({ code, path: [key], message }));
}

function solveCurve(input: CurveInput & DegreeDefinition): Outcome<HorizontalCurve> {
  const errors = listBlankErrors(input);
  if (errors.length > 0) return { ok: false, errors };
  const circular = solveCircularCurve(input);
  if (!circular.ok) return circular;
  const { delta, radius } = circular.value;
  const entryLength = input.transitionLength ?? 0;
  const exitLength = input.exitLength ?? entryLength;
  const path = [exitLength > entryLength ? 'exitLength' : 'transitionLength'];
  const outcome = solveHorizontalCurve({ delta, radius, entryLength, exitLength }, path);
  return outcome.ok ? createSuccess(outcome.value, circular.warnings) : outcome;
}

export function* computeCurveResult(
  input: CurveInput,
  { scale, format }: CalculationContext,
): Job<Outcome<CurveResult>> {
  const degreeDefinition = {
    degreeBasis: input.degreeBasis,
    degreeLength:
      input.degreeLength ?? DEFAULT_DEGREE_LENGTH_FEET * getFootLength(format.lengthUnit),
  };
  const curveOutcome = solveCurve({ ...input, ...degreeDefinition });
  if (!curveOutcome.ok) return curveOutcome;
  const curve = curveOutcome.value;
  const placementOutcome = resolvePlacement(input, curve.delta, getAppliedFactor(scale));
  if (!placementOutcome.ok) return placementOutcome;
  const placement = placementOutcome.value;

  const straightLength = input.straightLength ?? 0;
  const curveChainage = input.piChainage === null ? null : input.piChainage - curve.entryTangent;
  const alignment = createAlignment({
    startChainage: (curveChainage ?? 0) - straightLength,
    scaleFactor: placement.scaleFactor,
    elements: placeCurve(curve, placement, straightLength),
  });
  const tangentPoints = listTangentPoints(curve).map(({ distance, label }) => ({
    label,
    distance: straightLength + distance,
    chainage: curveChainage === null ? null : curveChainage + distance,
  }));

  const isOnGrid = input.pi !== null;
  const centreline = createCentreline(alignment);
  const { interval } = input;
  const keyPoints = isOnGrid || interval !== null ? tangentPoints : [];
  const stations = listStations({ zones: centreline.zones, interval, keyPoints });
  if (!stations.ok) return stations;
  const pegJob = buildPegRows(centreline, stations.value, { ...input, format });
  const sightingJob = mapInSlices(yield* scaleProgress(pegJob, 0, 0.7), (row) => ({
    ...row,
    sighting: computeSighting(curve, row.distance - straightLength),
  }));
  const rows = yield* scaleProgress(sightingJob, 0.7, 1);

  const warnings = [...curveOutcome.warnings];
  if (curveChainage !== null && curveChainage < -1e-9) {
    const message = msg('{label} chainage is below 0', { label: tangentPoints[0].label });
    warnings.push({ code: 'negativeChainage', message });
  }
  return createSuccess(
    { curve, degreeDefinition, isOnGrid, placement, alignment, tangentPoints, rows },
    warnings,
  );
}
