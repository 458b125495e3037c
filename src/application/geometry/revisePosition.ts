import type { Job } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { findShapeCentre } from '@/domain/buildings/layerPositions';
import { findLine, listAllLines } from '@/domain/geometry/blocks';
import { areCoincident } from '@/domain/geometry/coincidence';
import {
  computeSegmentFraction,
  findNearestOnSegment,
  intersectSegments,
  listSegments,
  type Segment,
} from '@/domain/geometry/segment';
import type { Linework } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';
import type { SnapLink } from '@/model/lineSnap';

import { findSegment, locateSnap } from './lineSnaps';
import type { LineworkRevision } from './lineworkRevision';
import { reviseSnapLink } from './reviseSnapLink';

/** What linework has at one position. */
interface IncidentParts {
  /** Block insertions, vertices and the centres of arcs. */
  nodes: SnapLink[];
  /** The indices of the closed lines whose centroid it is. */
  shapeIndices: number[];
  sides: (SnapLink & { segment: Segment })[];
}

function* findIncidentParts(linework: Linework, position: PlanePoint): Job<IncidentParts> {
  const parts: IncidentParts = { nodes: [], shapeIndices: [], sides: [] };
  const isIncident = (point?: PlanePoint | null): boolean =>
    !!point && areCoincident(point, position);
  const addNode = (kind: SnapLink['kind'], lineIndex: number, segmentIndex: number): number =>
    parts.nodes.push({ kind, side: { lineIndex, segmentIndex }, fraction: 0 });
  linework.instances?.forEach((instance, index) => {
    if (isIncident(instance)) addNode('point', index, 0);
  });
  const lines = listAllLines(linework);
  yield* repeatInSlices(lines.length, (lineIndex) => {
    const line = lines[lineIndex];
    if (isIncident(findShapeCentre(line))) parts.shapeIndices.push(lineIndex);
    line.vertices.forEach((vertex, index) => {
      if (isIncident(vertex)) addNode('end', lineIndex, index);
    });
    listSegments(line).forEach((segment, segmentIndex) => {
      if (isIncident(segment.arc?.centre)) addNode('centre', lineIndex, segmentIndex);
      if (!isIncident(findNearestOnSegment(segment, position))) return;
      const fraction = computeSegmentFraction(segment, position);
      parts.sides.push({ kind: 'nearest', side: { lineIndex, segmentIndex }, fraction, segment });
    });
  });
  return parts;
}

function locateOnSides(
  sides: IncidentParts['sides'],
  revision: LineworkRevision,
): (PlanePoint | undefined)[] {
  const { after, matchSide } = revision;
  const crossings = sides.flatMap((link, index) =>
    sides
      .slice(0, index)
      .filter(({ segment }) => intersectSegments(link.segment, segment).length > 0)
      .map(({ side }) =>
        locateSnap(after, reviseSnapLink(link, revision), findSegment(after, matchSide(side))),
      ),
  );
  return crossings.length > 0
    ? crossings
    : sides.map((link) => locateSnap(after, reviseSnapLink(link, revision), null));
}

/**
 * Where `revision.after` has the corner, centre, crossing or side that `revision.before` has at
 * `position`. Null when that is gone, or when the parts that shared it have separated. A position
 * that is on no part is returned unchanged.
 */
export function* revisePosition(
  position: PlanePoint,
  revision: LineworkRevision,
): Job<PlanePoint | null> {
  const { before, after, matchLine } = revision;
  const { nodes, shapeIndices, sides } = yield* findIncidentParts(before, position);
  const nodePositions = [
    ...nodes.map((link) => locateSnap(after, reviseSnapLink(link, revision), null)),
    ...shapeIndices
      .map((index) => findLine(after, matchLine(index)))
      .map((line) => line && findShapeCentre(line)),
  ];
  const candidates = nodePositions.length > 0 ? nodePositions : locateOnSides(sides, revision);
  if (candidates.length === 0) return position;
  const [first = null, ...others] = candidates.filter((candidate) => candidate != null);
  return first && others.every((other) => areCoincident(other, first)) ? first : null;
}
