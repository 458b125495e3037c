import { useMemo, useState } from 'react';

import {
  createLinePick,
  findSelectedLine,
  type MapPick,
  type PickedLine,
  refreshPicks,
  toggleCorner,
} from '@/application/geometry/mapPick';
import { findNearestOnSegment, listSegments } from '@/domain/geometry/segment';
import { useProjectGeometry } from '@/features/map/useMapScene';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import type { PlanePoint } from '@/model/geometry';

export interface MapSelection {
  picks: readonly MapPick[];
  /** Taps add corners until the selection is cleared. Otherwise a third tap starts again. */
  isArea: boolean;
  /** The picks derive from these points, so they are not measured until the points are updated. */
  stalePointIds: readonly string[];
  addPick(pick: MapPick): void;
  setPicks(picks: readonly MapPick[], isArea?: boolean): void;
}

/** Deselects a selected position. A second joins the first; a line or a third starts again. */
function extendPicks(picks: readonly MapPick[], pick: MapPick): MapPick[] {
  if (picks.some(({ key }) => key === pick.key)) return picks.filter(({ key }) => key !== pick.key);
  if (picks.length !== 1 || findSelectedLine(picks)) return [pick];
  return [
    picks[0],
    pick.snap === 'nearest' && pick.line ? pickPerpendicular(picks[0], pick.line) : pick,
  ];
}

/** A distance to a line is measured to the nearest point of the tapped side. */
function pickPerpendicular(from: PlanePoint, line: PickedLine): MapPick {
  return createLinePick(
    'nearest',
    line,
    findNearestOnSegment(listSegments(line.line)[line.segmentIndex], from),
  );
}

/** What is selected on the Map tab. It follows corrections and deletions. */
export function useMapSelection(): MapSelection {
  const [state, setState] = useState<Pick<MapSelection, 'picks' | 'isArea'>>({
    picks: [],
    isArea: false,
  });
  const geometry = useProjectGeometry(state.picks.length > 0).data;
  const ensureCurrent = useEnsureCurrent();
  const picks = useMemo(
    () => (geometry && state.picks.length > 0 ? refreshPicks(state.picks, geometry) : state.picks),
    [state.picks, geometry],
  );
  const isArea = state.isArea && picks.length > 0;
  const listStaleIds = (list: readonly MapPick[]): string[] =>
    list.flatMap(({ pointIds }) => pointIds).filter((id) => geometry?.stalePointIds.has(id));

  return {
    picks,
    isArea,
    stalePointIds: listStaleIds(picks),
    addPick(pick) {
      const nextPicks = isArea ? toggleCorner(picks, pick) : extendPicks(picks, pick);
      setState({ picks: nextPicks, isArea });
      const pointIds = listStaleIds(nextPicks);
      if (nextPicks.length > 1 && pointIds.length > 0) void ensureCurrent({ pointIds });
    },
    setPicks: (nextPicks, isNextArea = false) => setState({ picks: nextPicks, isArea: isNextArea }),
  };
}
