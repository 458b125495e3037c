import { deedCalculator } from '@/calculators/traverses/deed/deedCalculator';

import {
  computeErrors,
  computeReport,
  createLinkedValue,
  formatText,
} from '../../support/traverses/reports';

const US_FEET = { format: { lengthUnit: 'us-ft', angleFormat: 'quadrant' } };
/** A 150 × 200 rectangle with one corner rounded to a radius of 50. */
const LOT_AREA = 30000 - 2500 + 625 * Math.PI;

function createCalls(curve = { radius: '50.00', arc: '78.54' }) {
  return [
    { bearing: 'N0°E', distance: '150.00' },
    { type: 'right', ...curve },
    { bearing: 'N90°E', distance: '100.00' },
    { bearing: 'S0°E', distance: '200.00' },
    { bearing: 'S90°W', distance: '150.00' },
  ];
}

describe('record', () => {
  test.each([
    { radius: '50', arc: '78.53982' },
    { radius: '50', delta: '90' },
    { radius: '50', chord: '70.71068' },
    { arc: '78.53982', delta: '90' },
    { chord: '70.71068', delta: '90', chordBearing: 'N45E' },
    { arc: '78.53982', chord: '70.71068', radialBearing: 'N90E' },
  ])('a curve given as %j closes the lot', (curve) => {
    const { values, warnings, report } = computeReport(
      deedCalculator,
      { calls: createCalls({ elements: 'all', ...curve }) },
      US_FEET,
    );
    expect(values.area).toBeCloseTo(LOT_AREA, 2);
    expect(values.precision).toBe('Perfect closure');
    expect(warnings).toEqual([]);
    expect(report.points).toEqual([]);
  });

  test.each([{ arc: '47.12389' }, { chord: '14.142136', extent: 'major' }])(
    'a curve of 270° given as %j',
    (size) => {
      const calls = [
        { bearing: '0', distance: '10' },
        { type: 'right', elements: 'all', radius: '10', ...size },
        { bearing: '270', distance: '10' },
      ];
      const { values, warnings } = computeReport(deedCalculator, { calls });
      expect(values.area).toBeCloseTo(100 + 75 * Math.PI, 3);
      expect(warnings).toEqual([]);
    },
  );

  test('ten square chains in chains, links, rods and feet are an acre', () => {
    const calls = [
      ['N', '10 ch'],
      ['E', '100 links'],
      ['S', '40 rods'],
      ['W', '66'],
    ].map(([bearing, distance]) => ({ bearing, distance }));
    expect(computeReport(deedCalculator, { calls }, US_FEET).values.area).toBeCloseTo(43560, 6);
  });

  test('the record is not adjusted, and an overshoot is not a crossing', () => {
    const calls = createCalls();
    calls[4].distance = '150.10';
    const { tables, warnings } = computeReport(deedCalculator, { calls }, US_FEET);
    expect(tables.calls[3].end_e).toBeCloseTo(150, 3);
    expect(tables.calls[4].end_e).toBeCloseTo(-0.1, 3);
    expect(warnings).toEqual([]);
  });

  test('curve data that disagree are reported', () => {
    const calls = createCalls({
      elements: 'all',
      radius: '50',
      arc: '78.54',
      delta: '90',
      chord: '71.70',
    });
    expect(computeReport(deedCalculator, { calls }).warnings).toEqual([
      'Call 2: the chord is stated as 71.700 m, but the other curve data give 70.711 m',
    ]);
  });

  test.each([
    [createCalls({ radius: '50' }), 'calls.1.arc'],
    [createCalls({ radius: '5', arc: '78' }), 'calls.1.arc'],
    [createCalls({ elements: 'all', radius: '5', chord: '11' }), 'calls.1.chord'],
    [createCalls().slice(1), 'calls.0.elements'],
  ])('impossible curve %# is rejected', (calls, expectedPath) => {
    expect(Object.keys(computeErrors(deedCalculator, { calls }))).toEqual([expectedPath]);
  });
});

test('the elements that a curve states are reported as stated', () => {
  const calls = createCalls({ elements: 'all', radius: '15.00', delta: '90', arc: '23.56' });
  const { tables, report } = computeReport(
    deedCalculator,
    { calls, hasDescription: true },
    US_FEET,
  );
  expect(tables.calls[1]).toMatchObject({
    central_angle: 90,
    record_bearing: 45,
    arc_length: expect.closeTo(23.56, 9),
  });
  expect(formatText(report.passages[0].text, US_FEET.format)).toContain(
    `a central angle of 90°00'00", an arc length of 23.560`,
  );
});

describe('fit to monuments', () => {
  // The record's north is the grid's east. Corner 4 is 250 from corner 1, and is found at 250.1.
  const MONUMENTS = [
    { corner: '1', point: { name: 'IP1', e: '5000', n: '8000' } },
    {
      corner: '4',
      point: { name: 'IP4', e: String(5000 + 200.08 * 0.9997), n: String(8000 - 150.06 * 0.9997) },
    },
  ];
  const computeFit = (monuments) =>
    computeReport(
      deedCalculator,
      { calls: createCalls(), placement: 'monuments', monuments },
      { ...US_FEET, combinedFactor: 0.9997 },
    );

  test('the scale is fixed at the combined factor', () => {
    const { values, tables, report } = computeFit(MONUMENTS);
    expect(values.rotation).toBeCloseTo(90, 3);
    expect(values.area).toBeCloseTo(LOT_AREA, 1);
    expect(tables.record_measured).toHaveLength(1);
    expect(tables.record_measured[0].record_distance).toBeCloseTo(250, 3);
    expect(tables.record_measured[0].measured_distance).toBeCloseTo(250.1, 6);
    expect(tables.monuments[1].residual).toBeCloseTo(0.05, 3);
    expect(report.points.map((point) => point.name)).toEqual(['C1', 'C2', 'C3', 'C4', 'C5']);
    expect(report.points[1].e - report.points[0].e).toBeCloseTo((150 * 0.9997 * 1200) / 3937, 6);
  });

  test('two swapped monuments fail the fit', () => {
    const { checks } = computeFit([
      { corner: '1', point: { e: '5005', n: '8149.9' } },
      { corner: '2', point: { e: '5000', n: '8000' } },
    ]);
    expect(checks.monument_fit).toEqual({
      isPassed: false,
      detail: expect.stringContaining('swapped'),
    });
  });

  test('a monument on the wrong corner fails the fit', () => {
    expect(computeFit(MONUMENTS).checks.monument_fit.isPassed).toBe(true);
    // (250.1 − hypot(50, 200)) ÷ 2 × 0.9997, against 678.54 ÷ 5000.
    expect(
      computeFit([MONUMENTS[0], { ...MONUMENTS[1], corner: '3' }]).checks.monument_fit,
    ).toEqual({
      isPassed: false,
      detail: 'Off by up to 21.966 US ft, outside 0.136 US ft. Check the corner numbers',
    });
  });

  test('a monument that is not in the fit is only compared', () => {
    const { tables } = computeFit([
      ...MONUMENTS,
      { corner: '2', point: { e: '5150', n: '8003' }, isHeld: false },
    ]);
    expect(tables.monuments[0].residual).toBeCloseTo(0.05, 3);
    expect(tables.monuments[2].residual_n).toBeCloseTo(3.03, 3);
    expect(tables.record_measured.map((row) => row.line)).toEqual([
      'C1 to C2',
      'C2 to C4',
      'C4 to C1',
    ]);
  });

  test('a linked point of beginning is not an output', () => {
    const values = { start: createLinkedValue({ name: 'POB', e: 10, n: 20 }) };
    const { report } = computeReport(
      deedCalculator,
      { calls: createCalls(), placement: 'start' },
      { values },
    );
    expect(report.points).toHaveLength(4);
    expect(report.points[0]).toMatchObject({ name: 'C2', e: 10, n: 170 });
  });

  test.each(['1', '6', '2.5'])('corner %s is rejected for a second monument', (corner) => {
    const monuments = [MONUMENTS[0], { ...MONUMENTS[1], corner }];
    const errors = computeErrors(deedCalculator, {
      calls: createCalls(),
      placement: 'monuments',
      monuments,
    });
    expect(Object.keys(errors)).toEqual(['monuments.1.corner']);
  });
});
