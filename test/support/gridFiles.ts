import { deflateSync } from 'node:zlib';

// A lattice is { west, south, spacing, columnCount, rowCount, getValues(latitude, longitude) }, in
// degrees. Its values are a height, or shifts to the north and east in arc seconds.

function getNodeValues({ west, south, spacing, getValues }, columnIndex, rowIndex) {
  return getValues(south + rowIndex * spacing, west + columnIndex * spacing);
}

export function encodeGtx(lattice) {
  const { west, south, spacing, columnCount, rowCount } = lattice;
  const bytes = Buffer.alloc(40 + 4 * columnCount * rowCount);
  [south, west, spacing, spacing].forEach((value, index) => bytes.writeDoubleBE(value, 8 * index));
  [rowCount, columnCount].forEach((value, index) => bytes.writeInt32BE(value, 32 + 4 * index));
  for (let index = 0; index < columnCount * rowCount; index++) {
    const [height] = getNodeValues(lattice, index % columnCount, Math.floor(index / columnCount));
    bytes.writeFloatBE(height, 40 + 4 * index);
  }
  return new Uint8Array(bytes);
}

/** The first lattice is the parent of the others. By default the shift is from Airy 1830 to GRS 80. */
export function encodeNtv2(lattices, { axes = [6377563.396, 6378137], byteOrder = 'LE' } = {}) {
  const encodeRecords = (values) =>
    Object.entries(values).map(([name, value]) => {
      const record = Buffer.from(
        name.padEnd(8) + (typeof value === 'string' ? value : '').padEnd(8),
      );
      const type = /^NUM_|COUNT$/.test(name) ? 'Int32' : 'Double';
      if (typeof value === 'number') record[`write${type}${byteOrder}`](value, 8);
      return record;
    });
  const header = encodeRecords({
    NUM_OREC: 11,
    NUM_SREC: 11,
    NUM_FILE: lattices.length,
    GS_TYPE: 'SECONDS',
    VERSION: '1',
    SYSTEM_F: 'SOURCE',
    SYSTEM_T: 'TARGET',
    MAJOR_F: axes[0],
    MINOR_F: axes[0],
    MAJOR_T: axes[1],
    MINOR_T: axes[1],
  });
  const subgrids = lattices.flatMap((lattice, latticeIndex) => {
    const { columnCount, rowCount } = lattice;
    const [west, south, spacing] = [lattice.west, lattice.south, lattice.spacing].map(
      (degrees) => degrees * 3600,
    );
    const nodes = Buffer.alloc(16 * columnCount * rowCount);
    for (let index = 0; index < columnCount * rowCount; index++) {
      const [north, east] = getNodeValues(
        lattice,
        columnCount - 1 - (index % columnCount),
        Math.floor(index / columnCount),
      );
      nodes[`writeFloat${byteOrder}`](north, 16 * index);
      nodes[`writeFloat${byteOrder}`](-east, 16 * index + 4);
    }
    const records = encodeRecords({
      SUB_NAME: `G${latticeIndex}`,
      PARENT: latticeIndex > 0 ? 'G0' : 'NONE',
      CREATED: '',
      UPDATED: '',
      S_LAT: south,
      N_LAT: south + (rowCount - 1) * spacing,
      E_LONG: -west - (columnCount - 1) * spacing,
      W_LONG: -west,
      LAT_INC: spacing,
      LONG_INC: spacing,
      GS_COUNT: columnCount * rowCount,
    });
    return [...records, nodes];
  });
  return new Uint8Array(Buffer.concat([...header, ...subgrids, ...encodeRecords({ END: 0 })]));
}

/** Floats with the floating-point predictor and DEFLATE, as in PROJ's files. */
function encodeTile(lattice, left, top, size) {
  const [tile, sample] = [Buffer.alloc(4 * size * size), Buffer.alloc(4)];
  for (let y = 0; y < size; y++) {
    const row = tile.subarray(4 * size * y, 4 * size * (y + 1));
    for (let x = 0; x < size; x++) {
      sample.writeFloatBE(getNodeValues(lattice, left + x, lattice.rowCount - 1 - top - y)[0]);
      for (let plane = 0; plane < 4; plane++) row[plane * size + x] = sample[plane];
    }
    for (let index = row.length - 1; index > 0; index--) row[index] -= row[index - 1];
  }
  return deflateSync(tile);
}

export function encodeTiffGeoid(lattice, tileSize = 256) {
  const { west, south, spacing, columnCount, rowCount } = lattice;
  const parts = [Buffer.from('II*\0\0\0\0\0')];
  let size = 8;
  const appendPart = (part) => {
    parts.push(part);
    size += part.length;
    return size - part.length;
  };
  const tiles = [];
  for (let top = 0; top < rowCount; top += tileSize) {
    for (let left = 0; left < columnCount; left += tileSize)
      tiles.push(encodeTile(lattice, left, top, tileSize));
  }
  const shortValues = {
    256: columnCount,
    257: rowCount,
    258: 32,
    259: 8,
    262: 1,
    317: 3,
    322: tileSize,
    323: tileSize,
    339: 3,
  };
  const valuesByTag = {
    ...Object.fromEntries(
      Object.entries(shortValues).map(([tag, value]) => [tag, Uint16Array.of(value)]),
    ),
    324: Uint32Array.from(tiles, appendPart),
    325: Uint32Array.from(tiles, ({ length }) => length),
    33550: Float64Array.of(spacing, spacing, 0),
    33922: Float64Array.of(0, 0, 0, west, south + (rowCount - 1) * spacing, 0),
    34735: Uint16Array.of(1, 1, 1, 2, 1024, 0, 1, 2, 1025, 0, 1, 2),
    42112: Buffer.from(
      '<GDALMetadata><Item name="TYPE">VERTICAL_OFFSET_GEOGRAPHIC_TO_VERTICAL</Item></GDALMetadata>\0',
    ),
  };
  const entries = Object.entries(valuesByTag).map(([tag, values]) => {
    const bytes = Buffer.from(values.buffer, values.byteOffset, values.byteLength);
    const entry = Buffer.alloc(12);
    entry.writeUInt16LE(Number(tag));
    entry.writeUInt16LE({ 1: 2, 2: 3, 4: 4, 8: 12 }[values.BYTES_PER_ELEMENT], 2);
    entry.writeUInt32LE(values.length, 4);
    if (bytes.length <= 4) bytes.copy(entry, 8);
    else entry.writeUInt32LE(appendPart(bytes), 8);
    return entry;
  });
  const directory = Buffer.concat([Buffer.of(entries.length, 0), ...entries, Buffer.alloc(4)]);
  parts[0].writeUInt32LE(appendPart(directory), 4);
  return new Uint8Array(Buffer.concat(parts));
}

/** Ordnance Survey's test point TP09 in ETRS89, and its published coordinates and height. */
export const TP09 = {
  latitude: 51.4893656495,
  longitude: -0.1199255718,
  height: 66.057,
  e: 530624.974,
  n: 178388.464,
  z: 20.544,
};

const LONDON = { west: -1, south: 51, spacing: 0.5, columnCount: 5, rowCount: 3 };
/** Invented files for London: a shift of 2″ north and 6″ west, and a geoid at 45.5 m. */
export const LONDON_SHIFT = { ...LONDON, getValues: () => [2, -6] };
export const LONDON_GEOID = { ...LONDON, getValues: () => [45.5] };
