import type { Draft, PointSnapshot } from '@/model/draft';
import type { SpatialPoint } from '@/model/geometry';

import type { RowTexts } from './definition';
import {
  createLinkedPoint,
  createRow,
  createTypedPoint,
  isFieldVisible,
  listVisibleColumns,
} from './draft';
import { setRows, setValue } from './editDraft';
import type { Fields } from './fields';

/**
 * Puts `points` into the first point set or point table of a new draft, or else into its point
 * fields in order. Returns null when the calculator's main inputs cannot take that many. A position
 * that is not a snapshot is typed. `rowTexts` gives the other cells of each row.
 */
export function fillPoints(
  fields: Fields,
  draft: Draft,
  points: (PointSnapshot | (SpatialPoint & { name: string }))[],
  rowTexts: RowTexts[] = [],
): Draft | null {
  const snapshots = points.filter((point) => 'pointId' in point);
  const values = points.map((point) =>
    'pointId' in point
      ? createLinkedPoint(point, draft.format)
      : createTypedPoint(point, draft.format),
  );
  const scope = { fields, values: draft.values };
  const mainFields = Object.entries(fields).filter(
    ([, field]) => !field.section && isFieldVisible(field, scope),
  );
  for (const [key, field] of mainFields) {
    if (field.kind === 'pointSet') {
      return points.length < field.minCount || snapshots.length < points.length
        ? null
        : setValue(draft, [key], { type: 'pointSet', points: snapshots });
    }
    const column =
      field.kind === 'table' &&
      listVisibleColumns(field, scope).find(([, { kind }]) => kind === 'point');
    if (!column || points.length > field.maxRows) continue;
    if (points.length < field.minRows) return null;
    const rows = values.map((value, index) =>
      createRow(field, { ...rowTexts[index], [column[0]]: value }),
    );
    return setRows(draft, key, rows);
  }
  const pointKeys = mainFields.filter(([, { kind }]) => kind === 'point').map(([key]) => key);
  if (points.length > pointKeys.length) return null;
  return values.reduce(
    (filledDraft, value, index) => setValue(filledDraft, [pointKeys[index]], value),
    draft,
  );
}
