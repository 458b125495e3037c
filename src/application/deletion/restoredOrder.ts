import type { ChangeSet } from '@/model/changeSet';
import type { Deletion } from '@/model/deletion';
import type { SurveyPoint } from '@/model/point';
import { type DeletedPosition, deletedPositions } from '@/storage/records/pages';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

function listPagedItems({ points, records }: ChangeSet): [key: string, item: object][] {
  return Object.entries({ ...records, points }).flatMap(
    ([kind, changes]) =>
      changes?.put?.map((item): [string, object] => [kind + item.id, item]) ?? [],
  );
}

/**
 * Returns a function that makes later versions of the items of `restoration` return to the same
 * positions. The order of points decides their lines, and that of setups decides the current one.
 */
export function createPositionKeeper(restoration: ChangeSet): (changes: ChangeSet) => ChangeSet {
  const positions = new Map<string, DeletedPosition>();
  for (const [key, item] of listPagedItems(restoration)) {
    const position = deletedPositions.get(item);
    if (position) positions.set(key, position);
  }
  return (changes) => {
    for (const [key, item] of positions.size > 0 ? listPagedItems(changes) : []) {
      const position = positions.get(key);
      if (position) deletedPositions.set(item, position);
    }
    return changes;
  };
}

/** The positions of the points of one deletion, as a linked list. */
interface DeletedOrder {
  deletion: Deletion;
  positions: Map<string, DeletedPosition>;
  /** By `getPreviousKey`. */
  nextIds: Map<string | number, string>;
}

function getPreviousKey({ previousId, pageIndex }: DeletedPosition): string | number {
  return previousId ?? pageIndex;
}

function indexDeletedOrder(deletion: Deletion): DeletedOrder {
  const order: DeletedOrder = { deletion, positions: new Map(), nextIds: new Map() };
  for (const point of deletion.contents.points) {
    const position = deletedPositions.get(point);
    if (!position) continue;
    order.positions.set(point.id, position);
    order.nextIds.set(getPreviousKey(position), point.id);
  }
  return order;
}

/** Links the point of `order` that follows `position` to `pointId`. False when there is none. */
function insertPointId(order: DeletedOrder, pointId: string, position: DeletedPosition): boolean {
  const nextId = order.nextIds.get(getPreviousKey(position)) ?? '';
  const nextPosition = order.positions.get(nextId);
  if (!nextPosition || nextId === pointId) return false;
  order.positions.set(nextId, { ...nextPosition, previousId: pointId });
  order.nextIds.set(pointId, nextId).delete(getPreviousKey(position));
  return true;
}

function copyToPosition(point: SurveyPoint, position: DeletedPosition | undefined): SurveyPoint {
  const copy = { ...point };
  if (position) deletedPositions.set(copy, position);
  return copy;
}

/**
 * Orders the deleted points `pointIds` as if they had never been deleted. `points` are their deleted
 * versions, for `createPositionKeeper`. `deletions` are the later ones whose points now follow them.
 */
export async function planRestoredOrder(
  reader: ProjectReader,
  projectId: string,
  pointIds: ReadonlySet<string>,
): Promise<{ points: SurveyPoint[]; deletions: Deletion[] }> {
  const summaries = pointIds.size > 0 ? await reader.listDeletions(projectId) : [];
  const orders = (await readRecords(summaries, reader.getDeletion))
    .map(indexDeletedOrder)
    .reverse();
  const projectPoints = await reader.getPoints(projectId);
  const findDeletedPosition = (
    { positions }: DeletedOrder,
    id = '',
  ): DeletedPosition | undefined =>
    pointIds.has(id) || projectPoints.findById(id) ? undefined : positions.get(id);
  const points: SurveyPoint[] = [];
  const changedOrders = new Set<DeletedOrder>();
  orders.forEach(({ deletion, positions }, index) => {
    const laterOrders = orders.slice(index + 1);
    for (const point of deletion.contents.points) {
      const oldPosition = positions.get(point.id);
      if (!oldPosition || !pointIds.has(point.id)) continue;
      const position = { ...oldPosition, isResolved: true };
      for (const order of laterOrders) {
        if (insertPointId(order, point.id, position)) changedOrders.add(order);
        let previous: DeletedPosition | undefined;
        while ((previous = findDeletedPosition(order, position.previousId)))
          position.previousId = previous.previousId;
      }
      points.push(copyToPosition(point, position));
    }
  });
  const deletions = Array.from(changedOrders, ({ deletion, positions }) => ({
    ...deletion,
    contents: {
      ...deletion.contents,
      points: deletion.contents.points.map((point) =>
        copyToPosition(point, positions.get(point.id)),
      ),
    },
  }));
  return { points, deletions };
}
