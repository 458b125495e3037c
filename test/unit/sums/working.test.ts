import { runInNewContext } from 'node:vm';

import { findCalculator } from '@/calculators/registry';
import { renderText } from '@/core/message';
import { reportSchema } from '@/model/reportSchema';

import { renderCell, runValidCalculator } from '../../support/runCalculator';

const computeReport = (type, texts, options?) =>
  runValidCalculator(findCalculator(type), texts, options).result.report;

/** Evaluates a step as it is written, with JavaScript's own arithmetic. */
function evaluateText(text) {
  const scales = { angle: Math.PI / 180, percent: 0.01 };
  const symbols = { '−': '-', '×': '*', '²': '**2', '√': 'sqrt', '1 : ': '', '2 ': '2 *' };
  const source = renderText(text, ({ kind, value }) => `(${value * (scales[kind] ?? 1)})`).replace(
    /[−×²√]|^1 : |2 (?=[a-z])/g,
    (symbol) => symbols[symbol],
  );
  const { sin, cos, tan, sqrt, asin: arcsin, acos: arccos, atan: arctan } = Math;
  return runInNewContext(source, {
    sin,
    cos,
    tan,
    sqrt,
    arcsin,
    arccos,
    arctan,
    sec: (angle) => 1 / cos(angle),
  });
}

const SECTIONS = [0, 20, 40, 55, 80, 90].map((chainage, index) => ({
  chainage: String(chainage),
  cutArea: String(3 + index ** 2),
  fillArea: String(9 - index),
}));
const ARC_CORNERS = findCalculator('area').example.texts.points.map((row, index) =>
  index < 2 ? { ...row, turn: ['left', 'right'][index], radius: '80' } : row,
);

test.each([
  ['curve', { delta: '30', radius: '200', piChainage: '500' }, 7],
  [
    'curve',
    { delta: '50', radius: '300', piChainage: '900', transitionLength: '60', exitLength: '40' },
    8,
  ],
  ['curve', { mode: 'any', delta: '30', external: '7' }, 5],
  ['curve', { mode: 'any', delta: '30', degree: '4', degreeBasis: 'chord' }, 6],
  ['curve', { mode: 'radius-tangent', radius: '200', tangent: '50' }, 5],
  ...['longChord', 'external', 'middleOrdinate'].map((key) => [
    'curve',
    { mode: 'any', radius: '200', [key]: '50' },
    5,
  ]),
  ['volume', { sections: SECTIONS, rule: 'prismoidal', shrinkage: '10', bulking: '25' }, 13],
  ['area', { points: ARC_CORNERS, hasArcs: true }, 10],
  ['traverse', findCalculator('traverse').example.texts, 6],
])('each step of %s case %# evaluates to its result', (type, texts, expectedCount) => {
  const { steps } = reportSchema.parse(
    computeReport(type, texts, { combinedFactor: 0.9996 }),
  ).working;
  expect(steps).toHaveLength(expectedCount);
  for (const { substitution, result } of steps)
    expect(evaluateText(substitution) - evaluateText(result)).toBeCloseTo(0, 7);
});

test('the traverse table follows the order of computation and ends with totals', () => {
  const legs = [
    ['0', '100'],
    ['90', '100.2'],
    ['180', '100'],
    ['270', '99.8'],
  ].map(([bearing, distance]) => ({ bearing, distance }));
  const [{ rows }] = computeReport('traverse', { start: { name: 'A', e: '10', n: '20' }, legs })
    .working.tables;
  const roundCell = (cell) =>
    typeof cell === 'number' ? Number(cell.toFixed(6)) + 0 : renderCell(cell);
  // The loop ends 0.4 m east, and the first leg is a quarter of its length.
  expect(rows[1].slice(1).map(roundCell)).toEqual([0, 100, 0, 100, -0.1, 0, -0.1, 100, 9.9, 120]);
  expect(rows[5].map(roundCell)).toEqual(['Total', null, 400, 0.4, 0, -0.4, 0, 0, 0, null, null]);
});
