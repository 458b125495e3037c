import { isBacksight, locatesTarget } from '@/domain/fieldBook/reduceInstrumentSetup';
import type { ChangeSet } from '@/model/changeSet';
import type { AdjustedTraverse } from '@/model/fieldBook';
import { getFollowedId, type OutputLink, type SurveyPoint } from '@/model/point';
import type { OutputPoint } from '@/model/report';
import { editDeletedItem } from '@/storage/records/pages';

import { readProjectInputs } from '../dependencies/projectInputs';
import { detachPoint } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { type FieldBook, readFieldBook } from './readFieldBook';
import { refreshSetup } from './usedControl';

/** The id of the setup that gives each point while no adjustment does. */
function indexLocatingSetups(book: FieldBook): Map<string, string> {
  const setupIds = new Map<string, string>();
  for (const { setup, pointings } of book) {
    if (setup.method === 'freeStation') setupIds.set(setup.stationPointId, setup.id);
    for (const pointing of pointings)
      if (locatesTarget(pointing, setup)) setupIds.set(pointing.pointId, setup.id);
  }
  return setupIds;
}

function linkPosition(point: SurveyPoint, originId: string): SurveyPoint {
  const hasOwnLevel = point.positionOrigin?.hasOwnLevel;
  return {
    ...point,
    positionOrigin: { calculationId: originId, key: point.id, ...(hasOwnLevel && { hasOwnLevel }) },
  };
}

/** Saves `relinkedPoints`. A setup that would give one of them then reads it, or gives it again. */
async function planRelinking(
  reader: ProjectReader,
  projectId: string,
  relinkedPoints: SurveyPoint[],
): Promise<ChangeSet> {
  const book = await readFieldBook(reader, projectId);
  const locatingIds = indexLocatingSetups(book);
  const project = new PendingProject(reader).addChanges({ points: { put: relinkedPoints } });
  const inputs = await readProjectInputs(project, projectId);
  const isAdjustedPoint = (id: string): boolean => {
    const originId = getFollowedId(inputs.points.findById(id)?.positionOrigin ?? null);
    return originId !== null && originId !== (locatingIds.get(id) ?? originId);
  };
  const setups = book.flatMap(({ setup, pointings }) => {
    if (setup.method === 'backsights') return [];
    const backsightIds = pointings.filter(isBacksight).map(({ pointId }) => pointId);
    const isAdjusted = [setup.stationPointId, ...backsightIds].some(isAdjustedPoint);
    if (!isAdjusted && !setup.isAdjusted) return [];
    const outcome = refreshSetup({ setup: { ...setup, isAdjusted }, pointings }, inputs);
    return outcome.ok ? outcome.value.setup : { ...setup, isAdjusted };
  });
  return project.addChanges({ records: { setups: { put: setups } } }).getChanges();
}

/**
 * Returns the deleted stations of the removed adjustments `originIds` to their setups, which then
 * reduce them when they are restored. `releasePoint` is applied first to each of their deleted points.
 */
export async function planDeletedRelease(
  reader: ProjectReader,
  projectId: string,
  originIds: readonly string[],
  releasePoint = (point: SurveyPoint): SurveyPoint => point,
): Promise<Pick<ChangeSet, 'deletions'>> {
  if (originIds.length === 0) return {};
  const locatingIds = indexLocatingSetups(await readFieldBook(reader, projectId));
  const isFollowed = (link: OutputLink | null): boolean =>
    originIds.includes(getFollowedId(link) ?? '');
  const isFollower = ({ positionOrigin, levelOrigin }: SurveyPoint): boolean =>
    isFollowed(positionOrigin) || isFollowed(levelOrigin);
  const relinkPoint = (deletedPoint: SurveyPoint): SurveyPoint => {
    if (!isFollower(deletedPoint)) return deletedPoint;
    const point = releasePoint(deletedPoint);
    const setupId = isFollowed(point.positionOrigin) && locatingIds.get(point.id);
    return editDeletedItem(deletedPoint, setupId ? linkPosition(point, setupId) : point);
  };
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const put = deletions
    .filter(({ contents }) => contents.points.some(isFollower))
    .map(({ contents, ...summary }) => ({
      ...summary,
      contents: { ...contents, points: contents.points.map(relinkPoint) },
    }));
  return { deletions: { put } };
}

/**
 * Makes stations follow the dependency entry `originId`, whose outputs are keyed by point id. Pass
 * the result to `planReview`, which moves them and their side shots.
 */
export async function planStationAdoption(
  reader: ProjectReader,
  projectId: string,
  originId: string,
  outputs: readonly Pick<OutputPoint, 'key'>[],
): Promise<ChangeSet> {
  const points = await reader.getPoints(projectId);
  const stations = outputs
    .flatMap(({ key }) => points.findById(key) ?? [])
    .filter(({ observation }) => !observation);
  const changes = await planRelinking(
    reader,
    projectId,
    stations.map((point) => linkPosition(point, originId)),
  );
  const stationIds = new Set(stations.map(({ id }) => id));
  const isReplaced = ({ id, route }: AdjustedTraverse): boolean =>
    id !== originId &&
    route.stationIds.every(
      (pointId) =>
        stationIds.has(pointId) || points.findById(pointId)?.positionOrigin?.calculationId !== id,
    );
  const removeIds = (await reader.listRecords(projectId, 'traverses'))
    .filter(isReplaced)
    .map(({ id }) => id);
  return {
    ...changes,
    ...(await planDeletedRelease(reader, projectId, removeIds)),
    records: { ...changes.records, traverses: { removeIds } },
  };
}

/** Returns the stations of `originId` to their setups, and detaches its other points. Pass the result to `planReview`. */
export async function planStationRelease(
  reader: ProjectReader,
  projectId: string,
  originId: string,
): Promise<ChangeSet> {
  const locatingIds = indexLocatingSetups(await readFieldBook(reader, projectId));
  const stations = (await reader.getPoints(projectId)).all
    .filter(
      ({ positionOrigin }) =>
        getFollowedId(positionOrigin) === originId && !positionOrigin?.givenPosition,
    )
    .map((point) => {
      const setupId = locatingIds.get(point.id);
      return setupId ? linkPosition(point, setupId) : detachPoint(point, originId);
    });
  return planRelinking(reader, projectId, stations);
}

/**
 * Returns the stations that `planStationRelease` detached to the setups that locate them again in
 * `newReader`, which is the project of `oldReader` after a restoration. A retyped station stays detached.
 */
export async function planStationRestoration(
  oldReader: ProjectReader,
  newReader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const oldLocatingIds = indexLocatingSetups(await readFieldBook(oldReader, projectId));
  const locatingIds = indexLocatingSetups(await readFieldBook(newReader, projectId));
  const points = await newReader.getPoints(projectId);
  const stations = [...locatingIds].flatMap(([pointId, setupId]) => {
    const point = !oldLocatingIds.has(pointId) && points.findById(pointId);
    if (!point || point.source !== 'computed' || !point.positionOrigin?.isDetached) return [];
    // Only the user detaches a point from its own setup.
    return point.positionOrigin.calculationId === setupId ? [] : linkPosition(point, setupId);
  });
  return stations.length > 0 ? planRelinking(newReader, projectId, stations) : {};
}
