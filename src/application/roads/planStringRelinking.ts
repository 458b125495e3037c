import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { getLinkedRoadId } from '@/calculators/roads/roadViews';
import { runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import {
  createRoadRevision,
  isNumberedString,
  matchRoadString,
  type RoadRevision,
} from '@/domain/roads/matchRoadString';
import { createAlignmentStakeLine, type StakeLine } from '@/domain/stakeout/stakeLine';
import { findStationDistance } from '@/domain/stakeout/stakeTarget';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import { ROAD_SIDES } from '@/model/datasets/road';
import type { Deletion } from '@/model/deletion';
import type { Draft } from '@/model/draft';
import type { StakedPeg } from '@/model/stakedPeg';
import { editDeletedItem } from '@/storage/records/pages';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { listDeletedPegs, mapDeletedPegs } from '../stakeout/deletedPegs';

interface LinkedRevision extends RoadRevision {
  datasetId: string;
  oldLine: StakeLine;
}

function relinkPeg(peg: StakedPeg, revision: LinkedRevision): StakedPeg {
  const { design } = peg;
  if (design.kind !== 'line') return peg;
  const { line, road, station } = design;
  if (line.kind !== 'alignment' || line.datasetId !== revision.datasetId || !road?.stringId)
    return peg;
  const distance = station && findStationDistance(revision.oldLine, station);
  const distances = distance === null ? undefined : [distance];
  const stringId = matchRoadString(revision, road.stringId, [road.side], distances);
  if (stringId === road.stringId) return peg;
  return editDeletedItem(peg, { design: { ...design, road: { ...road, stringId } } });
}

/** A calculation links a string on both sides, so it stays on a named one that loses a side. */
function relinkCalculation(storedCalculation: Calculation, revision: LinkedRevision): Calculation {
  const calculation = openCalculation(storedCalculation)?.calculation;
  if (!calculation || getLinkedRoadId(calculation.draft) !== revision.datasetId)
    return storedCalculation;
  const relinkValues = <Values extends Draft['values']>(values: Values): Values => {
    const oldId = values.stringId;
    if (typeof oldId !== 'string' || !isNumberedString(oldId)) return values;
    const stringId = matchRoadString(revision, oldId, ROAD_SIDES);
    return stringId === oldId ? values : { ...values, stringId };
  };
  const draft = { ...calculation.draft, values: relinkValues(calculation.draft.values) };
  if (draft.values === calculation.draft.values) return storedCalculation;
  // Otherwise a retyped string could take the old id of its copy, and then follow it.
  draft.copySources &&= draft.copySources.map((copy) => ({
    ...copy,
    texts: relinkValues(copy.texts),
  }));
  // An open editor recognizes another write by its time.
  return { ...calculation, draft, updatedAt: calculation.updatedAt + 1 };
}

function relinkDeletion(deletion: Deletion, revision: LinkedRevision): Deletion {
  const { contents } = deletion;
  const calculations = contents.calculations.map((item) => relinkCalculation(item, revision));
  const recordPages = mapDeletedPegs(contents.recordPages, (peg) => relinkPeg(peg, revision));
  const newDeletion = { ...deletion, contents: { ...contents, calculations, recordPages } };
  const oldRecords = [...contents.calculations, ...listDeletedPegs(deletion)];
  const newRecords = [...calculations, ...listDeletedPegs(newDeletion)];
  return newRecords.every((record, index) => record === oldRecords[index]) ? deletion : newDeletion;
}

/** Redirects the links to strings of the stored road whose ids differ in `dataset`, which replaces it. */
export async function planStringRelinking(
  reader: ProjectReader,
  { id: datasetId, projectId, content }: Dataset & { kind: 'alignment' },
): Promise<ChangeSet> {
  const oldDataset = await reader.getDataset(datasetId);
  if (oldDataset?.kind !== 'alignment') return {};
  const roadRevision = createRoadRevision(oldDataset.content, content);
  if (!roadRevision) return {};
  const revision = {
    ...roadRevision,
    datasetId,
    oldLine: createAlignmentStakeLine(oldDataset.content),
  };

  async function planRecordChanges<Item>(
    records: readonly Item[],
    relinkRecord: (record: Item, revision: LinkedRevision) => Item,
  ): Promise<{ put: Item[] }> {
    const newRecords = await runJob(mapInSlices(records, (item) => relinkRecord(item, revision)));
    return { put: newRecords.filter((record, index) => record !== records[index]) };
  }
  const summaries = (await reader.listCalculations(projectId)).filter(
    ({ type }) => findCalculator(type)?.fields.stringId,
  );
  const calculations = await readRecords(summaries, reader.getCalculation);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const pegs = await reader.listRecords(projectId, 'stakedPegs');
  return {
    calculations: await planRecordChanges(calculations, relinkCalculation),
    deletions: await planRecordChanges(deletions, relinkDeletion),
    records: { stakedPegs: await planRecordChanges(pegs, relinkPeg) },
  };
}
