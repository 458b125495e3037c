import { dequal } from 'dequal/lite';

import { computeMaximum } from '@/core/statistics';
import type { Calculation } from '@/model/calculation';
import { type ChangeSet, indexUpdates } from '@/model/changeSet';
import { buildDependencyEntry } from '@/model/dependency';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Report } from '@/model/report';

import { isSameValue } from '../dependencies/storedOutputs';

export type PointChange =
  { before: null; after: SurveyPoint } | { before: SurveyPoint; after: SurveyPoint | null };

/** How a recomputation changes a result. Lengths are in metres. */
export interface ResultChange {
  calculation: Calculation;
  previousReport: Report;
  report: Report;
  /** Its inputs had been edited and not calculated. */
  wasEdited: boolean;
  /** The largest change of any point that it reads or gives, or of any length in its tables. */
  largestChange: number;
  joinedPointCount: number;
  removedPointCount: number;
}

type Position = Pick<SurveyPoint, 'e' | 'n' | 'z'>;

/** In three dimensions, over the axes that both positions have. */
export function computeMovement(before: Position, after: Position): number {
  const subtractValues = (from: number | null, to: number | null): number =>
    from === null || to === null ? 0 : to - from;
  return Math.hypot(
    subtractValues(before.e, after.e),
    subtractValues(before.n, after.n),
    subtractValues(before.z, after.z),
  );
}

export function hasSameCoordinates(before: Position, after: Position): boolean {
  return (
    isSameValue(before.e, after.e) &&
    isSameValue(before.n, after.n) &&
    isSameValue(before.z, after.z)
  );
}

/** The points that `changes` adds, deletes, moves, renames or recodes. */
export function listPointChanges(points: PointList, changes: ChangeSet): PointChange[] {
  return [...indexUpdates(changes.points)].flatMap(([id, after]): PointChange[] => {
    const before = points.findById(id);
    if (!before) return after ? [{ before: null, after }] : [];
    const isUnchanged =
      after &&
      hasSameCoordinates(before, after) &&
      before.name === after.name &&
      before.code === after.code;
    return isUnchanged ? [] : [{ before, after }];
  });
}

/** The points that a calculation reads, by id. */
function indexInputs(calculation: Calculation): Map<string, Position> {
  const entries = (buildDependencyEntry(calculation)?.pointSources ?? []).flatMap(
    ({ pointIds, e, n, z }) =>
      pointIds.map((id, index): [string, Position] => [
        id,
        { e: e?.[index] ?? null, n: n?.[index] ?? null, z: z?.[index] ?? null },
      ]),
  );
  return new Map(entries);
}

function indexOutputs({ points }: Report): Map<string, Position> {
  return new Map(points.map((point) => [point.key, point]));
}

function findLargestMovement(
  before: ReadonlyMap<string, Position>,
  after: ReadonlyMap<string, Position>,
): number {
  return computeMaximum([...after], ([key, position]) =>
    computeMovement(before.get(key) ?? position, position),
  );
}

/** Rows are compared only where their identifying first cells agree. */
function findLargestCellChange(before: Report, after: Report): number {
  return computeMaximum(after.tables, ({ key, columns, rows }) => {
    const previousTable = before.tables.find(
      (table) => table.key === key && table.columns.length === columns.length,
    );
    return computeMaximum(rows, (row, rowIndex) => {
      const previousRow = previousTable?.rows[rowIndex];
      if (!previousRow || !dequal(previousRow[0], row[0])) return 0;
      return computeMaximum(columns, ({ kind }, index) => {
        const [from, to] = [previousRow[index], row[index]];
        return kind === 'length' && typeof from === 'number' && typeof to === 'number'
          ? Math.abs(to - from)
          : 0;
      });
    });
  });
}

/** Null when only text changes, as after renaming a point. */
export function compareResults(before: Calculation, after: Calculation): ResultChange | null {
  if (!before.result || !after.result || before.result === after.result) return null;
  const [previousReport, report] = [before.result.report, after.result.report];
  const [previousInputs, inputs] = [indexInputs(before), indexInputs(after)];
  const change: ResultChange = {
    calculation: after,
    previousReport,
    report,
    wasEdited: before.status === 'stale',
    largestChange: Math.max(
      0,
      findLargestMovement(previousInputs, inputs),
      findLargestMovement(indexOutputs(previousReport), indexOutputs(report)),
      findLargestCellChange(previousReport, report),
    ),
    joinedPointCount: [...inputs.keys()].filter((id) => !previousInputs.has(id)).length,
    removedPointCount: [...previousInputs.keys()].filter((id) => !inputs.has(id)).length,
  };
  const listAnswers = ({ headline, checks }: Report): unknown[] => [
    ...headline.map(({ value }) => typeof value === 'number' && value.toFixed(6)),
    ...checks.map(({ isPassed }) => isPassed),
  ];
  const isSameResult =
    isSameValue(change.largestChange, 0) &&
    change.joinedPointCount + change.removedPointCount === 0 &&
    dequal(listAnswers(previousReport), listAnswers(report));
  return isSameResult && !change.wasEdited ? null : change;
}
