import { curveCalculator } from '@/calculators/roads/curve';

import { runCalculator, runValidCalculator } from '../../support/runCalculator';

/** Δ = 60° and R = 200, from the exact sines and cosines of 30°. */
const ELEMENTS = {
  delta: 60,
  radius: 200,
  tangent: 200 / Math.sqrt(3),
  arc: (200 * Math.PI) / 3,
  longChord: 200,
  external: 400 / Math.sqrt(3) - 200,
  middleOrdinate: 200 - 100 * Math.sqrt(3),
  degree: (30.48 / 200) * (180 / Math.PI),
};
const PAIRS = Object.keys(ELEMENTS)
  .flatMap((first, index, keys) => keys.slice(index + 1).map((second) => [first, second]))
  .filter((pair) => pair.join() !== 'radius,degree');

test.each(PAIRS)('%s and %s give the curve', (first, second) => {
  const texts = {
    mode: 'any',
    [first]: String(ELEMENTS[first]),
    [second]: String(ELEMENTS[second]),
  };
  const { circular } = runValidCalculator(curveCalculator, texts, {
    format: { angleFormat: 'decimal' },
  }).value.curve;
  expect(circular.delta).toBeCloseTo(60, 8);
  expect(circular.radius).toBeCloseTo(200, 8);
});

test.each([
  ['arc', '', 5729.58],
  ['chord', '', 5729.65],
  ['arc', '20', 1145.92],
])(
  'a 1° curve by the %s definition over "%s" ft has a radius of %f ft',
  (degreeBasis, degreeLength, expectedRadius) => {
    const texts = { mode: 'any', delta: '10', degree: '1', degreeBasis, degreeLength };
    const { curve } = runValidCalculator(curveCalculator, texts, {
      format: { lengthUnit: 'ft' },
    }).value;
    expect(curve.circular.radius / 0.3048).toBeCloseTo(expectedRadius, 2);
  },
);

test('a tangent and a middle ordinate also name the sharper curve', () => {
  const texts = { mode: 'any', tangent: String(100 * Math.sqrt(3)), middleOrdinate: '50' };
  const [{ message }] = runValidCalculator(curveCalculator, texts).result.report.warnings;
  expect(message.values.delta.value).toBeCloseTo(120, 8);
  expect(message.values.radius.value).toBeCloseTo(100, 8);
});

test.each([
  [{ radius: '100', longChord: '200' }, 'longChord'],
  [{ arc: '100', longChord: '100' }, 'longChord'],
  [{ radius: '100', degree: '2' }, 'degree'],
  [{ radius: '100' }, 'radius'],
  [{ delta: '30', radius: '100', arc: '50' }, 'delta'],
])('%j is refused beside %s', (texts, key) => {
  expect(runCalculator(curveCalculator, { mode: 'any', ...texts }).errors).toMatchObject([
    { path: [key] },
  ]);
});
