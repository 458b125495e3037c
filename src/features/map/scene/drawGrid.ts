import { listCorners } from '@/domain/labels/occupancyGrid';
import type { DrawnPath, Graphics, Rectangle, ScreenPoint } from '@/reports/drawing/drawing';
import type { DrawingContext } from '@/reports/drawing/drawShapes';
import { traceLine, tracePolygon } from '@/reports/drawing/pathData';
import { ANNOTATION_TEXT, LABEL_MASK_STYLE } from '@/reports/drawing/styles';
import { drawLines, measureLines } from '@/reports/drawing/text';
import { listTicks } from '@/reports/drawing/ticks';
import { projectPoint, unprojectRectangle } from '@/reports/drawing/viewport';

const MIN_GRID_SPACING = 72;
const LABEL_OFFSET = 8;

/** Grid lines at round coordinates, labelled along the left and upper edges of `view`. */
export function drawGrid(
  { viewport, area, grid, format }: DrawingContext,
  view: Rectangle,
): { lines: DrawnPath; labels: Graphics } {
  const { minE, minN, maxE, maxN } = unprojectRectangle(viewport, area);
  const minStep = MIN_GRID_SPACING / viewport.scaleX;
  const texts: Graphics['texts'] = [];
  let maskData = '';
  const addLabel = (
    text: string,

    getCentre: (inset: number) => ScreenPoint,
  ): void => {
    const size = measureLines([text], ANNOTATION_TEXT.fontSize);
    const box = { ...size, rotation: 0, centre: getCentre(LABEL_OFFSET + size.width / 2) };
    if (grid.measureOverlap(box) === Infinity) return;
    grid.reserveBox(box);
    maskData += tracePolygon(listCorners(box));
    texts.push(...drawLines([text], box.centre, ANNOTATION_TEXT));
  };
  let data = '';
  for (const { value, label } of listTicks({ min: minN, max: maxN, minStep }, 'northing', format)) {
    const { y } = projectPoint(viewport, { e: 0, n: value });
    data += traceLine(area.x, y, area.x + area.width, y);
    addLabel(`N ${label}`, (inset) => ({ x: view.x + inset, y: y - LABEL_OFFSET }));
  }
  for (const { value, label } of listTicks({ min: minE, max: maxE, minStep }, 'easting', format)) {
    const { x } = projectPoint(viewport, { e: value, n: 0 });
    data += traceLine(x, area.y, x, area.y + area.height);
    addLabel(`E ${label}`, (inset) => ({
      x: x + inset - LABEL_OFFSET / 2,
      y: view.y + LABEL_OFFSET + 2,
    }));
  }
  return {
    lines: { data, stroke: 'grid', strokeWidth: 0.75 },
    labels: { paths: [{ ...LABEL_MASK_STYLE, data: maskData }], texts },
  };
}
