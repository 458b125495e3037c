import { convertToGeocentric, WGS84 } from '@/domain/geodesy/ellipsoid';
import { interpolateArea } from '@/domain/geodesy/geographicArea';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { createProjection, type Projection } from '@/domain/geodesy/projection';
import { computeDistance } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';
import type { GeographicArea } from '@/model/georeference';

import { parseCoordinateRows, type ProjInstallation } from './projCommands';
import type { SourceSystem } from './projDatabase';

export const TOLERANCE_METRES = 0.001;

export type ProjectionCheck =
  | { isVerified: true; definition: string; projection: Projection; maxError: number }
  | { isVerified: false; reason: string };

const SAMPLE_FRACTIONS = [0.013, 0.487, 0.991];

/** A 3 × 3 lattice that reaches the corners of `area`. */
export function createSamplePositions(area: GeographicArea): GeographicPosition[] {
  return SAMPLE_FRACTIONS.flatMap((eastFraction) =>
    SAMPLE_FRACTIONS.map((northFraction) => interpolateArea(area, eastFraction, northFraction)),
  );
}

/** The chord between two positions, in metres. */
export function computeSeparation(first: GeographicPosition, second: GeographicPosition): number {
  const from = convertToGeocentric(WGS84, first, 0);
  const to = convertToGeocentric(WGS84, second, 0);
  return Math.hypot(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
}

/** PROJ's coordinates in `system`, in metres, for positions in the system `geographicCode`. */
export async function convertWithProj(
  proj: ProjInstallation,
  geographicCode: number,
  system: SourceSystem,
  positions: GeographicPosition[],
): Promise<PlanePoint[]> {
  const input = positions.map(({ latitude, longitude }) => `${latitude} ${longitude}\n`).join('');
  const args = ['-f', '%.6f', `EPSG:${geographicCode}`, `EPSG:${system.epsgCode}`];
  const rows = parseCoordinateRows(await proj.runCommand('cs2cs', args, input));
  const eastingIndex = /^(Easting|Westing)$/.test(system.axisNames[0]) ? 0 : 1;
  return positions.map((_, index) => ({
    e: (rows[index]?.[eastingIndex] ?? NaN) * system.metresPerUnit,
    n: (rows[index]?.[1 - eastingIndex] ?? NaN) * system.metresPerUnit,
  }));
}

/** Compares the app's forward and inverse projection with PROJ's across the area of use. */
export async function verifyProjection(
  proj: ProjInstallation,
  system: SourceSystem,
): Promise<ProjectionCheck> {
  // Bearings would run anticlockwise on a grid with only one reversed axis.
  if (system.axisNames.includes('Westing') !== system.axisNames.includes('Southing')) {
    return { isVerified: false, reason: 'mirrored axes' };
  }
  const output = await proj.runCommand('projinfo', [`EPSG:${system.epsgCode}`, '-o', 'PROJ', '-q']);
  const definition = output.trim().replace(/ \+(no_defs|type=crs|(towgs84|nadgrids)=\S+)/g, '');
  if (!definition.startsWith('+proj=')) return { isVerified: false, reason: 'no PROJ string' };

  const positions = createSamplePositions(system.extent);
  const expectedPoints = await convertWithProj(
    proj,
    system.geographicCode,
    system,
    positions.map(({ latitude, longitude }) => ({
      latitude,
      longitude: longitude - system.primeMeridian,
    })),
  );
  let projection: Projection;
  try {
    projection = createProjection(definition);
  } catch {
    return { isVerified: false, reason: 'method not in proj4' };
  }
  const errors = positions.flatMap((position, index) => {
    const point = projection.convertToGrid(position);
    const inverse = projection.convertToGeographic(expectedPoints[index]);
    if (!point || !inverse) return Infinity;
    return [computeDistance(point, expectedPoints[index]), computeSeparation(inverse, position)];
  });
  const maxError = Math.max(...errors);
  return maxError <= TOLERANCE_METRES
    ? { isVerified: true, definition, projection, maxError }
    : { isVerified: false, reason: `differs from PROJ by ${maxError.toPrecision(3)} m` };
}
