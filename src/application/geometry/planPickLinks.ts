import type { ChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import { isPlotted } from '@/model/point';

import { readDependencies } from '../dependencies/readDependencies';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { createPointPick, type MapPick } from './mapPick';
import { canFollowSource, planPickStorage } from './planPickStorage';

/**
 * Stores each of `picks` that can follow its source as an auxiliary point, for the calculation
 * `calculationId` to link to. A pick that derives from that calculation would feed back, and is left.
 */
export async function planPickLinks(
  reader: ProjectReader,
  projectId: string,
  calculationId: string,
  picks: readonly MapPick[],
): Promise<{ changes: ChangeSet; linkedPicks: MapPick[] }> {
  const project = new PendingProject(reader);
  const points = await reader.getPoints(projectId);
  const index = (await readDependencies(reader, projectId)).getIndex();
  const downstreamIds = index.findDownstreamIds([calculationId]);
  const linkedPicks = [...picks];
  for (const [pickIndex, pick] of picks.entries()) {
    const isCircular = pick.figures.some(({ id, dataset }) =>
      downstreamIds.has(dataset?.calculationId ?? id),
    );
    if (pick.point || isCircular || !canFollowSource(pick, points)) continue;
    const changes = await planPickStorage(project, projectId, createId(), pick);
    const [point] = changes.points?.put?.filter(isPlotted) ?? [];
    if (!point?.positionOrigin) continue;
    const positionOrigin = { ...point.positionOrigin, isAuxiliary: true as const };
    const auxiliaryPoint = { ...point, positionOrigin };
    project.addChanges({ ...changes, points: { put: [auxiliaryPoint] } });
    linkedPicks[pickIndex] = createPointPick(auxiliaryPoint);
  }
  return { changes: project.getChanges(), linkedPicks };
}
