import { includeIf } from '@/core/lists';
import { isWkt } from '@/domain/geodesy/definitionErrors';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { formatUtmZone, getCentralMeridian, getUtmEpsgCode } from '@/domain/geodesy/utmZone';
import type { ProjectedSystem } from '@/model/georeference';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import type { ExportRequest } from '../exportRequest';

type ProjParameters = Partial<Record<string, string>>;

/** The `.prj` of a shapefile, and the unit in which its coordinates must therefore be. */
export interface Prj {
  /** Null when the system is not set, or cannot be written as Esri WKT. */
  wkt: string | null;
  metresPerUnit: number;
}

const NATURAL_ORIGIN = {
  lon_0: 'Central_Meridian',
  lat_1: 'Standard_Parallel_1',
  lat_2: 'Standard_Parallel_2',
  k: 'Scale_Factor',
  lat_0: 'Latitude_Of_Origin',
};
const CENTRE = {
  k: 'Scale_Factor',
  alpha: 'Azimuth',
  lonc: 'Longitude_Of_Center',
  lon_0: 'Longitude_Of_Center',
  lat_0: 'Latitude_Of_Center',
  gamma: 'XY_Plane_Rotation',
  h_0: 'Height',
};

/** Esri's method and parameter names for a PROJ method, and the values that PROJ leaves implicit. */
const METHODS: Partial<
  Record<string, [name: string, parameterNames: Record<string, string>, defaults?: ProjParameters]>
> = {
  tmerc: ['Transverse_Mercator', NATURAL_ORIGIN, { k: '1', lon_0: '0' }],
  lcc: ['Lambert_Conformal_Conic', NATURAL_ORIGIN],
  sterea: ['Double_Stereographic', NATURAL_ORIGIN, { k: '1' }],
  aea: ['Albers', NATURAL_ORIGIN],
  laea: ['Lambert_Azimuthal_Equal_Area', NATURAL_ORIGIN],
  cass: ['Cassini', NATURAL_ORIGIN, { k: '1' }],
  poly: ['Polyconic', NATURAL_ORIGIN],
  somerc: ['Hotine_Oblique_Mercator_Azimuth_Center', CENTRE, { k: '1', alpha: '90' }],
  omerc: ['Rectified_Skew_Orthomorphic_Center', CENTRE],
  col_urban: ['IGAC_Plano_Cartesiano', CENTRE],
  nzmg: ['New_Zealand_Map_Grid', { lon_0: 'Longitude_Of_Origin', lat_0: 'Latitude_Of_Origin' }],
};
const UNSUPPORTED_PARAMETER = /\+(axis|pm|hyperbolic)\b/;
const UNIT_NAMES: Record<LengthUnit, string> = { m: 'Meter', ft: 'Foot', 'us-ft': 'Foot_US' };

function formatUnit(metresPerUnit: number): string {
  const unit = findLengthUnit(metresPerUnit);
  return `UNIT["${unit ? UNIT_NAMES[unit] : 'Unknown'}",${metresPerUnit}]`;
}

function parseParameters(definition: string): ProjParameters {
  const values: ProjParameters = Object.fromEntries(
    Array.from(definition.matchAll(/\+(\w+)=?(\S*)/g), ([, key, value]) => [key, value]),
  );
  if (values.proj !== 'utm') return { lat_0: '0', k: values.k_0, gamma: values.alpha, ...values };
  return {
    ...values,
    proj: 'tmerc',
    lat_0: '0',
    lon_0: String(getCentralMeridian(Number(values.zone))),
    k: '0.9996',
    x_0: '500000',
    y_0: 'south' in values ? '10000000' : '0',
  };
}

async function loadEsriWkt({
  name,
  definition,
  epsgCode,
  metresPerUnit,
}: Pick<ProjectedSystem, 'name' | 'definition' | 'epsgCode' | 'metresPerUnit'>): Promise<
  string | null
> {
  if (isWkt(definition)) return definition;
  const values = parseParameters(definition);
  const [methodName, parameterNames = {}, defaults = {}] = METHODS[values.proj ?? ''] ?? [];
  const parameters = [
    ['False_Easting', Number(values.x_0 ?? 0) / metresPerUnit] as const,
    ['False_Northing', Number(values.y_0 ?? 0) / metresPerUnit] as const,
    ...Object.entries(parameterNames).flatMap(([key, parameterName]) => {
      const value = values[key] ?? defaults[key];
      return value === undefined ? [] : [[parameterName, Number(value)] as const];
    }),
  ];
  if (
    !methodName ||
    UNSUPPORTED_PARAMETER.test(definition) ||
    parameters.some(([, value]) => Number.isNaN(value))
  )
    return null;

  const { createProjection } = await import('@/domain/geodesy/projection');
  const { semiMajorAxis, eccentricitySquared } = createProjection(definition).ellipsoid;
  const inverseFlattening =
    eccentricitySquared && (1 + Math.sqrt(1 - eccentricitySquared)) / eccentricitySquared;
  // EPSG names a projected system "datum / projection".
  const [datumName] = name.split(' / ');
  const spheroid = `SPHEROID["${values.ellps ?? datumName}",${semiMajorAxis},${formatTrimmed(inverseFlattening, 9)}]`;
  const shift = values.towgs84 ? `,TOWGS84[${values.towgs84}]` : '';
  const nodes = [
    `GEOGCS["${datumName}",DATUM["${datumName}",${spheroid}${shift}],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`,
    `PROJECTION["${'no_uoff' in values ? methodName.replace('Center', 'Natural_Origin') : methodName}"]`,
    ...parameters.map(
      ([parameterName, value]) => `PARAMETER["${parameterName}",${Number(value.toPrecision(15))}]`,
    ),
    formatUnit(metresPerUnit),
    ...includeIf(epsgCode !== null, `AUTHORITY["EPSG","${epsgCode}"]`),
  ];
  return `PROJCS["${name}",${nodes.join(',')}]`;
}

export async function loadPrj(
  { units, georeference: { system } }: ExportRequest['project'],
  { isCalibrated }: Pick<ProjectGrid, 'isCalibrated'>,
): Promise<Prj> {
  const projectUnit = METRES_PER_UNIT[units.lengthUnit];
  // Calibrated coordinates are no longer those of the system.
  if (system.kind === 'local' || isCalibrated) {
    return { wkt: `LOCAL_CS["Site grid",${formatUnit(projectUnit)}]`, metresPerUnit: projectUnit };
  }
  if (system.kind === 'projected')
    return { wkt: await loadEsriWkt(system), metresPerUnit: system.metresPerUnit };
  const { zone } = system;
  if (!zone) return { wkt: null, metresPerUnit: projectUnit };
  const wkt = await loadEsriWkt({
    name: `WGS 84 / UTM zone ${formatUtmZone(zone)}`,
    definition: `+proj=utm +zone=${zone.number} ${zone.hemisphere === 'S' ? '+south ' : ''}+ellps=WGS84`,
    epsgCode: getUtmEpsgCode(zone),
    metresPerUnit: 1,
  });
  return { wkt, metresPerUnit: 1 };
}
