import { magvar } from 'magvar';

import type { GeographicPosition } from '../geodesy/projectGrid';

/**
 * Degrees clockwise from true to magnetic north at sea level, by the World Magnetic Model 2025.
 * `time` is in milliseconds since the Unix epoch. After 2029 the model is extrapolated.
 */
export function computeDeclination(
  { latitude, longitude }: GeographicPosition,
  time: number,
): number {
  return magvar(latitude, longitude, 0, new Date(time));
}
