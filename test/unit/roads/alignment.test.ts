import { alignmentCalculator } from '@/calculators/roads/alignment';
import { alignmentPegsCalculator } from '@/calculators/roads/alignmentPegs';
import { chainageOffsetCalculator } from '@/calculators/roads/chainageOffset';
import { createAlignment } from '@/domain/alignment/alignment';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { createCentreline } from '@/domain/alignment/centreline';
import { chainShapes } from '@/domain/alignment/elements';
import { evaluateProfile, findTurningPoint, listGradeChanges } from '@/domain/alignment/profile';
import { computeDistance } from '@/domain/geometry/plane';
import { flattenPolyline } from '@/domain/geometry/polyline';

import { createRandom } from '../../support/random';
import { computeValid, getTableRows, linkAlignment, listErrors } from '../../support/roads';
import { formatText } from '../../support/traverses/reports';

/** Six lines, arcs and clothoids at UTM size. */
function createRandomAlignment(random, minRadius, maxLength) {
  const nextCurvature = () =>
    random.nextInteger(0, 2) ? random.nextUniform(-1, 1) / minRadius : 0;
  const shapes = Array.from({ length: 6 }, () => {
    const startCurvature = nextCurvature();
    const endCurvature = random.nextInteger(0, 1) ? startCurvature : nextCurvature();
    return { length: random.nextUniform(1, maxLength), startCurvature, endCurvature };
  });
  const scaleFactor = random.nextUniform(0.999, 1.001);
  const start = { e: 500000, n: 9800000, bearing: random.nextUniform(0, 360) };
  return createAlignment({ elements: chainShapes(start, shapes, scaleFactor), scaleFactor });
}

const createPis = (...rows) =>
  rows.map(([e, n, radius = '']) => ({ point: { e: `${e}`, n: `${n}` }, radius: `${radius}` }));
const designAlignment = (texts) => computeValid(alignmentCalculator, texts).dataset.content;

describe('centreline', () => {
  test('chainage and offset round-trip within a micrometre', () => {
    const random = createRandom(2);
    let maxError = 0;
    for (let run = 0; run < 100; run++) {
      // The total turn stays below 180°, so no other part of the road is nearer.
      const centreline = createCentreline(createRandomAlignment(random, 100, 50));
      for (let sample = 0; sample < 50; sample++) {
        const expected = centreline.computePosition(
          random.nextUniform(-10, centreline.length + 10),
          random.nextUniform(-80, 80),
        );
        const actual = centreline.projectPoint(expected);
        maxError = Math.max(
          maxError,
          Math.abs(actual.chainage - expected.chainage),
          Math.abs(actual.offset - expected.offset),
        );
      }
    }
    expect(maxError).toBeLessThan(1e-6);
  });

  test('no sampled point of a looping road is nearer than the projection', () => {
    const random = createRandom(3);
    for (let run = 0; run < 20; run++) {
      const centreline = createCentreline(createRandomAlignment(random, 15, 90));
      const samples = Array.from({ length: 501 }, (_, index) =>
        centreline.computePosition((centreline.length * index) / 500),
      );
      for (let sample = 0; sample < 20; sample++) {
        const point = centreline.computePosition(
          random.nextUniform(0, centreline.length),
          random.nextUniform(-100, 100),
        );
        const { distance } = centreline.projectPoint(point);
        const foot = centreline.computePosition(Math.min(Math.max(distance, 0), centreline.length));
        const nearest = Math.min(...samples.map((other) => computeDistance(other, point)));
        expect(computeDistance(foot, point)).toBeLessThan(nearest + 1e-6);
      }
    }
  });

  test('the polyline stays within a millimetre of the centreline', () => {
    const alignment = createRandomAlignment(createRandom(4), 40, 120);
    const centreline = createCentreline(alignment);
    const vertices = flattenPolyline(buildAlignmentPolyline(alignment), 0.001);
    expect(
      Math.max(...vertices.map((vertex) => Math.abs(centreline.projectPoint(vertex).offset))),
    ).toBeLessThan(0.00051);
  });

  test('outside an angle point the offset is the distance to the corner', () => {
    const centreline = createCentreline(
      designAlignment({ pis: createPis([0, 0], [0, 100], [100, 100]) }),
    );
    expect(centreline.projectPoint({ e: -3, n: 104 })).toMatchObject({ chainage: 100, offset: -5 });
  });

  test('beyond an acute angle point the offset is on the outside of the turn', () => {
    const centreline = createCentreline(
      designAlignment({ pis: createPis([0, 0], [0, 100], [10, 0]) }),
    );
    for (const e of [-3, 3])
      expect(centreline.projectPoint({ e, n: 104 }).offset).toBeCloseTo(-5, 9);
  });
});

describe('profile', () => {
  const createChanges = (curve) =>
    listGradeChanges([
      { distance: 0, z: 0, curve: null },
      { distance: 400, z: 40, curve },
      { distance: 800, z: 0, curve: null },
    ]);

  test('a circular curve lies on its circle', () => {
    const changes = createChanges({ type: 'circle', radius: 1000 });
    const centreLevel = 40 - 1000 * Math.sqrt(1.01);
    expect(evaluateProfile(changes, 460).z).toBeCloseTo(
      centreLevel + Math.sqrt(1000 ** 2 - 60 ** 2),
      9,
    );
    expect(findTurningPoint(changes[1]).z).toBeCloseTo(centreLevel + 1000, 9);
  });

  test('an unsymmetrical parabola has the middle ordinate l₁l₂A ÷ 2L', () => {
    const changes = createChanges({ type: 'parabola', inLength: 100, outLength: 300 });
    expect(evaluateProfile(changes, 400).z).toBeCloseTo(40 - 7.5, 9);
    expect(evaluateProfile(changes, 350).z).toBeCloseTo(35 - 7.5 / 4, 9);
    expect(evaluateProfile(changes, 550).z).toBeCloseTo(25 - 7.5 / 4, 9);
  });

  test('there is no level beyond the profile', () => {
    expect(
      [-0.01, 800.01].map((distance) => evaluateProfile(createChanges(null), distance)),
    ).toEqual([null, null]);
  });
});

describe('alignment from PIs', () => {
  const pis = createPis([0, 0], [0, 300, 100], [300, 300]);
  const createProfile = (...rows) =>
    rows.map(([chainage, length = '']) => ({ chainage: `${chainage}`, level: '5', length }));

  test('rounds a corner', () => {
    const { values, report } = computeValid(alignmentCalculator, { pis, startChainage: '1+000' });
    expect(values.end_chainage).toBeCloseTo(1400 + 50 * Math.PI, 9);
    expect(
      report.points.map(({ name, e, n }) => `${name} ${e.toFixed(3)} ${n.toFixed(3)}`),
    ).toEqual([
      'START 0.000 0.000',
      'BC1 0.000 200.000',
      'EC1 100.000 300.000',
      'END 300.000 300.000',
    ]);
  });

  test.each([
    [{ pis: createPis([0, 0], [0, 300, 301], [400, 300]) }, 'pis.1.radius: tangentsOverlap'],
    [{ pis: createPis([0, 0, 50], [0, 300]) }, 'pis.0.radius: curveAtEnd'],
    [{ pis: createPis([0, 0], [0, 100, 50], [0, 300]) }, 'pis.1.radius: straight'],
    [{ pis: createPis([0, 0], [0, 100], [0, 50]) }, 'pis.1.point.e: reversal'],
    [{ pis: createPis([0, 0], [0, 0]) }, 'pis.1.point.e: coincident'],
    [{ pis, profile: createProfile([0]) }, 'profile.0.chainage: tooFewPvis'],
    [{ pis, profile: createProfile([50], [20]) }, 'profile.1.chainage: notIncreasing'],
    [{ pis, profile: createProfile([0], [40, '100'], [300]) }, 'profile.1.length: curvesOverlap'],
    [
      { pis, hasEquations: true, equations: [{ backChainage: '900', aheadChainage: '0' }] },
      'equations.0.backChainage: range',
    ],
  ])('refuses invalid input %#', (texts, expected) => {
    expect(listErrors(alignmentCalculator, texts)).toEqual([expected]);
  });
});

describe('station equations', () => {
  // Due north: chainages 0–100, then 80–180, then 500–600.
  const options = linkAlignment(
    designAlignment({
      pis: createPis([0, 0], [0, 300]),
      hasEquations: true,
      equations: [
        { backChainage: '100', aheadChainage: '80' },
        { backChainage: '180', aheadChainage: '500' },
      ],
      profile: [
        { chainage: '0', level: '10' },
        { chainage: '600', level: '13' },
      ],
    }),
  );

  test.each([
    [{ chainage: '90' }, 'repeatedChainage'],
    [{ chainage: '300' }, 'skippedChainage'],
    [{ chainage: '601' }, 'outsideAlignment'],
    [{ chainage: '90', zone: '4' }, 'unknownZone'],
  ])('refuses %j', (position, code) => {
    const texts = { hasEquations: true, positions: [position] };
    expect(listErrors(chainageOffsetCalculator, texts, options)).toEqual([
      `positions.0.chainage: ${code}`,
    ]);
  });

  test('a zone selects one of two equal chainages', () => {
    const texts = {
      hasEquations: true,
      crossfall: '-2',
      edgeOffset: '4',
      depth: '0.5',
      positions: [{ chainage: '90', offset: '-6', zone: '2' }],
    };
    const [point] = computeValid(chainageOffsetCalculator, texts, options).report.points;
    expect(point).toMatchObject({ name: 'CH90/2-L6', e: -6, n: 110 });
    expect(point.z).toBeCloseTo(11.1 - 0.08 - 0.5, 9);
  });

  test('a point gets its chainage, offset and zone', () => {
    const texts = {
      find: 'chainage',
      points: [{ point: { e: '4', n: '250' } }, { point: { name: 'X', e: '0', n: '-5' } }],
    };
    const { report } = computeValid(chainageOffsetCalculator, texts, options);
    expect(getTableRows(report, 'positions')).toMatchObject([
      { chainage: 550, offset: 4, zone: 3, design_level: 12.5 },
      { chainage: -5, design_level: null },
    ]);
    expect(formatText(report.warnings[0].message)).toMatch(/^Beyond the end.*: X$/);
  });

  test('pegs restart their interval in each zone and have unique names', () => {
    const { report } = computeValid(alignmentPegsCalculator, { interval: '45' }, options);
    expect(report.points.map(({ name, n }) => `${name} ${n}`).join()).toBe(
      'START 0,CH45 45,CH90/1 90,EQ1 100,CH90/2 110,CH135 155,EQ2 200,CH540 240,CH585 285,END 300',
    );
    const part = computeValid(
      alignmentPegsCalculator,
      { interval: '45', from: '130', to: '550', hasKeyPoints: false },
      options,
    );
    expect(part.report.points.map(({ name }) => name).join()).toBe('CH130,CH135,CH500,CH540,CH550');
  });
});
