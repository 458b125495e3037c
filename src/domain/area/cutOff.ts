import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { bisectInterval } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  interpolatePoint,
  type Line,
} from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import type { Parcel } from './area';
import { type BoundaryPoint, findBoundaryHits, sliceRing } from './boundaryHits';
import { computeSignedArea, type Ring } from './ring';

/** A point within this many metres of the pivot is the pivot. */
const PIVOT_DISTANCE = 1e-4;
/** A solution must give the required area to this many square metres. */
const AREA_TOLERANCE = 5e-4;
const SCAN_STEP_DEGREES = 2;

export type LineSide = 'left' | 'right';

export type CutOffRule =
  /** The part lies along the side. */
  | { type: 'parallel'; sideIndex: number }
  | { type: 'bearing'; bearing: number; partSide: LineSide }
  /** `partSide` is as seen from the pivot, facing into the parcel. */
  | { type: 'pivot'; pivot: PlanePoint; partSide: LineSide };

export interface CutOff {
  part: Ring;
  area: number;
  bearing: number;
  /** The start and end of each stretch of the line inside the parcel, in order along it. */
  ends: BoundaryPoint[];
}

/** Everything on one side of `line`. Separate pieces are joined by zero-area sides on the line. */
function cutByLine(ring: Ring, line: Line, partSide: LineSide): CutOff | null {
  const hits = findBoundaryHits(ring, line);
  if (hits.length === 0) return null;
  const part = hits.flatMap((hit, index) =>
    hit.isRightward === (partSide === 'right')
      ? sliceRing(ring, hit, hits[(index + 1) % hits.length])
      : [],
  );
  const ends = hits.sort((first, second) => first.along - second.along);
  return { part, area: Math.abs(computeSignedArea(part)), bearing: line.bearing, ends };
}

function cutOnBearing(parcel: Parcel, area: number, bearing: number, partSide: LineSide): CutOff[] {
  // Moving the line away from the part increases the part's area monotonically.
  const shiftBearing = bearing + (partSide === 'right' ? -90 : 90);
  const cutAtShift = (shift: number): CutOff | null => {
    const origin = computePolarPoint(parcel.ring[0], shiftBearing, shift);
    return cutByLine(parcel.ring, { origin, bearing }, partSide);
  };
  // The interval is asymmetric so that no trial line passes through the first corner, where a
  // line without hits could be on either edge of the parcel.
  const solution = bisectInterval(-parcel.perimeter, parcel.perimeter / 2, (shift) => {
    const cut = cutAtShift(shift);
    return cut ? cut.area < area : shift < 0;
  });
  const cut = cutAtShift(solution);
  return cut ? [cut] : [];
}

/** The part on one side of the first stretch of `ray` inside the parcel; null when it misses. */
function cutByRay(
  parcel: Parcel,
  ray: Line,
  cornerIndex: number,
  partSide: LineSide,
): CutOff | null {
  const { ring, isClockwise } = parcel;
  const hits = findBoundaryHits(ring, ray).sort((first, second) => first.along - second.along);
  const exitIndex = hits.findIndex(
    (hit) => hit.along > PIVOT_DISTANCE && hit.isRightward === isClockwise,
  );
  if (exitIndex < 1 || (cornerIndex >= 0 && hits[exitIndex - 1].along > PIVOT_DISTANCE))
    return null;
  const exit = hits[exitIndex];
  // Behind a re-entrant corner the line is still inside the parcel, but the cut starts at the corner.
  const entry =
    cornerIndex >= 0
      ? { e: ring[cornerIndex].e, n: ring[cornerIndex].n, sideIndex: cornerIndex, fraction: 0 }
      : hits[exitIndex - 1];
  const part =
    isClockwise === (partSide === 'right')
      ? sliceRing(ring, exit, entry)
      : sliceRing(ring, entry, exit);
  return {
    part,
    area: Math.abs(computeSignedArea(part)),
    bearing: ray.bearing,
    ends: [entry, exit],
  };
}

/** Regular bearings, and one towards each side so that a narrow or distant parcel is not missed. */
function listScanBearings(ring: Ring, pivot: PlanePoint): number[] {
  const bearings = ring.map((vertex, index) =>
    computeBearing(pivot, interpolatePoint(vertex, ring[(index + 1) % ring.length], 0.5)),
  );
  for (let bearing = 0; bearing <= 360; bearing += SCAN_STEP_DEGREES) bearings.push(bearing);
  return bearings.sort((first, second) => first - second);
}

/**
 * The area is not a continuous function of the bearing in a concave parcel, so every bracket of a
 * scan is bisected and its result verified. The solution whose ends are nearest the pivot is first.
 */
function* cutThroughPivot(
  parcel: Parcel,
  area: number,
  pivot: PlanePoint,
  partSide: LineSide,
): Job<CutOff[]> {
  const cornerIndex = parcel.ring.findIndex(
    (vertex) => computeDistance(vertex, pivot) < PIVOT_DISTANCE,
  );
  const origin = parcel.ring[cornerIndex] ?? pivot;
  const cutAtBearing = (bearing: number): CutOff | null =>
    cutByRay(parcel, { origin, bearing: normalizeBearing(bearing) }, cornerIndex, partSide);
  /** -1 when the part is too small, 1 when it is not, and 0 when the ray misses the parcel. */
  const compareArea = (bearing: number): number => {
    const cut = cutAtBearing(bearing);
    return cut ? Math.sign(cut.area - area) || 1 : 0;
  };

  const bearings = listScanBearings(parcel.ring, origin);
  const solutions: CutOff[] = [];
  let highSign = compareArea(bearings[0]);
  for (let index = 1; index < bearings.length; index++) {
    const lowSign = highSign;
    highSign = compareArea(bearings[index]);
    yield index / bearings.length;
    if (lowSign === highSign) continue;
    const isBelow = (bearing: number): boolean =>
      lowSign === 0 ? compareArea(bearing) !== highSign : compareArea(bearing) === lowSign;
    const cut = cutAtBearing(bisectInterval(bearings[index - 1], bearings[index], isBelow));
    if (cut && Math.abs(cut.area - area) < AREA_TOLERANCE) solutions.push(cut);
  }
  const sumDistances = ({ ends }: CutOff): number =>
    computeDistance(pivot, ends[0]) + computeDistance(pivot, ends[1]);
  return solutions.sort((first, second) => sumDistances(first) - sumDistances(second));
}

function* findCutOffs(parcel: Parcel, area: number, rule: CutOffRule): Job<CutOff[]> {
  if (rule.type === 'pivot') return yield* cutThroughPivot(parcel, area, rule.pivot, rule.partSide);
  if (rule.type === 'bearing') return cutOnBearing(parcel, area, rule.bearing, rule.partSide);
  const { bearing } = parcel.sides[rule.sideIndex];
  return cutOnBearing(parcel, area, bearing, parcel.isClockwise ? 'left' : 'right');
}

/** Finds the straight line that cuts the grid area `area` off the parcel. */
export function* computeCutOff(
  parcel: Parcel,
  area: number,
  rule: CutOffRule,
): Job<Outcome<CutOff>> {
  if (parcel.crossings.length > 0) {
    return createFailure(
      'selfIntersection',
      ['cutArea'],
      msg('The polygon crosses itself, so it cannot be divided'),
    );
  }
  if (area > parcel.area - AREA_TOLERANCE) {
    return createFailure('areaTooLarge', ['cutArea'], msg('Must be less than the whole area'));
  }
  const [cut, ...others] = yield* findCutOffs(parcel, area, rule);
  if (!cut) {
    const message = msg(
      'No single straight line from there cuts off this area. Try the other side or another point.',
    );
    return createFailure('noSolution', ['cutArea'], message);
  }
  const warnings: Warning[] = [];
  if (cut.ends.length > 2) {
    const message = msg(
      'The cut-off line leaves the polygon and re-enters it, so it makes more than two pieces',
    );
    warnings.push({ code: 'severalPieces', message });
  }
  if (
    others.some((other) => cut.ends.every((end) => computeDistance(end, other.ends[1]) > 0.001))
  ) {
    const message = msg(
      'More than one line through the point cuts off this area. The shortest is shown.',
    );
    warnings.push({ code: 'severalSolutions', message });
  }
  return createSuccess(cut, warnings);
}
