import { checkCalibration } from '@/domain/geodesy/calibration/checkCalibration';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';

import { observeSite } from '../../support/fieldProject';
import { buildSite, getSitePoint } from '../../support/site';

const REPORTED_ACCURACY = { horizontalAccuracy: 0.02, verticalAccuracy: 0.03 };
const observeFix = (e, values = REPORTED_ACCURACY) => observeSite(e, 0, 50, values);

/** Two marks `length` apart on a line east. The second one's known E and level are out by `error`. */
async function calibrateSite(horizontalModel, length, error, values) {
  const pairs = [0, 1].map((index) => ({
    ...getSitePoint(index * (length + error), 0),
    z: 10 + index * error,
    observation: observeFix(index * length, values),
    usesHorizontal: true,
    usesVertical: true,
  }));
  const calibration = { pairs, horizontalModel, verticalModel: 'shift' };
  const georeference = { ...buildSite().project.georeference, calibration };
  return { georeference, grid: await loadProjectGrid(georeference) };
}

test('marks that disagree worsen the accuracy by their residuals', async () => {
  const { grid } = await calibrateSite('shift', 100, 0.4);
  // Residuals of ±0.2 with one degree of freedom give s² = 0.08, to which the mean adds σ² ÷ 2.
  expect(grid.getAccuracy(observeFix(50))).toEqual({
    horizontal: expect.closeTo(Math.sqrt(0.08 + 0.02 ** 2 / 2), 3),
    vertical: expect.closeTo(Math.sqrt(0.08 + 0.03 ** 2 / 2), 2),
  });
});

test('the error of a short baseline grows away from it', async () => {
  const { grid } = await calibrateSite('similarity', 20, 0);
  // A similarity through two marks puts a point at 10 baselines at 10 B − 9 A.
  expect([10, 200].map((e) => grid.getAccuracy(observeFix(e)).horizontal)).toEqual([
    expect.closeTo(0.02 * Math.hypot(1, 0.5, 0.5), 4),
    expect.closeTo(0.02 * Math.hypot(1, 10, 9), 4),
  ]);
});

test('the error of a tilted plane grows away from its marks', async () => {
  const observeAt = (e, n) => observeSite(e, n, 50, REPORTED_ACCURACY);
  const pairs = [observeAt(0, 0), observeAt(50, 0), observeAt(0, 20)].map((observation) => ({
    e: null,
    n: null,
    z: 10,
    observation,
    usesVertical: true,
  }));
  const calibration = { pairs, horizontalModel: 'automatic', verticalModel: 'plane' };
  const grid = await loadProjectGrid({ ...buildSite().project.georeference, calibration });
  // A plane through three marks weights them by the barycentric coordinates of the point.
  const fixes = [observeAt(25, 0), observeAt(200, 0), observeAt(-50, 200)];
  expect(fixes.map((fix) => grid.getAccuracy(fix).vertical)).toEqual([
    expect.closeTo(0.03 * Math.hypot(1, 0.5, 0.5, 0), 4),
    expect.closeTo(0.03 * Math.hypot(1, -3, 4, 0), 4),
    expect.closeTo(0.03 * Math.hypot(1, -8, -1, 10), 4),
  ]);
});

test('a blunder is found among RTK fixes that report no accuracy', async () => {
  const values = {
    horizontalAccuracy: null,
    verticalAccuracy: null,
    solution: { fixType: 'fixed' },
  };
  const { georeference, grid } = await calibrateSite('rigid', 100, 0.4, values);
  expect(checkCalibration(georeference, grid).warnings).toMatchObject([{ code: 'outlier' }]);
});
