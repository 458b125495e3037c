import { dequal } from 'dequal/lite';

import type { Job } from '@/core/job';
import { listAllLines } from '@/domain/geometry/blocks';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  areOpposed,
  type IndexMatcher,
  matchInstances,
  matchLineParts,
  matchLines,
} from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import type { Linework } from '@/model/datasets/linework';
import { MISSING_INDEX, type SideIndices, type SnapLink } from '@/model/lineSnap';

import { findSegment } from './lineSnaps';

/** Two revisions of one imported layer. */
export interface LineworkRevision {
  before: Linework;
  after: Linework;
  /** Set when only the placement differs, which can turn a line but never reverses it. */
  keepsDirections?: boolean;
  matchLine: IndexMatcher;
  matchInstance: IndexMatcher;
  /** `segmentIndex` is that of a vertex when `part` says so. */
  matchSide(side: SideIndices, part?: 'vertex' | 'segment'): SideIndices;
}

/** More than the scale factors of any two grids differ by. */
const MAX_SCALE_CHANGE = 0.005;

/** `lineIndices` are those of `before` that will be matched. */
export function* createRevision(
  before: Linework,
  after: Linework,
  lineIndices: readonly number[],
): Job<LineworkRevision> {
  // Expanded blocks can be millions of vertices.
  const usesBlocks = lineIndices.some((index) => index >= before.lines.length);
  const [oldLines, newLines] = [before, after].map((linework) =>
    usesBlocks ? listAllLines(linework) : linework.lines,
  );
  const matchLine = yield* matchLines(oldLines, newLines);
  return {
    before,
    after,
    matchLine,
    matchInstance: matchInstances(before, after),
    matchSide(side, part = 'segment') {
      const lineIndex = matchLine(side.lineIndex);
      const segmentIndex =
        lineIndex === MISSING_INDEX
          ? MISSING_INDEX
          : matchLineParts(oldLines[side.lineIndex], newLines[lineIndex], part)(side.segmentIndex);
      return { lineIndex, segmentIndex };
    },
  };
}

/** For linework of which `keepsLineOrder` is true. */
export function createOrderedRevision(before: Linework, after: Linework): LineworkRevision {
  const keepIndices = <Indices>(indices: Indices): Indices => indices;
  return {
    before,
    after,
    keepsDirections: true,
    matchLine: keepIndices,
    matchInstance: keepIndices,
    matchSide: keepIndices,
  };
}

/** Whether `after` has the lines of `before` in the same order, which a calculation can move any distance. */
export function keepsLineOrder(before: Linework, after: Linework): boolean {
  const countItems = ({ lines, instances = [] }: Linework): number[] =>
    lines.map(({ vertices }) => vertices.length).concat(instances.length);
  if (!dequal(countItems(before), countItems(after))) return false;
  if (!after.isPlaced) return true;
  // A new placement keeps the distances within a drawing, and a revised file need not keep its order.
  const [oldStarts, newStarts] = [before, after].map(({ lines, instances = [] }) => [
    ...lines.flatMap(({ vertices }) => vertices.slice(0, 1)),
    ...instances,
  ]);
  return oldStarts.every((start, index) => {
    const distance = computeDistance(start, oldStarts[index - 1] ?? start);
    const newDistance = computeDistance(newStarts[index], newStarts[index - 1] ?? newStarts[0]);
    return Math.abs(newDistance - distance) <= LENGTH_TOLERANCE + MAX_SCALE_CHANGE * distance;
  });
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
  const side = revision.matchSide(link.side, kind === 'end' ? 'vertex' : 'segment');
  const [from, to] = [findSegment(revision.before, link.side), findSegment(revision.after, side)];
  const isReversed =
    !revision.keepsDirections &&
    from &&
    to &&
    areOpposed([from.start, from.end], [to.start, to.end]);
  return { ...link, side, fraction: isReversed ? 1 - fraction : fraction };
}
