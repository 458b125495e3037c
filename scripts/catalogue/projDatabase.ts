import Database from 'better-sqlite3';

import type { CatalogueFile } from '@/domain/geodesy/catalogue/catalogueFile';
import { computeAreaSize } from '@/domain/geodesy/geographicArea';
import type { GeographicArea } from '@/model/georeference';
import { DEGREES_PER_GON } from '@/quantities/units';

export interface Extent extends GeographicArea {
  name: string;
  description: string;
}

export interface SourceSystem {
  epsgCode: number;
  name: string;
  methodName: string;
  geographicCode: number;
  /** Degrees east of Greenwich. */
  primeMeridian: number;
  /** In the order in which PROJ prints coordinates, for example `['Northing', 'Easting']`. */
  axisNames: string[];
  unitName: string;
  metresPerUnit: number;
  extent: Extent;
}

export interface SourceDatabase {
  versions: CatalogueFile['versions'];
  systems: SourceSystem[];
  extents: Extent[];
}

type SystemRecord = Omit<SourceSystem, 'axisNames' | 'extent'> & {
  primeMeridianUnitCode: number;
  firstAxisName: string;
  secondAxisName: string;
  extentCode: number;
};

const GON_UNIT_CODE = 9105;
const SEXAGESIMAL_UNIT_CODE = 9110;

const EXTENT_QUERY = `
  SELECT code, name, description,
    west_lon AS west, south_lat AS south, east_lon AS east, north_lat AS north
  FROM extent WHERE auth_name = 'EPSG' ORDER BY deprecated, code`;

const SYSTEM_QUERY = `
  SELECT crs.code AS epsgCode, crs.name, conversion.method_name AS methodName,
    geographic.code AS geographicCode,
    meridian.longitude AS primeMeridian, meridian.uom_code AS primeMeridianUnitCode,
    first_axis.name AS firstAxisName, second_axis.name AS secondAxisName,
    unit.name AS unitName, unit.conv_factor AS metresPerUnit, usage.extent_code AS extentCode
  FROM projected_crs crs
  JOIN conversion ON (conversion.auth_name, conversion.code) = ('EPSG', crs.conversion_code)
  JOIN geodetic_crs geographic
    ON (geographic.auth_name, geographic.code) = ('EPSG', crs.geodetic_crs_code)
  JOIN geodetic_datum datum ON (datum.auth_name, datum.code) = ('EPSG', geographic.datum_code)
  JOIN prime_meridian meridian
    ON (meridian.auth_name, meridian.code) = ('EPSG', datum.prime_meridian_code)
  JOIN axis first_axis
    ON (first_axis.auth_name, first_axis.coordinate_system_code, first_axis.coordinate_system_order)
      = ('EPSG', crs.coordinate_system_code, 1)
  JOIN axis second_axis
    ON (second_axis.auth_name, second_axis.coordinate_system_code, second_axis.coordinate_system_order)
      = ('EPSG', crs.coordinate_system_code, 2)
  JOIN unit_of_measure unit ON (unit.auth_name, unit.code) = ('EPSG', first_axis.uom_code)
  JOIN usage ON (usage.object_table_name, usage.object_auth_name, usage.object_code)
    = ('projected_crs', 'EPSG', crs.code)
  WHERE crs.auth_name = 'EPSG' AND NOT crs.deprecated
  ORDER BY crs.code`;

function convertToDegrees(value: number, unitCode: number): number {
  if (unitCode === GON_UNIT_CODE) return value * DEGREES_PER_GON;
  if (unitCode !== SEXAGESIMAL_UNIT_CODE) return value;
  const [degrees, digits] = Math.abs(value).toFixed(10).split('.');
  const seconds = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2)) / 1e6;
  return Math.sign(value) * (Number(degrees) + seconds / 3600);
}

/** Reads the current EPSG projected systems. One with several areas of use gets the largest. */
export function readProjDatabase(databasePath: string): SourceDatabase {
  const database = new Database(databasePath, { readonly: true });
  const metadata = Object.fromEntries(
    database.prepare('SELECT key, value FROM metadata').raw().all() as [string, string][],
  );
  const extentRecords = database.prepare(EXTENT_QUERY).all() as (Extent & { code: number })[];
  const systemRecords = database.prepare(SYSTEM_QUERY).all() as SystemRecord[];
  database.close();

  const extentsByCode = new Map(extentRecords.map(({ code, ...extent }) => [code, extent]));
  const systemsByCode = new Map<number, SourceSystem>();
  for (const record of systemRecords) {
    const extent = extentsByCode.get(record.extentCode);
    if (!extent) throw new Error(`EPSG:${record.epsgCode} has no extent ${record.extentCode}`);
    const previous = systemsByCode.get(record.epsgCode);
    if (previous && computeAreaSize(previous.extent) >= computeAreaSize(extent)) continue;
    systemsByCode.set(record.epsgCode, {
      ...record,
      primeMeridian: convertToDegrees(record.primeMeridian, record.primeMeridianUnitCode),
      axisNames: [record.firstAxisName, record.secondAxisName],
      extent,
    });
  }
  return {
    versions: {
      epsg: metadata['EPSG.VERSION'],
      epsgDate: metadata['EPSG.DATE'],
      proj: metadata['PROJ.VERSION'],
    },
    systems: [...systemsByCode.values()],
    extents: [...extentsByCode.values()],
  };
}
