import {
  applyHelmert,
  applyInverseHelmert,
  compareDatumShifts,
  shiftFromWgs84,
} from '@/domain/geodesy/datumShift';
import type { Ellipsoid, GeocentricVector } from '@/domain/geodesy/ellipsoid';
import type { DatumShift, GeographicArea } from '@/model/georeference';
import { DEGREES_PER_GON } from '@/quantities/units';

import { parseCoordinateRows, type ProjInstallation } from './projCommands';
import type { SourceSystem } from './projDatabase';
import { computeSeparation, createSamplePositions } from './verifyProjection';

export interface SourceShift extends DatumShift {
  area: GeographicArea;
  pipeline: string;
}

export const WGS84_GEOGRAPHIC_CODE = 4326;

/** The position vector parameters of one `helmert` or `molobadekas` step, ignoring its `+inv`. */
function parseHelmertStep(step: string): number[] {
  const getValue = (name: string): number =>
    Number(new RegExp(`\\+${name}=(\\S+)`).exec(step)?.[1] ?? 0);
  const rotationSign = step.includes('coordinate_frame') ? -1 : 1;
  const rotations = ['rx', 'ry', 'rz'].map((name) => rotationSign * getValue(name));
  const linearPart = [0, 0, 0, ...rotations, getValue('s')];
  // A rotation about a pivot equals the same rotation about the origin with another translation.
  // The linearized rotation is not orthogonal, so the pivot's image is refined for the inverse
  // direction, which is the one that the app applies.
  const [x, y, z] = ['px', 'py', 'pz'].map(getValue);
  const roundTrip = applyInverseHelmert(linearPart, applyHelmert(linearPart, [x, y, z]));
  const image = applyHelmert(linearPart, [
    2 * x - roundTrip[0],
    2 * y - roundTrip[1],
    2 * z - roundTrip[2],
  ]);
  const translation = ['x', 'y', 'z'].map(
    (axis, index) => getValue(axis) + getValue(`p${axis}`) - image[index],
  );
  return [...translation, ...linearPart.slice(3)];
}

/** Merges the Helmert steps of `pipeline`. Rotations and scales are small enough to add. */
function mergeHelmertSteps(pipeline: string): number[] {
  let translation: GeocentricVector = [0, 0, 0];
  let rotationsAndScale = [0, 0, 0, 0];
  for (const step of pipeline.split('+step')) {
    if (!/\+proj=(helmert|molobadekas)/.test(step)) continue;
    const parameters = parseHelmertStep(step);
    const sign = step.includes('+inv') ? -1 : 1;
    translation = (sign < 0 ? applyInverseHelmert : applyHelmert)(parameters, translation);
    rotationsAndScale = rotationsAndScale.map((sum, index) => sum + sign * parameters[3 + index]);
  }
  return [
    ...translation.map((value) => Number(value.toFixed(5))),
    ...rotationsAndScale.map((value) => Number(value.toFixed(7))),
  ];
}

function parseOperation(text: string): SourceShift {
  const heading = /^(.+?), (.+?), (?:([\d.]+) m|unknown accuracy), (.*)$/m.exec(text);
  const bounds = [...text.matchAll(/BBOX\[([^\]]+)\]/g)].at(-1);
  if (!heading || !bounds) throw new Error(`Unexpected projinfo operation: ${text}`);
  const [, identifier, name, accuracy, areaName] = heading;
  const [south, west, north, east] = bounds[1].split(',').map(Number);
  const pipeline = /^\+proj=.*$/m.exec(text)?.[0] ?? '';
  const shortName =
    name
      .replaceAll('Inverse of ', '')
      .split(' + ')
      .filter((step) => !/^(Conversion from|Null geographic offset|axis order change)/.test(step))
      .join(' + ') || 'None needed';
  const epsgCode = /EPSG\)?:(\d+)$/.exec(identifier)?.[1];
  return {
    id: epsgCode ? `EPSG:${epsgCode}` : shortName,
    name: shortName,
    accuracy: accuracy === undefined ? null : Number(accuracy),
    area: { west, south, east, north },
    areaName,
    parameters: mergeHelmertSteps(pipeline),
    pipeline,
  };
}

/**
 * The operations that PROJ considers between WGS 84 and the datum of `system`, most preferred
 * first. Its "ballpark" operation, which is a zero shift of unknown accuracy, is left out.
 */
export async function readDatumShifts(
  proj: ProjInstallation,
  system: SourceSystem,
): Promise<SourceShift[]> {
  const { west, south, east, north } = system.extent;
  const output = await proj.runCommand('projinfo', [
    ...['-s', `EPSG:${system.geographicCode}`, '-t', `EPSG:${WGS84_GEOGRAPHIC_CODE}`],
    ...['--bbox', [west, south, east, north].join(','), '--spatial-test', 'intersects'],
    ...['--grid-check', 'discard_missing', '--hide-ballpark'],
    ...['-o', 'PROJ,WKT2:2019', '--single-line'],
  ]);
  return output
    .split(/^Operation No\. \d+:$/m)
    .slice(1)
    .map(parseOperation)
    .sort(compareDatumShifts);
}

/** The largest distance in metres between the app's result for `shift` and its PROJ pipeline's. */
export async function measureShiftError(
  proj: ProjInstallation,
  shift: SourceShift,
  ellipsoid: Ellipsoid,
  primeMeridian: number,
): Promise<number> {
  const positions = createSamplePositions(shift.area);
  const input = positions.map(({ latitude, longitude }) => `${latitude} ${longitude} 0\n`).join('');
  const args = ['-I', '-d', '12', ...shift.pipeline.split(' ')];
  const rows = parseCoordinateRows(await proj.runCommand('cct', args, input));
  const degreesPerUnit = shift.pipeline.includes('xy_in=grad') ? DEGREES_PER_GON : 1;
  const errors = positions.map((position, index) =>
    computeSeparation(shiftFromWgs84(shift.parameters, ellipsoid, position), {
      latitude: rows[index]?.[0] * degreesPerUnit,
      longitude: rows[index]?.[1] * degreesPerUnit + primeMeridian,
    }),
  );
  return Math.max(...errors);
}
