import type { Graphics, Rectangle, ScreenPoint } from '@/reports/drawing/drawing';
import type { DrawingContext } from '@/reports/drawing/drawShapes';
import { traceLine } from '@/reports/drawing/pathData';
import { ANNOTATION_TEXT } from '@/reports/drawing/styles';
import { drawLines, measureLines } from '@/reports/drawing/text';
import { listTicks } from '@/reports/drawing/ticks';
import { projectPoint, unprojectRectangle } from '@/reports/drawing/viewport';

const MIN_GRID_SPACING = 90;
const LABEL_OFFSET = 8;

/** Grid lines at round coordinates, labelled along the left and upper edges of `view`. */
export function drawGrid(
  { viewport, area, grid, format }: DrawingContext,
  view: Rectangle,
): Graphics {
  const { minE, minN, maxE, maxN } = unprojectRectangle(viewport, area);
  const minStep = MIN_GRID_SPACING / viewport.scaleX;
  const texts: Graphics['texts'] = [];
  const addLabel = (
    text: string,
    rotation: number,
    getCentre: (inset: number) => ScreenPoint,
  ): void => {
    const size = measureLines([text], ANNOTATION_TEXT.fontSize);
    const box = { ...size, rotation, centre: getCentre(LABEL_OFFSET + size.width / 2) };
    if (grid.measureOverlap(box) > 0) return;
    grid.reserveBox(box);
    texts.push(...drawLines([text], box.centre, ANNOTATION_TEXT, rotation));
  };
  let data = '';
  for (const { value, label } of listTicks({ min: minN, max: maxN, minStep }, 'northing', format)) {
    const { y } = projectPoint(viewport, { e: 0, n: value });
    data += traceLine(area.x, y, area.x + area.width, y);
    addLabel(`N ${label}`, 0, (inset) => ({ x: view.x + inset, y: y - LABEL_OFFSET }));
  }
  for (const { value, label } of listTicks({ min: minE, max: maxE, minStep }, 'easting', format)) {
    const { x } = projectPoint(viewport, { e: value, n: 0 });
    data += traceLine(x, area.y, x, area.y + area.height);
    addLabel(`E ${label}`, 0, (inset) => ({
      x: x + inset - LABEL_OFFSET / 2,
      y: view.y + LABEL_OFFSET + 2,
    }));
  }
  return { paths: [{ data, stroke: 'grid', strokeWidth: 0.75 }], texts };
}
