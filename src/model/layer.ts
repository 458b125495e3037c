import * as z from 'zod/mini';

import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';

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

export const layerOverrideSchema = z.extend(z.partial(layerStyleSchema), {
  figureId: z.nullable(z.string()),
  name: z.string(),
});

export type LayerColor = (typeof LAYER_COLORS)[number];
export type LineType = (typeof LINE_TYPES)[number];
export type PointSymbol = (typeof POINT_SYMBOLS)[number];
export type LayerStyle = z.infer<typeof layerStyleSchema>;

export interface Layer extends LayerStyle {
  /** From `getLayerId`. */
  id: string;
  name: string;
  bounds: Bounds;
}

/** How one project point is drawn. */
export interface PointStyle extends Pick<LayerStyle, 'color' | 'isVisible'> {
  symbol: PointSymbol;
  /** The layer of its code in the library, and what that code means. */
  layer?: string;
  description?: string;
  /** Its codes only join it to lines. */
  isOnLine?: boolean;
  /** Unlike that of a control point or a manhole, its name means nothing to the reader of a plan. */
  isDetail?: boolean;
  /** The width of the symbol in metres, when its code gives one. */
  symbolSize?: number;
  /** Whether the point was measured for its level, so that a plan prints it. */
  hasSpotLevel?: boolean;
  /** A command in its code is ignored. */
  hasCodeWarning?: boolean;
}

export const DEFAULT_POINT_STYLE: PointStyle = { symbol: 'dot', color: 'black', isVisible: true };

/** `figureId` is null for a layer that belongs to no record, such as the grid. */
export function getLayerId(figureId: string | null, name = ''): string {
  return `${figureId ?? ''}/${name}`;
}

export function parseLayerId(id: string): { figureId: string | null; name: string } {
  const separatorIndex = id.indexOf('/');
  return { figureId: id.slice(0, separatorIndex) || null, name: id.slice(separatorIndex + 1) };
}

/** Each colour with the hue, in degrees, at which its range ends. */
const HUE_LIMITS: [LayerColor, number][] = [
  ['red', 15],
  ['orange', 70],
  ['green', 165],
  ['cyan', 205],
  ['blue', 265],
  ['magenta', 335],
];
const MIN_CHROMA = 40;
const GREY_RANGE = { min: 70, max: 220 };

/** The layer colour for `#rrggbb`. CAD's yellow or white would be illegible as they are. */
export function findLayerColor(hexColor: string): LayerColor {
  const [red, green, blue] = [1, 3, 5].map((index) =>
    parseInt(hexColor.slice(index, index + 2), 16),
  );
  const max = Math.max(red, green, blue);
  if (max - Math.min(red, green, blue) < MIN_CHROMA)
    return max < GREY_RANGE.min || max > GREY_RANGE.max ? 'black' : 'grey';
  const hue = normalizeBearing(
    Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) / RADIANS_PER_DEGREE,
  );
  return HUE_LIMITS.find(([, limit]) => hue < limit)?.[0] ?? 'red';
}
