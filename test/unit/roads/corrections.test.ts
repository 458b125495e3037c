import { createCalculation } from '@/application/calculations/createCalculation';
import { readStepDraft } from '@/application/calculations/readStepDraft';
import { planImport } from '@/application/import/planImport';
import { ensureQuickProject } from '@/application/quick/ensureQuickProject';
import { planQuickMove } from '@/application/quick/planQuickMove';
import { readViewDraft } from '@/application/roads/readRoadViews';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { convertDraft } from '@/calculators/core/convertDraft';
import { createDraft, createRow } from '@/calculators/core/draft';
import { NEXT_STEPS } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { QUICK_PROJECT_ID } from '@/model/project';

import { addLevelRun, buildRoadSite } from '../../support/correctionSites';
import { observeSite } from '../../support/fieldProject';
import { readContents } from '../../support/importFile';
import { ProjectDriver } from '../../support/projectDriver';
import { createStraightRoadTexts, getTableRows } from '../../support/roads';
import { createRoadDesignLink } from '../../support/roadStaking';

async function saveDraft(driver, type, draft, id) {
  const definition = findCalculator(type);
  const { projectId } = driver;
  const calculation = createCalculation(definition, { id, projectId, title: type, draft });
  await driver.saveResult({ calculation, definition });
  return calculation.id;
}

/** `draft` with `texts` typed into it. */
function enterTexts(type, draft, texts) {
  const { values } = createDraft(findCalculator(type).fields, draft.format, texts);
  for (const key in texts) draft.values[key] = values[key];
  return draft;
}

/** Resolves to a function that reads the design `[e, n, z]` of the peg in the as-staked report. */
async function stakeDesign({ store, projectId }, design) {
  const measurement = { kind: 'gnss', observation: observeSite(0, 0) };
  await store.write(projectId, await planStakedPeg(store, projectId, { design, measurement }));
  const [{ pointId }] = await store.listRecords(projectId, 'stakedPegs');
  // A local grid without a calibration gives the shot no coordinates.
  const point = (await store.getPoints(projectId)).findById(pointId);
  await store.write(projectId, { points: { put: [{ ...point, e: 1, n: 1, observation: null }] } });
  return async () => {
    const [{ design: position }] = (await readAsStakedReport(store, projectId)).pegs;
    return position && [position.e, position.n, position.z].map((value) => value?.toFixed(3));
  };
}

describe('a road with a row for each side of a string', () => {
  const { fields } = findCalculator('alignment');
  const KERB = { kind: 'kerb', width: '0.15', height: '0.125' };
  let driver, roadId, readDesign;

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    roadId = await driver.addCalculation('alignment', {
      ...createStraightRoadTexts(50, 40),
      isAsymmetric: true,
      strings: [
        { kind: 'lane', width: '3', crossfall: '-2' },
        { ...KERB, side: 'left' },
        { ...KERB, side: 'right' },
      ],
      layers: [{ name: 'Base', thickness: '0.2' }],
    });
    const alignment = await driver.linkDataset(roadId);
    const { datasetId } = alignment.link;
    const { strings, layers } = (await driver.store.getDataset(datasetId)).content.road;
    const stringId = strings[1].id;
    const texts = { interval: '20', stringId, layerId: layers[0].id };
    await driver.storePoints(await driver.addCalculation('alignment-pegs', texts, { alignment }));
    readDesign = await stakeDesign(
      driver,
      createRoadDesignLink(datasetId, { chainage: 20, part: 'string', stringId }),
    );
  });

  test.each([
    ['the sides change order', ({ strings: { rows } }) => rows.push(...rows.splice(1, 1))],
    ['the other side is deleted', ({ strings: { rows } }) => rows.splice(1, 1)],
    [
      'its rows and its layer are typed again',
      ({ strings, layers }) => {
        strings.rows.splice(1, 2, createRow(fields.strings, KERB));
        layers.rows = [createRow(fields.layers, { name: 'Base', thickness: '0.2' })];
      },
    ],
  ])('keeps its pegs when %s, and through a later rename', async (_, editRows) => {
    const renameKerb = ({ strings: { rows } }) =>
      rows.slice(1).forEach(({ cells }) => (cells.name = 'Back of kerb'));
    for (const editValues of [editRows, renameKerb]) {
      await driver.recalculate(roadId, editValues);
      expect((await driver.updateAll()).blocked).toEqual([]);
      // The lane edge is at 50 - 3 × 0.02 = 49.94.
      expect(await readDesign()).toEqual(['3.150', '20.000', '50.065']);
      expect((await driver.listPositions())['CH20-Kerb-R']).toEqual([3.15, 20, 49.74]);
    }
  });

  test('keeps its pegs when only the other side is renamed, and the lane is widened', async () => {
    await driver.recalculate(roadId, ({ strings: { rows } }) => {
      rows[0].cells.width = '4';
      rows[1].cells.name = 'Left kerb';
    });
    await driver.updateAll();
    expect(await readDesign()).toEqual(['4.150', '20.000', '50.045']);
    expect((await driver.listPositions())['CH20-Kerb-R']).toEqual([4.15, 20, 49.72]);
  });

  test('keeps a staked peg when only its own side is renamed, and renamed back', async () => {
    for (const name of ['Right kerb', '']) {
      await driver.recalculate(roadId, ({ strings: { rows } }) => (rows[2].cells.name = name));
      expect(await readDesign()).toEqual(['3.150', '20.000', '50.065']);
    }
  });

  test('keeps a staked peg when its default name goes to a row inserted on the other side', async () => {
    await driver.recalculate(roadId, ({ strings: { rows } }) =>
      rows.unshift(createRow(fields.strings, { ...KERB, side: 'left' })),
    );
    expect(await readDesign()).toEqual(['3.150', '20.000', '50.065']);
  });

  test('keeps its pegs on a string whose default name goes to an inserted row', async () => {
    await driver.recalculate(roadId, ({ strings: { rows } }) =>
      rows.unshift(createRow(fields.strings, { ...KERB, width: '1', height: '0' })),
    );
    expect(await readDesign()).toEqual(['4.150', '20.000', '50.065']);
  });

  test('gives no design to the pegs of a deleted string whose default name goes to the next', async () => {
    await driver.recalculate(roadId, ({ strings: { rows } }) =>
      rows.push(createRow(fields.strings, KERB)),
    );
    await driver.recalculate(roadId, ({ strings: { rows } }) => rows.splice(1, 2));
    expect(await readDesign()).toBeNull();
  });
});

describe('an imported road with uncoded strings', () => {
  // Offsets and levels. String 2 is at an offset of 5, with a level of 49.8.
  const LEFT_HALF = '-5 49.8 -3 49.9 0 50';
  const SECTION = `${LEFT_HALF} 3 49.9 5 49.8`;
  const DIVIDED_SECTION = '-5 49.8 -3 49.9 -1.5 49.95 0 50 1.5 49.95 3 49.9 5 49.8';
  let driver, pegsId, readDesign;

  async function importRoad(points) {
    const { store, projectId } = driver;
    const sections = [0, 40].map(
      (station) =>
        `<CrossSect sta="${station}"><CrossSectSurf name="Top" state="proposed"><PntList2D>${points}</PntList2D></CrossSectSurf></CrossSect>`,
    );
    const contents = readContents(
      `<LandXML><Units><Metric linearUnit="meter"/></Units><Alignments><Alignment name="Lane" staStart="0">
      <CoordGeom><Line><Start>0 0</Start><End>40 0</End></Line></CoordGeom>
      <Profile><ProfAlign><PVI>0 50</PVI><PVI>40 50</PVI></ProfAlign></Profile>
      <CrossSects>${sections.join('')}</CrossSects></Alignment></Alignments></LandXML>`,
    );
    const answers = { readOptions: {}, duplicateLayerAction: 'replace' };
    const request = { projectId, fileName: 'lane.xml', contents, answers, time: 1 };
    return driver.saveCorrection((await planImport(store, request)).changes);
  }

  async function listPegOffsets() {
    const { points } = await driver.getReport(pegsId);
    return points
      .filter(({ n }) => Math.abs(n - 20) < 1e-6)
      .map(({ e }) => e.toFixed(3))
      .sort();
  }

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    await importRoad(SECTION);
    const alignment = await driver.linkDataset(null);
    const stringId = 'String 2';
    pegsId = await driver.addCalculation(
      'alignment-pegs',
      { interval: '20', stringId },
      { alignment },
    );
    readDesign = await stakeDesign(
      driver,
      createRoadDesignLink(alignment.link.datasetId, { chainage: 20, part: 'string', stringId }),
    );
  });

  test('keeps pegs on their string when another is inserted, and removed', async () => {
    for (const points of [DIVIDED_SECTION, SECTION]) {
      await importRoad(points);
      expect(await readDesign()).toEqual(['5.000', '20.000', '49.800']);
      expect(await listPegOffsets()).toEqual(['-5.000', '0.000', '5.000']);
      expect(await driver.listStaleNames()).toEqual([]);
    }
  });

  test('keeps deleted pegs on their string', async () => {
    const [{ pointId }] = await driver.store.listRecords(driver.projectId, 'stakedPegs');
    const { name } = (await driver.store.getPoints(driver.projectId)).findById(pointId);
    await driver.deletePoint(name);
    await driver.deleteRecords({ calculationIds: [pegsId] });
    await importRoad(DIVIDED_SECTION);
    for (const deletedName of [name, 'alignment-pegs']) await driver.restoreRecords(deletedName);
    await driver.updateAll();
    expect(await readDesign()).toEqual(['5.000', '20.000', '49.800']);
    expect(await listPegOffsets()).toEqual(['-5.000', '0.000', '5.000']);
  });

  test('keeps the string that a tab chose in place of that of Pegs', async () => {
    const { store, projectId } = driver;
    const [dataset] = await store.listDatasets(projectId);
    const source = { ...(await store.getCalculation(pegsId)), dataset, points: [] };
    const type = 'chainage-offset';
    const texts = { stringId: 'String 1', positions: [{ chainage: '20', offset: '6' }] };
    const draft = enterTexts(type, await readViewDraft(store, { type }, source), texts);
    const id = await saveDraft(driver, type, draft);
    await importRoad(DIVIDED_SECTION);
    expect(await driver.getAnswer(id, 'result_design_level')).toBeCloseTo(49.9, 6);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('moves pegs with their string when the number of strings is unchanged', async () => {
    await importRoad(`${LEFT_HALF} 5 49.8 7 49.7`);
    expect(await readDesign()).toEqual(['7.000', '20.000', '49.700']);
    expect(await listPegOffsets()).toEqual(['-5.000', '0.000', '7.000']);
  });

  test('blocks Pegs when only one side is renumbered', async () => {
    const { blocked } = await importRoad(`${LEFT_HALF} 1.5 49.95 3 49.9 5 49.8`);
    expect(blocked).toMatchObject([{ id: pegsId }]);
    expect(await readDesign()).toEqual(['5.000', '20.000', '49.800']);
  });

  test('gives no design to a peg whose string has both moved and been renumbered', async () => {
    const { blocked } = await importRoad(`${LEFT_HALF} 1.5 49.95 3 49.9 6 49.75`);
    expect(await readDesign()).toBeNull();
    expect(blocked).toMatchObject([{ id: pegsId }]);
  });
});

describe('a levelled peg', () => {
  // The design level of CH40-R is 40.4 - 5 × 0.025 = 40.275.
  const PEG_TEXTS = { rightOffset: '5', crossfall: '-2.5' };

  test('that is left in position takes no design level from the peg that replaces it', async () => {
    const { driver, pegsId } = await buildRoadSite(PEG_TEXTS);
    await driver.writeLevels(await addLevelRun(driver, 40, [['CH40-R', 40.5]]));
    const pointId = (await driver.getPoint('CH40-R')).id;
    const readDesign = await stakeDesign(driver, { kind: 'point', pointId });
    expect(await readDesign()).toEqual(['40.000', '-5.000', '40.275']);
    await driver.recalculate(pegsId, (values) => (values.rightOffset = '9'));
    await driver.storePoints(pegsId, { updatesEarlierPoints: false, nameText: 'B-' });
    expect(await readDesign()).toEqual(['40.000', '-5.000', undefined]);
  });

  test('gives a level book no design level', async () => {
    const { driver } = await buildRoadSite(PEG_TEXTS);
    const levels = [
      ['CH40', 40.6],
      ['CH40-R', 40.5],
    ];
    const id = await addLevelRun(driver, 40, levels);
    const designPoints = await driver.linkPointSet(['CH40', 'CH40-R']);
    await driver.recalculate(id, (values) =>
      Object.assign(values, { design: 'points', designPoints }),
    );
    await driver.writeLevels(await addLevelRun(driver, 40, [['CH40-R', 40.498]]));
    const report = await driver.getReport(id);
    expect(getTableRows(report, 'cut_sheet')).toMatchObject([
      { point: 'CH40', cut: expect.closeTo(0.2, 6) },
    ]);
    expect(report.warnings).toMatchObject([{ code: 'missingDesignLevels' }]);
    expect(await driver.listStaleNames()).toEqual([]);
  });
});

describe('design values that a tab takes from Pegs', () => {
  const CUT_SHEET_TEXTS = { source: 'typed', pegs: [{ point: { e: '40', n: '-5', z: '39' } }] };
  let driver, pegsId;

  async function addView(sourceId, type, texts) {
    const { store, projectId } = driver;
    const [dataset] = await store.listDatasets(projectId);
    const { type: sourceType, draft } = await store.getCalculation(sourceId);
    const source = { type: sourceType, draft, dataset, points: [] };
    const viewDraft = await readViewDraft(store, { type }, source);
    return saveDraft(driver, type, enterTexts(type, viewDraft, texts));
  }

  async function correctPegs(texts) {
    await driver.recalculate(pegsId, (values) => Object.assign(values, texts));
    await driver.updateAll();
  }

  beforeEach(async () => {
    const texts = { rightOffset: '5', crossfall: '-2.5', depth: '0.300' };
    ({ driver, pegsId } = await buildRoadSite(texts));
  });

  test('follow a correction, also through another tab', async () => {
    const offsetId = await addView(pegsId, 'chainage-offset', {
      positions: [{ chainage: '40', offset: '5' }],
    });
    const cutSheetIds = [
      await addView(pegsId, 'cut-sheet', CUT_SHEET_TEXTS),
      await addView(offsetId, 'cut-sheet', CUT_SHEET_TEXTS),
    ];
    await correctPegs({ crossfall: '-3', depth: '0.5' });
    // 40.4 - 5 × 0.03 - 0.5 = 39.75
    for (const id of cutSheetIds)
      expect(await driver.getAnswer(id, 'greatest_fill')).toBeCloseTo(0.75, 6);
    expect(await driver.getAnswer(offsetId, 'result_design_level')).toBeCloseTo(39.75, 6);
  });

  test('follow it after the inputs were converted to feet and back', async () => {
    const id = await addView(pegsId, 'cut-sheet', CUT_SHEET_TEXTS);
    const { fields } = findCalculator('cut-sheet');
    for (const lengthUnit of ['ft', 'm']) {
      const { draft } = await driver.store.getCalculation(id);
      const format = { ...draft.format, lengthUnit };
      await saveDraft(driver, 'cut-sheet', convertDraft(fields, draft, format).draft, id);
    }
    await correctPegs({ depth: '0.5' });
    expect(await driver.getAnswer(id, 'greatest_fill')).toBeCloseTo(0.775, 6);
  });
});

describe('the centreline that a cut sheet takes from Pegs', () => {
  // CH40 is levelled at 51, and its design level is 50 + 2 × 40 / length.
  const PEG_TEXTS = {
    centreline: 'line',
    start: { e: '0', n: '0' },
    end: { e: '100', n: '0' },
    startLevel: '50',
    endLevel: '52',
    interval: '40',
  };
  let driver, pegsId, cutSheetId;

  async function addCutSheet() {
    const { store } = driver;
    pegsId = await driver.addCalculation('alignment-pegs', PEG_TEXTS);
    await driver.storePoints(pegsId);
    const runId = await addLevelRun(driver, 50, [['CH40', 51]]);
    await driver.writeLevels(runId);
    const points = [await driver.getPoint('CH40')];
    const source = { ...(await store.getCalculation(runId)), points };
    const draft = await readStepDraft(store, runId, NEXT_STEPS['level-book'][0], source);
    cutSheetId = await saveDraft(driver, 'cut-sheet', draft);
  }

  async function linkNewRoad(length) {
    const id = await driver.addCalculation('alignment', {
      pis: [{ point: { e: '0', n: '0' } }, { point: { e: length, n: '0' } }],
      profile: [
        { chainage: '0', level: '50' },
        { chainage: length, level: '52' },
      ],
    });
    return driver.linkDataset(id);
  }

  async function expectCutAfterEdit(editPegValues, expectedCut) {
    await driver.recalculate(pegsId, editPegValues);
    await driver.updateAll();
    expect(await driver.getAnswer(cutSheetId, 'greatest_cut')).toBeCloseTo(expectedCut, 5);
    expect(await driver.listStaleNames()).toEqual([]);
  }

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    await addCutSheet();
  });

  test.each(['m', 'ft'])(
    'follows a corrected end when its inputs are in %s',
    async (lengthUnit) => {
      const { draft } = await driver.store.getCalculation(cutSheetId);
      const { fields } = findCalculator('cut-sheet');
      const format = { ...draft.format, lengthUnit };
      await saveDraft(driver, 'cut-sheet', convertDraft(fields, draft, format).draft, cutSheetId);
      await driver.restartApp();
      await expectCutAfterEdit(({ end }) => (end.e = '160'), 0.5);
      await expectCutAfterEdit(({ end }) => (end.e = '200'), 0.6);
    },
  );

  test('follows an end that becomes a project point, moves, and becomes another', async () => {
    await driver.addPoint('B', 160, 0);
    await driver.addPoint('C', 400, 0);
    const [firstEnd, secondEnd] = [await driver.linkPoint('B'), await driver.linkPoint('C')];
    await expectCutAfterEdit((values) => (values.end = firstEnd), 0.5);
    await driver.editPoint('B', { e: 200 });
    await expectCutAfterEdit((values) => (values.end = secondEnd), 0.8);
  });

  test('follows a change from a straight to an alignment, and to another', async () => {
    for (const [length, expectedCut] of Object.entries({ 160: 0.5, 200: 0.6 })) {
      const newValues = { centreline: 'alignment', alignment: await linkNewRoad(length) };
      await expectCutAfterEdit((values) => Object.assign(values, newValues), expectedCut);
    }
  });

  test('follows an end that was only named in the cut sheet, and keeps that name', async () => {
    await driver.recalculate(cutSheetId, ({ end }) => (end.name = 'MH2'));
    await expectCutAfterEdit(({ end }) => (end.e = '160'), 0.5);
    expect((await driver.store.getCalculation(cutSheetId)).draft.values.end.name).toBe('MH2');
  });

  test('keeps an end that was retyped in the cut sheet', async () => {
    await driver.recalculate(cutSheetId, ({ end }) => (end.e = '200'));
    await expectCutAfterEdit(({ end }) => (end.e = '160'), 0.6);
  });
});

test('quick sections move to a project with their cut sheet, and follow it there', async () => {
  const site = await ProjectDriver.create();
  const { store } = site;
  await ensureQuickProject(store);
  const quick = new ProjectDriver(site.database, store, QUICK_PROJECT_ID);
  // A straight of 100 m that rises from 50 to 52.
  const sourceId = await quick.addCalculation(
    'cut-sheet',
    findCalculator('cut-sheet').example.texts,
  );
  const source = { ...(await store.getCalculation(sourceId)), points: [] };
  const draft = enterTexts(
    'cross-sections',
    await readStepDraft(store, sourceId, NEXT_STEPS['cut-sheet'][0], source),
    {
      formationWidth: '10',
      cutSlope: '0',
      fillSlope: '0',
      shots: [{ chainage: '50', offset: '0', level: '53' }],
    },
  );
  const id = await saveDraft(quick, 'cross-sections', draft);
  const { copyId, addition, removal } = await planQuickMove(store, id, site.projectId);
  await site.writeChanges(addition);
  await quick.writeChanges(removal);

  const summaries = await store.listCalculations(site.projectId);
  const cutSheet = summaries.find(({ type }) => type === 'cut-sheet');
  await site.recalculate(cutSheet.id, (values) => (values.endLevel = '54'));
  await site.updateAll();
  const [section] = getTableRows(await site.getReport(copyId), 'sections');
  expect(section.cut_area).toBeCloseTo(10 * (53 - 52), 6);
});
