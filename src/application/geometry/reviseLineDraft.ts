import type { CalculatorDefinition } from '@/calculators/core/definition';
import { followCutCorner } from '@/calculators/traverses/area/cutCorner';
import { findLine } from '@/domain/geometry/blocks';
import { getLineName } from '@/domain/stakeout/stakeTarget';
import type { Linework } from '@/model/datasets/linework';
import type { Draft, SourceLine } from '@/model/draft';
import { MISSING_INDEX } from '@/model/lineSnap';
import type { PointList } from '@/model/pointList';

import { type PickPath, traceCorners } from './createPickDraft';
import type { LineworkRevision } from './lineworkRevision';
import { getSnapName } from './mapPick';
import { findCornerOrder, revisePathDraft } from './revisePathDraft';

function traceSourceLine(
  linework: Linework,
  { lineIndex, segmentIndex }: SourceLine,
): PickPath | null {
  const line = findLine(linework, lineIndex);
  if (!line || segmentIndex === MISSING_INDEX) return null;
  const name = getLineName(line, lineIndex);
  const picks = line.vertices.map(({ e, n, z = null }, index) => ({
    e,
    n,
    z,
    name: getSnapName('end', name, index),
    point: null,
  }));
  return traceCorners(line, name, picks, segmentIndex);
}

/** `draft` with the corners that its source line has after `revision`. Retyped corners end the link. */
export function reviseLineDraft(
  definition: CalculatorDefinition,
  { sourceLine: oldSource, ...draft }: Draft,
  revision: LineworkRevision,
  points: PointList,
): Draft {
  const oldPath = oldSource && traceSourceLine(revision.before, oldSource);
  if (!oldPath) return { ...draft, sourceLine: oldSource };

  const { lineIndex, segmentIndex } = oldSource;
  const sourceLine = {
    ...oldSource,
    ...(segmentIndex === undefined
      ? { lineIndex: revision.matchLine(lineIndex) }
      : revision.matchSide({ lineIndex, segmentIndex })),
  };
  const path = traceSourceLine(revision.after, sourceLine);
  // A change of unit can transform a draft before the calculation that gives its line.
  if (!findCornerOrder(draft, oldPath))
    return path && findCornerOrder(draft, path) ? { ...draft, sourceLine } : draft;
  const keepsIndices = revision.keepsDirections;
  const newDraft =
    path &&
    revisePathDraft(definition, draft, { before: oldPath, after: path, keepsIndices }, points);
  return newDraft
    ? { ...followCutCorner(draft, newDraft), sourceLine }
    : { ...draft, sourceLine: { ...oldSource, lineIndex: MISSING_INDEX } };
}
