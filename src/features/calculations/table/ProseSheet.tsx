import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { createProseRows } from '@/calculators/core/draft';
import type { ProseSegment, TableField } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Pager } from '@/ui/Pager';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { usePage } from '@/ui/usePage';

import { useInputEnvironment } from '../inputs/inputContext';
import { ProseSegmentView } from './ProseSegmentView';

const MAX_PROSE_LENGTH = 100_000;
const PAGE_SIZE = 50;

interface ProseSheetProps {
  table: TableField;
  reader: NonNullable<TableField['proseReader']>;
  onAddRows: (rows: DraftRow[]) => void;
  /** Null when the table is empty. */
  onReplaceRows: ((rows: DraftRow[]) => void) | null;
  onClose: () => void;
}

function ProseSummary({
  table,
  segments,
}: {
  table: TableField;
  segments: ProseSegment[];
}): ReactElement | null {
  const countStatus = (expectedStatus: ProseSegment['status']): number =>
    segments.filter(({ status }) => status === expectedStatus).length;
  const [unreadCount, assumedCount, omittedCount] = (['unread', 'assumed', 'omitted'] as const).map(
    countStatus,
  );
  const count = countStatus('read') + assumedCount + unreadCount;
  if (count === 0) return null;
  const remarks = [
    unreadCount > 0 &&
      t(
        '{unreadCount, plural, one {The other gets a row} other {The others get rows}} for you to fill in.',
        { unreadCount },
      ),
    assumedCount > 0 &&
      t('{assumedCount, plural, one {# bearing is} other {# bearings are}} assumed.', {
        assumedCount,
      }),
    omittedCount > 0 &&
      t(
        '{omittedCount, plural, one {# more at the end is} other {# more at the end are}} left out.',
        { omittedCount },
      ),
  ].filter(Boolean);
  return (
    <Notice
      status={remarks.length > 0 ? 'warning' : 'success'}
      title={t('{readCount} of {count} {rows} read', {
        readCount: count - unreadCount,
        count,
        rows: table.getRowNoun(count),
      })}
      message={remarks.join(' ')}
    />
  );
}

/** Reads table rows from pasted prose, and shows each beside the words that it came from. */
export function ProseSheet({
  table,
  reader,
  onAddRows,
  onReplaceRows,
  onClose,
}: ProseSheetProps): ReactElement {
  const { entryFormat } = useInputEnvironment();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const segments = useMemo(
    () => reader.readProse(deferredText, entryFormat).filter((segment) => /\w/.test(segment.text)),
    [reader, deferredText, entryFormat],
  );
  const page = usePage(segments, PAGE_SIZE);
  const rowSegments = segments.filter(({ cells }) => cells);
  const count = rowSegments.length;
  const disabledReason =
    count === 0 ? t('No {row} has been read from the text', { row: table.getRowNoun(1) }) : null;
  const submitRows = (applyRows: ProseSheetProps['onAddRows']): void => {
    onClose();
    applyRows(createProseRows(table, reader.readProse(text, entryFormat)));
  };
  const actions = onReplaceRows ? (
    <>
      <Button
        label={t('Add to the end')}
        disabledReason={disabledReason}
        onPress={() => submitRows(onAddRows)}
      />
      <Button
        label={t('Replace all')}
        variant="primary"
        isExpanded
        disabledReason={disabledReason}
        onPress={() => submitRows(onReplaceRows)}
      />
    </>
  ) : (
    <Button
      label={t('Add {count} {rows}', { count, rows: table.getRowNoun(count) })}
      variant="primary"
      isExpanded
      disabledReason={disabledReason}
      onPress={() => submitRows(onAddRows)}
    />
  );
  return (
    <Sheet title={formatLabel(reader.label)} actions={actions} onClose={onClose}>
      <TextField
        label={t('Text')}
        multiline
        autoFocus
        autoCorrect={false}
        maxLength={MAX_PROSE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ProseSummary table={table} segments={segments} />
      <Column gap="none">
        {page.items.map((segment, index) => (
          <ProseSegmentView
            key={index}
            table={table}
            segment={segment}
            rowNumber={rowSegments.indexOf(segment) + 1}
          />
        ))}
      </Column>
      <Pager label={t('Text')} {...page.pagerProps} />
    </Sheet>
  );
}
