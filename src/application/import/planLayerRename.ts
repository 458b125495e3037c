import { type Message, msg } from '@/core/message';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetSummary } from '@/model/dataset';
import { getNameKey } from '@/model/pointNames';

import type { ProjectReader } from '../projectReader';

/** Why the dataset `datasetId` cannot be called `name`; null when it can. */
export function validateLayerName(
  summaries: readonly DatasetSummary[],
  datasetId: string,
  name: string,
): Message | null {
  if (name.trim() === '') return msg('Enter a name');
  const isTaken = summaries.some(
    (other) => other.id !== datasetId && getNameKey(other.name) === getNameKey(name),
  );
  return isTaken ? msg('Another layer has this name') : null;
}

/** Changes nothing when the dataset no longer exists, or when `validateLayerName` rejects `name`. */
export async function planLayerRename(
  reader: ProjectReader,
  datasetId: string,
  name: string,
): Promise<ChangeSet> {
  const dataset = await reader.getDataset(datasetId);
  if (!dataset || validateLayerName(await reader.listDatasets(dataset.projectId), datasetId, name))
    return {};
  return { datasets: { put: [{ ...dataset, name }] } };
}
