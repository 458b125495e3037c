import type { Draft, PointSnapshot } from '@/model/draft';

import { createLinkedPoint, createRow, isFieldVisible, listVisibleColumns } from './draft';
import { setRows, setValue } from './editDraft';
import type { Fields } from './fields';

/**
 * Puts `points` into the first point set or point table of a new draft, or else into its point
 * fields in order. Returns null when the calculator's main inputs cannot take that many.
 */
export function fillPoints(fields: Fields, draft: Draft, points: PointSnapshot[]): Draft | null {
  const scope = { fields, values: draft.values };
  const mainFields = Object.entries(fields).filter(
    ([, field]) => !field.section && isFieldVisible(field, scope),
  );
  for (const [key, field] of mainFields) {
    if (field.kind === 'pointSet') {
      return points.length < field.minCount
        ? null
        : setValue(draft, [key], { type: 'pointSet', points });
    }
    const column =
      field.kind === 'table' &&
      listVisibleColumns(field, scope).find(([, { kind }]) => kind === 'point');
    if (!column) continue;
    if (points.length < field.minRows || points.length > field.maxRows) return null;
    const rows = points.map((point) =>
      createRow(field, { [column[0]]: createLinkedPoint(point, draft.format) }),
    );
    return setRows(draft, key, rows);
  }
  const pointKeys = mainFields.filter(([, { kind }]) => kind === 'point').map(([key]) => key);
  if (points.length > pointKeys.length) return null;
  return points.reduce(
    (filled, point, index) =>
      setValue(filled, [pointKeys[index]], createLinkedPoint(point, draft.format)),
    draft,
  );
}
