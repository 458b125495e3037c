import { SYMBOL_OUTLINES } from '@/domain/geometry/symbolOutlines';
import type { PointSymbol } from '@/model/layer';

import { type DrawnPath, type ScreenPoint } from './drawing';
import { formatCoordinates, traceCircle, traceDot } from './pathData';

function traceSymbol(symbol: PointSymbol, centre: ScreenPoint, radius: number): string {
  if (symbol === 'dot') return traceDot(centre);
  const { hasCircle, lines } = SYMBOL_OUTLINES[symbol];
  let data = hasCircle ? traceCircle(centre, radius) : '';
  for (const { vertices, isClosed } of lines) {
    const corners = vertices.map(({ e, n }) =>
      formatCoordinates(centre.x + e * radius, centre.y - n * radius),
    );
    data += `M${corners.join('L')}${isClosed ? 'Z' : ''}`;
  }
  return data;
}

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
  return {
    data: centres
      .map((centre) =>
        traceSymbol(symbol, centre, Math.max(minRadius, OUTLINE_RADIUS_RATIO * dotRadius)),
      )
      .join(''),
    stroke,
    strokeWidth: dotRadius * (symbol === 'dot' ? 2 : 0.45),
  };
}
