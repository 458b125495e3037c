import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Failure,
  type InputError,
  type Outcome,
} from '@/core/outcome';
import { computeRunningTotals } from '@/core/statistics';

import { type ReducedRow, reduceLevels, type StaffReadings } from './reduceLevels';

export interface LevelReadings extends StaffReadings {
  /** Backsight plus foresight distance of the setup that this row's foresight ends. */
  setupLength: number | null;
}

/** The allowed misclosure is `constant` metres times the root of the setup count or kilometres. */
export type LevelTolerance =
  | { basis: 'setups' | 'setupLengths'; constant: number }
  | { basis: 'runLength'; constant: number; runLength: number };

export interface LevelRunInput {
  startLevel: number;
  /** The known level of the last row; null for an open run. */
  closeLevel: number | null;
  readings: readonly LevelReadings[];
  tolerance: LevelTolerance;
}

export interface LevelRow extends ReducedRow, LevelReadings {
  correction: number;
  adjustedLevel: number;
}

/** The column totals of the arithmetic checks. */
export interface LevelSums {
  backsight: number;
  /** A run that ends on an intermediate sight counts that sight as a foresight. */
  intermediate: number;
  foresight: number;
  rise: number;
  fall: number;
  /** Every reduced level that was read from a setup. */
  level: number;
  /** Each height of collimation times the number of levels read from it. */
  collimation: number;
}

export interface LevelRun {
  rows: LevelRow[];
  sums: LevelSums;
  setupCount: number;
  runLength: number | null;
  /** Reduced minus known closing level; null for an open run. */
  misclosure: number | null;
  allowedMisclosure: number;
}

function sumColumns(rows: readonly LevelRow[]): LevelSums {
  const sums = {
    backsight: 0,
    intermediate: 0,
    foresight: 0,
    rise: 0,
    fall: 0,
    level: 0,
    collimation: 0,
  };
  let collimation = 0;
  rows.forEach((row, index) => {
    sums.backsight += row.backsight ?? 0;
    sums.foresight += row.foresight ?? 0;
    sums[index === rows.length - 1 ? 'foresight' : 'intermediate'] += row.intermediate ?? 0;
    if (row.rise !== null) {
      sums[row.rise >= 0 ? 'rise' : 'fall'] += Math.abs(row.rise);
      sums.level += row.level;
      sums.collimation += collimation;
    }
    collimation = row.collimation ?? collimation;
  });
  return sums;
}

function validateRun({ readings, closeLevel, tolerance }: LevelRunInput): Failure | null {
  const lastIndex = readings.length - 1;
  if (readings[lastIndex].backsight !== null) {
    return createFailure(
      'booking',
      ['readings', lastIndex, 'backsight'],
      msg('No reading follows this backsight'),
    );
  }
  if (closeLevel !== null && readings[lastIndex].foresight === null) {
    const message = msg('A closed run ends with a foresight on the benchmark');
    return createFailure('booking', ['readings', lastIndex, 'foresight'], message);
  }
  if (tolerance.basis !== 'setupLengths') return null;
  const errors = readings.flatMap(({ foresight, setupLength }, index): InputError[] => {
    if ((foresight === null) === (setupLength === null)) return [];
    const message =
      foresight === null
        ? msg('Enter the length on the row of the foresight')
        : msg('Enter the backsight plus foresight distance');
    return [{ code: 'setupLength', path: ['readings', index, 'setupLength'], message }];
  });
  return errors.length > 0 ? { ok: false, errors } : null;
}

/** The misclosure is shared by setup length when those are booked, otherwise equally by setup. */
export function computeLevelRun(input: LevelRunInput): Outcome<LevelRun> {
  const { startLevel, closeLevel, readings, tolerance } = input;
  const reduction = reduceLevels(startLevel, readings);
  if (reduction.error) return { ok: false, errors: [reduction.error] };
  const failure = validateRun(input);
  if (failure) return failure;

  const { level: lastLevel, setupNumber: setupCount } = reduction.rows[readings.length - 1];
  const misclosure = closeLevel === null ? null : lastLevel - closeLevel;
  // Entry k is the total weight of the first k setups.
  const weights = computeRunningTotals(
    readings
      .filter(({ foresight }) => foresight !== null)
      .map(({ setupLength }) => (tolerance.basis === 'setupLengths' ? (setupLength ?? 0) : 1)),
  );
  const totalWeight = weights[weights.length - 1];
  const rows = reduction.rows.map((row, index): LevelRow => {
    const correction =
      misclosure === null ? 0 : 0 - (misclosure * weights[row.setupNumber]) / totalWeight;
    return { ...readings[index], ...row, correction, adjustedLevel: row.level + correction };
  });
  const bookedLength = tolerance.basis === 'setupLengths' ? totalWeight : null;
  const runLength = tolerance.basis === 'runLength' ? tolerance.runLength : bookedLength;
  const allowedMisclosure =
    tolerance.constant * Math.sqrt(runLength === null ? setupCount : runLength / 1000);
  return createSuccess(
    { rows, sums: sumColumns(rows), setupCount, runLength, misclosure, allowedMisclosure },
    misclosure === null ? [{ code: 'noClosure', message: msg('No closure — not adjusted') }] : [],
  );
}
