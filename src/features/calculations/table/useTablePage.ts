import { type Header, type Row, useTable } from '@tanstack/react-table';
import { useMemo, useState } from 'react';

import type { DraftRow } from '@/model/draft';
import type { PageState } from '@/ui/Pager';

import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { createInputColumns, INPUT_TABLE_FEATURES, type InputTableFeatures } from './inputColumns';
import type { TableLayout } from './useTableLayout';

interface TablePage {
  startIndex: number;
  headers: Header<InputTableFeatures, DraftRow>[];
  rows: Row<InputTableFeatures, DraftRow>[];
  pagerProps: PageState;
  showRow: (rowIndex: number) => void;
}

/** About 45 inputs each. More of them slow the layout and paint of every keystroke. */
const GRID_PAGE_SIZE = 15;
const LABELLED_PAGE_SIZE = 10;

/**
 * Only one page of an input table is mounted, so a keystroke costs the same at any row count. The
 * page turns to the first error of each calculation.
 */
export function useTablePage(
  layout: TableLayout,
  rows: DraftRow[],
  errors: ErrorTree | undefined,
): TablePage {
  const pageSize = layout.isGrid ? GRID_PAGE_SIZE : LABELLED_PAGE_SIZE;
  const [requestedIndex, setPageIndex] = useState(0);
  const showRow = (rowIndex: number): void => setPageIndex(Math.floor(rowIndex / pageSize));

  const firstError = findFirstError(errors);
  const [shownError, setShownError] = useState<ErrorTree>();
  if (firstError && firstError !== shownError) {
    setShownError(firstError);
    const rowIndex = rows.findIndex(({ rowId }) => findFirstError(errors?.children?.[rowId]));
    if (rowIndex >= 0) showRow(rowIndex);
  }

  const pageIndex = Math.max(0, Math.min(requestedIndex, Math.ceil(rows.length / pageSize) - 1));
  const startIndex = pageIndex * pageSize;
  const data = useMemo(
    () => rows.slice(startIndex, startIndex + pageSize),
    [rows, startIndex, pageSize],
  );
  const columns = useMemo(() => createInputColumns(layout), [layout]);
  const table = useTable({
    features: INPUT_TABLE_FEATURES,
    columns,
    data,
    getRowId: (row) => row.rowId,
  });
  return {
    startIndex,
    headers: table.getFlatHeaders(),
    rows: table.getRowModel().rows,
    pagerProps: { rowCount: rows.length, pageSize, pageIndex, onChange: setPageIndex },
    showRow,
  };
}
