import { createBox, OccupancyGrid } from '@/domain/labels/occupancyGrid';
import type { PlottedPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';
import {
  type Drawing,
  insetRectangle,
  mergeGraphics,
  type Rectangle,
} from '@/reports/drawing/drawing';
import { drawLabels } from '@/reports/drawing/drawLabels';

import { drawGrid } from './drawGrid';
import { drawMapFigures } from './drawMapFigures';
import { drawPoints } from './drawPoints';
import { drawHighlight, type MapHighlight } from './highlight';
import type { LayeredScene } from './mapScene';

interface MapLayoutOptions {
  highlight: MapHighlight;
  /** Covered by controls, so no label goes there. */
  coveredAreas: readonly Rectangle[];
  format: DisplayFormat;
}

export interface MapLayout {
  /** Extends `OVERSCAN` beyond each edge of the view. */
  drawing: Drawing;
  /** The points that are drawn, and can therefore be picked. */
  points: PlottedPoint[];
  /** Some points in view are not drawn at this scale. */
  isThinned: boolean;
  hasStaleValues: boolean;
}

/** More points leave no room between them for a contour label, which then covers some of them. */
const MAX_SPARSE_POINT_COUNT = 120;
/** This many contour labels are placed before the point names, which would leave them no room. */
const PRIORITY_CONTOUR_COUNT = 6;

export function layoutMap(scene: LayeredScene, options: MapLayoutOptions): MapLayout {
  const { viewport, size, area } = scene;
  const { highlight, coveredAreas, format } = options;
  const view = { x: 0, y: 0, ...size };
  const grid = new OccupancyGrid(insetRectangle(view, 2));
  for (const coveredArea of coveredAreas) grid.reserveBox(createBox(coveredArea));
  const context = { viewport, area, grid, format };

  const { points, samples } = scene.visibleNames.has('points')
    ? scene.selection
    : { points: [], samples: [] };
  const drawnPoints = [...points, ...samples];
  const figures = drawMapFigures(scene, context);
  const highlightGraphics = drawHighlight(highlight, context);

  const contourLabels = figures.labels.filter(({ target }) => target.type === 'contour');
  const topLabels = drawLabels(
    drawnPoints.length > MAX_SPARSE_POINT_COUNT ? contourLabels.splice(0) : [],
    grid,
  );
  const dots = drawPoints(
    { points, samples },
    new Set(highlight.marks.map(({ key }) => key)),
    scene,
    context,
  );
  const selectedLabels = drawLabels(highlightGraphics.labels, grid);
  // After every symbol has reserved its space, so that no grid label covers one.
  const gridGraphics = scene.visibleNames.has('grid') ? [drawGrid(context, view)] : [];
  const labels = drawLabels(
    [
      ...contourLabels.slice(0, PRIORITY_CONTOUR_COUNT),
      ...dots.labels,
      ...figures.labels.filter(({ target }) => target.type !== 'contour'),
      ...contourLabels.slice(PRIORITY_CONTOUR_COUNT),
    ],
    grid,
  );

  const graphics = mergeGraphics(
    { paths: gridGraphics.map(({ lines }) => lines) },
    { paths: [...figures.linePaths, ...highlightGraphics.linePaths], texts: figures.texts },
    ...gridGraphics.map((gridGraphic) => gridGraphic.labels),
    labels,
    selectedLabels,
    { paths: [...figures.markerPaths, ...dots.paths] },
    topLabels,
    { paths: highlightGraphics.markerPaths },
  );
  return {
    drawing: { ...area, ...graphics },
    points: drawnPoints,
    isThinned: samples.length > 0,
    hasStaleValues: figures.hasStaleFigure || dots.paths.some(({ stroke }) => stroke === 'stale'),
  };
}
