import { computeSinCos } from '@/core/angles';
import { t } from '@/core/message';
import { roundUpToPreferred } from '@/core/numbers';
import { computeBounds, EMPTY_BOUNDS } from '@/domain/geometry/plane';
import { createBox, listCorners } from '@/domain/labels/occupancyGrid';
import { type Rectangle, type ScreenPoint } from '@/domain/labels/screenPlane';
import type { PlanePoint } from '@/model/geometry';
import { SHEET_PAPERS, type SheetPaper } from '@/model/planSheet';
import { formatTrimmed } from '@/quantities/formatNumber';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import {
  type ColorName,
  type DrawnPath,
  type Graphics,
  interpolateScreenPoint,
  mergeGraphics,
} from '../drawing/drawing';
import { traceCircle, tracePolygon, traceRectangle } from '../drawing/pathData';
import { drawPointSymbols } from '../drawing/pointSymbols';
import { formatScale } from '../drawing/printScale';
import { drawLines } from '../drawing/text';
import { fitViewport, projectPoint, unprojectPoint } from '../drawing/viewport';
import type { SheetFraming } from './frameSheets';
import { drawParagraph, PANEL_RULE, PANEL_TEXT, type PanelColumn } from './panelText';

export const ORIENTATION_HEIGHT = 110;
export const KEY_PLAN_HEIGHT = 130;
const NORTH_RADIUS = 28;
const BAR_HEIGHT = 6;
const BAR_MARGIN = 22;

function drawNorthPoint(centre: ScreenPoint, upBearing: number): Graphics {
  const locatePoint = (angle: number, radius: number): ScreenPoint => {
    const { sin, cos } = computeSinCos(angle - upBearing);
    return { x: centre.x + radius * sin, y: centre.y - radius * cos };
  };
  const drawHalf = (angle: number, fill: ColorName): DrawnPath => ({
    ...PANEL_RULE,
    fill,
    data: tracePolygon([
      locatePoint(0, NORTH_RADIUS),
      locatePoint(angle, NORTH_RADIUS),
      locatePoint(180, NORTH_RADIUS / 2),
    ]),
  });
  return {
    paths: [
      { ...PANEL_RULE, data: traceCircle(centre, NORTH_RADIUS) },
      drawHalf(205, 'text'),
      drawHalf(155, 'background'),
    ],
    texts: drawLines([t('N')], locatePoint(0, NORTH_RADIUS + 11), PANEL_TEXT.value),
  };
}

/** The longest round bar that fits `width`. `scale` is in drawing units for each metre. */
function drawGraduatedBar({ x, y, width }: PanelColumn, scale: number, units: Units): Graphics {
  const { size, symbol } = getDisplayUnit('length', units);
  const step = roundUpToPreferred(width / scale / size / 5.9, [1, 2, 2.5, 5]);
  const stepWidth = step * size * scale;
  const stepCount = Math.floor(width / stepWidth);
  return {
    paths: Array.from({ length: stepCount }, (_, index) => ({
      ...PANEL_RULE,
      fill: index % 2 ? 'background' : 'text',
      data: traceRectangle({ x: x + index * stepWidth, y, width: stepWidth, height: BAR_HEIGHT }),
    })),
    texts: Array.from({ length: stepCount + 1 }, (_, index) => ({
      ...PANEL_TEXT.label,
      text: formatTrimmed(index * step, 8) + (index === stepCount ? ` ${symbol}` : ''),
      x: x + index * stepWidth,
      y: y + BAR_HEIGHT + 13,
      rotation: 0,
    })),
  };
}

/** The north point, beside the stated scale and its bar. It is `ORIENTATION_HEIGHT` high. */
export function drawOrientation(
  { x, y, width }: PanelColumn,
  framing: SheetFraming,
  paper: SheetPaper,
  units: Units,
): Graphics {
  const middle = y + ORIENTATION_HEIGHT / 2;
  const column = {
    x: x + ORIENTATION_HEIGHT + 4,
    y: middle,
    width: width - ORIENTATION_HEIGHT - 4 - BAR_MARGIN,
  };
  const scaleText = t('Scale {label} on {paperName}', {
    label: formatScale(framing.scaleDenominator, units.lengthUnit),
    paperName: SHEET_PAPERS[paper].name,
  });
  return mergeGraphics(
    drawNorthPoint({ x: x + ORIENTATION_HEIGHT / 2, y: middle }, framing.upBearing),
    drawParagraph(scaleText, PANEL_TEXT.body, { ...column, y: middle - 24, width }),
    drawGraduatedBar(column, framing.viewports[0].scaleX, units),
  );
}

/** The site in `area`, under the numbered frame of every sheet. `view` is the frame on a sheet. */
export function drawKeyPlan(
  { viewports, outline }: SheetFraming,
  sheetIndex: number,
  view: Rectangle,
  area: Rectangle,
): Graphics {
  const turnPosition = (position: PlanePoint): PlanePoint => {
    const { x, y } = projectPoint(viewports[0], position);
    return { e: x, n: -y };
  };
  const frames = viewports.map((viewport) =>
    listCorners(createBox(view)).map((corner) => turnPosition(unprojectPoint(viewport, corner))),
  );
  const keyViewport = fitViewport(computeBounds(frames.flat()) ?? EMPTY_BOUNDS, area);
  const corners = frames.map((frame) => frame.map((corner) => projectPoint(keyViewport, corner)));
  return {
    paths: [
      { data: tracePolygon(corners[sheetIndex]), fill: 'result', fillOpacity: 0.15 },
      drawPointSymbols(
        outline.map((position) => projectPoint(keyViewport, turnPosition(position))),
        'dot',
        'contour',
        0.4,
      ),
      { ...PANEL_RULE, data: corners.map(tracePolygon).join('') },
    ],
    texts: corners.flatMap((frame, index) =>
      drawLines(
        [String(index + 1)],
        interpolateScreenPoint(frame[0], frame[2], 0.5),
        PANEL_TEXT.value,
      ),
    ),
  };
}
