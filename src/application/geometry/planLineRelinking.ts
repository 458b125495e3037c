import { dequal } from 'dequal/lite';

import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { type Job, runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { listAllLines } from '@/domain/geometry/blocks';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  areOpposed,
  type IndexMatcher,
  matchInstances,
  matchLineParts,
  matchLines,
} from '@/domain/geometry/matchRevision';
import { computeDistance } from '@/domain/geometry/plane';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import type { Linework } from '@/model/datasets/linework';
import type { Deletion } from '@/model/deletion';
import { type LineSnap, MISSING_INDEX } from '@/model/lineSnap';
import type { DesignLink, StakedPeg } from '@/model/stakedPeg';
import { editDeletedItem } from '@/storage/records/pages';

import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { createDesignRelinker } from './createDesignRelinker';
import { findSegment } from './lineSnaps';
import { type LineworkRevision, reviseLineDraft } from './reviseLineDraft';

/** More than the scale factors of any two grids differ by. */
const MAX_SCALE_CHANGE = 0.005;

function* createRevision(
  before: Linework,
  after: Linework,
  lineIndices: readonly number[],
): Job<LineworkRevision> {
  // Expanded blocks can be millions of vertices.
  const usesBlocks = lineIndices.some((index) => index >= before.lines.length);
  const [oldLines, newLines] = [before, after].map((linework) =>
    usesBlocks ? listAllLines(linework) : linework.lines,
  );
  const matchLine = yield* matchLines(oldLines, newLines);
  return {
    before,
    after,
    matchLine,
    matchSide(side, part = 'segment') {
      const lineIndex = matchLine(side.lineIndex);
      const segmentIndex =
        lineIndex === MISSING_INDEX
          ? MISSING_INDEX
          : matchLineParts(oldLines[side.lineIndex], newLines[lineIndex], part)(side.segmentIndex);
      return { lineIndex, segmentIndex };
    },
  };
}

/** Whether `after` has the lines of `before` in the same order, which a calculation can move any distance. */
function keepsLineOrder(before: Linework, after: Linework): boolean {
  const countItems = ({ lines, instances = [] }: Linework): number[] =>
    lines.map(({ vertices }) => vertices.length).concat(instances.length);
  if (!dequal(countItems(before), countItems(after))) return false;
  if (!after.isPlaced) return true;
  // A new placement keeps the distances within a drawing, and a revised file need not keep its order.
  const [oldStarts, newStarts] = [before, after].map(({ lines, instances = [] }) => [
    ...lines.flatMap(({ vertices }) => vertices.slice(0, 1)),
    ...instances,
  ]);
  return oldStarts.every((start, index) => {
    const distance = computeDistance(start, oldStarts[index - 1] ?? start);
    const newDistance = computeDistance(newStarts[index], newStarts[index - 1] ?? newStarts[0]);
    return Math.abs(newDistance - distance) <= LENGTH_TOLERANCE + MAX_SCALE_CHANGE * distance;
  });
}

function getCrossedDatasetId({ datasetId, crossedDataset }: LineSnap): string {
  return crossedDataset?.datasetId ?? datasetId;
}

function relinkSnap(
  originalSnap: LineSnap,
  datasetId: string,
  revision: LineworkRevision,
  matchInstance: IndexMatcher,
): LineSnap {
  const { kind, fraction, crossedSide } = originalSnap;
  const snap =
    crossedSide && getCrossedDatasetId(originalSnap) === datasetId
      ? { ...originalSnap, crossedSide: revision.matchSide(crossedSide) }
      : originalSnap;
  if (snap.datasetId !== datasetId) return snap;
  if (kind === 'point')
    return { ...snap, side: { ...snap.side, lineIndex: matchInstance(snap.side.lineIndex) } };
  const side = revision.matchSide(snap.side, kind === 'end' ? 'vertex' : 'segment');
  const [from, to] = [findSegment(revision.before, snap.side), findSegment(revision.after, side)];
  const isReversed =
    !revision.keepsDirections &&
    from &&
    to &&
    areOpposed([from.start, from.end], [to.start, to.end]);
  return {
    ...snap,
    side,
    fraction: isReversed ? 1 - fraction : fraction,
  };
}

function findLineworkLink(design: DesignLink): { datasetId: string; lineIndex: number } | null {
  if (design.kind === 'vertex') return design;
  return design.kind === 'line' && design.line.kind === 'linework' ? design.line : null;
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

function listDeletedPegs({ contents }: Deletion): StakedPeg[] {
  return contents.recordPages.flatMap(({ collection, items }) =>
    collection === 'stakedPegs' ? (items as StakedPeg[]) : [],
  );
}

function listLineIndices(
  datasetId: string,
  pegs: readonly StakedPeg[],
  calculations: readonly Calculation[],
): number[] {
  return [
    ...pegs.map(({ design }) => findLineworkLink(design)),
    ...calculations.map(({ draft }) => draft.sourceLine),
  ].flatMap((link) => (link?.datasetId === datasetId ? link.lineIndex : []));
}

async function readLinkedRecords(
  reader: ProjectReader,
  { id, projectId, calculationId, content }: Dataset & { kind: 'linework' },
): Promise<LinkedRecords> {
  // Only a line of a drawing can be the source of a draft.
  const summaries =
    calculationId && !content.isPlaced
      ? []
      : (await reader.listCalculations(projectId)).filter(
          ({ type }) => findCalculator(type)?.fields.hasArcs,
        );
  const calculations = (await readRecords(summaries, reader.getCalculation)).filter(
    ({ draft }) => draft.sourceLine?.datasetId === id,
  );
  const snaps = (await reader.listRecords(projectId, 'lineSnaps')).filter(
    (snap) => snap.datasetId === id || getCrossedDatasetId(snap) === id,
  );
  const pegs = (await reader.listRecords(projectId, 'stakedPegs')).filter(
    ({ design }) => findLineworkLink(design)?.datasetId === id,
  );
  const listDeletedIndices = (deletion: Deletion): number[] =>
    listLineIndices(id, listDeletedPegs(deletion), deletion.contents.calculations);
  const deletions = (
    await readRecords(await reader.listDeletions(projectId), reader.getDeletion)
  ).filter((deletion) => listDeletedIndices(deletion).length > 0);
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
  if (oldDataset?.kind !== 'linework') return {};
  const isSameOrder = calculationId !== null && keepsLineOrder(oldDataset.content, content);
  if (isSameOrder && !content.isPlaced && !oldDataset.content.isPlaced) return {};
  const { snaps, pegs, calculations, deletions, lineIndices } = await readLinkedRecords(
    reader,
    content.isPlaced ? dataset : oldDataset,
  );
  if (lineIndices.length === 0) return {};

  const keepIndices = <Indices>(indices: Indices): Indices => indices;
  const revision = isSameOrder
    ? {
        before: oldDataset.content,
        after: content,
        matchLine: keepIndices,
        matchSide: keepIndices,
        keepsDirections: true,
      }
    : await runJob(createRevision(oldDataset.content, content, lineIndices));
  const matchInstance = isSameOrder ? keepIndices : matchInstances(oldDataset.content, content);
  const points = await reader.getPoints(projectId);
  const grid = await loadProjectGrid((await readProject(reader, projectId)).georeference);
  const relinkDesign = createDesignRelinker(revision, grid);
  const relinkPeg = (peg: StakedPeg): StakedPeg =>
    findLineworkLink(peg.design)?.datasetId === id
      ? editDeletedItem(peg, { design: relinkDesign(peg.design) })
      : peg;
  // It keeps the old revision in its link, so it is stale until the review computes it.
  const relinkCalculation = (storedCalculation: Calculation): Calculation => {
    const { calculation, definition } = openCalculation(storedCalculation) ?? {};
    return definition && calculation?.draft.sourceLine?.datasetId === id
      ? { ...calculation, draft: reviseLineDraft(definition, calculation.draft, revision, points) }
      : storedCalculation;
  };
  const relinkDeletion = ({ contents, ...summary }: Deletion): Deletion => ({
    ...summary,
    contents: {
      ...contents,
      calculations: contents.calculations.map(relinkCalculation),
      recordPages: contents.recordPages.map((page) =>
        page.collection === 'stakedPegs'
          ? { ...page, items: (page.items as StakedPeg[]).map(relinkPeg) }
          : page,
      ),
    },
  });
  return {
    calculations: { put: calculations.map(relinkCalculation) },
    deletions: { put: deletions.map(relinkDeletion) },
    records: {
      lineSnaps: {
        put: await runJob(
          mapInSlices(snaps, (snap) => relinkSnap(snap, id, revision, matchInstance)),
        ),
      },
      stakedPegs: { put: await runJob(mapInSlices(pegs, relinkPeg)) },
    },
  };
}

/**
 * Redirects the snaps, staked pegs and calculations that link lines of the stored linework to the same
 * lines in `datasets`, which replace it. Write the result together with `datasets`.
 */
export async function planLineRelinking(
  reader: ProjectReader,
  datasets: readonly Dataset[],
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  for (const dataset of datasets)
    if (dataset.kind === 'linework')
      project.addChanges(await planDatasetRelinking(reader, dataset));
  return project.getChanges();
}
