import type { CalculationSummary } from '@/model/calculation';
import type { RecordChanges } from '@/model/changeSet';
import type { Dataset, DatasetPayload, DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';

import { createLinkedDataset, isFieldVisible } from './draft';
import type { Fields } from './fields';
import { mapDraft } from './mapDraft';

export function listLinkedDatasetIds(draft: Draft): string[] {
  return Object.values(draft.values).flatMap((value) =>
    typeof value === 'object' && value.type === 'dataset' && value.link
      ? [value.link.datasetId]
      : [],
  );
}

/** Creates, replaces or removes the dataset that `calculation` produces. Its id stays the same. */
export function buildDatasetChanges(
  calculation: CalculationSummary,
  payload: DatasetPayload | null,
  projectDatasets: readonly DatasetSummary[],
): RecordChanges<Dataset> {
  const existing = projectDatasets.find((dataset) => dataset.calculationId === calculation.id);
  if (!payload) return { removeIds: existing ? [existing.id] : [] };
  const dataset: Dataset = {
    id: existing?.id ?? createId(),
    projectId: calculation.projectId,
    name: calculation.title,
    revision: createId(),
    calculationId: calculation.id,
    createdAt: existing?.createdAt ?? calculation.updatedAt,
    ...payload,
  };
  return { put: [dataset] };
}

/** Fills each required dataset field of a new draft for which the project has one candidate. */
export function linkSoleDatasets(
  fields: Fields,
  draft: Draft,
  projectDatasets: readonly DatasetSummary[],
): Draft {
  return mapDraft(fields, draft, (value, field) => {
    if (
      field.kind !== 'dataset' ||
      field.isOptional ||
      !isFieldVisible(field, { fields, values: draft.values })
    )
      return value;
    const candidates = projectDatasets.filter(({ kind }) => kind === field.datasetKind);
    return candidates.length === 1 ? createLinkedDataset(candidates[0]) : value;
  });
}
