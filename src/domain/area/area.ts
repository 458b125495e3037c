import { joinSentences, type Label, msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type InputError,
  type Outcome,
  type Warning,
} from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { computeCentralAngle } from '@/domain/geometry/arc';
import { computeCourse, type Course } from '@/domain/geometry/course';
import { computeDistance } from '@/domain/geometry/plane';
import { computeBulge } from '@/domain/geometry/polyline';
import { type PlanePoint, type Vertex } from '@/model/geometry';

import { type Crossing, findCrossings } from './crossings';
import { computeSignedArea, type Ring } from './ring';

/** Points closer than this many metres are the same point: half of the last exported decimal. */
const DUPLICATE_DISTANCE = 0.00005;
const MAX_NAMED_CROSSING_COUNT = 4;

export interface ArcSide {
  radius: number;
  turn: 'left' | 'right';
  /** The central angle exceeds 180°. */
  isMajor: boolean;
}

export interface Corner extends PlanePoint {
  name: string;
  /** Standard deviation of each coordinate in metres; null when it is unknown. */
  sigma: number | null;
  /** Makes the side to the next corner an arc. */
  arc: ArcSide | null;
}

export interface Parcel {
  /** The input without a last point that repeats the first. */
  corners: readonly Corner[];
  ring: Ring;
  /** Side i runs from corner i to the next corner. */
  sides: Course[];
  area: number;
  perimeter: number;
  isClockwise: boolean;
  /** Standard deviation of the area; null when no corner has a `sigma`. */
  areaSigma: number | null;
  crossings: Crossing[];
}

export function getSideName(corners: readonly { name: string }[], index: number): Label {
  return msg('{from} to {to}', {
    from: corners[index].name,
    to: corners[(index + 1) % corners.length].name,
  });
}

/** First-order propagation of independent errors: σ² = ¼ Σ σᵢ² |Pᵢ₊₁ − Pᵢ₋₁|². */
function computeAreaSigma(corners: readonly Corner[]): number | null {
  let variance = 0;
  corners.forEach(({ sigma }, index) => {
    if (sigma === null) return;
    const previous = corners[(index || corners.length) - 1];
    variance +=
      ((sigma * computeDistance(previous, corners[(index + 1) % corners.length])) / 2) ** 2;
  });
  return variance > 0 ? Math.sqrt(variance) : null;
}

/** The vertices of a line through `corners`. `radiusFactor` converts their radii to grid distances. */
export function buildCornerPath(
  corners: readonly Corner[],
  isClosed: boolean,
  radiusFactor: number,
): Outcome<Ring> {
  const errors: InputError[] = [];
  const ring = corners.map((corner, index): Vertex => {
    const { e, n, arc } = corner;
    if (!isClosed && index === corners.length - 1) return { e, n };
    const chord = computeDistance(corner, corners[(index + 1) % corners.length]);
    if (chord < DUPLICATE_DISTANCE) {
      const message = msg('Same as the point before it');
      errors.push({
        code: 'duplicatePoint',
        path: ['points', (index + 1) % corners.length, 'point'],
        message,
      });
      return { e, n };
    }
    if (!arc) return { e, n };
    const angle = computeCentralAngle(chord, arc.radius * radiusFactor, arc.isMajor);
    if (angle !== null) return { e, n, bulge: computeBulge(arc.turn === 'right' ? angle : -angle) };
    errors.push({
      code: 'radiusTooSmall',
      path: ['points', index, 'radius'],
      message: msg('Must be at least half the chord: {length}', {
        length: { kind: 'length', value: chord / radiusFactor / 2 },
      }),
    });
    return { e, n };
  });
  return errors.length > 0 ? { ok: false, errors } : createSuccess(ring);
}

export function describeCrossings(
  corners: readonly { name: string }[],
  crossings: readonly Crossing[],
): Warning[] {
  if (crossings.length === 0) return [];
  const sentences = crossings.slice(0, MAX_NAMED_CROSSING_COUNT).map(([first, second]) =>
    msg('Side {first} meets side {second}.', {
      first: getSideName(corners, first),
      second: getSideName(corners, second),
    }),
  );
  if (crossings.length > MAX_NAMED_CROSSING_COUNT) sentences.push(msg('More sides meet.'));
  return [
    { code: 'selfIntersection', message: msg('Polygon crosses itself; area may be wrong') },
    { code: 'crossingSides', message: joinSentences(sentences) },
  ];
}

/** Grid area and perimeter. `radiusFactor` converts the radii of `points` to grid distances. */
export function computeArea(points: readonly Corner[], radiusFactor = 1): Outcome<Parcel> {
  const repeatsFirst =
    points.length > 1 && computeDistance(points[0], points[points.length - 1]) < DUPLICATE_DISTANCE;
  const corners = repeatsFirst ? points.slice(0, -1) : points;
  if (corners.length < 3) {
    return createFailure('tooFewPoints', ['points'], msg('Enter at least 3 different points'));
  }
  const outcome = buildCornerPath(corners, true, radiusFactor);
  if (!outcome.ok) return outcome;

  const ring = outcome.value;
  const sides = ring.map((vertex, index) => computeCourse(vertex, ring[(index + 1) % ring.length]));
  const signedArea = computeSignedArea(ring);
  const crossings = findCrossings(ring);
  const parcel: Parcel = {
    corners,
    ring,
    sides,
    area: Math.abs(signedArea),
    perimeter: computeSum(sides, (side) => side.length),
    isClockwise: signedArea < 0,
    areaSigma: computeAreaSigma(corners),
    crossings,
  };
  return createSuccess(parcel, describeCrossings(corners, crossings));
}
