import { clampValue } from '@/core/numbers';
import { findLine } from '@/domain/geometry/blocks';
import { areCoincident } from '@/domain/geometry/coincidence';
import { areOpposed } from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import {
  computeSegmentFraction,
  findNearestOnSegment,
  listSegments,
  locateOnSegment,
  type Segment,
} from '@/domain/geometry/segment';
import type { Linework } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';
import { MISSING_INDEX, type SideIndices, type SnapLink } from '@/model/lineSnap';

import { findSegment, locateSnap } from './lineSnaps';
import type { LineworkRevision } from './lineworkRevision';

/** As a share of the radius and of the sweep. The parts of a divided arc have rounded ends and radii. */
const ARC_PART_TOLERANCE = 0.001;

function isOnSegment(position: PlanePoint, segment: Segment): boolean {
  return areCoincident(position, findNearestOnSegment(segment, position));
}

/**
 * The link to `position`, which is on `side`, when `revision` has only divided that side or joined it
 * to another. Otherwise null.
 */
export function linkRedividedSide(
  side: SideIndices,
  position: PlanePoint,
  { before, after, matchLine }: LineworkRevision,
): SnapLink | null {
  const lineIndex = matchLine(side.lineIndex);
  const [oldLine, line] = [findLine(before, side.lineIndex), findLine(after, lineIndex)];
  if (!oldLine || !line || oldLine.vertices.length === line.vertices.length) return null;
  const [oldSegments, segments] = [oldLine, line].map(listSegments);
  const oldSegment = oldSegments[side.segmentIndex];
  const isWithin = (part: Segment, others: Segment[]): boolean =>
    [0, 0.5, 1]
      .map((fraction) => locateOnSegment(part, fraction))
      .every((sample) => others.some((other) => isOnSegment(sample, other)));
  if (!oldSegment || !isWithin(oldSegment, segments)) return null;
  const segmentIndex = segments.findIndex(
    (segment) =>
      isOnSegment(position, segment) &&
      isWithin(segment, [oldSegment]) !== isWithin(oldSegment, [segment]) &&
      isWithin(segment, oldSegments),
  );
  if (segmentIndex < 0) return null;
  const fraction = computeSegmentFraction(segments[segmentIndex], position);
  return { kind: 'nearest', side: { lineIndex, segmentIndex }, fraction };
}

/** The indices of the consecutive segments that form one arc with `side`. Empty unless that is an arc. */
function listArcParts(linework: Linework, { lineIndex, segmentIndex }: SideIndices): number[] {
  const line = findLine(linework, lineIndex);
  const arcs = line ? listSegments(line).map(({ arc }) => arc) : [];
  const isPart = (index: number): boolean => {
    const [arc, part] = [arcs[segmentIndex], arcs[index]];
    return (
      !!arc &&
      !!part &&
      computeDistance(arc.centre, part.centre) < ARC_PART_TOLERANCE * arc.radius &&
      Math.abs(part.sweep / arc.sweep - 1) < ARC_PART_TOLERANCE
    );
  };
  let index = segmentIndex;
  while (isPart(index - 1)) index--;
  const indices: number[] = [];
  while (isPart(index)) indices.push(index++);
  return indices;
}

/** Null unless `link` is on an arc that `revision` divides into another number of equal parts. */
function reviseDividedArcLink(link: SnapLink, revision: LineworkRevision): SnapLink | null {
  const { before, after, matchSide } = revision;
  const oldIndices = listArcParts(before, link.side);
  const side = oldIndices
    .map((segmentIndex) => matchSide({ ...link.side, segmentIndex }))
    .find(({ segmentIndex }) => segmentIndex !== MISSING_INDEX);
  const indices = side ? listArcParts(after, side) : [];
  if (!side || indices.length === 0 || indices.length === oldIndices.length) return null;
  const [oldSweep = 0, sweep = 0] = [findSegment(before, link.side), findSegment(after, side)].map(
    (segment) => segment?.arc?.sweep,
  );
  const partFraction = link.kind === 'middle' ? 0.5 : link.fraction;
  const arcFraction = (link.side.segmentIndex - oldIndices[0] + partFraction) / oldIndices.length;
  const position = indices.length * (oldSweep * sweep < 0 ? 1 - arcFraction : arcFraction);
  const partIndex = clampValue(Math.floor(position), 0, indices.length - 1);
  return {
    kind: 'nearest',
    side: { ...side, segmentIndex: indices[partIndex] },
    fraction: position - partIndex,
  };
}

/** `link` to the same part of `revision.after`. */
export function reviseSnapLink<Link extends SnapLink>(
  link: Link,
  revision: LineworkRevision,
): Link {
  const { kind, fraction } = link;
  if (kind === 'point')
    return {
      ...link,
      side: { ...link.side, lineIndex: revision.matchInstance(link.side.lineIndex) },
    };
  if (kind !== 'end' && !revision.keepsDirections) {
    const position = locateSnap(revision.before, link, null);
    const partLink =
      (position && linkRedividedSide(link.side, position, revision)) ??
      reviseDividedArcLink(link, revision);
    if (partLink) return { ...link, ...partLink, kind: kind === 'middle' ? 'nearest' : kind };
  }
  const side = revision.matchSide(link.side, kind === 'end' ? 'vertex' : 'segment');
  const [from, to] = [findSegment(revision.before, link.side), findSegment(revision.after, side)];
  const isReversed =
    !revision.keepsDirections &&
    from &&
    to &&
    areOpposed([from.start, from.end], [to.start, to.end]);
  return { ...link, side, fraction: isReversed ? 1 - fraction : fraction };
}
