/** A position in drawing units (dp on screen), with y increasing downwards. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rectangle = ScreenPoint & Size;

/** Shrinks `rectangle` on every side. A negative `inset` enlarges it. */
export function insetRectangle({ x, y, width, height }: Rectangle, inset: number): Rectangle {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function containsPoint({ x, y, width, height }: Rectangle, point: ScreenPoint): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The point at `fraction` of the segment: 0 gives `start` and 1 gives `end`. */
export function interpolateScreenPoint(
  start: ScreenPoint,
  end: ScreenPoint,
  fraction: number,
): ScreenPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}
