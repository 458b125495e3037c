import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { t } from '@/core/message';
import type { Bounds } from '@/domain/geometry/plane';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { PointPicker } from '@/features/points/PointPicker';
import { PointRow } from '@/features/points/PointRow';
import { DrawingView } from '@/features/sketch/DrawingView';
import type { PlottedPoint } from '@/model/point';
import type { ScreenPoint, Size } from '@/reports/drawing/drawing';
import { projectPoint, unprojectPoint, type Viewport } from '@/reports/drawing/viewport';
import { Sheet } from '@/ui/Sheet';

import { GestureSurface } from './GestureSurface';
import { LayerSheet } from './LayerSheet';
import { getControlsArea, PlanControls } from './PlanControls';
import { getSymbolsArea, PlanSymbols } from './PlanSymbols';
import { findTargets } from './scene/findTargets';
import { layoutPlan, OVERSCAN } from './scene/layoutPlan';
import type { PlanScene } from './scene/planScene';
import { createPointPick, isPick, type PlanTarget } from './scene/planTarget';
import { usePlanViewport } from './usePlanViewport';

export interface PlanSelectionProps {
  selection: readonly PlanTarget[];
  /** Segments and centrelines can be picked as well as positions. */
  canPickLines: boolean;
  onSelect: (target: PlanTarget) => void;
}

interface PlanCanvasProps extends PlanSelectionProps {
  scene: PlanScene;
  siteBounds: Bounds;
  size: Size;
}

/** Shows a drawing that was laid out for `drawn` as `live` would. It scales about its centre. */
function computeTransform(drawn: Viewport, live: Viewport, { width, height }: Size): ViewStyle {
  const centre = { x: width / 2, y: height / 2 };
  const { x, y } = projectPoint(live, unprojectPoint(drawn, centre));
  return {
    transform: [
      { translateX: x - centre.x },
      { translateY: y - centre.y },
      { scale: live.scaleX / drawn.scaleX },
    ],
  };
}

/** The plan with its gestures and buttons. A gesture moves the finished drawing until it ends. */
export function PlanCanvas({
  scene,
  siteBounds,
  size,
  selection,
  canPickLines,
  onSelect,
}: PlanCanvasProps): ReactElement {
  const format = useDisplayFormat();
  const [openSheet, setOpenSheet] = useState<'layers' | 'find' | PlottedPoint[] | null>(null);
  const [{ live, drawn }, view] = usePlanViewport(
    size,
    siteBounds,
    selection.filter(isPick).at(-1),
  );
  const layout = useMemo(() => {
    const coveredAreas = [getControlsArea(size), getSymbolsArea(size)];
    return layoutPlan(scene, { viewport: drawn, size, selection, coveredAreas, format });
  }, [scene, drawn, size, selection, format]);

  const closeSheet = (): void => setOpenSheet(null);
  const selectAt = (position: ScreenPoint): void => {
    const targets = findTargets({ ...layout, viewport: live }, position, canPickLines);
    if (targets.length === 1) onSelect(targets[0]);
    if (targets.length > 1)
      setOpenSheet(targets.filter(isPick).flatMap(({ point }) => point ?? []));
  };
  const selectPoint = (point: PlottedPoint): void => {
    closeSheet();
    onSelect(createPointPick(point));
  };
  const showPoint = ([point]: PlottedPoint[]): void => {
    view.centrePoint(point);
    if (!selection.some(({ key }) => key === point.id)) selectPoint(point);
  };

  return (
    <>
      <View aria-hidden style={[styles.drawing, computeTransform(drawn, live, size)]}>
        <DrawingView drawing={layout.drawing} background="background" />
      </View>
      <GestureSurface
        label={t(
          'Plan of {pointCount, plural, one {# point} other {# points}} and {layerCount, plural, one {# layer} other {# layers}}',
          { pointCount: scene.pointTree.points.length, layerCount: scene.layers.length },
        )}
        onMove={view.moveView}
        onMoveEnd={view.commitView}
        onTap={selectAt}
      />
      <PlanSymbols scale={live.scaleX} format={format} />
      <PlanControls
        view={view}
        siteBounds={siteBounds}
        isThinned={layout.isThinned}
        onOpenSheet={setOpenSheet}
      />
      {openSheet === 'layers' && (
        <LayerSheet scene={scene} onZoom={view.fitBounds} onClose={closeSheet} />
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
                onPress={() => selectPoint(point)}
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
