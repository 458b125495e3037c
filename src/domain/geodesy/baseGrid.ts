import type { UtmZone } from '@/model/georeference';

import type { PlanePoint } from '../geometry/plane';
import type { GeographicPosition } from './projectGrid';
import { computeUtmDistortion, convertFromUtm, convertToUtm, UTM_FALSE_EASTING } from './utm';
import { isFarOutsideZone } from './utmZone';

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
