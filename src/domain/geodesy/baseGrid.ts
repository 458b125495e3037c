import { normalizeSignedAngle } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';
import type { UtmZone } from '@/model/georeference';

import { computeHeightFactor } from './ellipsoid';
import type { GeographicPosition } from './projectGrid';
import { computeUtmDistortion, convertFromUtm, convertToUtm, UTM_FALSE_EASTING } from './utm';
import { getCentralMeridian, isFarOutsideZone } from './utmZone';

export interface Distortion {
  /** Grid distance ÷ distance on the grid's ellipsoid. */
  scaleFactor: number;
  /** Bearing of grid north, in degrees clockwise from true north. */
  convergence: number;
}

/** A coordinate system before site calibration. Positions are on the receiver's datum. */
export interface BaseGrid {
  convertToGrid(position: GeographicPosition): PlanePoint | null;
  convertToGeographic(point: PlanePoint): GeographicPosition | null;
  computeDistortion(position: GeographicPosition): Distortion | null;
  /** Height of the WGS 84 ellipsoid above the grid's ellipsoid, in metres. */
  computeEllipsoidSeparation(position: GeographicPosition): number;
  /** Whether a location, given in both forms, is in the system's area of use. */
  isInArea(position: GeographicPosition, point: PlanePoint): boolean;
}

/**
 * A zone extends 334 km from its meridian at the equator. This limit adds half a degree and still
 * excludes assumed coordinates with an easting of 100,000 or less.
 */
const MAX_UTM_MERIDIAN_DISTANCE_METRES = 390_000;

export function createUtmGrid(zone: UtmZone): BaseGrid {
  return {
    convertToGrid: (position) => convertToUtm(position, zone),
    convertToGeographic: (point) => convertFromUtm(point, zone),
    computeDistortion: (position) =>
      convertToUtm(position, zone) && computeUtmDistortion(position, zone),
    computeEllipsoidSeparation: () => 0,
    isInArea: (position, point) =>
      Math.abs(point.e - UTM_FALSE_EASTING) <= MAX_UTM_MERIDIAN_DISTANCE_METRES &&
      !isFarOutsideZone(zone, position),
  };
}

/** A local grid is 30 ppm from ground scale at this distance east or west of its origin. */
const LOCAL_GRID_RADIUS_METRES = 50_000;

/**
 * A Transverse Mercator grid with its zero at `origin`, where it has true north and the scale of the
 * ground at `ellipsoidalHeight`. Null when `origin` is outside the UTM range.
 */
export function createLocalGrid(
  origin: GeographicPosition,
  ellipsoidalHeight: number,
): BaseGrid | null {
  // Any zone serves once longitudes are turned to put the origin on its central meridian.
  const zone: UtmZone = { number: 31, hemisphere: 'N' };
  const longitudeOffset = getCentralMeridian(zone.number) - origin.longitude;
  const addLongitude = (position: GeographicPosition, offset: number): GeographicPosition => ({
    latitude: position.latitude,
    longitude: normalizeSignedAngle(position.longitude + offset),
  });
  const centre = addLongitude(origin, longitudeOffset);
  const zero = convertToUtm(centre, zone);
  if (!zero) return null;
  const utmFactor =
    computeUtmDistortion(centre, zone).scaleFactor *
    computeHeightFactor(origin.latitude, ellipsoidalHeight);

  return {
    convertToGrid(position) {
      const point = convertToUtm(addLongitude(position, longitudeOffset), zone);
      return point && { e: (point.e - zero.e) / utmFactor, n: (point.n - zero.n) / utmFactor };
    },
    convertToGeographic({ e, n }) {
      const point = { e: zero.e + e * utmFactor, n: zero.n + n * utmFactor };
      const position = convertFromUtm(point, zone);
      return position && addLongitude(position, -longitudeOffset);
    },
    computeDistortion(position) {
      const distortion = computeUtmDistortion(addLongitude(position, longitudeOffset), zone);
      return { ...distortion, scaleFactor: distortion.scaleFactor / utmFactor };
    },
    computeEllipsoidSeparation: () => 0,
    isInArea: (_, { e, n }) => Math.hypot(e, n) <= LOCAL_GRID_RADIUS_METRES,
  };
}
