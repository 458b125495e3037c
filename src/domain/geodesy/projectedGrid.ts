import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { ProjectedSystem } from '@/model/georeference';

import type { BaseGrid, Distortion } from './baseGrid';
import { selectDatumShift, shiftFromWgs84, shiftToWgs84 } from './datumShift';
import { computeRadii, type GeodeticPosition } from './ellipsoid';
import { containsPosition, isFarOutsideArea } from './geographicArea';
import type { GeographicPosition } from './projectGrid';
import type { Projection } from './projection';

/** Plans extend a little beyond the published area of their system. */
const AREA_MARGIN_DEGREES = 0.5;
/** Bounds a system that states no area. UTM reaches this half a degree outside its zone. */
const MAX_SCALE_DEVIATION = 0.0015;
/** About 100 m, at which rounding and truncation errors in a derivative are both under 1e-9. */
const DERIVATIVE_STEP_DEGREES = 0.001;

/**
 * Differentiates `projection` by central differences. Where the scale depends on direction (a
 * projection that is not conformal), the factor is the square root of the areal scale.
 */
function computeProjectionDistortion(
  projection: Projection,
  { latitude, longitude }: GeographicPosition,
): Distortion | null {
  const step = DERIVATIVE_STEP_DEGREES;
  if (Math.abs(latitude) + step >= 90) return null;
  const north = projection.convertToGrid({ latitude: latitude + step, longitude });
  const south = projection.convertToGrid({ latitude: latitude - step, longitude });
  const east = projection.convertToGrid({ latitude, longitude: longitude + step });
  const west = projection.convertToGrid({ latitude, longitude: longitude - step });
  if (!north || !south || !east || !west) return null;

  const { meridian, primeVertical } = computeRadii(projection.ellipsoid, latitude);
  const parallelRadius = primeVertical * Math.cos(latitude * RADIANS_PER_DEGREE);
  const ellipsoidArea = meridian * parallelRadius * (2 * step * RADIANS_PER_DEGREE) ** 2;
  const gridArea =
    (east.e - west.e) * (north.n - south.n) - (east.n - west.n) * (north.e - south.e);
  return {
    scaleFactor: Math.sqrt(Math.abs(gridArea) / ellipsoidArea),
    convergence: Math.atan2(south.e - north.e, north.n - south.n) / RADIANS_PER_DEGREE,
  };
}

/** Where no datum shift is known, positions have no coordinates: a zero shift is never assumed. */
export function createProjectedGrid(system: ProjectedSystem, projection: Projection): BaseGrid {
  function shiftToGridDatum(position: GeographicPosition): GeodeticPosition | null {
    const { latitude, longitude } = position;
    if (isFarOutsideArea(system.area, position)) return null;
    if (system.isReceiverOnDatum) return { latitude, longitude, height: 0 };
    const shift = selectDatumShift(system, position);
    return shift && shiftFromWgs84(shift.parameters, projection.ellipsoid, position);
  }

  function computeDistortion(position: GeographicPosition): Distortion | null {
    const shiftedPosition = shiftToGridDatum(position);
    return shiftedPosition && computeProjectionDistortion(projection, shiftedPosition);
  }

  return {
    convertToGrid(position) {
      const shiftedPosition = shiftToGridDatum(position);
      return shiftedPosition && projection.convertToGrid(shiftedPosition);
    },
    convertToGeographic(point) {
      const position = projection.convertToGeographic(point);
      if (!position || system.isReceiverOnDatum) return position;
      const shift = selectDatumShift(system, position);
      return shift && shiftToWgs84(shift.parameters, projection.ellipsoid, position);
    },
    computeDistortion,
    computeEllipsoidSeparation: (position) => shiftToGridDatum(position)?.height ?? 0,
    isInArea(position) {
      if (system.area) return containsPosition(system.area, position, AREA_MARGIN_DEGREES);
      const distortion = computeDistortion(position);
      return distortion !== null && Math.abs(distortion.scaleFactor - 1) <= MAX_SCALE_DEVIATION;
    },
  };
}
