import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Taping } from '@/model/fieldBook';
import type { PlanePoint } from '@/model/geometry';
import type { OutputPoint } from '@/model/report';

import { intersectCircles } from '../cogo/intersection';
import { areCoincident } from '../geometry/coincidence';
import { computeBearing, computePolarPoint } from '../geometry/plane';

const TURN_ANGLES = { left: -90, right: 90, ahead: 0 };

/** One position for an intersection, and one for each face. */
export function computeTapedPositions({
  control: [first, second],
  combinedFactor,
  measurement,
}: Pick<Taping, 'control' | 'combinedFactor' | 'measurement'>): Outcome<PlanePoint[]> {
  if (!second || areCoincident(first, second))
    return createFailure(
      'coincidentPoints',
      ['points'],
      msg('Choose two points at different positions.'),
    );
  const scaleFactor = combinedFactor ?? 1;
  let bearing = computeBearing(first, second);
  if (measurement.kind === 'faces') {
    let corner: PlanePoint = second;
    return createSuccess(
      measurement.faces.map(({ turn, distance }) => {
        bearing += TURN_ANGLES[turn];
        return (corner = computePolarPoint(corner, bearing, distance * scaleFactor));
      }),
    );
  }
  const [firstCircle, secondCircle] = [first, second].map((centre, index) => ({
    centre,
    radius: measurement.distances[index] * scaleFactor,
  }));
  const outcome = intersectCircles(firstCircle, secondCircle, ['distances']);
  if (!outcome.ok) return outcome;
  const { solutions } = outcome.value;
  return createSuccess(
    [solutions.find(({ key }) => key === measurement.side) ?? solutions[0]],
    outcome.warnings,
  );
}

/** A tape gives no elevation. */
export function computeTapedOutputs(taping: Taping): Outcome<OutputPoint[]> {
  const outcome = computeTapedPositions(taping);
  if (!outcome.ok) return outcome;
  const { code, lastCode = code, points } = taping;
  return createSuccess(
    outcome.value.slice(0, points.length).map(({ e, n }, index) => ({
      key: points[index].pointId,
      name: points[index].name,
      code: index === points.length - 1 ? lastCode : code,
      e,
      n,
      z: null,
    })),
  );
}
