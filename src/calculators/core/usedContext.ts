import { computeMean } from '@/core/statistics';
import { computeCentroid } from '@/domain/geometry/similarity';
import type { UsedContext } from '@/model/calculation';
import type { DistanceBasis } from '@/model/draft';
import type { SpatialPoint } from '@/model/geometry';
import type { Tolerances } from '@/model/project';

import type { CalculatorDefinition } from './definition';
import type { DistanceScale } from './distanceScale';
import type { Fields, InputDataset } from './fields';

/** What a calculation can read from its project's settings. */
export interface ProjectContext {
  tolerances: Tolerances;
  /** Grid distance ÷ ground distance; null outside the area of the project's projected system. */
  getCombinedFactor(point: SpatialPoint): number | null;
}

/** The input's points, with one group for each point field or point column. */
function collectPointGroups(fields: Fields, input: Record<string, unknown>): SpatialPoint[][] {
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
): UsedContext['surfaceCentre'] {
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

/**
 * Averages the factor over the centroids of the point groups, at the mean of all known elevations.
 * Groups stay separate because one can hold assumed coordinates and another grid coordinates.
 */
function resolveScale(
  groups: SpatialPoint[][],
  chosenBasis: DistanceBasis | null,
  project: ProjectContext,
): DistanceScale {
  const z = averageKnownValues(groups.flat().map((point) => point.z));
  const combinedFactor = averageKnownValues(
    groups.map((group) => project.getCombinedFactor({ ...computeCentroid(group), z })),
  );
  return { basis: combinedFactor === null ? 'grid' : (chosenBasis ?? 'ground'), combinedFactor };
}

/** The project settings that a calculation with this, possibly partial, input would use now. */
export function resolveUsedContext(
  definition: CalculatorDefinition,
  input: Record<string, unknown>,
  chosenBasis: DistanceBasis | null,
  project: ProjectContext,
  surfaceCentre = definition.usesScale && findSurfaceCentre(definition.fields, input),
): UsedContext {
  const groups = definition.usesScale ? collectPointGroups(definition.fields, input) : [];
  if (surfaceCentre) groups.push([surfaceCentre]);
  return {
    ...(surfaceCentre && { surfaceCentre }),
    tolerances: definition.usesTolerances ? project.tolerances : null,
    scale: groups.length > 0 ? resolveScale(groups, chosenBasis, project) : null,
  };
}

/** Factors that differ by less move a point by under 0.1 mm in 100 km. JavaScript engines differ more finely. */
const FACTOR_TOLERANCE = 1e-9;

export function isSameContext(first: UsedContext, second: UsedContext): boolean {
  const toleranceKeys = Object.keys(first.tolerances ?? {}) as (keyof Tolerances)[];
  const factorDifference = (first.scale?.combinedFactor ?? 0) - (second.scale?.combinedFactor ?? 0);
  return (
    toleranceKeys.every((key) => first.tolerances?.[key] === second.tolerances?.[key]) &&
    first.scale?.basis === second.scale?.basis &&
    Math.abs(factorDifference) < FACTOR_TOLERANCE
  );
}
