import type { Polyline } from '@/model/geometry';
import type { PointSymbol } from '@/model/layer';

import { computePolarPoint, ORIGIN } from './plane';

/** About the origin, with a nominal radius of 1. */
export interface SymbolOutline {
  hasCircle?: boolean;
  lines: Polyline[];
}

/** `bearing` is that of the first corner. */
function createRegularPolygon(radius: number, cornerCount: number, bearing: number): Polyline {
  const vertices = Array.from({ length: cornerCount }, (_, index) =>
    computePolarPoint(ORIGIN, bearing + (360 * index) / cornerCount, radius),
  );
  return { vertices, isClosed: true };
}

function listDiameters(radius: number, count: number, bearing: number): Polyline[] {
  const ends = createRegularPolygon(radius, 2 * count, bearing).vertices;
  return ends.slice(count).map((end, index) => ({ vertices: [ends[index], end], isClosed: false }));
}

const SQUARE = createRegularPolygon(1.25, 4, 45);

export const SYMBOL_OUTLINES: Record<Exclude<PointSymbol, 'dot'>, SymbolOutline> = {
  cross: { lines: listDiameters(1, 2, 45) },
  plus: { lines: listDiameters(1, 2, 0) },
  circle: { hasCircle: true, lines: [] },
  square: { lines: [SQUARE] },
  triangle: { lines: [createRegularPolygon(1.35, 3, 0)] },
  diamond: { lines: [createRegularPolygon(1.25, 4, 0)] },
  crossedCircle: { hasCircle: true, lines: listDiameters(1, 2, 0) },
  crossedSquare: { lines: [SQUARE, ...listDiameters(1.25, 2, 45)] },
  star: { lines: listDiameters(1.15, 3, 0) },
};
