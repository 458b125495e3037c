import { computeMean } from '@/core/statistics';
import { computeCentroid } from '@/domain/geometry/similarity';
import { type PointUsage, type UsedContext } from '@/model/calculation';
import { type DistanceBasis, type Draft } from '@/model/draft';
import type { SpatialPoint } from '@/model/geometry';
import type { Tolerances } from '@/model/project';

import type { CalculatorDefinition } from './definition';
import { isFieldVisible, listVisibleColumns } from './draft';
import { type Field, type Fields, type InputDataset } from './fields';

/** What a calculation can read from its project's settings. */
export interface ProjectContext {
  tolerances: Tolerances;
  /** Grid distance ÷ ground distance; null outside the area of the project's projected system. */
  getCombinedFactor(point: SpatialPoint): number | null;
  /** Horizontal, of the datum shift or calibration, in metres. Null when unknown; the default is 0. */
  transformationAccuracy?: number | null;
}

/** The input's points, with one group for each point field or point column. */
export function collectPointGroups(
  fields: Fields,
  input: Record<string, unknown>,
): SpatialPoint[][] {
  const groups = Object.entries(fields).flatMap(([key, field]): unknown[][] => {
    if (field.kind === 'point') return [[input[key]]];
    if (field.kind === 'pointSet') return [(input[key] ?? []) as unknown[]];
    if (field.kind !== 'table') return [];
    const rows = (input[key] ?? []) as Record<string, unknown>[];
    return Object.keys(field.columns)
      .filter((columnKey) => field.columns[columnKey].kind === 'point')
      .map((columnKey) => rows.map((row) => row[columnKey]));
  });
  return groups
    .map((group) => group.filter(Boolean) as SpatialPoint[])
    .filter((group) => group.length > 0);
}

export function hasElevation(fields: Fields, input: Record<string, unknown>): boolean {
  return collectPointGroups(fields, input).some((group) => group.some(({ z }) => z !== null));
}

/** The mean vertex of the input's first linked surface. */
function findSurfaceCentre(
  fields: Fields,
  input: Record<string, unknown>,
): SpatialPoint | undefined {
  for (const [key, field] of Object.entries(fields)) {
    if (field.kind !== 'dataset' || field.datasetKind !== 'surface' || !input[key]) continue;
    const { coordinates } = (input[key] as InputDataset<'surface'>).content;
    const sums = [0, 0, 0];
    for (let index = 0; index < coordinates.length; index++) sums[index % 3] += coordinates[index];
    const [e, n, z] = sums.map((sum) => sum / Math.max(1, coordinates.length / 3));
    return { e, n, z };
  }
  return undefined;
}

function averageKnownValues(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : computeMean(numbers, (value) => value);
}

/** The mean of the factors at `scalePoints`; null when none is on the project's grid. */
export function computeMeanFactor(
  scalePoints: SpatialPoint[],
  project: Pick<ProjectContext, 'getCombinedFactor'>,
): number | null {
  return averageKnownValues(scalePoints.map(project.getCombinedFactor));
}

/**
 * The scale that a calculation with this, possibly partial, input would use now. The factor is taken
 * at the centroid of each point group, at the mean of all known elevations. Groups stay separate
 * because one can hold assumed coordinates and another grid coordinates.
 */
export function resolveScale(
  { fields, usesScale }: CalculatorDefinition,
  input: Record<string, unknown>,
  chosenBasis: DistanceBasis | null,
  project: ProjectContext,
): Pick<UsedContext, 'scale' | 'scalePoints'> {
  if (!usesScale) return { scale: null };
  const surfaceCentre = findSurfaceCentre(fields, input);
  const groups = collectPointGroups(fields, input).concat(surfaceCentre ? [[surfaceCentre]] : []);
  if (groups.length === 0) return { scale: null };
  const z = averageKnownValues(groups.flat().map((point) => point.z));
  const scalePoints = groups.map((group) => ({ ...computeCentroid(group), z }));
  const combinedFactor = computeMeanFactor(scalePoints, project);
  const basis = combinedFactor === null ? 'grid' : (chosenBasis ?? 'ground');
  return { scale: { basis, combinedFactor }, scalePoints };
}

/** A view of `tolerances` that copies each value that is read into `usedTolerances`. */
export function trackTolerances(
  tolerances: Tolerances,
  usedTolerances: Partial<Tolerances>,
): Tolerances {
  return new Proxy(tolerances, {
    get: (_, key: keyof Tolerances) => (usedTolerances[key] = tolerances[key]),
  });
}

/** What the visible fields of `draft` read from their links. A scale factor depends on every elevation. */
export function listPointUsage(
  fields: Fields,
  draft: Draft,
  hasScaleFactor: boolean,
): Record<string, PointUsage> {
  const scope = { fields, values: draft.values };
  const usage: Record<string, PointUsage> = {};
  const addField = (key: string, field: Field): void => {
    if (field.kind === 'table') {
      for (const [columnKey, column] of listVisibleColumns(field, scope))
        addField(`${key}.${columnKey}`, column);
    } else if (field.kind === 'dataset') {
      usage[key] = { usesElevation: true, usesCode: false };
    } else if (field.kind === 'point' || field.kind === 'pointSet') {
      const usesElevation =
        hasScaleFactor ||
        field.kind === 'pointSet' ||
        Boolean(field.elevation ?? field.usesElevation);
      usage[key] = { usesElevation, usesCode: field.usesCode === true };
    }
  };
  for (const [key, field] of Object.entries(fields))
    if (isFieldVisible(field, scope)) addField(key, field);
  return usage;
}

/** `input` without the elevations that `usage` does not track, so that no result can hold an old one. */
export function omitUnusedElevations(
  fields: Fields,
  input: Record<string, unknown>,
  usage: Record<string, PointUsage>,
  keyPrefix = '',
): Record<string, unknown> {
  const usedInput = { ...input };
  for (const [key, field] of Object.entries(fields)) {
    if (!input[key]) continue;
    if (field.kind === 'table')
      usedInput[key] = (input[key] as Record<string, unknown>[]).map((row) =>
        omitUnusedElevations(field.columns, row, usage, `${key}.`),
      );
    else if (field.kind === 'point' && !usage[keyPrefix + key].usesElevation)
      usedInput[key] = { ...input[key], z: null };
  }
  return usedInput;
}

/** Factors that differ by less move a point by under 0.1 mm in 100 km. JavaScript engines differ more finely. */
const FACTOR_TOLERANCE = 1e-9;

export function isContextCurrent(
  { tolerances, scale, scalePoints, transformationAccuracy }: UsedContext,
  project: ProjectContext,
): boolean {
  const toleranceKeys = Object.keys(tolerances ?? {}) as (keyof Tolerances)[];
  if (toleranceKeys.some((key) => tolerances?.[key] !== project.tolerances[key])) return false;
  if (
    transformationAccuracy !== undefined &&
    transformationAccuracy !== project.transformationAccuracy
  )
    return false;
  if (!scale || !scalePoints) return true;
  return (
    Math.abs((computeMeanFactor(scalePoints, project) ?? 0) - (scale.combinedFactor ?? 0)) <
    FACTOR_TOLERANCE
  );
}
