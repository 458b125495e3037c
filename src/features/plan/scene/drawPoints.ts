import type { PlottedPoint } from '@/model/point';
import { formatValue } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { containsPoint, type DrawnPath, type TextStyle } from '@/reports/drawing/drawing';
import type { LabelRequest } from '@/reports/drawing/drawLabels';
import type { DrawingContext } from '@/reports/drawing/drawShapes';
import { traceDot } from '@/reports/drawing/pathData';
import { projectPoint } from '@/reports/drawing/viewport';

import { isShown, type PlanScene } from './planScene';
import type { PointSample } from './pointTree';

const NAME_STYLE: TextStyle = { fontSize: 13, color: 'text', isBold: true };
const LABEL_GAP = 4;
/** With more points than this, only those with no neighbour in or around their cell are named. */
const MAX_LABEL_COUNT = 120;
const LABEL_CELL_SIZE = 26;
const CELL_ROW_LENGTH = 0x1000;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELL_ROW_LENGTH + column),
);

function getDotRadius(pointCount: number): number {
  if (pointCount > 400) return 1.75;
  return pointCount > MAX_LABEL_COUNT ? 2.5 : 3.5;
}

function formatLabel(
  { name, code, z }: PlottedPoint,
  scene: PlanScene,
  format: DisplayFormat,
): string {
  return [
    isShown(scene, 'names') && name,
    isShown(scene, 'elevations') && z !== null && formatValue({ kind: 'length', value: z }, format),
    isShown(scene, 'codes') && code,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Draws all points as one path. Those in `selectedKeys` are labelled by the selection. */
export function drawPoints(
  { singles, representatives }: PointSample<PlottedPoint>,
  selectedKeys: ReadonlySet<string>,
  scene: PlanScene,
  { viewport, grid, format }: DrawingContext,
): { path: DrawnPath; labels: LabelRequest[] } {
  // Cells are fixed to the ground, so that panning does not change which points are named.
  const getCellIndex = (metres: number): number =>
    Math.floor((metres * viewport.scaleX) / LABEL_CELL_SIZE) & (CELL_ROW_LENGTH - 1);
  const dots = singles.concat(representatives).map((point) => ({
    point,
    anchor: projectPoint(viewport, point),
    cellKey: getCellIndex(point.n) * CELL_ROW_LENGTH + getCellIndex(point.e),
  }));
  const radius = getDotRadius(dots.length);
  const cellCounts = new Map<number, number>();
  let data = '';
  for (const { anchor, cellKey } of dots) {
    data += traceDot(anchor);
    grid.reserveSquare(anchor, radius);
    cellCounts.set(cellKey, (cellCounts.get(cellKey) ?? 0) + 1);
  }
  const candidates = dots
    .slice(0, singles.length)
    .filter(({ point, anchor }) => containsPoint(grid.area, anchor) && !selectedKeys.has(point.id));
  const exceedsLabelLimit = candidates.length + representatives.length > MAX_LABEL_COUNT;
  const isIsolated = (cellKey: number): boolean =>
    NEIGHBOUR_OFFSETS.every(
      (offset) => (cellCounts.get(cellKey + offset) ?? 0) === (offset === 0 ? 1 : 0),
    );
  const labels = candidates
    .filter(({ cellKey }) => !exceedsLabelLimit || isIsolated(cellKey))
    .map(({ point, anchor }): LabelRequest => ({
      text: formatLabel(point, scene, format),
      style: NAME_STYLE,
      target: { type: 'marker', anchor, clearance: radius + LABEL_GAP },
    }));
  return { path: { data, stroke: 'text', strokeWidth: 2 * radius }, labels };
}
