import { createPickDraft, listLineCorners } from '@/application/geometry/createPickDraft';
import { computeCalculation } from '@/calculators/core/computeCalculation';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { createCirclePolyline } from '@/domain/geometry/segment';
import { DEFAULT_TOLERANCES } from '@/model/project';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import { buildPoint } from '../../support/records';

const FORMAT = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };
const CORNER = buildPoint('p', 'A', { e: 0, n: 0 });
const POINTS = createPagedPoints([[CORNER]]).list;
const RECTANGLE = [
  [0, 0],
  [20, 0],
  [20, 10],
  [0, 10],
].map(([e, n]) => ({ e, n }));

/** Sends a line that is selected on the map to a calculator. */
function computeFromLine(type, line, values = {}) {
  const definition = findCalculator(type);
  const path = listLineCorners(
    { line, name: 'L', figure: {}, stations: [], segmentIndex: 0 },
    POINTS,
    true,
  );
  const draft = createPickDraft(definition, path, FORMAT, POINTS);
  Object.assign(draft.values, values);
  const context = { tolerances: DEFAULT_TOLERANCES, getCombinedFactor: () => null };
  return { ...completeJob(computeCalculation(definition, draft, context)), draft };
}

function listCorners({ result }) {
  return result.report.points.map(({ e, n }) =>
    [e, n].map((value) => Math.round(value * 1e4) / 1e4 + 0),
  );
}

test('a closed line is offset outside or inside, whichever way it runs, and links its points', () => {
  for (const vertices of [RECTANGLE, RECTANGLE.toReversed()]) {
    const line = { vertices, isClosed: true };
    const outerOffset = computeFromLine('offset-line', line, { offset: '2' });
    expect(listCorners(outerOffset).sort()).toEqual([
      [-2, -2],
      [-2, 12],
      [22, -2],
      [22, 12],
    ]);
    expect(
      outerOffset.draft.values.points.rows.flatMap(({ cells }) => cells.point.link?.pointId ?? []),
    ).toEqual([CORNER.id]);
    expect(
      listCorners(computeFromLine('offset-line', line, { offset: '2', ringSide: 'inside' })),
    ).toContainEqual([18, 8]);
  }
});

test.each(['5', '6', '15', '40'])(
  'an inside offset of %s m, which leaves no rectangle, is refused',
  (offset) => {
    const outcome = computeFromLine(
      'offset-line',
      { vertices: RECTANGLE, isClosed: true },
      { offset, ringSide: 'inside' },
    );
    expect(outcome.errors).toMatchObject([{ code: 'offsetTooLarge', path: ['offset'] }]);
  },
);

test('an arc keeps its centre', () => {
  const vertices = [
    { e: 0, n: -10 },
    { e: 0, n: 0, bulge: -Math.tan(Math.PI / 8) },
    { e: 10, n: 10 },
  ];
  const outcome = computeFromLine('offset-line', { vertices, isClosed: false }, { offset: '4' });
  expect(listCorners(outcome)).toEqual([
    [4, -10],
    [4, 0],
    [10, 6],
  ]);
  expect(outcome.result.report.headline[0].value).toBeCloseTo(10 + 3 * Math.PI, 6);
});

test('a circle keeps its area and has a concentric offset', () => {
  const circle = createCirclePolyline({ e: 6.00003, n: 7, z: null }, 0.30004);
  expect(computeFromLine('area', circle).result.report.headline[0].value).toBeCloseTo(
    Math.PI * 0.09,
    3,
  );
  expect(
    computeFromLine('offset-line', circle, { offset: '0.7' }).result.report.headline[0].value,
  ).toBeCloseTo(2 * Math.PI, 2);
});

test.each([
  ['0', []],
  ['2', ['OS1', 'OS2']],
])('an offset of %s draws the stations %j', (offset, expectedNames) => {
  const line = { vertices: RECTANGLE.slice(0, 2), isClosed: false };
  const { geometry, report } = computeFromLine('offset-line', line, { offset }).result;
  expect(geometry.stations.map(({ name }) => name)).toEqual(expectedNames);
  expect(geometry.lines).toHaveLength(1);
  expect(report.points).toHaveLength(2);
});
