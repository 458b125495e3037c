import * as z from 'zod/mini';

import { appendToGroup } from '@/core/lists';

import { type Calculation, type PointUsage, usedContextSchema } from './calculation';
import {
  codedLineLinkSchema,
  copySourceSchema,
  type Draft,
  type DraftValue,
  type PointSetValue,
  type PointSnapshot,
  sharedValuesSchema,
} from './draft';
import { boundsSchema } from './geometrySchema';
import { createSnapshot, type PlottedPoint } from './point';
import { pointQuerySchema } from './pointQuery';
import { outputLevelSchema, outputPointSchema } from './reportSchema';
import { getSharedValues } from './sharedValues';

const optionalNumbersSchema = z.array(z.nullable(z.number()));

/** Parallel arrays, because a surface can read 50,000 points. A column is null when it was not used. */
const pointSourcesSchema = z.object({
  pointIds: z.array(z.string()),
  e: z.nullable(optionalNumbersSchema),
  n: z.nullable(optionalNumbersSchema),
  z: z.nullable(optionalNumbersSchema),
  isDesign: z.nullable(z.array(z.boolean())),
  sigma: z.nullable(optionalNumbersSchema),
  name: z.nullable(z.array(z.string())),
  code: z.nullable(z.array(z.nullable(z.string()))),
  query: z.nullable(pointQuerySchema),
  /** Points that would be read if they existed. */
  absentIds: z.array(z.string()),
});

export const dependencyEntrySchema = z.object({
  /** That of the calculation, or of another derivation. */
  id: z.string(),
  /** Its own inputs were edited after it was computed. */
  isEdited: z.boolean(),
  pointSources: z.array(pointSourcesSchema),
  datasetSources: z.array(z.object({ datasetId: z.string(), revision: z.string() })),
  codedLine: z.optional(codedLineLinkSchema),
  copySources: z.optional(z.array(copySourceSchema)),
  /** Omitted while `isEdited`. */
  sharedValues: z.optional(sharedValuesSchema),
  context: usedContextSchema,
  outputs: z.array(outputPointSchema),
  levels: z.array(outputLevelSchema),
  /** Of a calculation's report, so that lists and the job check decode only those that have any. */
  failedCheckCount: z.optional(z.int()),
  warningCodes: z.optional(z.array(z.string())),
  /** Set by the store for a result that has geometry, so the map reads only those in view. */
  extent: z.optional(z.object({ bounds: boundsSchema, isWorking: z.boolean() })),
});

/** The points that one field read, with the values that it used. */
export type PointSources = z.infer<typeof pointSourcesSchema>;

/** One entry of the dependency index: what a result was made from, and what it gives. */
export type DependencyEntry = z.infer<typeof dependencyEntrySchema>;

export function usesCodedLines({ context, codedLine }: DependencyEntry): boolean {
  return context.codedGroundHash !== undefined || codedLine !== undefined;
}

const FULL_USAGE: PointUsage = { usesElevation: true, usesCode: true };

function createPointSources(
  { points, query, absentIds = [] }: Omit<PointSetValue, 'type'>,
  { usesElevation, usesCode }: PointUsage,
): PointSources {
  return {
    pointIds: points.map(({ pointId }) => pointId),
    e: points.map(({ e }) => e),
    n: points.map(({ n }) => n),
    z: usesElevation ? points.map((point) => point.z) : null,
    isDesign: usesElevation ? points.map(({ isDesign }) => isDesign === true) : null,
    sigma: points.map(({ sigma }) => sigma),
    name: points.map(({ name }) => name),
    code: usesCode ? points.map(({ code }) => code) : null,
    query: query ?? null,
    absentIds,
  };
}

/** Whether `point` still has the values at `index` of `sources`. */
export function hasSourceValues(
  sources: PointSources,
  index: number,
  point: PlottedPoint,
): boolean {
  const snapshot = createSnapshot(point);
  const isEqual = <Value>(column: Value[] | null, value: Value): boolean =>
    !column || column[index] === value;
  return (
    isEqual(sources.e, snapshot.e) &&
    isEqual(sources.n, snapshot.n) &&
    isEqual(sources.z, snapshot.z) &&
    isEqual(sources.isDesign, snapshot.isDesign === true) &&
    isEqual(sources.sigma, snapshot.sigma) &&
    isEqual(sources.name, snapshot.name) &&
    isEqual(sources.code, snapshot.code)
  );
}

/** The values of `draft` that can link, by the keys of `CalculationResult.usage`. */
function groupLinkValues(draft: Draft): Map<string, Exclude<DraftValue, string | boolean>[]> {
  const groups = new Map<string, Exclude<DraftValue, string | boolean>[]>();
  const addValue = (key: string, value: DraftValue): void => {
    if (typeof value !== 'object') return;
    if (value.type !== 'table') return appendToGroup(groups, key, value);
    for (const { cells } of value.rows) {
      for (const columnKey in cells) addValue(`${key}.${columnKey}`, cells[columnKey]);
    }
  };
  for (const key in draft.values) addValue(key, draft.values[key]);
  return groups;
}

/** Null for a calculation that has no result. */
export function buildDependencyEntry(calculation: Calculation): DependencyEntry | null {
  const { id, status, draft, result } = calculation;
  if (!result || status === 'draft') return null;
  const { report, context } = result;
  const entry: DependencyEntry = {
    id,
    isEdited: status === 'stale',
    pointSources: [],
    datasetSources: draft.sourceLine ? [draft.sourceLine] : [],
    ...(draft.codedLine && { codedLine: draft.codedLine }),
    ...(draft.copySources && { copySources: draft.copySources }),
    ...(status === 'computed' && { sharedValues: getSharedValues(calculation) }),
    context,
    outputs: report.points,
    levels: report.levels,
    failedCheckCount: report.checks.filter(({ isPassed }) => !isPassed).length,
    warningCodes: report.warnings.map(({ code }) => code),
  };
  for (const [key, values] of groupLinkValues(draft)) {
    const usage = result.usage ? result.usage[key] : FULL_USAGE;
    if (!usage) continue;
    const linksByElevationUse = new Map<boolean, PointSnapshot[]>();
    for (const value of values) {
      if (value.type === 'pointSet') entry.pointSources.push(createPointSources(value, usage));
      else if (value.type === 'dataset' && value.link) entry.datasetSources.push(value.link);
      else if (value.type === 'point' && value.link && !value.isDetached) {
        appendToGroup(
          linksByElevationUse,
          usage.usesElevation && !value.hasOwnElevation,
          value.link,
        );
      }
    }
    for (const [usesElevation, points] of linksByElevationUse) {
      entry.pointSources.push(createPointSources({ points }, { ...usage, usesElevation }));
    }
  }
  return entry;
}
