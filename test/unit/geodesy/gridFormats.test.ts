import fc from 'fast-check';
import proj4 from 'proj4';

import { GridFileError } from '@/domain/geodesy/grids/gridFile';
import { createGridGeoid, createGridShift } from '@/domain/geodesy/grids/sampleGrid';
import { readGridFile } from '@/formats/grids/readGridFile';

import { encodeGtx, encodeNtv2, encodeTiffGeoid } from '../../support/gridFiles';

/** Bilinear interpolation reproduces this exactly. It crosses the antimeridian. */
const computeHeight = (latitude, longitude) => 20 + (latitude + 40) * (longitude - 175);
const GEOID = {
  west: 178,
  south: -42,
  spacing: 0.125,
  columnCount: 41,
  rowCount: 25,
  getValues: (...position) => [computeHeight(...position)],
};
const PARENT = {
  west: -2,
  south: 50,
  spacing: 0.5,
  columnCount: 9,
  rowCount: 7,
  getValues: (latitude, longitude) => [2 + Math.sin(longitude), -6 + Math.cos(latitude)],
};
const CHILD = {
  west: 0,
  south: 51,
  spacing: 0.125,
  columnCount: 5,
  rowCount: 5,
  getValues: () => [9, 18],
};

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

describe.each([
  ['GTX', encodeGtx],
  ['GeoTIFF', (lattice) => encodeTiffGeoid(lattice, 16)],
])('a %s geoid', (_, encodeFile) => {
  const { getHeight } = createGridGeoid(readGridFile(encodeFile(GEOID)));

  test('is interpolated up to its edges', () => {
    fc.assert(
      fc.property(createRange(-42, -39), createRange(178, 183), (latitude, longitude) => {
        const position = { latitude, longitude: longitude > 180 ? longitude - 360 : longitude };
        expect(getHeight(position)).toBeCloseTo(computeHeight(latitude, longitude), 5);
      }),
      { seed: 1 },
    );
  });

  test('has no height outside them', () => {
    const positions = [
      [-42.01, 179],
      [-38.99, 179],
      [-40, 177.99],
      [-40, -176.99],
    ];
    expect(positions.map(([latitude, longitude]) => getHeight({ latitude, longitude }))).toEqual([
      NaN,
      NaN,
      NaN,
      NaN,
    ]);
  });
});

test('a GTX cell beside a node without a value has no height', () => {
  const { getHeight } = createGridGeoid(
    readGridFile(encodeGtx({ ...GEOID, getValues: (latitude) => [latitude > -40 ? -88.8888 : 7] })),
  );
  expect([-40.01, -39.99].map((latitude) => getHeight({ latitude, longitude: 179 }))).toEqual([
    7,
    NaN,
  ]);
});

test.each(['LE', 'BE'])(
  'an NTv2 file in %s order shifts as proj4 does, in both directions',
  (byteOrder) => {
    const bytes = encodeNtv2([PARENT], { byteOrder });
    proj4.nadgrid(byteOrder, bytes.buffer);
    const converter = proj4(`+proj=longlat +ellps=airy +nadgrids=${byteOrder}`, 'WGS84');
    const { shiftForward, shiftInverse } = createGridShift(readGridFile(bytes));
    const matchPosition = ([longitude, latitude]) => ({
      latitude: expect.closeTo(latitude, 9),
      longitude: expect.closeTo(longitude, 9),
    });
    fc.assert(
      fc.property(createRange(50.1, 52.9), createRange(-1.9, 1.9), (latitude, longitude) => {
        expect(shiftForward({ latitude, longitude })).toEqual(
          matchPosition(converter.forward([longitude, latitude])),
        );
        expect(shiftInverse({ latitude, longitude })).toEqual(
          matchPosition(converter.inverse([longitude, latitude])),
        );
      }),
      { seed: 1 },
    );
  },
);

test('an NTv2 subgrid replaces its parent', () => {
  const { shiftForward } = createGridShift(readGridFile(encodeNtv2([PARENT, CHILD])));
  expect(shiftForward({ latitude: 51.25, longitude: 0.25 })).toEqual({
    latitude: 51.2525,
    longitude: 0.255,
  });
});

describe.each([
  ['GTX', encodeGtx(GEOID)],
  ['GeoTIFF', encodeTiffGeoid(GEOID, 16)],
  ['NTv2', encodeNtv2([PARENT, CHILD])],
])('%s', (_, bytes) => {
  test('that is cut short is refused as damaged', () => {
    fc.assert(
      fc.property(fc.integer({ min: 40, max: bytes.length - 17 }), (size) => {
        expect(() => readGridFile(bytes.slice(0, size))).toThrow('is damaged');
      }),
      { seed: 1 },
    );
  });

  test('with a changed byte is read, or refused with a GridFileError', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -300, max: 400 }),
        fc.integer({ min: 1, max: 255 }),
        (offset, mask) => {
          const changedBytes = bytes.slice();
          changedBytes[(offset + bytes.length) % bytes.length] ^= mask;
          try {
            for (const subgrid of readGridFile(changedBytes).subgrids)
              subgrid.readNode(0, 0, subgrid.rowCount - 1);
            return true;
          } catch (error) {
            return error instanceof GridFileError;
          }
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
