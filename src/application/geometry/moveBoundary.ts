import { matchLineParts } from '@/domain/geometry/matchRevision';
import { computeBulge } from '@/domain/geometry/polyline';
import { listSegments, locateOnSegment } from '@/domain/geometry/segment';
import type { SharedBoundary } from '@/model/draft';
import type { Polyline, Vertex } from '@/model/geometry';
import { MISSING_INDEX } from '@/model/lineSnap';

import { countArcParts } from './createPickDraft';

/** For each corner of `before`, its index in `after` or `MISSING_INDEX`. */
export function matchCorners(before: SharedBoundary, after: SharedBoundary): number[] {
  const matchPosition = matchLineParts(before, after, 'vertex');
  const keyedIndices = before.vertices.map((_, index) => {
    const key = before.cornerKeys?.[index];
    return key ? (after.cornerKeys ?? []).indexOf(key) : MISSING_INDEX;
  });
  const isSameCount = listSegments(before).length === listSegments(after).length;
  return keyedIndices.map((keyedIndex, index) => {
    if (keyedIndex !== MISSING_INDEX) return keyedIndex;
    // The end of a line that now closes is its first corner.
    if (!before.isClosed && after.isClosed && index === after.vertices.length) return 0;
    const newIndex = isSameCount ? index : matchPosition(index);
    return keyedIndices.includes(newIndex) ? MISSING_INDEX : newIndex;
  });
}

/** `line` with each side in as many parts as a map pick divides that side of `pattern` into. */
export function divideSides(line: Polyline, pattern: Polyline): Polyline {
  const [segments, patternSegments] = [line, pattern].map(listSegments);
  const vertices = line.vertices.flatMap((vertex, index): Vertex[] => {
    const segment = segments[index];
    if (!segment) return [vertex];
    const partCount = countArcParts(patternSegments[index]);
    return Array.from({ length: partCount }, (_, partIndex) => ({
      ...(partIndex === 0 ? vertex : locateOnSegment(segment, partIndex / partCount)),
      bulge: computeBulge((segment.arc?.sweep ?? 0) / partCount),
    }));
  });
  return { vertices, isClosed: line.isClosed };
}

/** `before`, with each corner and side that `after` still has as it is there. */
export function moveBoundary(before: SharedBoundary, after: SharedBoundary): Polyline {
  const indices = matchCorners(before, after);
  const vertices = before.vertices.map((vertex, index) => {
    const newVertex = after.vertices[indices[index]] ?? vertex;
    const isSameSide =
      indices[(index + 1) % indices.length] === (indices[index] + 1) % after.vertices.length;
    return isSameSide ? newVertex : { ...newVertex, bulge: vertex.bulge };
  });
  return { vertices, isClosed: before.isClosed };
}
