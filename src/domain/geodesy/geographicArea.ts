import { normalizeBearing, normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { GeographicArea } from '@/model/georeference';

import type { GeographicPosition } from './projectGrid';

/** About 55 km: farther than one job extends, and nearer than a false origin usually lies. */
const SITE_RADIUS_DEGREES = 0.5;
/** The same allowance as a UTM zone has. */
const MAX_AREA_OVERRUN_DEGREES = 3;

function getLongitudeSpan({ west, east }: GeographicArea): number {
  return east >= west ? east - west : east - west + 360;
}

/** Whether `position` is in `area`, extended on each side by `margin` degrees. */
export function containsPosition(
  area: GeographicArea,
  { latitude, longitude }: GeographicPosition,
  margin = 0,
): boolean {
  return (
    latitude >= area.south - margin &&
    latitude <= area.north + margin &&
    normalizeBearing(longitude - area.west + margin) <= getLongitudeSpan(area) + 2 * margin
  );
}

/** Whether `position` is too far from a system's `area` for its coordinates to mean anything. */
export function isFarOutsideArea(
  area: GeographicArea | null,
  position: GeographicPosition,
): boolean {
  return area !== null && !containsPosition(area, position, MAX_AREA_OVERRUN_DEGREES);
}

/** The position at the given fractions of the width and height; the centre by default. */
export function interpolateArea(
  area: GeographicArea,
  eastFraction = 0.5,
  northFraction = 0.5,
): GeographicPosition {
  return {
    latitude: area.south + (area.north - area.south) * northFraction,
    longitude: normalizeSignedAngle(area.west + getLongitudeSpan(area) * eastFraction),
  };
}

/** The solid angle of `area` in steradians. */
export function computeAreaSize(area: GeographicArea): number {
  const height =
    Math.sin(area.north * RADIANS_PER_DEGREE) - Math.sin(area.south * RADIANS_PER_DEGREE);
  return getLongitudeSpan(area) * RADIANS_PER_DEGREE * height;
}

export function isNearSite(
  site: GeographicPosition | undefined,
  position: GeographicPosition,
): boolean {
  if (!site) return false;
  const eastOffset =
    normalizeSignedAngle(position.longitude - site.longitude) *
    Math.cos(site.latitude * RADIANS_PER_DEGREE);
  return Math.hypot(eastOffset, position.latitude - site.latitude) <= SITE_RADIUS_DEGREES;
}
