import { type GridFile, GridFileError, type Subgrid } from '@/domain/geodesy/grids/gridFile';
import type { GridKind } from '@/model/georeference';
import { METRES_PER_UNIT } from '@/quantities/units';

import { readTiffDirectories, type TiffDirectory } from './tiffDirectories';
import { createSampleReader } from './tiffRaster';

/** Reads PROJ's Geodetic TIFF grid format, in which each subgrid is one image. */

const GRID_KINDS = new Map<string | undefined, GridKind>([
  ['HORIZONTAL_OFFSET', 'shift'],
  ['VERTICAL_OFFSET_GEOGRAPHIC_TO_VERTICAL', 'geoid'],
]);
const BAND_NAMES = { shift: ['latitude_offset', 'longitude_offset'], geoid: ['geoid_undulation'] };
/** The size of each unit in that of `Subgrid.readNode`. */
const UNIT_SIZES = {
  shift: new Map([
    [undefined, 1],
    ['arc-second', 1],
    ['degree', 3600],
  ]),
  geoid: new Map([
    [undefined, 1],
    ['metre', 1],
    ['US survey foot', METRES_PER_UNIT['us-ft']],
  ]),
};
const GEO_KEYS = { modelType: 1024, rasterType: 1025, geodeticSystem: 2048 };
const PROJECTED_MODEL = 1;
const PIXEL_IS_POINT = 2;

/** By item name, followed for a band by `/` and its index. */
type Metadata = ReadonlyMap<string, string>;

function readMetadata({ readText }: TiffDirectory): Metadata {
  const items = readText('metadata').matchAll(
    /<Item name="([^"]+)"(?: sample="(\d+)")?[^>]*>([^<]*)</g,
  );
  return new Map(
    Array.from(items, ([, name, band, value]) => [band ? `${name}/${band}` : name, value]),
  );
}

function readGeoKey(
  { readNumbers }: TiffDirectory,
  key: keyof typeof GEO_KEYS,
): number | undefined {
  return readNumbers('geoKeys').find(
    (_, index, values) => index % 4 === 3 && values[index - 3] === GEO_KEYS[key],
  );
}

function readBands(
  kind: GridKind,
  metadata: Metadata,
  bandCount: number,
): { index: number; scale: number; offset: number }[] {
  const descriptions = Array.from(
    { length: bandCount },
    (_, index) => metadata.get(`DESCRIPTION/${index}`) ?? BAND_NAMES[kind][index],
  );
  return BAND_NAMES[kind].map((name) => {
    const index = descriptions.indexOf(name);
    const unitName = metadata.get(`UNITTYPE/${index}`);
    const unitSize = UNIT_SIZES[kind].get(unitName);
    if (index < 0 || !unitSize)
      throw new GridFileError('unsupported', `${name} is band ${index}, in "${unitName}"`);
    const factor = metadata.get(`positive_value/${index}`) === 'west' ? -unitSize : unitSize;
    return {
      index,
      scale: factor * Number(metadata.get(`SCALE/${index}`) ?? 1),
      offset: factor * Number(metadata.get(`OFFSET/${index}`) ?? 0),
    };
  });
}

function readSubgrid(
  bytes: Uint8Array,
  directory: TiffDirectory,
  kind: GridKind,
  metadata: Metadata,
): Subgrid {
  const { readNumbers, readText } = directory;
  const [[columnCount], [rowCount], [bandCount = 1]] = (
    ['width', 'height', 'samplesPerPixel'] as const
  ).map(readNumbers);
  const [columnSpacing, rowSpacing] = readNumbers('pixelScale');
  const [tieColumn, tieRow, , longitude, latitude] = readNumbers('tiePoint');
  const nodeOffset = readGeoKey(directory, 'rasterType') === PIXEL_IS_POINT ? 0 : 0.5;
  const readSample = createSampleReader(bytes, directory);
  const bands = readBands(kind, metadata, bandCount);
  const noData = Math.fround(parseFloat(readText('noData')));
  return {
    west: longitude + (nodeOffset - tieColumn) * columnSpacing,
    south: latitude - (nodeOffset - tieRow + rowCount - 1) * rowSpacing,
    columnSpacing,
    rowSpacing,
    columnCount,
    rowCount,
    readNode(bandIndex, columnIndex, rowIndex) {
      const { index, scale, offset } = bands[bandIndex];
      const sample = readSample(index, columnIndex, rowCount - 1 - rowIndex);
      return Math.fround(sample) === noData ? NaN : sample * scale + offset;
    },
  };
}

export function readGeoTiffGrid(bytes: Uint8Array, view: DataView): GridFile {
  // An overview has no position of its own.
  const directories = readTiffDirectories(view).filter(
    ({ readNumbers }) => readNumbers('tiePoint').length > 0,
  );
  const [first] = directories;
  const metadata = first && readMetadata(first);
  if (!metadata?.has('TYPE')) throw new GridFileError('unrecognized', 'the TIFF has no TYPE item');
  const kind = GRID_KINDS.get(metadata.get('TYPE'));
  const method = metadata.get('interpolation_method') ?? 'bilinear';
  if (!kind || method !== 'bilinear' || readGeoKey(first, 'modelType') === PROJECTED_MODEL) {
    throw new GridFileError(
      'unsupported',
      `TYPE is ${metadata.get('TYPE')}, with ${method} interpolation`,
    );
  }
  const [, sourceName, targetName] =
    /^(?:From )?(.+?) \(EPSG:\d+\) to (.+?) \(EPSG/.exec(first.readText('description')) ?? [];
  return {
    kind,
    // Later images leave out the items that they share with the first.
    subgrids: directories.map((directory) =>
      readSubgrid(bytes, directory, kind, new Map([...metadata, ...readMetadata(directory)])),
    ),
    source: { name: sourceName, epsgCode: readGeoKey(first, 'geodeticSystem') },
    target: {
      name: targetName,
      epsgCode: Number(metadata.get('target_crs_epsg_code')) || undefined,
    },
  };
}
