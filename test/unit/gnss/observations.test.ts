import fc from 'fast-check';
import Papa from 'papaparse';

import { completeJob } from '@/core/job';
import { createProjectGrid } from '@/domain/geodesy/createProjectGrid';
import { averageGnssObservations } from '@/domain/gnss/averageObservations';
import { correctHeights } from '@/domain/gnss/correctHeights';
import { createObservation, isAccuracyWithin, needsHeightReference } from '@/domain/gnss/fix';
import { computeLocalOffset } from '@/domain/gnss/localOffset';
import { formatZoneCell, writePointsCsv } from '@/formats/points/writePointsCsv';
import { createPoint } from '@/model/point';
import { METRIC_UNITS } from '@/quantities/units';

const FIX = {
  latitude: -33.8688,
  longitude: 151.2093,
  rawHeight: 498.45,
  heightReference: 'ellipsoid',
  horizontalAccuracy: 3,
  verticalAccuracy: 5,
  mocked: false,
  fixTime: 1000,
  receivedAt: 0,
};
const SETTINGS = { poleHeight: 0, receiverHeightReference: null };
const GRID = createProjectGrid(
  { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
  { geoid: { getHeight: () => 47.48 }, createProjection: null },
);

const createSample = (values) => createObservation({ ...FIX, ...values }, SETTINGS);

function createObservedPoint(values) {
  const observation = createSample();
  const identity = { projectId: 'project', name: 'P1', source: 'gnss', createdAt: 86_400_000 };
  return createPoint({
    ...identity,
    observation,
    ...GRID.reduceObservation(observation),
    ...values,
  });
}

// Expected values from GeographicLib's GeodSolve.
test.each([
  [FIX, { latitude: -33.8684393793561, longitude: 151.2096242298022 }, 30, 40],
  [
    { latitude: 59.9, longitude: 179.9998 },
    { latitude: 59.8999999980627, longitude: -179.9994853099112 },
    40,
    0,
  ],
])('local offset %# is within 1 mm of the geodesic', (origin, position, expectedE, expectedN) => {
  const { e, n } = computeLocalOffset(origin, position);
  expect(Math.hypot(e - expectedE, n - expectedN)).toBeLessThan(0.001);
});

describe('averageGnssObservations', () => {
  test('does not divide the accuracy by the root of the count', () => {
    const average = averageGnssObservations(Array.from({ length: 100 }, () => createSample()));
    expect(average.horizontalAccuracy).toBeCloseTo(3, 9);
    expect(average.verticalAccuracy).toBeCloseTo(5, 9);
    expect(average).toMatchObject({ sampleCount: 100, spread: 0 });
  });

  test('averages across the antimeridian and reports a spread larger than the accuracy', () => {
    const average = averageGnssObservations(
      [179.9999, -179.9999].map((longitude) => createSample({ latitude: 0, longitude })),
    );
    expect(Math.abs(average.longitude)).toBeCloseTo(180, 10);
    // 0.0001° of the equator.
    expect(average.spread).toBeCloseTo(11.13195, 4);
    expect(average.horizontalAccuracy).toBe(average.spread);
  });

  test('weights by inverse variance and skips missing heights', () => {
    const average = averageGnssObservations([
      createSample({ rawHeight: 10, verticalAccuracy: 1 }),
      createSample({ rawHeight: 15, verticalAccuracy: 2 }),
      createSample({ rawHeight: null, verticalAccuracy: null }),
    ]);
    expect(average.rawHeight).toBeCloseTo((10 + 15 / 4) / 1.25, 12);
  });

  test('unknown values stay unknown', () => {
    const samples = [null, 3].map((horizontalAccuracy) =>
      createSample({ rawHeight: null, horizontalAccuracy }),
    );
    expect(averageGnssObservations(samples)).toMatchObject({
      rawHeight: null,
      horizontalAccuracy: null,
    });
  });

  test('lies among its samples and is never more accurate than the best of them', () => {
    const sampleArbitrary = fc.record({
      latitude: fc.double({ min: 51, max: 51.0001, noNaN: true }),
      horizontalAccuracy: fc.double({ min: 0.005, max: 30, noNaN: true }),
    });
    const property = fc.property(fc.array(sampleArbitrary, { minLength: 1 }), (samples) => {
      const average = averageGnssObservations(samples.map(createSample));
      const latitudes = samples.map((sample) => sample.latitude);
      const bestAccuracy = Math.min(...samples.map((sample) => sample.horizontalAccuracy));
      expect(average.latitude).toBeGreaterThan(Math.min(...latitudes) - 1e-12);
      expect(average.latitude).toBeLessThan(Math.max(...latitudes) + 1e-12);
      expect(average.horizontalAccuracy).toBeGreaterThan(bestAccuracy - 1e-9);
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('heights', () => {
  test.each([
    [true, 'seaLevel', 498.45],
    [null, 'seaLevel', 498.45],
    [false, 'seaLevel', 450.97],
    [true, 'ellipsoid', 450.97],
  ])(
    'mocked %s with a receiver that sends %s gives %d',
    (isMocked, reference, expectedElevation) => {
      const settings = { ...SETTINGS, receiverHeightReference: reference };
      const observation = createObservation({ ...FIX, mocked: isMocked }, settings);
      expect(GRID.reduceObservation(observation).z).toBeCloseTo(expectedElevation, 9);
    },
  );

  test('only a mocked fix with a height raises the question, and only until it is answered', () => {
    const mockedFix = { ...FIX, mocked: true };
    expect(needsHeightReference(mockedFix, SETTINGS)).toBe(true);
    expect(needsHeightReference(FIX, SETTINGS)).toBe(false);
    expect(needsHeightReference({ ...mockedFix, rawHeight: null }, SETTINGS)).toBe(false);
    expect(needsHeightReference(mockedFix, { receiverHeightReference: 'ellipsoid' })).toBe(false);
  });

  test('a corrected pole height changes observed elevations, not levelled or typed ones', () => {
    const points = [
      createObservedPoint(),
      createObservedPoint({ z: 449, levelOrigin: { calculationId: 'run', key: 'row' } }),
      createObservedPoint({ observation: null, source: 'typed' }),
    ];
    const correctedPoints = completeJob(
      correctHeights(points, () => ({ poleHeight: 2.134 }), GRID),
    );
    expect(correctedPoints.map((point) => point.z.toFixed(6))).toEqual([
      '448.836000',
      '449.000000',
    ]);
    expect(
      completeJob(correctHeights(correctedPoints, () => ({ poleHeight: 2.134 }), GRID)),
    ).toEqual([]);
  });
});

test.each([
  [Math.fround(0.05), true],
  [0.051, false],
  [null, false],
])('accuracy %s within a 0.05 m limit is %s', (accuracy, expected) => {
  expect(isAccuracyWithin(accuracy, 0.05)).toBe(expected);
});

describe('writePointsCsv', () => {
  const writeRows = (points, units = METRIC_UNITS) =>
    Papa.parse(completeJob(writePointsCsv(points, GRID, units)), { skipEmptyLines: true }).data;

  // Coordinates from GeographicLib's GeoConvert.
  test('writes observed, grid and off-grid points', () => {
    const time = '1970-01-02T00:00:00.000Z';
    const rows = writeRows([
      createObservedPoint({ code: '5/8" IR, bent' }),
      createObservedPoint({ name: '=A1', e: 334400, n: 6251000, z: -1.5, observation: null }),
      createObservedPoint({
        e: null,
        n: null,
        z: null,
        observation: createSample({ latitude: 85 }),
      }),
    ]);
    expect(rows.map((row) => row.join('|'))).toEqual([
      'name|code|easting|northing|elevation|latitude|longitude|zone|timestamp',
      `P1|5/8" IR, bent|334368.6336|6250948.3454|450.9700|-33.8688000000|151.2093000000|56S|${time}`,
      `'=A1||334400.0000|6251000.0000|-1.5000|-33.8683392754|151.2096486918|56S|${time}`,
      `P1|||||85.0000000000|151.2093000000||${time}`,
    ]);
  });

  test('names a calibrated grid as local', () => {
    const job = writePointsCsv(
      [createObservedPoint()],
      { ...GRID, isCalibrated: true },
      METRIC_UNITS,
    );
    expect(Papa.parse(completeJob(job)).data[1][7]).toBe('local m');
  });

  test('writes lengths in the project unit', () => {
    const [, row] = writeRows([createObservedPoint({ z: 30.48 })], {
      ...METRIC_UNITS,
      lengthUnit: 'ft',
    });
    expect([row[4], row[7]]).toEqual(['100.0000', '56S ft']);
  });

  test.each([
    ['EPSG:6428', 'us-ft', 'EPSG:6428 us-ft'],
    ['local', 'm', 'local m'],
    ['', 'm', 'local m'],
  ])('names grid "%s" in %s', (gridCode, lengthUnit, expected) => {
    expect(formatZoneCell(gridCode, lengthUnit)).toBe(expected);
  });
});
