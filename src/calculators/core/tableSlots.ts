import { type Label, msg } from '@/core/message';
import type { EntryKind } from '@/quantities/parseEntry';
import { type AxisOrder, orderAxes } from '@/quantities/units';

import { type ColumnField, isNumberField, type PointField } from './fields';

export type PointPart = 'name' | 'e' | 'n' | 'z';

export const POINT_PART_LABELS: Record<PointPart, Label> = {
  name: msg('Name'),
  e: msg('E'),
  n: msg('N'),
  z: msg('Elevation'),
};

/** One input of a table row. A point column has a slot for each of its parts. */
export interface TableSlot {
  columnKey: string;
  column: ColumnField;
  part: PointPart | null;
  label: Label;
  /** Null for a text, a choice or a toggle. */
  entryKind: EntryKind | null;
}

export function listCoordinateParts(field: PointField, axisOrder: AxisOrder): PointPart[] {
  const parts = orderAxes<PointPart>(axisOrder, 'e', 'n');
  return field.elevation ? [...parts, 'z'] : parts;
}

export function listTableSlots(
  columns: [string, ColumnField][],
  axisOrder: AxisOrder,
): TableSlot[] {
  return columns.flatMap(([columnKey, column]): TableSlot[] => {
    if (column.kind === 'point') {
      return (['name', ...listCoordinateParts(column, axisOrder)] as const).map((part) => ({
        columnKey,
        column,
        part,
        label: POINT_PART_LABELS[part],
        entryKind: part === 'name' ? null : 'length',
      }));
    }
    const entryKind = isNumberField(column) ? column.kind : null;
    return [{ columnKey, column, part: null, label: column.label, entryKind }];
  });
}
