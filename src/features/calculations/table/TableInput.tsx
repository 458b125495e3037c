import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import {
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { createRow, isBlankRow, type Scope } from '@/calculators/core/draft';
import type { RowPreviews, TableField } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import type { DraftRow, PointValue } from '@/model/draft';
import { formatQuantity } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { FocusBoundaryContext } from '@/ui/focusChain';
import { KeypadEnabledContext } from '@/ui/keypad/keypadStore';
import { Column, Row } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { readClipboard } from '@/ui/readClipboard';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { hasSeveralCells, PasteRowsContext } from '@/ui/usePasteGuard';
import { useStableCallback } from '@/ui/useStableCallback';

import type { ErrorTree } from '../editor/errorTree';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useInputEnvironment } from '../inputs/inputContext';
import { PointValuePicker } from '../inputs/PointValuePicker';
import { FillZerosButtons } from './FillZerosButtons';
import type { FocusedCell } from './inputColumns';
import { PasteQuestionsSheet } from './PasteQuestionsSheet';
import { ProseSheet } from './ProseSheet';
import { RowMenu } from './RowMenu';
import { TableHeader, TableRow } from './TableRow';
import { useTableEditor } from './useTableEditor';
import { useTableFocus } from './useTableFocus';
import { useTableLayout } from './useTableLayout';
import { useTablePage } from './useTablePage';

interface TableInputProps {
  tableKey: string;
  table: TableField;
  rows: DraftRow[];
  errors: ErrorTree | undefined;
  scope: Scope;
  previews: RowPreviews | undefined;
  /** Shown beside the title. */
  accessory?: ReactElement;
}

type OpenSheet = { kind: 'menu' | 'point'; rowIndex: number } | { kind: 'points' | 'prose' };

export function TableInput({
  tableKey,
  table,
  rows,
  errors,
  scope,
  previews,
  accessory,
}: TableInputProps): ReactElement {
  const { clipboard } = useServices();
  const { displayFormat, canChoosePoints, changeValue } = useInputEnvironment();
  const isNumericOnly = use(KeypadEnabledContext);
  const layout = useTableLayout(tableKey, table, scope);
  const page = useTablePage(layout, rows, errors);
  const editor = useTableEditor(layout, page.showRow);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openMenu = useCallback((rowIndex: number) => setSheet({ kind: 'menu', rowIndex }), []);

  const { boundary, requestedRowIndex, requestedRowRef, requestFocus } = useTableFocus(
    (direction) => {
      const rowIndex =
        direction === 'next' ? page.startIndex + page.rows.length : page.startIndex - 1;
      if (rowIndex < 0) return null;
      if (rowIndex < rows.length) page.showRow(rowIndex);
      else if (isBlankRow(table, rows[rowIndex - 1]) || !editor.addBlankRow(rowIndex)) return null;
      return rowIndex;
    },
  );
  const addRow = (): void => {
    const rowIndex = rows.length;
    if (editor.addBlankRow(rowIndex))
      requestFocus({ rowIndex, move: { direction: 'next', isNumericOnly } });
  };

  const focusedCellRef = useRef<FocusedCell | null>(null);
  const setFocusedCell = useCallback((cell: FocusedCell | null) => {
    focusedCellRef.current = cell;
  }, []);
  const pasteAtFocus = useStableCallback((text: string) =>
    editor.pasteRows(text, focusedCellRef.current),
  );
  const interceptPaste = useEffectEvent((text: string) => {
    const isTable = focusedCellRef.current !== null && hasSeveralCells(text);
    if (isTable) pasteAtFocus(text);
    return isTable;
  });
  useEffect(() => clipboard.interceptPaste((text) => interceptPaste(text)), [clipboard]);
  const pasteClipboard = async (): Promise<void> => {
    const text = await readClipboard(clipboard);
    if (text) editor.pasteRows(text, null);
  };

  const pointKey = canChoosePoints && layout.columns.find(([, { kind }]) => kind === 'point')?.[0];
  const pickPoints = (columnKey: string, points: PointValue[]): void => {
    if (sheet?.kind === 'point')
      changeValue([tableKey, rows[sheet.rowIndex].rowId, columnKey], points[0]);
    else editor.addRows(points.map((point) => createRow(table, { [columnKey]: point })));
  };

  const hints = [
    formatLabel(table.hint),
    ...layout.columns.map(
      ([, { label, hint }]) => hint && t('{label}: {text}', { label, text: hint }),
    ),
  ];
  const tableError = editor.validationError ?? errors;
  return (
    <Column gap="sm" role="group" aria-label={formatLabel(table.label)}>
      <Row isWrapping gap="none" style={accessory && styles.titleRow}>
        <Text variant="strong">{formatLabel(table.label)}</Text>
        {accessory}
      </Row>
      {hints.filter(Boolean).map((hint) => (
        <Text key={hint} variant="label">
          {hint}
        </Text>
      ))}
      {layout.isGrid && <TableHeader headers={page.headers} />}
      <FocusBoundaryContext value={boundary}>
        <PasteRowsContext value={pasteAtFocus}>
          <Column ref={boundary.viewRef} collapsable={false} gap="sm">
            {page.rows.map((row) => {
              const rowIndex = page.startIndex + row.index;
              const preview = previews?.get(row.id);
              return (
                <TableRow
                  key={row.id}
                  ref={rowIndex === requestedRowIndex ? requestedRowRef : null}
                  layout={layout}
                  row={row}
                  rowIndex={rowIndex}
                  errors={errors?.children?.[row.id]}
                  preview={
                    preview &&
                    `${formatLabel(preview.label)} ${formatQuantity(preview.quantity, displayFormat)}`
                  }
                  onOpenMenu={openMenu}
                  onFocusChange={setFocusedCell}
                />
              );
            })}
          </Column>
        </PasteRowsContext>
      </FocusBoundaryContext>
      <Pager label={formatLabel(table.label)} {...page.pagerProps} />
      {tableError?.message && (
        <ErrorAnchor firstError={tableError}>
          <FieldError message={tableError.message} />
        </ErrorAnchor>
      )}
      <FillZerosButtons
        layout={layout}
        rows={rows}
        hasErrors={errors !== undefined}
        onFill={editor.fillZeros}
      />
      <Row isWrapping>
        <Button
          label={t('Add {row}', { row: table.getRowNoun(1) })}
          icon={Plus}
          isExpanded
          onPress={addRow}
        />
        {pointKey && (
          <Button
            label={t('From project')}
            icon={MapPin}
            isExpanded
            onPress={() => setSheet({ kind: 'points' })}
          />
        )}
        <Button label={t('Paste rows')} icon={ClipboardPaste} isExpanded onPress={pasteClipboard} />
        {table.proseReader && (
          <Button
            label={formatLabel(table.proseReader.label)}
            isExpanded
            onPress={() => setSheet({ kind: 'prose' })}
          />
        )}
      </Row>
      {editor.pendingPaste && (
        <PasteQuestionsSheet paste={editor.pendingPaste} onClose={editor.closePendingPaste} />
      )}
      {sheet?.kind === 'menu' && (
        <RowMenu
          rowLabel={formatLabel(table.rowLabel)}
          rowIndex={sheet.rowIndex}
          rowCount={rows.length}
          editor={editor}
          onChoosePoint={
            pointKey && layout.isGrid ? () => setSheet({ ...sheet, kind: 'point' }) : undefined
          }
          onClose={closeSheet}
        />
      )}
      {pointKey && (sheet?.kind === 'point' || sheet?.kind === 'points') && (
        <PointValuePicker
          title={formatLabel(table.label)}
          mode={sheet.kind === 'point' ? 'single' : 'ordered'}
          onPick={(points) => pickPoints(pointKey, points)}
          onClose={closeSheet}
        />
      )}
      {table.proseReader && sheet?.kind === 'prose' && (
        <ProseSheet
          table={table}
          reader={table.proseReader}
          onAddRows={editor.addRows}
          onReplaceRows={rows.some((row) => !isBlankRow(table, row)) ? editor.replaceRows : null}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
