import fc from 'fast-check';

import { selectTypedSources } from '@/calculators/core/selectTypedSources';
import { searchCalculations, searchCalculators } from '@/calculators/searchCalculators';
import { slopeCalculator } from '@/calculators/sums/slope';
import { tapeCalculator } from '@/calculators/sums/tape';
import { triangleCalculator } from '@/calculators/sums/triangle';
import { solveTriangle } from '@/domain/cogo/triangle';

import { runCalculator, runValidCalculator } from '../../support/runCalculator';

function expectValues(definition, texts, expectedValues) {
  const { headline, values } = runValidCalculator(definition, texts).result.report;
  for (const [key, expected] of Object.entries(expectedValues)) {
    expect([...headline, ...values].find((item) => item.key === key)).toMatchObject({
      value: typeof expected === 'number' ? expect.closeTo(expected, 6) : expected,
    });
  }
}

test.each([
  ['length', ['100ft', `-5' 6"`, '2 × 127mm'], { total: 29.0576, feet_and_inches: `95' 4"` }],
  ['angle', ['200.4530', '339.1430'], { total: 540, bearing: 180, gon: 600, mean: 270 }],
  ['area', ['1ac'], { square_feet: 43560, hectares: 0.40468564 }],
])('the tape adds and converts each %s', (quantity, texts, expectedValues) => {
  const lines = texts.map((text) => ({ [quantity]: text }));
  expectValues(tapeCalculator, { quantity, lines }, expectedValues);
});

test('the tape skips lines that hold only another quantity', () => {
  const lines = [{ length: '3', angle: '10.30' }, { length: '4', angle: '20.45' }, { length: '5' }];
  expectValues(tapeCalculator, { quantity: 'angle', lines }, { total: 31.25, mean: 15.625 });
});

test('any three parts with a side recover a triangle that was built from coordinates', () => {
  const coordinates = fc.integer({ min: 1, max: 60 });
  const keys = ['sideA', 'sideB', 'sideC', 'angleA', 'angleB', 'angleC'];
  const givenKeys = fc
    .subarray(keys, { minLength: 3, maxLength: 3 })
    .filter(([key]) => key !== 'angleA');
  const property = fc.property(
    coordinates,
    coordinates,
    coordinates,
    givenKeys,
    (sideC, shift, y, given) => {
      const x = shift - 20;
      const [angleA, angleB] = [x, sideC - x].map((run) => (Math.atan2(y, run) * 180) / Math.PI);
      const parts = [
        Math.hypot(sideC - x, y),
        Math.hypot(x, y),
        sideC,
        angleA,
        angleB,
        180 - angleA - angleB,
      ];
      const input = Object.fromEntries(
        keys.map((key, index) => [key, given.includes(key) ? parts[index] : null]),
      );
      expect(
        solveTriangle(input).value.map(({ sides, angles, area }) => [...sides, ...angles, area]),
      ).toContainEqual([...parts, (sideC * y) / 2].map((value) => expect.closeTo(value, 6)));
    },
  );
  fc.assert(property, { seed: 19, numRuns: 500 });
});

test.each([
  ['5', 1],
  ['6', 2],
  ['10', 1],
])('a side of %s opposite 30°, beside a side of 10, gives %i triangles', (sideA, count) => {
  const { value, result } = runValidCalculator(triangleCalculator, {
    sideA,
    sideB: '10',
    angleA: '30',
  });
  expect([value.length, result.report.warnings.length]).toEqual([count, count - 1]);
});

test.each([
  { horizontal: '4', rise: '3' },
  { horizontal: '4', slopeDistance: '5' },
  { rise: '3', slopeDistance: '5' },
  { rise: '3', percent: '75' },
  { slopeDistance: '5', notation: 'ratio', ratio: '4/3' },
  { horizontal: '4', notation: 'angle', angle: '36.869897646°' },
])('a 3-4-5 slope follows from %j', (texts) => {
  expectValues(slopeCalculator, texts, {
    horizontal_distance: 4,
    rise: 3,
    slope_distance: 5,
    grade: 75,
  });
});

test('a grade alone is converted', () => {
  expectValues(slopeCalculator, { percent: '-100' }, { angle: -45, one_in: -1 });
});

test.each([
  [{ sideA: '0.1', sideB: '0.2', sideC: '0.3' }, 'sideC', triangleCalculator],
  [{ sideA: '4', sideB: '10', angleA: '30' }, 'sideA', triangleCalculator],
  [{ sideA: '4', angleB: '100', angleC: '80' }, 'angleB', triangleCalculator],
  [{ angleA: '60', angleB: '60', angleC: '60' }, 'sideA', triangleCalculator],
  [{ horizontal: '5', slopeDistance: '4' }, 'slopeDistance', slopeCalculator],
  [{ rise: '1', percent: '-2' }, 'rise', slopeCalculator],
  [{ rise: '1', percent: '0' }, 'rise', slopeCalculator],
  [{ rise: '1' }, 'horizontal', slopeCalculator],
])('%j is refused beside %s', (texts, key, definition) => {
  expect(runCalculator(definition, texts).errors).toMatchObject([{ path: [key] }]);
});

test.each([
  ['Resection', 'free-station'],
  ['join', 'inverse'],
  ['metes and', 'deed'],
  ['rise and fall', 'level-book'],
  ['stockpile', 'surface-volume'],
  ['curve', 'curve'],
])('a search for %s leads with %s', (query, type) => {
  expect(searchCalculators(query)[0].type).toBe(type);
});

test('a saved calculation matches by title and tool', () => {
  const calculations = ['traverse', 'area'].map((type) => ({ type, title: 'North paddock' }));
  expect(searchCalculations(calculations, 'bowditch NORTH')).toEqual([calculations[0]]);
});

test('a draft with no project starts from the option that needs no project data', () => {
  const options = ['points', 'dataset', 'typed'].map((value) => ({ value, label: value }));
  const fields = {
    source: { kind: 'choice', options },
    method: { kind: 'choice', options },
    points: { kind: 'pointSet', visibleWhen: { source: ['points'] } },
    surface: { kind: 'dataset', visibleWhen: { source: ['dataset'] } },
  };
  const draft = { values: { source: 'points', method: 'dataset' } };
  expect(selectTypedSources(fields, draft).values).toEqual({ source: 'typed', method: 'dataset' });
});
