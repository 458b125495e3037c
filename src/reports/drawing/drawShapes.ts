import type { OccupancyGrid } from '@/domain/labels/occupancyGrid';
import type { LabelTarget } from '@/domain/labels/placeLabel';
import { isContourRole, type Shape, type ShapeRole } from '@/model/sketch';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import {
  containsPoint,
  type DrawnPath,
  insetRectangle,
  type PathStyle,
  type Rectangle,
} from './drawing';
import type { LabelRequest } from './drawLabels';
import { traceMarker } from './pathData';
import {
  getLabelStyle,
  getShadeStyle,
  LINE_STYLES,
  MARKER_STYLES,
  ROLE_PAINT_ORDER,
} from './styles';
import { tracePolyline } from './tracePolyline';
import { projectPoint, type Viewport } from './viewport';

export interface DrawingContext {
  viewport: Viewport;
  /** Shapes are clipped to this. */
  area: Rectangle;
  /** Receives the lines and markers that labels must avoid. */
  grid: OccupancyGrid;
  format: DisplayFormat;
}

export interface DrawnShapes {
  /** Shades, then lines. */
  linePaths: DrawnPath[];
  markerPaths: DrawnPath[];
  /** For `drawLabels`, in the order of their shapes. */
  labels: LabelRequest[];
}

type DataByRole = Partial<Record<ShapeRole, string>>;

/** Keeps the round caps of clipped lines out of view. */
const CLIP_MARGIN = 4;
/** One cell of the occupancy grid, so that a marker never blocks its own label. */
const LABEL_GAP = 3.1;

function getMarkerRadius(markerCount: number): number {
  if (markerCount > 150) return 1.75;
  return markerCount > 40 ? 2.75 : 3.75;
}

function listRolePaths(data: DataByRole, styles: Record<ShapeRole, PathStyle>): DrawnPath[] {
  return ROLE_PAINT_ORDER.flatMap((role) =>
    data[role] ? [{ ...styles[role], data: data[role] }] : [],
  );
}

/** Merges the shapes of each style into one path, so that the node count is bounded. */
export function drawShapes(
  shapes: readonly Shape[],
  context: DrawingContext,
  tracePath = tracePolyline,
): DrawnShapes {
  const { viewport, grid, format } = context;
  const clipArea = insetRectangle(context.area, -CLIP_MARGIN);
  const markerRadius = getMarkerRadius(shapes.filter(({ type }) => type === 'marker').length);
  const shades = new Map<string, DrawnPath>();
  const lineData: DataByRole = {};
  const markerData: DataByRole = {};
  const labels: LabelRequest[] = [];

  const drawShape = (shape: Shape): LabelTarget | null => {
    const { role } = shape;
    if (shape.type === 'path') {
      const { strokeData, fillData, parts } = tracePath(shape, viewport, clipArea);
      if (shape.shade && fillData !== '') {
        const style = getShadeStyle(role, shape.shade);
        const key = `${role} ${style.fillOpacity}`;
        const path = shades.get(key);
        if (path) path.data += fillData;
        else shades.set(key, { ...style, data: fillData });
      }
      if (!shape.isBorderless) {
        lineData[role] = (lineData[role] ?? '') + strokeData;
        for (const part of parts) grid.addLine(part);
      }
      return parts.length > 0 ? { type: isContourRole(role) ? 'contour' : 'line', parts } : null;
    }
    const anchor = projectPoint(viewport, shape);
    if (!containsPoint(clipArea, anchor)) return null;
    if (shape.type === 'label') return { type: 'position', anchor };
    markerData[role] = (markerData[role] ?? '') + traceMarker(role, anchor, markerRadius);
    const extent = markerRadius * 1.35;
    grid.reserveSquare(anchor, extent);
    return { type: 'marker', anchor, clearance: extent + LABEL_GAP };
  };

  for (const shape of shapes) {
    const target = drawShape(shape);
    if (!target || !shape.label) continue;
    const style = getLabelStyle(shape.role, shape.type === 'marker');
    labels.push({ text: formatRichText(shape.label, format), style, target });
  }
  return {
    linePaths: [...shades.values(), ...listRolePaths(lineData, LINE_STYLES)],
    markerPaths: listRolePaths(markerData, MARKER_STYLES),
    labels,
  };
}
