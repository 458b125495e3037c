import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { createRow } from '@/calculators/core/draft';
import type { ProseSegment, TableField } from '@/calculators/core/fields';
import type { DraftRow } from '@/model/draft';
import { describeEntry } from '@/quantities/formatEntry';
import { formatCount } from '@/quantities/formatText';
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
      return column.options.find(({ value }) => value === text)?.label ?? [];
    const reading = parseEntry(text, column.kind, format);
    return `${column.label.toLowerCase()} ${reading.ok ? describeEntry(reading.value, column.kind, format) : text}`;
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
  const noun = table.rowLabel.toLowerCase();
  const addButton = (
    <Button
      label={`Add ${formatCount(rowCells.length, noun)}`}
      variant="primary"
      isExpanded
      disabledReason={rowCells.length === 0 ? `No ${noun} has been read from the text` : null}
      onPress={() => {
        onClose();
        onAddRows(rowCells.map((cells) => createRow(table, cells)));
      }}
    />
  );
  return (
    <Sheet title={reader.label} actions={addButton} onClose={onClose}>
      <TextField
        label="Text"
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
          <Notice key={index} status="warning" title="Not read" message={segment.text.trim()} />
        ),
      )}
    </Sheet>
  );
}
