import type { Job } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { visitInSlices } from '@/core/slices';
import { type Crew, isInCrewRange } from '@/model/crew';
import type { SurveyPoint } from '@/model/point';
import { findNextName, findSuffixedName, getNameKey, splitNumberedName } from '@/model/pointNames';

import { compareDuplicate, type DuplicateComparison } from '../points/compareDuplicate';

/** A point of the backup whose name the project already uses. */
export interface RenamedPoint extends DuplicateComparison {
  newName: string;
}

export interface NameAssignment {
  /** By point id. */
  names: Map<string, string>;
  checks: RenamedPoint[];
  renumberedPoints: RenamedPoint[];
}

/** Returns a function that continues the series of a name after its highest number in the crew's range. */
function* createRenumberer(
  usedNames: readonly string[],
  isTaken: (name: string) => boolean,
  crew: Crew | undefined,
): Job<(name: string) => string> {
  const getSeriesKey = (name: string): string => getNameKey(splitNumberedName(name)?.prefix ?? '');
  const lastNames = new Map<string, string>();
  const getNumber = (name = ''): number => splitNumberedName(name)?.number ?? -1;
  yield* visitInSlices(usedNames, (name) => {
    const key = getSeriesKey(name);
    if (isInCrewRange(name, crew) && getNumber(name) > getNumber(lastNames.get(key)))
      lastNames.set(key, name);
  });
  return (name) => {
    const parts = splitNumberedName(name);
    if (!parts) return findSuffixedName(name, isTaken);
    const seriesStart = `${parts.prefix}${(crew?.numberRange?.[0] ?? 1) - 1}`;
    const newName = findNextName(lastNames.get(getSeriesKey(name)) ?? seriesStart, isTaken);
    lastNames.set(getSeriesKey(name), newName);
    return newName;
  };
}

/** Names `incomingPoints`, which replace the `localPoints` of the same ids. No other point is renamed. */
export function* assignPointNames(
  localPoints: readonly SurveyPoint[],
  incomingPoints: readonly SurveyPoint[],
  crew: Crew | undefined,
): Job<NameAssignment> {
  const assignment: NameAssignment = { names: new Map(), checks: [], renumberedPoints: [] };
  const incomingIds = new Set(incomingPoints.map(({ id }) => id));
  const localNames = new Map<string, string>();
  const owners = new Map<string, SurveyPoint>();
  yield* visitInSlices(localPoints, (point) => {
    if (incomingIds.has(point.id)) localNames.set(point.id, point.name);
    else owners.set(getNameKey(point.name), point);
  });
  const isTaken = (name: string): boolean => owners.has(getNameKey(name));
  const assignName = (point: SurveyPoint, name: string): void => {
    owners.set(getNameKey(name), point);
    assignment.names.set(point.id, name);
  };

  const duplicates: SurveyPoint[] = [];
  for (const isReplacement of [true, false]) {
    const points = incomingPoints.filter(({ id }) => localNames.has(id) === isReplacement);
    yield* visitInSlices(points, (point) => {
      const name = [point.name, localNames.get(point.id) ?? point.name].find(
        (candidate) => !isTaken(candidate),
      );
      if (name === undefined) duplicates.push(point);
      else assignName(point, name);
    });
  }
  if (duplicates.length === 0) return assignment;

  const usedNames = localPoints.concat(incomingPoints).map(({ name }) => name);
  const findNewNumber = yield* createRenumberer(usedNames, isTaken, crew);
  yield* visitInSlices(duplicates, (point) => {
    const comparison = compareDuplicate(
      requireValue(owners.get(getNameKey(point.name)), 'owner'),
      point,
    );
    const isCheck = comparison.kind !== 'different';
    // The number in the name of a peg can be its chainage.
    const keepsNumber = isCheck || point.positionOrigin?.isDesign;
    const newName = keepsNumber ? findSuffixedName(point.name, isTaken) : findNewNumber(point.name);
    assignName(point, newName);
    (isCheck ? assignment.checks : assignment.renumberedPoints).push({ ...comparison, newName });
  });
  return assignment;
}
