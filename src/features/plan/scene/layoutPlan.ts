import type { PlanePoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';
import {
  containsPoint,
  type Drawing,
  type DrawnPath,
  insetRectangle,
  mergeGraphics,
  type Rectangle,
  type Size,
} from '@/reports/drawing/drawing';
import { drawLabels, type LabelRequest } from '@/reports/drawing/drawLabels';
import { type DrawingContext, drawShapes } from '@/reports/drawing/drawShapes';
import { createBox, OccupancyGrid } from '@/reports/drawing/occupancyGrid';
import { traceRectangle } from '@/reports/drawing/pathData';
import { projectPoint, unprojectRectangle, type Viewport } from '@/reports/drawing/viewport';

import { drawGrid } from './drawGrid';
import { drawPoints } from './drawPoints';
import { drawSelection } from './drawSelection';
import type { PlanItem } from './planLayer';
import { isShown, type PlanScene, selectItems } from './planScene';
import type { PlanTarget } from './planTarget';
import { samplePoints } from './pointTree';

interface PlanLayoutOptions {
  viewport: Viewport;
  size: Size;
  selection: readonly PlanTarget[];
  /** Covered by controls, so no label goes there. */
  coveredAreas: readonly Rectangle[];
  format: DisplayFormat;
}

export interface PlanLayout {
  /** Extends `OVERSCAN` beyond each edge of the view. */
  drawing: Drawing;
  viewport: Viewport;
  /** What is drawn, and can therefore be picked. */
  points: PlottedPoint[];
  items: PlanItem[];
  /** Some points or lines in view are not drawn at this scale. */
  isThinned: boolean;
}

/** In dp. A drag moves the finished drawing, and this margin fills the edge that it uncovers. */
export const OVERSCAN = 96;

const MAX_POINT_COUNT = 2000;
/** More points leave no room between them for a contour label, which then covers some of them. */
const MAX_SPARSE_POINT_COUNT = 120;
/** This many contour labels are placed before the point names, which would leave them no room. */
const PRIORITY_CONTOUR_COUNT = 6;
const MAX_VERTEX_HANDLE_COUNT = 150;

/** Drops a figure's marker where a project point, or another figure's marker, is already drawn. */
function removeCoveredMarkers(items: PlanItem[], points: PlanePoint[], scale: number): PlanItem[] {
  if (!items.some(({ shape }) => shape.type === 'marker')) return items;
  const getKey = ({ e, n }: PlanePoint): string =>
    `${Math.round(e * scale)} ${Math.round(n * scale)}`;
  const usedKeys = new Set(points.map(getKey));
  return items.filter(({ shape }) => {
    if (shape.type !== 'marker') return true;
    const isFree = !usedKeys.has(getKey(shape));
    usedKeys.add(getKey(shape));
    return isFree;
  });
}

/** Squares on the vertices of linework, once there are few enough in view to aim at. */
function drawVertexHandles(items: PlanItem[], { viewport, area }: DrawingContext): DrawnPath[] {
  const handles: string[] = [];
  for (const { shape, source } of items) {
    if (source?.type !== 'line' || shape.type !== 'path') continue;
    for (const vertex of shape.vertices) {
      const centre = projectPoint(viewport, vertex);
      if (!containsPoint(area, centre)) continue;
      handles.push(traceRectangle(insetRectangle({ ...centre, width: 0, height: 0 }, -2.25)));
      if (handles.length > MAX_VERTEX_HANDLE_COUNT) return [];
    }
  }
  return [{ data: handles.join(''), stroke: 'known', strokeWidth: 1, fill: 'background' }];
}

export function layoutPlan(scene: PlanScene, options: PlanLayoutOptions): PlanLayout {
  const { viewport, size, selection, coveredAreas, format } = options;
  const view = { x: 0, y: 0, ...size };
  const area = insetRectangle(view, -OVERSCAN);
  const bounds = unprojectRectangle(viewport, area);
  const grid = new OccupancyGrid(insetRectangle(view, 2));
  for (const coveredArea of coveredAreas) grid.reserveBox(createBox(coveredArea));
  const context = { viewport, area, grid, format };
  const gridGraphics = isShown(scene, 'grid') ? [drawGrid(context, view)] : [];

  const sample = isShown(scene, 'points')
    ? samplePoints(scene.pointTree, bounds, MAX_POINT_COUNT)
    : { singles: [], representatives: [] };
  const points = sample.singles.concat(sample.representatives);
  const inView = selectItems(scene, bounds, viewport.scaleX);
  const items = removeCoveredMarkers(inView.items, points, viewport.scaleX);

  const figures = drawShapes(
    items.map(({ shape }) => shape),
    context,
  );
  const selected = drawSelection(selection, context);
  const isAbovePoints = ({ target }: LabelRequest): boolean =>
    target.type === 'contour' && points.length > MAX_SPARSE_POINT_COUNT;
  const topLabels = drawLabels(figures.labels.filter(isAbovePoints), grid);
  const figureLabels = figures.labels.filter((label) => !isAbovePoints(label));
  const priorityLabels = figureLabels
    .filter(({ target }) => target.type === 'contour')
    .slice(0, PRIORITY_CONTOUR_COUNT);
  const otherLabels = figureLabels.filter((label) => !priorityLabels.includes(label));
  const dots = drawPoints(sample, new Set(selection.map(({ key }) => key)), scene, context);
  const graphics = mergeGraphics(
    { paths: gridGraphics.map(({ lines }) => lines) },
    {
      paths: [...figures.linePaths, ...selected.linePaths, ...drawVertexHandles(items, context)],
    },
    drawLabels([...selected.labels, ...priorityLabels, ...dots.labels, ...otherLabels], grid),
    { paths: [...figures.markerPaths, dots.path] },
    topLabels,
    { paths: selected.markerPaths },
    ...gridGraphics.map(({ labels }) => labels),
  );
  const isThinned = inView.isThinned || sample.representatives.length > 0;
  return { drawing: { ...area, ...graphics }, viewport, points, items, isThinned };
}
