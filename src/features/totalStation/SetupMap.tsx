import { dequal } from 'dequal/lite';
import { memo, type ReactElement, useMemo, useState } from 'react';

import type { MapPick } from '@/application/geometry/mapPick';
import { computeBounds } from '@/domain/geometry/plane';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { describePick } from '@/features/map/describePick';
import type { MapHighlight } from '@/features/map/scene/highlight';
import { SiteMap } from '@/features/map/SiteMap';
import type { ViewStart } from '@/features/map/useSiteView';
import { useStaleness } from '@/features/updates/useStaleness';
import type { PlanePoint } from '@/model/geometry';
import { showToast } from '@/ui/overlay/toast';

interface SetupMapProps {
  station: PlanePoint | null;
  /** Joined to the station. */
  target: PlanePoint | null;
  /** The ids of the station's point and of the target's, with their names. */
  marks: Record<'station' | 'target', { key: string; label: string }>;
  /** Without it, a tap on a point describes it. */
  onPointPress?: (pointId: string) => void;
}

/** Metres. Most detail is shot within this distance of the station. */
const DETAIL_RADIUS = 40;

/** Around the station and its sight, or else the whole site. */
function createViewStart(station: PlanePoint | null, target: PlanePoint | null): ViewStart {
  if (!station) return {};
  const corners = [-DETAIL_RADIUS, DETAIL_RADIUS].map((offset) => ({
    e: station.e + offset,
    n: station.n + offset,
  }));
  return { bounds: computeBounds(corners.concat(target ?? [])) };
}

/** The site map with the line of sight. It does not redraw while readings are typed. */
export const SetupMap = memo(function SetupMap({
  station,
  target,
  marks,
  onPointPress,
}: SetupMapProps): ReactElement {
  const format = useDisplayFormat();
  const staleness = useStaleness();
  const grid = useProjectGrid(useCurrentProject().georeference);
  const [start] = useState(() => createViewStart(station, target));
  const highlight = useMemo((): MapHighlight => {
    const ends = [
      station && { ...station, ...marks.station },
      target && { ...target, ...marks.target },
    ];
    const vertices = ends.flatMap((end) => end ?? []);
    return { marks: vertices, lines: [{ vertices, isClosed: false }] };
  }, [station, target, marks]);
  const showPick = (pick: MapPick): void =>
    pick.point && onPointPress
      ? onPointPress(pick.point.id)
      : showToast({ message: describePick(pick, format, staleness) });
  return <SiteMap start={start} grid={grid} highlight={highlight} onPick={showPick} />;
}, dequal);
