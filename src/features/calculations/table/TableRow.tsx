import { FlexRender, type Header, type Row } from '@tanstack/react-table';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement, type Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { isFieldVisible } from '@/calculators/core/draft';
import { formatLabel, t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import type { EntryFormat } from '@/quantities/units';
import { FieldError } from '@/ui/FieldError';
import { FieldRow } from '@/ui/FieldRow';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_NUMERAL_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useInputEnvironment } from '../inputs/inputContext';
import { getLabelledWidth, getSlotStyle, getSlotWidth, SLOT_GAP } from '../inputs/slotLayout';
import { type FocusedCell, type InputTableFeatures, RowContext } from './inputColumns';
import { RowExcerpt } from './RowExcerpt';
import type { TableLayout } from './useTableLayout';

interface TableRowProps {
  ref: Ref<View>;
  layout: TableLayout;
  row: Row<InputTableFeatures, DraftRow>;
  rowIndex: number;
  errors: ErrorTree | undefined;
  /** A value computed from the rows so far, such as a reduced level. */
  preview: string | undefined;
  onOpenMenu: (rowIndex: number) => void;
  onFocusChange: (cell: FocusedCell | null) => void;
}

function getCellStyle(
  { slots, isGrid, fontScale }: TableLayout,
  columnKey: string,
  format: EntryFormat,
): ViewStyle {
  const cellSlots = slots.filter((slot) => slot.columnKey === columnKey);
  const width = cellSlots.reduce((sum, { column, part }) => sum + getSlotWidth(column, part), 0);
  const gapWidth = SLOT_GAP * (cellSlots.length - 1);
  if (isGrid) return { ...getSlotStyle(width, fontScale), flexBasis: width * fontScale + gapWidth };
  if (cellSlots.length > 1) return { width: '100%' };
  return getSlotStyle(getLabelledWidth(cellSlots[0], format), fontScale);
}

export const TableHeader = memo(function TableHeader({
  headers,
}: {
  headers: Header<InputTableFeatures, DraftRow>[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.header}>
      {headers.map((header) => (
        <FlexRender key={header.id} header={header} />
      ))}
    </View>
  );
});

/** TanStack Table creates every row again when one changes, so rows are compared by their data. */
function areRowPropsEqual(previous: TableRowProps, next: TableRowProps): boolean {
  return shallow({ ...previous, row: previous.row.original }, { ...next, row: next.row.original });
}

const RowButton = memo(function RowButton({
  rowName,
  rowIndex,
  onOpenMenu,
}: Pick<TableRowProps, 'rowIndex' | 'onOpenMenu'> & { rowName: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={t('Actions for {rowName}', { rowName })}
      onPress={() => onOpenMenu(rowIndex)}
      style={styles.rowButton}
    >
      <Text variant="strongLabel" maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}>
        {rowIndex + 1}
      </Text>
      <Icon source={Ellipsis} color="accent" size={16} />
    </Touchable>
  );
});

export const TableRow = memo(function TableRow({
  ref,
  layout,
  row,
  rowIndex,
  errors,
  preview,
  onOpenMenu,
  onFocusChange,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const { tableKey, table, isGrid } = layout;
  const { entryFormat } = useInputEnvironment();
  const rowName = `${formatLabel(table.rowLabel)} ${rowIndex + 1}`;
  const scope = { fields: table.columns, values: row.original.cells, parent: layout.scope };

  const visibleCells = row
    .getAllCells()
    .filter(({ column }) => isFieldVisible(table.columns[column.id], scope));

  return (
    <ErrorAnchor firstError={findFirstError(errors)} style={!isGrid && styles.labelledRow}>
      <RowExcerpt tableKey={tableKey} table={table} row={row.original} />
      <FieldRow isSingleLine={isGrid}>
        <View ref={ref} collapsable={false} style={styles.row}>
          <RowButton rowName={rowName} rowIndex={rowIndex} onOpenMenu={onOpenMenu} />
          <View style={[styles.cells, !isGrid && styles.wrappingCells]}>
            <RowContext value={{ rowName, rowIndex, errors, onFocusChange }}>
              {visibleCells.map((cell) => (
                <View
                  key={cell.column.id}
                  style={getCellStyle(layout, cell.column.id, entryFormat)}
                >
                  <FlexRender cell={cell} />
                </View>
              ))}
            </RowContext>
          </View>
        </View>
      </FieldRow>
      {preview && (
        <Text variant="strong" color="accent" align="right">
          {preview}
        </Text>
      )}
      {errors?.message && <FieldError message={errors.message} />}
    </ErrorAnchor>
  );
}, areRowPropsEqual);

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', gap: SLOT_GAP, paddingLeft: TARGET_SIZE + SLOT_GAP },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SLOT_GAP },
  labelledRow: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  rowButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET_SIZE,
    height: TARGET_SIZE + 2,
    paddingLeft: SPACING.xs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  cells: { flex: 1, flexDirection: 'row', gap: SLOT_GAP },
  wrappingCells: { flexWrap: 'wrap' },
}));
