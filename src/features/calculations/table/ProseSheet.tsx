import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { createRow } from '@/calculators/core/draft';
import type { ProseSegment, TableField } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import { describeEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { useInputEnvironment } from '../inputs/inputContext';

const MAX_PROSE_LENGTH = 100_000;

interface ProseSheetProps {
  table: TableField;
  reader: NonNullable<TableField['proseReader']>;
  onAddRows: (rows: DraftRow[]) => void;
  onClose: () => void;
}

function describeCells(
  table: TableField,
  cells: NonNullable<ProseSegment['cells']>,
  format: EntryFormat,
): string {
  const parts = Object.entries(table.columns).flatMap(([key, column]) => {
    const text = cells[key];
    if (!text || column.kind === 'text' || column.kind === 'toggle' || column.kind === 'point')
      return [];
    if (column.kind === 'choice')
      return formatLabel(column.options.find(({ value }) => value === text)?.label) ?? [];
    const parseResult = parseEntry(text, column.kind, format);
    return `${formatLabel(table.proseReader?.columnNames[key] ?? column.label)} ${parseResult.ok ? describeEntry(parseResult.value, column.kind, format) : text}`;
  });
  return parts.join(', ');
}

/** Reads table rows from pasted prose, and shows each beside the words that it came from. */
export function ProseSheet({ table, reader, onAddRows, onClose }: ProseSheetProps): ReactElement {
  const { entryFormat } = useInputEnvironment();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const segments = useMemo(
    () => reader.readProse(deferredText, entryFormat).filter((segment) => /\w/.test(segment.text)),
    [reader, deferredText, entryFormat],
  );
  const rowCells = segments.flatMap(({ cells }) => (cells ? [cells] : []));
  const count = rowCells.length;
  const addButton = (
    <Button
      label={t('Add {count} {rows}', { count, rows: table.getRowNoun(count) })}
      variant="primary"
      isExpanded
      disabledReason={
        count === 0 ? t('No {row} has been read from the text', { row: table.getRowNoun(1) }) : null
      }
      onPress={() => {
        onClose();
        onAddRows(rowCells.map((cells) => createRow(table, cells)));
      }}
    />
  );
  return (
    <Sheet title={formatLabel(reader.label)} actions={addButton} onClose={onClose}>
      <TextField
        label={t('Text')}
        multiline
        autoFocus
        autoCorrect={false}
        maxLength={MAX_PROSE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {segments.map((segment, index) =>
        segment.cells ? (
          <Column key={index} gap="none">
            <Text variant="strong" color="accent">
              {describeCells(table, segment.cells, entryFormat)}
            </Text>
            <Text color="mutedText">{segment.text.trim()}</Text>
          </Column>
        ) : (
          <Notice
            key={index}
            status="warning"
            title={t('Not read')}
            message={segment.text.trim()}
          />
        ),
      )}
    </Sheet>
  );
}
