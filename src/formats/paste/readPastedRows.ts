import type { TableSlot } from '@/calculators/core/tableSlots';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { parseLiteral } from '@/quantities/parseEntry';
import { type DecimalSeparator, type EntryFormat } from '@/quantities/units';

import {
  getCell,
  hasCoordinates,
  inferDecimalSeparator,
  normalizeSeparators,
} from '../table/cellValues';
import { countColumns } from '../table/profileColumns';
import { createCommentTest, isSummaryLabel } from '../table/rowKinds';
import { iterateRows, splitLines } from '../table/splitRows';
import {
  type Delimiter,
  MAX_COLUMN_COUNT,
  SHOWN_ROW_COUNT,
  type TableAmbiguities,
  type TableOptions,
} from '../table/tableLayout';
import { assignSlots, type SlotAssignment } from './assignSlots';
import { createUnitMarker } from './pastedHeader';

export interface PasteTarget {
  slots: TableSlot[];
  /** The slot that the first column fills when there is no header. */
  startIndex: number;
  format: EntryFormat;
  /** That of the device on which the text was copied. */
  deviceSeparator: DecimalSeparator;
}

/** Pasted cells with decimal points, and the slot that each column fills. Null skips a column. */
export type PastedRows = SlotAssignment &
  TableAmbiguities & {
    /** The number of total, average and comment rows. */
    skippedRowCount: number;
  };

/** Ten times the text of the largest table. */
const MAX_PASTE_LENGTH = 1_000_000;
const SCORED_ROW_COUNT = 20;

export function hasOpenQuestion(
  { choices, unlabelledPair, ambiguousNumber }: TableAmbiguities,
  answers: TableOptions,
): boolean {
  return (
    choices.some(({ isAnswered }) => !isAnswered) ||
    unlabelledPair?.order === null ||
    (ambiguousNumber !== null && !answers.decimalSeparator)
  );
}

/** Rewrites the cells in the notation and units of the target. */
function convertCells(
  assignment: SlotAssignment,
  { format, deviceSeparator }: PasteTarget,
  answers: TableOptions,
): Pick<PastedRows, 'rows' | 'ambiguousNumber'> {
  const { slots, rows, header } = assignment;
  const isAngle = (index: number): boolean =>
    ['bearing', 'angle'].includes(slots[index]?.entryKind ?? '');
  // An angle has no thousands, so it never raises the question. Its fourth decimal can answer it.
  const numberTexts = rows.flatMap((cells) =>
    cells.filter(
      (text, index) => slots[index]?.entryKind && (!isAngle(index) || /[.,]\d{4}/.test(text)),
    ),
  );
  const { separator, ambiguousNumber } = inferDecimalSeparator(numberTexts, deviceSeparator);
  const converters = slots.map((slot, index) => {
    if (!slot?.entryKind) return (text: string): string => text;
    const markUnit = createUnitMarker(header?.[index] ?? '', slot.entryKind, format);
    return (text: string): string =>
      markUnit(
        isAngle(index)
          ? text.replace(',', '.')
          : normalizeSeparators(text, answers.decimalSeparator ?? separator),
      );
  });
  return {
    rows: rows.map((cells) =>
      converters.map((convertCell, index) => convertCell(getCell(cells, index))),
    ),
    ambiguousNumber,
  };
}

function readWithDelimiter(
  lines: readonly string[],
  delimiter: Delimiter,
  target: PasteTarget,
  answers: TableOptions,
): Outcome<PastedRows> {
  const allRows = [...iterateRows(lines, delimiter)];
  if (allRows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    return createFailure('tooWide', [], msg('The pasted text has too many values on one line'));
  }
  const isComment = createCommentTest(allRows.slice(1).map(({ cells }) => cells));
  const tableRows = allRows.filter(
    ({ cells }, index) =>
      !isSummaryLabel(cells.find(Boolean) ?? '', allRows.length - 1 - index) &&
      !(isComment(cells) && hasCoordinates(cells)),
  );
  const outcome = assignSlots(tableRows, delimiter, target, answers);
  if (!outcome.ok) return outcome;
  const { rows } = outcome.value;
  if (rows.length === 0) return createFailure('noRows', [], msg('The pasted text has no values'));
  // Numbers between commas have decimal points.
  const deviceSeparator =
    delimiter === ',' && countColumns(rows) > 1 ? '.' : target.deviceSeparator;
  return createSuccess({
    ...outcome.value,
    ...convertCells(outcome.value, { ...target, deviceSeparator }, answers),
    sampleRows: rows.slice(0, SHOWN_ROW_COUNT),
    skippedRowCount: allRows.length - tableRows.length,
  });
}

/** A spreadsheet copies one column with no tab, so its commas are inside its numbers. */
function isNumberColumn(lines: readonly string[], deviceSeparator: DecimalSeparator): boolean {
  const pattern =
    deviceSeparator === ','
      ? /^[-−]?(\d+\+)?\d+([.\s]\d{3})*(,\d+)?$/
      : /^[-−]?\d{1,3}(,\d{3})*\.\d+$/;
  const numberLines = lines.filter((line) => /\d/.test(line));
  return numberLines.length > 0 && numberLines.every((line) => pattern.test(line.trim()));
}

/** Readable numeric cells minus unreadable ones, in the first rows. */
function scoreRows({ slots, rows }: PastedRows, format: EntryFormat): number {
  let score = 0;
  for (const cells of rows.slice(0, SCORED_ROW_COUNT)) {
    slots.forEach((slot, index) => {
      if (!slot?.entryKind || !cells[index]) return;
      score += parseLiteral(cells[index], slot.entryKind, format).ok ? 1 : -1;
    });
  }
  return score;
}

/** Reads rows copied from a spreadsheet or a text file. They are provisional while `hasOpenQuestion`. */
export function readPastedRows(
  text: string,
  target: PasteTarget,
  answers: TableOptions = {},
): Outcome<PastedRows> {
  if (text.length > MAX_PASTE_LENGTH) {
    return createFailure('tooLong', [], msg('The pasted text is too long for this table'));
  }
  const lines = splitLines(text);
  const readWith = (delimiter: Delimiter): Outcome<PastedRows> =>
    readWithDelimiter(lines, delimiter, target, answers);
  if (isNumberColumn(lines, target.deviceSeparator)) return readWith('\t');
  const certainDelimiter = (['\t', ';', '|'] as const).find((delimiter) =>
    text.includes(delimiter),
  );
  if (certainDelimiter) return readWith(certainDelimiter);

  // A comma can be a decimal separator, and a space can be inside an angle or a name.
  const [byComma, bySpace] = [readWith(','), readWith(' ')];
  if (!bySpace.ok || bySpace.value.slots.filter((slot) => slot?.entryKind).length < 2) {
    return byComma;
  }
  const commaScore = byComma.ok ? scoreRows(byComma.value, target.format) : 0;
  return scoreRows(bySpace.value, target.format) > commaScore ? bySpace : byComma;
}
