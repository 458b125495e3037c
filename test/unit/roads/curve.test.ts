import fc from 'fast-check';

import { curveCalculator } from '@/calculators/roads/curve';
import { verticalCurveCalculator } from '@/calculators/roads/verticalCurve';
import { computeTangentOffset } from '@/domain/curves/clothoid';

import { computeValid, getTableRows, listErrors } from '../../support/roads';
import { formatText } from '../../support/traverses/reports';

const CURVE = { delta: '30', radius: '200', piChainage: '500' };
const PLACEMENT = { pi: { e: '1000', n: '2000' }, bearing: '0' };
const TANGENT = 200 * (2 - Math.sqrt(3));

const computeCurve = (texts, options = {}) =>
  computeValid(curveCalculator, { ...CURVE, ...texts }, options);
const findPoint = (report, name) => report.points.find((point) => point.name === name);

describe('circular curve', () => {
  test('shows only the specified results by default', () => {
    const { values, report, dataset } = computeCurve({});
    expect(
      [values.tangent, values.arc, values.bc_chainage, values.ec_chainage].map((value) =>
        value.toFixed(3),
      ),
    ).toEqual(['53.590', '104.720', '446.410', '551.130']);
    expect([report.tables, report.points, report.warnings, dataset]).toEqual([[], [], [], null]);
  });

  test('every mode recovers the same curve', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 179 }),
      fc.integer({ min: 5, max: 20000 }),
      (delta, radius) => {
        const radians = (delta * Math.PI) / 180;
        const texts = {
          delta: `${delta}`,
          radius: `${radius}`,
          tangent: `${radius * Math.tan(radians / 2)}`,
          arc: `${radius * radians}`,
        };
        for (const { value: mode } of curveCalculator.fields.mode.options.filter(
          ({ value }) => value !== 'any',
        )) {
          const { values } = computeCurve({ ...texts, mode });
          expect(values.radius).toBeCloseTo(radius, 6);
          expect(values.delta).toBeCloseTo(delta, 9);
          expect(values.external).toBeCloseTo(radius * (1 / Math.cos(radians / 2) - 1), 5);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('a PI chainage of 0 is a value, and a negative BC warns', () => {
    const { values, report } = computeCurve({ piChainage: '0' });
    expect(values.bc_chainage).toBeCloseTo(-TANGENT, 9);
    expect(report.warnings.map(({ message }) => formatText(message))).toEqual([
      'BC chainage is below 0',
    ]);
    expect(computeCurve({ piChainage: '' }).values).not.toHaveProperty('bc_chainage');
  });

  test.each([
    [{ tangent: 'invalid', arc: '-1' }, []],
    [{ delta: '0' }, ['delta: range']],
    [{ delta: '180' }, ['delta: range']],
    [{ radius: '0' }, ['radius: range']],
    [{ interval: '0.000001' }, ['interval: tooManyStations']],
    [{ transitionLength: '105' }, ['transitionLength: transitionsOverlap']],
    [{ pi: PLACEMENT.pi }, ['bearing: blank']],
    [{ leftOffset: '3' }, ['pi.e: blank']],
    [{ ...PLACEMENT, backPoint: { e: '0', n: '0' } }, ['bearing: conflict']],
  ])('validates %j', (texts, expected) => {
    expect(listErrors(curveCalculator, { ...CURVE, ...texts })).toEqual(expected);
  });

  test.each([
    ['right', 1],
    ['left', -1],
  ])('pegs of a %s turn lie on concentric circles', (turn, sign) => {
    const { report } = computeCurve({
      ...PLACEMENT,
      turn,
      interval: '20',
      leftOffset: '3',
      rightOffset: '5',
    });
    const expectedRadii = { CL: 200, 'OS 3 L': 200 + 3 * sign, 'OS 5 R': 200 - 5 * sign };
    expect(report.points).toHaveLength(21);
    for (const { e, n, code } of report.points) {
      expect(Math.hypot(e - 1000 - 200 * sign, n - 2000 + TANGENT)).toBeCloseTo(
        expectedRadii[code],
        9,
      );
    }
  });

  test('ground distances are scaled onto the grid and stay ground distances in the table', () => {
    const texts = { ...PLACEMENT, rightOffset: '10' };
    const { report } = computeCurve(texts, { combinedFactor: 0.9996 });
    expect(findPoint(report, 'BC').n).toBeCloseTo(2000 - TANGENT * 0.9996, 9);
    expect(findPoint(report, 'BC-R').e).toBeCloseTo(1009.996, 9);
    expect(findPoint(report, 'EC').e).toBeCloseTo(1000 + (TANGENT * 0.9996) / 2, 9);
    expect(getTableRows(report, 'pegs')[1].peg_to_peg).toBeCloseTo(400 * Math.sin(Math.PI / 12), 9);
    const grid = computeCurve(texts, { combinedFactor: 0.9996, distanceBasis: 'grid' });
    expect(findPoint(grid.report, 'BC').n).toBeCloseTo(2000 - TANGENT, 9);
  });
});

describe('transitions', () => {
  // C(x) and S(x) from their power series in 60-digit decimal arithmetic.
  test.each([
    [1, 0.77989340037682, 0.43825914739035],
    [2, 0.48825340607534, 0.3434156783637],
  ])('the clothoid gives the Fresnel integrals at %d', (length, expectedC, expectedS) => {
    const { along, offset } = computeTangentOffset(0, Math.PI, length);
    expect(along).toBeCloseTo(expectedC, 12);
    expect(offset).toBeCloseTo(expectedS, 12);
  });

  test.each([
    ['40', '40'],
    ['20', '70'],
    ['0', '50'],
    ['104.7198', '104.7198'],
  ])('lengths %s and %s end on the second straight', (transitionLength, exitLength) => {
    const { report, values } = computeCurve({ ...PLACEMENT, transitionLength, exitLength });
    const exitTangent = values.exit_tangent ?? values.tangent;
    expect(findPoint(report, 'ST').e).toBeCloseTo(1000 + exitTangent / 2, 4);
    expect(findPoint(report, 'ST').n).toBeCloseTo(2000 + (exitTangent * Math.sqrt(3)) / 2, 4);
  });

  test('each part is sighted from its own tangent point', () => {
    const rows = getTableRows(
      computeCurve({ transitionLength: '40', interval: '20' }).report,
      'pegs',
    );
    expect(rows.map((row) => `${row.peg} ${row.set_up_at}`).join()).toBe(
      'TS TS,CH440 TS,CH460 TS,SC TS,CH480 SC,CH500 SC,CH520 SC,CS SC,CH540 ST,CH560 ST,ST ST',
    );
    // θ/3 − 8θ³/2835 with θ = 0.1 rad.
    expect((rows[3].deflection * Math.PI) / 180).toBeCloseTo(0.1 / 3 - 0.008 / 2835, 8);
  });
});

describe('vertical curve', () => {
  const { texts } = verticalCurveCalculator.example;

  test('K sets the length', () => {
    const { values } = computeValid(verticalCurveCalculator, { ...texts, size: 'k', kValue: '30' });
    expect([values.curve_length, values.bvc_chainage]).toEqual([150, 425]);
  });

  test('a sag has a low point, here before the PVI', () => {
    const { values } = computeValid(verticalCurveCalculator, {
      ...texts,
      gradeIn: '-1',
      gradeOut: '4',
    });
    expect(values.curve_type).toBe('Sag');
    expect(values.turning_point_chainage).toBeCloseTo(470, 9);
    expect(values.turning_point_level).toBeCloseTo(50.4, 9);
  });

  test('grades of one sign have no turning point, and equal grades have no curve', () => {
    const { values } = computeValid(verticalCurveCalculator, { ...texts, gradeOut: '1' });
    expect(values.turning_point).toBe('Not on the curve');
    expect(listErrors(verticalCurveCalculator, { ...texts, gradeOut: '3' })).toEqual([
      'gradeOut: sameGrade',
    ]);
  });

  test('lists negative chainages and chainages on the grades', () => {
    const input = {
      ...texts,
      pviChainage: '-100',
      interval: '40',
      chainages: [{ chainage: '100' }],
    };
    const rows = getTableRows(computeValid(verticalCurveCalculator, input).report, 'levels');
    expect(rows.map((row) => Math.round(row.chainage))).toEqual([
      -150, -120, -100, -90, -80, -50, 100,
    ]);
    expect(rows[6].level).toBeCloseTo(46, 9);
  });
});
