import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import type { OpenedCalculation } from '@/calculators/openCalculation';
import type { Job } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { type Crew, suggestPointName } from '@/model/crew';
import type { OutputSet } from '@/model/outputSet';
import { getFollowedId, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { createNameReserver, findNextName } from '@/model/pointNames';
import type { OutputPoint } from '@/model/report';

import { adoptOutputs } from '../dependencies/adoptOutputs';
import { readDependencies } from '../dependencies/readDependencies';
import {
  createFollower,
  createOutputLookup,
  detachPoint,
  followOutput,
  hasOutdatedPosition,
  isSameLocation,
  isSameValue,
  setOwnLevel,
} from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { readOpenedCalculation } from './calculationDerivation';

export type NameConflictPolicy = 'rename' | 'replace' | 'skip';

/** The user's answers on storing a result's points. */
export interface StoreChoice {
  omittedKeys: readonly string[];
  /** By `getNamingMode`: the name, the first name of a series, or a prefix. Blank for the default. */
  nameText: string;
  /** Blank keeps the code of each output. */
  code: string;
  conflictPolicy: NameConflictPolicy;
  /** Moves the points that were stored before. Otherwise they stay where they are. */
  updatesEarlierPoints: boolean;
  /** The default series is in its number range. */
  crew?: Crew;
}

export interface StoreSource extends OpenedCalculation {
  outputs: readonly OutputPoint[];
  points: PointList;
  /** The points whose position follows the calculation. */
  earlierPoints: readonly SurveyPoint[];
  outputSet: OutputSet | undefined;
}

export interface StoredRow {
  output: OutputPoint;
  /** Null for a new point. */
  before: SurveyPoint | null;
  after: SurveyPoint;
}

export interface StorePlan {
  rows: StoredRow[];
  /** Earlier points that the result has left, which stay as they are. */
  detachedPoints: SurveyPoint[];
  /** Requested names that other points have. */
  conflictingNames: string[];
}

export async function readStoreSource(
  reader: ProjectReader,
  calculationId: string,
): Promise<StoreSource> {
  const openedCalculation = requireValue(
    await readOpenedCalculation(reader, calculationId),
    'calculation',
  );
  const { projectId, result } = openedCalculation.calculation;
  const { state, getIndex } = await readDependencies(reader, projectId);
  const earlierPoints = getIndex()
    .listFollowers(calculationId)
    .filter(({ positionOrigin }) => getFollowedId(positionOrigin) === calculationId);
  const outputSets = await reader.listRecords(projectId, 'outputSets');
  return {
    ...openedCalculation,
    outputs: result?.report.points ?? [],
    points: state.points,
    earlierPoints,
    outputSet: outputSets.find((outputSet) => outputSet.calculationId === calculationId),
  };
}

/** A second unnamed result, such as another intersection, is more often a new point than a correction. */
export function createDefaultStoreChoice(
  { definition, outputs }: StoreSource,
  crew?: Crew,
): StoreChoice {
  return {
    crew,
    omittedKeys: [],
    nameText: '',
    code: '',
    conflictPolicy: 'rename',
    updatesEarlierPoints:
      definition.outputKind !== 'unnamed' || outputs.some(({ hasTypedName }) => hasTypedName),
  };
}

export function getNamingMode(
  { definition, outputs }: StoreSource,
  { omittedKeys }: StoreChoice,
): 'name' | 'series' | 'prefix' {
  if (outputs.length - omittedKeys.length === 1) return 'name';
  return definition.outputKind === 'unnamed' ? 'series' : 'prefix';
}

/** Returns a function that gives the requested name of each new point in turn. */
function createOutputNamer(
  source: StoreSource,
  choice: StoreChoice,
): (output: OutputPoint) => string {
  const { definition, points } = source;
  const typedName = choice.nameText.trim();
  if (getNamingMode(source, choice) === 'prefix')
    return ({ name }) => choice.nameText.trimStart() + name;
  if (definition.outputKind !== 'unnamed') return ({ name }) => typedName || name;
  const isTaken = (name: string): boolean => points.findByName(name) !== undefined;
  const isNumbered = getNamingMode(source, choice) === 'name' || /\d$/.test(typedName);
  const firstName = typedName
    ? typedName + (isNumbered ? '' : '1')
    : suggestPointName(points, choice.crew);
  let previousName: string | null = null;
  const keepsTypedNames = !typedName || getNamingMode(source, choice) === 'series';
  return ({ name, hasTypedName }) =>
    hasTypedName && keepsTypedNames
      ? name
      : (previousName = previousName === null ? firstName : findNextName(previousName, isTaken));
}

/** A replaced point keeps a measured level only if it stays in position, or is a mark that the calculation moves. */
function replacePoint(
  point: SurveyPoint,
  calculationId: string,
  output: OutputPoint,
  isSameMark: boolean,
): SurveyPoint {
  const replacedPoint: SurveyPoint = {
    ...followOutput(point, calculationId, output, isSameMark && isSameValue(point.z, output.z)),
    code: output.code ?? point.code,
    source: 'computed',
    observation: null,
  };
  const keepsElevation =
    replacedPoint.z === null && point.z !== null && isSameLocation(point, output);
  return keepsElevation ? setOwnLevel(replacedPoint, point.z) : replacedPoint;
}

/** Exactly what storing would write. The sheet lists it, and `planPointStorage` writes it. */
export function* planStoredPoints(source: StoreSource, choice: StoreChoice): Job<StorePlan> {
  const { calculation, definition, outputs, points, earlierPoints, outputSet } = source;
  const { id, projectId } = calculation;
  const code = choice.code.trim() || null;
  const inputIds = listLinkedPointIds(definition.fields, calculation.draft);
  const omittedKeys = new Set(choice.omittedKeys);
  const chosenOutputs = outputs.filter(({ key }) => !omittedKeys.has(key));
  const lookup = createOutputLookup({ id, outputs: [...outputs], levels: [] });
  const updatedPoints = choice.updatesEarlierPoints ? earlierPoints : [];
  const adoptedOutputs = adoptOutputs({ lookup, followers: updatedPoints, outputSet });
  const earlierByKey = new Map<string, SurveyPoint[]>();
  for (const point of updatedPoints) {
    const { key } = requireValue(point.positionOrigin, 'positionOrigin');
    appendToGroup(earlierByKey, adoptedOutputs.get(key)?.key ?? key, point);
  }
  const writtenIds = new Set(
    chosenOutputs.flatMap(({ key }) => earlierByKey.get(key) ?? []).map((point) => point.id),
  );
  const getRequestedName = createOutputNamer(source, choice);
  const reserveName = createNameReserver((name) => points.findByName(name) !== undefined);
  const conflictingNames: string[] = [];

  const outputRows = yield* mapInSlices(chosenOutputs, (output): StoredRow[] => {
    const createRow = (before: SurveyPoint | null, after: SurveyPoint): StoredRow => ({
      output,
      before,
      after: { ...after, code: code ?? after.code },
    });
    const followers = earlierByKey.get(output.key);
    if (followers)
      return followers.map((point) =>
        createRow(point, followOutput(point, id, output, definition.outputKind === 'marks')),
      );
    const name = getRequestedName(output);
    const existingPoint = points.findByName(name);
    if (existingPoint && !writtenIds.has(existingPoint.id)) {
      conflictingNames.push(existingPoint.name);
      if (choice.conflictPolicy === 'skip') return [];
      if (choice.conflictPolicy === 'replace') {
        writtenIds.add(existingPoint.id);
        return [
          createRow(
            existingPoint,
            replacePoint(
              existingPoint,
              id,
              output,
              definition.outputKind === 'marks' && inputIds.has(existingPoint.id),
            ),
          ),
        ];
      }
    }
    return [createRow(null, createFollower(projectId, id, output, reserveName(name), code))];
  });

  const isLeftBehind = (point: SurveyPoint): boolean =>
    !choice.updatesEarlierPoints && !writtenIds.has(point.id) && hasOutdatedPosition(point, lookup);
  return {
    rows: outputRows.flat(),
    conflictingNames,
    detachedPoints: earlierPoints.filter(isLeftBehind).map((point) => detachPoint(point, id)),
  };
}
