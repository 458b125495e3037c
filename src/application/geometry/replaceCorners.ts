import { setRows } from '@/calculators/core/editDraft';
import { computeSignedArea } from '@/domain/area/ring';
import type { Draft, DraftRow, PointValue } from '@/model/draft';
import type { Polyline } from '@/model/geometry';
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

/**
 * `draft` with `rows`, the corners of `after`, in place of those of `before`. An offset keeps its
 * side when the line is opened or closed.
 */
export function replaceCorners(
  draft: Draft,
  rows: DraftRow[],
  before: Polyline,
  after: Polyline,
): Draft {
  const values = { ...draft.values };
  if (values.isClosed === before.isClosed && after.isClosed !== before.isClosed) {
    const isRightOutside = computeSignedArea((after.isClosed ? after : before).vertices) > 0;
    values.isClosed = after.isClosed;
    if (after.isClosed)
      values.ringSide = (values.side === 'right') === isRightOutside ? 'outside' : 'inside';
    else values.side = (values.ringSide === 'outside') === isRightOutside ? 'right' : 'left';
  }
  return setRows({ ...draft, values }, 'points', rows);
}
