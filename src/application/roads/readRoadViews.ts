import { dequal } from 'dequal/lite';

import { linkSoleDatasets } from '@/calculators/core/datasetChanges';
import { createStepDraft, type StepSource } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { DESIGN_LEVEL_KEYS } from '@/calculators/roads/alignmentFields';
import { findRoadView, getLinkedRoadId, type RoadView } from '@/calculators/roads/roadViews';
import { requireValue } from '@/core/outcome';
import { getTemplatedRoad } from '@/domain/roads/roadSection';
import type { DatasetSummary } from '@/model/dataset';
import type { CopySource, Draft } from '@/model/draft';
import { createSnapshot } from '@/model/point';
import { createCopySource, selectCopiedFields } from '@/model/sharedValues';

import { readOpenedCalculation } from '../calculations/calculationDerivation';
import type { ProjectReader } from '../projectReader';
import { listRoadPegs } from './listRoadPegs';

/** The id of the latest calculation that is `view` of the alignment `road`, or null. */
export async function findViewCalculation(
  reader: ProjectReader,
  road: DatasetSummary,
  view: RoadView,
): Promise<string | null> {
  const candidates = (await reader.listCalculations(road.projectId)).filter(
    ({ type }) => findRoadView(type) === view,
  );
  if (candidates.some(({ id }) => id === road.calculationId)) return road.calculationId;
  const entries = await reader.listDependencies(road.projectId);
  for (const { id, status } of candidates) {
    if (status === 'computed') {
      const sources = entries.find((entry) => entry.id === id)?.datasetSources;
      if (sources?.some(({ datasetId }) => datasetId === road.id)) return id;
    } else {
      const draft = (await readOpenedCalculation(reader, id))?.calculation.draft;
      if (draft && getLinkedRoadId(draft) === road.id) return id;
    }
  }
  return null;
}

/** Makes a new draft of sections use the template of its road, and the ground imported with it. */
export async function selectRoadFormation(reader: ProjectReader, draft: Draft): Promise<Draft> {
  const roadId = 'formation' in draft.values && getLinkedRoadId(draft);
  const dataset = roadId ? await reader.getDataset(roadId) : null;
  if (dataset?.kind !== 'alignment') return draft;
  const values = { ...draft.values };
  if (getTemplatedRoad(dataset.content)) values.formation = 'road';
  if ('shots' in values && values.source === 'typed' && dataset.content.road?.groundSections.length)
    values.source = 'imported';
  return { ...draft, values };
}

/** Links the texts `keys` of a view to the Pegs that it is, or that it copied them from. */
async function readPegCopies(
  reader: ProjectReader,
  { type, draft, dataset }: StepSource & { dataset: DatasetSummary },
  keys: readonly string[],
): Promise<CopySource[]> {
  if (keys.length === 0) return [];
  if (type !== 'alignment-pegs')
    return (draft.copySources ?? []).map((copy) => selectCopiedFields(copy, keys));
  for (const summary of await reader.listCalculations(dataset.projectId)) {
    if (summary.type !== type) continue;
    const calculation = (await readOpenedCalculation(reader, summary.id))?.calculation;
    if (calculation && dequal(calculation.draft.values, draft.values))
      return [createCopySource(calculation, keys, false)];
  }
  return [];
}

/**
 * The draft of a new view of `source.dataset`. It keeps the design levels of the view before, and
 * follows those that were entered for the pegs.
 */
export async function readViewDraft(
  reader: ProjectReader,
  { type, texts }: RoadView['tools'][number],
  source: StepSource & { dataset: DatasetSummary },
): Promise<Draft> {
  const { fields } = requireValue(findCalculator(type), type);
  const copiedKeys = DESIGN_LEVEL_KEYS.filter((key) => key in fields && key in source.draft.values);
  const draft = createStepDraft(fields, { type, texts, input: 'dataset', copiedKeys }, source);
  // A cut sheet is of the pegs themselves, so it also follows a value that they are given later.
  const followedKeys = copiedKeys.filter((key) => type === 'cut-sheet' || draft.values[key] !== '');
  const copySources = await readPegCopies(reader, source, followedKeys);
  if (copySources.length > 0) draft.copySources = copySources;
  if (type === 'cut-sheet') {
    const pegs = await listRoadPegs(reader, source.dataset);
    draft.values.points = { type: 'pointSet', points: pegs.map(createSnapshot) };
  }
  const datasets = await reader.listDatasets(source.dataset.projectId);
  return selectRoadFormation(reader, linkSoleDatasets(fields, draft, datasets));
}
