import { formatLabel } from '@/core/message';
import type { Bounds } from '@/domain/geometry/plane';
import type { SketchAxis, SketchFrame } from '@/model/sketch';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import type { Graphics, Rectangle, Size } from './drawing';
import { traceLine } from './pathData';
import { ANNOTATION_TEXT } from './styles';
import { drawLines, measureLine, measureLines } from './text';
import { listTicks, type Tick } from './ticks';
import { projectPoint, type Viewport } from './viewport';

/** Where a figure is drawn, and what surrounds it. */
export interface FrameLayout {
  height: number;
  viewport: Viewport;
  /** Shapes and labels stay inside this. */
  area: Rectangle;
  graphics: Graphics;
  reservedAreas: Rectangle[];
}

type ChartFrame = Extract<SketchFrame, { type: 'chart' }>;

const MARGIN = { top: 34, right: 22, bottom: 46, left: 16 };
const MIN_TICK_SPACING = 30;
const TICK_GAP = 7;
const { fontSize } = ANNOTATION_TEXT;

function padRange(min: number, max: number, fraction: number): { min: number; max: number } {
  const padding = max - min > 1e-9 ? (max - min) * fraction : 1;
  return { min: min - padding, max: max + padding };
}

function formatAxisTitle({ label, kind }: SketchAxis, units: Units): string {
  const { symbol } = getDisplayUnit(kind, units);
  return symbol === '' ? formatLabel(label) : `${formatLabel(label)} (${symbol})`;
}

function measureTicks(ticks: Tick[]): number {
  return measureLines(
    ticks.map(({ label }) => label),
    fontSize,
  ).width;
}

/** Lays out axes with independent scales around `bounds`. */
export function layoutChartFrame(
  { horizontalAxis, verticalAxis }: ChartFrame,
  bounds: Bounds,
  { width, height }: Size,
  units: Units,
): FrameLayout {
  const bottom = height - MARGIN.bottom;
  const right = width - MARGIN.right;
  const rangeY = padRange(bounds.minN, bounds.maxN, 0.14);
  const scaleY = (bottom - MARGIN.top) / (rangeY.max - rangeY.min);
  const ticksY = listTicks(
    { ...rangeY, minStep: MIN_TICK_SPACING / scaleY },
    verticalAxis.kind,
    units,
  );

  const left = MARGIN.left + measureTicks(ticksY) + TICK_GAP;
  const rangeX = padRange(bounds.minE, bounds.maxE, 0.04);
  const scaleX = Math.max(right - left, 1) / (rangeX.max - rangeX.min);
  const listTicksX = (spacing: number): Tick[] =>
    listTicks({ ...rangeX, minStep: spacing / scaleX }, horizontalAxis.kind, units);
  const labelSpacing = measureTicks(listTicksX(MIN_TICK_SPACING)) + 2 * TICK_GAP;
  const ticksX = listTicksX(Math.max(MIN_TICK_SPACING, labelSpacing));

  const viewport = {
    origin: { e: rangeX.min - left / scaleX, n: rangeY.max + MARGIN.top / scaleY },
    scaleX,
    scaleY,
  };
  const getX = (e: number): number => projectPoint(viewport, { e, n: 0 }).x;
  const getY = (n: number): number => projectPoint(viewport, { e: 0, n }).y;
  const traceHorizontal = (y: number): string => traceLine(left, y, right, y);
  const traceVertical = (x: number): string => traceLine(x, MARGIN.top, x, bottom);
  const gridData = [
    ...ticksX.map(({ value }) => traceVertical(getX(value))),
    ...ticksY.map(({ value }) => traceHorizontal(getY(value))),
  ].join('');
  const zeroLine = rangeY.min < 0 && rangeY.max > 0 ? traceHorizontal(getY(0)) : '';
  const axisData = traceVertical(left) + traceHorizontal(bottom) + zeroLine;

  const titleStyle = { ...ANNOTATION_TEXT, isBold: true };
  const titleX = formatAxisTitle(horizontalAxis, units);
  const titleY = formatAxisTitle(verticalAxis, units);
  const getHalfWidth = (text: string): number => measureLine(text, fontSize) / 2;
  const texts = [
    drawLines([titleY], { x: MARGIN.left + getHalfWidth(titleY), y: MARGIN.top - 14 }, titleStyle),
    drawLines([titleX], { x: (left + right) / 2, y: bottom + 29 }, titleStyle),
    ...ticksY.map(({ value, label }) =>
      drawLines(
        [label],
        { x: left - TICK_GAP - getHalfWidth(label), y: getY(value) },
        ANNOTATION_TEXT,
      ),
    ),
    ...ticksX
      .filter(({ value, label }) => getX(value) + getHalfWidth(label) < width)
      .map(({ value, label }) =>
        drawLines([label], { x: getX(value), y: bottom + 12 }, ANNOTATION_TEXT),
      ),
  ].flat();
  return {
    height,
    viewport,
    area: { x: left, y: MARGIN.top - 4, width: width - 6 - left, height: bottom - MARGIN.top + 4 },
    graphics: {
      paths: [
        { data: gridData, stroke: 'grid', strokeWidth: 0.75 },
        { data: axisData, stroke: 'construction', strokeWidth: 1 },
      ],
      texts,
    },
    reservedAreas: [],
  };
}
