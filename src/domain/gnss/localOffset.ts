import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';

import { computeRadii, WGS84 } from '../geodesy/ellipsoid';
import type { GeographicPosition } from '../geodesy/projectGrid';

/** From the WGS 84 radii of curvature in the prime vertical and in the meridian. */
function computeMetresPerDegree(latitude: number): PlanePoint {
  const { meridian, primeVertical } = computeRadii(WGS84, latitude);
  const cos = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    // The floor keeps the inverse finite at a pole.
    e: primeVertical * RADIANS_PER_DEGREE * Math.max(cos, Number.EPSILON),
    n: meridian * RADIANS_PER_DEGREE,
  };
}

/**
 * Metres east and north from `origin` to `position`, to first order: within 1 mm over 50 m below
 * latitude 60°. Valid across the antimeridian.
 */
export function computeLocalOffset(
  origin: GeographicPosition,
  position: GeographicPosition,
): PlanePoint {
  const scale = computeMetresPerDegree(origin.latitude);
  return {
    e: normalizeSignedAngle(position.longitude - origin.longitude) * scale.e,
    n: (position.latitude - origin.latitude) * scale.n,
  };
}

/** The inverse of `computeLocalOffset`. */
export function applyLocalOffset(
  origin: GeographicPosition,
  offset: PlanePoint,
): GeographicPosition {
  const scale = computeMetresPerDegree(origin.latitude);
  return {
    latitude: origin.latitude + offset.n / scale.n,
    longitude: normalizeSignedAngle(origin.longitude + offset.e / scale.e),
  };
}
