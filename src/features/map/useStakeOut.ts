import { router } from 'expo-router';

import { readStaleness } from '@/application/dependencies/readDependencies';
import { hasStaleValue } from '@/application/dependencies/staleness';
import {
  findSelectedLine,
  listSegmentEnds,
  type MapPick,
  type PickedLine,
} from '@/application/geometry/mapPick';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planSideDataset } from '@/application/geometry/sideDatasets';
import { PendingProject } from '@/application/pendingProject';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import type { ChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import { isPlotted, type PlottedPoint } from '@/model/point';

/** The query that stakes a pick from its dataset, with no point stored; null when there is none. */
function buildDatasetQuery(picks: readonly MapPick[]): string | null {
  const [{ snap, line }] = picks;
  if (picks.length > 1 || !line?.figure.dataset) return null;
  const { figure, lineIndex, segmentIndex, alignment } = line;
  const query = `datasetId=${figure.dataset?.id}`;
  if (snap === 'nearest' && alignment) return query;
  if (lineIndex === null) return null;
  if (snap === 'nearest') return `${query}&lineIndex=${lineIndex}&segmentIndex=${segmentIndex}`;
  return snap === 'end' ? `${query}&lineIndex=${lineIndex}&vertexIndex=${segmentIndex}` : null;
}

/** Resolves to each of `picks` as a project point, storing those that are not; null on failure. */
export function usePickStorage(): (picks: readonly MapPick[]) => Promise<PlottedPoint[] | null> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return async (picks) => {
    const pointIds = picks.map(({ point }) => point?.id ?? createId());
    const planChanges = async (): Promise<ChangeSet> => {
      const project = new PendingProject(store);
      for (const [index, pick] of picks.entries())
        if (!pick.point)
          project.addChanges(await planPickStorage(project, projectId, pointIds[index], pick));
      return project.getChanges();
    };
    const count = picks.filter(({ point }) => !point).length;
    const undoMessage = t('{count, plural, one {# point} other {# points}} stored', { count });
    if (count > 0 && !(await writeChanges(planChanges, { undoMessage }))) return null;
    const points = await store.getPoints(projectId);
    return pointIds.flatMap((id) => points.findById(id) ?? []).filter(isPlotted);
  };
}

/** Opens stakeout on one position, a selected line, or the line between two positions. */
export function useStakeOut(): (picks: readonly MapPick[]) => Promise<void> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  const storePicks = usePickStorage();
  const ensureCurrent = useEnsureCurrent();

  const buildPointQuery = async (picks: readonly MapPick[]): Promise<string | null> => {
    const line = findSelectedLine(picks);
    const points = await storePicks(
      line ? listSegmentEnds(line, await store.getPoints(projectId)) : picks,
    );
    if (!points) return null;
    const [first, second] = points;
    return second ? `fromPointId=${first.id}&toPointId=${second.id}` : `pointId=${first.id}`;
  };

  const buildArcQuery = async (line: PickedLine): Promise<string | null> => {
    const datasetId = createId();
    const isSaved = await writeChanges(() => planSideDataset(store, projectId, datasetId, line));
    return isSaved ? `datasetId=${datasetId}&lineIndex=0` : null;
  };

  return async (picks) => {
    const pointIds = picks.flatMap((pick) => (pick.point ? [] : pick.pointIds));
    // Stakeout updates a stale point itself. A snap on a stale line must be picked again afterwards.
    if (hasStaleValue(await readStaleness(store, projectId), { pointIds }))
      return void (await ensureCurrent({ pointIds }));
    const line = findSelectedLine(picks);
    const isArc = line?.line.vertices[line.segmentIndex].bulge;
    const query =
      buildDatasetQuery(picks) ?? (await (isArc ? buildArcQuery(line) : buildPointQuery(picks)));
    if (query) router.navigate(getProjectRoute(projectId, `stakeout?${query}`));
  };
}
