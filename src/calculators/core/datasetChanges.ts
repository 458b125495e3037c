import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';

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
