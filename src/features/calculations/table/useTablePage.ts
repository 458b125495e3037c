import { tableFeatures, useTable } from '@tanstack/react-table';
import { useMemo, useState } from 'react';

import type { DraftRow } from '@/model/draft';
import type { PageState } from '@/ui/Pager';

import { type ErrorTree, findFirstError } from '../editor/errorTree';

interface TablePage {
  startIndex: number;
  rows: { row: DraftRow; rowIndex: number }[];
  pagerProps: PageState;
  showRow: (rowIndex: number) => void;
}

const TABLE_OPTIONS = {
  features: tableFeatures({}),
  columns: [],
  getRowId: (row: DraftRow): string => row.rowId,
};

/**
 * Only one page of an input table is mounted, so a keystroke costs the same at any row count. The
 * page turns to the first error of each calculation.
 */
export function useTablePage(
  rows: DraftRow[],
  pageSize: number,
  errors: ErrorTree | undefined,
): TablePage {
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
  const table = useTable({ ...TABLE_OPTIONS, data });
  return {
    startIndex,
    rows: table
      .getRowModel()
      .rows.map(({ original, index }) => ({ row: original, rowIndex: startIndex + index })),
    pagerProps: { rowCount: rows.length, pageSize, pageIndex, onChange: setPageIndex },
    showRow,
  };
}
