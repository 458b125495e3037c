/** Writes the list of published grids. Usage: npm run catalogue:grids -- PATH/proj.db */
import { writeFileSync } from 'node:fs';

import Database from 'better-sqlite3';

import { sortByKey } from '@/core/lists';
import { computeMinimum } from '@/core/statistics';
import type { GridOperation, PublishedGrid } from '@/domain/geodesy/grids/gridCatalogueFile';
import type { GeographicArea } from '@/model/georeference';

const OUTPUT_PATH = 'src/domain/geodesy/grids/grids.json';

/** National standards that the order of stated accuracy would put after another grid. */
const PREFERRED_FILE_NAMES = ['au_ga_AUSGeoid2020_20180201.tif', 'fr_ign_RAF20.tif'];

type OperationRecord = Omit<GridOperation, 'area'> &
  GeographicArea & {
    kind: PublishedGrid['kind'];
    fileName: string;
    originalName: string;
    oldName: string | null;
    datumCode: number;
  };

/**
 * Newest first. A shift must end in a frame that a receiver can give, on GRS 80 or WGS 84. Operations
 * to WGS 84 itself repeat another with a nominal accuracy. Chart datums, other special-purpose height datums
 * and global geoids are left out.
 */
const OPERATION_QUERY = `
  WITH operation AS (
    SELECT transformation.*, file.*, file.proj_method = 'hgridshift' AND NOT file.inverse_direction AS starts_at_datum
    FROM grid_transformation transformation
    JOIN grid_alternatives file ON file.original_grid_name = transformation.grid_name
    WHERE file.proj_method IN ('hgridshift', 'geoid_like') AND NOT transformation.deprecated
      AND transformation.auth_name IN ('EPSG', 'PROJ') AND file.url = 'https://cdn.proj.org/' || file.proj_grid_name)
  SELECT iif(proj_method = 'hgridshift', 'shift', 'geoid') AS kind, proj_grid_name AS fileName,
    original_grid_name AS originalName, old_proj_grid_name AS oldName, accuracy,
    datum.code AS datumCode, replace(datum.name, ' height', '') AS datumName, frame.name AS frameName,
    extent.name AS areaName, west_lon AS west, south_lat AS south, east_lon AS east, north_lat AS north
  FROM operation
  JOIN crs_view datum ON datum.auth_name = 'EPSG' AND datum.code = iif(starts_at_datum, source_crs_code, target_crs_code)
  JOIN geodetic_crs frame ON frame.auth_name = 'EPSG' AND frame.code = iif(starts_at_datum, target_crs_code, source_crs_code)
  JOIN geodetic_datum frame_datum ON (frame_datum.auth_name, frame_datum.code) = ('EPSG', frame.datum_code)
  JOIN usage ON (usage.object_table_name, usage.object_auth_name, usage.object_code)
    = ('grid_transformation', operation.auth_name, operation.code)
  JOIN extent ON (extent.auth_name, extent.code) = (usage.extent_auth_name, usage.extent_code)
  WHERE datum.type IN ('vertical', 'geographic 2D') AND datum.name NOT LIKE '%depth%' AND extent.name <> 'World'
    AND datum.name NOT LIKE 'GNTRANS%' AND datum.name NOT LIKE 'AVWS%'
    AND frame_datum.ellipsoid_code IN (7019, 7030)
  ORDER BY operation.code DESC`;

/** Includes the systems on the same datum with another prime meridian, such as NTF (Paris). */
const SYSTEM_QUERY = `
  SELECT projected.code FROM projected_crs projected
  JOIN geodetic_crs base ON (base.auth_name, base.code) = ('EPSG', projected.geodetic_crs_code)
  JOIN geodetic_datum datum ON (datum.auth_name, datum.code) = ('EPSG', base.datum_code)
  WHERE projected.auth_name = 'EPSG' AND NOT projected.deprecated
    AND (base.code = @datumCode OR (datum.prime_meridian_code <> 8901 AND base.name LIKE @datumName || ' (%)'))`;

function getGridName(fileName: string): string {
  return fileName
    .replace(/^[a-z]+_[a-z]+_|(_NTv2_OSGBtoETRS|_GB|_\d{8})?\.tif$/g, '')
    .replace(
      /^g(?:19|20)(\d\d)(b?)[a-z]\d+$/,
      (_, year, suffix) => `GEOID${year}${suffix.toUpperCase()}`,
    )
    .replaceAll('_', ' ');
}

const database = new Database(process.argv[2], { readonly: true });
const records = database.prepare(OPERATION_QUERY).all() as OperationRecord[];
const selectSystems = database.prepare(SYSTEM_QUERY).pluck();

const grids = [...new Set(records.map(({ fileName }) => fileName))].map(
  (fileName): PublishedGrid => {
    const fileRecords = records.filter((record) => record.fileName === fileName);
    const nationalRecords = fileRecords.filter(({ frameName }) => frameName !== 'WGS 84');
    const { kind } = fileRecords[0];
    const otherNames = fileRecords.flatMap(({ originalName, oldName }) => [
      originalName,
      oldName ?? '',
    ]);
    return {
      kind,
      name: getGridName(fileName),
      fileNames: [
        ...new Set([fileName, ...otherNames.filter((name) => /\.(gsb|gtx)$/i.test(name))]),
      ],
      sourceCodes:
        kind === 'shift' ? [...new Set(fileRecords.map(({ datumCode }) => datumCode))] : [],
      operations: (nationalRecords.length > 0 ? nationalRecords : fileRecords).map(
        ({ datumName, frameName, accuracy, areaName, west, south, east, north }) => ({
          datumName,
          frameName: frameName.replace(/-[A-Z]{3} \[(.+)\]/, ' ($1)'),
          accuracy,
          areaName,
          area: { west, south, east, north },
        }),
      ),
    };
  },
);
const systemCodes = Object.fromEntries(
  records
    .filter(({ kind }) => kind === 'shift')
    .map((record) => [record.datumCode, selectSystems.all(record)]),
);
const getRank = ({ fileNames, operations }: PublishedGrid): number =>
  PREFERRED_FILE_NAMES.includes(fileNames[0])
    ? 0
    : computeMinimum(operations, ({ accuracy }) => accuracy ?? Infinity);
const gridLines = sortByKey(grids, getRank)
  .map((grid) => JSON.stringify(grid))
  .join(',\n');
writeFileSync(
  OUTPUT_PATH,
  `{\n"systemCodes":${JSON.stringify(systemCodes)},\n"grids":[\n${gridLines}\n]\n}\n`,
);
console.log(`Wrote ${grids.length} grids to ${OUTPUT_PATH}`);
