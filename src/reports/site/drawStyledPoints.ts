import { appendToGroup } from '@/core/lists';
import type { ScreenPoint } from '@/domain/labels/screenPlane';
import type { PointStyle } from '@/model/layer';

import { type ColorName, type DrawnPath } from '../drawing/drawing';
import type { DrawingContext } from '../drawing/drawShapes';
import { drawPointSymbols } from '../drawing/pointSymbols';

export interface StyledPoint {
  anchor: ScreenPoint;
  style: Pick<PointStyle, 'symbol' | 'symbolSize'> & { color: ColorName };
  /** Of a plain dot, in drawing units. */
  radius: number;
}

/** One path for each symbol, size and colour. Labels that are placed afterwards avoid the points. */
export function drawStyledPoints(
  points: readonly StyledPoint[],
  { viewport, grid }: Pick<DrawingContext, 'viewport' | 'grid'>,
): DrawnPath[] {
  const groups = new Map<string, StyledPoint[]>();
  for (const point of points) {
    const { anchor, style, radius } = point;
    appendToGroup(groups, `${style.symbol} ${style.color} ${style.symbolSize} ${radius}`, point);
    grid.reserveSquare(anchor, radius);
  }
  return Array.from(groups.values(), (group) => {
    const {
      style: { symbol, color, symbolSize = 0 },
      radius,
    } = group[0];
    return drawPointSymbols(
      group.map(({ anchor }) => anchor),
      symbol,
      color,
      radius,
      (symbolSize * viewport.scaleX) / 2,
    );
  });
}
