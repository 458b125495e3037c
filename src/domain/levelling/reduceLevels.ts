import { type Label, msg } from '@/core/message';
import type { InputError } from '@/core/outcome';

/** One line of a level book. A reading on an inverted staff is negative. */
export interface StaffReadings {
  backsight: number | null;
  intermediate: number | null;
  foresight: number | null;
}

export interface ReducedRow {
  level: number;
  /** From the previous staff position; negative for a fall, null on a row with only a backsight. */
  rise: number | null;
  /** Height of collimation of the setup that this row's backsight starts. */
  collimation: number | null;
  /** The setup from which the level was read, counted from 1; 0 for the opening benchmark. */
  setupNumber: number;
}

/** The first rule of booking that `row` breaks, as its column and message. */
function findBookingError(
  { backsight, intermediate, foresight }: StaffReadings,
  isFirst: boolean,
  hasOpenSetup: boolean,
): [keyof StaffReadings, Label] | null {
  if (!hasOpenSetup) {
    if (backsight !== null && intermediate === null && foresight === null) return null;
    const key =
      foresight !== null ? 'foresight' : intermediate !== null ? 'intermediate' : 'backsight';
    return isFirst
      ? [key, msg('The first row has only a backsight, on the benchmark')]
      : [key, msg('The foresight above ends the setup. Enter the next backsight beside it.')];
  }
  if (intermediate !== null && (backsight !== null || foresight !== null)) {
    return ['intermediate', msg('An intermediate sight has a row of its own')];
  }
  if (intermediate !== null || foresight !== null) return null;
  return backsight === null
    ? ['intermediate', msg('Enter an intermediate sight or a foresight')]
    : ['foresight', msg('A change point needs a foresight as well as a backsight')];
}

/**
 * Reduces the rows up to the first booking error. The backsight of a change point can be on the row
 * of its foresight or on the next row.
 */
export function reduceLevels(
  startLevel: number,
  readings: readonly StaffReadings[],
): { rows: ReducedRow[]; error: InputError | null } {
  const rows: ReducedRow[] = [];
  let level = startLevel;
  let collimation: number | null = null;
  let setupNumber = 0;
  for (const [index, row] of readings.entries()) {
    const bookingError = findBookingError(row, index === 0, collimation !== null);
    if (bookingError) {
      const [key, message] = bookingError;
      return { rows, error: { code: 'booking', path: ['readings', index, key], message } };
    }
    const sight = row.intermediate ?? row.foresight;
    const previousLevel = level;
    if (sight !== null && collimation !== null) level = collimation - sight;
    const nextCollimation = row.backsight === null ? null : level + row.backsight;
    rows.push({
      level,
      rise: sight === null ? null : level - previousLevel,
      collimation: nextCollimation,
      setupNumber,
    });
    if (row.intermediate === null) collimation = nextCollimation;
    if (row.backsight !== null) setupNumber++;
  }
  return { rows, error: null };
}
