import fc from 'fast-check';
import proj4 from 'proj4';

import { computeUtmDistortion, convertFromUtm, convertToUtm } from '@/domain/geodesy/utm';
import { findUtmZone, isFarOutsideZone, parseUtmZone } from '@/domain/geodesy/utmZone';

import { expectNear } from './expectNear';

const ZONE_31N = { number: 31, hemisphere: 'N' };

test.each([
  [0, 180, 1],
  [0, -180, 1],
  [0, 179.9999, 60],
  [56, 3, 32],
  [56, 2.9999, 31],
  [64, 5, 31],
  [72, 8.9999, 31],
  [72, 9, 33],
  [80, 21, 35],
  [84, 33, 37],
  [80, 42, 38],
])('latitude %d, longitude %d is in zone %d', (latitude, longitude, number) => {
  expect(findUtmZone({ latitude, longitude })).toEqual({ number, hemisphere: 'N' });
});

test.each([84.0001, -80.0001, NaN])('latitude %d has no zone and no coordinates', (latitude) => {
  expect(findUtmZone({ latitude, longitude: 3 })).toBeNull();
  expect(convertToUtm({ latitude, longitude: 3 }, ZONE_31N)).toBeNull();
});

// GeographicLib's TransverseMercatorProj, which evaluates the exact projection.
test.each([
  [10, 20, 2235209.504622, 1175297.345031, 3.619475622759, 1.062074627143],
  [60, 34, 1835982.050208, 7144764.186425, 30.294539785622, 1.04115889759],
  [-45, -28, -2203608.209475, -5379550.654548, 20.61291285007, 1.059860080107],
  [0.5, 34.9, 4150585.199896, 67493.959354, 0.349951329435, 1.220781377794],
])('latitude %d at %d° from the meridian', (latitude, offset, x, n, convergence, scaleFactor) => {
  const position = { latitude, longitude: 3 + offset };
  const point = { e: 500000 + x, n };
  expectNear(convertToUtm(position, ZONE_31N), point, 1e-4);
  expect(convertFromUtm(point, ZONE_31N)).toEqual({
    latitude: expect.closeTo(latitude, 9),
    longitude: expect.closeTo(position.longitude, 9),
  });
  expect(computeUtmDistortion(position, ZONE_31N)).toEqual({
    convergence: expect.closeTo(convergence, 7),
    scaleFactor: expect.closeTo(scaleFactor, 9),
  });
});

test('coordinates beyond the range of the series are refused in both directions', () => {
  expect(convertToUtm({ latitude: 10, longitude: 93 }, ZONE_31N)).toBeNull();
  expect(convertFromUtm({ e: 500000, n: 3e7 }, ZONE_31N)).toBeNull();
  expect(convertFromUtm({ e: 1e9, n: 0 }, ZONE_31N)).toBeNull();
});

test('any position agrees with proj4 and converts back', () => {
  const positions = fc.record({
    latitude: fc.integer({ min: -80e6, max: 84e6 }).map((value) => value / 1e6),
    longitude: fc.integer({ min: -179_999_999, max: 179_999_999 }).map((value) => value / 1e6),
  });
  const property = fc.property(positions, (position) => {
    const zone = findUtmZone(position);
    const definition = `+proj=utm +zone=${zone.number} ${zone.hemisphere === 'S' ? '+south' : ''}`;
    const [e, n] = proj4(definition, [position.longitude, position.latitude]);
    expectNear(convertToUtm(position, zone), { e, n }, 1e-5);
    const { latitude, longitude } = convertFromUtm({ e, n }, zone);
    expect(latitude).toBeCloseTo(position.latitude, 9);
    expect(longitude).toBeCloseTo(position.longitude, 9);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  [36, 0, 38.99, false],
  [36, 0, 39.01, true],
  [36, 0, 26.99, true],
  [60, 0, -177.01, false],
  [60, 0, -176.99, true],
  [32, 60, 0.5, false],
  [32, 50, 0.5, true],
])('zone %d at %d, %d is more than 3° away: %s', (number, latitude, longitude, expected) => {
  expect(isFarOutsideZone({ number, hemisphere: 'N' }, { latitude, longitude })).toBe(expected);
});

test('a zone is parsed only with a hemisphere and a number from 1 to 60', () => {
  expect(parseUtmZone(' 56s')).toEqual({ number: 56, hemisphere: 'S' });
  expect(['0N', '61N', '56H', '56', ''].map(parseUtmZone)).toEqual(Array(5).fill(null));
});
