import type { ReactElement, ReactNode } from 'react';

import { type ProseSegment, type TableField } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import { describeEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { createStyleHook, FONTS, SPACING } from '@/ui/theme';

import { useInputEnvironment } from '../inputs/inputContext';

interface ProseSegmentViewProps {
  table: TableField;
  segment: ProseSegment;
  /** Counts the segments that are rows, from 1. */
  rowNumber: number;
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
    // A dependent choice only reveals further cells.
    if (column.kind === 'choice' && column.visibleWhen) return [];
    if (column.kind === 'choice')
      return formatLabel(column.options.find(({ value }) => value === text)?.label) ?? [];
    const parseResult = parseEntry(text, column.kind, format);
    return `${formatLabel(table.proseReader?.columnNames[key] ?? column.label)} ${parseResult.ok ? describeEntry(parseResult.value, column.kind, format) : text}`;
  });
  return parts.join(', ');
}

function HighlightedText({ text, highlights }: ProseSegment): ReactElement {
  const styles = useStyles();
  const getWords = (start: number, end: number): string =>
    text.slice(start, end).replace(/\s+/g, ' ');
  const parts: ReactNode[] = [];
  let offset = text.search(/\S/);
  for (const { start, end, isUsed } of highlights) {
    if (end <= offset) continue;
    parts.push(
      getWords(offset, start),
      <Text
        key={end}
        color={isUsed ? 'text' : 'danger'}
        style={isUsed ? styles.used : styles.unused}
      >
        {getWords(Math.max(start, offset), end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <Text color="mutedText">
      {parts}
      {getWords(offset, text.trimEnd().length)}
    </Text>
  );
}

/** One run of pasted prose, under the row that was read from it. */
export function ProseSegmentView({
  table,
  segment,
  rowNumber,
}: ProseSegmentViewProps): ReactElement {
  const styles = useStyles();
  const { entryFormat } = useInputEnvironment();
  const { status, cells, note, highlights } = segment;
  return (
    <Column gap="xs" style={styles.segment}>
      {cells && (
        <Row style={styles.title}>
          <Text variant="strong" style={styles.number}>
            {rowNumber}
          </Text>
          {status === 'unread' ? (
            <Badge status="warning" label={t('Not read')} />
          ) : (
            <Text variant="strong" color="accent">
              {describeCells(table, cells, entryFormat)}
            </Text>
          )}
        </Row>
      )}
      {status === 'omitted' && <Badge status="warning" label={t('Left out')} />}
      {note && (
        <Text variant="strongLabel" color={status === 'assumed' ? 'warning' : 'mutedText'}>
          {formatLabel(note)}
        </Text>
      )}
      {highlights.some(({ isUsed }) => !isUsed) && (
        <Text variant="strongLabel" color="mutedText">
          {t('It is not clear what the underlined figures are for')}
        </Text>
      )}
      <HighlightedText {...segment} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.rule },
  title: { alignItems: 'flex-start' },
  number: { flexShrink: 0 },
  used: { backgroundColor: colors.accentSurface, fontFamily: FONTS.semibold },
  unused: { backgroundColor: colors.dangerSurface, textDecorationLine: 'underline' },
}));
