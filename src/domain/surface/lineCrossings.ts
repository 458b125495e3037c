import Flatbush from 'flatbush';

import type { Job } from '@/core/job';

import { computeDistance, interpolatePoint } from '../geometry/plane';
import type { SurfaceVertex } from './outline';
import { computeSearchBox, POSITION_TOLERANCE } from './tolerance';

export interface NamedVertex extends SurfaceVertex {
  name: string;
}

/** A closed line ends with its first vertex. */
export interface HeightLine {
  name: string;
  vertices: NamedVertex[];
}

export interface LineCrossing {
  /** First the line that has a vertex there, or else the earlier line. */
  lineIndices: [number, number];
  /** The crossing, with the height of the first line and of the second. */
  points: [SurfaceVertex, SurfaceVertex];
  /** True when one of the lines has a vertex there. */
  isJunction: boolean;
}

interface Segment {
  lineIndex: number;
  start: NamedVertex;
  end: NamedVertex;
  insertions: NamedVertex[];
}

/** The point at `fraction` of a segment, which is the end itself within the tolerance of an end. */
function locateFraction({ start, end }: Segment, fraction: number): SurfaceVertex | null {
  const margin = POSITION_TOLERANCE / computeDistance(start, end);
  if (Math.abs(fraction) < margin) return start;
  if (Math.abs(fraction - 1) < margin) return end;
  if (fraction < 0 || fraction > 1) return null;
  return { ...interpolatePoint(start, end, fraction), z: start.z + (end.z - start.z) * fraction };
}

function intersectSegments(first: Segment, second: Segment): LineCrossing | null {
  const firstE = first.end.e - first.start.e;
  const firstN = first.end.n - first.start.n;
  const secondE = second.end.e - second.start.e;
  const secondN = second.end.n - second.start.n;
  const determinant = firstE * secondN - firstN * secondE;
  if (determinant === 0) return null;
  const deltaE = second.start.e - first.start.e;
  const deltaN = second.start.n - first.start.n;
  const onFirst = locateFraction(first, (deltaE * secondN - deltaN * secondE) / determinant);
  const onSecond = locateFraction(second, (deltaE * firstN - deltaN * firstE) / determinant);
  if (!onFirst || !onSecond) return null;
  const isFirstEnd = onFirst === first.start || onFirst === first.end;
  const isSecondEnd = onSecond === second.start || onSecond === second.end;
  if (isFirstEnd && isSecondEnd) return null;
  if (isSecondEnd)
    return {
      lineIndices: [second.lineIndex, first.lineIndex],
      points: [onSecond, onFirst],
      isJunction: true,
    };
  return {
    lineIndices: [first.lineIndex, second.lineIndex],
    points: [onFirst, onSecond],
    isJunction: isFirstEnd,
  };
}

/** Gives lines that cross a common vertex there, at the height of the earlier line. */
export function* splitAtCrossings(
  lines: readonly HeightLine[],
): Job<{ lines: HeightLine[]; crossings: LineCrossing[] }> {
  const segments = lines.flatMap(({ vertices }, lineIndex) =>
    vertices
      .slice(1)
      .map((end, index): Segment => ({ lineIndex, start: vertices[index], end, insertions: [] })),
  );
  const splitLines = lines.map(({ name, vertices }) => ({ name, vertices: vertices.slice(0, 1) }));
  const crossings: LineCrossing[] = [];
  if (segments.length === 0) return { lines: splitLines, crossings };

  const spatialIndex = new Flatbush(segments.length);
  for (const segment of segments) spatialIndex.add(...computeSearchBox(segment.start, segment.end));
  spatialIndex.finish();
  for (const [index, segment] of segments.entries()) {
    yield index / segments.length;
    const { lineIndex, start, end, insertions } = segment;
    for (const otherIndex of spatialIndex.search(...computeSearchBox(segment.start, segment.end))) {
      const crossing = otherIndex > index && intersectSegments(segment, segments[otherIndex]);
      if (!crossing) continue;
      crossings.push(crossing);
      if (crossing.isJunction) continue;
      const vertex = { ...crossing.points[0], name: lines[lineIndex].name };
      insertions.push(vertex);
      segments[otherIndex].insertions.push(vertex);
    }
    insertions.sort(
      (first, second) => computeDistance(start, first) - computeDistance(start, second),
    );
    for (const vertex of [...insertions, end]) splitLines[lineIndex].vertices.push(vertex);
  }
  return { lines: splitLines, crossings };
}
