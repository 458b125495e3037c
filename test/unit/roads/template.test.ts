import { findViewCalculation, readViewDraft } from '@/application/roads/readRoadViews';
import { CALCULATOR_GROUPS } from '@/calculators/registry';
import { alignmentCalculator } from '@/calculators/roads/alignment';
import { alignmentPegsCalculator } from '@/calculators/roads/alignmentPegs';
import { chainageOffsetCalculator } from '@/calculators/roads/chainageOffset';
import { crossSectionsCalculator } from '@/calculators/roads/crossSections';
import { cutSheetCalculator } from '@/calculators/roads/cutSheet';
import { findRoadView, ROAD_VIEWS } from '@/calculators/roads/roadViews';
import { surfaceSectionsCalculator } from '@/calculators/surfaces/surfaceSections';
import { createCentreline } from '@/domain/alignment/centreline';

import { ProjectDriver } from '../../support/projectDriver';
import { createRandom } from '../../support/random';
import {
  computeValid,
  createStraightRoadTexts,
  createWindingRoadTexts,
  linkAlignment,
  linkRoadAndGround,
  listErrors,
} from '../../support/roads';

// From a centreline at 100: the lane edge is at (4, 99.9), the kerb at (4, 100.05) and the verge at (6, 99.95).
const LANE = { kind: 'lane', width: '4', crossfall: '-2.5' };
const KERB = { kind: 'kerb', width: '0', height: '0.15' };
const VERGE = { kind: 'verge', width: '2', crossfall: '-5' };
const BATTER = { kind: 'batter', cutSlope: '1', fillSlope: '2' };
const ROAD_TEXTS = {
  ...createStraightRoadTexts(100),
  strings: [LANE, KERB, VERGE, BATTER],
  layers: [
    { name: 'Asphalt', thickness: '0.1' },
    { name: 'Sub-base', thickness: '0.3' },
  ],
};

const designRoad = (texts = {}) =>
  computeValid(alignmentCalculator, { ...ROAD_TEXTS, ...texts }).dataset.content;
const findPartId = ({ road }, name) =>
  [...road.strings, ...road.layers].find((part) => part.name === name).id;
const matchNumbers = (values) =>
  values.map((value) => (value === null ? null : expect.closeTo(value, 6)));
const createShots = (...pairs) =>
  pairs.map(([offset, level]) => ({ chainage: '100', offset: `${offset}`, level: `${level}` }));

function readLevels(alignment, pairs, texts = {}) {
  const positions = pairs.map(([chainage, offset]) => ({
    chainage: `${chainage}`,
    offset: `${offset}`,
  }));
  return computeValid(
    chainageOffsetCalculator,
    { positions, ...texts },
    linkAlignment(alignment),
  ).report.points.map(({ z }) => z);
}

/** The offset and level of the left peg, then of the right one. */
function pegString(alignment, name, chainage, texts = {}) {
  const input = {
    stringId: findPartId(alignment, name),
    interval: '10',
    from: `${chainage}`,
    to: `${chainage}`,
    ...texts,
  };
  return computeValid(alignmentPegsCalculator, input, linkAlignment(alignment))
    .report.points.slice(1)
    .flatMap(({ e, z }) => [e, z]);
}

describe('template', () => {
  test('gives the finished level, which is held beyond the hinge', () => {
    expect(
      readLevels(designRoad(), [
        [50, 0],
        [50, -2],
        [50, 5],
        [50, 9],
      ]),
    ).toEqual(matchNumbers([100, 99.95, 100, 99.95]));
  });

  test('gives the underside of a layer, which is held beyond the pavement', () => {
    const road = designRoad();
    expect(
      readLevels(
        road,
        [
          [50, 0],
          [50, 2],
          [50, -7],
        ],
        { layerId: findPartId(road, 'Sub-base') },
      ),
    ).toEqual(matchNumbers([99.6, 99.55, 99.5]));
  });

  test('tells the top of a vertical kerb from its foot', () => {
    const road = designRoad();
    expect(pegString(road, 'Lane', 50)).toEqual(matchNumbers([-4, 99.9, 4, 99.9]));
    expect(pegString(road, 'Kerb', 50, { rightOffset: '1' })).toEqual(
      matchNumbers([-4, 100.05, 5, 100.05]),
    );
    const links = linkAlignment(road, [{ name: 'K', e: 3.99, n: 50, z: 100.25 }]);
    expect(
      computeValid(cutSheetCalculator, { stringId: findPartId(road, 'Kerb') }, links).values
        .greatest_cut,
    ).toBeCloseTo(0.2, 9);
  });

  test('rotates and widens the lanes, and carries the outer strings with them', () => {
    const road = designRoad({
      superelevation: [{ chainage: '100' }, { chainage: '200', left: '6.5', right: '-6.5' }],
      widening: [{ chainage: '100' }, { chainage: '200', right: '2' }],
    });
    expect(pegString(road, 'Verge', 50)).toEqual(matchNumbers([-6, 99.95, 6, 99.95]));
    expect(pegString(road, 'Verge', 150)).toEqual(
      matchNumbers([-6, 100.08 + 0.05, 7, 100 - 5 * 0.045 + 0.05]),
    );
  });

  test('tapers a new string in, and steps back where a change has no taper', () => {
    const bay = { kind: 'shoulder', name: 'Bay', width: '3', crossfall: '2' };
    const road = designRoad({
      hasTemplateChanges: true,
      strings: [{ ...LANE, template: 'Plain' }, KERB, { ...LANE, template: 'Lay-by' }, bay, KERB],
      layers: [
        { name: 'Base', thickness: '0.2', template: 'plain' },
        { name: 'Base', thickness: '0.5', template: 'Lay-by' },
      ],
      changes: [
        { chainage: '100', template: 'lay-by', taperLength: '30' },
        { chainage: '200', template: 'Plain' },
      ],
    });
    expect(
      [100, 110, 199, 200].flatMap((chainage) => pegString(road, 'Kerb', chainage).slice(2)),
    ).toEqual(matchNumbers([4, 100.05, 5, 100.07, 7, 100.11, 4, 100.05]));
    expect(pegString(road, 'Bay', 50)).toEqual([]);
    expect(readLevels(road, [[110, 0]], { layerId: findPartId(road, 'Base') })).toEqual(
      matchNumbers([99.7]),
    );
  });

  test.each([
    [{ strings: [LANE, BATTER, VERGE] }, 'strings.2.kind: afterBatter'],
    [{ strings: [{ ...LANE, width: '0' }] }, 'strings.0.width: range'],
    [{ strings: [LANE, { ...VERGE, name: 'lane' }] }, 'strings.1.name: duplicate'],
    [{ strings: [] }, 'layers: noTemplate'],
    [{ strings: [VERGE], widening: [{ chainage: '0', left: '1' }] }, 'widening: noLane'],
    [
      { superelevation: [{ chainage: '20' }, { chainage: '10' }] },
      'superelevation.1.chainage: notIncreasing',
    ],
    [
      { hasTemplateChanges: true, changes: [{ chainage: '9', template: 'X' }] },
      'changes.0.template: unknownTemplate',
    ],
  ])('refuses %j', (texts, expected) => {
    expect(listErrors(alignmentCalculator, { ...ROAD_TEXTS, ...texts })).toEqual([expected]);
  });
});

describe('sections', () => {
  const texts = { centreline: 'alignment', formation: 'road' };

  test('the cut includes the pavement box and the ditch', () => {
    const road = designRoad({
      strings: [LANE, KERB, VERGE, { kind: 'ditch', width: '1', depth: '0.45' }, BATTER],
    });
    const { values } = computeValid(
      crossSectionsCalculator,
      { ...texts, shots: createShots([-30, 102], [30, 102]) },
      linkAlignment(road),
    );
    const [lane, verge, ditch, batter] = [4 * 2.45, 2 * 2, 1 * 2.275, 2.5 ** 2 / 2];
    expect(values.section_cut_area).toBeCloseTo(2 * (lane + verge + ditch + batter), 9);
  });

  test('the pavement runs out under a foreslope', () => {
    const road = designRoad({
      strings: [{ ...LANE, crossfall: '0' }, { kind: 'foreslope', width: '3', depth: '1' }, BATTER],
    });
    const { values } = computeValid(
      crossSectionsCalculator,
      { ...texts, shots: createShots([-30, 99], [30, 99]) },
      linkAlignment(road),
    );
    // The subgrade, 0.6 above the ground, reaches the 1 in 3 slope at an offset of 5.2.
    expect(values.section_fill_area).toBeCloseTo((5.2 + 7) * 0.6, 9);
  });

  test('a batter that never meets the ground is refused beside its cause', () => {
    const shots = createShots([-30, 99], [6, 99], [30, 80]);
    const links = linkAlignment(designRoad());
    expect(listErrors(crossSectionsCalculator, { ...texts, shots }, links)).toEqual([
      'shots: noCatchPoint',
    ]);
    const typedTexts = {
      centreline: 'alignment',
      formationWidth: '12',
      cutSlope: '1',
      fillSlope: '2',
      shots,
    };
    expect(listErrors(crossSectionsCalculator, typedTexts, links)).toEqual([
      'fillSlope: noCatchPoint',
    ]);
    expect(
      listErrors(crossSectionsCalculator, { ...typedTexts, extendsGround: true }, links),
    ).toEqual([]);
  });
});

test('a road of 100 km takes pegs and sections every 10 m, and refuses them every metre', () => {
  const road = computeValid(alignmentCalculator, createWindingRoadTexts(100_000)).dataset.content;
  const links = linkRoadAndGround(road, 100_000, () => 53);
  const texts = { formation: 'road', interval: '10', to: '100000', hasKeyPoints: false };
  for (const definition of [alignmentPegsCalculator, surfaceSectionsCalculator]) {
    const { report } = computeValid(definition, texts, links);
    expect(report.tables[0].rows).toHaveLength(10_001);
    expect(report.sketches.length).toBeLessThan(205);
    expect(listErrors(definition, { ...texts, interval: '1' }, links)[0]).toMatch(
      /^interval: tooMany/,
    );
  }
});

test('a point at any distance is projected on the nearest part of a long road', () => {
  const random = createRandom(3);
  const centreline = createCentreline(
    computeValid(alignmentCalculator, createWindingRoadTexts(5000)).dataset.content,
  );
  const samples = Array.from({ length: 2500 }, (_, index) => centreline.computePosition(2 * index));
  for (let run = 0; run < 100; run++) {
    const point = {
      e: random.nextUniform(-1, 1) * 10 ** random.nextUniform(1, 4.3),
      n: random.nextUniform(0, 5000),
    };
    const { distance } = centreline.projectPoint(point);
    const measureTo = ({ e, n }) => Math.hypot(e - point.e, n - point.n);
    const foot = centreline.computePosition(Math.min(Math.max(distance, 0), centreline.length));
    expect(measureTo(foot)).toBeLessThanOrEqual(Math.min(...samples.map(measureTo)) + 1e-6);
  }
});

describe('views', () => {
  test('the New menu has one entry for them all', () => {
    const menuTypes = CALCULATOR_GROUPS.flatMap(({ calculators }) =>
      calculators.map(({ type }) => type),
    );
    expect(menuTypes.filter(findRoadView)).toEqual(['alignment']);
  });

  test('stored pegs follow a wider lane and a renamed string, and each tab finds its calculation', async () => {
    const driver = await ProjectDriver.create();
    const roadId = await driver.addCalculation('alignment', ROAD_TEXTS);
    const alignment = await driver.linkDataset(roadId);
    const dataset = await driver.store.getDataset(alignment.link.datasetId);
    const stringId = findPartId(dataset.content, 'Kerb');
    const pegsId = await driver.addCalculation(
      'alignment-pegs',
      { stringId, interval: '1000' },
      { alignment },
    );
    await driver.storePoints(pegsId);
    await driver.recalculate(roadId, ({ strings: { rows } }) => {
      rows[0].cells.width = '6';
      rows[1].cells.name = 'Top of kerb';
    });
    await driver.restartApp();
    expect(await driver.listStaleNames()).toContain('CH1000-Kerb-R');
    const { id } = await driver.getPoint('CH1000-Kerb-R');
    await driver.updateAll();
    const { e, z } = (await driver.store.getPoints(driver.projectId)).findById(id);
    expect([e, z]).toEqual(matchNumbers([6, 100]));

    const viewIds = await Promise.all(
      ROAD_VIEWS.map((view) => findViewCalculation(driver.store, dataset, view)),
    );
    expect(viewIds).toEqual([roadId, pegsId, null, null, null]);
    const source = { ...(await driver.store.getCalculation(pegsId)), dataset, points: [] };
    const readValues = async (type) =>
      (await readViewDraft(driver.store, findRoadView(type).tools[0], source)).values;
    const currentLink = await driver.linkDataset(roadId);
    expect(await readValues('cut-sheet')).toMatchObject({ alignment: currentLink, stringId });
    expect(await readValues('cross-sections')).toMatchObject({
      alignment: currentLink,
      formation: 'road',
    });
  });
});
