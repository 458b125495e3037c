import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Dimension } from '@/domain/network/network';
import { NETWORK_ID } from '@/model/network';
import { getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';

import { type DependencyIndex, listOriginIds } from '../dependencies/dependencyIndex';
import type { Dependencies } from '../dependencies/readDependencies';
import { CALIBRATION_ID } from '../dependencies/staleness';
import { restoreGivenValues } from './givenPoints';
import {
  getLevelOriginId,
  hashNetworkSources,
  listMarkIds,
  type NetworkSources,
} from './networkSources';

export interface ProjectModelInput {
  sources: NetworkSources;
  grid: ProjectGrid;
  /** The entries that are computed from the field book or the level runs, and so give no control. */
  downstreamIds: ReadonlySet<string | null>;
  /** The marks from which other control is computed. Moving one would change the adjustment's input. */
  feedbackPointIds: ReadonlySet<string>;
}

function findFeedbackPointIds(
  sources: NetworkSources,
  index: DependencyIndex,
  downstreamIds: ReadonlySet<string>,
): Set<string> {
  const marks = listMarkIds(sources).flatMap((id) => sources.points.findById(id) ?? []);
  const givesControl = (id: string): boolean => id === CALIBRATION_ID || !downstreamIds.has(id);
  const upstreamIds = new Set(marks.flatMap(listOriginIds).filter(givesControl));
  // Iteration also visits the ids that are added during it.
  for (const id of upstreamIds)
    for (const upstreamId of index.listUpstreamIds(id).filter(givesControl))
      upstreamIds.add(upstreamId);
  return new Set(
    marks
      .map(({ id }) => id)
      .filter((id) => index.listReaders(id).some((reader) => upstreamIds.has(reader.id))),
  );
}

export function createModelInput(
  sources: NetworkSources,
  { state, getIndex }: Dependencies,
): ProjectModelInput {
  // Control that an adjustment has moved stays given. Otherwise a mark's role would depend on the result.
  const listFollowers = (originId: string): SurveyPoint[] =>
    getIndex()
      .listFollowers(originId)
      .filter((point) => listOriginIds(restoreGivenValues(point, state.grid)).includes(originId));
  // A station joins a query without the user's choice, which must not take control away.
  const downstreamIds = getIndex().findDownstreamIds(
    [...sources.originIds].filter((id) => id !== null),
    { skipsQueries: true, listFollowers },
  );
  // A calculation can be deleted or gain a point without moving any control, so an accepted set holds.
  const { sourceHash, feedbackPointIds: acceptedIds } = sources.acceptedNetwork ?? {};
  const isAccepted =
    !getIndex().getStaleness().calculationIds.has(NETWORK_ID) &&
    acceptedIds !== undefined &&
    sourceHash === hashNetworkSources(sources);
  const feedbackPointIds = isAccepted
    ? new Set(acceptedIds)
    : findFeedbackPointIds(sources, getIndex(), downstreamIds);
  return { sources, grid: state.grid, downstreamIds, feedbackPointIds };
}

/** Whether an accepted adjustment can replace the typed, imported or GNSS coordinates of `point`. */
export function canReplaceGivenValue(
  point: SurveyPoint,
  dimension: Dimension,
  { feedbackPointIds }: ProjectModelInput,
): boolean {
  const { id, positionOrigin, levelOrigin } = point;
  if (!isPlotted(point) || positionOrigin?.isDesign || feedbackPointIds.has(id)) return false;
  return dimension === 'horizontal'
    ? !getFollowedId(positionOrigin)
    : !levelOrigin && !getLevelOriginId(point);
}
