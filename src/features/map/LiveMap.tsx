import { memo, type ReactElement, useMemo } from 'react';

import type { MapPick } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints } from '@/features/data';
import { useLocatedGeoreference } from '@/features/location/useLivePosition';
import { useStaleness } from '@/features/updates/useStaleness';
import type { Alignment } from '@/model/datasets/alignment';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import { isPlotted } from '@/model/point';
import { showToast } from '@/ui/overlay/toast';

import { describePick } from './describePick';
import { PositionMarker } from './PositionMarker';
import type { MapHighlight } from './scene/highlight';
import { SiteMap } from './SiteMap';
import { UncalibratedMap } from './UncalibratedMap';
import type { ViewStart } from './useSiteView';
import { useStakeOut } from './useStakeOut';

export type TargetLine = Polyline | Alignment;

interface LiveMapProps {
  /** The point to ring and to join to the marker. */
  targetPointId?: string | null;
  /** A target that is not a project point. It must keep its identity between fixes. */
  targetPeg?: (PlanePoint & { name: string }) | null;
  /** The line to highlight. It must keep its identity between fixes. */
  targetLine?: TargetLine;
  /** Without it, a tap on a point offers to stake it out, as a tap on any other snap does. */
  onPointPress?: (pointId: string) => void;
}

const FOLLOWING_START: ViewStart = { followsPosition: true };

/** The site map with the live position, which it follows. */
export const LiveMap = memo(function LiveMap(props: LiveMapProps): ReactElement {
  const { targetPointId, targetPeg, targetLine, onPointPress } = props;
  const format = useDisplayFormat();
  const georeference = useLocatedGeoreference();
  const grid = useProjectGrid(georeference);
  const staleness = useStaleness();
  const stakeOutPicks = useStakeOut();
  const targetPoint = usePoints(useCurrentProject().id).data?.findById(targetPointId ?? '');
  const target = targetPeg ?? (targetPoint && isPlotted(targetPoint) ? targetPoint : null);

  const highlight = useMemo((): MapHighlight => {
    const line =
      targetLine && ('elements' in targetLine ? buildAlignmentPolyline(targetLine) : targetLine);
    return {
      marks: target
        ? [{ key: targetPointId ?? '', label: target.name, e: target.e, n: target.n }]
        : [],
      lines: line ? [line] : [],
    };
  }, [target, targetPointId, targetLine]);

  const showPick = (pick: MapPick): void => {
    if (pick.point && onPointPress) return onPointPress(pick.point.id);
    showToast({
      message: describePick(pick, format, staleness),
      action: { label: t('Stake out'), onPress: () => void stakeOutPicks([pick]) },
    });
  };

  if (grid?.needsCalibration && georeference.site && onPointPress && !target && !targetLine)
    return <UncalibratedMap site={georeference.site} followsPosition onPointPress={onPointPress} />;
  return (
    <SiteMap
      start={FOLLOWING_START}
      grid={grid}
      highlight={highlight}
      hint={grid?.needsCalibration ? t('Calibrate to see GPS positions') : null}
      renderOverlay={(view, setView) => (
        <PositionMarker view={view} setView={setView} target={target} />
      )}
      onPick={showPick}
    />
  );
});
