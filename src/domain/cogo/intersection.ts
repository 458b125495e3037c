import { computeSinCos, normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type FieldPath,
  type Outcome,
  type Warning,
} from '@/core/outcome';
import { areCoincident, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  type Line,
} from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

/** Degrees. Bearings are booked to 1″, so two that differ by 1″ can be the same bearing. */
const PARALLEL_TOLERANCE = 1.5 / 3600;

/** Degrees. Position error varies as 1 ÷ sin(cut angle), so it is twice that of a square cut here. */
const MIN_CUT_ANGLE = 30;

export interface Circle {
  centre: PlanePoint;
  radius: number;
}

export interface Solution extends PlanePoint {
  /** Order along a line's bearing, or side of the line from the first centre to the second. */
  key: 'only' | 'first' | 'second' | 'left' | 'right';
}

export interface Intersection {
  solutions: Solution[];
  /** The angle at which the two figures cross, from 0° to 90°. */
  cutAngle: number;
}

/** The angle between two undirected lines, from 0° to 90°. */
export function computeCutAngle(firstBearing: number, secondBearing: number): number {
  return Math.abs(normalizeSignedAngle(2 * (firstBearing - secondBearing))) / 2;
}

/** The lines must not be parallel. */
export function computeLineCrossing(first: Line, second: Line): PlanePoint {
  const { offset } = computeLineOffset(second.origin, second.bearing, first.origin);
  return computePolarPoint(
    first.origin,
    first.bearing,
    offset / computeSinCos(second.bearing - first.bearing).sin,
  );
}

function acceptSolutions(solutions: Solution[], cutAngle: number): Outcome<Intersection> {
  if (solutions.length === 2 && areCoincident(solutions[0], solutions[1])) {
    const message = msg(
      'Weak geometry. The figures only touch, so there is one solution, and a small error moves it a long way.',
    );
    return createSuccess({ solutions: [solutions[0]], cutAngle: 0 }, [
      { code: 'weakGeometry', message },
    ]);
  }
  const warning: Warning = {
    code: 'weakGeometry',
    message: msg(
      'Weak geometry. The angle of cut is {cutAngle}, under the limit of {minCutAngle}. An error moves the point {value} times as far as with a square cut.',
      {
        cutAngle: { kind: 'angle', value: cutAngle },
        minCutAngle: { kind: 'angle', value: MIN_CUT_ANGLE },
        value: (1 / computeSinCos(cutAngle).sin).toFixed(1),
      },
    ),
  };
  // The margin keeps a cut of exactly the limit from failing by rounding.
  return createSuccess({ solutions, cutAngle }, cutAngle < MIN_CUT_ANGLE - 1e-9 ? [warning] : []);
}

export function intersectLines(
  first: Line,
  second: Line,
  errorPath: FieldPath,
): Outcome<Intersection> {
  const cutAngle = computeCutAngle(first.bearing, second.bearing);
  if (cutAngle >= PARALLEL_TOLERANCE) {
    return acceptSolutions([{ key: 'only', ...computeLineCrossing(first, second) }], cutAngle);
  }
  const gap = Math.abs(computeLineOffset(first.origin, first.bearing, second.origin).offset);
  return gap < LENGTH_TOLERANCE
    ? createFailure(
        'coincidentLines',
        errorPath,
        msg('The two lines are the same line, so they have no single crossing'),
      )
    : createFailure(
        'parallelLines',
        errorPath,
        msg('The lines are parallel, {gap} apart', { gap: { kind: 'length', value: gap } }),
      );
}

export function intersectLineAndCircle(
  { origin, bearing }: Line,
  { centre, radius }: Circle,
  errorPath: FieldPath,
): Outcome<Intersection> {
  const { along, offset } = computeLineOffset(origin, bearing, centre);
  const gap = Math.abs(offset) - radius;
  if (gap >= LENGTH_TOLERANCE) {
    return createFailure(
      'circleMissesLine',
      errorPath,
      msg('The circle misses the line: this distance is {gap} too short', {
        gap: { kind: 'length', value: gap },
      }),
    );
  }
  const halfChord = Math.sqrt(Math.max(0, (radius - offset) * (radius + offset)));
  const first = computePolarPoint(origin, bearing, along - halfChord);
  const second = computePolarPoint(origin, bearing, along + halfChord);
  return acceptSolutions(
    [
      { key: 'first', ...first },
      { key: 'second', ...second },
    ],
    computeCutAngle(bearing, computeBearing(centre, first) + 90),
  );
}

/** The centres must not coincide. */
export function intersectCircles(
  first: Circle,
  second: Circle,
  errorPath: FieldPath,
): Outcome<Intersection> {
  const base = computeDistance(first.centre, second.centre);
  const sum = first.radius + second.radius;
  const difference = first.radius - second.radius;
  if (base - sum >= LENGTH_TOLERANCE) {
    return createFailure(
      'circlesApart',
      errorPath,
      msg('The circles miss: together the distances are {length} too short', {
        length: { kind: 'length', value: base - sum },
      }),
    );
  }
  const innerGap = Math.abs(difference) - base;
  if (innerGap >= LENGTH_TOLERANCE) {
    return createFailure(
      'nestedCircles',
      errorPath,
      msg('The circles miss: one lies inside the other, by {innerGap}', {
        innerGap: { kind: 'length', value: innerGap },
      }),
    );
  }
  // Clamping places circles that miss by less than the tolerance at their point of contact.
  const along = Math.max(
    -first.radius,
    Math.min(first.radius, (base + (difference * sum) / base) / 2),
  );
  const halfChord = Math.sqrt((first.radius - along) * (first.radius + along));
  const bearing = computeBearing(first.centre, second.centre);
  const foot = computePolarPoint(first.centre, bearing, along);
  const left = computePolarPoint(foot, bearing - 90, halfChord);
  const right = computePolarPoint(foot, bearing + 90, halfChord);
  return acceptSolutions(
    [
      { key: 'left', ...left },
      { key: 'right', ...right },
    ],
    computeCutAngle(computeBearing(first.centre, left), computeBearing(second.centre, left)),
  );
}
