import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import { createDraftValue, createLinkedDataset } from '@/calculators/core/draft';
import { mapDraft } from '@/calculators/core/mapDraft';
import { openCalculation } from '@/calculators/openCalculation';
import type { JobOptions } from '@/core/job';
import { requireValue } from '@/core/outcome';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetSummary } from '@/model/dataset';
import type { DatasetValue } from '@/model/draft';
import { findNumberedName } from '@/model/findNumberedName';
import { createId } from '@/model/id';
import { QUICK_PROJECT_ID } from '@/model/project';

import { planCalculation } from '../calculations/planCalculationSave';
import { planDeletion } from '../deletion/planDeletion';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

export interface QuickMove {
  /** The id of the calculation in the target project. */
  copyId: string;
  /** For the target project. Write it first, so that a failure between the writes loses nothing. */
  addition: ChangeSet;
  /** For the quick project. */
  removal: ChangeSet;
}

/** The calculations that datasets or copied values connect to `calculationId`, each after its sources. */
function listConnectedCalculations(
  calculations: readonly Calculation[],
  datasets: readonly DatasetSummary[],
  calculationId: string,
): Calculation[] {
  const ownerIds = new Map(datasets.map((dataset) => [dataset.id, dataset.calculationId]));
  const readsFrom = (reader: Calculation, source: Calculation): boolean =>
    listLinkedDatasetIds(reader.draft).some((id) => ownerIds.get(id) === source.id) ||
    (reader.draft.copySources ?? []).some((copy) => copy.calculationId === source.id);
  const pendingMembers = new Set(calculations.filter(({ id }) => id === calculationId));
  for (const member of pendingMembers) {
    for (const other of calculations)
      if (readsFrom(member, other) || readsFrom(other, member)) pendingMembers.add(other);
  }
  const listWithSources = (member: Calculation): Calculation[] =>
    pendingMembers.delete(member)
      ? [
          ...calculations.filter((other) => readsFrom(member, other)).flatMap(listWithSources),
          member,
        ]
      : [];
  return [...pendingMembers].flatMap(listWithSources);
}

/**
 * Moves a quick calculation into a project, with those that it reads or that read it. Each result is
 * computed again, because the project has its own scale factor and tolerances.
 */
export async function planQuickMove(
  reader: ProjectReader,
  calculationId: string,
  projectId: string,
  options?: JobOptions,
): Promise<QuickMove> {
  const datasets = await reader.listDatasets(QUICK_PROJECT_ID);
  const originals = listConnectedCalculations(
    await readRecords(await reader.listCalculations(QUICK_PROJECT_ID), reader.getCalculation),
    datasets,
    calculationId,
  );
  const titles = (await reader.listCalculations(projectId)).map(({ title }) => title);
  const pendingProject = new PendingProject(reader);
  const copiedLinks = new Map<string | undefined, DatasetValue>();
  const newIds = new Map(originals.map(({ id }) => [id, createId()]));
  const getNewId = (id: string): string => requireValue(newIds.get(id), 'calculation');
  for (const original of originals) {
    const { calculation, definition } = requireValue(openCalculation(original), 'calculation');
    const id = getNewId(original.id);
    const title = titles.includes(original.title)
      ? findNumberedName(original.title.replace(/ \d+$/, ''), titles)
      : original.title;
    titles.push(title);
    const draft = mapDraft(definition.fields, calculation.draft, (value, field) =>
      field.kind === 'dataset'
        ? (copiedLinks.get((value as DatasetValue).link?.datasetId) ?? createDraftValue(field))
        : value,
    );
    const copySources = draft.copySources
      ?.filter((source) => newIds.has(source.calculationId))
      .map((source) => ({ ...source, calculationId: getNewId(source.calculationId) }));
    const copy: Calculation = {
      ...calculation,
      id,
      projectId,
      title,
      draft: copySources ? { ...draft, copySources } : draft,
      status: 'draft',
      result: null,
    };
    const outcome =
      original.result &&
      (await planCalculation(pendingProject, { calculation: copy, definition }, options));
    pendingProject.addChanges(outcome?.ok ? outcome.value : { calculations: { put: [copy] } });

    const dataset = datasets.find((item) => item.calculationId === original.id);
    const copiedDataset = (await pendingProject.listDatasets(projectId)).find(
      (item) => item.calculationId === id,
    );
    if (dataset && copiedDataset) copiedLinks.set(dataset.id, createLinkedDataset(copiedDataset));
  }
  const calculationIds = originals.map(({ id }) => id);
  return {
    copyId: getNewId(calculationId),
    addition: pendingProject.getChanges(),
    removal: await planDeletion(reader, QUICK_PROJECT_ID, { calculationIds }),
  };
}
