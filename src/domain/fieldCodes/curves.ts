import { computeSinCos, normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { clampValue } from '@/core/numbers';
import { type PlanePoint, type Vertex } from '@/model/geometry';

import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
} from '../geometry/plane';
import { computeBulge } from '../geometry/polyline';

/** Half the central angles, in degrees to the right, of the two chords of a three-point arc. */
function computeHalfSweeps(
  start: PlanePoint,
  middle: PlanePoint,
  end: PlanePoint,
): [number, number] {
  // Each is the inscribed angle at the opposite point.
  const chordBearing = computeBearing(start, end);
  return [
    normalizeSignedAngle(computeBearing(middle, end) - chordBearing),
    normalizeSignedAngle(chordBearing - computeBearing(start, middle)),
  ];
}

/** The direction of travel, in degrees, at the end of the segment from `start` to `end`. */
export function computeEndBearing(start: Vertex, end: Vertex): number {
  return computeBearing(start, end) - (2 * Math.atan(start.bulge ?? 0)) / RADIANS_PER_DEGREE;
}

/** The tangent at each point, from the circle through it and its neighbours. */
function listTangentBearings(points: readonly PlanePoint[]): number[] {
  const lastIndex = points.length - 1;
  return points.map((_, index) => {
    const middleIndex = clampValue(index, 1, lastIndex - 1);
    const [start, middle, end] = points.slice(middleIndex - 1, middleIndex + 2);
    const [firstHalfSweep, secondHalfSweep] = computeHalfSweeps(start, middle, end);
    if (index === lastIndex) return computeBearing(middle, end) + secondHalfSweep;
    return computeBearing(start, middle) + (index === 0 ? -firstHalfSweep : firstHalfSweep);
  });
}

/** The arc that leaves a point of a curve, and the second arc where one cannot meet both tangents. */
export interface CurveSpan {
  bulge: number;
  joint: (PlanePoint & { bulge: number }) | null;
}

/** An arc that turns this far from its chord, in degrees, is a reversal: its radius is unbounded. */
const MAX_HALF_SWEEP = 179;

/** 0 for an arc that is within a twentieth of a millimetre of its chord. */
function computeSpanBulge(chord: number, halfSweep: number): number {
  const bulge = computeBulge(2 * halfSweep);
  return Math.abs(bulge * chord) < 1e-4 ? 0 : bulge;
}

function fitSpan(
  start: PlanePoint,
  end: PlanePoint,
  startBearing: number,
  endBearing?: number,
): CurveSpan | null {
  const chord = computeDistance(start, end);
  const bearing = computeBearing(start, end);
  const startAngle = normalizeSignedAngle(startBearing - bearing);
  const endAngle =
    endBearing === undefined ? -startAngle : normalizeSignedAngle(endBearing - bearing);
  if (chord < LENGTH_TOLERANCE) return null;
  if (Math.max(Math.abs(startAngle), Math.abs(endAngle)) > MAX_HALF_SWEEP) return null;
  // Two arcs leave the single arc by about a sixteenth of the chord times the tangents' asymmetry.
  if ((chord * Math.abs(startAngle + endAngle) * RADIANS_PER_DEGREE) / 16 < LENGTH_TOLERANCE) {
    return { bulge: computeSpanBulge(chord, (endAngle - startAngle) / 2), joint: null };
  }
  // The biarc whose two chords are equal.
  const jointAngle = (startAngle - endAngle) / 4;
  const halfChord = chord / (2 * computeSinCos(jointAngle).cos);
  return {
    bulge: computeSpanBulge(halfChord, jointAngle - startAngle),
    joint: {
      ...computePolarPoint(start, bearing + jointAngle, halfChord),
      bulge: computeSpanBulge(halfChord, jointAngle + endAngle),
    },
  };
}

/**
 * A tangent-continuous chain of circular arcs through `points`, with one span for each segment. It
 * is one circle when the points are concyclic. Two points need `incomingBearing`, in degrees.
 * Null when the points coincide, double back or are collinear.
 */
export function fitCurve(points: readonly PlanePoint[], incomingBearing = 0): CurveSpan[] | null {
  const tangents = points.length > 2 ? listTangentBearings(points) : [incomingBearing];
  const spans = points
    .slice(1)
    .map((end, index) => fitSpan(points[index], end, tangents[index], tangents[index + 1]));
  const [origin] = points;
  const baseline =
    points.length > 2 ? computeBearing(origin, points[points.length - 1]) : tangents[0];
  const isCurved = points.some(
    (point) => Math.abs(computeLineOffset(origin, baseline, point).offset) >= LENGTH_TOLERANCE,
  );
  return isCurved && spans.every((span) => span !== null) ? spans : null;
}
