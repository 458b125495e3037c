import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Dimension } from '@/domain/network/network';
import { type AcceptedNetwork, NETWORK_ID } from '@/model/network';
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

type MarkRoles = Pick<AcceptedNetwork, 'feedbackPointIds' | 'downstreamCalculations'>;

function listMarks(sources: NetworkSources): SurveyPoint[] {
  return listMarkIds(sources).flatMap((id) => sources.points.findById(id) ?? []);
}

function findFeedbackPointIds(
  sources: NetworkSources,
  index: DependencyIndex,
  downstreamIds: ReadonlySet<string>,
): Set<string> {
  const marks = listMarks(sources);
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
  // A calculation can be deleted, restored or gain a point without moving any mark, so accepted roles hold.
  const { acceptedNetwork, originIds } = sources;
  const isAccepted =
    acceptedNetwork &&
    !getIndex().getStaleness().calculationIds.has(NETWORK_ID) &&
    acceptedNetwork.sourceHash === hashNetworkSources(sources);
  const roles: MarkRoles = isAccepted ? acceptedNetwork : {};
  const acceptedIds = roles.downstreamCalculations?.map(({ calculationId }) => calculationId);
  return {
    sources,
    grid: state.grid,
    downstreamIds: acceptedIds ? new Set([...originIds, ...acceptedIds]) : downstreamIds,
    feedbackPointIds: new Set(
      roles.feedbackPointIds ?? findFeedbackPointIds(sources, getIndex(), downstreamIds),
    ),
  };
}

/** What an accepted adjustment stores, so that `createModelInput` gives its marks the same roles. */
export function getMarkRoles({
  sources,
  downstreamIds,
  feedbackPointIds,
}: ProjectModelInput): MarkRoles {
  const originIds = listMarks(sources).flatMap(({ positionOrigin, levelOrigin }) =>
    [positionOrigin, levelOrigin].flatMap((link) => getFollowedId(link) ?? []),
  );
  return {
    feedbackPointIds: [...feedbackPointIds],
    downstreamCalculations: [...new Set(originIds)]
      .filter((id) => downstreamIds.has(id) && !sources.originIds.has(id))
      .map((calculationId) => ({ calculationId })),
  };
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
