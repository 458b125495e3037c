import { createAlignmentStakeLine } from '@/domain/stakeout/stakeLine';
import { createLineTarget } from '@/domain/stakeout/stakeTarget';

/** `values` holds `chainage`, `offset` and the members of a `RoadLink`. */
export function createRoadDesignLink(datasetId, { chainage = null, offset = 0, ...values }) {
  return {
    kind: 'line',
    line: { kind: 'alignment', datasetId },
    station: chainage === null ? null : { chainage, distance: 0 },
    offset,
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
    groundFactor: 1,
    road: {
      part: 'centreline',
      side: 'right',
      stringId: null,
      layerId: null,
      earthwork: null,
      slope: null,
      catchPointId: null,
      ...values,
    },
  };
}

export function createRoadTarget(alignment, values) {
  const link = createRoadDesignLink('road', values);
  return createLineTarget(
    { link: link.line, name: 'Road', geometry: alignment },
    createAlignmentStakeLine(alignment),
    link,
  );
}
