import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import { requireValue } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';
import { getFollowedId, type SurveyPoint } from '@/model/point';
import type { OutputLevel } from '@/model/report';

import { readDependencies } from '../dependencies/readDependencies';
import { reconcileLevel } from '../dependencies/reconcileOutputs';
import { createOutputLookup, detachPoint, findFollowedLevel } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { readOpenedCalculation } from './calculationDerivation';

export interface LevelMatch {
  level: OutputLevel;
  point: SurveyPoint;
}

export interface LevelMatches {
  matches: LevelMatch[];
  /** Rows that no project point is named after. */
  unmatchedNames: string[];
  /** Points that had a level from a row that has since been deleted or renamed. */
  withdrawals: { before: SurveyPoint; after: SurveyPoint }[];
  /** Benchmarks, whose level was given, and points whose readings disagree. */
  defaultOmittedKeys: string[];
}

/** Pairs each level of a result with the point that follows it already, or else the point of its name. */
export async function matchLevels(
  reader: ProjectReader,
  calculationId: string,
): Promise<LevelMatches> {
  const { calculation, definition } = requireValue(
    await readOpenedCalculation(reader, calculationId),
    'calculation',
  );
  const { state, getIndex } = await readDependencies(reader, calculation.projectId);
  const levels = calculation.result?.report.levels ?? [];
  const lookup = createOutputLookup({ id: calculationId, outputs: [], levels });
  const followersByKey = new Map<string, SurveyPoint>();
  const withdrawals: LevelMatches['withdrawals'] = [];
  for (const point of getIndex().listFollowers(calculationId)) {
    const level = point.levelOrigin && findFollowedLevel(point.levelOrigin, lookup);
    if (level) followersByKey.set(level.key, point);
    else withdrawals.push({ before: point, after: reconcileLevel(point, lookup, state.grid) });
  }
  // A point that the run reads, such as its benchmark, cannot also follow it.
  const unavailableIds = listLinkedPointIds(definition.fields, calculation.draft);
  for (const { id } of followersByKey.values()) unavailableIds.add(id);
  const matches: LevelMatch[] = [];
  const unmatchedNames: string[] = [];
  for (const level of levels) {
    const namedPoint = state.points.findByName(level.name);
    const point =
      followersByKey.get(level.key) ??
      (namedPoint && !unavailableIds.has(namedPoint.id) && namedPoint);
    if (point) matches.push({ level, point });
    else if (!level.isBenchmark) unmatchedNames.push(level.name);
  }
  const defaultOmittedKeys = matches
    .filter(
      ({ level, point }) =>
        !followersByKey.has(level.key) &&
        (level.conflictingZ !== undefined || (level.isBenchmark && point.z !== null)),
    )
    .map(({ level }) => level.key);
  return { matches, unmatchedNames, withdrawals, defaultOmittedKeys };
}

function writeLevel(
  { level: { key, name, z }, point }: LevelMatch,
  calculationId: string,
): SurveyPoint {
  const previousZ = point.levelOrigin ? (point.levelOrigin.previousZ ?? null) : point.z;
  return { ...point, z, levelOrigin: { calculationId, key, name, previousZ } };
}

/** Writes the levels of a computed calculation to their points. An omitted point keeps its elevation. */
export async function planLevelStorage(
  reader: ProjectReader,
  calculationId: string,
  omittedKeys?: readonly string[],
): Promise<ChangeSet> {
  const { matches, withdrawals, defaultOmittedKeys } = await matchLevels(reader, calculationId);
  const omittedKeySet = new Set(omittedKeys ?? defaultOmittedKeys);
  const levelledPoints = matches.flatMap((match) => {
    if (!omittedKeySet.has(match.level.key)) return writeLevel(match, calculationId);
    const { point, level } = match;
    const isFollower =
      getFollowedId(point.levelOrigin) === calculationId && point.levelOrigin?.key === level.key;
    return isFollower ? detachPoint(point, calculationId) : [];
  });
  return { points: { put: [...withdrawals.map(({ after }) => after), ...levelledPoints] } };
}
