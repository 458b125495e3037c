import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement, type Ref } from 'react';
import { View, type ViewStyle } from 'react-native';

import { isFieldVisible } from '@/calculators/core/draft';
import type { ColumnField } from '@/calculators/core/fields';
import type { PointPart } from '@/calculators/core/tableSlots';
import { formatLabel, getLabelId, t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import { getEntryUnit } from '@/quantities/formatEntry';
import type { EntryFormat } from '@/quantities/units';
import { FieldError } from '@/ui/FieldError';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_NUMERAL_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { CellInput } from '../inputs/CellInput';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useInputEnvironment } from '../inputs/inputContext';
import { getLabelledWidth, getSlotStyle, getSlotWidth, SLOT_GAP } from '../inputs/slotLayout';
import { RowExcerpt } from './RowExcerpt';
import type { TableLayout } from './useTableLayout';

export interface FocusedCell {
  rowIndex: number;
  columnKey: string;
  part: PointPart | null;
}

interface TableRowProps {
  ref: Ref<View>;
  layout: TableLayout;
  row: DraftRow;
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
  layout,
}: {
  layout: TableLayout;
}): ReactElement {
  const styles = useStyles();
  const { entryFormat } = useInputEnvironment();
  return (
    <View aria-hidden style={styles.header}>
      {layout.slots.map(({ column, part, label, entryKind }, index) => {
        const align = entryKind ? 'right' : undefined;
        return (
          <View key={index} style={getSlotStyle(getSlotWidth(column, part), layout.fontScale)}>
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
      })}
    </View>
  );
});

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
  const { tableKey, table, columns, isGrid } = layout;
  const { entryFormat } = useInputEnvironment();
  const rowName = `${formatLabel(table.rowLabel)} ${rowIndex + 1}`;
  const scope = { fields: table.columns, values: row.cells, parent: layout.scope };

  const renderCell = ([columnKey, column]: [string, ColumnField]): ReactElement => (
    <View key={columnKey} style={getCellStyle(layout, columnKey, entryFormat)}>
      <CellInput
        path={[tableKey, row.rowId, columnKey]}
        field={column}
        value={row.cells[columnKey]}
        errors={errors?.children?.[columnKey]}
        accessibilityLabel={
          getLabelId(column.label) === getLabelId(table.rowLabel)
            ? rowName
            : `${rowName} ${formatLabel(column.label)}`
        }
        isLabelHidden={isGrid}
        onFocusChange={(isFocused, part) =>
          onFocusChange(isFocused ? { rowIndex, columnKey, part: part ?? null } : null)
        }
      />
    </View>
  );

  return (
    <ErrorAnchor firstError={findFirstError(errors)} style={!isGrid && styles.labelledRow}>
      <RowExcerpt tableKey={tableKey} table={table} row={row} />
      <View ref={ref} collapsable={false} style={styles.row}>
        <RowButton rowName={rowName} rowIndex={rowIndex} onOpenMenu={onOpenMenu} />
        <View style={[styles.cells, !isGrid && styles.wrappingCells]}>
          {columns.filter(([, column]) => isFieldVisible(column, scope)).map(renderCell)}
        </View>
      </View>
      {preview && (
        <Text variant="strong" color="accent" align="right">
          {preview}
        </Text>
      )}
      {errors?.message && <FieldError message={errors.message} />}
    </ErrorAnchor>
  );
});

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
