import {
  type CellContext,
  type ColumnDef,
  type HeaderContext,
  tableFeatures,
} from '@tanstack/react-table';
import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';

import type { ColumnField } from '@/calculators/core/fields';
import { type PointPart, type TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel, getLabelId } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { type CellValue, type DraftRow } from '@/model/draft';
import { getEntryUnit } from '@/quantities/formatEntry';
import { Text } from '@/ui/Text';

import type { ErrorTree } from '../editor/errorTree';
import { CellInput } from '../inputs/CellInput';
import { useInputEnvironment } from '../inputs/inputContext';
import { getSlotStyle, getSlotWidth } from '../inputs/slotLayout';
import type { TableLayout } from './useTableLayout';

export interface FocusedCell {
  rowIndex: number;
  columnKey: string;
  part: PointPart | null;
}

interface InputColumnMeta extends Pick<TableLayout, 'tableKey' | 'isGrid' | 'fontScale'> {
  field: ColumnField;
  /** A point column has one for each of its parts. */
  slots: TableSlot[];
  /** The label repeats that of the row, as in a table of points. */
  isRowSubject: boolean;
}

interface RowState {
  rowName: string;
  /** In the whole table. The index of a TanStack row is within its page. */
  rowIndex: number;
  errors: ErrorTree | undefined;
  onFocusChange: (cell: FocusedCell | null) => void;
}

export const INPUT_TABLE_FEATURES = tableFeatures({ columnMeta: {} as InputColumnMeta });

export type InputTableFeatures = typeof INPUT_TABLE_FEATURES;

export const RowContext = createContext<RowState | null>(null);

function ColumnHeader({ column }: HeaderContext<InputTableFeatures, DraftRow>): ReactElement[] {
  const { entryFormat } = useInputEnvironment();
  const { field, slots, fontScale } = requireValue(column.columnDef.meta, 'meta');
  return slots.map(({ part, label, entryKind }) => {
    const align = entryKind ? 'right' : undefined;
    return (
      <View key={part} style={getSlotStyle(getSlotWidth(field, part), fontScale)}>
        <Text variant="strongLabel" align={align}>
          {formatLabel(label)}
        </Text>
        {entryKind && (
          <Text variant="label" align={align}>
            {getEntryUnit(entryKind, entryFormat)}
          </Text>
        )}
      </View>
    );
  });
}

function ColumnCell({
  column,
  row,
  getValue,
}: CellContext<InputTableFeatures, DraftRow>): ReactElement {
  const { rowName, rowIndex, errors, onFocusChange } = requireValue(use(RowContext), 'RowContext');
  const { tableKey, field, isRowSubject, isGrid } = requireValue(column.columnDef.meta, 'meta');
  return (
    <CellInput
      path={[tableKey, row.id, column.id]}
      field={field}
      value={getValue<CellValue>()}
      errors={errors?.children?.[column.id]}
      accessibilityLabel={isRowSubject ? rowName : `${rowName} ${formatLabel(field.label)}`}
      isLabelHidden={isGrid}
      onFocusChange={(isFocused, part) =>
        onFocusChange(isFocused ? { rowIndex, columnKey: column.id, part: part ?? null } : null)
      }
    />
  );
}

/** The renderers are module-level components, so that a new layout does not remount the inputs. */
export function createInputColumns({
  tableKey,
  table,
  columns,
  slots,
  isGrid,
  fontScale,
}: TableLayout): ColumnDef<InputTableFeatures, DraftRow>[] {
  return columns.map(([columnKey, field]) => ({
    id: columnKey,
    accessorFn: (row) => row.cells[columnKey],
    header: ColumnHeader,
    cell: ColumnCell,
    meta: {
      tableKey,
      field,
      slots: slots.filter((slot) => slot.columnKey === columnKey),
      isRowSubject: getLabelId(field.label) === getLabelId(table.rowLabel),
      isGrid,
      fontScale,
    },
  }));
}
