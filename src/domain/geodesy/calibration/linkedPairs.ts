import { dequal } from 'dequal/lite';

import { includeIf } from '@/core/lists';
import { type Calibration, type CalibrationPair, type Georeference } from '@/model/georeference';
import { getKnownLevel, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { EMPTY_CALIBRATION } from './fitCalibration';

type KnownValues = Pick<CalibrationPair, 'e' | 'n' | 'z'>;
type PointFinder = Pick<PointList, 'findById'>;

/** Metres. More than the rounding of a value that was shown in a field and not edited. */
const ENTRY_ROUNDING = 0.0005;

/**
 * The link of a pair whose known `values` were filled from `point`. An observed point gets none: its
 * coordinates derive from the calibration.
 */
export function createControlLink(
  values: KnownValues,
  point: SurveyPoint | undefined,
): Pick<CalibrationPair, 'controlPointId' | 'typedValues'> {
  if (!point || point.observation) return {};
  const pointValues = { ...point, z: getKnownLevel(point) };
  const isTyped = (axis: keyof KnownValues): boolean => {
    const [value, pointValue] = [values[axis], pointValues[axis]];
    if (value === null || pointValue === null) return value !== pointValue;
    return Math.abs(value - pointValue) > ENTRY_ROUNDING;
  };
  return {
    controlPointId: point.id,
    typedValues: [
      ...includeIf(isTyped('e') || isTyped('n'), 'position' as const),
      ...includeIf(isTyped('z'), 'level' as const),
    ],
  };
}

/** A pair keeps its last values when a linked point is deleted. */
function refreshPair(pair: CalibrationPair, points: PointFinder): CalibrationPair {
  const { controlPointId, observedPointId, typedValues = [] } = pair;
  const observation = observedPointId && points.findById(observedPointId)?.observation;
  const linkedPoint = controlPointId ? points.findById(controlPointId) : undefined;
  const control = linkedPoint?.observation ? undefined : linkedPoint;
  const refreshedPair = {
    ...pair,
    ...(observation && { observation }),
    ...(control && !typedValues.includes('position') && { e: control.e, n: control.n }),
    ...(control && !typedValues.includes('level') && { z: getKnownLevel(control) }),
  };
  return dequal(refreshedPair, pair) ? pair : refreshedPair;
}

/**
 * Takes the current values of the points that the marks link, in the applied calibration. Returns
 * `georeference` itself when it is current.
 */
export function refreshCalibration(georeference: Georeference, points: PointFinder): Georeference {
  const { calibration } = georeference;
  if (!calibration) return georeference;
  const pairs = calibration.pairs.map((pair) => refreshPair(pair, points));
  if (pairs.every((pair, index) => pair === calibration.pairs[index])) return georeference;
  return { ...georeference, calibration: { ...calibration, pairs } };
}

/** The calibration as the user last left it, with the current values of its linked points. */
export function getEditedCalibration(
  { calibration, calibrationDraft }: Georeference,
  points: PointFinder | undefined,
): Calibration {
  const editedCalibration = calibrationDraft ?? calibration ?? EMPTY_CALIBRATION;
  if (!points) return editedCalibration;
  return {
    ...editedCalibration,
    pairs: editedCalibration.pairs.map((pair) => refreshPair(pair, points)),
  };
}
