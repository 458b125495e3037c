import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { roundUpToPreferred } from '@/core/numbers';
import { createEllipseLine } from '@/domain/geometry/ellipse';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import { containsPoint } from '@/domain/labels/screenPlane';
import type { FigurePart } from '@/model/figure';
import { type DeviationVector, type Polyline } from '@/model/geometry';
import { formatQuantity } from '@/quantities/formatQuantity';

import { type DrawnPath, type PathStyle } from '../drawing/drawing';
import type { LabelRequest } from '../drawing/drawLabels';
import type { DrawingContext } from '../drawing/drawShapes';
import { tracePolyline } from '../drawing/tracePolyline';
import { projectPoint } from '../drawing/viewport';
import { UNITS_PER_MILLIMETRE } from './planContents';
import { LEVEL_STYLE } from './planLabels';
import type { PlanLegendEntry } from './planLegend';

const ERROR_STYLE: PathStyle = { stroke: 'error', strokeWidth: 1.4 };
/** The largest error of a figure is drawn at most this long. */
const MAX_ERROR_LENGTH = 16 * UNITS_PER_MILLIMETRE;
const ARROWHEAD = { length: 8, angle: 20 };
/** In metres. Smaller errors are rounding noise. */
const MIN_ERROR = 0.00005;

function listArrowLines(vector: DeviationVector, enlargement: number, scale: number): Polyline[] {
  const tip = {
    e: vector.e + vector.deltaE * enlargement,
    n: vector.n + vector.deltaN * enlargement,
  };
  const headLength = Math.min(ARROWHEAD.length / scale, computeDistance(vector, tip) / 2);
  const [left, right] = [-1, 1].map((sign) =>
    computePolarPoint(tip, computeBearing(tip, vector) + sign * ARROWHEAD.angle, headLength),
  );
  return [
    [vector, tip],
    [left, tip, right],
  ].map((vertices) => ({ vertices, isClosed: false }));
}

/** A figure's deviation arrows and error ellipses, at one round enlargement on every sheet. */
export function drawPlanErrors(
  { figure: { name }, geometry: { deviations = [], ellipses = [] } }: FigurePart,
  { viewport, area, grid, format }: DrawingContext,
  maxLength = MAX_ERROR_LENGTH,
): { enlargement: number; paths: DrawnPath[]; labels: LabelRequest[]; legend: PlanLegendEntry[] } {
  const getLength = ({ deltaE, deltaN }: DeviationVector): number => Math.hypot(deltaE, deltaN);
  const sizes = [...deviations.map(getLength), ...ellipses.map(({ semiMajor }) => semiMajor)];
  const maxSize = sizes.reduce((maximum, size) => Math.max(maximum, size), 0);
  if (maxSize < MIN_ERROR) return { enlargement: 1, paths: [], labels: [], legend: [] };
  // The next round factor is at most 2.5 times as large.
  const enlargement = Math.max(roundUpToPreferred(maxLength / viewport.scaleX / maxSize / 2.5), 1);
  const traces = [
    ...deviations.flatMap((vector) => listArrowLines(vector, enlargement, viewport.scaleX)),
    ...ellipses.map((ellipse) => createEllipseLine(ellipse, enlargement)),
  ].map((line) => tracePolyline(line, viewport, area));
  for (const part of traces.flatMap(({ parts }) => parts)) grid.addLine(part);
  const labels = deviations.flatMap((vector): LabelRequest[] => {
    const anchor = projectPoint(viewport, vector);
    const text = formatQuantity({ kind: 'length', value: getLength(vector) }, format);
    return includeIf(containsPoint(area, anchor), {
      text,
      style: { ...LEVEL_STYLE, color: 'error' },
      target: { type: 'marker', anchor, clearance: 8 },
    });
  });
  const label =
    ellipses.length > 0
      ? t('{name}: error ellipses, {enlargement} times their size', { name, enlargement })
      : t('{name}: deviations, {enlargement} times their size', { name, enlargement });
  const data = traces.map(({ strokeData }) => strokeData).join('');
  return {
    enlargement,
    paths: [{ ...ERROR_STYLE, data }],
    labels,
    legend: includeIf(data !== '', { label, sample: { line: ERROR_STYLE } }),
  };
}
