import { tableFeatures, useTable } from '@tanstack/react-table';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';

import { measureLine } from '@/reports/drawing/text';

import { Column } from './layout';
import { Pager } from './Pager';
import { TEXT_STYLES } from './Text';
import { createStyleHook, SPACING, useIsWideLayout } from './theme';
import { usePage } from './usePage';

export interface DataColumn<Item> {
  label: string;
  unit?: string;
  /** Text is left-aligned; numbers are right-aligned. */
  isText?: boolean;
  formatCell: (item: Item) => string;
}

interface DataTableProps<Item> {
  label: string;
  columns: DataColumn<Item>[];
  items: readonly Item[];
}

const PAGE_SIZE = 20;
/** A first column whose text is wider than this fraction of the pane scrolls with the others. */
const MAX_PINNED_FRACTION = 0.4;
const features = tableFeatures({ columnMeta: {} as Omit<DataColumn<never>, 'formatCell'> });
/** Keeps the height of an empty cell. */
const NO_BREAK_SPACE = '\u00a0';

/**
 * A paged, read-only table that scrolls sideways under its first column. It is laid out by columns,
 * so that each is as wide as its longest value and no number is clipped. A screen reader reads each
 * whole row from its first cell.
 */
export function DataTable<Item extends object>({
  label,
  columns,
  items,
}: DataTableProps<Item>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const paneWidth = useIsWideLayout() ? width / 2 : width;
  const page = usePage(items, PAGE_SIZE);
  const table = useTable({
    features,
    data: page.items,
    columns: useMemo(
      () =>
        columns.map(({ formatCell, ...meta }, index) => ({
          id: String(index),
          header: meta.label,
          accessorFn: formatCell,
          meta,
        })),
      [columns],
    ),
  });
  const headers = table.getFlatHeaders();
  const { rows } = table.getRowModel();

  const describeRow = (row: (typeof rows)[number]): string =>
    row
      .getAllCells()
      .flatMap((cell) => {
        const text = cell.getValue<string>();
        const { label: columnLabel, unit = '' } = cell.column.columnDef.meta ?? {};
        return text ? [`${columnLabel} ${text} ${unit}`.trim()] : [];
      })
      .join(', ');

  const renderColumn = (header: (typeof headers)[number]): ReactElement => {
    const { column, index } = header;
    const { unit, isText } = column.columnDef.meta ?? {};
    const alignment = isText ? styles.textCell : styles.numberCell;
    const isFirst = index === 0;
    return (
      <View key={index} style={isFirst ? styles.firstColumn : styles.column} aria-hidden={!isFirst}>
        <View style={styles.header}>
          <Text numberOfLines={1} style={[styles.headerLabel, alignment]}>
            <table.FlexRender header={header} />
          </Text>
          <Text numberOfLines={1} style={[styles.headerUnit, alignment]}>
            {unit || NO_BREAK_SPACE}
          </Text>
        </View>
        <View role={isFirst ? 'list' : undefined}>
          {rows.map((row) => (
            <Text
              key={row.id}
              role={isFirst ? 'listitem' : undefined}
              aria-label={isFirst ? describeRow(row) : undefined}
              numberOfLines={1}
              style={[
                styles.cell,
                alignment,
                isFirst && styles.firstCell,
                row.index % 2 === 1 && styles.stripe,
              ]}
            >
              {row.getValue<string>(column.id) || NO_BREAK_SPACE}
            </Text>
          ))}
        </View>
      </View>
    );
  };
  const [firstColumn, ...otherColumns] = headers.map(renderColumn);
  const isPinned = [columns[0].label, ...page.items.map(columns[0].formatCell)].every(
    (text) =>
      measureLine(text, TEXT_STYLES.strong.fontSize * fontScale) <= MAX_PINNED_FRACTION * paneWidth,
  );

  return (
    <Column role="group" aria-label={label}>
      <View style={styles.table}>
        {isPinned && firstColumn}
        <ScrollView
          horizontal
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={styles.column}
        >
          {!isPinned && firstColumn}
          {otherColumns}
        </ScrollView>
      </View>
      <Pager label={label} {...page.pagerProps} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  firstColumn: { borderRightWidth: 1, borderColor: colors.rule },
  column: { flexGrow: 1 },
  header: { paddingBottom: SPACING.xs, borderBottomWidth: 2, borderColor: colors.text },
  headerLabel: { ...TEXT_STYLES.strongLabel, color: colors.text },
  headerUnit: { ...TEXT_STYLES.label, color: colors.mutedText },
  cell: { ...TEXT_STYLES.body, color: colors.text, paddingVertical: SPACING.sm },
  firstCell: { fontFamily: TEXT_STYLES.strong.fontFamily },
  textCell: { paddingHorizontal: SPACING.sm, maxWidth: 480 },
  numberCell: { paddingHorizontal: SPACING.sm, textAlign: 'right' },
  stripe: { backgroundColor: colors.surface },
}));
