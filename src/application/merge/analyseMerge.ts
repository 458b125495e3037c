import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { type Recomputation, recomputePoints } from '@/domain/geodesy/change/recomputePoints';
import { initializeFromPoints } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { type Collections, mapCollections } from '@/model/collections';
import type { Crew } from '@/model/crew';
import type { Deletion } from '@/model/deletion';
import type { Georeference } from '@/model/georeference';
import type { ProjectContents } from '@/model/projectContents';
import { listRecordVersions, type RecordVersion } from '@/model/recordVersions';
import { redirectIds } from '@/model/redirectIds';
import type { Store } from '@/storage/store';

import { readRecords } from '../readRecords';
import {
  addUnusedMarks,
  convertContentsToGrid,
  findGridDifference,
  type GridChoice,
  type GridDifference,
  normalizeContents,
} from './alignProject';
import { createPairClassifier } from './classifyPairs';
import { createIncomingIdMapper } from './createIncomingIdMapper';
import { type Difference, groupDifferences, type MergePair } from './groupDifferences';
import { MergeHistory } from './mergeHistory';
import { pairRecords } from './pairRecords';

export interface MergeRequest {
  /** The other crew's project, as read from its backup. */
  contents: ProjectContents;
  crewName: string;
  /** The default is `local`. */
  gridChoice?: GridChoice;
  /** The crew of this device, whose number range renumbered points take. */
  localCrew?: Crew;
}

/** How a backup differs from a project. Incoming records have the project's ids and grid. */
export interface MergeAnalysis {
  request: MergeRequest;
  /** The project as it was read. */
  local: ProjectContents;
  gridDifference: GridDifference;
  /** That of the project after the merge. */
  georeference: Georeference;
  /** The effect of `georeference` on the GNSS points of both crews. */
  recomputation: Recomputation;
  isOutdated: boolean;
  /** See `MergeBaseline`. */
  acknowledgedUpdatedAt: number | undefined;
  pairs: MergePair[];
  differences: Difference[];
  /** The records of each entry of Recently deleted, by its id. */
  deletedVersions: Map<string, RecordVersion[]>;
}

function listDeletedVersions({ contents }: Deletion): Job<RecordVersion[]> {
  return listRecordVersions({
    ...contents,
    datasets: contents.datasets.map(({ summary, payload }) => ({ ...summary, ...payload })),
    records: mapCollections<Collections>(
      (name) => contents.recordPages.find(({ collection }) => collection === name)?.items,
    ),
  });
}

function listAliases({ records }: ProjectContents): [string, string][] {
  return records?.mergeBaselines?.flatMap(({ aliases }) => aliases) ?? [];
}

export async function analyseMerge(
  store: Store,
  projectId: string,
  request: MergeRequest,
  options: JobOptions = {},
): Promise<MergeAnalysis> {
  const stepOptions = { signal: options.signal };
  const local = await store.getProjectContents(projectId, stepOptions);
  const deletions = await readRecords(await store.listDeletions(projectId), store.getDeletion);
  const source = await normalizeContents(request.contents, local.project);
  const gridDifference = findGridDifference(
    local.project.georeference,
    source.project.georeference,
  );
  const gridChoice = gridDifference === 'unset' ? 'incoming' : gridDifference && request.gridChoice;
  const points = local.points.concat(source.points);
  const { project: gridProject } = gridChoice === 'incoming' ? source : local;
  const { siteHeight = source.project.georeference.siteHeight } = local.project.georeference;
  const georeference = initializeFromPoints(
    { ...gridProject.georeference, ...(siteHeight && { siteHeight }) },
    source.points.filter(({ observation }) => observation),
  );
  const converted =
    gridChoice === 'convert'
      ? await convertContentsToGrid(source, georeference, stepOptions)
      : null;
  const grid = await loadProjectGrid(georeference);

  function* compareProjects(): Job<MergeAnalysis> {
    const localVersions = yield* scaleProgress(listRecordVersions(local), 0, 0.3);
    const incomingVersions = yield* scaleProgress(listRecordVersions(source), 0.3, 0.6);
    if (converted) {
      // The hashes stay those of the backup, which the other crew's baselines refer to.
      const versions = yield* scaleProgress(listRecordVersions(converted), 0.6, 0.6);
      const records = new Map(versions.map(({ kind, record }) => [kind + record.id, record]));
      for (const version of incomingVersions)
        version.record = records.get(version.kind + version.record.id) ?? version.record;
    }
    const deletedLists = yield* scaleProgress(
      mapWithJobs(deletions, listDeletedVersions),
      0.6,
      0.65,
    );
    const deletedKeys = new Set(deletedLists.flat().map(({ key }) => key));
    const aliases = new Map([
      ...listAliases(source).map(([localKey, key]) => [key, localKey] as const),
      ...listAliases(local),
    ]);
    const versionPairs = yield* scaleProgress(
      pairRecords(localVersions, incomingVersions, aliases),
      0.65,
      0.7,
    );
    const mapId = createIncomingIdMapper(versionPairs, deletedLists.flat(), {
      sourceId: source.project.id,
      projectId,
    });
    const [chosen, declined] =
      gridChoice === 'incoming'
        ? [redirectIds(georeference, mapId), local.project.georeference]
        : [georeference, redirectIds(source.project.georeference, mapId)];
    const history = new MergeHistory(local, source, deletedKeys);
    const classifyPair = createPairClassifier(versionPairs, history);
    const pairJob = mapInSlices(versionPairs, (pair): MergePair => {
      if (pair.incoming) pair.incoming.record = redirectIds(pair.incoming.record, mapId);
      return { ...pair, status: classifyPair(pair) };
    });
    const pairs = yield* scaleProgress(pairJob, 0.7, 0.9);
    return {
      request,
      local,
      gridDifference,
      georeference: gridDifference === 'calibration' ? addUnusedMarks(chosen, declined) : chosen,
      recomputation: yield* scaleProgress(
        recomputePoints(gridDifference ? points : [], grid),
        0.9,
        1,
      ),
      isOutdated: history.isOutdated,
      acknowledgedUpdatedAt: history.acknowledgedUpdatedAt,
      pairs,
      differences: groupDifferences(pairs),
      deletedVersions: new Map(deletions.map(({ id }, index) => [id, deletedLists[index]])),
    };
  }
  return runJob(compareProjects(), options);
}
