import type { PartialInputOf, RowPreviews } from '@/calculators/core/fields';
import { msg, t } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import {
  computeLevelRun,
  type LevelRow,
  type LevelRun,
  type LevelTolerance,
} from '@/domain/levelling/levelRun';
import { reduceLevels } from '@/domain/levelling/reduceLevels';
import { getNameKey } from '@/model/pointNames';
import { describeNameList } from '@/quantities/formatText';

import type { LEVEL_BOOK_FIELDS, LevelBookInput } from './levelBookFields';

const MAX_LISTED_NAME_COUNT = 8;

export interface BookRow extends LevelRow {
  rowId: string;
  /** The typed name, or the name of the benchmark; empty for an unnamed row. */
  name: string;
  /** Identifies the row in tables: its name or its number. */
  label: string;
  isBenchmark: boolean;
  designLevel: number | null;
}

export interface LevelBook extends LevelRun {
  rows: BookRow[];
}

function getTolerance({
  toleranceBasis: basis,
  setupConstant,
  distanceConstant,
  runLength,
}: LevelBookInput): LevelTolerance {
  const constant = requireValue(setupConstant ?? distanceConstant, 'tolerance constant') / 1000;
  return basis === 'runLength'
    ? { basis, constant, runLength: requireValue(runLength, 'runLength') }
    : { basis, constant };
}

function describeMissingDesignLevels(
  rows: readonly BookRow[],
  { design }: LevelBookInput,
): Warning[] {
  if (design === 'none') return [];
  if (rows.every((row) => row.designLevel === null)) {
    const message =
      design === 'typed'
        ? msg('No cut sheet: no row has a design level')
        : msg('No cut sheet: no reading is named after a design point with an elevation');
    return [{ code: 'noDesignLevels', message }];
  }
  const names = rows
    .filter((row) => row.name && row.intermediate !== null && row.designLevel === null)
    .map((row) => row.name);
  if (design === 'typed' || names.length === 0) return [];
  const message = msg('No design point with an elevation for {listedNames}', {
    listedNames: describeNameList(names, MAX_LISTED_NAME_COUNT),
  });
  return [{ code: 'missingDesignLevels', message }];
}

export function computeLevelBook(input: LevelBookInput): Outcome<LevelBook> {
  const { readings, startPoint, closePoint, closing } = input;
  const startLevel = requireValue(input.startLevel ?? startPoint?.z, 'startLevel');
  const closeLevel = closing === 'start' ? startLevel : (input.closeLevel ?? closePoint?.z ?? null);
  const outcome = computeLevelRun({
    startLevel,
    closeLevel,
    readings,
    tolerance: getTolerance(input),
  });
  if (!outcome.ok) return outcome;

  const designLevels = new Map(
    (input.designPoints ?? []).map((point) => [getNameKey(point.name), point.z]),
  );
  const startName = readings[0].name || startPoint?.name;
  const closeName = closing === 'start' ? startName : closePoint?.name;
  const lastIndex = readings.length - 1;
  const lastName = readings[lastIndex].name;
  if (closeName && lastName && getNameKey(closeName) !== getNameKey(lastName)) {
    const message = msg(
      'The run closes on {closeName}, but its last row is {lastName}. Add the closing sight, or change “Closes on”.',
      { closeName, lastName },
    );
    return createFailure('closingName', ['readings', lastIndex, 'name'], message);
  }
  const rows = outcome.value.rows.map((row, index): BookRow => {
    const { rowId, name: typedName, designLevel } = readings[index];
    const isBenchmark = index === 0 || (index === readings.length - 1 && closeLevel !== null);
    const name = typedName || (isBenchmark && (index === 0 ? startName : closeName)) || '';
    const label = name || t('Reading {number}', { number: index + 1 });
    return {
      ...row,
      rowId,
      name,
      label,
      isBenchmark,
      designLevel:
        designLevel ?? (isBenchmark ? null : (designLevels.get(getNameKey(name)) ?? null)),
    };
  });
  return createSuccess({ ...outcome.value, rows }, [
    ...outcome.warnings,
    ...describeMissingDesignLevels(rows, input),
  ]);
}

/** The unadjusted level of each row, up to the first row that cannot be reduced. */
export function previewLevels(input: PartialInputOf<typeof LEVEL_BOOK_FIELDS>): RowPreviews {
  const startLevel = input.startLevel ?? input.startPoint?.z ?? null;
  if (startLevel === null) return new Map();
  // Rows that are named ahead of their readings do not interrupt the reduction.
  const readings = input.readings.filter(
    (row) => (row.backsight ?? row.intermediate ?? row.foresight) !== null,
  );
  return new Map(
    reduceLevels(startLevel, readings).rows.map(({ level }, index) => [
      readings[index].rowId,
      { label: msg('Reduced level'), quantity: { kind: 'length', value: level } },
    ]),
  );
}
