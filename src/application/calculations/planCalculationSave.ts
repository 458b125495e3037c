import { dequal } from 'dequal/lite';

import type { OpenedCalculation } from '@/calculators/openCalculation';
import type { JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { type Calculation, MAX_CALCULATION_TITLE_LENGTH } from '@/model/calculation';
import { type ChangeSet, type RecordChanges } from '@/model/changeSet';
import { type Dataset, type DatasetPayload, getDatasetPayload } from '@/model/dataset';
import { createId } from '@/model/id';
import { truncateText } from '@/quantities/formatText';

import { planLineRelinking } from '../geometry/planLineRelinking';
import type { ProjectReader } from '../projectReader';
import { computeDraft } from './computeDraft';

/** Leaves room for the words that mark a copy. */
const MAX_COPIED_TITLE_LENGTH = MAX_CALCULATION_TITLE_LENGTH - 15;

async function planDatasetChanges(
  reader: ProjectReader,
  calculation: Calculation,
  newPayload: DatasetPayload | null | undefined,
): Promise<RecordChanges<Dataset>> {
  const { id: calculationId, projectId, title: name, updatedAt: createdAt } = calculation;
  const summary = (await reader.listDatasets(projectId)).find(
    (dataset) => dataset.calculationId === calculationId,
  );
  if (newPayload === null) return { removeIds: summary ? [summary.id] : [] };
  if (!newPayload && (!summary || summary.name === name)) return {};
  const previous = summary && (await reader.getDataset(summary.id));
  // An equal result keeps its revision, so that its readers stay current.
  if (previous && (!newPayload || dequal(previous.content, newPayload.content)))
    return { put: [{ ...previous, name }] };
  const identity = summary ?? { id: createId(), projectId, calculationId, createdAt };
  return { put: newPayload ? [{ ...identity, name, revision: createId(), ...newPayload }] : [] };
}

/**
 * Saves a calculation with the dataset that it produces, which takes its title and keeps its id.
 * `dataset` is undefined when the stored one still belongs to the result.
 */
export async function planCalculationSave(
  reader: ProjectReader,
  calculation: Calculation,
  dataset?: DatasetPayload | null,
): Promise<ChangeSet> {
  const datasets = await planDatasetChanges(reader, calculation, dataset);
  const relinking = dataset ? await planLineRelinking(reader, datasets.put ?? []) : {};
  const dependents = relinking.calculations?.put?.filter(({ id }) => id !== calculation.id) ?? [];
  return { ...relinking, calculations: { put: [calculation, ...dependents] }, datasets };
}

/** Computes the draft of `calculation` and saves the result. */
export async function planCalculation(
  reader: ProjectReader,
  { calculation, definition }: OpenedCalculation,
  options?: JobOptions,
): Promise<Outcome<ChangeSet>> {
  const { draft, outcome } = await computeDraft(reader, calculation, definition, options);
  if (!outcome.ok) return outcome;
  const { result, dataset } = outcome;
  // An open editor recognizes another write by its time.
  const updatedAt = Math.max(Date.now(), calculation.updatedAt + 1);
  return createSuccess(
    await planCalculationSave(
      reader,
      { ...calculation, status: 'computed', draft, result, updatedAt },
      dataset,
    ),
  );
}

/** The copy has a dataset of its own, and no stored points. */
export async function planDuplicate(
  reader: ProjectReader,
  calculationId: string,
  copyId: string,
): Promise<ChangeSet> {
  const original = requireValue(await reader.getCalculation(calculationId), 'calculation');
  const titles = new Set(
    (await reader.listCalculations(original.projectId)).map(({ title }) => title),
  );
  const formatTitle = (copyNumber: number): string =>
    t('{copyNumber, plural, =1 {{title} (copy)} other {{title} (copy #)}}', {
      title: truncateText(original.title, MAX_COPIED_TITLE_LENGTH),
      copyNumber,
    });
  let copyNumber = 1;
  while (titles.has(formatTitle(copyNumber))) copyNumber++;
  const summary = (await reader.listDatasets(original.projectId)).find(
    (dataset) => dataset.calculationId === calculationId,
  );
  const dataset = summary && (await reader.getDataset(summary.id));
  const time = Date.now();
  const copy = {
    ...original,
    id: copyId,
    title: formatTitle(copyNumber),
    createdAt: time,
    updatedAt: time,
  };
  return planCalculationSave(reader, copy, dataset && getDatasetPayload(dataset));
}
