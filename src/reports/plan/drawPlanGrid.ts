import { t } from '@/core/message';
import { computeTextRotation, measurePath } from '@/domain/labels/labelPositions';
import { listCorners } from '@/domain/labels/occupancyGrid';

import { clipLine } from '../drawing/clip';
import { type DrawnPath, type DrawnText, type Graphics } from '../drawing/drawing';
import type { DrawingContext } from '../drawing/drawShapes';
import { traceLine, tracePolygon } from '../drawing/pathData';
import { LABEL_MASK_STYLE } from '../drawing/styles';
import { drawLines, measureLines } from '../drawing/text';
import { listTicks } from '../drawing/ticks';
import { projectPoint, unprojectRectangle } from '../drawing/viewport';
import { UNITS_PER_MILLIMETRE } from './planContents';
import { LEVEL_STYLE } from './planLabels';

const MIN_GRID_SPACING = 45 * UNITS_PER_MILLIMETRE;
const LABEL_INSET = 8;

/** Grid lines at round coordinates, each labelled along itself where it meets the frame. */
export function drawPlanGrid({ viewport, area, grid, format }: DrawingContext): {
  lines: DrawnPath;
  labels: Graphics;
} {
  const { minE, minN, maxE, maxN } = unprojectRectangle(viewport, area);
  const minStep = MIN_GRID_SPACING / viewport.scaleX;
  const gridLines = [
    ...listTicks({ min: minE, max: maxE, minStep }, 'easting', format).map(
      ({ value: e, label }) => ({
        text: t('E {label}', { label }),
        ends: [
          { e, n: minN },
          { e, n: maxN },
        ],
      }),
    ),
    ...listTicks({ min: minN, max: maxN, minStep }, 'northing', format).map(
      ({ value: n, label }) => ({
        text: t('N {label}', { label }),
        ends: [
          { e: minE, n },
          { e: maxE, n },
        ],
      }),
    ),
  ];
  const lines: DrawnPath = { data: '', stroke: 'grid', strokeWidth: 0.75 };
  const mask: DrawnPath = { ...LABEL_MASK_STYLE, data: '' };
  const texts: DrawnText[] = [];
  for (const { text, ends } of gridLines) {
    const [visibleEnds] = clipLine(
      ends.map((end) => projectPoint(viewport, end)),
      area,
    );
    if (!visibleEnds) continue;
    const [start, end] = visibleEnds;
    lines.data += traceLine(start.x, start.y, end.x, end.y);
    const size = measureLines([text], LEVEL_STYLE.fontSize);
    const line = measurePath(visibleEnds);
    const inset = LABEL_INSET + size.width / 2;
    for (const distance of [inset, line.length - inset]) {
      const box = {
        ...size,
        centre: line.locatePoint(distance),
        rotation: computeTextRotation(start, end),
      };
      if (grid.measureOverlap(box) > 0) continue;
      grid.reserveBox(box);
      mask.data += tracePolygon(listCorners(box));
      texts.push(...drawLines([text], box.centre, LEVEL_STYLE, box.rotation));
    }
  }
  return { lines, labels: { paths: [mask], texts } };
}
