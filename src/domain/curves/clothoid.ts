/** A position relative to the start of a curve and the tangent there. */
export interface TangentOffset {
  along: number;
  /** Positive to the right. */
  offset: number;
  /** Change of direction since the start, in radians, positive to the right. */
  turn: number;
}

/** Five-point Gauss–Legendre nodes and weights on [-1, 1]. */
const NODES = [-0.906179845938664, -0.5384693101056831, 0, 0.5384693101056831, 0.906179845938664];
const WEIGHTS = [
  0.23692688505618908, 0.47862867049936647, 0.5688888888888889, 0.47862867049936647,
  0.23692688505618908,
];

/** Bounds curvature × length in one step, which keeps the relative quadrature error near 1e-12. */
const MAX_STEP_RADIANS = 0.1;

/**
 * The point at `length` along a curve whose curvature starts at `curvature` (1/m) and changes by
 * `curvatureRate` (1/m²). The direction is integrated numerically because the Fresnel series loses
 * precision between two nearly equal radii, where the clothoid's origin is far away.
 */
export function computeTangentOffset(
  curvature: number,
  curvatureRate: number,
  length: number,
): TangentOffset {
  const turn = (curvature + (curvatureRate * length) / 2) * length;
  if (curvatureRate === 0) {
    if (curvature === 0) return { along: length, offset: 0, turn: 0 };
    // 2 sin²(x/2) avoids the cancellation in 1 − cos x on a flat arc.
    const offset = (2 * Math.sin(turn / 2) ** 2) / curvature;
    return { along: Math.sin(turn) / curvature, offset, turn };
  }
  const maxCurvature = Math.max(Math.abs(curvature), Math.abs(curvature + curvatureRate * length));
  const stepCount = Math.max(1, Math.ceil((maxCurvature * Math.abs(length)) / MAX_STEP_RADIANS));
  const halfStep = length / stepCount / 2;
  let along = 0;
  let offset = 0;
  for (let step = 0; step < stepCount; step++) {
    for (let index = 0; index < NODES.length; index++) {
      const distance = (2 * step + 1 + NODES[index]) * halfStep;
      const direction = (curvature + (curvatureRate * distance) / 2) * distance;
      along += WEIGHTS[index] * Math.cos(direction);
      offset += WEIGHTS[index] * Math.sin(direction);
    }
  }
  return { along: along * halfStep, offset: offset * halfStep, turn };
}
