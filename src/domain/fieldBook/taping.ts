import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Taping } from '@/model/fieldBook';
import type { PlanePoint } from '@/model/geometry';
import type { OutputPoint } from '@/model/report';

import { areCoincident, LENGTH_TOLERANCE } from '../geometry/coincidence';
import { computeBearing, computeDistance, computePolarPoint } from '../geometry/plane';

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
  const [near, far] = measurement.distances.map((distance) => distance * scaleFactor);
  const base = computeDistance(first, second);
  if (Math.max(base - near - far, Math.abs(near - far) - base) > LENGTH_TOLERANCE) {
    const message = msg('These distances do not meet: the points are {base} apart.', {
      base: { kind: 'length', value: base / scaleFactor },
    });
    return createFailure('noIntersection', ['distances'], message);
  }
  const cosine = (near ** 2 + base ** 2 - far ** 2) / (2 * near * base);
  const angle = Math.acos(Math.max(-1, Math.min(1, cosine))) / RADIANS_PER_DEGREE;
  return createSuccess([
    computePolarPoint(first, bearing + (measurement.side === 'left' ? -angle : angle), near),
  ]);
}

/** A tape gives no elevation. */
export function computeTapedOutputs(taping: Taping): Outcome<OutputPoint[]> {
  const outcome = computeTapedPositions(taping);
  if (!outcome.ok) return outcome;
  const { code, points } = taping;
  return createSuccess(
    outcome.value
      .slice(0, points.length)
      .map(({ e, n }, index) => ({
        key: points[index].pointId,
        name: points[index].name,
        code,
        e,
        n,
        z: null,
      })),
  );
}
