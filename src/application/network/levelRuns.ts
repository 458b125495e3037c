import { parseInput } from '@/calculators/core/parseInput';
import { openCalculation } from '@/calculators/openCalculation';
import { type BookRow, computeLevelBook } from '@/calculators/traverses/levelling/computeLevelBook';
import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';
import {
  LEVEL_BOOK_FIELDS,
  type LevelBookInput,
} from '@/calculators/traverses/levelling/levelBookFields';
import { sortByKey } from '@/core/lists';
import type { Calculation } from '@/model/calculation';
import type { NetworkScope } from '@/model/network';
import { getKnownLevel } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

/** One staff position. */
export interface LevelMark {
  /** The id of its point, or else a key that identifies it within the network. */
  markId: string;
  name: string;
  rowId: string;
  isProjectPoint: boolean;
  isBenchmark: boolean;
  /** A change point that has no name of its own. */
  isTemporary: boolean;
  /** The level that was typed for a benchmark. */
  typedLevel: number | null;
}

/** A backsight minus a foresight or intermediate sight. */
export interface LevelSection {
  key: string;
  from: LevelMark;
  to: LevelMark;
  rise: number;
}

export interface NetworkLevelRun {
  calculationId: string;
  sections: LevelSection[];
}

type ReducedBook = { input: LevelBookInput; rows: BookRow[] } | null;

const books = new WeakMap<Calculation, ReducedBook>();

function reduceBook(calculation: Calculation): ReducedBook {
  const draft = openCalculation(calculation)?.calculation.draft;
  const parseResult = draft && parseInput(LEVEL_BOOK_FIELDS, draft);
  if (!parseResult || parseResult.errors.length > 0) return null;
  const input = parseResult.input as LevelBookInput;
  const outcome = computeLevelBook(input);
  return outcome.ok ? { input, rows: outcome.value.rows } : null;
}

/** Metres. Levelled and surveyed rises between the same two marks agree within this. */
const SAME_RISE_TOLERANCE = 0.05;
const CHANGE_POINT_NAME = /^([CT]P\s*\d*)?$/i;

/** The change points whose names count up, as a digital level numbers them. */
function listNumberedRows(rows: readonly BookRow[]): BookRow[] {
  const changePoints = rows
    .slice(1, -1)
    .filter(({ foresight, name }) => foresight !== null && /^\d+$/.test(name));
  return changePoints.filter(({ name }, index) =>
    [-1, 1].some((step) => Number(changePoints[index + step]?.name) === Number(name) + step),
  );
}

/** Whether the rises between `rows` are those between the project points of the same names. */
function matchesPointLevels(rows: readonly BookRow[], points: PointList): boolean {
  const offsets = rows.flatMap(({ name, level }) => {
    const pointLevel = getKnownLevel(points.findByName(name) ?? {});
    return pointLevel === null ? [] : pointLevel - level;
  });
  const mismatches = offsets
    .slice(1)
    .filter((offset, index) => Math.abs(offset - offsets[index]) > SAME_RISE_TOLERANCE);
  return 2 * mismatches.length < Math.max(1, offsets.length);
}

/** The name keys at which runs join. */
interface JunctionKeys {
  benchmarks: ReadonlySet<string>;
  /** Of last rows, which join only each other. */
  ends: ReadonlySet<string>;
}

function listSections(
  { input, rows }: NonNullable<ReducedBook>,
  runKey: string,
  findPointId: (name: string, isNumbered: boolean) => string | undefined,
  junctionKeys: JunctionKeys,
): LevelSection[] {
  const numberedRows = new Set(listNumberedRows(rows));
  // Change points reuse names such as CP and 1, so most names do not identify a mark.
  const isJunction = (row: BookRow): boolean =>
    (!numberedRows.has(row) && junctionKeys.benchmarks.has(getNameKey(row.name))) ||
    (row === rows.at(-1) && junctionKeys.ends.has(getNameKey(row.name)));
  const createMark = (row: BookRow, index: number): LevelMark => {
    const { name, label, rowId, isBenchmark } = row;
    if (isBenchmark && index > 0 && input.closing === 'start') return createMark(rows[0], 0);
    const [point, level] = !isBenchmark
      ? []
      : index === 0
        ? [input.startPoint, input.startLevel]
        : [input.closePoint, input.closeLevel];
    const pointId = point?.pointId ?? (name ? findPointId(name, numberedRows.has(row)) : undefined);
    const sharedId = pointId ?? (isJunction(row) ? `/${getNameKey(name)}` : undefined);
    const typedLevel = point?.pointId ? null : (level ?? point?.z ?? null);
    return {
      markId: sharedId ?? `${runKey}/${rowId}`,
      name: label,
      rowId,
      isProjectPoint: pointId !== undefined,
      isBenchmark,
      isTemporary:
        !sharedId && !isBenchmark && (numberedRows.has(row) || CHANGE_POINT_NAME.test(name)),
      typedLevel,
    };
  };
  const sections: LevelSection[] = [];
  let [from, fromLevel] = [createMark(rows[0], 0), rows[0].level];
  rows.forEach((row, index) => {
    if (row.rise === null) return;
    const to = createMark(row, index);
    const isUsed = row.foresight !== null || to.isProjectPoint || isJunction(row);
    // Rounding makes the rise independent of the level at which the run starts.
    const rise = Number((row.level - fromLevel).toFixed(8));
    if (isUsed && to.markId !== from.markId)
      sections.push({ key: `${runKey}/${row.rowId}`, from, to, rise });
    if (row.foresight !== null) [from, fromLevel] = [to, row.level];
  });
  return sections;
}

export function listLevelMarks({ sections }: NetworkLevelRun): LevelMark[] {
  return [...new Set(sections.flatMap(({ from, to }) => [from, to]))];
}

/** The calculated level books, oldest first. With `isScoped`, only those of `acceptedRuns`. */
export async function readLevelRuns(
  reader: ProjectReader,
  projectId: string,
  acceptedRuns: NetworkScope['levelRuns'],
  isScoped: boolean,
): Promise<NetworkLevelRun[]> {
  const summaries = isScoped
    ? acceptedRuns.map(({ calculationId: id }) => ({ id }))
    : (await reader.listCalculations(projectId)).filter(
        ({ type, status }) => type === levelBookCalculator.type && status !== 'draft',
      );
  const calculations = sortByKey(
    await readRecords(summaries, reader.getCalculation),
    ({ createdAt }) => createdAt,
  );
  const runs = calculations.flatMap((calculation) => {
    const book = books.get(calculation) ?? reduceBook(calculation);
    books.set(calculation, book);
    return book ? { calculation, book } : [];
  });
  const listNameKeys = (rows: BookRow[]): Set<string> =>
    new Set(rows.flatMap(({ name }) => (name ? getNameKey(name) : [])));
  const junctionKeys = {
    benchmarks: listNameKeys(
      runs.flatMap(({ book }) => book.rows.filter((row) => row.isBenchmark)),
    ),
    ends: listNameKeys(
      runs
        .flatMap(({ book }) => book.rows.slice(-1))
        .filter(({ name, foresight }) => foresight !== null && !CHANGE_POINT_NAME.test(name)),
    ),
  };
  const points = await reader.getPoints(projectId);
  return runs.map(({ calculation: { id, createdAt }, book }) => {
    const links = acceptedRuns.find(({ calculationId }) => calculationId === id)?.links ?? [];
    const linkedIds = new Map(links.map(({ name, pointId }) => [name, pointId]));
    const hasPointNumbers = !isScoped && matchesPointLevels(listNumberedRows(book.rows), points);
    const findPointId = (name: string, isNumbered: boolean): string | undefined => {
      const linkedId = linkedIds.get(name);
      if (isScoped || points.findById(linkedId ?? '')) return linkedId;
      return isNumbered && !hasPointNumbers ? undefined : points.findByName(name)?.id;
    };
    // Unlike its id, the time of a calculation is the same in a copy of the project.
    return {
      calculationId: id,
      sections: listSections(book, String(createdAt), findPointId, junctionKeys),
    };
  });
}
