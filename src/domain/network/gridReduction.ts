import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { SpatialPoint } from '@/model/geometry';

import { type ProjectGrid, type ScaleFactors } from '../geodesy/projectGrid';

/** Metres. Long enough for the change of scale to exceed the noise of a numerical scale factor. */
const GRADIENT_STEP = 1000;

export interface SightReduction {
  /** Grid distance ÷ ground distance. */
  scaleFactor: number;
  /** Degrees from the observed direction to that of the chord on the grid (t − T). */
  arcToChord: number;
}

/**
 * Reduces sights to `grid`. On a conformal grid a line of sight bows towards the larger scale, with a
 * curvature equal to the gradient of the logarithm of scale across it. Results are cached by point.
 */
export function createSightReducer(
  grid: Pick<ProjectGrid, 'getScaleFactors'>,
): (from: SpatialPoint, to: SpatialPoint) => SightReduction {
  const factors = new Map<SpatialPoint, ScaleFactors | null>();
  const gradients = new Map<SpatialPoint, number[]>();
  const getFactors = (point: SpatialPoint): ScaleFactors | null => {
    if (!factors.has(point)) factors.set(point, grid.getScaleFactors(point));
    return factors.get(point) ?? null;
  };
  const computeGradient = (point: SpatialPoint): number[] =>
    (['e', 'n'] as const).map((axis) => {
      const [start, end] = [
        getFactors(point),
        grid.getScaleFactors({ ...point, [axis]: point[axis] + GRADIENT_STEP }),
      ];
      return start && end ? Math.log(end.gridFactor / start.gridFactor) / GRADIENT_STEP : 0;
    });
  return (from, to) => {
    const gradient = gradients.get(from) ?? computeGradient(from);
    gradients.set(from, gradient);
    const [start, end] = [getFactors(from), getFactors(to)];
    return {
      scaleFactor: start && end ? (start.combinedFactor + end.combinedFactor) / 2 : 1,
      arcToChord:
        (gradient[1] * (to.e - from.e) - gradient[0] * (to.n - from.n)) / 2 / RADIANS_PER_DEGREE,
    };
  };
}
