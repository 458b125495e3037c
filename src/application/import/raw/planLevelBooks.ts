import { createDraft } from '@/calculators/core/draft';
import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';
import { msg, type RichText, t } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { computeMean } from '@/core/statistics';
import type { LevelReadings } from '@/domain/levelling/levelRun';
import { reduceLevels } from '@/domain/levelling/reduceLevels';
import type { UnreadItem } from '@/formats/import/fileContents';
import type { RawLevelLine, RawStaffReading } from '@/formats/instruments/rawSurvey';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import { createCalculation } from '../../calculations/createCalculation';
import { planCalculation } from '../../calculations/planCalculationSave';
import type { ProjectReader } from '../../projectReader';

/** Metres. Above what rounding readings to 0.1 mm accumulates over a line. */
const HEIGHT_TOLERANCE = 0.001;
/** The mean of two readings of 0.01 mm. */
const READING_DECIMALS = 6;

interface LevelBookRow extends LevelReadings {
  name: string;
  recordedHeight: number | null;
  lineNumber: number;
}

interface ImportedRun {
  startLevel: number | null;
  rows: LevelBookRow[];
}

interface LevelBookRequest {
  projectId: string;
  time: number;
  format: EntryFormat;
  hasStatedUnit: boolean;
}

export interface LevelBookPlan {
  calculations: Calculation[];
  /** Runs that the project already has. */
  importedCount: number;
  warnings: Warning[];
  unreadItems: UnreadItem[];
}

function averageReadings(readings: readonly RawStaffReading[]): RawStaffReading {
  return {
    ...readings[0],
    staffReading: computeMean(readings, ({ staffReading }) => staffReading),
    distance: computeMean(readings, ({ distance }) => distance ?? NaN) || null,
    recordedHeight: readings[readings.length - 1].recordedHeight,
  };
}

function createLevelRow({
  name,
  kind,
  staffReading,
  recordedHeight,
  lineNumber,
}: RawStaffReading): LevelBookRow {
  return {
    name,
    backsight: null,
    intermediate: null,
    foresight: null,
    setupLength: null,
    recordedHeight,
    lineNumber,
    [kind]: staffReading,
  };
}

/** Why a setup cannot continue from `lastRow`; null when it can. */
function describeBreak(
  lastRow: LevelBookRow,
  backsight: RawStaffReading,
  foresight: RawStaffReading | null,
): RichText | null {
  const values = {
    lineNumber: String(backsight.lineNumber),
    name: backsight.name,
    previousName: lastRow.name,
  };
  if (lastRow.name !== backsight.name || lastRow.foresight === null)
    return msg(
      'Line {lineNumber}: the backsight is on {name}, but the last sight was on {previousName}. A setup may be missing, so another level book starts there',
      values,
    );
  if (!foresight || foresight.recordedHeight === null || lastRow.recordedHeight === null)
    return null;
  const gap = Math.abs(
    lastRow.recordedHeight +
      backsight.staffReading -
      foresight.staffReading -
      foresight.recordedHeight,
  );
  if (gap <= HEIGHT_TOLERANCE) return null;
  return msg(
    "Line {lineNumber}: the readings miss the level''s own height by {gap}. A setup may be missing, so another level book starts there, from the level''s height",
    { lineNumber: values.lineNumber, gap: { kind: 'length', value: gap } },
  );
}

/** One run for each unbroken chain of setups. */
function listRuns(
  { startHeight, setups }: RawLevelLine,
  { warnings, unreadItems }: LevelBookPlan,
): ImportedRun[] {
  const runs: ImportedRun[] = [];
  for (const readings of setups) {
    const [backsights, intermediates, foresights] = (
      ['backsight', 'intermediate', 'foresight'] as const
    ).map((kind) => readings.filter((reading) => reading.kind === kind));
    if (backsights.length === 0 || backsights.length === readings.length) {
      const reason = msg('Its setup lacks a backsight or a foresight');
      for (const { lineNumber, name } of readings)
        unreadItems.push({ lineNumber, subject: t('Staff reading on {name}', { name }), reason });
      continue;
    }
    const backsight = averageReadings(backsights);
    const lastRow = runs.at(-1)?.rows.at(-1);
    const foresight = foresights.length > 0 ? averageReadings(foresights) : null;
    const message = lastRow && describeBreak(lastRow, backsight, foresight);
    if (message) warnings.push({ code: 'brokenLevelRun', message });
    if (lastRow && !message) {
      lastRow.backsight = backsight.staffReading;
    } else {
      runs.push({ startLevel: lastRow ? null : startHeight, rows: [createLevelRow(backsight)] });
    }
    const { rows } = runs[runs.length - 1];
    for (const reading of intermediates) rows.push(createLevelRow(reading));
    if (!foresight) continue;
    rows.push({
      ...createLevelRow(foresight),
      setupLength:
        backsight.distance && foresight.distance && backsight.distance + foresight.distance,
    });
  }
  return runs;
}

/** A run without a stated start takes it from the first height that the level computed. */
function checkRun({ startLevel, rows }: ImportedRun, warnings: Warning[]): number {
  const impliedStarts = reduceLevels(0, rows).rows.flatMap(({ level }, index) => {
    const row = rows[index];
    return row.recordedHeight === null ? [] : { row, height: row.recordedHeight - level };
  });
  const start = startLevel ?? impliedStarts[0]?.height ?? 0;
  const mismatch = impliedStarts.find(({ height }) => Math.abs(height - start) > HEIGHT_TOLERANCE);
  if (mismatch) {
    const message = msg(
      "Line {lineNumber}: the readings put {name} {difference} from the level''s own height. A reading may be missing",
      {
        lineNumber: String(mismatch.row.lineNumber),
        name: mismatch.row.name,
        difference: { kind: 'length', value: Math.abs(mismatch.height - start) },
      },
    );
    warnings.push({ code: 'levelMismatch', message });
  }
  return start;
}

function createLevelDraft(
  rows: readonly LevelBookRow[],
  startLevel: number,
  format: EntryFormat,
): Draft {
  const formatLength = (metres: number | null): string =>
    metres === null
      ? ''
      : formatTrimmed(metres / METRES_PER_UNIT[format.lengthUnit], READING_DECIMALS);
  const lastRow = rows[rows.length - 1];
  const hasLengths =
    lastRow.foresight !== null &&
    rows.every(({ foresight, setupLength }) => foresight === null || setupLength);
  return createDraft(levelBookCalculator.fields, format, {
    startLevel: formatLength(startLevel),
    closing: lastRow.name === rows[0].name && lastRow.foresight !== null ? 'start' : 'none',
    toleranceBasis: hasLengths ? 'setupLengths' : 'setups',
    readings: rows.map(({ name, backsight, intermediate, foresight, setupLength }) => ({
      name,
      backsight: formatLength(backsight),
      intermediate: formatLength(intermediate),
      foresight: formatLength(foresight),
      setupLength: formatLength(setupLength),
    })),
  });
}

/** The readings of the first two rows and the last, which survive the renaming of points and most corrections. */
function getRunKey({ values: { readings } }: Draft): string {
  const rows = typeof readings === 'object' && readings.type === 'table' ? readings.rows : [];
  return JSON.stringify(
    [...rows.slice(0, 2), ...rows.slice(-1)].map(({ cells }) => [
      cells.backsight,
      cells.intermediate,
      cells.foresight,
    ]),
  );
}

/** One computed level book for each run that the project does not have yet. */
export async function planLevelBooks(
  reader: ProjectReader,
  lines: readonly RawLevelLine[],
  { projectId, time, format, hasStatedUnit }: LevelBookRequest,
): Promise<LevelBookPlan> {
  const plan: LevelBookPlan = { calculations: [], importedCount: 0, warnings: [], unreadItems: [] };
  if (lines.length === 0) return plan;
  const summaries = (await reader.listCalculations(projectId)).filter(
    ({ type }) => type === levelBookCalculator.type,
  );
  const storedBooks = await Promise.all(summaries.map(({ id }) => reader.getCalculation(id)));
  const storedKeys = new Set(storedBooks.map((book) => book && getRunKey(book.draft)));
  for (const [index, run] of lines.flatMap((line) => listRuns(line, plan)).entries()) {
    const { rows } = run;
    const draft = createLevelDraft(rows, checkRun(run, plan.warnings), format);
    if (hasStatedUnit) draft.hasStatedUnit = true;
    if (storedKeys.has(getRunKey(draft))) {
      plan.importedCount++;
      continue;
    }
    const title = t('Level run {number}: {start} to {end}', {
      number: index + 1,
      start: rows[0].name,
      end: rows[rows.length - 1].name,
    });
    const calculation = createCalculation(levelBookCalculator, { projectId, title, draft });
    const outcome = await planCalculation(reader, { calculation, definition: levelBookCalculator });
    if (!outcome.ok)
      plan.warnings.push({
        code: 'levelDraft',
        message: msg('{title} cannot be reduced, so it is stored as a draft', { title }),
      });
    const levelBook = (outcome.ok && outcome.value.calculations?.put?.[0]) || calculation;
    // Distinct times keep the runs in file order in lists and reports.
    plan.calculations.push({ ...levelBook, createdAt: time + index, updatedAt: time + index });
  }
  return plan;
}
