import { dequal } from 'dequal/lite';

import { hasSideCurve } from '@/calculators/core/boundarySides';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { getRows } from '@/calculators/core/editDraft';
import { requireValue } from '@/core/outcome';
import { computeSignedArea } from '@/domain/area/ring';
import { areOpposed, matchLineParts } from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import type { Draft, DraftRow, PointValue } from '@/model/draft';
import type { Polyline } from '@/model/geometry';
import type { PointList } from '@/model/pointList';
import type { EntryFormat } from '@/quantities/units';

import { readPointPosition } from '../georeference/transformDraft';
import { createPickDraft, type PathCorner, type PickPath } from './createPickDraft';
import { hasTypedElevation, replaceCorners, RETYPED_DISTANCE } from './replaceCorners';

/** The order in which a draft lists the corners of a path. */
interface CornerOrder {
  isReversed: boolean;
  /** After any reversal. It is 0 for an open path. */
  startIndex: number;
}

function reorderPath(path: PickPath, { isReversed, startIndex }: CornerOrder): PickPath {
  const corners = isReversed
    ? path.corners
        .map(({ pick }, index): PathCorner => {
          const curve = path.corners.at(index - 1)?.curve;
          return { pick, curve: curve && { ...curve, sweep: -curve.sweep } };
        })
        .reverse()
    : path.corners;
  return { ...path, corners: [...corners.slice(startIndex), ...corners.slice(0, startIndex)] };
}

function convertToPolyline({ corners, isClosed }: PickPath): Polyline {
  return { vertices: corners.map(({ pick }) => pick), isClosed };
}

function hasCorner(draft: Draft, row: DraftRow, { pick, curve }: PathCorner): boolean {
  const value = row.cells.point as PointValue;
  if (value.isDetached || !hasSideCurve(draft, row, curve ?? null)) return false;
  if (value.link && value.link.pointId === pick.sourceId) return true;
  const position = readPointPosition(value, draft.format);
  return position !== null && computeDistance(position, pick) < RETYPED_DISTANCE;
}

/** Undefined when the rows of `draft` are not the corners of `path`. */
export function findCornerOrder(draft: Draft, path: PickPath): CornerOrder | undefined {
  const rows = getRows(draft, 'points');
  if (rows.length !== path.corners.length) return undefined;
  return [false, true]
    .map((isReversed) => {
      const { corners } = reorderPath(path, { isReversed, startIndex: 0 });
      const index = corners.findIndex((corner) => hasCorner(draft, rows[0], corner));
      return { isReversed, startIndex: path.isClosed ? index : 0 };
    })
    .find((order) =>
      reorderPath(path, order).corners.every((corner, index) =>
        hasCorner(draft, rows[index], corner),
      ),
    );
}

/** The order that gives `path` the direction and the first corner of `oldLine`. */
function matchCornerOrder(oldLine: Polyline, path: PickPath): CornerOrder {
  const { vertices, isClosed } = convertToPolyline(path);
  if (!isClosed) return { isReversed: areOpposed(oldLine.vertices, vertices), startIndex: 0 };
  const isReversed = computeSignedArea(oldLine.vertices) * computeSignedArea(vertices) < 0;
  const line = convertToPolyline(reorderPath(path, { isReversed, startIndex: 0 }));
  return { isReversed, startIndex: Math.max(matchLineParts(oldLine, line, 'vertex')(0), 0) };
}

function listPickValues({ e, n, z, sourceId }: PathCorner['pick']): unknown[] {
  return [e, n, z, sourceId];
}

/** `value` with the name and elevation that `oldValue` has in place of those of `oldPick`. */
function keepTypedValues(
  value: PointValue,
  oldValue: PointValue,
  oldPick: PathCorner['pick'],
  format: EntryFormat,
): PointValue {
  return {
    ...value,
    ...(!value.link && !oldValue.link && oldValue.name !== oldPick.name && { name: oldValue.name }),
    ...(hasTypedElevation(oldValue, oldPick.z, format) && {
      z: oldValue.z,
      ...(value.link && { hasOwnElevation: true }),
    }),
  };
}

/**
 * `draft` with the corners of `after` in place of those of `before`, which it must have. Null when
 * the calculator cannot take them.
 * The rows keep their direction, which decides the side of an offset and the chainages along it.
 * With `keepsIndices`, corners correspond by index instead of by position.
 */
export function revisePathDraft(
  definition: CalculatorDefinition,
  draft: Draft,
  { before, after, keepsIndices }: { before: PickPath; after: PickPath; keepsIndices?: boolean },
  points: PointList,
): Draft | null {
  const oldOrder = requireValue(findCornerOrder(draft, before), 'The corner order of draft');
  const oldPath = reorderPath(before, oldOrder);
  const oldLine = convertToPolyline(oldPath);
  const isSameOrder = keepsIndices && before.corners.length === after.corners.length;
  const path = reorderPath(after, isSameOrder ? oldOrder : matchCornerOrder(oldLine, after));
  const listGeometry = ({ corners }: PickPath): unknown[] =>
    corners.map(({ pick, curve }) => [listPickValues(pick), curve]);
  if (dequal(listGeometry(oldPath), listGeometry(path))) return draft;
  const newDraft = createPickDraft(definition, path, draft.format, points);
  if (!newDraft) return null;

  // The points that were stored from a corner follow the id of its row.
  const line = convertToPolyline(path);
  const findOldIndex = matchLineParts(line, oldLine, 'vertex');
  const unusedRows = new Map(getRows(draft, 'points').entries());
  const rows = getRows(newDraft, 'points').map((row, index): DraftRow => {
    const oldIndex = isSameOrder ? index : findOldIndex(index);
    const oldRow = unusedRows.get(oldIndex);
    if (!oldRow) return row;
    unusedRows.delete(oldIndex);
    const [oldValue, value] = [oldRow, row].map(({ cells }) => cells.point as PointValue);
    const oldPick = oldPath.corners[oldIndex].pick;
    const point = dequal(listPickValues(oldPick), listPickValues(path.corners[index].pick))
      ? oldValue
      : keepTypedValues(value, oldValue, oldPick, draft.format);
    return { rowId: oldRow.rowId, cells: { ...row.cells, point } };
  });
  const values = { ...draft.values };
  for (const key of ['hasArcs', 'basis'])
    if (newDraft.values.hasArcs && key in values) values[key] = newDraft.values[key];
  return replaceCorners({ ...draft, values }, rows, oldLine, line);
}
