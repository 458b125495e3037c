import * as z from 'zod/mini';

import type { Bounds } from './geometry';

/** Each renderer has a value for each name. `black` is white on a dark background, as in CAD. */
export const LAYER_COLORS = [
  'black',
  'grey',
  'red',
  'orange',
  'brown',
  'green',
  'cyan',
  'blue',
  'magenta',
] as const;
export const LINE_TYPES = ['solid', 'dashed', 'dotted', 'dashDot'] as const;
export const POINT_SYMBOLS = [
  'dot',
  'cross',
  'plus',
  'circle',
  'square',
  'triangle',
  'diamond',
  'crossedCircle',
  'crossedSquare',
  'star',
] as const;

export const layerStyleSchema = z.object({
  color: z.enum(LAYER_COLORS),
  lineType: z.enum(LINE_TYPES),
  isVisible: z.boolean(),
});

export type LayerColor = (typeof LAYER_COLORS)[number];
export type LineType = (typeof LINE_TYPES)[number];
export type PointSymbol = (typeof POINT_SYMBOLS)[number];
export type LayerStyle = z.infer<typeof layerStyleSchema>;

export interface Layer extends LayerStyle {
  /** Stable, and unique in the project. The user's changes of style are stored under it. */
  id: string;
  name: string;
  bounds: Bounds;
}

/** How one project point is drawn. */
export interface PointStyle extends Pick<LayerStyle, 'color' | 'isVisible'> {
  symbol: PointSymbol;
}

export const DEFAULT_POINT_STYLE: PointStyle = { symbol: 'dot', color: 'black', isVisible: true };
