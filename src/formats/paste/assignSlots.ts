import type { TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel, msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';

import { alignHeader, groupHeaderWords } from '../table/alignHeader';
import { hasCoordinates } from '../table/cellValues';
import { guessPosition } from '../table/guessPosition';
import { inferColumns } from '../table/inferColumns';
import { isHeaderRow } from '../table/parseHeaderCell';
import { countColumns, isNumericColumn, profileColumns, sampleRows } from '../table/profileColumns';
import { isUnitRow, mergeUnitRow } from '../table/rowKinds';
import type { TableRow } from '../table/splitRows';
import {
  type Delimiter,
  type Rows,
  type TableAmbiguities,
  type TableOptions,
} from '../table/tableLayout';
import { findHeaderConflict, GRID_COORDINATES_ONLY, matchHeader, PART_ROLES } from './pastedHeader';
import type { PasteTarget } from './readPastedRows';

/** The slot that each pasted column fills, or null, with the questions that remain about them. */
export interface SlotAssignment extends Pick<
  TableAmbiguities,
  'header' | 'choices' | 'unlabelledPair'
> {
  slots: (TableSlot | null)[];
  rows: Rows;
}

/** The start of a number or of a quadrant bearing. Titles and headers have no such cell. */
const VALUE_START = /^[-−NS]? ?[.,]?\d/i;
const MAX_HEADER_INDEX = 5;

function hasValues(cells: readonly string[]): boolean {
  return cells.some((cell) => VALUE_START.test(cell));
}

function listLabels(slots: readonly TableSlot[]): string {
  return slots.map(({ label }) => formatLabel(label)).join(', ');
}

/** Whether a row of the table is one point, with no other measurement. */
function isPointTable(slots: readonly TableSlot[]): boolean {
  return (
    slots.filter(({ part }) => part === 'e').length === 1 &&
    slots.every(({ part, entryKind }) => part || !entryKind)
  );
}

/** Reads the columns as an import does. Without a header, the coordinates are in the table's order. */
function assignPointColumns(
  header: string[] | null,
  rows: Rows,
  slots: TableSlot[],
  answers: TableOptions,
): Outcome<SlotAssignment> {
  const profiles = profileColumns(header, sampleRows(rows));
  const isLabelled = header !== null && isHeaderRow(header);
  const tableOrder = slots.find(({ entryKind }) => entryKind)?.part === 'e' ? 'en' : 'ne';
  const { columns, choices, unlabelledPair } = inferColumns(
    profiles,
    isLabelled ? answers : { ...answers, coordinateOrder: tableOrder },
  );
  if (columns.latitude !== undefined && columns.easting === undefined) {
    return createFailure('unmatchedColumns', [], GRID_COORDINATES_ONLY);
  }

  const slotsByRole = new Map<string, TableSlot>();
  for (const slot of slots)
    if (slot.part || slot.columnKey === 'code')
      slotsByRole.set(slot.part ? PART_ROLES[slot.part] : 'code', slot);
  const otherSlots = slots.filter((slot) => ![...slotsByRole.values()].includes(slot));
  const assignedSlots = matchHeader(
    profiles.map((column) => column.header),
    otherSlots,
  );
  for (const [role, index] of Object.entries(columns))
    assignedSlots[index] = slotsByRole.get(role) ?? assignedSlots[index];
  return createSuccess({
    header,
    rows,
    slots: assignedSlots,
    choices: choices.filter(({ subject }) => subject === 'position' || slotsByRole.has(subject)),
    unlabelledPair:
      isLabelled && unlabelledPair ? { ...unlabelledPair, canBeDegrees: false } : null,
  });
}

function assignByPosition(rows: Rows, slots: TableSlot[]): Outcome<TableSlot[]> {
  const profiles = profileColumns(null, sampleRows(rows));
  // A name can be an integer, but a number with a fraction is a measurement.
  const holdsMeasurements = (index: number): boolean => profiles[index]?.type === 'decimal';
  const startsWithName = slots[0].part === 'name' || slots[0].column.kind === 'text';
  const isCoordinatePair =
    slots[0].part === 'name' && profiles.length === 2 && profiles.every(isNumericColumn);
  const lacksNames = isCoordinatePair || (startsWithName && holdsMeasurements(0));
  const targetSlots = lacksNames ? slots.filter((slot) => slot.entryKind) : slots;
  const labels = listLabels(targetSlots);
  if (targetSlots.some(({ column }, index) => column.kind === 'text' && holdsMeasurements(index))) {
    const message = msg(
      'The pasted rows have measurements in place of names. Copy only {labels}, or include a header row with those names.',
      { labels },
    );
    return createFailure('unmatchedColumns', [], message);
  }
  if (profiles.length <= targetSlots.length)
    return createSuccess(targetSlots.slice(0, profiles.length));
  const message = msg(
    'The pasted rows have {count} columns. Copy only {labels}, or include a header row with those names.',
    { count: profiles.length, labels },
  );
  return createFailure('unmatchedColumns', [], message);
}

/** Columns fill the slots that a header row names, or else the slots from `startIndex` on. */
export function assignSlots(
  tableRows: readonly TableRow[],
  delimiter: Delimiter,
  { slots, startIndex }: PasteTarget,
  answers: TableOptions,
): Outcome<SlotAssignment> {
  const allRows = tableRows.map(({ cells }) => cells);
  const noQuestions = { choices: [], unlabelledPair: null };
  const namesPoint = (cells: string[]): boolean => isPointTable(slots) && isHeaderRow(cells);
  const isHeader = (cells: string[]): boolean =>
    namesPoint(cells) || matchHeader(cells, slots).filter((slot) => slot?.entryKind).length >= 2;
  for (const [index, row] of tableRows.slice(0, MAX_HEADER_INDEX).entries()) {
    const cells = delimiter === ' ' ? groupHeaderWords(row, isHeader) : row.cells;
    if (hasCoordinates(cells) || !isHeader(cells)) continue;
    const hasUnitRow = index + 1 < allRows.length && isUnitRow(allRows[index + 1]);
    const header = hasUnitRow ? mergeUnitRow(cells, allRows[index + 1]) : cells;
    const rows = allRows.slice(index + (hasUnitRow ? 2 : 1));
    if (namesPoint(cells))
      return assignPointColumns(
        alignHeader(header, sampleRows(rows), delimiter),
        rows,
        slots,
        answers,
      );
    return createSuccess({ ...noQuestions, header, rows, slots: matchHeader(cells, slots) });
  }

  const isNameList = !slots[startIndex].entryKind && countColumns(allRows) === 1;
  const dataIndex = isNameList ? 0 : Math.max(0, allRows.findIndex(hasValues));
  const [header = null, rows] = [allRows[dataIndex - 1], allRows.slice(dataIndex)];
  const hasPosition = (): boolean =>
    guessPosition(profileColumns(null, sampleRows(rows))).pairIndices !== null;
  if (isPointTable(slots) && slots[startIndex].part === 'name' && hasPosition()) {
    return assignPointColumns(null, rows, slots, answers);
  }
  const outcome = assignByPosition(rows, slots.slice(startIndex));
  if (!outcome.ok) return outcome;
  const conflict = findHeaderConflict(header ?? [], outcome.value, slots);
  if (conflict) return createFailure('unmatchedColumns', [], conflict);
  return createSuccess({ ...noQuestions, header, rows, slots: outcome.value });
}
