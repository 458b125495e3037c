import { type GridFile, GridFileError, isGeographicLattice } from '@/domain/geodesy/grids/gridFile';

import { readGeoTiffGrid } from './readGeoTiffGrid';
import { isGtx, readGtx } from './readGtx';
import { isNtv2, readNtv2 } from './readNtv2';
import { isTiff } from './tiffDirectories';

/** The one `import()` target for grid files. */

function readBySignature(bytes: Uint8Array): GridFile {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (isTiff(bytes)) return readGeoTiffGrid(bytes, view);
  if (isNtv2(bytes)) return readNtv2(bytes, view);
  if (isGtx(view)) return readGtx(view);
  throw new GridFileError('unrecognized', 'it is not GeoTIFF, NTv2 or GTX');
}

/** Reads the headers of a shift grid or a geoid, and its nodes on demand. Throws `GridFileError`. */
export function readGridFile(bytes: Uint8Array): GridFile {
  let file: GridFile;
  try {
    file = readBySignature(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new GridFileError('damaged', error.message) : error;
  }
  if (file.subgrids.length === 0 || !file.subgrids.every(isGeographicLattice)) {
    throw new GridFileError('damaged', 'a subgrid does not lie on the earth');
  }
  return file;
}
