import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { readViewDraft } from '@/application/roads/readRoadViews';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { createLinkedDataset } from '@/calculators/core/draft';
import { ROAD_CALCULATORS } from '@/calculators/roads';
import { alignmentPegsCalculator } from '@/calculators/roads/alignmentPegs';
import { crossSectionsCalculator } from '@/calculators/roads/crossSections';
import { curveCalculator } from '@/calculators/roads/curve';
import { cutSheetCalculator } from '@/calculators/roads/cutSheet';
import { verticalCurveCalculator } from '@/calculators/roads/verticalCurve';
import { convertFromUtm } from '@/domain/geodesy/utm';
import { alignmentSchema } from '@/model/datasets/alignment';
import { reportSchema } from '@/model/reportSchema';
import { formatAngle } from '@/quantities/formatAngle';

import { buildObservation } from '../../support/geodesy';
import { ProjectDriver } from '../../support/projectDriver';
import { buildDataset } from '../../support/records';
import {
  computeValid,
  createStraightRoadTexts,
  getTableRows,
  linkAlignment,
  listErrors,
} from '../../support/roads';
import { formatText } from '../../support/traverses/reports';

test.each(ROAD_CALCULATORS)(
  'the $type example gives a storable report with no warning',
  (definition) => {
    const { report } = computeValid(definition, definition.example.texts);
    expect(reportSchema.parse(report)).toStrictEqual(report);
    expect(report.warnings).toEqual([]);
  },
);

describe('a road job from the curve to the cut sheet and volumes', () => {
  const curveTexts = { delta: '30', radius: '200', piChainage: '500', interval: '20' };
  const curve = computeValid(curveCalculator, {
    ...curveTexts,
    pi: { e: '1000', n: '2000' },
    backPoint: { e: '900', n: '1900' },
  });
  const vertical = computeValid(
    verticalCurveCalculator,
    verticalCurveCalculator.example.texts,
    linkAlignment(curve.dataset.content),
  );
  const road = alignmentSchema.parse(vertical.dataset.content);
  const pegTexts = { interval: '20', leftOffset: '10', rightOffset: '10' };
  const pegs = computeValid(alignmentPegsCalculator, pegTexts, linkAlignment(road)).report.points;
  const levelledPegs = pegs.map((peg) => ({ ...peg, z: peg.z + 1, isDesign: undefined }));

  test('deflections and chords from BC', () => {
    const rows = getTableRows(curve.report, 'pegs').slice(1, 4);
    expect(
      rows.map((row) => [row.chainage, formatAngle(row.deflection, 'dms'), row.chord.toFixed(3)]),
    ).toEqual([
      [460, `1°56'48"`, '13.587'],
      [480, `4°48'41"`, '33.550'],
      [500, `7°40'34"`, '53.430'],
    ]);
  });

  test('tangent with 40 m transitions', () => {
    expect(
      computeValid(curveCalculator, { ...curveTexts, transitionLength: '40' }).values.tangent,
    ).toBeCloseTo(73.672, 3);
  });

  test('the levels of the vertical curve reach the pegs', () => {
    expect(vertical.values.turning_point_chainage).toBeCloseTo(510, 9);
    expect(pegs.find(({ name }) => name === 'CH500').z).toBeCloseTo(49.375, 9);
    expect(pegs.find(({ name }) => name === 'HIGH1').z).toBeCloseTo(49.4, 9);
  });

  test('the cut sheet compares measured and design levels', () => {
    const { report } = computeValid(
      cutSheetCalculator,
      { crossfall: '-2.5' },
      linkAlignment(road, levelledPegs),
    );
    const rows = getTableRows(report, 'pegs').slice(0, 3);
    expect(rows.map((row) => `${row.peg} ${row.cut.toFixed(3)}`)).toEqual([
      'START-L 1.250',
      'START 1.000',
      'START-R 1.250',
    ]);
    expect(report.warnings).toEqual([]);
  });

  test('the cut sheet reports pegs that were not levelled, and an alignment without levels', () => {
    const points = [{ ...pegs[0], isDesign: undefined }, { ...pegs[1], z: null }, levelledPegs[2]];
    const { report } = computeValid(cutSheetCalculator, {}, linkAlignment(road, points));
    expect(report.warnings.map(({ code }) => code)).toEqual(['noLevel', 'notLevelled']);
    expect(
      listErrors(cutSheetCalculator, {}, linkAlignment(curve.dataset.content, points)),
    ).toEqual(['alignment: noProfile']);
  });

  test('the design level of a peg is never taken for a measured one', () => {
    const links = linkAlignment(road, [...levelledPegs.slice(0, -3), ...pegs.slice(-3)]);
    const cutSheet = computeValid(cutSheetCalculator, { depth: '0.45' }, links).report;
    expect(getTableRows(cutSheet, 'pegs').at(-1)).toMatchObject({ peg: 'END-R', cut: null });
    const texts = {
      centreline: 'alignment',
      source: 'points',
      formationWidth: '8',
      cutSlope: '2',
      fillSlope: '2',
    };
    const { report } = computeValid(crossSectionsCalculator, texts, links);
    expect(getTableRows(report, 'sections').at(-1).chainage).toBeCloseTo(550, 6);
    expect(report.warnings.map(({ message }) => formatText(message))).toEqual([
      'Left out, with no measured level: END, END-L, END-R',
    ]);
  });

  test('section volumes come from the levelled pegs', () => {
    const texts = {
      centreline: 'alignment',
      source: 'points',
      formationWidth: '8',
      cutSlope: '2',
      fillSlope: '2',
    };
    const { values, report } = computeValid(
      crossSectionsCalculator,
      texts,
      linkAlignment(road, levelledPegs),
    );
    expect(values.total_cut).toBeCloseTo(((8 + 2) * 200 * Math.PI) / 6, 6);
    expect(report.warnings).toEqual([]);
  });
});

describe('a stored road', () => {
  async function createRoad(projectValues, origin = { e: 0, n: 0 }) {
    const driver = await ProjectDriver.create(projectValues);
    const id = await driver.addCalculation('alignment', {
      ...createStraightRoadTexts(50, 41),
      pis: [0, 40].map((run) => ({ point: { e: String(origin.e), n: String(origin.n + run) } })),
      strings: [{ kind: 'kerb', width: '4', height: '0' }],
    });
    const pegTexts = { interval: '20', to: '20' };
    const [road] = await driver.store.listDatasets(driver.projectId);
    const { content } = await driver.store.getDataset(road.id);
    const values = {
      alignment: await driver.linkDataset(id),
      stringId: content.road.strings[0].id,
    };
    const pegId = await driver.addCalculation('alignment-pegs', pegTexts, values);
    await driver.storePoints(pegId);
    return { driver, road, content, pegId };
  }

  test('joins no kerb line from its left pegs to its right ones', async () => {
    const { store, projectId } = (await createRoad()).driver;
    const { chunks } = await readCodedDrawing(store, projectId);
    expect((await store.getPoints(projectId)).findByName('CH20-Kerb-L').code).toBe('Kerb L');
    expect(chunks.flatMap(({ geometry }) => geometry.lines)).toEqual([]);
  });

  test('hides the imported alignment that it is built on', async () => {
    const { driver, content } = await createRoad();
    const dataset = buildDataset(driver.projectId, { kind: 'alignment', content });
    await driver.writeChanges({ datasets: { put: [dataset] } });
    const isVisible = async () =>
      (await listProjectGeometry(driver.store, driver.projectId)).figures.find(
        ({ id }) => id === dataset.id,
      ).layers[0].isVisible;
    expect(await isVisible()).toBe(true);
    await driver.addCalculation(
      'alignment',
      { source: 'alignment' },
      { alignment: createLinkedDataset(dataset) },
    );
    expect(await isVisible()).toBe(false);
  });

  test('starts its cut sheet with its pegs, and with the staked shots that are on the datum', async () => {
    const georeference = { system: { kind: 'utm', zone: { number: 31, hemisphere: 'N' } } };
    const { driver, road, pegId } = await createRoad({ georeference }, { e: 500_000, n: 1000 });
    const { store, projectId } = driver;
    for (const [name, heightReference] of [
      ['CH20', 'projectDatum'],
      ['START', 'ellipsoid'],
    ]) {
      const point = await driver.getPoint(name);
      const position = convertFromUtm(point, georeference.system.zone);
      const observation = buildObservation(position, {
        heightReference,
        rawHeight: 52.3,
        poleHeight: 2,
      });
      const design = { kind: 'point', pointId: point.id };
      await driver.writeChanges(
        await planStakedPeg(store, projectId, {
          design,
          measurement: { kind: 'gnss', observation },
        }),
      );
    }
    await driver.editPoint('CH20-Kerb-R', { z: 49.8 });
    const source = { ...(await store.getCalculation(pegId)), dataset: road, points: [] };
    const { values } = await readViewDraft(store, { type: 'cut-sheet' }, source);
    const report = await driver.getReport(await driver.addCalculation('cut-sheet', {}, values));
    expect(getTableRows(report, 'pegs')).toMatchObject([
      { peg: 'START-Kerb-L' },
      { peg: 'START', cut: null, fill: null },
      { peg: 'START-Kerb-R' },
      { peg: 'CH20-Kerb-L' },
      { peg: 'CH20-STK', cut: expect.closeTo(0.3, 6) },
      { peg: 'CH20-Kerb-R', fill: expect.closeTo(0.2, 6) },
    ]);
  });
});
