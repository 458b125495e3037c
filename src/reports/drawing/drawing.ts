import { type Rectangle, type ScreenPoint } from '@/domain/labels/screenPlane';
import type { LayerColor } from '@/model/layer';
import type { ShapeRole } from '@/model/sketch';

export * from '@/domain/labels/screenPlane';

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

export type Alignment = 'left' | 'centre' | 'right';

/** One line of text. `x` and `y` are on its baseline. */
export interface DrawnText extends ScreenPoint, TextStyle {
  text: string;
  /** The part of the line that is at `x`. The default is its centre. */
  alignment?: Alignment;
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
