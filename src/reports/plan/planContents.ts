import type { RichText } from '@/core/message';
import type { FigurePart } from '@/model/figure';
import type { PointStyle } from '@/model/layer';
import type { PlottedPoint } from '@/model/point';

export interface PlanPoint {
  point: PlottedPoint;
  style: PointStyle;
}

/** The visible points and current figures of a project. */
export interface PlanContents {
  points: readonly PlanPoint[];
  parts: readonly FigurePart[];
  /** The failed checks of the calculations that are drawn. */
  warnings: readonly RichText[];
}

/** A plan is laid out in fifths of a millimetre, at which the map's line widths and type suit paper. */
export const UNITS_PER_MILLIMETRE = 5;
export const POINTS_PER_UNIT = 72 / 25.4 / UNITS_PER_MILLIMETRE;
