import { buildPointing, buildSetup, simulateSight } from './fieldBook';

/** A, B, C and D are control, and T is a side shot. */
export const TRUE_MARKS = {
  A: [1000, 1000, 50],
  B: [940, 1130, 53],
  C: [1420, 1090, 41],
  D: [1490, 1240, 47],
  S1: [1110, 1060, 58],
  S2: [1205, 960, 49],
  S3: [1320, 1010, 44],
  S4: [1230, 1170, 62],
  T: [1180, 930, 48],
};

export const CONTROL_MARKS = Object.fromEntries(
  ['A', 'B', 'C', 'D'].map((name) => [name, TRUE_MARKS[name]]),
);

/** Each station, its backsight, then its other targets. */
const SIGHT_PLAN = [
  'A B S1 S2',
  'S1 A S2 S4 B',
  'S2 S1 S3 S4 T',
  'S3 S2 S4 C',
  'S4 S3 S1 D C',
  'C S3 D',
];

/**
 * The setups of a braced traverse. With `random`, readings have the noise of a 5″ instrument and are
 * rounded to 1″ and 1 mm.
 */
export function buildNetworkSetups(random = null) {
  const addNoise = (value, sigma, step) =>
    random ? Math.round((value + random.nextGaussian(sigma)) / step) * step : value;
  const locateMark = (name) =>
    TRUE_MARKS[name].map((value, axis) => addNoise(value, axis === 2 ? 0.003 : 0.002, 1e-6));
  return SIGHT_PLAN.map((line, setupIndex) => {
    const [stationName, ...targetNames] = line.split(' ');
    const station = locateMark(stationName);
    const pointings = targetNames.map((name, index) => {
      const { direction, zenith, distance } = simulateSight(
        station,
        locateMark(name),
        50 * setupIndex,
      );
      return buildPointing(index === 0 ? 'backsight' : name === 'T' ? 'shot' : 'foresight', name, {
        direction: addNoise(direction, 7 / 3600, 1 / 3600),
        zenith: addNoise(zenith, 7 / 3600, 1 / 3600),
        distance: addNoise(distance, 0.002, 0.001),
      });
    });
    return buildSetup(stationName, pointings);
  });
}
