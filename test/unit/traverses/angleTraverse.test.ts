import { angleTraverseCalculator } from '@/calculators/traverses/angleTraverse/angleTraverseCalculator';
import { computeMeanDirection, computeMeanZenith } from '@/domain/traverse/reduction';

import { computeErrors, computeReport } from '../../support/traverses/reports';

const START = { e: '1000', n: '1000', z: '50' };
const computeResult = (texts, options) =>
  computeReport(angleTraverseCalculator, { start: START, ...texts }, options);
const createSetups = (angles, legCount) =>
  angles.map((angle, index) => ({ angle, distance: index < legCount ? '100' : '' }));

describe('reduction', () => {
  test('the mean of two faces wraps through north', () => {
    const { value, spread } = computeMeanDirection(360 - 2 / 3600, 180 + 4 / 3600);
    expect(value * 3600).toBeCloseTo(1, 6);
    expect(spread * 3600).toBeCloseTo(6, 6);
  });

  test('face right can be already reduced', () => {
    expect(computeMeanDirection(100, 100.002).value).toBeCloseTo(100.001, 9);
    expect(computeMeanZenith(85.002, 275.002).value).toBeCloseTo(85, 9);
    expect(computeMeanZenith(275, null).value).toBe(85);
  });

  test('circle readings, slope distances and heights give a station', () => {
    const { tables, report, checks } = computeResult({
      shape: 'open',
      backsight: { e: '1000', n: '2000' },
      hasTwoFaces: true,
      hasBacksightReadings: true,
      hasSlopeDistances: true,
      carriesHeights: true,
      setups: [
        {
          backsightLeft: '359.5958',
          backsightRight: '180.0004',
          angle: '89.5956',
          angleRight: '270.0006',
          zenith: '85.0004',
          zenithRight: '275.0004',
          distance: '150',
          instrumentHeight: '1.55',
          targetHeight: '1.8',
        },
      ],
    });
    expect(tables.setups[0].angle).toBeCloseTo(90, 9);
    expect(tables.setups[0].angle_spread).toBeCloseTo(4, 6);
    expect(tables.setups[0].horizontal_distance).toBeCloseTo(149.429, 3);
    expect(checks.face_spread).toEqual({
      isPassed: true,
      detail: '8.0", within 60.0" (largest, in the zenith at setup 1)',
    });
    // 150 cos 85° = 13.0734, and 0.0683 m per km² adds 0.0015.
    expect(report.points[1].z).toBeCloseTo(50 + 1.55 + 13.0734 + 0.0015 - 1.8, 4);
    expect(report.points[1].e).toBeCloseTo(1149.429, 3);
  });
});

describe('closure', () => {
  const INNER_ANGLES = ['270.0005', '270.0005', '270.0005'];

  test.each([
    [
      'in the first row',
      { orientation: 'firstLeg', firstBearing: '0' },
      ['270.0005', ...INNER_ANGLES],
      20,
    ],
    [
      'in the last row',
      { orientation: 'firstLeg', firstBearing: '0' },
      ['', ...INNER_ANGLES, '270.0005'],
      20,
    ],
    [
      'to the first foresight',
      { orientation: 'bearing', backsightBearing: '300', loopSight: 'firstLeg' },
      ['60', ...INNER_ANGLES, '270.0005'],
      20,
    ],
    [
      'to the backsight',
      { orientation: 'bearing', backsightBearing: '300' },
      ['60.0005', ...INNER_ANGLES, '210.0005'],
      25,
    ],
  ])(
    'a loop with its closing angle %s shares the misclosure equally',
    (_, texts, angles, expectedSeconds) => {
      const { values, tables, checks } = computeResult({
        ...texts,
        setups: createSetups(angles, 4),
      });
      expect(values.angular_misclosure).toBeCloseTo(expectedSeconds, 6);
      expect(checks.angular_closure.isPassed).toBe(true);
      expect(values.precision).toBe('Perfect closure');
      expect(values.loop_area).toBeCloseTo(10000, 6);
      expect(tables.stations[2].adjusted_e).toBeCloseTo(1100, 6);
    },
  );

  test('each misclosure passes or fails against its own tolerance', () => {
    const setups = createSetups(['270.0005', ...INNER_ANGLES], 4).map((setup) => ({
      ...setup,
      zenith: '90',
      instrumentHeight: '1.51',
      targetHeight: '1.5',
    }));
    const texts = {
      orientation: 'firstLeg',
      firstBearing: '0',
      hasSlopeDistances: true,
      carriesHeights: true,
      refractionCoefficient: '1',
      setups,
    };
    const { checks, tables } = computeResult(texts, { tolerances: { angularSeconds: 5 } });
    expect(checks.closure.isPassed).toBe(true);
    expect(checks.angular_closure).toEqual({ isPassed: false, detail: '20.0", outside 10.0"' });
    expect(checks.height_closure).toEqual({ isPassed: false, detail: '0.040 m, outside 0.032 m' });
    expect(tables.stations[2].elevation).toBeCloseTo(50, 9);
  });

  test('the transit rule corrects each axis by the legs along it', () => {
    const texts = {
      shape: 'link',
      linkSight: 'none',
      orientation: 'firstLeg',
      firstBearing: '0',
      close: { e: '1100.02', n: '1100.01' },
      setups: createSetups(['', '270'], 2),
    };
    const transit = computeResult({ ...texts, rule: 'transit' });
    expect(transit.tables.stations[1].correction_e).toBeCloseTo(0, 9);
    expect(transit.tables.stations[1].correction_n).toBeCloseTo(0.01, 9);
    expect(transit.warnings).toEqual(['No closing angle — the angles are not checked or adjusted']);
    expect(computeResult(texts).tables.stations[1].correction_e).toBeCloseTo(0.01, 9);
  });
});

test.each([
  ['a missing angle', { setups: createSetups(['10', '', '10'], 3) }, ['setups.1.angle']],
  ['a missing distance', { setups: createSetups(['10', '10', '10'], 1) }, ['setups.1.distance']],
  [
    'a closing angle in an open traverse',
    { shape: 'open', setups: createSetups(['10', '10'], 1) },
    ['setups.1.distance'],
  ],
  [
    'an angle that nothing uses',
    { shape: 'open', orientation: 'firstLeg', firstBearing: '0' },
    ['setups.0.angle'],
  ],
  ['a backsight on the start', { backsight: START }, ['backsight']],
  ['a missing zenith angle', { hasSlopeDistances: true }, ['setups.0.zenith', 'setups.1.zenith']],
  ['a loop of one leg', { setups: createSetups(['10'], 1) }, ['setups']],
])('%s is rejected', (_, texts, expectedPaths) => {
  const defaults = {
    start: START,
    backsight: { e: '0', n: '0' },
    setups: createSetups(['10', '10'], 2),
  };
  expect(Object.keys(computeErrors(angleTraverseCalculator, { ...defaults, ...texts }))).toEqual(
    expectedPaths,
  );
});
