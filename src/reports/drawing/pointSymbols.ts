import { computeSinCos } from '@/core/angles';
import type { PointSymbol } from '@/model/layer';

import { type DrawnPath, type ScreenPoint } from './drawing';
import { traceCircle, traceDot, traceLine, tracePolygon } from './pathData';

type SymbolTracer = (centre: ScreenPoint, radius: number) => string;

/** The corners of a regular polygon. `rotation` is the bearing of the first, in degrees. */
function listRegularCorners(
  { x, y }: ScreenPoint,
  radius: number,
  cornerCount: number,
  rotation: number,
): ScreenPoint[] {
  return Array.from({ length: cornerCount }, (_, index) => {
    const { sin, cos } = computeSinCos(rotation + (360 * index) / cornerCount);
    return { x: x + radius * sin, y: y - radius * cos };
  });
}

function traceDiameters(
  centre: ScreenPoint,
  radius: number,
  count: number,
  rotation: number,
): string {
  const ends = listRegularCorners(centre, radius, 2 * count, rotation);
  return ends
    .slice(count)
    .map(({ x, y }, index) => traceLine(ends[index].x, ends[index].y, x, y))
    .join('');
}

const traceSquare: SymbolTracer = (centre, radius) =>
  tracePolygon(listRegularCorners(centre, 1.25 * radius, 4, 45));

const SYMBOL_TRACERS: Record<PointSymbol, SymbolTracer> = {
  dot: traceDot,
  cross: (centre, radius) => traceDiameters(centre, radius, 2, 45),
  plus: (centre, radius) => traceDiameters(centre, radius, 2, 0),
  circle: traceCircle,
  square: traceSquare,
  triangle: (centre, radius) => tracePolygon(listRegularCorners(centre, 1.35 * radius, 3, 0)),
  diamond: (centre, radius) => tracePolygon(listRegularCorners(centre, 1.25 * radius, 4, 0)),
  crossedCircle: (centre, radius) =>
    traceCircle(centre, radius) + traceDiameters(centre, radius, 2, 0),
  crossedSquare: (centre, radius) =>
    traceSquare(centre, radius) + traceDiameters(centre, 1.25 * radius, 2, 45),
  star: (centre, radius) => traceDiameters(centre, 1.15 * radius, 3, 0),
};

/** An outlined symbol needs this many times a dot's radius to be legible. */
const OUTLINE_RADIUS_RATIO = 1.4;

/**
 * One path that draws `symbol` at each of `centres`. `dotRadius` is the radius of a plain dot.
 * `minRadius` enlarges an outlined symbol and keeps its line weight.
 */
export function drawPointSymbols(
  centres: readonly ScreenPoint[],
  symbol: PointSymbol,
  stroke: DrawnPath['stroke'],
  dotRadius: number,
  minRadius = 0,
): DrawnPath {
  const traceSymbol = SYMBOL_TRACERS[symbol];
  return {
    data: centres
      .map((centre) => traceSymbol(centre, Math.max(minRadius, OUTLINE_RADIUS_RATIO * dotRadius)))
      .join(''),
    stroke,
    strokeWidth: dotRadius * (symbol === 'dot' ? 2 : 0.45),
  };
}
