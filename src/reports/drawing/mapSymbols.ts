import { roundUpToPreferred } from '@/core/numbers';
import { formatTrimmed } from '@/quantities/formatNumber';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import type { Graphics, Rectangle, ScreenPoint } from './drawing';
import { tracePolygon, traceRectangle } from './pathData';
import { ANNOTATION_TEXT } from './styles';
import { drawLines, measureLine } from './text';

export interface MapSymbol extends Graphics {
  /** The space that labels must leave free. */
  extent: Rectangle;
}

const SCALE_BAR_HEIGHT = 4;
/** The next round length is at most 2.5 times as long. */
const MIN_SCALE_BAR_LENGTH = 44;

/** An arrow to grid north. `x` and `y` are the middle of its lower edge. */
export function drawNorthArrow({ x, y }: ScreenPoint): MapSymbol {
  const tip = { x, y: y - 20 };
  const notch = { x, y: y - 5 };
  const outline = { stroke: 'text', strokeWidth: 0.9 } as const;
  return {
    paths: [
      { ...outline, fill: 'text', data: tracePolygon([tip, notch, { x: x - 6, y }]) },
      { ...outline, fill: 'background', data: tracePolygon([tip, notch, { x: x + 6, y }]) },
    ],
    texts: drawLines(['N'], { x, y: y - 28 }, { fontSize: 11, color: 'text', isBold: true }),
    extent: { x: x - 9, y: y - 35, width: 18, height: 37 },
  };
}

/** `start` is the bar's lower left corner and `scale` is in drawing units per metre. */
export function drawScaleBar(start: ScreenPoint, scale: number, units: Units): MapSymbol {
  const { size, symbol } = getDisplayUnit('length', units);
  const distance = roundUpToPreferred(MIN_SCALE_BAR_LENGTH / scale / size);
  const length = distance * size * scale;
  const label = `${formatTrimmed(distance, 8)} ${symbol}`;
  const labelWidth = measureLine(label, ANNOTATION_TEXT.fontSize);
  const bar = {
    x: start.x,
    y: start.y - SCALE_BAR_HEIGHT,
    width: length,
    height: SCALE_BAR_HEIGHT,
  };
  const labelCentre = { x: bar.x + length + 6 + labelWidth / 2, y: bar.y + bar.height / 2 };
  return {
    paths: [
      { data: traceRectangle(bar), stroke: 'text', strokeWidth: 0.9, fill: 'background' },
      { data: traceRectangle({ ...bar, width: length / 2 }), fill: 'text' },
    ],
    texts: drawLines([label], labelCentre, ANNOTATION_TEXT),
    extent: {
      x: bar.x - 4,
      y: bar.y - 6,
      width: length + labelWidth + 14,
      height: bar.height + 12,
    },
  };
}
