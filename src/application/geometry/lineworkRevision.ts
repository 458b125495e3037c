import { dequal } from 'dequal/lite';

import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { mapInSlices } from '@/core/slices';
import { listAllLines } from '@/domain/geometry/blocks';
import { areCoincident } from '@/domain/geometry/coincidence';
import {
  type IndexMatcher,
  matchInstances,
  matchLineParts,
  matchLines,
} from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import { applySimilarity, fitSimilarity } from '@/domain/geometry/similarity';
import type { Linework } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';
import { MISSING_INDEX, type SideIndices } from '@/model/lineSnap';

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

/** In metres. More than a conversion to another grid distorts a site by. */
const MAX_PLACEMENT_RESIDUAL = 0.02;
const MAX_FIT_SAMPLE_COUNT = 200;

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

/** Whether one similarity takes each of `before` to the position of `after` with its index. */
function* isNewPlacement(before: PlanePoint[], after: PlanePoint[]): Job<boolean> {
  const similarity = fitSimilarity(
    sampleItems([...before.keys()], MAX_FIT_SAMPLE_COUNT).map((index) => ({
      source: before[index],
      target: after[index],
    })),
  );
  if (!similarity) return false;
  const residuals = yield* mapInSlices([...before.keys()], (index) =>
    computeDistance(applySimilarity(similarity, before[index]), after[index]),
  );
  return residuals.every((residual) => residual <= MAX_PLACEMENT_RESIDUAL);
}

/** Whether `after` has the lines of `before` in the same order, which a calculation can move any distance. */
export function* keepsLineOrder(before: Linework, after: Linework): Job<boolean> {
  const countItems = ({ lines, instances = [] }: Linework): number[] =>
    lines.map(({ vertices }) => vertices.length).concat(instances.length);
  if (!dequal(countItems(before), countItems(after))) return false;
  const [oldPositions, positions] = [before, after].map(({ lines, instances = [] }) =>
    lines.flatMap(({ vertices }): PlanePoint[] => vertices).concat(instances),
  );
  if (yield* isNewPlacement(oldPositions, positions)) return true;
  // Only a drawing has layers, and its revised file need not keep its order.
  if (after.isPlaced || after.lines.some(({ layer }) => layer)) return false;
  if (after.lines.length > 1)
    return after.lines.every(({ name }, index) => name === before.lines[index].name);
  return positions.every(
    (position, index) =>
      areCoincident(position, oldPositions[index]) ||
      !oldPositions.some((oldPosition) => areCoincident(position, oldPosition)),
  );
}
