import { convertCoordinates } from '@/domain/geodesy/convertCoordinates';
import {
  initializeGeoreference,
  initializeSiteHeight,
} from '@/domain/geodesy/initializeGeoreference';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { DEFAULT_GEOREFERENCE } from '@/model/georeference';

import {
  buildObservation,
  NAIROBI,
  NAIROBI_ARC_1960,
  NAIROBI_WGS84_UTM,
  RECTANGLE_CORNERS,
  UTM_37S,
} from '../../support/geodesy';
import { expectNear } from './expectNear';

const SYDNEY = { latitude: -33.8688, longitude: 151.2093 };
const DENVER = { latitude: 39.7392, longitude: -104.9903 };
const US_FOOT = 1200 / 3937;

async function loadEpsgGrid(epsgCode, position = null, systemValues = {}) {
  const georeference = { system: { ...(await loadEpsgSystem(epsgCode)), ...systemValues } };
  return loadProjectGrid(position ? initializeGeoreference(georeference, position) : georeference);
}

describe('automatic UTM', () => {
  test('a project with no zone needs no loaded data, and equal values share one grid', () => {
    jest.isolateModules(() => {
      const { getLoadedProjectGrid } = jest.requireActual('@/domain/geodesy/loadProjectGrid');
      const grid = getLoadedProjectGrid(DEFAULT_GEOREFERENCE);
      expect(grid.getCombinedFactor({ e: 500000, n: 5e6, z: null })).toBeNull();
      expect(getLoadedProjectGrid({ system: { kind: 'utm', zone: null } })).toBe(grid);
      expect(getLoadedProjectGrid({ system: UTM_37S })).toBeNull();
    });
  });

  test('the first point sets the zone, and a point across the boundary is held in it', async () => {
    const georeference = initializeGeoreference(DEFAULT_GEOREFERENCE, {
      latitude: -0.3,
      longitude: 35.9995,
    });
    const second = { latitude: -0.3, longitude: 36.0005 };
    expect(initializeGeoreference(georeference, second)).toBe(georeference);
    const grid = await loadProjectGrid(georeference);
    expect(grid.code).toBe('36S');
    expect(grid.convertToGrid(second).e).toBeCloseTo(834029.715, 3);
  });

  test('a polar point has an elevation but no coordinates', async () => {
    const observation = buildObservation(
      { latitude: 85, longitude: 0 },
      { rawHeight: 12, heightReference: 'seaLevel' },
    );
    const grid = await loadProjectGrid(initializeGeoreference(DEFAULT_GEOREFERENCE, observation));
    expect(grid.reduceObservation(observation)).toEqual({ e: null, n: null, z: 12 });
  });

  test.each([
    ['ellipsoid', 80 - 2 - 22.42, false],
    ['seaLevel', 78, false],
    ['projectDatum', 78, true],
  ])(
    'a height above %s has the geoid applied at most once',
    async (heightReference, z, isOnDatum) => {
      const observation = buildObservation(SYDNEY, {
        rawHeight: 80,
        poleHeight: 2,
        heightReference,
      });
      const grid = await loadProjectGrid(initializeGeoreference(DEFAULT_GEOREFERENCE, observation));
      expect(grid.reduceObservation(observation).z).toBeCloseTo(z, 1);
      expect(grid.isHeightOnDatum(heightReference)).toBe(isOnDatum);
      expect(grid.reduceObservation({ ...observation, rawHeight: null }).z).toBeNull();
    },
  );
});

describe('EPSG systems', () => {
  // Expected values are from PROJ's cs2cs, without grid files.
  test.each([
    ['the Kenyan shift', 21037, NAIROBI, NAIROBI_ARC_1960],
    [
      'the Tanzanian shift',
      21037,
      { latitude: -6.8, longitude: 39.28 },
      { e: 530847.1382, n: 9248656.8462 },
    ],
    ['feet', 6428, DENVER, { e: 3143339.8066 * US_FOOT, n: 1694535.4597 * US_FOOT }],
    [
      'south orientation',
      2048,
      { latitude: -33.9249, longitude: 18.4241 },
      { e: 53251.5149, n: 3755480.5879 },
    ],
    [
      'the Paris meridian',
      27572,
      { latitude: 48.8566, longitude: 2.3522 },
      { e: 601152.2993, n: 2428695.897 },
    ],
    [
      'an auxiliary sphere',
      3857,
      { latitude: 48.8566, longitude: 2.3522 },
      { e: 261845.7062, n: 6250564.3495 },
    ],
    [
      'seven parameters',
      27700,
      { latitude: 52.2, longitude: -1.5 },
      { e: 434269.9024, n: 255869.7725 },
    ],
  ])('%s: EPSG:%d', async (_, epsgCode, position, expectedPoint) => {
    const grid = await loadEpsgGrid(epsgCode, position);
    const point = grid.convertToGrid(position);
    expectNear(point, expectedPoint);
    expect(grid.convertToGeographic(point)).toEqual({
      latitude: expect.closeTo(position.latitude, 9),
      longitude: expect.closeTo(position.longitude, 9),
    });
  });

  test('the shift of the first point also applies across the edge of its area', async () => {
    const georeference = initializeGeoreference({ system: await loadEpsgSystem(21037) }, NAIROBI);
    expect(georeference.system.datumShiftId).toBe('EPSG:1284');
    const grid = await loadProjectGrid(georeference);
    const [insidePosition, outsidePosition] = [-4.7199, -4.7201].map((latitude) =>
      grid.convertToGrid({ latitude, longitude: 39 }),
    );
    expectNear(outsidePosition, { e: insidePosition.e, n: insidePosition.n - 22.107 }, 0.01);
  });

  test('an unknown datum shift is never taken as zero', async () => {
    const wuhan = { latitude: 30.6, longitude: 114.3 };
    const point = { e: 528770.2373, n: 3386666.2506, z: 30 };
    const grid = await loadEpsgGrid(4547, wuhan);
    expect(grid.needsCalibration).toBe(true);
    expect(grid.convertToGrid(wuhan)).toBeNull();
    expect(grid.convertToGeographic(point)).toBeNull();
    expect(grid.getCombinedFactor(point)).toBeCloseTo(1.000008, 5);
    const gridOnDatum = await loadEpsgGrid(4547, wuhan, { isReceiverOnDatum: true });
    expectNear(gridOnDatum.convertToGrid(wuhan), point);
  });

  test('a position on another continent has no coordinates and does not become the site', async () => {
    const georeference = { system: await loadEpsgSystem(6428) };
    expect(initializeGeoreference(georeference, SYDNEY)).toBe(georeference);
    expect((await loadEpsgGrid(6428, DENVER)).convertToGrid(SYDNEY)).toBeNull();
  });
});

describe('grid and ground', () => {
  test('scale factor and convergence agree with `proj -V`', async () => {
    const grid = await loadEpsgGrid(6428, DENVER);
    const factors = grid.getScaleFactors({ ...grid.convertToGrid(DENVER), z: 1609 });
    expect(grid.getConvergence(DENVER)).toBeCloseTo(0.32146247, 7);
    expect(factors.gridFactor).toBeCloseTo(0.99999788, 8);
    // The geoid is 16.981 m below the ellipsoid, and the mean radius is 6,374,200 m.
    expect(factors.heightFactor).toBeCloseTo(6374200 / (6374200 + 1609 - 16.981), 8);
  });

  test.each([32756, 20256, 8058])(
    'EPSG:%d scales a 500 m ground diagonal by its factor',
    async (epsgCode) => {
      const [first, , third] = RECTANGLE_CORNERS;
      const grid = await loadEpsgGrid(epsgCode, buildObservation(first, { rawHeight: 1000 }));
      const [from, to] = [first, third].map(grid.convertToGrid);
      const factor = grid.getCombinedFactor({
        e: (from.e + to.e) / 2,
        n: (from.n + to.n) / 2,
        z: null,
      });
      expect(Math.hypot(to.e - from.e, to.n - from.n) / factor).toBeCloseTo(500, 3);
    },
  );

  test.each([32756, 32637, 32630, 21037, 6428, 27700])(
    'assumed coordinates have no factor in EPSG:%d',
    async (epsgCode) => {
      const grid = await loadEpsgGrid(epsgCode);
      for (const value of [0, 1000, 5000, 10000]) {
        expect(grid.getCombinedFactor({ e: value, n: value, z: 100 })).toBeNull();
      }
    },
  );

  test.each([SYDNEY, { latitude: 47.5, longitude: 19 }, { latitude: 0.3, longitude: 36.1 }])(
    '89562/3587 has no factor in a UTM project at %j',
    async (position) => {
      const grid = await loadProjectGrid(initializeGeoreference(DEFAULT_GEOREFERENCE, position));
      expect(grid.getCombinedFactor({ e: 89562, n: 3587, z: null })).toBeNull();
    },
  );

  test('the site height is the median of the plausible elevations, and is set once', () => {
    const points = [0, null, -9999, 1612, 1590, 1800].map((z) => ({ z }));
    const georeference = initializeSiteHeight(DEFAULT_GEOREFERENCE, points);
    expect(georeference.siteHeight).toEqual({ value: 1612, reference: 'seaLevel' });
    expect(initializeSiteHeight(georeference, [{ z: 5 }])).toBe(georeference);
  });
});

test.each([
  { kind: 'geographic', position: NAIROBI },
  { kind: 'utm', zone: UTM_37S.zone, point: NAIROBI_WGS84_UTM },
  { kind: 'grid', point: NAIROBI_ARC_1960 },
])('the converter gives the same place from $kind coordinates', async (input) => {
  const { position, utm, gridPoint } = convertCoordinates(input, 1680, await loadEpsgGrid(21037));
  expect(position.longitude).toBeCloseTo(NAIROBI.longitude, 8);
  expectNear(utm.point, NAIROBI_WGS84_UTM);
  expectNear(gridPoint, NAIROBI_ARC_1960);
});
