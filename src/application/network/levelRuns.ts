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

function listSections(
  { input, rows }: NonNullable<ReducedBook>,
  runKey: string,
  findPointId: (name: string) => string | undefined,
  benchmarkKeys: ReadonlySet<string>,
): LevelSection[] {
  const createMark = ({ name, label, rowId, isBenchmark }: BookRow, index: number): LevelMark => {
    if (isBenchmark && index > 0 && input.closing === 'start') return createMark(rows[0], 0);
    const [point, level] = !isBenchmark
      ? []
      : index === 0
        ? [input.startPoint, input.startLevel]
        : [input.closePoint, input.closeLevel];
    const pointId = point?.pointId ?? (name ? findPointId(name) : undefined);
    const nameKey = getNameKey(name);
    // Change points reuse names such as CP, so only the name of a point or a benchmark identifies a mark.
    const markId = pointId ?? (benchmarkKeys.has(nameKey) ? `/${nameKey}` : `${runKey}/${rowId}`);
    const typedLevel = point?.pointId ? null : (level ?? point?.z ?? null);
    return {
      markId,
      name: label,
      rowId,
      isProjectPoint: pointId !== undefined,
      isBenchmark,
      typedLevel,
    };
  };
  const sections: LevelSection[] = [];
  let [from, fromLevel] = [createMark(rows[0], 0), rows[0].level];
  rows.forEach((row, index) => {
    if (row.rise === null) return;
    const to = createMark(row, index);
    const isUsed =
      row.foresight !== null || to.isProjectPoint || benchmarkKeys.has(getNameKey(row.name));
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
  const benchmarkKeys = new Set(
    runs.flatMap(({ book }) =>
      book.rows.flatMap(({ name, isBenchmark }) => (isBenchmark && name ? getNameKey(name) : [])),
    ),
  );
  const points = await reader.getPoints(projectId);
  return runs.map(({ calculation: { id, createdAt }, book }) => {
    const links = acceptedRuns.find(({ calculationId }) => calculationId === id)?.links ?? [];
    const linkedIds = new Map(links.map(({ name, pointId }) => [name, pointId]));
    const findPointId = (name: string): string | undefined =>
      isScoped
        ? linkedIds.get(name)
        : (points.findById(linkedIds.get(name) ?? '') ?? points.findByName(name))?.id;
    // Unlike its id, the time of a calculation is the same in a copy of the project.
    return {
      calculationId: id,
      sections: listSections(book, String(createdAt), findPointId, benchmarkKeys),
    };
  });
}
