import { openCalculation } from '@/calculators/openCalculation';
import { type Job, type JobOptions, runJob } from '@/core/job';
import { createCheckpoint } from '@/core/progress';
import { mapInSteps, mapWithJobs } from '@/core/slices';
import {
  type Conversion,
  convertRecords,
  type GridRecords,
  isGridPoint,
} from '@/domain/geodesy/change/convertRecords';
import { reinterpretRecords } from '@/domain/geodesy/change/reinterpretRecords';
import type { Calculation } from '@/model/calculation';
import { applyUpdates, type ChangeSet, indexUpdates } from '@/model/changeSet';
import { type Dataset, getDatasetPayload } from '@/model/dataset';
import type { Deletion } from '@/model/deletion';
import { buildDependencyEntry, type DependencyEntry } from '@/model/dependency';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';
import type { SurveyPoint } from '@/model/point';
import type { Project } from '@/model/project';
import { redirectIds } from '@/model/redirectIds';
import { skipUnreadable } from '@/storage/errors';

import { readOpenedCalculation } from '../calculations/calculationDerivation';
import { planCalculation } from '../calculations/planCalculationSave';
import { readFieldBook } from '../fieldBook/readFieldBook';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { listOffGridDatasetIds } from './gridRecords';
import { planGeoreferenceReinterpretation } from './planGeoreferenceReinterpretation';
import { createDraftTransform, type DraftTransform, type GridTransform } from './transformDraft';
import {
  createFieldBookTransform,
  type FieldBookTransform,
  planFieldBookTransform,
  transformDeletedPage,
} from './transformFieldBook';

function* transformRecords(
  records: GridRecords,
  transform: GridTransform,
  knownConversion?: Conversion,
): Job<GridRecords> {
  const { convertPoint, reinterpretation, grid, keptIds } = transform;
  const conversion =
    convertPoint && (knownConversion ?? (yield* convertRecords(records, convertPoint)));
  const candidates = conversion?.unconvertible ?? records;
  const isMisread = ({ id }: { id: string }): boolean => !keptIds?.has(id);
  const { points, datasets } = yield* reinterpretRecords(
    {
      points: candidates.points.filter(isMisread),
      datasets: candidates.datasets.filter(isMisread),
    },
    reinterpretation,
    grid,
  );
  return {
    points: points.concat(conversion?.points ?? []),
    datasets: datasets.concat(conversion?.datasets ?? []),
  };
}

function listDeletedDatasets({ contents }: Deletion): Dataset[] {
  return contents.datasets.map(({ summary, payload }) => ({ ...summary, ...payload }));
}

function listDeletedEntries({ contents }: Deletion): DependencyEntry[] {
  return contents.calculations.flatMap((calculation) => buildDependencyEntry(calculation) ?? []);
}

/**
 * The original of a deleted placed drawing is on the map, and is converted like any other layer.
 * Gives the deleted calculation its own copy of each of `oldDatasets` that it placed.
 */
function addPlacedOriginals(deletion: Deletion, oldDatasets: readonly Dataset[]): Deletion {
  const sourceIds = listOffGridDatasetIds(
    listDeletedDatasets(deletion),
    listDeletedEntries(deletion),
  );
  const copies = new Map(
    oldDatasets
      .filter(({ id, calculationId }) => calculationId === null && sourceIds.has(id))
      .map((dataset) => [dataset.id, { ...dataset, id: createId() }]),
  );
  if (copies.size === 0) return deletion;
  const { contents } = deletion;
  return {
    ...deletion,
    contents: {
      ...contents,
      calculations: redirectIds(contents.calculations, (id) => copies.get(id)?.id ?? id),
      datasets: contents.datasets.concat(
        Array.from(copies.values(), (copy) => ({
          summary: copy,
          payload: getDatasetPayload(copy),
        })),
      ),
    },
  };
}

function listDeletedGridRecords(deletion: Deletion, offGridIds: ReadonlySet<string>): GridRecords {
  return {
    points: deletion.contents.points.filter(isGridPoint),
    datasets: listDeletedDatasets(deletion).filter(({ id }) => !offGridIds.has(id)),
  };
}

/** `records` are those of `deletion` that have changed. */
function transformDeletion(
  deletion: Deletion,
  records: GridRecords,
  draftTransform: DraftTransform,
  bookTransform: FieldBookTransform,
): Deletion {
  const { contents } = deletion;
  const calculations = contents.calculations.map((storedCalculation): Calculation => {
    const { calculation, definition } = openCalculation(storedCalculation) ?? {};
    const draft = calculation && definition && draftTransform(definition.fields, calculation.draft);
    return draft && draft !== calculation.draft
      ? replaceDraft(calculation, draft)
      : storedCalculation;
  });
  const datasets = applyUpdates(
    listDeletedDatasets(deletion),
    indexUpdates({ put: records.datasets }),
  );
  return {
    ...deletion,
    contents: {
      ...contents,
      calculations,
      recordPages: contents.recordPages.map((page) => transformDeletedPage(page, bookTransform)),
      points: [
        ...applyUpdates<SurveyPoint>(contents.points, indexUpdates({ put: records.points })),
      ],
      datasets: datasets.map((dataset) => ({
        summary: dataset,
        payload: getDatasetPayload(dataset),
      })),
    },
  };
}

function replaceDraft(calculation: Calculation, draft: Draft): Calculation {
  return { ...calculation, draft, status: calculation.result ? 'stale' : 'draft' };
}

/** Otherwise the calculations of `sourceIds` would put their outputs back on the old grid. */
function planDetachment(
  { points, datasets }: GridRecords,
  sourceIds: ReadonlySet<string | null>,
): ChangeSet {
  const detachedPoints = points.flatMap(({ positionOrigin, ...point }) =>
    positionOrigin && sourceIds.has(positionOrigin.calculationId)
      ? { ...point, positionOrigin: { ...positionOrigin, isDetached: true as const } }
      : [],
  );
  const detachedDatasets = datasets
    .filter(({ calculationId }) => sourceIds.has(calculationId))
    .map((dataset) => ({ ...dataset, calculationId: null }));
  return { points: { put: detachedPoints }, datasets: { put: detachedDatasets } };
}

/**
 * Applies `transform` to grid points, datasets, calculations, calibration marks and Recently deleted.
 * `reader` already has the new georeference.
 */
export async function planGridTransform(
  reader: ProjectReader,
  {
    project: oldProject,
    gridRecords,
    conversion,
  }: { project: Project; gridRecords: GridRecords; conversion?: Conversion },
  transform: GridTransform,
  jobOptions: JobOptions = {},
): Promise<ChangeSet> {
  const projectId = oldProject.id;
  const records = await runJob(transformRecords(gridRecords, transform, conversion), jobOptions);
  const project = new PendingProject(reader).addChanges({
    points: { put: records.points },
    datasets: { put: records.datasets },
  });
  project.addChanges(
    await planGeoreferenceReinterpretation(
      reader,
      oldProject,
      gridRecords.points,
      transform,
      jobOptions,
    ),
  );
  const oldDatasets = gridRecords.datasets.filter(({ id }) =>
    records.datasets.some((dataset) => dataset.id === id),
  );
  const deletions = (
    await readRecords(await reader.listDeletions(projectId), reader.getDeletion)
  ).map((deletion) => (transform.grid ? addPlacedOriginals(deletion, oldDatasets) : deletion));
  const bookTransform = createFieldBookTransform(
    await readFieldBook(reader, projectId),
    deletions.flatMap(({ contents }) => contents.recordPages),
    transform,
  );
  project.addChanges(await planFieldBookTransform(reader, projectId, bookTransform));
  const offGridIds = transform.grid
    ? listOffGridDatasetIds(
        gridRecords.datasets.concat(deletions.flatMap(listDeletedDatasets)),
        (await reader.listDependencies(projectId)).concat(deletions.flatMap(listDeletedEntries)),
      )
    : new Set<string>();
  const deletedRecords = await runJob(
    mapWithJobs(deletions, (deletion) =>
      transformRecords(listDeletedGridRecords(deletion, offGridIds), transform),
    ),
    jobOptions,
  );
  const draftTransform = createDraftTransform(
    transform,
    await project.getPoints(projectId),
    [records, ...deletedRecords].flatMap(({ datasets }) => datasets.map(({ id }) => id)),
  );

  const deletionJob = mapInSteps([...deletions.entries()], ([index, deletion]) =>
    transformDeletion(deletion, deletedRecords[index], draftTransform, bookTransform),
  );
  project.addChanges({ deletions: { put: await runJob(deletionJob, jobOptions) } });

  const untransformedIds = new Set<string>();
  const computedIds: string[] = [];
  const passCheckpoint = createCheckpoint(jobOptions);
  for (const { id } of await reader.listCalculations(projectId)) {
    await passCheckpoint(0);
    const storedCalculation = await skipUnreadable(reader.getCalculation(id));
    const { calculation, definition } =
      (storedCalculation && openCalculation(storedCalculation)) ?? {};
    const draft = calculation && definition && draftTransform(definition.fields, calculation.draft);
    if (!draft) untransformedIds.add(id);
    if (!draft || draft === calculation.draft) continue;
    project.addChanges({ calculations: { put: [replaceDraft(calculation, draft)] } });
    if (calculation.status === 'computed') computedIds.push(id);
  }

  // A new result relinks the drafts that follow its lines, so all of them must be transformed first.
  for (const [index, id] of computedIds.entries()) {
    await passCheckpoint(index / computedIds.length);
    const openedCalculation = await readOpenedCalculation(project, id);
    const outcome = openedCalculation && (await planCalculation(project, openedCalculation));
    if (outcome?.ok) project.addChanges(outcome.value);
  }
  return project.addChanges(planDetachment(records, untransformedIds)).getChanges();
}
