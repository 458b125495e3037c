import { freeStationCalculator } from '@/calculators/cogo/freeStation/freeStationCalculator';
import { inverseCalculator } from '@/calculators/cogo/inverse';
import { isContextCurrent } from '@/calculators/core/usedContext';

import { runValidCalculator } from '../../support/runCalculator';

function buildPointValue(e, n, sigma) {
  const name = `${e}/${n}`;
  const link = { pointId: name, name, code: null, e, n, z: null, sigma };
  return { type: 'point', name, e: String(e), n: String(n), z: '', link };
}

function readValue({ result: { report } }, key) {
  return [...report.headline, ...report.values].find((value) => value.key === key).value;
}

function runInverse(toSigma, transformationAccuracy) {
  const values = { from: buildPointValue(0, 0, 0.03), to: buildPointValue(300, 400, toSigma) };
  return runValidCalculator(inverseCalculator, {}, { values, transformationAccuracy });
}

test('the datum shift counts against a grid point, and cancels between two observed points', () => {
  expect(readValue(runInverse(null, 2), 'distance_uncertainty_1_sigma')).toBeCloseTo(2.000225, 6);
  expect(readValue(runInverse(0.04, 2), 'distance_uncertainty_1_sigma')).toBeCloseTo(0.05, 9);
});

test('a shift of unknown accuracy gives a warning, and a new accuracy makes the result stale', () => {
  const { report, context } = runInverse(null, null).result;
  expect(report.warnings).toMatchObject([{ code: 'unknownTransformationAccuracy' }]);
  const isCurrent = (transformationAccuracy) =>
    isContextCurrent(context, { getCombinedFactor: () => null, transformationAccuracy });
  expect([isCurrent(null), isCurrent(0)]).toEqual([true, false]);
});

test('a free station on observed points has their whole datum shift error, which does not average out', () => {
  const rows = [
    [0, 100],
    [100, 0],
    [0, -100],
    [-100, 0],
  ].map(([e, n], index) => ({
    id: String(index),
    cells: { point: buildPointValue(e, n, 0.02), direction: String(90 * index), distance: '100' },
  }));
  const computeSigma = (transformationAccuracy) =>
    readValue(
      runValidCalculator(
        freeStationCalculator,
        {},
        { values: { sights: { type: 'table', rows } }, transformationAccuracy },
      ),
      'e_uncertainty_1_sigma',
    );
  // 0.02 m ÷ √4 points.
  expect(computeSigma(0)).toBeCloseTo(0.01, 3);
  expect(computeSigma(2)).toBeCloseTo(2, 3);
});
