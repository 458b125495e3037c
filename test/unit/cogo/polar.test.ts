import { renderReportCsv } from '@/reports/renderReportCsv';

import {
  computePolar,
  createTool,
  expectClose,
  expectWarnings,
  UTM_ORIGIN,
} from '../../support/cogo';
import { createRandom } from '../../support/random';
import { buildProject } from '../../support/records';
import { createLinkedValue } from '../../support/traverses/reports';

const [inverse, radiation, setOut] = ['inverse', 'radiation', 'set-out'].map(createTool);

describe('inverse', () => {
  test('a 30-40-50 line that falls 120 m has a slope distance of 130 m', () => {
    const { values, report } = inverse.computeReport({ from: [0, 0, 120], to: [-30, 40, 0] });
    expectClose(values, {
      bearing: 323.130102,
      back_bearing: 143.130102,
      distance: 50,
      slope_distance: 130,
      height_difference: -120,
      grade: -240,
      distance_basis: 'unscaled',
    });
    expectClose(report.points, [{ e: -15, n: 20, z: 60 }]);
  });

  test('both distances are shown on either basis, and no grade without two elevations', () => {
    const input = { from: [0, 0, 5], to: [999.6, 0] };
    const ground = inverse.computeReport(input, { combinedFactor: 0.9996 }).values;
    const grid = inverse.computeReport(input, {
      combinedFactor: 0.9996,
      distanceBasis: 'grid',
    }).values;
    expectClose(ground, { distance: 1000, grid_distance: 999.6, scale_factor: 0.9996 });
    expectClose(grid, { distance: 999.6, ground_distance: 1000, scale_factor: 1 });
    expect(ground).not.toHaveProperty('grade');
  });

  test.each([
    [100, 2.864789, []],
    [40, 7.161972, [/rough guide/]],
  ])('accuracies of 3 m and 4 m give ±5 m on a line of %d m', (length, bearingSigma, warnings) => {
    const result = inverse.computeReport({
      from: createLinkedValue({ name: 'P1', e: 0, n: 0, sigma: 3 }),
      to: createLinkedValue({ name: 'P2', e: 0, n: length, sigma: 4 }),
    });
    expect(result.report.headline[2]).toMatchObject({
      label: { id: 'Distance ± (1σ, 68%)' },
      value: 5,
    });
    expectClose(result.values, { bearing_uncertainty_1_sigma: bearingSigma });
    expectWarnings(result, warnings);
  });

  test('coincident points are an error', () => {
    expect(inverse.computeErrors({ from: [1, 1], to: [1, 1.0004] }).to).toMatch(/same position/);
  });
});

describe('radiation', () => {
  const setup = { station: [1000, 2000, 50], backsight: [1100, 2000], backsightReading: 10 };
  const slopeSetup = { ...setup, hasHeights: true, instrumentHeight: 1.55 };

  test('a slope shot matches numpy, and the target height repeats', () => {
    const shots = [
      { angle: 40, distance: 150, zenith: 85, targetHeight: 1.8 },
      { angle: -320, distance: 150, zenith: 85 },
      { angle: 10, distance: 100 },
    ];
    const { report } = radiation.computeReport(
      { ...slopeSetup, shots },
      { combinedFactor: 0.9996 },
    );
    const expected = { e: 1129.3577236, n: 1925.3152835, z: 62.824886 };
    expectClose(report.points, [expected, expected, { e: 1099.96, n: 2000, z: null }]);
  });

  test.each([
    [{ orientation: 'none' }, { bearing: 180 }],
    [{ orientation: 'bearing', backsightBearing: 350 }, { angle: 200 }],
  ])('orientation %j turns %j to south', (orientation, direction) => {
    const { report } = radiation.computeReport({
      ...setup,
      ...orientation,
      shots: [{ ...direction, distance: 7 }],
    });
    expectClose(report.points, [{ e: 1000, n: 1993 }]);
  });

  test('blank names continue the numbering and avoid typed names', () => {
    const shots = ['', '', 'S2', 'K09', 'Gate', ''].map((name) => ({
      name,
      angle: 1,
      distance: 1,
    }));
    const { report } = radiation.computeReport({ ...setup, shots });
    expect(report.points.map(({ name }) => name)).toEqual(['S1', 'S3', 'S2', 'K09', 'Gate', 'K10']);
  });

  test.each([
    [{}, { distance: 500 }, []],
    [{}, { distance: 600 }, [/backsight is much shorter.* 6\.0 times/]],
    [{}, { zenith: 2 }, [/Row 1 is steeper/]],
    [{ station: [0, 0] }, { zenith: 90 }, [/station has no elevation/]],
    [{ instrumentHeight: '' }, { zenith: 90, targetHeight: 2 }, [/instrument height is blank/]],
  ])('setup %j with shot %j warns %p', (changes, shot, warnings) => {
    expectWarnings(
      radiation.computeReport({
        ...slopeSetup,
        ...changes,
        shots: [{ angle: 0, distance: 10, ...shot }],
      }),
      warnings,
    );
  });

  test.each([
    [{ backsight: [1000, 2000] }, {}, 'backsight'],
    [{}, { angle: 361 }, 'shots.1.angle'],
    [{}, { zenith: 275 }, 'shots.1.zenith'],
  ])('setup %j with shot %j fails at %s', (changes, shot, path) => {
    const errors = radiation.computeErrors({
      ...slopeSetup,
      ...changes,
      shots: [{}, { angle: 0, distance: 10, ...shot }],
    });
    expect(Object.keys(errors)).toEqual([path]);
  });
});

describe('set-out', () => {
  test('a point on the station is an error', () => {
    const errors = setOut.computeErrors({
      station: [1, 1],
      orientation: 'none',
      targets: [{ point: [1, 1] }],
    });
    expect(errors['targets.0.point']).toMatch(/same position as the station/);
  });

  test('its readings are those that generated the point, and radiate back to it', () => {
    const { nextUniform } = createRandom(1);
    for (let run = 0; run < 200; run++) {
      const [backsightBearing, angle, backsightReading] = [0, 1, 2].map(() => nextUniform(0, 360));
      const distance = nextUniform(1, 2000);
      const options = { combinedFactor: nextUniform(0.999, 1.001) };
      const setup = {
        station: [...UTM_ORIGIN, 80],
        backsight: computePolar(UTM_ORIGIN, backsightBearing, 500),
        backsightReading,
        hasHeights: true,
        instrumentHeight: 1.6,
      };
      const [e, n] = computePolar(
        UTM_ORIGIN,
        backsightBearing + angle - backsightReading,
        distance * options.combinedFactor,
      );
      const z = nextUniform(0, 160);
      const [row] = setOut.computeReport(
        { ...setup, targetHeight: 2.1, targets: [{ point: [e, n], elevation: z }] },
        options,
      ).tables.set_out;
      expectClose(row, { angle, distance });
      const shots = [
        { angle, zenith: row.zenith, distance: row.slope_distance, targetHeight: 2.1 },
      ];
      expectClose(radiation.computeReport({ ...setup, shots }, options).report.points, [
        { e, n, z },
      ]);
    }
  });
});

test('a radiation leads with its last shot, and its CSV keeps the released columns', () => {
  const { report } = radiation.computeReport({
    station: [100, 200],
    orientation: 'none',
    shots: [
      { bearing: 0, distance: 30 },
      { bearing: 90, distance: 10 },
    ],
  });
  expect(report.headline.map(({ value }) => value)).toEqual([110, 200]);
  expect(renderReportCsv(report, buildProject().units).split('\r\n')[0]).toMatch(
    /,role,shot_count,longest_shot_m,distance_basis,scale_factor,warnings$/,
  );
});
