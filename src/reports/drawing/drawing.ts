import type { LayerColor } from '@/model/layer';
import type { ShapeRole } from '@/model/sketch';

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

/** A colour by purpose. Each renderer resolves it through a `Palette`. */
export type ColorName =
  ShapeRole | LayerColor | 'stale' | 'text' | 'mutedText' | 'grid' | 'background';

export type Palette = Record<ColorName, string>;

export interface PathStyle {
  stroke?: ColorName;
  strokeWidth?: number;
  dashPattern?: readonly number[];
  fill?: ColorName;
  fillOpacity?: number;
}

export interface DrawnPath extends PathStyle {
  /** SVG path data. */
  data: string;
}

export interface TextStyle {
  fontSize: number;
  color: ColorName;
  isBold?: boolean;
}

/** One line of text. `x` and `y` are the middle of its baseline. */
export interface DrawnText extends ScreenPoint, TextStyle {
  text: string;
  /** Degrees clockwise about `x` and `y`. */
  rotation: number;
}

/** Paths are painted in order, then texts. */
export interface Graphics {
  paths: DrawnPath[];
  texts: DrawnText[];
}

/** A finished layout, which the SVG and PDF renderers paint without further decisions. */
export type Drawing = Graphics & Rectangle;

export function mergeGraphics(...parts: Partial<Graphics>[]): Graphics {
  return {
    paths: parts.flatMap((part) => part.paths ?? []).filter((path) => path.data !== ''),
    texts: parts.flatMap((part) => part.texts ?? []),
  };
}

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
