import type { ShapeRole } from '@/model/sketch';

import type { Rectangle, ScreenPoint } from './drawing';

/** A hundredth of a drawing unit is below the resolution of any screen or printer. */
export function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function traceLine(x1: number, y1: number, x2: number, y2: number): string {
  return `M${formatCoordinates(x1, y1)}L${formatCoordinates(x2, y2)}`;
}

export function tracePolygon(corners: readonly ScreenPoint[]): string {
  return `M${corners.map(({ x, y }) => formatCoordinates(x, y)).join('L')}Z`;
}

export function traceRectangle({ x, y, width, height }: Rectangle): string {
  return tracePolygon([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]);
}

/** A line so short that its round caps make a dot, whose diameter is the stroke width. */
export function traceDot({ x, y }: ScreenPoint): string {
  return `M${formatCoordinates(x, y)}h0.01`;
}

export function traceCircle({ x, y }: ScreenPoint, radius: number): string {
  const arc = `A${formatCoordinates(radius, radius)} 0 0 1 `;
  const start = formatCoordinates(x - radius, y);
  return `M${start}${arc}${formatCoordinates(x + radius, y)}${arc}${start}Z`;
}

/** Plan conventions: a triangle for a known point, a cross for an error, otherwise a circle. */
export function traceMarker(role: ShapeRole, { x, y }: ScreenPoint, radius: number): string {
  if (role === 'known') {
    return tracePolygon([
      { x, y: y - radius * 1.9 },
      { x: x + radius * 1.65, y: y + radius * 0.95 },
      { x: x - radius * 1.65, y: y + radius * 0.95 },
    ]);
  }
  if (role === 'error') {
    return (
      traceLine(x - radius, y - radius, x + radius, y + radius) +
      traceLine(x - radius, y + radius, x + radius, y - radius)
    );
  }
  return traceCircle({ x, y }, role === 'result' ? radius : radius * 0.7);
}
