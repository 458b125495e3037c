import { type GridFile, GridFileError, type Subgrid } from '@/domain/geodesy/grids/gridFile';

/** Every record is an 8-character name and an 8-byte value. A node is four 32-bit floats. */
const RECORD_SIZE = 16;
const HEADER_RECORD_COUNT = 11;
const HEADER_SIZE = HEADER_RECORD_COUNT * RECORD_SIZE;
const ARC_SECONDS_PER_UNIT = new Map([
  ['SECONDS', 1],
  ['MINUTES', 60],
  ['DEGREES', 3600],
]);

function readText(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 8))
    .replaceAll('\0', '')
    .trim();
}

export function isNtv2(bytes: Uint8Array): boolean {
  return readText(bytes, 0) === 'NUM_OREC';
}

/** Reads a binary NTv2 file of either byte order. Its longitudes are positive to the west. */
export function readNtv2(bytes: Uint8Array, view: DataView): GridFile {
  if (bytes.length < HEADER_SIZE) throw new GridFileError('damaged', 'the header is incomplete');
  const isLittleEndian = view.getInt32(8, true) === HEADER_RECORD_COUNT;
  const getValueOffset = (recordIndex: number, start = 0): number =>
    start + recordIndex * RECORD_SIZE + 8;
  const readDouble = (recordIndex: number, start = 0): number =>
    view.getFloat64(getValueOffset(recordIndex, start), isLittleEndian);
  const unitName = readText(bytes, getValueOffset(3)).toUpperCase();
  const unit = ARC_SECONDS_PER_UNIT.get(unitName);
  if (!unit) throw new GridFileError('unsupported', `GS_TYPE is "${unitName}"`);

  const subgrids: Subgrid[] = [];
  const subgridCount = view.getInt32(getValueOffset(2), isLittleEndian);
  for (let start = HEADER_SIZE; subgrids.length < subgridCount;) {
    const [south, north, east, west, rowSpacing, columnSpacing] = [4, 5, 6, 7, 8, 9].map(
      (recordIndex) => (readDouble(recordIndex, start) * unit) / 3600,
    );
    const columnCount = Math.round((west - east) / columnSpacing) + 1;
    const rowCount = Math.round((north - south) / rowSpacing) + 1;
    const nodeCount = view.getUint32(getValueOffset(10, start), isLittleEndian);
    const nodeStart = start + HEADER_SIZE;
    start = nodeStart + nodeCount * RECORD_SIZE;
    if (nodeCount !== columnCount * rowCount || start > bytes.length) {
      throw new GridFileError(
        'damaged',
        `GS_COUNT ${nodeCount} fits neither the extent nor the size`,
      );
    }
    subgrids.push({
      west: -west,
      south,
      columnSpacing,
      rowSpacing,
      columnCount,
      rowCount,
      readNode(bandIndex, columnIndex, rowIndex) {
        const offset = nodeStart + ((rowIndex + 1) * columnCount - 1 - columnIndex) * RECORD_SIZE;
        return bandIndex === 0
          ? view.getFloat32(offset, isLittleEndian) * unit
          : view.getFloat32(offset + 4, isLittleEndian) * -unit;
      },
    });
  }
  const source = { name: readText(bytes, getValueOffset(5)), semiMajorAxis: readDouble(7) };
  const target = { name: readText(bytes, getValueOffset(6)), semiMajorAxis: readDouble(9) };
  // AUSGeoid puts geoid heights in the same container.
  if (target.name.startsWith('AHD'))
    throw new GridFileError('unsupported', `SYSTEM_T is "${target.name}"`);
  return { kind: 'shift', subgrids, source, target };
}
