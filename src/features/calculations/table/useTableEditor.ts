import { useState } from 'react';

import { createRow } from '@/calculators/core/draft';
import {
  appendRows,
  findAppendIndex,
  getRows,
  insertRow,
  isCellOmitted,
  removeRow,
  setRows,
} from '@/calculators/core/editDraft';
import { describeRowLimit } from '@/calculators/core/parseInput';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { getColumnName } from '@/features/tables/columnLabels';
import { fillRows } from '@/formats/paste/fillRows';
import { hasOpenQuestion, type PastedRows, readPastedRows } from '@/formats/paste/readPastedRows';
import type { DraftRow } from '@/model/draft';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { useServices } from '@/services/services';

import { showDraftUndoToast } from '../editor/draftUndo';
import type { ErrorTree } from '../editor/errorTree';
import { useInputEnvironment } from '../inputs/inputContext';
import type { FocusedCell } from './inputColumns';
import type { PendingPaste } from './PasteQuestionsSheet';
import type { TableLayout } from './useTableLayout';

export interface TableEditor {
  /** Why the last operation changed nothing. */
  validationError: ErrorTree | undefined;
  /** Returns false when the table is full. */
  addBlankRow: (index: number) => boolean;
  addRows: (rows: DraftRow[]) => void;
  /** Replaces all rows, and offers Undo. */
  replaceRows: (rows: DraftRow[]) => void;
  deleteRow: (index: number) => void;
  moveRow: (index: number, newIndex: number) => void;
  /** Enters 0 in the blank cells of a column, except in blank rows. */
  fillZeros: (columnKey: string) => void;
  /** Pastes from `cell` on, or after the last filled row. */
  pasteRows: (text: string, cell: FocusedCell | null) => void;
  pendingPaste: PendingPaste | null;
  closePendingPaste: () => void;
}

function describePaste(pastedRows: PastedRows): string {
  const { rows, slots, skippedRowCount } = pastedRows;
  const skippedNames = slots.flatMap((slot, index) =>
    slot ? [] : getColumnName(pastedRows, index),
  );
  return [
    t('{count, plural, one {# row} other {# rows}} pasted', { count: rows.length }),
    ...includeIf(
      skippedNames.length > 0,
      t('Columns left out: {names}', { names: formatNameList(skippedNames) }),
    ),
    ...includeIf(
      skippedRowCount > 0,
      t('{count, plural, one {# total or comment row} other {# total or comment rows}} left out', {
        count: skippedRowCount,
      }),
    ),
  ].join('. ');
}

/** The row operations of an input table. `showRow` turns to the page that holds a row. */
export function useTableEditor(
  { tableKey, table, slots }: TableLayout,
  showRow: (index: number) => void,
): TableEditor {
  const { entryFormat, displayFormat, getDraft, updateDraft, findPointValue } =
    useInputEnvironment();
  const [validationError, setValidationError] = useState<ErrorTree>();
  const [pendingPaste, setPendingPaste] = useState<PendingPaste | null>(null);
  const { decimalSeparator: deviceSeparator } = useServices();
  const readRows = (): DraftRow[] => getRows(getDraft(), tableKey);
  const refuseChange = (message: string): void => setValidationError({ message, isFirst: true });

  const writeRows = (rows: DraftRow[], shownIndex: number): boolean => {
    if (rows.length > table.maxRows) {
      refuseChange(t('{rowLimit}. Nothing was added.', { rowLimit: describeRowLimit(table) }));
      return false;
    }
    setValidationError(undefined);
    // The path names no row, so the errors of the remaining rows stay.
    updateDraft((draft) => setRows(draft, tableKey, rows), [tableKey, '']);
    showRow(shownIndex);
    return true;
  };

  return {
    validationError,
    addBlankRow: (index) => writeRows(insertRow(readRows(), index, createRow(table)), index),
    addRows: (rows) =>
      void writeRows(appendRows(table, readRows(), rows), findAppendIndex(table, readRows())),
    replaceRows: (rows) => {
      const previousRows = readRows();
      if (!writeRows(rows, 0)) return;
      showDraftUndoToast(t('{tableLabel} replaced', { tableLabel: table.label }), () =>
        writeRows(previousRows, 0),
      );
    },
    deleteRow: (index) => {
      const row = readRows()[index];
      writeRows(removeRow(readRows(), index), index);
      showDraftUndoToast(
        t('{rowLabel} {number} deleted', { rowLabel: table.rowLabel, number: index + 1 }),
        () => writeRows(insertRow(readRows(), index, row), index),
      );
    },
    moveRow: (index, newIndex) =>
      void writeRows(
        insertRow(removeRow(readRows(), index), newIndex, readRows()[index]),
        newIndex,
      ),
    fillZeros: (columnKey) => {
      const rows = readRows();
      const omittedRows = new Set(rows.filter((row) => isCellOmitted(table, row, columnKey)));
      const filledRows = rows.map((row) =>
        omittedRows.has(row) ? { ...row, cells: { ...row.cells, [columnKey]: '0' } } : row,
      );
      updateDraft((draft) => setRows(draft, tableKey, filledRows), [tableKey]);
      showDraftUndoToast(
        t('{count, plural, one {# cell} other {# cells}} set to 0', { count: omittedRows.size }),
        () => updateDraft((draft) => setRows(draft, tableKey, rows), [tableKey]),
      );
    },
    pasteRows: (text, cell) => {
      const slotIndex = cell
        ? slots.findIndex(
            ({ columnKey, part }) => columnKey === cell.columnKey && part === cell.part,
          )
        : 0;
      const target = { slots, startIndex: slotIndex, format: entryFormat, deviceSeparator };
      const paste: PendingPaste = {
        readRows: (answers) => readPastedRows(text, target, answers),
        insertRows: (pastedRows) => {
          const rows = readRows();
          const rowIndex = cell?.rowIndex ?? findAppendIndex(table, rows);
          if (writeRows(fillRows(table, rows, rowIndex, pastedRows, findPointValue), rowIndex)) {
            showDraftUndoToast(describePaste(pastedRows), () => writeRows(rows, rowIndex));
          }
        },
      };
      const outcome = paste.readRows({});
      if (!outcome.ok) refuseChange(formatRichText(outcome.errors[0].message, displayFormat));
      else if (hasOpenQuestion(outcome.value, {})) setPendingPaste(paste);
      else paste.insertRows(outcome.value);
    },
    pendingPaste,
    closePendingPaste: () => setPendingPaste(null),
  };
}
