export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Reduces an angle in degrees to the interval [0, 360). */
export function normalizeBearing(degrees: number): number {
  const remainder = degrees % 360;
  // Adding 360 to a tiny negative remainder rounds to 360, so the sum is reduced again.
  return remainder < 0 ? (remainder + 360) % 360 : remainder + 0;
}

/** Reduces an angle in degrees to the interval (-180, 180]. */
export function normalizeSignedAngle(degrees: number): number {
  const remainder = degrees % 360;
  if (remainder > 180) return remainder - 360;
  return remainder <= -180 ? remainder + 360 : remainder + 0;
}

/**
 * Sine and cosine of an angle in degrees. The angle is reduced to ±45° before conversion to
 * radians, so multiples of 90° give exactly 0 and ±1.
 */
export function computeSinCos(degrees: number): { sin: number; cos: number } {
  const quadrant = Math.round(degrees / 90);
  const radians = (degrees - quadrant * 90) * RADIANS_PER_DEGREE;
  const sin = Math.sin(radians);
  const cos = Math.cos(radians);
  switch (quadrant & 3) {
    case 0:
      return { sin, cos };
    case 1:
      return { sin: cos, cos: 0 - sin };
    case 2:
      return { sin: 0 - sin, cos: -cos };
    default:
      return { sin: -cos, cos: sin };
  }
}
