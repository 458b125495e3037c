import { dequal } from 'dequal/lite';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { getRows, setRows } from '@/calculators/core/editDraft';
import { findLine } from '@/domain/geometry/blocks';
import { areOpposed, matchLineParts } from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import { getLineName } from '@/domain/stakeout/stakeTarget';
import type { Linework } from '@/model/datasets/linework';
import { type Draft, type PointValue, type SourceLine } from '@/model/draft';
import type { Polyline } from '@/model/geometry';
import { MISSING_INDEX } from '@/model/lineSnap';
import type { PointList } from '@/model/pointList';

import { readPointPosition } from '../georeference/transformDraft';
import { createPickDraft, type PickPath, traceCorners } from './createPickDraft';
import type { LineworkRevision } from './lineworkRevision';
import { getSnapName } from './mapPick';

/** In metres. A corner that differs from its line by more than rounding has been retyped. */
export const RETYPED_DISTANCE = 0.001;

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

function convertToPolyline({ corners, isClosed }: PickPath): Polyline {
  return { vertices: corners.map(({ pick }) => pick), isClosed };
}

function hasCorners(draft: Draft, { corners }: PickPath): boolean {
  const positions = getRows(draft, 'points').flatMap(
    ({ cells }) => readPointPosition(cells.point as PointValue, draft.format) ?? [],
  );
  return (
    positions.length === corners.length &&
    positions.every(
      (position, index) => computeDistance(position, corners[index].pick) < RETYPED_DISTANCE,
    )
  );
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
  if (!hasCorners(draft, oldPath)) return draft;

  const { lineIndex, segmentIndex } = oldSource;
  const sourceLine = {
    ...oldSource,
    ...(segmentIndex === undefined
      ? { lineIndex: revision.matchLine(lineIndex) }
      : revision.matchSide({ lineIndex, segmentIndex })),
  };
  const path = traceSourceLine(revision.after, sourceLine);
  const newDraft = path && createPickDraft(definition, path, draft.format, points);
  if (!newDraft) return { ...draft, sourceLine: { ...oldSource, lineIndex: MISSING_INDEX } };
  const listGeometry = ({ corners }: PickPath): unknown[] =>
    corners.map(({ pick: { e, n, z }, curve }) => [e, n, z, curve]);
  if (dequal(listGeometry(oldPath), listGeometry(path))) return { ...draft, sourceLine };

  // The points that were stored from a corner follow the id of its row.
  const [oldLine, line] = [oldPath, path].map(convertToPolyline);
  const findOldIndex = matchLineParts(line, oldLine, 'vertex');
  const unusedRowIds = new Map(getRows(draft, 'points').map(({ rowId }, index) => [index, rowId]));
  const rows = getRows(newDraft, 'points').map((row, index) => {
    const oldIndex = findOldIndex(index);
    const rowId = unusedRowIds.get(oldIndex) ?? row.rowId;
    unusedRowIds.delete(oldIndex);
    return { ...row, rowId };
  });
  const values = { ...draft.values };
  for (const key of ['hasArcs', 'basis'])
    if (newDraft.values.hasArcs && key in values) values[key] = newDraft.values[key];
  if ('side' in values && !line.isClosed && areOpposed(oldLine.vertices, line.vertices))
    values.side = values.side === 'left' ? 'right' : 'left';
  return setRows({ ...draft, values, sourceLine }, 'points', rows);
}
