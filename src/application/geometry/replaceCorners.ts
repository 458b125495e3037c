import { getRows, setRows } from '@/calculators/core/editDraft';
import { computeSignedArea } from '@/domain/area/ring';
import type { Draft, DraftRow, PointValue } from '@/model/draft';
import type { Polyline } from '@/model/geometry';
import { getNameKey } from '@/model/pointNames';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

/** In metres. A corner that differs from its line by more than rounding has been retyped. */
export const RETYPED_DISTANCE = 0.001;

/** Whether the elevation of `value` was typed in place of `z`, which its line gave it. */
export function hasTypedElevation(
  value: PointValue,
  z: number | null,
  format: EntryFormat,
): boolean {
  if (value.link) return value.hasOwnElevation === true;
  const elevation = parseEntry(value.z, 'length', format);
  return elevation.ok && z !== null
    ? Math.abs(elevation.value - z) >= RETYPED_DISTANCE / 2
    : elevation.ok;
}

/** `text` is the name or number of one of `oldRows`. Blank when that row is not among `rows`. */
function reviseCornerText(text: string, oldRows: DraftRow[], rows: DraftRow[]): string {
  const getName = ({ cells }: DraftRow): string => (cells.point as PointValue).name;
  const findRowId = (candidates: DraftRow[], name: string): string | undefined =>
    (
      candidates.find((row) => getNameKey(getName(row)) === getNameKey(name)) ??
      candidates[Number(name) - 1]
    )?.rowId;
  const rowId = text.trim() && findRowId(oldRows, text.trim());
  if (!rowId) return text;
  const index = rows.findIndex((row) => row.rowId === rowId);
  const texts = index < 0 ? [] : [text.trim(), String(index + 1), getName(rows[index])];
  return texts.find((candidate) => findRowId(rows, candidate) === rowId) ?? '';
}

/**
 * `draft` with `rows`, the corners of `after`, in place of those of `before`. A cut-off line keeps its
 * corner, and an offset keeps its side when the line is opened or closed.
 */
export function replaceCorners(
  draft: Draft,
  rows: DraftRow[],
  before: Polyline,
  after: Polyline,
): Draft {
  const values = { ...draft.values };
  if (values.cutRule === 'parallel' || values.cutRule === 'corner')
    values.cutCorner = reviseCornerText(values.cutCorner as string, getRows(draft, 'points'), rows);
  if (values.isClosed === before.isClosed && after.isClosed !== before.isClosed) {
    const isRightOutside = computeSignedArea((after.isClosed ? after : before).vertices) > 0;
    values.isClosed = after.isClosed;
    if (after.isClosed)
      values.ringSide = (values.side === 'right') === isRightOutside ? 'outside' : 'inside';
    else values.side = (values.ringSide === 'outside') === isRightOutside ? 'right' : 'left';
  }
  return setRows({ ...draft, values }, 'points', rows);
}
