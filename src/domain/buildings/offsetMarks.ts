import { computeSinCos, normalizeSignedAngle } from '@/core/angles';
import { requireValue } from '@/core/outcome';
import { computeMinimum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { computeSignedArea } from '../area/ring';
import { areCoincident, LENGTH_TOLERANCE } from '../geometry/coincidence';
import {
  computeBearing,
  computeBounds,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
} from '../geometry/plane';
import { findNearestOnSegment, intersectSegments, listSegments } from '../geometry/segment';
import type { BuildingMark, BuildingPlan } from './buildingPlan';

/** A mark clear of the dig, from which `reference` is found again. */
export interface OffsetMark extends BuildingMark {
  reference: BuildingMark;
  /** The wall or grid line that a profile mark is on. */
  lineName?: string;
}

/**
 * A peg `offset` outside both walls of each corner. A corner in a recess, whose peg would be nearer
 * than `offset` to another wall, has none.
 */
export function listCornerPegs(corners: BuildingMark[], offset: number): OffsetMark[] {
  const walls = listSegments({ vertices: corners, isClosed: true });
  const bearings = walls.map(({ start, end }) => computeBearing(start, end));
  const outwardTurn = computeSignedArea(corners) > 0 ? 90 : -90;
  return corners.flatMap((corner, index) => {
    const incomingBearing = bearings[(index || walls.length) - 1];
    const halfDeflection = normalizeSignedAngle(bearings[index] - incomingBearing) / 2;
    const position = computePolarPoint(
      corner,
      incomingBearing + halfDeflection + outwardTurn,
      offset / computeSinCos(halfDeflection).cos,
    );
    const clearance = computeMinimum(walls, (wall) =>
      computeDistance(position, findNearestOnSegment(wall, position)),
    );
    // From a narrow recess, the mitre can pass through the opposite wall into the building.
    const isObstructed = walls.some((wall) =>
      intersectSegments(wall, { start: corner, end: position, arc: null }).some(
        (crossing) => !areCoincident(crossing, corner),
      ),
    );
    if (isObstructed || clearance < offset - LENGTH_TOLERANCE) return [];
    const name = `${corner.name}-OS`;
    return { ...position, key: `peg:${corner.key}`, name, code: 'OFFSET', reference: corner };
  });
}

/**
 * Where each line, extended both ways, meets the rectangle that is square to the first line and clears
 * every mark of the building by `offset`.
 */
export function listProfileMarks(plan: BuildingPlan, offset: number): OffsetMark[] {
  const { lines } = plan;
  const axisBearing = computeBearing(lines[0].start, lines[0].end);
  const convertToAxes = (point: PlanePoint): PlanePoint => {
    const position = computeLineOffset(lines[0].start, axisBearing, point);
    return { e: position.offset, n: position.along };
  };
  const { minE, minN, maxE, maxN } = requireValue(
    computeBounds(plan.marks.concat(plan.gridIntersections ?? []).map(convertToAxes)),
    'bounds',
  );
  const extendLine = (from: PlanePoint, to: PlanePoint): PlanePoint => {
    const bearing = computeBearing(from, to);
    const { sin, cos } = computeSinCos(bearing - axisBearing);
    const { e, n } = convertToAxes(to);
    const distance = Math.min(
      ((sin > 0 ? maxE - e : e - minE) + offset) / Math.abs(sin),
      ((cos > 0 ? maxN - n : n - minN) + offset) / Math.abs(cos),
    );
    return computePolarPoint(to, bearing, distance);
  };
  const marks: OffsetMark[] = [];
  for (const { key, name: lineName, start, end } of lines) {
    [start, end].forEach((reference, endIndex) => {
      const position = extendLine(endIndex === 0 ? end : start, reference);
      // Collinear walls share their marks.
      if (marks.some((mark) => areCoincident(mark, position))) return;
      const number = marks.filter((mark) => mark.reference === reference).length + 1;
      const name = `${reference.name}-P${number}`;
      marks.push({
        ...position,
        key: `profile:${key}:${endIndex}`,
        name,
        code: 'PROFILE',
        reference,
        lineName,
      });
    });
  }
  return marks;
}
