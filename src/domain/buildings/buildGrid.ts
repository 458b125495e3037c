import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeRunningTotals } from '@/core/statistics';

import { type BuildingMark, type BuildingPlan } from './buildingPlan';

export const MAX_BAY_COUNT = 60;

/** `count` equal bays; null is one. */
export interface BayRun {
  size: number;
  count: number | null;
}

export interface BayGrid {
  letterBays: readonly BayRun[];
  numberBays: readonly BayRun[];
  /** Line B is to the left of line A, looking from line 1 to line 2. */
  isMirrored: boolean;
  omitsIAndO: boolean;
}

/** A to Z, then AA, AB, and so on. */
function formatGridLetter(index: number, omitsIAndO: boolean): string {
  const letters = omitsIAndO ? 'ABCDEFGHJKLMNPQRSTUVWXYZ' : 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  return letters.charAt(Math.floor(index / letters.length) - 1) + letters[index % letters.length];
}

/** The distance of each grid line from the first. */
function listLineDistances(runs: readonly BayRun[], fieldKey: string): Outcome<number[]> {
  const sizes: number[] = [];
  for (const [index, run] of runs.entries()) {
    const count = run.count ?? 1;
    const path = [fieldKey, index, 'count'];
    if (!Number.isInteger(count)) return createFailure('range', path, msg('Enter a whole number'));
    if (sizes.length + count > MAX_BAY_COUNT) {
      const message = msg('A grid has at most {count} bays each way', { count: MAX_BAY_COUNT });
      return createFailure('tooManyBays', path, message);
    }
    sizes.push(...Array<number>(count).fill(run.size));
  }
  return createSuccess(computeRunningTotals(sizes));
}

/** A1 is at the origin, and line A runs north from it. */
export function buildGridPlan(grid: BayGrid): Outcome<BuildingPlan> {
  const eastings = listLineDistances(grid.letterBays, 'letterBays');
  if (!eastings.ok) return eastings;
  const northings = listLineDistances(grid.numberBays, 'numberBays');
  if (!northings.ok) return northings;
  const letters = eastings.value.map((_, index) => formatGridLetter(index, grid.omitsIAndO));
  const columns = eastings.value.map((e, letterIndex) =>
    northings.value.map((n, numberIndex): BuildingMark => {
      const name = `${letters[letterIndex]}${numberIndex + 1}`;
      return { key: name, name, code: 'GRID', e: grid.isMirrored ? 0 - e : e, n };
    }),
  );
  const [firstColumn, lastColumn] = [columns[0], columns[columns.length - 1]];
  const lastIndex = firstColumn.length - 1;
  const lines = [
    ...columns.map((marks, index) => ({
      name: letters[index],
      start: marks[0],
      end: marks[lastIndex],
    })),
    ...firstColumn.map((start, index) => ({
      name: String(index + 1),
      start,
      end: lastColumn[index],
    })),
  ];
  return createSuccess({
    marks: columns.flat(),
    corners: [firstColumn[0], firstColumn[lastIndex], lastColumn[lastIndex], lastColumn[0]],
    lines: lines.map((line) => ({ ...line, key: line.name })),
    linework: {
      lines: lines.map(({ name, start, end }) => ({
        name,
        layer: '',
        vertices: [start, end].map(({ e, n }) => ({ e, n })),
        isClosed: false,
      })),
    },
  });
}
