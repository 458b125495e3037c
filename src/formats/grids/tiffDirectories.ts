import { strFromU8 } from 'fflate';

import { GridFileError } from '@/domain/geodesy/grids/gridFile';

/** The tags of TIFF 6.0, GeoTIFF 1.1 and GDAL that a grid uses. */
const TAGS = {
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  description: 270,
  stripOffsets: 273,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  planarConfiguration: 284,
  predictor: 317,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  sampleFormat: 339,
  pixelScale: 33550,
  tiePoint: 33922,
  geoKeys: 34735,
  metadata: 42112,
  noData: 42113,
} as const;

const VALUE_TYPES: Partial<
  Record<number, [size: number, getter: 'getUint8' | 'getUint16' | 'getUint32' | 'getFloat64']>
> = {
  1: [1, 'getUint8'],
  2: [1, 'getUint8'],
  3: [2, 'getUint16'],
  4: [4, 'getUint32'],
  12: [8, 'getFloat64'],
};
const ENTRY_SIZE = 12;
const CLASSIC_VERSION = 42;
const BIG_VERSION = 43;

/** The tags of one image. An absent tag is empty. A read outside the file throws `RangeError`. */
export interface TiffDirectory {
  isLittleEndian: boolean;
  readNumbers(tag: keyof typeof TAGS): number[];
  readText(tag: keyof typeof TAGS): string;
}

export function isTiff([first, second, third, fourth]: Uint8Array): boolean {
  return (
    first === second &&
    [0x49, 0x4d].includes(first) &&
    [CLASSIC_VERSION, BIG_VERSION].includes(third + fourth)
  );
}

function readDirectory(
  view: DataView,
  entryOffsets: number[],
  isLittleEndian: boolean,
): TiffDirectory {
  const offsetsByTag = new Map(
    entryOffsets.map((offset) => [view.getUint16(offset, isLittleEndian), offset]),
  );
  const readNumbers: TiffDirectory['readNumbers'] = (tag) => {
    const offset = offsetsByTag.get(TAGS[tag]);
    const type = offset && VALUE_TYPES[view.getUint16(offset + 2, isLittleEndian)];
    if (!offset || !type) return [];
    const [size, getter] = type;
    const length = view.getUint32(offset + 4, isLittleEndian);
    const start = size * length <= 4 ? offset + 8 : view.getUint32(offset + 8, isLittleEndian);
    if (start + size * length > view.byteLength)
      throw new RangeError(`tag ${tag} ends after the file`);
    return Array.from({ length }, (_, index) => view[getter](start + index * size, isLittleEndian));
  };
  return {
    isLittleEndian,
    readNumbers,
    readText: (tag) => strFromU8(Uint8Array.from(readNumbers(tag))).replaceAll('\0', ''),
  };
}

export function readTiffDirectories(view: DataView): TiffDirectory[] {
  const isLittleEndian = view.getUint8(0) === 0x49;
  if (view.getUint16(2, isLittleEndian) !== CLASSIC_VERSION)
    throw new GridFileError('unsupported', 'BigTIFF');
  const directories = new Map<number, TiffDirectory>();
  for (let start = view.getUint32(4, isLittleEndian); start !== 0;) {
    if (directories.has(start))
      throw new GridFileError('damaged', `the directory at ${start} repeats`);
    const length = view.getUint16(start, isLittleEndian);
    const entryOffsets = Array.from({ length }, (_, index) => start + 2 + index * ENTRY_SIZE);
    directories.set(start, readDirectory(view, entryOffsets, isLittleEndian));
    start = view.getUint32(start + 2 + length * ENTRY_SIZE, isLittleEndian);
  }
  return [...directories.values()];
}
