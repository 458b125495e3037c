import type { CalculationSummary } from '@/model/calculation';
import type { RecordChanges } from '@/model/changeSet';
import type { Dataset, DatasetPayload, DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';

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
