import { crossSectionsCalculator } from '@/calculators/roads/crossSections';
import { volumeCalculator } from '@/calculators/roads/volume';
import { createAlignment, createLineShape } from '@/domain/alignment/alignment';
import { computeCrossSection, createPlaneFormation } from '@/domain/earthworks/crossSection';

import { createRandom } from '../../support/random';
import { computeValid, getTableRows, linkAlignment, listErrors } from '../../support/roads';
import { formatText } from '../../support/traverses/reports';

const createSections = (...rows) =>
  rows.map(([chainage, cut, fill]) => ({
    chainage: `${chainage}`,
    cutArea: `${cut}`,
    fillArea: `${fill}`,
  }));
const createGround = (...pairs) => pairs.map(([offset, level]) => ({ offset, level }));
const computePlaneSection = (ground, level, template) =>
  computeCrossSection(ground, createPlaneFormation(level, template));
const listWarningCodes = (report) => report.warnings.map(({ code }) => code);

describe('volume', () => {
  const { texts } = volumeCalculator.example;

  test('uses average end areas', () => {
    const { values, report } = computeValid(volumeCalculator, texts);
    expect(values).toEqual({ total_cut: 500, total_fill: 150, net: 350, balance: 'Surplus' });
    expect(getTableRows(report, 'intervals')).toEqual([
      { from: 0, to: 20, length: 20, cut: 300, fill: 50 },
      { from: 20, to: 40, length: 20, cut: 200, fill: 100 },
    ]);
  });

  test.each([
    [{ sections: createSections([0, 1, 0], [0, 1, 0]) }, 'sections.1.chainage: notIncreasing'],
    [{ sections: createSections([0, -1, 0], [5, 1, 0]) }, 'sections.0.cutArea: range'],
    [{ sections: createSections([0, 1, 0]) }, 'sections: tooFewRows'],
    [{ ...texts, shrinkage: '100' }, 'shrinkage: range'],
  ])('refuses %j', (input, expected) => {
    expect(listErrors(volumeCalculator, input)).toEqual([expected]);
  });

  test.each([15, 12, 20])('the prismoidal rule is exact for a pyramid cut at %d', (middle) => {
    const sections = createSections([0, 0, 0], [middle, middle ** 2, 0], [30, 900, 0]);
    const { values, report } = computeValid(volumeCalculator, { sections, rule: 'prismoidal' });
    expect(values.total_cut).toBeCloseTo((900 * 30) / 3, 9);
    expect(report.warnings).toEqual([]);
  });

  test('an unpaired interval uses end areas and says so', () => {
    const sections = createSections([0, 1, 0], [10, 4, 0], [20, 1, 0], [30, 3, 0]);
    const { values, report } = computeValid(volumeCalculator, { sections, rule: 'prismoidal' });
    expect(values.total_cut).toBeCloseTo(60 + 20, 9);
    expect(getTableRows(report, 'intervals').map((row) => row.rule)).toEqual([
      'prismoidal',
      'end area',
    ]);
    expect(listWarningCodes(report)).toEqual(['endAreaUsed']);
  });

  test('bulking and shrinkage change the haul but not the measured volumes', () => {
    const { values, report } = computeValid(volumeCalculator, {
      ...texts,
      bulking: '20',
      shrinkage: '25',
      hasMassHaul: true,
    });
    expect(values).toMatchObject({
      net: 350,
      cut_for_fill: 200,
      net_after_shrinkage: 300,
      loose_cut: 600,
      loose_export: 360,
    });
    expect(getTableRows(report, 'intervals')[0].mass_haul).toBeCloseTo(300 - 200 / 3, 9);
    expect(report.sketches.map(({ title }) => formatText(title))).toEqual([
      'Cut and fill',
      'Mass haul',
    ]);
  });

  test('offers each zero section, last row first', () => {
    const sections = createSections([0, 30, 0], [20, 0, 10], [40, 10, 0]);
    const [suggestion] = computeValid(volumeCalculator, { sections }).report.suggestions;
    expect(suggestion.edits).toMatchObject([
      { rowIndex: 2, cells: { chainage: '30', cutArea: '0', fillArea: '0' } },
      { rowIndex: 1, cells: { chainage: '15' } },
    ]);
    expect(suggestion.detail.values.totalCut).toEqual({ kind: 'volume', value: 225 + 50 });
  });
});

describe('cross-section', () => {
  const template = {
    formationWidth: 10,
    crossfall: { left: 0, right: 0 },
    cutSlope: 1,
    fillSlope: 2,
  };

  test('a level section has the area (b + sh)h', () => {
    const section = computePlaneSection(createGround([-20, 97], [20, 97]), 100, template);
    expect(section).toMatchObject({ cutArea: 0, fillArea: 48 });
    expect(section.leftCatch).toEqual({ offset: -11, level: 97, height: -3 });
  });

  test('a side-hill section has the areas (b/2 ± nh)² ÷ 2(n − s)', () => {
    // Ground at 1 in 5, 0.5 above the formation at the centreline.
    const section = computePlaneSection(createGround([-20, 96.5], [20, 104.5]), 100, template);
    expect(section.cutArea).toBeCloseTo(7.5 ** 2 / 8, 9);
    expect(section.fillArea).toBeCloseTo(2.5 ** 2 / 6, 9);
    expect(section.rightCatch.offset).toBeCloseTo(6.875, 9);
  });

  test('vertical sides enclose a box', () => {
    const box = { ...template, cutSlope: 0, crossfall: { left: -4, right: -4 } };
    expect(computePlaneSection(createGround([-9, 102], [9, 102]), 100, box).cutArea).toBeCloseTo(
      21,
      9,
    );
  });

  test('random ground agrees with strips summed outwards from the centreline', () => {
    const random = createRandom(8);
    for (let run = 0; run < 20; run++) {
      const ground = Array.from({ length: 17 }, (_, index) => ({
        offset: index * 3 - 24,
        level: random.nextUniform(-3, 3),
      }));
      const crossfall = { left: random.nextUniform(-6, 6), right: random.nextUniform(-6, 6) };
      const getGround = (offset) => {
        const index = Math.floor(offset / 3) + 8;
        const fraction = (offset - ground[index].offset) / 3;
        return ground[index].level * (1 - fraction) + ground[index + 1].level * fraction;
      };
      const expected = { cut: 0, fill: 0 };
      for (const side of [-1, 1]) {
        const grade = (side < 0 ? crossfall.left : crossfall.right) / 100;
        const slope = getGround(5 * side) > 5 * grade ? 1 : -0.5;
        for (let width = 0.005; ; width += 0.01) {
          const depth =
            getGround(width * side) - Math.min(width, 5) * grade - Math.max(width - 5, 0) * slope;
          if (width > 5 && depth * slope <= 0) break;
          expected[depth > 0 ? 'cut' : 'fill'] += Math.abs(depth) * 0.01;
        }
      }
      const section = computePlaneSection(ground, 0, { ...template, crossfall });
      expect(section.cutArea).toBeCloseTo(expected.cut, 3);
      expect(section.fillArea).toBeCloseTo(expected.fill, 3);
    }
  });
});

describe('cross-sections calculator', () => {
  const template = { formationWidth: '10', cutSlope: '1', fillSlope: '2' };
  const shots = [
    { chainage: '0', offset: '15', level: '102', formationLevel: '100' },
    { offset: '-15', level: '102' },
    { chainage: '30', offset: '-15', level: '99', formationLevel: '100' },
    { chainage: '30', offset: '15', level: '99' },
  ];
  const alignment = createAlignment({
    elements: [{ e: 0, n: 0, bearing: 0, ...createLineShape(100) }],
    equations: [{ distance: 30, aheadChainage: 1000 }],
    profile: [0, 100].map((distance) => ({ distance, z: 100.5, curve: null })),
  });
  const surveyedTexts = { ...template, centreline: 'alignment', source: 'points', depth: '0.5' };

  test('takes volumes from its areas and offers the zero section', () => {
    const { values, report } = computeValid(crossSectionsCalculator, { ...template, shots });
    expect(values).toMatchObject({ total_cut: 24 * 15, total_fill: 12 * 15 });
    expect(report.suggestions[0].edits).toEqual([
      { type: 'setText', path: ['zeroSections'], text: 'add' },
    ]);
    const resultWithSection = computeValid(crossSectionsCalculator, {
      ...template,
      shots,
      zeroSections: 'add',
    });
    expect(resultWithSection.values).toMatchObject({ total_cut: 24 * 10, total_fill: 12 * 5 });
    expect(resultWithSection.report.suggestions).toEqual([]);
  });

  test('one section gives its areas, and warns when the ground stops short', () => {
    const input = { ...template, shots: [{ ...shots[0], offset: '0' }] };
    const { values, report } = computeValid(crossSectionsCalculator, input);
    expect(values.section_cut_area).toBe(24);
    expect(listWarningCodes(report)).toEqual(['groundExtended']);
  });

  test.each([
    [0, { chainage: '' }, 'shots.0.chainage: blank'],
    [1, { offset: '15' }, 'shots.1.offset: duplicate'],
    [1, { formationLevel: '99' }, 'shots.1.formationLevel: conflict'],
    [2, { formationLevel: '' }, 'shots.2.formationLevel: blank'],
    [3, { chainage: '10' }, 'shots.3.chainage: notIncreasing'],
  ])('refuses row %d with %j', (index, change, expected) => {
    const changedShots = shots.map((shot, at) => (at === index ? { ...shot, ...change } : shot));
    expect(listErrors(crossSectionsCalculator, { ...template, shots: changedShots })).toEqual([
      expected,
    ]);
  });

  test('groups project points, and measures true length across a station equation', () => {
    const points = [
      [-15, 19.8, 102],
      [15, 20.2, 102],
      [-15, 40, 102],
      [15, 40, 102],
      [30, 70, 90],
      [0, 20, null],
      [0, 120, 99],
    ].map(([e, n, z], index) => ({ name: `P${index}`, e, n, z }));
    const { report } = computeValid(
      crossSectionsCalculator,
      surveyedTexts,
      linkAlignment(alignment, points),
    );
    expect(getTableRows(report, 'intervals')).toEqual([
      { from: 20, to: 1010, length: 20, cut: 480, fill: 0 },
    ]);
    expect(listWarningCodes(report)).toEqual(['noLevel', 'beyondEnd', 'strayPoint']);
    expect(report.points[3]).toMatchObject({ name: 'CH1010-CATCH-R', e: 7, n: 40, z: 102 });
  });

  test('refuses points that are scattered along the road', () => {
    const points = Array.from({ length: 9 }, (_, index) => ({
      name: `P${index}`,
      e: index,
      n: index * 0.8,
      z: 101,
    }));
    expect(
      listErrors(crossSectionsCalculator, surveyedTexts, linkAlignment(alignment, points)),
    ).toEqual(['points: scattered']);
  });
});
