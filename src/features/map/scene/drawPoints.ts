import { t } from '@/core/message';
import type { PlottedPoint } from '@/model/point';
import { formatValue } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { containsPoint, type DrawnPath, type TextStyle } from '@/reports/drawing/drawing';
import type { LabelRequest } from '@/reports/drawing/drawLabels';
import type { DrawingContext } from '@/reports/drawing/drawShapes';
import { projectPoint } from '@/reports/drawing/viewport';
import { drawStyledPoints, type StyledPoint } from '@/reports/site/drawStyledPoints';

import type { PointSelection } from './mapPoints';
import type { LayeredScene } from './mapScene';

const NAME_STYLE: TextStyle = { fontSize: 13, color: 'text', isBold: true };
const STALE_STYLE = { symbol: 'cross', color: 'stale' } as const;
const LABEL_GAP = 4;
/** With more points than this, only those with no neighbour in or around their cell are named. */
const MAX_LABEL_COUNT = 120;
/** With more points than this, symbols would merge, so all are dots in their colours. */
const MAX_SYMBOL_COUNT = 400;
const LABEL_CELL_SIZE = 26;
const CELL_ROW_LENGTH = 0x1000;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELL_ROW_LENGTH + column),
);

function getDotRadius(pointCount: number): number {
  if (pointCount > MAX_SYMBOL_COUNT) return 1.75;
  return pointCount > MAX_LABEL_COUNT ? 2.5 : 3.5;
}

function formatPointLabel(
  point: PlottedPoint,
  { visibleNames, stalePointIds, getPointStyle }: LayeredScene,
  format: DisplayFormat,
): string {
  const { id, name, code, z } = point;
  if (stalePointIds.has(id)) return visibleNames.has('names') ? t('{name} (stale)', { name }) : '';
  if (getPointStyle(point).hasCodeWarning) return t('{name} (check code)', { name });
  return [
    visibleNames.has('names') && name,
    visibleNames.has('elevations') &&
      z !== null &&
      formatValue({ kind: 'length', value: z }, format),
    visibleNames.has('codes') && code,
  ]
    .filter(Boolean)
    .join('\n');
}

/** One path for each symbol and colour. Points in `selectedKeys` are labelled by the selection. */
export function drawPoints(
  { points, samples }: PointSelection,
  selectedKeys: ReadonlySet<string>,
  scene: LayeredScene,
  { viewport, grid, format }: DrawingContext,
): { paths: DrawnPath[]; labels: LabelRequest[] } {
  // Cells are fixed to the ground, so that panning does not change which points are named.
  const getCellIndex = (metres: number): number =>
    Math.floor((metres * viewport.scaleX) / LABEL_CELL_SIZE) & (CELL_ROW_LENGTH - 1);
  const dots = points.concat(samples).map((point) => ({
    point,
    anchor: projectPoint(viewport, point),
    cellKey: getCellIndex(point.n) * CELL_ROW_LENGTH + getCellIndex(point.e),
  }));
  const radius = getDotRadius(dots.length);
  const cellCounts = new Map<number, number>();
  for (const { cellKey } of dots) cellCounts.set(cellKey, (cellCounts.get(cellKey) ?? 0) + 1);
  const styledPoints = dots.map(({ point, anchor }): StyledPoint => {
    const style = scene.stalePointIds.has(point.id) ? STALE_STYLE : scene.getPointStyle(point);
    return {
      anchor,
      radius,
      style: dots.length > MAX_SYMBOL_COUNT ? { symbol: 'dot', color: style.color } : style,
    };
  });
  const paths = drawStyledPoints(styledPoints, { viewport, grid });

  const candidates = dots
    .slice(0, points.length)
    .filter(({ point, anchor }) => containsPoint(grid.area, anchor) && !selectedKeys.has(point.id));
  const exceedsLabelLimit = candidates.length + samples.length > MAX_LABEL_COUNT;
  const isIsolated = (cellKey: number): boolean =>
    NEIGHBOUR_OFFSETS.every(
      (offset) => (cellCounts.get(cellKey + offset) ?? 0) === (offset === 0 ? 1 : 0),
    );
  const latestPoint = scene.mapPoints.all.at(-1);
  const isFlagged = (point: PlottedPoint): boolean =>
    scene.getPointStyle(point).hasCodeWarning === true;
  const labels = candidates
    .filter(
      ({ point, cellKey }) =>
        !exceedsLabelLimit || point === latestPoint || isFlagged(point) || isIsolated(cellKey),
    )
    .map(({ point, anchor }): LabelRequest => ({
      text: formatPointLabel(point, scene, format),
      style:
        scene.stalePointIds.has(point.id) || isFlagged(point)
          ? { ...NAME_STYLE, color: 'stale' }
          : NAME_STYLE,
      target: { type: 'marker', anchor, clearance: radius + LABEL_GAP },
    }));
  return { paths, labels };
}
