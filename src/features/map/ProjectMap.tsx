import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { memo, type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import type { BoundingBox } from '@/domain/tiles/mercator';
import { computeCentreOffset, MIN_ZOOM, type Viewport } from '@/domain/tiles/viewport';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints } from '@/features/data';
import { useLocatedGeoreference } from '@/features/location/useLivePosition';
import { useLoadedStaleness } from '@/features/updates/useStaleness';
import type { PlanePoint } from '@/model/geometry';
import { createPoint, type SurveyPoint } from '@/model/point';
import { IconButton } from '@/ui/Button';
import { showToast } from '@/ui/overlay/toast';

import { LayerButton } from './LayerButton';
import { MapSurface } from './MapSurface';
import { buildGridFeatures } from './overlays/gridLines';
import { Overlay } from './overlays/Overlay';
import { PositionOverlay } from './overlays/PositionOverlay';
import { useFigures } from './overlays/useFigures';
import { useLinework } from './overlays/useLinework';
import { findPressedPointId, usePointFeatures } from './overlays/usePointFeatures';
import { type TargetLine, useTargetLine } from './overlays/useTargetLine';
import { computeProjectBox, locatePoint } from './projectBox';
import { useViewport } from './useViewport';

const NO_POINTS: readonly SurveyPoint[] = [];
/** About 100 m across a phone. */
const FOLLOW_ZOOM = 18;
/** The map recentres only beyond this fraction of the view, so most fixes leave it still. */
const MAX_FOLLOW_OFFSET = 0.2;
const TARGET_OFFSET = 0.3;

interface ProjectMapProps {
  /** The point to ring and to join to the marker. */
  targetPointId?: string | null;
  /** A target that is not a project point. It must keep its identity between fixes. */
  targetPeg?: (PlanePoint & { name: string }) | null;
  /** The line to highlight. It must keep its identity between fixes. */
  targetLine?: TargetLine;
  onPointPress?: (pointId: string) => void;
}

/** With a target, the zoom at which it just shows; otherwise `FOLLOW_ZOOM` or closer. */
function chooseFollowZoom(viewport: Viewport, target: GeographicPosition | null): number {
  if (!target) return Math.max(viewport.zoom, FOLLOW_ZOOM);
  const zoom = viewport.zoom + Math.log2(TARGET_OFFSET / computeCentreOffset(viewport, target));
  return clampValue(zoom, MIN_ZOOM, FOLLOW_ZOOM + 2);
}

/** The current project's grid, figures, linework and points, and the live position. It fills its parent. */
export const ProjectMap = memo(function ProjectMap(props: ProjectMapProps): ReactElement {
  const { targetPointId, targetPeg, onPointPress } = props;
  const { id: projectId, units } = useCurrentProject();
  const georeference = useLocatedGeoreference();
  const grid = useProjectGrid(georeference);
  const pointList = usePoints(projectId).data;
  const points = pointList?.all ?? NO_POINTS;
  const staleness = useLoadedStaleness();
  const linework = useLinework(projectId, georeference, staleness);
  const figures = useFigures(projectId, georeference, staleness);
  const targetLineFeatures = useTargetLine(props.targetLine, grid);

  // Undefined until the points and the grid have loaded.
  const [initialBox, setInitialBox] = useState<BoundingBox | null>();
  if (initialBox === undefined && pointList && grid) setInitialBox(computeProjectBox(points, grid));
  const control = useViewport(initialBox ?? linework.box);
  const { viewport, setView } = control;
  const [followState, setFollowState] = useState<'off' | 'requested' | 'on'>('requested');

  const target = useMemo(() => {
    if (!targetPeg) return targetPointId ? pointList?.findById(targetPointId) : undefined;
    const { name, e, n } = targetPeg;
    return createPoint({ projectId, name, e, n, source: 'computed', createdAt: 0 });
  }, [targetPeg, targetPointId, pointList, projectId]);
  const [targetName, setTargetName] = useState(target?.name);
  if (targetName !== target?.name) {
    setTargetName(target?.name);
    // Zooms to show the next target.
    if (followState === 'on') setFollowState('requested');
  }
  const targetPosition = useMemo(() => (target ? locatePoint(target, grid) : null), [target, grid]);
  const pointFeatures = usePointFeatures(points, target, grid, viewport);
  const gridFeatures = useMemo(
    () => buildGridFeatures(viewport, grid, units),
    [viewport, grid, units],
  );

  function followPosition({ latitude, longitude }: GeographicPosition): void {
    const centre = { latitude, longitude };
    if (followState === 'requested' && initialBox !== undefined) {
      setFollowState('on');
      setView({ centre, zoom: chooseFollowZoom({ ...viewport, centre }, targetPosition) });
    } else if (followState === 'on' && computeCentreOffset(viewport, centre) > MAX_FOLLOW_OFFSET) {
      setView({ centre, zoom: viewport.zoom });
    }
  }

  function fitProject(): void {
    const box = grid && computeProjectBox(points, grid, linework.box);
    if (!box) return showToast({ message: t('There are no points on the map yet.') });
    setFollowState('off');
    setView(box);
  }

  let hint = pointFeatures.isSampled ? t('Zoom in to see every point') : null;
  if (grid?.needsCalibration) hint = t('Calibrate to see grid points');

  return (
    <MapSurface
      control={control}
      lengthUnit={units.lengthUnit}
      hint={hint}
      onGestureStart={() => setFollowState('off')}
      onPress={(position) => {
        const pointId = findPressedPointId(pointFeatures.data, viewport, position);
        if (pointId && onPointPress) onPointPress(pointId);
        // A tap pans without a drag, but a stray touch must not stop the following.
        else if (followState === 'off') setView({ centre: position, zoom: viewport.zoom });
      }}
      buttons={
        <>
          <LayerButton projectId={projectId} />
          <IconButton label={t('Fit all points')} icon={Maximize} onPress={fitProject} />
          <IconButton
            label={followState === 'off' ? t('Follow my position') : t('Following my position')}
            icon={followState === 'off' ? Locate : LocateFixed}
            variant={followState === 'off' ? 'plain' : 'secondary'}
            onPress={() => setFollowState('requested')}
          />
        </>
      }
    >
      <Overlay id="grid" data={gridFeatures.lines} />
      <Overlay id="figure" data={figures} />
      <Overlay id="linework" data={linework.data} />
      <Overlay id="targetLine" data={targetLineFeatures} />
      <Overlay id="point" data={pointFeatures.data} />
      <Overlay id="gridLabel" data={gridFeatures.labels} />
      <PositionOverlay target={targetPosition} onPosition={followPosition} />
    </MapSurface>
  );
});
