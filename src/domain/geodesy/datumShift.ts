import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { DatumShift, Georeference, ProjectedSystem } from '@/model/georeference';

import {
  convertFromGeocentric,
  convertToGeocentric,
  type Ellipsoid,
  type GeocentricVector,
  type GeodeticPosition,
  WGS84,
} from './ellipsoid';
import { containsPosition } from './geographicArea';
import type { GeographicPosition } from './projectGrid';

const RADIANS_PER_ARC_SECOND = RADIANS_PER_DEGREE / 3600;

/** PROJ's order of preference: by stated accuracy, with shifts for offshore use last. */
export function compareDatumShifts(first: DatumShift, second: DatumShift): number {
  const isOffshore = (shift: DatumShift): boolean => shift.areaName.includes('- offshore');
  return (
    Number(isOffshore(first)) - Number(isOffshore(second)) ||
    (first.accuracy ?? Number.MAX_VALUE) - (second.accuracy ?? Number.MAX_VALUE)
  );
}

/** The system's selected shift, else the preferred one at `position`; null when none is known. */
export function selectDatumShift(
  { datumShifts, datumShiftId }: ProjectedSystem,
  position: GeographicPosition | null,
): DatumShift | null {
  const shift = datumShifts.find(({ id, area }) =>
    datumShiftId === null
      ? area === null || (position !== null && containsPosition(area, position))
      : id === datumShiftId,
  );
  return shift ?? null;
}

/** Whether `system` needs a shift and has none at `site`, or none at all while that is not set. */
export function isDatumShiftUnknown(
  system: ProjectedSystem,
  site: GeographicPosition | undefined,
): boolean {
  if (system.isReceiverOnDatum) return false;
  return site ? selectDatumShift(system, site) === null : system.datumShifts.length === 0;
}

/** Metres. NAD83, the least geocentric frame that GNSS networks use, is 2.2 m from WGS 84. */
const MAX_GNSS_FRAME_OFFSET = 3;

/**
 * The name of the system's datum, if positions are shifted to it although it is a frame in which
 * RTK corrections are given, such as ETRS89 or GDA2020. Otherwise null.
 */
export function findShiftedGnssFrame(
  { system, site, grids }: Georeference,
  position: GeographicPosition | null,
): string | null {
  if (system.kind !== 'projected' || system.isReceiverOnDatum || grids?.shift) return null;
  const shift = selectDatumShift(system, site ?? position);
  const isGnssFrame = shift && Math.hypot(...shift.parameters.slice(0, 3)) < MAX_GNSS_FRAME_OFFSET;
  return isGnssFrame ? system.name.split(' / ')[0] : null;
}

/** Applies the small-angle rotation of `parameters`; a `sign` of −1 applies its transpose. */
function rotateVector(
  parameters: readonly number[],
  [x, y, z]: GeocentricVector,
  sign: number,
): GeocentricVector {
  const aboutX = sign * parameters[3] * RADIANS_PER_ARC_SECOND;
  const aboutY = sign * parameters[4] * RADIANS_PER_ARC_SECOND;
  const aboutZ = sign * parameters[5] * RADIANS_PER_ARC_SECOND;
  return [x - aboutZ * y + aboutY * z, y + aboutZ * x - aboutX * z, z - aboutY * x + aboutX * y];
}

/** The seven-parameter transformation of `DatumShift.parameters` (EPSG method 9606). */
export function applyHelmert(
  parameters: readonly number[],
  vector: GeocentricVector,
): GeocentricVector {
  const scale = 1 + parameters[6] * 1e-6;
  const [x, y, z] = rotateVector(parameters, vector, 1);
  return [parameters[0] + scale * x, parameters[1] + scale * y, parameters[2] + scale * z];
}

export function applyInverseHelmert(
  parameters: readonly number[],
  [x, y, z]: GeocentricVector,
): GeocentricVector {
  const scale = 1 + parameters[6] * 1e-6;
  return rotateVector(
    parameters,
    [(x - parameters[0]) / scale, (y - parameters[1]) / scale, (z - parameters[2]) / scale],
    -1,
  );
}

/**
 * Shifts a WGS 84 position to the datum that uses `ellipsoid`. As in PROJ's two-dimensional
 * operations, the position is taken on the WGS 84 ellipsoid, so the resulting height is the
 * separation of the two ellipsoids.
 */
export function shiftFromWgs84(
  parameters: readonly number[],
  ellipsoid: Ellipsoid,
  position: GeographicPosition,
): GeodeticPosition {
  const vector = applyInverseHelmert(parameters, convertToGeocentric(WGS84, position, 0));
  return convertFromGeocentric(ellipsoid, vector);
}

/**
 * The inverse of `shiftFromWgs84`. Applying the parameters forwards misses it by up to a few
 * centimetres, because the height is unknown and the rotation is linearized. One correction step
 * removes that, so converting a project to another grid and back does not move its points.
 */
export function shiftToWgs84(
  parameters: readonly number[],
  ellipsoid: Ellipsoid,
  position: GeographicPosition,
): GeographicPosition {
  const target = convertToGeocentric(ellipsoid, position, 0);
  const estimate = convertFromGeocentric(WGS84, applyHelmert(parameters, target));
  const [x, y, z] = convertToGeocentric(
    ellipsoid,
    shiftFromWgs84(parameters, ellipsoid, estimate),
    0,
  );
  const { latitude, longitude } = convertFromGeocentric(
    WGS84,
    applyHelmert(parameters, [2 * target[0] - x, 2 * target[1] - y, 2 * target[2] - z]),
  );
  return { latitude, longitude };
}
