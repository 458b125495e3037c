/** The only module that imports proj4. Load it with `import()`. */
import proj4, { type ProjectionDefinition } from 'proj4';

import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';

import { type Ellipsoid, WGS84 } from './ellipsoid';
import type { GeographicPosition } from './projectGrid';
import { createTransverseMercator, MAX_MERIDIAN_OFFSET_DEGREES } from './transverseMercator';

/**
 * A map projection without its datum shift. Longitudes are from Greenwich and coordinates are in
 * metres, whatever the definition's prime meridian and unit.
 */
export interface Projection {
  ellipsoid: Ellipsoid;
  convertToGrid(position: GeographicPosition): PlanePoint | null;
  convertToGeographic(point: PlanePoint): GeographicPosition | null;
}

export type ProjectionFactory = (definition: string) => Projection;

/** proj4 copies the parsed definition onto its projection object. */
export type ParsedProjection = Omit<ProjectionDefinition, 'forward' | 'inverse'> &
  InstanceType<typeof proj4.Proj>;

/** An inverse is accepted when its forward projection is this close to the given coordinates. */
const INVERSE_TOLERANCE_METRES = 1e-4;
const MAX_INVERSE_ITERATION_COUNT = 6;

/** Parses PROJ or WKT text. Throws when proj4 cannot read it or lacks its method. */
export function parseProjection(definition: string): ParsedProjection {
  return new proj4.Proj(definition);
}

/**
 * Most national grids are Transverse Mercator, for which the app's series is several times as fast
 * as proj4's without a JIT. `convertWithProj4` serves every other method, and far positions.
 */
function selectForwardProjection(
  {
    names,
    axis,
    a,
    es,
    k0 = 1,
    lat0 = 0,
    long0 = 0,
    x0 = 0,
    y0 = 0,
    from_greenwich = 0,
  }: ParsedProjection,
  convertWithProj4: Projection['convertToGrid'],
): Projection['convertToGrid'] {
  const isTransverseMercator = names.some((name) => /^(e?tmerc|utm)$/.test(name));
  if (!isTransverseMercator || axis.includes('w') || !(es > 0)) return convertWithProj4;
  const { projectPosition } = createTransverseMercator(
    { semiMajorAxis: Number(a), eccentricitySquared: es },
    k0,
  );
  const meridian = (long0 + from_greenwich) / RADIANS_PER_DEGREE;
  const equatorN = y0 - projectPosition(lat0 / RADIANS_PER_DEGREE, 0, 0, 0).n;
  if (!Number.isFinite(x0 + equatorN)) return convertWithProj4;
  return (position) => {
    const offset = position.longitude - meridian;
    return Math.abs(offset) <= MAX_MERIDIAN_OFFSET_DEGREES && Math.abs(position.latitude) < 90
      ? projectPosition(position.latitude, offset, x0, equatorN)
      : convertWithProj4(position);
  };
}

export function createProjection(definition: string): Projection {
  const parsedProjection = parseProjection(definition);
  const primeMeridian = parsedProjection.from_greenwich ?? 0;
  // A south-oriented grid keeps its westing in `e` and its southing in `n`. That is a half turn,
  // so plane geometry still holds and bearings count from south, as they do on its plans.
  const sign = parsedProjection.axis.includes('w') && parsedProjection.axis.includes('s') ? -1 : 1;

  const convertToGrid = selectForwardProjection(parsedProjection, ({ latitude, longitude }) => {
    const x = longitude * RADIANS_PER_DEGREE - primeMeridian;
    const result = parsedProjection.forward({ x, y: latitude * RADIANS_PER_DEGREE });
    if (!result || !Number.isFinite(result.x + result.y)) return null;
    return { e: sign * result.x, n: sign * result.y };
  });

  // Some inverses are truncated series (Cassini), and most return an arbitrary position for
  // coordinates off the map, so the result is corrected until it projects back onto `point`.
  function convertToGeographic(point: PlanePoint): GeographicPosition | null {
    let { e, n } = point;
    for (let iteration = 0; iteration < MAX_INVERSE_ITERATION_COUNT; iteration++) {
      const result = parsedProjection.inverse({ x: sign * e, y: sign * n });
      if (!result || !Number.isFinite(result.x) || !(Math.abs(result.y) <= Math.PI / 2)) break;
      const position = {
        latitude: result.y / RADIANS_PER_DEGREE,
        longitude: normalizeSignedAngle((result.x + primeMeridian) / RADIANS_PER_DEGREE),
      };
      const gridPosition = convertToGrid(position);
      if (!gridPosition) break;
      const errorE = point.e - gridPosition.e;
      const errorN = point.n - gridPosition.n;
      if (Math.hypot(errorE, errorN) <= INVERSE_TOLERANCE_METRES) return position;
      e += errorE;
      n += errorN;
    }
    return null;
  }

  // Web Mercator applies the formulas of a sphere to latitudes on the WGS 84 ellipsoid.
  const isAuxiliarySphere = parsedProjection.es === 0 && parsedProjection.a === WGS84.semiMajorAxis;
  const ellipsoid = isAuxiliarySphere
    ? WGS84
    : { semiMajorAxis: Number(parsedProjection.a), eccentricitySquared: parsedProjection.es };
  return { ellipsoid, convertToGrid, convertToGeographic };
}
