import { findSelectedLine, type MapPick } from '@/application/geometry/mapPick';
import { formatLabel, type Message, msg } from '@/core/message';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import type { SnapKind } from '@/model/projectView';
import { containsPoint, type TextStyle } from '@/reports/drawing/drawing';
import { type DrawingContext, type DrawnShapes } from '@/reports/drawing/drawShapes';
import { traceCircle, traceDot } from '@/reports/drawing/pathData';
import { tracePolyline } from '@/reports/drawing/tracePolyline';
import { projectPoint } from '@/reports/drawing/viewport';

export interface MapHighlight {
  /** Ringed and named. `key` is the id of a project point, whose own label is then omitted. */
  marks: readonly (PlanePoint & { key: string; label: string })[];
  /** Thickened, and shaded when closed. */
  lines: readonly Polyline[];
}

export const SNAP_LABELS: Record<SnapKind, Message> = {
  point: msg('Point'),
  end: msg('End'),
  middle: msg('Middle'),
  centre: msg('Centre'),
  intersection: msg('Intersection'),
  nearest: msg('Nearest'),
};

const RING_RADIUS = 10;
const NAME_STYLE: TextStyle = { fontSize: 15, color: 'result', isBold: true };

/** Joins `picks` in order, or shows the line of a sole pick along it. */
export function highlightPicks(picks: readonly MapPick[], isClosed = false): MapHighlight {
  return {
    marks: picks.map(({ key, snap, name, e, n }) => {
      return { key, e, n, label: snap === 'point' ? name : formatLabel(SNAP_LABELS[snap]) };
    }),
    lines: [findSelectedLine(picks)?.line ?? { vertices: [...picks], isClosed }],
  };
}

export function drawHighlight(
  highlight: MapHighlight,
  { viewport, area, grid }: DrawingContext,
): DrawnShapes {
  const lines = highlight.lines.map((polyline) => tracePolyline(polyline, viewport, area));
  for (const part of lines.flatMap(({ parts }) => parts)) grid.addLine(part);
  const marks = highlight.marks
    .map((mark) => ({ text: mark.label, anchor: projectPoint(viewport, mark) }))
    .filter(({ anchor }) => containsPoint(area, anchor));
  for (const { anchor } of marks) grid.reserveSquare(anchor, RING_RADIUS);
  const ringData = marks.map(({ anchor }) => traceCircle(anchor, RING_RADIUS)).join('');
  return {
    linePaths: [
      { data: lines.map(({ fillData }) => fillData).join(''), fill: 'result', fillOpacity: 0.1 },
      {
        data: lines.map(({ strokeData }) => strokeData).join(''),
        stroke: 'result',
        strokeWidth: 4,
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
