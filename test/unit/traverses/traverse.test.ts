import { TRAVERSE_CALCULATORS } from '@/calculators/traverses';
import { traverseCalculator } from '@/calculators/traverses/traverse/traverseCalculator';
import { reportSchema } from '@/model/reportSchema';

import { createRandom } from '../../support/random';
import { addNoise, formatLegs, generateLoop } from '../../support/traverses/generators';
import { computeErrors, computeReport, createLinkedValue } from '../../support/traverses/reports';

const START = { e: '1000', n: '1000' };

function createSquare(lastDistance) {
  const distances = ['100', '100', '100', lastDistance];
  const legs = [`90°00'00"`, '180', '270', '0'].map((bearing, index) => ({
    bearing,
    distance: distances[index],
  }));
  return { start: START, legs };
}

test.each(TRAVERSE_CALCULATORS)(
  'the $type example passes its checks and can be stored',
  (definition) => {
    const { report } = computeReport(definition, definition.example.texts);
    expect(report.checks.filter((check) => !check.isPassed)).toEqual([]);
    expect(report.warnings).toEqual([]);
    expect(reportSchema.parse(report)).toEqual(report);
  },
);

test('a loop is adjusted onto its start', () => {
  const { values, tables, checks } = computeReport(traverseCalculator, createSquare('100.02'));
  expect(values.misclosure).toBeCloseTo(0.02, 9);
  expect(checks.closure).toEqual({ isPassed: true, detail: '1:20001, within 1:5000' });
  expect(tables.stations[2].correction_n).toBeCloseTo((-0.02 * 200) / 400.02, 9);
  expect(tables.stations[4]).toMatchObject({
    station: 'Start',
    adjusted_e: 1000,
    adjusted_n: 1000,
  });
  expect(tables.stations[2].adjusted_distance).toBeCloseTo(100.005, 5);
  expect(values.loop_area).toBeCloseTo(10001, 3);
});

test('a misclosure below 0.5 mm is a perfect closure', () => {
  const { values, checks } = computeReport(traverseCalculator, createSquare('100.0004'));
  expect(values.precision).toBe('Perfect closure');
  expect(checks.closure.isPassed).toBe(true);
});

test('the tolerance applies to the unrounded ratio', () => {
  const { values, checks } = computeReport(traverseCalculator, createSquare('100.08002'));
  expect(Math.round(values.precision)).toBe(5000);
  expect(checks.closure).toEqual({
    isPassed: false,
    detail: '1:5000 when rounded, just outside 1:5000',
  });
});

test('an open traverse has raw coordinates, a warning and no check', () => {
  const { tables, warnings, checks } = computeReport(traverseCalculator, {
    ...createSquare('50'),
    closeOnStart: false,
  });
  expect(tables.stations[4]).toMatchObject({ raw_e: 1000, raw_n: 950 });
  expect(warnings).toEqual(['No closure — not adjusted']);
  expect(checks).toEqual({});
});

test('invalid input is reported at its field', () => {
  const legs = [{ bearing: '90', distance: '10' }];
  const listErrorPaths = (texts) =>
    Object.keys(computeErrors(traverseCalculator, { start: START, legs, ...texts }));
  expect(computeErrors(traverseCalculator, { start: START, legs })).toEqual({
    legs: 'A loop needs at least 2 legs',
  });
  expect(listErrorPaths({ closeOnStart: false, close: { e: '5' } })).toEqual(['close.n']);
  expect(listErrorPaths({ legs: [{ bearing: '361', distance: '0' }] })).toEqual([
    'legs.0.bearing',
    'legs.0.distance',
  ]);
  expect(listErrorPaths({ legs: Array(201).fill(legs[0]) })).toEqual(['legs']);
});

test('ground distances are scaled to the grid and grid distances are not', () => {
  const texts = {
    start: START,
    legs: [{ bearing: '90', distance: '1000' }],
    closeOnStart: false,
    close: { e: '1999.6', n: '1000' },
  };
  const ground = computeReport(traverseCalculator, texts, { combinedFactor: 0.9996 });
  expect(ground.values.precision).toBe('Perfect closure');
  expect(ground.tables.stations[1].grid_distance).toBeCloseTo(999.6, 9);
  expect(ground.tables.stations[1].adjusted_distance).toBeCloseTo(1000, 9);
  const grid = computeReport(traverseCalculator, texts, {
    combinedFactor: 0.9996,
    distanceBasis: 'grid',
  });
  expect(grid.values.misclosure).toBeCloseTo(0.4, 9);
});

test('output points take the station names and exclude a linked start', () => {
  const texts = { ...createSquare('100'), hasNames: true };
  texts.legs[1].name = 'Gate';
  const listNames = (options) =>
    computeReport(traverseCalculator, texts, options).report.points.map((point) => point.name);
  expect(listNames()).toEqual(['Start', 'T1', 'Gate', 'T3']);
  expect(listNames({ values: { start: createLinkedValue({ name: 'CP1', e: 0, n: 0 }) } })).toEqual([
    'T1',
    'Gate',
    'T3',
  ]);
});

test('a loop run backwards gives the same adjusted stations', () => {
  const random = createRandom(1);
  for (let runIndex = 0; runIndex < 30; runIndex++) {
    const legs = addNoise(random, generateLoop(random, random.nextInteger(3, 20)));
    const reversedLegs = legs.map((leg) => ({ ...leg, bearing: leg.bearing + 180 })).reverse();
    const [forwards, backwards] = [legs, reversedLegs].map(
      (list) =>
        computeReport(traverseCalculator, {
          start: { e: '800000', n: '9900000' },
          legs: formatLegs(list),
        }).tables.stations,
    );
    backwards.reverse().forEach((station, index) => {
      expect(station.adjusted_e).toBeCloseTo(forwards[index].adjusted_e, 6);
      expect(station.adjusted_n).toBeCloseTo(forwards[index].adjusted_n, 6);
    });
  }
});
