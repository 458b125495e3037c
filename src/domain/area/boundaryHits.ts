import { computeSinCos, normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import {
  computeBearing,
  computeLineOffset,
  computePolarPoint,
  interpolatePoint,
  type Line,
} from '@/domain/geometry/plane';
import { type Arc, computeArc } from '@/domain/geometry/polyline';
import { type PlanePoint, type Vertex } from '@/model/geometry';

import type { Ring } from './ring';

export interface BoundaryPoint extends PlanePoint {
  sideIndex: number;
  /** Position along the side, from 0 to 1. */
  fraction: number;
}

/** A point at which the boundary passes from one side of a line to the other. */
export interface BoundaryHit extends BoundaryPoint {
  /** Distance along the line from its origin. */
  along: number;
  /** The boundary continues on the right of the line. */
  isRightward: boolean;
}

/**
 * Splits the arc where it is parallel to the line, so that each piece crosses at most once. The
 * sides of its ends come from the caller, which keeps the hit count of a ring even.
 */
function findArcHits(
  arc: Arc,
  { origin, bearing }: Line,
  ends: { sideIndex: number; isStartRight: boolean; isEndRight: boolean },
): BoundaryHit[] {
  const { radius, startBearing, sweep } = arc;
  const centre = computeLineOffset(origin, bearing, arc.centre);
  const firstExtreme = normalizeBearing(Math.sign(sweep) * (bearing + 90 - startBearing)) % 180;
  const extremes = [firstExtreme, firstExtreme + 180]
    .map((angle) => angle / Math.abs(sweep))
    .filter((fraction) => fraction > 0 && fraction < 1)
    .map((fraction) => {
      const { sin } = computeSinCos(startBearing + sweep * fraction - bearing);
      return { fraction, isRight: centre.offset + radius * sin > 0 };
    });
  const limits = [
    { fraction: 0, isRight: ends.isStartRight },
    ...extremes,
    { fraction: 1, isRight: ends.isEndRight },
  ];
  const halfChord = Math.sqrt(Math.max(0, radius ** 2 - centre.offset ** 2));
  return limits.slice(1).flatMap((end, index) => {
    if (end.isRight === limits[index].isRight) return [];
    const middle = (limits[index].fraction + end.fraction) / 2;
    const middleBearing = startBearing + sweep * middle;
    const along = centre.along + halfChord * Math.sign(computeSinCos(middleBearing - bearing).cos);
    const point = computePolarPoint(origin, bearing, along);
    const fraction =
      middle + normalizeSignedAngle(computeBearing(arc.centre, point) - middleBearing) / sweep;
    return [{ ...point, sideIndex: ends.sideIndex, fraction, along, isRightward: end.isRight }];
  });
}

/** The hits in boundary order; rightward and leftward hits alternate. */
export function findBoundaryHits(ring: Ring, line: Line): BoundaryHit[] {
  const { origin, bearing } = line;
  const { sin, cos } = computeSinCos(bearing);
  const offsets = ring.map(({ e, n }) => (e - origin.e) * cos - (n - origin.n) * sin);
  const hits: BoundaryHit[] = [];
  ring.forEach((start, sideIndex) => {
    const endIndex = (sideIndex + 1) % ring.length;
    const isStartRight = offsets[sideIndex] > 0;
    const isEndRight = offsets[endIndex] > 0;
    if (start.bulge) {
      const arc = computeArc(start, ring[endIndex], start.bulge);
      hits.push(...findArcHits(arc, line, { sideIndex, isStartRight, isEndRight }));
    } else if (isStartRight !== isEndRight) {
      const fraction = offsets[sideIndex] / (offsets[sideIndex] - offsets[endIndex]);
      const point = interpolatePoint(start, ring[endIndex], fraction);
      const { along } = computeLineOffset(origin, bearing, point);
      hits.push({ e: point.e, n: point.n, sideIndex, fraction, along, isRightward: isEndRight });
    }
  });
  return hits;
}

/** The boundary from `start` forwards to `end`. As a ring, it closes with a straight side. */
export function sliceRing(ring: Ring, start: BoundaryPoint, end: BoundaryPoint): Vertex[] {
  let cornerCount = (end.sideIndex - start.sideIndex + ring.length) % ring.length;
  if (cornerCount === 0 && end.fraction < start.fraction) cornerCount = ring.length;
  const vertices: Vertex[] = [];
  for (let step = 0; step <= cornerCount; step++) {
    const corner = ring[(start.sideIndex + step) % ring.length];
    const { e, n } = step === 0 ? start : corner;
    const share = (step === cornerCount ? end.fraction : 1) - (step === 0 ? start.fraction : 0);
    vertices.push(
      corner.bulge ? { e, n, bulge: Math.tan(Math.atan(corner.bulge) * share) } : { e, n },
    );
  }
  vertices.push({ e: end.e, n: end.n });
  return vertices;
}
