import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { createFailure, createSuccess, type Failure, type Outcome } from '@/core/outcome';
import {
  isBacksight,
  isShotOrForesight,
  locatesTarget,
  reduceInstrumentSetup,
} from '@/domain/fieldBook/reduceInstrumentSetup';
import {
  type ObservedSight,
  type ReducedPointing,
  reducePointing,
} from '@/domain/fieldBook/reducePointing';
import { computeTurnOnEitherFace } from '@/domain/traverse/reduction';
import { applyUpdates, type ChangeSet, indexUpdates } from '@/model/changeSet';
import {
  type InstrumentSetup,
  MAX_POINTING_COUNT,
  type Pointing,
  type SetupRecords,
} from '@/model/fieldBook';
import { createId } from '@/model/id';
import { getFollowedId, type PointAttribute, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { createNameReserver, getNameKey } from '@/model/pointNames';

import { listOriginIds } from '../dependencies/dependencyIndex';
import { type ProjectInputs, readProjectInputs } from '../dependencies/projectInputs';
import { readDependencies } from '../dependencies/readDependencies';
import { followOutput } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { hasSameCoordinates } from '../review/describeChanges';
import { POINTING_LIMIT_FAILURE, SAME_MARK_DISTANCE } from './planSetupBatch';
import { readSetupRecords } from './readFieldBook';
import { createBookedPoint, refreshSetup } from './usedControl';

export interface PointingRequest
  extends ObservedSight, Pick<Pointing, 'setupId' | 'role' | 'name' | 'code'> {
  attributes?: PointAttribute[];
}

/** Degrees. Collimation and pointing error stay far below this. */
const MAX_REPEAT_TURN = 0.1;

/**
 * Saves `setup` and `changedPointings` over `records`, on current control, and adds the points that
 * they newly give. A review moves the existing points, unless `movesTargets` is set: the station,
 * the foresights and the targets of `changedPointings` then take their new means at once.
 */
export function planSetupSave(
  projectId: string,
  records: SetupRecords,
  setup: InstrumentSetup,
  changedPointings: readonly Pointing[],
  inputs: ProjectInputs,
  movesTargets = false,
): Outcome<ChangeSet> {
  const { points } = inputs;
  const targetIds = new Set(changedPointings.map(({ pointId }) => pointId));
  const isRelevant = (pointing: Pointing): boolean =>
    isBacksight(pointing) || pointing.role === 'foresight' || targetIds.has(pointing.pointId);
  const oldPointings = records.pointings.filter(isRelevant);
  const outcome = refreshSetup(
    { setup, pointings: applyUpdates(oldPointings, indexUpdates({ put: changedPointings })) },
    inputs,
  );
  if (!outcome.ok) return outcome;
  const [before, after] = [{ ...records, pointings: oldPointings }, outcome.value].map(
    reduceInstrumentSetup,
  );
  const isUnfinished =
    !after.ok && after.errors[0].code === 'tooFewBacksights' && changedPointings.every(isBacksight);
  if (!after.ok && (before.ok || !isUnfinished)) return after;
  const oldKeys = new Set(before.ok ? before.value.outputs.map(({ key }) => key) : []);
  const reserveName = createNameReserver((name) => points.findByName(name) !== undefined);
  const outputs = after.ok ? after.value.outputs : [];
  const isReoriented = changedPointings.some(isBacksight);
  const movedPoints = outputs.flatMap((output) => {
    const isAffected = isReoriented || targetIds.has(output.key);
    const point = movesTargets && isAffected && points.findById(output.key);
    if (!point || getFollowedId(point.positionOrigin) !== setup.id) return [];
    const movedPoint = followOutput(point, setup.id, output, true);
    return hasSameCoordinates(point, movedPoint) ? [] : movedPoint;
  });
  const newPoints = outputs
    .filter(({ key }) => !oldKeys.has(key) && !points.findById(key))
    .map((output) =>
      createBookedPoint(projectId, setup.id, output, reserveName(output.name), Date.now()),
    );
  return createSuccess({
    points: { put: newPoints.concat(movedPoints) },
    records: {
      setups: { put: includeIf(outcome.value.setup !== records.setup, outcome.value.setup) },
      pointings: { put: changedPointings },
    },
  });
}

function isRepeatOf(earlier: Pointing, sight: ObservedSight, setup: InstrumentSetup): boolean {
  const [first, second] = [earlier, sight].map((values) => reducePointing(values, setup));
  const hasFaces = earlier.zenith !== null && sight.zenith !== null;
  const turn = Math.abs(
    hasFaces
      ? normalizeSignedAngle(second.direction - first.direction)
      : computeTurnOnEitherFace(first.direction, second.direction),
  );
  const sidewaysDistance = turn * RADIANS_PER_DEGREE * (second.horizontalDistance ?? Infinity);
  const isNear = (key: keyof ReducedPointing): boolean =>
    Math.abs((first[key] ?? second[key] ?? 0) - (second[key] ?? first[key] ?? 0)) <=
    SAME_MARK_DISTANCE;
  return (
    (turn <= MAX_REPEAT_TURN || sidewaysDistance <= SAME_MARK_DISTANCE / 10) &&
    isNear('horizontalDistance') &&
    isNear('heightDifference')
  );
}

function resolveTarget(
  { setup, pointings }: SetupRecords,
  request: PointingRequest,
  points: PointList,
): Outcome<Pick<Pointing, 'pointId' | 'role'>> {
  const { role, name } = request;
  const point = points.findByName(name);
  const nameKey = getNameKey(name);
  const isSameTarget = (pointing: Pointing): boolean =>
    point
      ? pointing.pointId === point.id
      : pointing.distance === null && getNameKey(pointing.name) === nameKey;
  const earlier = pointings
    .filter((pointing) => pointing.role !== 'check' && isSameTarget(pointing))
    .at(-1);
  const pointId = point?.id ?? earlier?.pointId;
  const createNameFailure = (message: Label): Failure => createFailure('name', ['name'], message);
  if (nameKey === '')
    return createNameFailure(
      isShotOrForesight(request) ? msg('Enter a name') : msg('Choose a point'),
    );
  if (pointId === setup.stationPointId)
    return createNameFailure(msg('{name} is the station', { name }));
  if (!pointId)
    return isShotOrForesight(request)
      ? createSuccess({ pointId: createId(), role })
      : createNameFailure(msg('There is no point {name}', { name }));
  if (role === 'check' || (role === 'foresight' && (!earlier || isBacksight(earlier))))
    return createSuccess({ pointId, role: 'check' });
  if (earlier ? isBacksight(earlier) !== isBacksight(request) : role === 'shot')
    return createNameFailure(
      msg('{name} already exists. Choose Check to compare with it.', { name }),
    );
  if (!earlier || isRepeatOf(earlier, request, setup)) return createSuccess({ pointId, role });
  return createNameFailure(
    msg(
      'This disagrees with the last reading to {name}. Check the readings, or use another name.',
      { name },
    ),
  );
}

/** Whether `point` follows the record `originId`, directly or through other records. */
export async function derivesFrom(
  reader: ProjectReader,
  projectId: string,
  point: SurveyPoint,
  originId: string,
): Promise<boolean> {
  const index = (await readDependencies(reader, projectId)).getIndex();
  const downstreamIds = index.findDownstreamIds([originId]);
  return listOriginIds(point).some((id) => downstreamIds.has(id));
}

/** Fails when `point` was itself made from the setup, so that it cannot be its station or backsight. */
export async function checkControlCycle(
  reader: ProjectReader,
  projectId: string,
  setupId: string,
  point: SurveyPoint,
): Promise<Failure | null> {
  return (await derivesFrom(reader, projectId, point, setupId))
    ? createFailure(
        'cycle',
        ['name'],
        msg('{name} was measured from this setup, so it cannot fix it.', { name: point.name }),
      )
    : null;
}

/**
 * Books one pointing, with its point. A further pointing to a target joins its set. A foresight to
 * an existing point is a check, which a traverse can close on.
 */
export async function planPointing(
  reader: ProjectReader,
  projectId: string,
  { attributes, ...request }: PointingRequest,
): Promise<Outcome<ChangeSet>> {
  if ((await reader.listRecords(projectId, 'pointings')).length >= MAX_POINTING_COUNT)
    return POINTING_LIMIT_FAILURE;
  const records = await readSetupRecords(reader, projectId, request.setupId);
  const inputs = await readProjectInputs(reader, projectId);
  const target = resolveTarget(records, request, inputs.points);
  if (!target.ok) return target;
  const pointing = {
    ...request,
    ...target.value,
    name: request.name.trim(),
    id: createId(),
    createdAt: Date.now(),
  };
  const point = inputs.points.findById(pointing.pointId);
  const isControl = point && isBacksight(pointing) && !locatesTarget(pointing, records.setup);
  const outcome =
    (isControl && (await checkControlCycle(reader, projectId, request.setupId, point))) ||
    planSetupSave(projectId, records, records.setup, [pointing], inputs, true);
  if (!outcome.ok || point || !attributes?.length) return outcome;
  const put = outcome.value.points?.put?.map((newPoint) =>
    newPoint.id === pointing.pointId ? { ...newPoint, attributes } : newPoint,
  );
  return createSuccess({ ...outcome.value, points: { put } });
}
