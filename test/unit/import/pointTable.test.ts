import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { writePointsCsv } from '@/formats/points/writePointsCsv';
import { assignColumn } from '@/formats/table/tableLayout';
import { METRIC_UNITS } from '@/quantities/units';

import { readContents, readFile } from '../../support/importFile';
import { buildPoint } from '../../support/records';

const listRows = ({ points }) =>
  points.map(({ name, e, n, height, code }) => [name, e, n, height, code]);
const readRows = (text, options = { coordinateOrder: 'en' }) =>
  listRows(readContents(text, options));
const ROW = ['007', 652100.125, 6862300.5, 35.21, 'PEG'];

test.each([
  'Point,Easting,Northing,Elevation,Description\n007,652100.125,6862300.5,35.21,PEG',
  'P,N,E,Z,D\r007,6862300.5,652100.125,35.21,PEG\r',
  'Levé du 3 mars;;;;\r\nN°;EST;NORD;Altitude;Code\r\n;;;;\r\n007;652 100,125;6 862 300,5;35,21;PEG',
  'Punktnummer\tHochwert\tRechtswert\tHöhe\tCode\n007\t6.862.300,5\t652.100,125\t35,21\tPEG',
  'Punto|Coordenada Este|Coordenada Norte|Cota|Código\n007|652100.125|6862300.5|35.21|PEG',
  'N,X (North),Y (East),H,Code\n007,"6,862,300.5","652,100.125",35.21,PEG',
  'sep=,\nName, E, N, RL, Code\n007, 6.52100125E+05, 6862300.5, 35.21, "PEG"\n\x1a',
  '  id   east   north   level   code\n  007  652100.125  6862300.500  35.210  PEG',
  'Point ID East North Level Code\n007 652100.125 6862300.5 35.21 PEG',
])('a header identifies the columns: %j', (text) => {
  const contents = readContents(text);
  expect(listRows(contents)).toEqual([ROW]);
  expect(contents).toMatchObject({
    unreadItems: [],
    layout: { unlabelledPair: null, ambiguousNumber: null },
  });
});

test.each([
  ['007,652100.125,6862300.5,35.21,PEG', ROW],
  ['007,PEG,652100.125,6862300.5,35.21', ROW],
  ['A,1.5,2.5,PEG', ['A', 1.5, 2.5, null, 'PEG']],
  ['1000.5 2000.5 3.5', ['', 1000.5, 2000.5, 3.5, '']],
  ['1 1000 2000 3 BLDG  CORN', ['1', 1000, 2000, 3, 'BLDG CORN']],
  ['1,1.5,2.5,,5/8" IR', ['1', 1.5, 2.5, null, '5/8" IR']],
])('columns are found without a usable header: %j', (text, row) => {
  expect(readContents(text).layout.unlabelledPair.order).toBeNull();
  expect(readRows(text)).toEqual([row]);
});

test('the order of X and Y is asked', () => {
  const text = 'name,Y,X\nA,1000.5,2000.5';
  expect(readContents(text).layout.unlabelledPair.order).toBeNull();
  expect(readRows(text, { coordinateOrder: 'ne' })[0].slice(1, 3)).toEqual([2000.5, 1000.5]);
});

test('reassigning the code column leaves the order open, and reassigning E settles it', () => {
  const text = '1,1000.5,2000.5,3.5,A,B';
  const { layout } = readContents(text);
  const recodedContents = readContents(text, assignColumn(layout, {}, 5, 'code'));
  expect(recodedContents).toMatchObject({
    points: [{ code: 'B' }],
    layout: { unlabelledPair: { order: null } },
  });
  const swappedContents = readContents(text, assignColumn(layout, {}, 2, 'easting'));
  expect(swappedContents).toMatchObject({
    points: [{ e: 2000.5, n: 1000.5 }],
    layout: { unlabelledPair: null },
  });
});

test.each([
  'name,lat,lon\nA,-33.8688,151.2093',
  `name,lat,lon\nA,33°52'07.68"S,151°12'33.48"E`,
  'name,Latitude (dd.mmss),Longitude (ddd.mmss)\nA,-33.520768,151.123348',
  'A,33 52 07.68 S,151 12 33.48 E',
])('latitude and longitude are read from %j', (text) => {
  const { points, isGeographic } = readContents(text);
  expect(isGeographic).toBe(true);
  expect(points[0].latitude).toBeCloseTo(-33.8688, 9);
  expect(points[0].longitude).toBeCloseTo(151.2093, 9);
});

test('a separator before three digits is asked unless another value explains it', () => {
  const text = 'P;E;N\n1;134,164;200,500';
  expect(readContents(text).layout.ambiguousNumber).toBe('134,164');
  expect(readRows(text, { decimalSeparator: ',' })[0][1]).toBe(134.164);
  expect(readRows(text, { decimalSeparator: '.' })[0][1]).toBe(134164);
  expect(readContents(`${text}\n2;1134,164;0,5`).layout.ambiguousNumber).toBeNull();
  expect(readContents('P;E;N\n1;1.000;200,5').layout.ambiguousNumber).toBe('1.000');
});

test.each([
  ['2,,20.5,3,X', 'both coordinates'],
  ['2,1O.5,20.5,3,X', '"1O.5" cannot be read as the easting'],
  ['2,10.5,20.5,#REF!,X', 'elevation'],
  ['2,10.5,6.25E+06,3,X', 'rounded'],
  ['2,10,5,20,5,3,X', 'more values'],
  ['Total,10.5,20.5,3', 'a total'],
])('the row %j is listed with its line and reason', (row, reason) => {
  const contents = readContents(`P,E,N,Z,D\n1,10.5,20.5,3,"two\nlines"\n\n${row}`);
  expect(contents).toMatchObject({
    points: [{ code: 'two\nlines' }],
    unreadItems: [{ lineNumber: 5, subject: row }],
  });
  expect(formatLabel(contents.unreadItems[0].reason)).toContain(reason);
});

test.each(['33.8688-', '91'])('the latitude %s is not read', (latitude) => {
  expect(readFile(`name,lat,lon\nA,${latitude},151\nB,33,151`).contents.points).toMatchObject([
    { name: 'B' },
  ]);
});

test('a ditto mark does not swallow the next row', () => {
  expect(readRows('1,1.5,2.5,3,"\n2,4.5,5.5,6,"\n3,7.5,8.5,9,X')).toHaveLength(3);
});

test('a name with a space does not shift the coordinates of a space-separated file', () => {
  const contents = readContents('A 10.5 20.5 3.5\nCP 1 10.5 20.5 3.5\nB 10.5 20.5 3.5');
  expect(contents.unreadItems).toMatchObject([{ lineNumber: 2 }]);
});

test.each([
  ['Name,Longitude,Latitude,Elevation,Ellipsoidal height\nA,8.2,44.1,,47.2', 'ellipsoid', 47.2],
  ['Name,Easting,Northing,Elevation,Ellipsoidal height\nA,8.2,44.1,47.2,47.2', 'ellipsoid', 47.2],
  ['ID,Latitude,Longitude,Elevation,Ortho Height\n1,44.1,8.2,47.2,0.000', 'ellipsoid', 47.2],
  ['Name,Lon,Lat,Ellipsoidal height,Orthometric height\nA,8.2,44.1,47.2,1.8', 'seaLevel', 1.8],
  ['Name,Lon,Lat,Height\nA,8.2,44.1,47.2', null, 47.2],
])('the height reference of %j is %s', (text, heightReference, height) => {
  expect(readContents(text)).toMatchObject({ heightReference, points: [{ height }] });
});

test('legacy text is flagged until its encoding is chosen, and UTF-16 is read', () => {
  const text = 'P,E,N,D\n1,1.5,2.5,Ø300';
  const bytes = Buffer.from(text, 'latin1');
  expect(readFile(bytes).undecodableExcerpt).toContain('\ufffd300');
  expect(readRows(bytes, { encoding: 'windows-1252' })[0][4]).toBe('Ø300');
  expect(readRows(Buffer.from(`\ufeff${text}`, 'utf16le'))[0][4]).toBe('Ø300');
  expect(readFile(Buffer.from(text, 'utf16le')).undecodableExcerpt).not.toBeNull();
});

test('a row on another zone than the first is left out', () => {
  const contents = readContents('name,easting,northing,zone\nA,1.5,2.5,56S\nB,1.5,2.5,55S');
  expect(contents).toMatchObject({
    declaredSystem: '56S',
    metresPerUnit: 1,
    unreadItems: [{ lineNumber: 3 }],
  });
});

test("the app's own CSV round-trips names, codes, the unit and coordinates to 0.1 mm", () => {
  const text = fc
    .string({ unit: fc.constantFrom(...`07a=+-@'",;|<&é \n`), maxLength: 8 })
    .map((value) => value.trim())
    .filter(Boolean);
  const length = fc.double({ min: -1e7, max: 1e7, noNaN: true });
  const record = fc.record({ name: text, code: text, e: length, n: length, z: length });
  const grid = { code: 'EPSG:6428', convertToGeographic: () => null };
  const units = { ...METRIC_UNITS, lengthUnit: 'us-ft' };
  fc.assert(
    fc.property(fc.array(record, { minLength: 1, maxLength: 5 }), (records) => {
      const points = records.map(({ name, ...values }) => buildPoint('site', name, values));
      const contents = readContents(completeJob(writePointsCsv(points, grid, units)));
      expect(contents.declaredSystem).toBe('EPSG:6428');
      expect(contents.points).toMatchObject(records.map(({ name, code }) => ({ name, code })));
      contents.points.forEach(({ e, n, height: z }, index) => {
        for (const [axis, value] of Object.entries({ e, n, z })) {
          expect(value * contents.metresPerUnit).toBeCloseTo(records[index][axis], 4);
        }
      });
    }),
    { seed: 6, numRuns: 200 },
  );
});
