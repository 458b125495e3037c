import { computePolylineBounds, mergeAllBounds } from '@/domain/geometry/bounds';
import { type Bounds, computeBounds, EMPTY_BOUNDS } from '@/domain/geometry/plane';
import { createBox, listCorners } from '@/domain/labels/occupancyGrid';
import { type PlanePoint } from '@/model/geometry';
import type { Shape } from '@/model/sketch';

import type { Rectangle, ScreenPoint } from './drawing';

/** Maps base units to drawing units. */
export interface Viewport {
  /** The position that is drawn at x = 0, y = 0. */
  origin: PlanePoint;
  /** Drawing units for each base unit. The two are equal except in a chart. */
  scaleX: number;
  scaleY: number;
  /** The bearing that points up the drawing, in degrees. Without it, north does. */
  orientation?: { bearing: number; sin: number; cos: number };
}

/** The extent, in metres, that is shown around a figure of no size. */
const DEFAULT_EXTENT = 20;
const MIN_EXTENT = 1e-6;

export function projectPoint(
  { origin, scaleX, scaleY, orientation }: Viewport,
  point: PlanePoint,
): ScreenPoint {
  const x = (point.e - origin.e) * scaleX;
  const y = (origin.n - point.n) * scaleY;
  if (!orientation) return { x, y };
  const { sin, cos } = orientation;
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

export function unprojectPoint(
  { origin, scaleX, scaleY, orientation }: Viewport,
  { x, y }: ScreenPoint,
): PlanePoint {
  const { sin = 0, cos = 1 } = orientation ?? {};
  return { e: origin.e + (x * cos - y * sin) / scaleX, n: origin.n - (x * sin + y * cos) / scaleY };
}

export function unprojectRectangle(viewport: Viewport, rectangle: Rectangle): Bounds {
  const corners = listCorners(createBox(rectangle)).map((corner) =>
    unprojectPoint(viewport, corner),
  );
  return computeBounds(corners) ?? EMPTY_BOUNDS;
}

/** Centres `bounds` in `area` at the largest uniform scale that fits. */
export function fitViewport({ minE, minN, maxE, maxN }: Bounds, area: Rectangle): Viewport {
  const width = Math.max(area.width, 1);
  const height = Math.max(area.height, 1);
  const scale =
    Math.max(maxE - minE, maxN - minN) < MIN_EXTENT
      ? Math.min(width, height) / DEFAULT_EXTENT
      : Math.min(width / (maxE - minE), height / (maxN - minN));
  const origin = {
    e: (minE + maxE) / 2 - (area.x + width / 2) / scale,
    n: (minN + maxN) / 2 + (area.y + height / 2) / scale,
  };
  return { origin, scaleX: scale, scaleY: scale };
}

/** Moves the drawing by `x` and `y`. */
export function panViewport(viewport: Viewport, { x, y }: ScreenPoint): Viewport {
  return { ...viewport, origin: unprojectPoint(viewport, { x: -x, y: -y }) };
}

/** Magnifies by `factor`, keeping the position under `focus` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, focus: ScreenPoint): Viewport {
  const origin = unprojectPoint(viewport, focus);
  const scaleX = viewport.scaleX * factor;
  const scaleY = viewport.scaleY * factor;
  return panViewport({ ...viewport, origin, scaleX, scaleY }, focus);
}

/** Includes the bulge of arcs. Returns null for a path with no vertices. */
export function computeShapeBounds(shape: Shape): Bounds | null {
  if (shape.type !== 'path') return computeBounds([shape]);
  return computePolylineBounds(shape);
}

export function computeFigureBounds(shapes: readonly Shape[]): Bounds | null {
  return mergeAllBounds(shapes.map(computeShapeBounds));
}
