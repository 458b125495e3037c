import { computePolylineBounds, intersectsBounds } from '@/domain/geometry/bounds';
import { computeExtent } from '@/domain/geometry/plane';
import { createCirclePolyline } from '@/domain/geometry/segment';
import {
  type Bounds,
  type Geometry,
  type GeometryLine,
  type Layered,
  type LineKind,
  type Polyline,
} from '@/model/geometry';

import type { ScreenPoint } from '../drawing/drawing';
import type { DrawingContext } from '../drawing/drawShapes';
import { traceDot } from '../drawing/pathData';
import { type TracedPolyline, tracePolyline } from '../drawing/tracePolyline';
import { projectPoint, unprojectRectangle, type Viewport } from '../drawing/viewport';

export interface LineItem {
  line: GeometryLine;
  /** In `Geometry.lines`, after which the circles follow. */
  index: number;
  bounds: Bounds;
}

export interface TracedGroup {
  viewport: Viewport;
  strokeData: string;
  /** The visible parts of each line, for placing labels. */
  lines: { name: string | undefined; parts: ScreenPoint[][] }[];
}

/** The lines of one geometry that share a style. */
export interface LineGroup extends Layered {
  kind: LineKind;
  items: LineItem[];
  lastTrace?: TracedGroup;
}

/** In dp. A smaller line is drawn as a dot. */
const MIN_LINE_SIZE = 1.5;
/** In dp. A shorter line can neither carry a label nor obscure one. */
const MIN_LABELLED_LINE_SIZE = 16;

const groupsByLines = new WeakMap<readonly GeometryLine[], LineGroup[]>();

export function listLineGroups({ lines, circles = [] }: Geometry): LineGroup[] {
  const cachedGroups = groupsByLines.get(lines);
  if (cachedGroups) return cachedGroups;
  const circleLines = circles.map(({ radius, layer, color, ...centre }): GeometryLine => {
    return { kind: 'feature', layer, color, ...createCirclePolyline(centre, radius) };
  });
  const groups = new Map<string, LineGroup>();
  lines.concat(circleLines).forEach((line, index) => {
    const { kind, layer, color } = line;
    const key = `${kind} ${color} ${layer}`;
    const group = groups.get(key) ?? { kind, layer, color, items: [] };
    groups.set(key, group);
    const bounds = computePolylineBounds(line);
    if (bounds) group.items.push({ line, index, bounds });
  });
  groupsByLines.set(lines, [...groups.values()]);
  return [...groups.values()];
}

export type TraceFrame = Pick<DrawingContext, 'viewport' | 'area'>;

const lastTraces = new WeakMap<Polyline['vertices'], TracedPolyline & { viewport: Viewport }>();

/** Like `traceGroup`, for a contour or the edge of a surface. */
export function traceOnce(polyline: Polyline, { viewport, area }: TraceFrame): TracedPolyline {
  const lastTrace = lastTraces.get(polyline.vertices);
  if (lastTrace?.viewport === viewport) return lastTrace;
  const trace = { ...tracePolyline(polyline, viewport, area), viewport };
  lastTraces.set(polyline.vertices, trace);
  return trace;
}

/** Traces once for each viewport, so a new point or selection redraws no line. */
export function traceGroup(group: LineGroup, { viewport, area }: TraceFrame): TracedGroup {
  if (group.lastTrace?.viewport === viewport) return group.lastTrace;
  const view = unprojectRectangle(viewport, area);
  const trace: TracedGroup = { viewport, strokeData: '', lines: [] };
  for (const { line, bounds } of group.items) {
    if (!intersectsBounds(bounds, view)) continue;
    const size = computeExtent(bounds) * viewport.scaleX;
    if (size < MIN_LINE_SIZE) {
      trace.strokeData += traceDot(projectPoint(viewport, line.vertices[0]));
      continue;
    }
    const { strokeData, parts } = tracePolyline(line, viewport, area);
    trace.strokeData += strokeData;
    if (size >= MIN_LABELLED_LINE_SIZE && parts.length > 0)
      trace.lines.push({ name: line.name, parts });
  }
  return (group.lastTrace = trace);
}
