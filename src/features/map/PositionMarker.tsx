import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { createCirclePolyline } from '@/domain/geometry/segment';
import { useLivePosition } from '@/features/location/useLivePosition';
import { DrawingView } from '@/features/sketch/DrawingView';
import type { PlanePoint } from '@/model/geometry';
import {
  containsPoint,
  type Drawing,
  type DrawnPath,
  insetRectangle,
  mergeGraphics,
} from '@/reports/drawing/drawing';
import { traceCircle } from '@/reports/drawing/pathData';
import { tracePolyline } from '@/reports/drawing/tracePolyline';
import { projectPoint } from '@/reports/drawing/viewport';

import { followPosition, type SiteView } from './siteView';
import type { SetSiteView } from './useSiteView';

interface PositionMarkerProps {
  view: SiteView;
  setView: SetSiteView;
  target: (PlanePoint & { name: string }) | null;
  /** The grid of the map, when that is not the project's. */
  provisionalGrid?: ProjectGrid;
}

const MARKER_RADIUS = 8;

function drawPosition(
  position: PlanePoint,
  accuracy: number,
  { view: { live, size }, target }: PositionMarkerProps,
): Drawing {
  const area = { x: 0, y: 0, ...size };
  const clipArea = insetRectangle(area, -2 * MARKER_RADIUS);
  const anchor = projectPoint(live, position);
  const circle = tracePolyline(
    createCirclePolyline({ ...position, z: null }, Math.max(accuracy, 1 / live.scaleX)),
    live,
    clipArea,
  );
  const bearingLine = tracePolyline(
    { vertices: target ? [position, target] : [], isClosed: false },
    live,
    clipArea,
  );
  const paths: DrawnPath[] = [
    { data: circle.fillData, fill: 'result', fillOpacity: 0.1 },
    { data: circle.strokeData, stroke: 'result', strokeWidth: 0.75 },
    { data: bearingLine.strokeData, stroke: 'result', strokeWidth: 2, dashPattern: [4, 6] },
    {
      data: containsPoint(clipArea, anchor) ? traceCircle(anchor, MARKER_RADIUS) : '',
      fill: 'result',
      stroke: 'background',
      strokeWidth: 3,
    },
  ];
  return { ...area, ...mergeGraphics({ paths }) };
}

/** The live marker: the only part of the map that subscribes to each fix. */
export function PositionMarker(props: PositionMarkerProps): ReactElement | null {
  const { view, setView, target, provisionalGrid } = props;
  const livePosition = useLivePosition();
  const position = useMemo(
    () =>
      livePosition &&
      (provisionalGrid ? provisionalGrid.convertToGrid(livePosition.fix) : livePosition.point),
    [livePosition, provisionalGrid],
  );
  const targetName = target?.name;

  // Zooms to show the next target.
  useEffect(() => {
    if (targetName)
      setView((current) =>
        current.mode === 'follow' ? { ...current, mode: 'followRequested' } : current,
      );
  }, [targetName, setView]);

  const needsMove = Boolean(position && followPosition(view, position, target) !== view);
  useEffect(() => {
    if (position && needsMove) setView((current) => followPosition(current, position, target));
  }, [position, needsMove, target, setView]);

  if (!livePosition || !position) return null;
  const accuracy = livePosition.accuracy.horizontal ?? livePosition.fix.horizontalAccuracy ?? 0;
  return (
    <View aria-hidden testID="map-position" style={styles.marker}>
      <DrawingView drawing={drawPosition(position, accuracy, props)} background="background" />
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'none' } });
