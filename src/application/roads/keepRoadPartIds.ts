import { getRows, setRows } from '@/calculators/core/editDraft';
import type { Calculation } from '@/model/calculation';
import type { DatasetPayload } from '@/model/dataset';
import { ROAD_SIDES, type RoadDesign, type RoadSide } from '@/model/datasets/road';
import type { Draft } from '@/model/draft';
import { getNameKey } from '@/model/pointNames';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectReader } from '../projectReader';

function listStringSides({ templates }: RoadDesign, stringId: string): RoadSide[] {
  return ROAD_SIDES.filter((side) =>
    templates.some((template) => template[side].strings.some(({ id }) => id === stringId)),
  );
}

/** Whether a string of both sides is now `oldId` on one side and `newId` on the other. */
function isSplitBySide(
  oldRoad: RoadDesign,
  newRoad: RoadDesign,
  oldId: string,
  newId: string,
): boolean {
  const sides = [oldId, newId].flatMap((id) => listStringSides(newRoad, id));
  return (
    listStringSides(oldRoad, oldId).length === 2 && sides.length === 2 && sides[0] !== sides[1]
  );
}

/** Maps the old and the new id of each part that has kept its name but not its id to each other. */
function pairChangedIds(
  oldRoad: RoadDesign,
  newRoad: RoadDesign,
  tableKey: 'strings' | 'layers',
): Map<string, string> {
  // The id of an imported part is its name, which is not a valid row id.
  const [oldParts, newParts] = [oldRoad, newRoad].map((road) =>
    road[tableKey].filter(({ id, name }) => id !== name),
  );
  const addedParts = newParts.filter(({ id }) => oldParts.every((part) => part.id !== id));
  const pairedIds = new Map<string, string>();
  for (const { id, name } of oldParts) {
    const newId = addedParts.find((part) => getNameKey(part.name) === getNameKey(name))?.id;
    const isRemoved = newParts.every((part) => part.id !== id);
    if (newId && (isRemoved || isSplitBySide(oldRoad, newRoad, id, newId)))
      pairedIds.set(id, newId).set(newId, id);
  }
  return pairedIds;
}

/**
 * Views and staked pegs link a string or layer by the id of its first row. When that row of a Road has
 * been moved, deleted or renamed without the other side, this gives its id to the row that is now
 * first. `dataset` is the result of `draft`, which is returned as it is when no id has changed.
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
    const pairedIds = pairChangedIds(oldRoad, newRoad, tableKey);
    if (pairedIds.size === 0) continue;
    const rows = getRows(draft, tableKey).map((row) => ({
      ...row,
      rowId: pairedIds.get(row.rowId) ?? row.rowId,
    }));
    newDraft = setRows(newDraft, tableKey, rows);
  }
  return newDraft;
}
