import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { listVisibleColumns, type Scope } from '@/calculators/core/draft';
import type { ColumnField, TableField } from '@/calculators/core/fields';
import { listTableSlots, type TableSlot } from '@/calculators/core/tableSlots';
import { MAX_CONTENT_WIDTH, SPACING, TARGET_SIZE, useIsWideLayout } from '@/ui/theme';

import { useInputEnvironment } from '../inputs/inputContext';
import { canFitOneLine, SLOT_GAP } from '../inputs/slotLayout';

export interface TableLayout {
  tableKey: string;
  table: TableField;
  scope: Scope;
  columns: [string, ColumnField][];
  slots: TableSlot[];
  /** True when each row fits on one line under a header row. Otherwise each cell has its label. */
  isGrid: boolean;
  fontScale: number;
}

export function useTableLayout(tableKey: string, table: TableField, scope: Scope): TableLayout {
  const { axisOrder } = useInputEnvironment().displayFormat;
  const { width, fontScale } = useWindowDimensions();
  const paneWidth = Math.min(useIsWideLayout() ? width / 2 : width, MAX_CONTENT_WIDTH);
  return useMemo(() => {
    const columns = listVisibleColumns(table, scope);
    const slots = listTableSlots(columns, axisOrder);
    const lineWidth = paneWidth - 2 * SPACING.lg - TARGET_SIZE - SLOT_GAP;
    const needsLabels = columns.some(
      ([, { kind, visibleWhen }]) =>
        kind === 'toggle' || Object.keys(visibleWhen ?? {}).some((key) => key in table.columns),
    );
    const pointColumnCount = columns.filter(([, { kind }]) => kind === 'point').length;
    const isGrid =
      !needsLabels && pointColumnCount <= 1 && canFitOneLine(slots, lineWidth, fontScale);
    return { tableKey, table, scope, columns, slots, isGrid, fontScale };
  }, [tableKey, table, scope, axisOrder, paneWidth, fontScale]);
}
