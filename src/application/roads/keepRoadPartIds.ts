import { getRows, setRows } from '@/calculators/core/editDraft';
import type { Calculation } from '@/model/calculation';
import type { DatasetPayload } from '@/model/dataset';
import type { RoadPart } from '@/model/datasets/road';
import type { Draft } from '@/model/draft';
import { getNameKey } from '@/model/pointNames';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectReader } from '../projectReader';

/** Maps the old and the new id of each part that has kept its name but not its id to each other. */
function pairChangedIds(
  oldParts: readonly RoadPart[],
  newParts: readonly RoadPart[],
): Map<string, string> {
  // The id of an imported part is its name, which is not a valid row id.
  const subtractParts = (parts: readonly RoadPart[], others: readonly RoadPart[]): RoadPart[] =>
    parts.filter(({ id, name }) => id !== name && others.every((other) => other.id !== id));
  const addedParts = subtractParts(newParts, oldParts);
  const pairedIds = new Map<string, string>();
  for (const { id, name } of subtractParts(oldParts, newParts)) {
    const newId = addedParts.find((part) => getNameKey(part.name) === getNameKey(name))?.id;
    if (newId) pairedIds.set(id, newId).set(newId, id);
  }
  return pairedIds;
}

/**
 * Views and staked pegs link a string or layer by the id of its first row. When that row of a Road has
 * been moved or deleted, this gives its id to the row that is now first. `dataset` is the result of
 * `draft`, which is returned as it is when no id has changed.
 */
export async function keepRoadPartIds(
  reader: ProjectReader,
  { id, projectId, draft }: Pick<Calculation, 'id' | 'projectId' | 'draft'>,
  dataset: DatasetPayload | null,
): Promise<Draft> {
  const summary = (await reader.listDatasets(projectId)).find(
    ({ calculationId }) => calculationId === id,
  );
  const oldDataset = summary && (await skipUnreadable(reader.getDataset(summary.id)));
  const [oldRoad, newRoad] = [oldDataset, dataset].map(
    (payload) => payload?.kind === 'alignment' && payload.content.road,
  );
  if (!oldRoad || !newRoad) return draft;
  let newDraft = draft;
  for (const tableKey of ['strings', 'layers'] as const) {
    const pairedIds = pairChangedIds(oldRoad[tableKey], newRoad[tableKey]);
    if (pairedIds.size === 0) continue;
    const rows = getRows(draft, tableKey).map((row) => ({
      ...row,
      rowId: pairedIds.get(row.rowId) ?? row.rowId,
    }));
    newDraft = setRows(newDraft, tableKey, rows);
  }
  return newDraft;
}
