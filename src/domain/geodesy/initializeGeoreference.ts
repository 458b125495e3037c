import type { CoordinateSystem, Georeference } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';

import { selectDatumShift } from './datumShift';
import { isFarOutsideArea } from './geographicArea';
import type { GeographicPosition } from './projectGrid';
import { findUtmZone, isFarOutsideZone, isInUtmRange } from './utmZone';

type InitialPosition = GeographicPosition &
  Partial<Pick<GnssObservation, 'rawHeight' | 'heightReference' | 'poleHeight'>>;

/** Rounds down to 0.01°, which never crosses the edge of a UTM zone or the equator. */
export function coarsenDegrees(degrees: number): number {
  return Math.floor(degrees * 100) / 100;
}

/** Whether `position` is more than 3° outside the area of an EPSG or pasted system. */
export function isFarOutsideSystem(
  system: CoordinateSystem,
  position: GeographicPosition,
): boolean {
  return system.kind === 'projected' && isFarOutsideArea(system.area, position);
}

/** Sets the zone or the datum shift for `position`, where `system` has none yet. */
export function locateSystem(
  system: CoordinateSystem,
  position: GeographicPosition,
): CoordinateSystem {
  if (system.kind === 'utm' && system.zone === null) {
    const zone = findUtmZone(position);
    if (zone) return { ...system, zone };
  }
  if (system.kind === 'projected' && system.datumShiftId === null) {
    const shift = selectDatumShift(system, position);
    if (shift) return { ...system, datumShiftId: shift.id };
  }
  return system;
}

/**
 * The georeference to store with a point at `position`. The first point sets the UTM zone or the
 * datum shift and the site; the first with a height sets the site height. Returns `georeference`
 * itself when nothing changes.
 */
export function initializeGeoreference(
  georeference: Georeference,
  position: InitialPosition,
): Georeference {
  if (isFarOutsideSystem(georeference.system, position)) return georeference;
  let nextGeoreference = georeference;
  const system = locateSystem(georeference.system, position);
  if (system !== georeference.system) nextGeoreference = { ...nextGeoreference, system };
  if (!nextGeoreference.site) {
    const latitude = coarsenDegrees(position.latitude);
    const longitude = coarsenDegrees(position.longitude);
    nextGeoreference = { ...nextGeoreference, site: { latitude, longitude } };
  }
  if (!nextGeoreference.siteHeight && typeof position.rawHeight === 'number') {
    const value = Math.round(position.rawHeight - (position.poleHeight ?? 0));
    const reference = position.heightReference === 'ellipsoid' ? 'ellipsoid' : 'seaLevel';
    nextGeoreference = { ...nextGeoreference, siteHeight: { value, reference } };
  }
  return nextGeoreference;
}

/**
 * The georeference to store with typed or imported `points`: their median elevation becomes the site
 * height, where none is set. Returns `georeference` itself when nothing changes.
 */
export function initializeSiteHeight(
  georeference: Georeference,
  points: readonly { z: number | null }[],
): Georeference {
  if (georeference.siteHeight) return georeference;
  const elevation = computeMedianElevation(points);
  if (elevation === null) return georeference;
  return { ...georeference, siteHeight: { value: Math.round(elevation), reference: 'seaLevel' } };
}

export function computeMedianElevation(points: readonly { z: number | null }[]): number | null {
  // Files write 0 or -9999 for a missing elevation.
  const elevations = Float64Array.from(points, (point) => point.z ?? 0)
    .filter((z) => z !== 0 && isSiteHeightInRange(z))
    .sort();
  return elevations.length > 0 ? elevations[Math.floor(elevations.length / 2)] : null;
}

/** `georeference` as the stored `points` would have set it up, had it been chosen before them. */
export function initializeFromPoints(
  georeference: Georeference,
  points: readonly SurveyPoint[],
): Georeference {
  const firstObservation = points.find((point) => point.observation)?.observation;
  const locatedGeoreference = firstObservation
    ? initializeGeoreference(georeference, firstObservation)
    : georeference;
  return initializeSiteHeight(locatedGeoreference, points);
}

/** Whether `height`, in metres, lies between the Dead Sea and Everest. */
export function isSiteHeightInRange(height: number): boolean {
  return height >= -500 && height <= 9000;
}

/** Whether a fix is more than 3° of longitude outside the project's UTM zone. */
export function isFarOutsideProjectZone(
  { system }: Georeference,
  position: GeographicPosition,
): boolean {
  if (system.kind !== 'utm' || system.zone === null) return false;
  return isInUtmRange(position.latitude) && isFarOutsideZone(system.zone, position);
}

/** Metres. No UTM easting is smaller, and assumed origins such as 100000/100000 are. */
const MIN_GRID_COORDINATE = 110_000;

/** Whether `points` look like map grid coordinates while the first fix is still to choose the grid. */
export function isGridUndecided(
  { system }: Georeference,
  points: readonly Pick<SurveyPoint, 'e' | 'n'>[],
): boolean {
  if (system.kind !== 'utm' || system.zone !== null) return false;
  return points.some(
    ({ e, n }) => Math.max(Math.abs(e ?? 0), Math.abs(n ?? 0)) >= MIN_GRID_COORDINATE,
  );
}
