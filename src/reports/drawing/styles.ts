import type { LineType } from '@/model/layer';
import { isContourRole, type ShapeRole } from '@/model/sketch';

import type { Palette, PathStyle, TextStyle } from './drawing';

/** For white paper. Cut and fill avoid green, amber and red, which mean status. */
export const PRINT_PALETTE: Palette = {
  result: '#1E22C4',
  known: '#0C0E1A',
  construction: '#666B84',
  error: '#B3140F',
  cut: '#8C1280',
  fill: '#00627F',
  contour: '#938A84',
  majorContour: '#544A44',
  black: '#0C0E1A',
  grey: '#666B84',
  red: '#C21807',
  orange: '#B85400',
  brown: '#7A4A21',
  green: '#14752F',
  cyan: '#00758F',
  blue: '#1E22C4',
  magenta: '#A3169A',
  stale: '#9A5B00',
  text: '#0C0E1A',
  mutedText: '#454A60',
  grid: '#D9DBE8',
  background: '#FFFFFF',
};

/** Later roles are painted over earlier ones. */
export const ROLE_PAINT_ORDER: readonly ShapeRole[] = [
  'contour',
  'majorContour',
  'construction',
  'cut',
  'fill',
  'known',
  'result',
  'error',
];

export const LINE_STYLES: Record<ShapeRole, PathStyle> = {
  result: { stroke: 'result', strokeWidth: 2.25 },
  known: { stroke: 'known', strokeWidth: 1.4 },
  construction: { stroke: 'construction', strokeWidth: 1, dashPattern: [5, 4] },
  error: { stroke: 'error', strokeWidth: 2.25 },
  cut: { stroke: 'cut', strokeWidth: 1.5 },
  fill: { stroke: 'fill', strokeWidth: 1.5 },
  contour: { stroke: 'contour', strokeWidth: 0.7 },
  majorContour: { stroke: 'majorContour', strokeWidth: 1.25 },
};

export const DASH_PATTERNS: Record<LineType, readonly number[] | undefined> = {
  solid: undefined,
  dashed: [8, 6],
  dotted: [0.5, 5],
  dashDot: [12, 5, 0.5, 5],
};

export const MARKER_STYLES: Record<ShapeRole, PathStyle> = {
  result: { stroke: 'result', strokeWidth: 1.75, fill: 'background' },
  known: { stroke: 'background', strokeWidth: 1, fill: 'known' },
  construction: { stroke: 'construction', strokeWidth: 1.25, fill: 'background' },
  error: { stroke: 'error', strokeWidth: 2 },
  cut: { fill: 'cut' },
  fill: { fill: 'fill' },
  contour: { fill: 'contour' },
  majorContour: { fill: 'majorContour' },
};

/** Fades whatever lies under a label. */
export const LABEL_MASK_STYLE: PathStyle = { fill: 'background', fillOpacity: 0.85 };

export const ANNOTATION_TEXT: TextStyle = { fontSize: 11, color: 'mutedText' };

const SHADE_LEVEL_COUNT = 20;
/** Lines and labels stay legible over the strongest shade. */
const MAX_SHADE_OPACITY = 0.7;

/** Shades are quantized, so that a colour map of any size merges into a few paths. */
export function getShadeStyle(role: ShapeRole, shade: number): PathStyle {
  const level = Math.max(1, Math.round(Math.min(shade, 1) * SHADE_LEVEL_COUNT));
  return { fill: role, fillOpacity: (level / SHADE_LEVEL_COUNT) * MAX_SHADE_OPACITY };
}

export function getLabelStyle(role: ShapeRole, isMarkerLabel: boolean): TextStyle {
  if (isContourRole(role)) return { fontSize: 10.5, color: 'majorContour' };
  if (role === 'construction') return ANNOTATION_TEXT;
  return { fontSize: isMarkerLabel ? 12.5 : 11.5, color: role, isBold: isMarkerLabel };
}
