import { computeRadiation } from '@/domain/cogo/radiation';
import { reduceInstrumentSetup } from '@/domain/fieldBook/reduceInstrumentSetup';
import { DEFAULT_SIGHT_CORRECTIONS } from '@/domain/fieldBook/reducePointing';

import {
  buildPointing,
  NO_CORRECTIONS,
  simulateSight,
  unwrapOutcome,
} from '../../support/fieldBook';
import { createRandom } from '../../support/random';

const STATION = { pointId: 'S', name: 'S', e: 0, n: 0, z: 10 };

function reduceShots(shots, corrections = {}) {
  const setup = {
    method: 'circle',
    bearing: 0,
    stationPointId: 'S',
    instrumentHeight: 1.5,
    corrections: { ...NO_CORRECTIONS, ...corrections },
    control: [STATION],
    combinedFactor: null,
  };
  const pointings = shots.map((values) => ({
    ...buildPointing('shot', 'P', values),
    pointId: 'P',
  }));
  return unwrapOutcome(reduceInstrumentSetup({ setup, pointings }));
}

function expectPosition({ outputs: [{ e, n, z }] }, expected, digitCount = 6) {
  expect([e, n, z]).toEqual(
    expected.map((value) => (value === null ? null : expect.closeTo(value, digitCount))),
  );
}

const EAST_SHOT = { direction: 90, zenith: 90, distance: 1000 };

test.each([
  ['nothing', {}, [1000, 0, 10]],
  ['the prism constant', { prismConstant: -0.03 }, [999.97, 0, 10]],
  ['the atmosphere', { ppm: 25 }, [1000.025, 0, 10]],
  ['the scale factor', { scaleFactor: 0.9996 }, [999.6, 0, 10]],
  ['curvature and refraction', { refractionCoefficient: 0.13 }, [1000, 0, 10.0683]],
])('%s is applied once', (_, corrections, expected) => {
  expectPosition(reduceShots([EAST_SHOT], corrections), expected, 4);
});

test('face right gives the point of face left, and a distance without a zenith is horizontal', () => {
  expectPosition(reduceShots([{ direction: 270, zenith: 300, distance: 100 }]), [
    50 * Math.sqrt(3),
    0,
    60,
  ]);
  expectPosition(reduceShots([{ direction: 180, distance: 20 }]), [0, -20, null]);
});

test.each([
  [{ kind: 'distance', out: 2, right: 3, up: 0.5 }, [102, -3, 10.5]],
  [{ kind: 'angle', direction: 60 }, [50 * Math.sqrt(3), 50, 10]],
  [{ kind: 'remoteHeight', zenith: 45 }, [100, 0, 111.5]],
  // The prisms are at (100, 0, 11.5) and (100, 0.3, 11.1), 0.5 m apart.
  [
    { ...simulateSight([0, 0, 11.5], [100, 0.3, 11.1]), kind: 'twoPrism', extension: 1 },
    [100, 0.9, 10.3],
  ],
])('the offset %j', (offset, expected) => {
  expectPosition(reduceShots([{ direction: 90, zenith: 90, distance: 100, offset }]), expected);
});

test('sets across 0° cancel collimation and index error, and report their spread', () => {
  const second = 1 / 3600;
  const reduction = reduceShots([
    { direction: 360 - 12 * second, zenith: 90 + 20 * second, distance: 100.001 },
    { direction: 180 + 8 * second, zenith: 270 + 20 * second, distance: 100.001 },
    { direction: 360 - 8 * second, zenith: 90 + 20 * second, distance: 99.999 },
    { direction: 180 + 12 * second, zenith: 270 + 20 * second, distance: 99.999 },
  ]);
  expectPosition(reduction, [0, 100, 10], 5);
  const { direction, horizontalDistance } = reduction.targets[0].statistics;
  expect(direction.spread * 3600).toBeCloseTo(4);
  expect(direction.faceDifference * 3600).toBeCloseTo(20);
  expect(horizontalDistance.spread).toBeCloseTo(0.002, 6);
});

test('a face that is read more often gets no more weight', () => {
  const left = { direction: 89.99, zenith: 90, distance: 100 };
  expectPosition(
    reduceShots([left, left, { direction: 270.01, zenith: 270, distance: 100 }]),
    [100, 0, 10],
  );
});

test('the field book and the Radiation sheet give the same points', () => {
  const random = createRandom(16);
  const setup = {
    station: STATION,
    backsight: null,
    backsightBearing: null,
    backsightReading: null,
    instrumentHeight: 1.5,
  };
  for (let index = 0; index < 100; index++) {
    const shot = {
      direction: random.nextUniform(0, 360),
      zenith: random.nextUniform(60, 120),
      distance: random.nextUniform(1, 2000),
      targetHeight: 2,
    };
    const [{ e, n, z }] = unwrapOutcome(
      computeRadiation(setup, [{ ...shot, angle: shot.direction }], 1),
    ).points;
    expectPosition(reduceShots([shot], DEFAULT_SIGHT_CORRECTIONS), [e, n, z], 9);
  }
});
