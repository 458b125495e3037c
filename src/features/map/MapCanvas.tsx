import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { createPointPick, type MapPick } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { EMPTY_BOUNDS } from '@/domain/geometry/plane';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { PointPicker } from '@/features/points/PointPicker';
import { PointRow } from '@/features/points/PointRow';
import { DrawingView } from '@/features/sketch/DrawingView';
import { isPlotted, type PlottedPoint } from '@/model/point';
import { type ScreenPoint, type Size } from '@/reports/drawing/drawing';
import { projectPoint, unprojectPoint, type Viewport } from '@/reports/drawing/viewport';
import { Badge } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { BaseMap } from './baseMap/BaseMap';
import { DepthLegend, findDepthBands } from './DepthLegend';
import { GestureSurface } from './GestureSurface';
import { LayerSheet } from './layers/LayerSheet';
import { getControlsArea, MapControls } from './MapControls';
import { getSymbolsArea, MapSymbols } from './MapSymbols';
import { findPicks } from './scene/findPicks';
import type { MapHighlight } from './scene/highlight';
import { layoutMap } from './scene/layoutMap';
import { computeSiteBounds, listVisibleNames, OVERSCAN } from './scene/mapScene';
import { centreView, commitView, fitView, moveView, type SiteView } from './siteView';
import { useMapPoints, useMapScene } from './useMapScene';
import { useProjectView } from './useProjectView';
import { type SetSiteView, useSiteView, type ViewStart } from './useSiteView';

export interface SiteMapProps {
  start: ViewStart;
  /** Places the base map. Null while it loads. */
  grid: ProjectGrid | null;
  /** `grid` is not the project's, so only observed points are drawn, and no grid lines. */
  isGridProvisional?: boolean;
  /** It must keep its identity until it changes. */
  highlight: MapHighlight;
  /** A few words on what the map cannot show. */
  hint?: string | null;
  /** Drawn over the map and under its controls. */
  renderOverlay?: (view: SiteView, setView: SetSiteView) => ReactNode;
  onPick: (pick: MapPick) => void;
}

interface MapCanvasProps extends SiteMapProps {
  geometry: ProjectGeometry;
  size: Size;
  /** `geometry` is not the project's, so its points and layer settings do not apply. */
  isOffSite: boolean;
}

/** Shows a drawing that was laid out for `drawn` as `live` would. It scales about its centre. */
function computeTransform(
  drawnViewport: Viewport,
  live: Viewport,
  { width, height }: Size,
): ViewStyle {
  const centre = { x: width / 2, y: height / 2 };
  const { x, y } = projectPoint(live, unprojectPoint(drawnViewport, centre));
  return {
    transform: [
      { translateX: x - centre.x },
      { translateY: y - centre.y },
      { scale: live.scaleX / drawnViewport.scaleX },
    ],
  };
}

/** The map with its gestures and buttons. A gesture moves the finished drawing until it ends. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { geometry, start, grid, isGridProvisional, highlight, onPick } = props;
  const format = useDisplayFormat();
  const [{ layerOverrides, disabledSnaps }] = useProjectView();
  const [openSheet, setOpenSheet] = useState<'layers' | 'find' | PlottedPoint[] | null>(null);
  const mapPoints = useMapPoints(geometry.points.all);
  const siteBounds = useMemo(
    () => computeSiteBounds(geometry, mapPoints.bounds),
    [geometry, mapPoints],
  );
  const subject = highlight.marks.at(-1);
  const [view, setView] = useSiteView(start, props.size, siteBounds ?? EMPTY_BOUNDS, subject);
  const { live, size } = view;
  const scene = useMapScene(geometry, mapPoints, view);
  const parts = scene?.parts ?? [];
  const canFollow = start.followsPosition === true;
  const isLocated = siteBounds !== null || view.mode === 'follow' || view.mode === 'free';

  const layout = useMemo(() => {
    if (!scene || !isLocated) return null;
    const visibleNames = listVisibleNames(layerOverrides);
    if (isGridProvisional) visibleNames.delete('grid');
    const coveredAreas = [getControlsArea(scene.size, canFollow), getSymbolsArea(scene.size)];
    return layoutMap({ ...scene, visibleNames }, { highlight, coveredAreas, format });
  }, [scene, layerOverrides, highlight, format, canFollow, isLocated, isGridProvisional]);
  const depthBands = findDepthBands(parts, view.drawn.scaleX);

  const closeSheet = (): void => setOpenSheet(null);
  const selectPick = (pick: MapPick): void => {
    closeSheet();
    // The panel that a selection opens must not refit the map.
    setView((current) => (current.mode === 'fit' ? { ...current, mode: 'free' } : current));
    onPick(pick);
  };
  const selectAt = (tap: ScreenPoint): void => {
    const position = unprojectPoint(live, tap);
    const picks = findPicks(layout?.points ?? [], parts, {
      position,
      scale: live.scaleX,
      disabledSnaps,
    });
    if (picks.length === 1) selectPick(picks[0]);
    if (picks.length > 1) setOpenSheet(picks.flatMap(({ point }) => point ?? []));
  };
  const showPoint = ([{ id }]: PlottedPoint[]): void => {
    const point = geometry.points.findById(id);
    if (!point || !isPlotted(point)) return;
    setView((current) => centreView(current, point));
    if (!highlight.marks.some(({ key }) => key === point.id)) selectPick(createPointPick(point));
  };

  return (
    <>
      <BaseMap grid={grid} view={isLocated ? view : null} />
      {scene && layout && (
        <View
          aria-hidden
          testID="map-drawing"
          style={[styles.drawing, computeTransform(scene.viewport, live, scene.size)]}
        >
          <DrawingView drawing={layout.drawing} background="background" />
        </View>
      )}
      {props.renderOverlay?.(view, setView)}
      <GestureSurface
        label={t(
          'Map of {pointCount, plural, one {# point} other {# points}} and {figureCount, plural, one {# figure} other {# figures}}',
          {
            pointCount: geometry.points.all.length,
            figureCount: geometry.figures.length,
          },
        )}
        onMove={(shift, factor, focus) =>
          setView((current) => moveView(current, shift, factor, focus))
        }
        onMoveEnd={() => setView(commitView)}
        onTap={selectAt}
      />
      {isLocated && <MapSymbols scale={live.scaleX} format={format} />}
      <MapControls
        mode={view.mode}
        setView={setView}
        siteBounds={siteBounds}
        subject={subject}
        canFollow={canFollow}
        onOpenSheet={props.isOffSite ? undefined : setOpenSheet}
      >
        {depthBands && !canFollow && (
          <DepthLegend bands={depthBands} maxWidth={size.width} format={format} />
        )}
        {props.hint ? <Badge status="info" label={props.hint} /> : null}
        {layout?.hasStaleValues && <Badge status="warning" label={t('Stale values are amber')} />}
        {(layout?.isThinned || scene?.isThinned) && (
          <Badge status="info" label={t('Zoom in to see everything')} />
        )}
      </MapControls>
      {openSheet === 'layers' && (
        <LayerSheet
          geometry={geometry}
          pointBounds={mapPoints.bounds}
          onZoom={(bounds) => setView((current) => fitView(bounds, current.size))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'find' && (
        <PointPicker
          title={t('Find a point')}
          mode="single"
          onPick={showPoint}
          onClose={closeSheet}
        />
      )}
      {Array.isArray(openSheet) && (
        <Sheet title={t('Which point?')} onClose={closeSheet}>
          <View>
            {openSheet.map((point) => (
              <PointRow
                key={point.id}
                point={point}
                format={format}
                onPress={() => selectPick(createPointPick(point))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    left: -OVERSCAN,
    top: -OVERSCAN,
    pointerEvents: 'none',
    // Gives the drawing its own layer in the browser, so that moving it does not repaint it.
    backfaceVisibility: 'hidden',
  },
});
