import { type Bounds, EMPTY_BOUNDS } from '@/domain/geometry/plane';
import { createBox, OccupancyGrid } from '@/domain/labels/occupancyGrid';
import type { Sketch } from '@/model/sketch';
import type { DisplayFormat } from '@/quantities/units';

import { type FrameLayout, layoutChartFrame } from './chartFrame';
import { type Drawing, insetRectangle, mergeGraphics } from './drawing';
import { drawLabels } from './drawLabels';
import { drawShapes } from './drawShapes';
import { drawLegend } from './legend';
import { drawNorthArrow, drawScaleBar } from './mapSymbols';
import { computeFigureBounds, fitViewport, type Viewport, zoomViewport } from './viewport';

export interface SketchLayoutOptions {
  width: number;
  /** Limits the figure; a legend adds to it. A wide, flat figure takes less. */
  maxHeight: number;
  format: DisplayFormat;
  /** Reduces the largest scale that fits, in drawing units per metre, to a preferred one. */
  chooseScale?: (maxScale: number) => number;
}

export interface SketchLayout extends Drawing {
  viewport: Viewport;
  omittedLabelCount: number;
}

/** Room for labels around the figure, and below it for the scale bar and north arrow. */
const FIGURE_MARGIN = { top: 36, side: 40, bottom: 58 };
const EDGE_MARGIN = 18;
const MIN_FIGURE_HEIGHT = 70;
const CHART_HEIGHT = 270;

function layoutScaledFrame(
  hasNorthArrow: boolean,
  bounds: Bounds,
  { width, maxHeight, format, chooseScale }: SketchLayoutOptions,
): FrameLayout {
  const { top, side, bottom } = FIGURE_MARGIN;
  const maxArea = { x: side, y: top, width: width - 2 * side, height: maxHeight - top - bottom };
  const maxScale = fitViewport(bounds, maxArea).scaleX;
  const scale = chooseScale?.(maxScale) ?? maxScale;
  const figureHeight = Math.max(Math.round((bounds.maxN - bounds.minN) * scale), MIN_FIGURE_HEIGHT);
  const fittedViewport = fitViewport(bounds, { ...maxArea, height: figureHeight });
  const centre = { x: width / 2, y: top + figureHeight / 2 };
  const height = top + figureHeight + bottom;
  const baseline = height - EDGE_MARGIN;
  const symbols = [drawScaleBar({ x: EDGE_MARGIN, y: baseline }, scale, format)];
  if (hasNorthArrow) symbols.push(drawNorthArrow({ x: width - EDGE_MARGIN - 6, y: baseline }));
  return {
    height,
    viewport: zoomViewport(fittedViewport, scale / fittedViewport.scaleX, centre),
    area: insetRectangle({ x: 0, y: 0, width, height }, 6),
    graphics: mergeGraphics(...symbols),
    reservedAreas: symbols.map(({ extent }) => extent),
  };
}

/** Fits a sketch to a width, with its labels, legend, and scale bar or axes. */
export function layoutSketch(sketch: Sketch, options: SketchLayoutOptions): SketchLayout {
  const { width, maxHeight, format } = options;
  const bounds = computeFigureBounds(sketch.shapes) ?? EMPTY_BOUNDS;
  const chartSize = { width, height: Math.min(maxHeight, CHART_HEIGHT) };
  const { height, viewport, area, graphics, reservedAreas } =
    sketch.frame.type === 'chart'
      ? layoutChartFrame(sketch.frame, bounds, chartSize, format)
      : layoutScaledFrame(sketch.frame.type === 'project', bounds, options);
  const grid = new OccupancyGrid(area);
  for (const reservedArea of reservedAreas) grid.reserveBox(createBox(reservedArea));
  const shapes = drawShapes(sketch.shapes, { viewport, area, grid, format });
  const labels = drawLabels(shapes.labels, grid);
  const legendOrigin = { x: EDGE_MARGIN, y: height - 6 };
  const legend = drawLegend(sketch, legendOrigin, width - 2 * EDGE_MARGIN, format);
  return {
    x: 0,
    y: 0,
    width,
    height: legend.height > 0 ? height + legend.height + 6 : height,
    viewport,
    omittedLabelCount: labels.omittedLabels.length,
    ...mergeGraphics(
      graphics,
      { paths: shapes.linePaths },
      labels,
      { paths: shapes.markerPaths },
      legend,
    ),
  };
}
