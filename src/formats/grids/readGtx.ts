import {
  type GridFile,
  GridFileError,
  isGeographicLattice,
  type Subgrid,
} from '@/domain/geodesy/grids/gridFile';

const HEADER_SIZE = 40;
const NO_DATA = Math.fround(-88.8888);
/** Metres. Publishers also write large values for a node with no height. */
const MAX_HEIGHT = 900;

function readLattice(view: DataView): Omit<Subgrid, 'readNode'> {
  const [south, west, rowSpacing, columnSpacing] = [0, 8, 16, 24].map((offset) =>
    view.getFloat64(offset),
  );
  return {
    south,
    west,
    rowSpacing,
    columnSpacing,
    rowCount: view.getUint32(32),
    columnCount: view.getUint32(36),
  };
}

/** GTX has no signature, so its header must describe a lattice on the earth. */
export function isGtx(view: DataView): boolean {
  return view.byteLength >= HEADER_SIZE && isGeographicLattice(readLattice(view));
}

/** Reads NOAA's GTX: big-endian 32-bit floats, in rows from the south. */
export function readGtx(view: DataView): GridFile {
  const lattice = readLattice(view);
  const { columnCount, rowCount } = lattice;
  if (view.byteLength !== HEADER_SIZE + 4 * columnCount * rowCount) {
    throw new GridFileError(
      'damaged',
      `${view.byteLength} bytes for ${columnCount} by ${rowCount} nodes`,
    );
  }
  const readNode: Subgrid['readNode'] = (_, columnIndex, rowIndex) => {
    const height = view.getFloat32(HEADER_SIZE + 4 * (rowIndex * columnCount + columnIndex));
    return height === NO_DATA || Math.abs(height) >= MAX_HEIGHT ? NaN : height;
  };
  return { kind: 'geoid', subgrids: [{ ...lattice, readNode }], source: {}, target: {} };
}
