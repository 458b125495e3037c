import { buildingCalculator } from '@/calculators/buildings/buildingCalculator';
import { getMarkedDrawingId } from '@/calculators/buildings/markText';
import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { listNumberedLines, reviseNumberedLines } from '@/calculators/surfaces/lineFilters';
import { type Job, runJob } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import type { Deletion } from '@/model/deletion';
import { type LineSnap, MISSING_INDEX, type SideIndices } from '@/model/lineSnap';
import type { DesignLink, StakedPeg } from '@/model/stakedPeg';
import { editDeletedItem } from '@/storage/records/pages';

import { reviseBuildingMarks } from '../buildings/reviseBuildingMarks';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { planStringRelinking } from '../roads/planStringRelinking';
import { listDeletedPegs, mapDeletedPegs } from '../stakeout/deletedPegs';
import { createDesignRelinker } from './createDesignRelinker';
import {
  createOrderedRevision,
  createRevision,
  keepsLineOrder,
  type LineworkRevision,
} from './lineworkRevision';
import { reviseLineDraft } from './reviseLineDraft';
import { linkRedividedSide, reviseSnapLink } from './reviseSnapLink';

function getCrossedDatasetId({ datasetId, crossedDataset }: LineSnap): string {
  return crossedDataset?.datasetId ?? datasetId;
}

function relinkSnap(
  originalSnap: LineSnap,
  datasetId: string,
  revision: LineworkRevision,
): LineSnap {
  const { crossedSide, position } = originalSnap;
  const matchSide = (side: SideIndices): SideIndices =>
    (position && linkRedividedSide(side, position, revision))?.side ?? revision.matchSide(side);
  const snap =
    crossedSide && getCrossedDatasetId(originalSnap) === datasetId
      ? { ...originalSnap, crossedSide: matchSide(crossedSide) }
      : originalSnap;
  return snap.datasetId === datasetId ? reviseSnapLink(snap, revision) : snap;
}

interface LineworkLink {
  datasetId: string;
  lineIndex: number;
}

function findLineworkLink(design: DesignLink): LineworkLink | null {
  if (design.kind === 'vertex') return design;
  return design.kind === 'line' && design.line.kind === 'linework' ? design.line : null;
}

/** The marks of a building can be on any line of its drawing. */
function listDraftLinks({ draft }: Calculation): LineworkLink[] {
  if (draft.sourceLine) return [draft.sourceLine];
  const datasetId = getMarkedDrawingId(draft);
  return datasetId ? [{ datasetId, lineIndex: Infinity }] : listNumberedLines(draft);
}

function hasLineLink(calculation: Calculation, datasetId: string): boolean {
  return listDraftLinks(calculation).some((link) => link.datasetId === datasetId);
}

/** The records that link lines of one dataset. */
interface LinkedRecords {
  snaps: LineSnap[];
  pegs: StakedPeg[];
  calculations: Calculation[];
  /** Those that hold a linked peg or calculation, which must be right once it is restored. */
  deletions: Deletion[];
  lineIndices: number[];
}

function listLineIndices(
  datasetId: string,
  pegs: readonly StakedPeg[],
  calculations: readonly Calculation[],
): number[] {
  return [
    ...pegs.map(({ design }) => findLineworkLink(design)),
    ...calculations.flatMap(listDraftLinks),
  ].flatMap((link) => (link?.datasetId === datasetId ? link.lineIndex : []));
}

async function readLinkedCalculations(
  reader: ProjectReader,
  projectId: string,
  datasetId: string,
): Promise<Calculation[]> {
  const candidates = (await reader.listCalculations(projectId)).filter(({ type }) => {
    const fields = findCalculator(type)?.fields ?? {};
    return type === buildingCalculator.type || 'hasArcs' in fields || 'boundaryLayer' in fields;
  });
  if (candidates.length === 0) return [];
  const readerIds = new Set(
    (await reader.listDependencies(projectId))
      .filter(({ datasetSources }) => datasetSources.some((link) => link.datasetId === datasetId))
      .map(({ id }) => id),
  );
  // Only a computed draft has all of its links in the dependency index.
  const summaries = candidates.filter(
    ({ id, status }) => status !== 'computed' || readerIds.has(id),
  );
  return (await readRecords(summaries, reader.getCalculation)).filter((calculation) =>
    hasLineLink(calculation, datasetId),
  );
}

async function readLinkedRecords(
  reader: ProjectReader,
  { id, projectId }: Dataset,
  isSameOrder: boolean,
): Promise<LinkedRecords> {
  const calculations = await readLinkedCalculations(reader, projectId, id);
  const snaps = (await reader.listRecords(projectId, 'lineSnaps')).filter(
    (snap) => snap.datasetId === id || getCrossedDatasetId(snap) === id,
  );
  const pegs = (await reader.listRecords(projectId, 'stakedPegs')).filter(
    ({ design }) => findLineworkLink(design)?.datasetId === id,
  );
  const listDeletedIndices = (deletion: Deletion): number[] =>
    listLineIndices(id, listDeletedPegs(deletion), deletion.contents.calculations);
  // A deletion can hold thousands of points, and its pegs change only with the order of the lines.
  const deletionSummaries = (await reader.listDeletions(projectId)).filter(
    ({ kind }) => !isSameOrder || kind === 'calculation',
  );
  const deletions = (await readRecords(deletionSummaries, reader.getDeletion)).filter(
    (deletion) => listDeletedIndices(deletion).length > 0,
  );
  const lineIndices = [
    ...snaps.map(({ kind, side, crossedSide }) =>
      kind === 'point' ? MISSING_INDEX : Math.max(side.lineIndex, (crossedSide ?? side).lineIndex),
    ),
    ...listLineIndices(id, pegs, calculations),
    ...deletions.flatMap(listDeletedIndices),
  ];
  return { snaps, pegs, calculations, deletions, lineIndices };
}

async function planDatasetRelinking(
  reader: ProjectReader,
  dataset: Dataset & { kind: 'linework' },
): Promise<ChangeSet> {
  const { id, projectId, calculationId, content } = dataset;
  const oldDataset = await reader.getDataset(id);
  if (oldDataset?.kind !== 'linework' || oldDataset.revision === dataset.revision) return {};
  const isSameOrder =
    calculationId !== null && (await runJob(keepsLineOrder(oldDataset.content, content)));
  const { snaps, pegs, calculations, deletions, lineIndices } = await readLinkedRecords(
    reader,
    dataset,
    isSameOrder,
  );
  if (lineIndices.length === 0) return {};

  const revision = isSameOrder
    ? createOrderedRevision(oldDataset.content, content)
    : await runJob(createRevision(oldDataset.content, content, lineIndices));
  const points = await reader.getPoints(projectId);
  const grid = await loadProjectGrid((await readProject(reader, projectId)).georeference);
  const relinkDesign = createDesignRelinker(revision, grid);
  const relinkPeg = (peg: StakedPeg): StakedPeg =>
    findLineworkLink(peg.design)?.datasetId === id
      ? editDeletedItem(peg, { design: relinkDesign(peg.design) })
      : peg;
  // It keeps the old revision in its link, so it is stale until the review computes it.
  function* relinkCalculation(storedCalculation: Calculation): Job<Calculation> {
    const { calculation, definition } = openCalculation(storedCalculation) ?? {};
    if (!definition || !calculation || !hasLineLink(calculation, id)) return storedCalculation;
    let { draft } = calculation;
    if (draft.sourceLine) draft = reviseLineDraft(definition, draft, revision, points);
    else if (getMarkedDrawingId(draft)) draft = yield* reviseBuildingMarks(draft, revision);
    else draft = reviseNumberedLines(draft, id, revision);
    // An open editor recognizes another write by its time.
    return { ...calculation, draft, updatedAt: calculation.updatedAt + 1 };
  }
  function* relinkDeletion({ contents, ...summary }: Deletion): Job<Deletion> {
    const calculations = yield* mapWithJobs(contents.calculations, relinkCalculation);
    const recordPages = mapDeletedPegs(contents.recordPages, relinkPeg);
    return { ...summary, contents: { ...contents, calculations, recordPages } };
  }
  return {
    calculations: { put: await runJob(mapWithJobs(calculations, relinkCalculation)) },
    deletions: { put: await runJob(mapWithJobs(deletions, relinkDeletion)) },
    records: {
      lineSnaps: {
        put: await runJob(mapInSlices(snaps, (snap) => relinkSnap(snap, id, revision))),
      },
      stakedPegs: { put: await runJob(mapInSlices(pegs, relinkPeg)) },
    },
  };
}

/**
 * Redirects the snaps, staked pegs and calculations that link stored lines or road strings to the same
 * ones in `datasets`, which replace them. Write the result together with `datasets`.
 */
export async function planLineRelinking(
  reader: ProjectReader,
  datasets: readonly Dataset[],
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  for (const dataset of datasets)
    if (dataset.kind === 'linework')
      project.addChanges(await planDatasetRelinking(reader, dataset));
    else if (dataset.kind === 'alignment')
      project.addChanges(await planStringRelinking(reader, dataset));
  return project.getChanges();
}
