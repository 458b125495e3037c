import { createDraft } from '@/calculators/core/draft';
import { parseInput } from '@/calculators/core/parseInput';
import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';
import { twoPegCalculator } from '@/calculators/traverses/levelling/twoPegCalculator';

import { createRandom } from '../../support/random';
import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';
import { computeErrors, computeReport, createLinkedValue } from '../../support/traverses/reports';

/** Two setups that close 8 mm high. */
const READINGS = [
  { name: 'BM', backsight: '1.500' },
  { name: 'A', intermediate: '1.000', designLevel: '50.2' },
  { name: 'CP', foresight: '2.000', backsight: '1.200', setupLength: '250' },
  { name: 'B', intermediate: '1.700', designLevel: '49.3' },
  { foresight: '0.692', setupLength: '750' },
];
const computeBook = (texts, options) =>
  computeReport(levelBookCalculator, { startLevel: '50', readings: READINGS, ...texts }, options);
const roundColumn = (rows, key) => rows.map((row) => row[key] && Number(row[key].toFixed(4)));

describe('level book', () => {
  test('rise and fall, with the misclosure shared by setup', () => {
    const { tables, checks } = computeBook();
    expect(roundColumn(tables.levels, 'rise')).toEqual([null, 0.5, null, null, 1.008]);
    expect(roundColumn(tables.levels, 'fall')).toEqual([null, null, 1, 0.5, null]);
    expect(roundColumn(tables.levels, 'adjusted_level')).toEqual([50, 50.496, 49.496, 48.992, 50]);
    expect(checks.closure).toEqual({ isPassed: false, detail: '0.008 m, outside 0.007 m' });
    expect(checks.arithmetic.isPassed).toBe(true);
  });

  test('lengths set the tolerance and share the misclosure', () => {
    const { tables, checks } = computeBook({ toleranceBasis: 'setupLengths' });
    expect(roundColumn(tables.levels, 'correction')).toEqual([0, -0.002, -0.002, -0.008, -0.008]);
    expect(checks.closure).toEqual({ isPassed: true, detail: '0.008 m, within 0.012 m' });
  });

  test('a misclosure equal to its limit passes', () => {
    const { checks } = computeBook({
      toleranceBasis: 'runLength',
      runLength: '250',
      distanceConstant: '16',
    });
    expect(checks.closure).toEqual({ isPassed: true, detail: '0.008 m, within 0.008 m' });
  });

  test('an inverted staff is negative', () => {
    const { values, warnings, checks } = computeBook({
      closing: 'none',
      readings: [{ backsight: '1.500' }, { intermediate: '−2.100' }],
    });
    expect(values.last_level).toBeCloseTo(53.6, 9);
    expect(warnings).toEqual(['No closure — not adjusted']);
    expect(checks.arithmetic.isPassed).toBe(true);
  });

  test('typed design levels give a cut sheet, and each name gives one level', () => {
    const { tables, report } = computeBook({ design: 'typed' });
    expect(roundColumn(tables.cut_sheet, 'cut')).toEqual([0.296, null]);
    expect(roundColumn(tables.cut_sheet, 'fill')).toEqual([null, 0.308]);
    expect(report.levels.map((level) => level.name)).toEqual(['BM', 'A', 'CP', 'B']);
  });

  test('project points supply the benchmark and design levels, and are not overwritten', () => {
    const values = {
      startPoint: createLinkedValue({ name: 'BM', e: 0, n: 0, z: 60 }),
      designPoints: {
        type: 'pointSet',
        points: [createLinkedValue({ name: 'a', e: 1, n: 1, z: 60 }).link],
      },
    };
    const { tables, report, warnings } = computeBook(
      { opening: 'point', design: 'points' },
      { values },
    );
    expect(roundColumn(tables.cut_sheet, 'cut')).toEqual([0.496]);
    expect(warnings).toEqual(['No design point with an elevation for B']);
    expect(report.levels.map((level) => level.name)).toEqual(['CP', 'B']);
  });

  test.each([
    [[{ foresight: '1' }, { foresight: '1' }], 'readings.0.foresight'],
    [[{ backsight: '1' }, { backsight: '1' }, { foresight: '1' }], 'readings.1.foresight'],
    [[{ backsight: '1' }, { intermediate: '1', foresight: '1' }], 'readings.1.intermediate'],
    [[{ backsight: '1' }, { foresight: '1' }, { foresight: '1' }], 'readings.2.foresight'],
    [[{ backsight: '1' }, { foresight: '1', backsight: '1' }], 'readings.1.backsight'],
    [[{ backsight: '1' }, { intermediate: '1' }], 'readings.1.foresight'],
  ])('the booking %j is rejected', (readings, expectedPath) => {
    expect(Object.keys(computeErrors(levelBookCalculator, { startLevel: '50', readings }))).toEqual(
      [expectedPath],
    );
  });

  test('levels are previewed up to the first booking error', () => {
    const readings = [
      ...READINGS.slice(0, 2),
      { name: 'Later' },
      READINGS[2],
      { backsight: '1' },
      { foresight: '1' },
    ];
    const { fields, previewRows } = levelBookCalculator;
    const { input } = parseInput(
      fields,
      createDraft(fields, METRIC_ENTRY_FORMAT, { startLevel: '50', readings }),
    );
    expect([...previewRows(input).values()].map(({ quantity }) => quantity.value)).toEqual([
      50, 50.5, 49.5,
    ]);
  });

  test('readings simulated from known levels reduce to those levels by both methods', () => {
    const random = createRandom(8);
    for (let runIndex = 0; runIndex < 20; runIndex++) {
      const levels = [];
      const readings = [];
      for (let setupIndex = random.nextInteger(1, 6); setupIndex > 0; setupIndex--) {
        levels.push(levels.at(-1) ?? 50);
        const collimation = levels.at(-1) + random.nextUniform(-2, 4);
        readings.push({ backsight: (collimation - levels.at(-1)).toFixed(9) });
        for (let sightIndex = random.nextInteger(0, 3); sightIndex >= 0; sightIndex--) {
          levels.push(collimation - random.nextUniform(-2, 4));
          readings.push({
            [sightIndex > 0 ? 'intermediate' : 'foresight']: (collimation - levels.at(-1)).toFixed(
              9,
            ),
          });
        }
      }
      const method = runIndex % 2 === 0 ? 'riseFall' : 'collimation';
      const { tables, report } = computeBook({
        readings,
        method,
        closing: 'level',
        closeLevel: levels.at(-1).toFixed(9),
      });
      tables.levels.forEach((row, index) =>
        expect(row.adjusted_level).toBeCloseTo(levels[index], 6),
      );
      expect(report.checks.every((check) => check.isPassed)).toBe(true);
    }
  });
});

test('the two-peg test recovers a simulated collimation error', () => {
  // B is 0.4 m above A, and the line of sight rises 0.2 mm in each metre.
  const texts = {
    pegDistance: '60',
    middleA: '1.506',
    middleB: '1.106',
    setback: '5',
    endA: '1.601',
    endB: '1.213',
  };
  const { values, checks, tables } = computeReport(twoPegCalculator, texts);
  expect(values.true_difference).toBeCloseTo(0.4, 9);
  expect(values.correct_reading_b).toBeCloseTo(1.2, 9);
  expect(tables.setups[2].reading_a).toBeCloseTo(1.6, 9);
  expect(values.collimation_angle).toBeCloseTo(41.25, 2);
  expect(checks.collimation).toEqual({ isPassed: false, detail: '0.012 m, outside 0.003 m' });
});
