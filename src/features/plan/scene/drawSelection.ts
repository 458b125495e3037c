import { containsPoint, type DrawnPath, type TextStyle } from '@/reports/drawing/drawing';
import type { LabelRequest } from '@/reports/drawing/drawLabels';
import type { DrawingContext } from '@/reports/drawing/drawShapes';
import { traceCircle, traceDot } from '@/reports/drawing/pathData';
import { tracePolyline } from '@/reports/drawing/tracePolyline';
import { projectPoint } from '@/reports/drawing/viewport';

import { isPick, type PlanTarget } from './planTarget';

const RING_RADIUS = 10;
const NAME_STYLE: TextStyle = { fontSize: 15, color: 'result', isBold: true };

/** Rings the selected positions, joins them in order, and thickens selected lines. */
export function drawSelection(
  selection: readonly PlanTarget[],
  { viewport, area, grid }: DrawingContext,
): { linePaths: DrawnPath[]; markerPaths: DrawnPath[]; labels: LabelRequest[] } {
  const picks = selection.filter(isPick);
  const lines = [
    { vertices: picks, isClosed: false },
    ...selection.flatMap((target) => (isPick(target) ? [] : [target.polyline])),
  ].map((polyline) => tracePolyline(polyline, viewport, area));
  for (const part of lines.flatMap(({ parts }) => parts)) grid.addLine(part);
  const marks = picks
    .map((pick) => ({ text: pick.name, anchor: projectPoint(viewport, pick) }))
    .filter(({ anchor }) => containsPoint(area, anchor));
  for (const { anchor } of marks) grid.reserveSquare(anchor, RING_RADIUS);
  const ringData = marks.map(({ anchor }) => traceCircle(anchor, RING_RADIUS)).join('');
  return {
    linePaths: [
      {
        data: lines.map(({ strokeData }) => strokeData).join(''),
        stroke: 'result',
        strokeWidth: 4.5,
      },
    ],
    markerPaths: [
      { data: ringData, stroke: 'result', strokeWidth: 2.5, fill: 'background' },
      {
        data: marks.map(({ anchor }) => traceDot(anchor)).join(''),
        stroke: 'result',
        strokeWidth: 9,
      },
    ],
    labels: marks.map(({ text, anchor }) => ({
      text,
      style: NAME_STYLE,
      target: { type: 'marker', anchor, clearance: RING_RADIUS + 4 },
    })),
  };
}
