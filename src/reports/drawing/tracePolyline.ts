import { computeArc, flattenPolyline } from '@/domain/geometry/polyline';
import type { Polyline } from '@/model/geometry';

import { clipLine, clipPolygon } from './clip';
import { containsPoint, type Rectangle, type ScreenPoint } from './drawing';
import { formatCoordinates, tracePolygon } from './pathData';
import { projectPoint, type Viewport } from './viewport';

export interface TracedPolyline {
  strokeData: string;
  /** Empty for an open polyline. */
  fillData: string;
  /** The visible parts with arcs flattened, for label placement. */
  parts: ScreenPoint[][];
}

/** In drawing units. */
const FLATTENING_TOLERANCE = 0.1;
const MIN_VERTEX_SPACING = 0.75;

/** Skips vertices that are too close to the previous one to be seen. */
function traceOpenLine(points: readonly ScreenPoint[]): string {
  let previous = points[0];
  let data = `M${formatCoordinates(previous.x, previous.y)}`;
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const spacing = Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y);
    if (spacing < MIN_VERTEX_SPACING && index < points.length - 1) continue;
    data += `L${formatCoordinates(point.x, point.y)}`;
    previous = point;
  }
  return data;
}

/** Each arc is written in two halves: rounded ends fix the centre of a semicircle poorly. */
function traceWithArcs({ vertices, isClosed }: Polyline, viewport: Viewport): string {
  const points = vertices.map((vertex) => projectPoint(viewport, vertex));
  let data = `M${formatCoordinates(points[0].x, points[0].y)}`;
  for (let index = 0; index < vertices.length - (isClosed ? 0 : 1); index++) {
    const nextIndex = (index + 1) % vertices.length;
    const { bulge = 0 } = vertices[index];
    const start = points[index];
    const end = points[nextIndex];
    const sagitta = (Math.abs(bulge) * Math.hypot(end.x - start.x, end.y - start.y)) / 2;
    if (sagitta < FLATTENING_TOLERANCE) {
      data += `L${formatCoordinates(end.x, end.y)}`;
      continue;
    }
    const radius = computeArc(vertices[index], vertices[nextIndex], bulge).radius * viewport.scaleX;
    const command = `A${formatCoordinates(radius, radius)} 0 0 ${bulge < 0 ? 1 : 0} `;
    const middleX = (start.x + end.x - (end.y - start.y) * bulge) / 2;
    const middleY = (start.y + end.y + (end.x - start.x) * bulge) / 2;
    data +=
      command + formatCoordinates(middleX, middleY) + command + formatCoordinates(end.x, end.y);
  }
  return data;
}

/**
 * Converts a polyline to path data. One that leaves `area` is clipped, because renderers use
 * single precision and compute every dash of a line, visible or not.
 */
export function tracePolyline(
  polyline: Polyline,
  viewport: Viewport,
  area: Rectangle,
): TracedPolyline {
  const { vertices, isClosed } = polyline;
  if (vertices.length < 2) return { strokeData: '', fillData: '', parts: [] };
  const hasArcs = vertices.some((vertex) => vertex.bulge);
  const tolerance = FLATTENING_TOLERANCE / Math.max(viewport.scaleX, viewport.scaleY);
  const flattenedVertices = hasArcs ? flattenPolyline(polyline, tolerance) : vertices;
  const points = flattenedVertices.map((vertex) => projectPoint(viewport, vertex));
  if (isClosed && !hasArcs) points.push(points[0]);

  if (points.every((point) => containsPoint(area, point))) {
    const keepsArcs = hasArcs && viewport.scaleX === viewport.scaleY;
    const outline = keepsArcs ? traceWithArcs(polyline, viewport) : traceOpenLine(points);
    const strokeData = isClosed ? `${outline}Z` : outline;
    return { strokeData, fillData: isClosed ? strokeData : '', parts: [points] };
  }
  const parts = clipLine(points, area);
  const corners = isClosed ? clipPolygon(points, area) : [];
  return {
    strokeData: parts.map(traceOpenLine).join(''),
    fillData: corners.length > 2 ? tracePolygon(corners) : '',
    parts,
  };
}
