import { planPointing } from '@/application/fieldBook/planPointing';
import { planSetupBatch } from '@/application/fieldBook/planSetupBatch';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { checkJob } from '@/application/jobCheck/checkJob';
import {
  listAcceptedFindings,
  planFindingAcceptance,
} from '@/application/jobCheck/findingAcceptances';
import { planFindingCorrection } from '@/application/jobCheck/planFindingCorrection';
import { completeJob } from '@/core/job';
import { copyProject } from '@/formats/backup/copyProject';
import { formatRichText } from '@/quantities/formatQuantity';
import { METRIC_UNITS } from '@/quantities/units';

import { observeSite, openFieldProject } from '../../support/fieldProject';
import { buildLevelSurvey } from '../../support/levelSurvey';
import { ProjectDriver } from '../../support/projectDriver';
import { simulateJob } from '../../support/seededJobs/simulateJob';

function formatText(text) {
  return formatRichText(text, { ...METRIC_UNITS, decimals: 2 });
}

async function listFindings({ store, projectId }) {
  return (await checkJob(store, projectId)).openFindings.filter(({ kind }) => kind !== 'noBackup');
}

async function listTitles(driver) {
  return (await listFindings(driver)).map(({ title }) => formatText(title));
}

async function applyFirstRemedy(driver) {
  const [{ remedies }] = await listFindings(driver);
  const outcome = await planFindingCorrection(
    driver.store,
    driver.projectId,
    remedies[0].correction,
  );
  return driver.saveCorrection(outcome.value);
}

describe('remedies', () => {
  test.each([
    ['totalStation', 'poleChangedAndLeft'],
    ['totalStation', 'heightMistyped'],
    ['totalStation', 'instrumentHeight'],
    ['totalStation', 'prismConstant'],
    ['totalStation', 'wrongBacksight'],
    ['totalStation', 'wrongStation'],

    ['gnss', 'poleChangedForRun'],
    ['gnss', 'disturbedCalibrationMark'],
  ])('%s: the first remedy resolves %s, and undo brings it back', async (instrument, mistake) => {
    const job = await simulateJob(7, { instrument, mistake });
    const driver = await ProjectDriver.restore(job.getContents());
    const { inverse } = await applyFirstRemedy(driver);
    expect(await listTitles(driver)).toEqual([]);
    await driver.writeChanges(inverse);
    expect(job.namesMistake((await listFindings(driver))[0])).toBe(true);
  });

  test('deleting the point of a spike leaves nothing stale', async () => {
    const job = await simulateJob(7, { instrument: 'totalStation', mistake: 'spike' });
    const driver = await ProjectDriver.restore(job.getContents());
    const [{ remedies }] = await listFindings(driver);
    await driver.deleteRecords({ pointIds: remedies.at(-1).pointIds });
    expect(await listTitles(driver)).toEqual([]);
  });

  test('a misclosure that no typing error explains gets the least-squares diagnosis', async () => {
    const { project, projectId } = await simulateJob(7, {
      instrument: 'totalStation',
      mistake: 'traverseReading',
    });
    const [{ details }] = (await checkJob(project, projectId)).openFindings;
    expect(formatText(details.at(-1))).toMatch(/least squares: Distance S1 to S2/);
  });

  test('a transposed distance in a traverse calculation is corrected', async () => {
    const driver = await ProjectDriver.create();
    const legs = [
      ['0', '120'],
      ['90', '85'],
      ['180', '102'],
      ['270', '85'],
    ].map(([bearing, distance]) => ({ bearing, distance }));
    const id = await driver.addCalculation(
      'traverse',
      { start: { e: '0', n: '0' }, legs },
      {},
      'Loop',
    );
    expect(await listTitles(driver)).toEqual(['Loop does not close']);
    await applyFirstRemedy(driver);
    expect(await driver.getAnswer(id, 'misclosure')).toBeCloseTo(0, 6);
    expect(await listTitles(driver)).toEqual([]);
  });
});

describe('levels', () => {
  const isInRun = (number) => number >= 34 && number <= 47;

  test('a run is explained by its pole height, and only its points are corrected', async () => {
    const driver = await ProjectDriver.restore(
      buildLevelSurvey((number) => isInRun(number) && { rise: 0.35 }),
    );
    const [finding] = await listFindings(driver);
    expect(formatText(finding.title)).toBe('34 to 47 are 0.35 m too high');
    expect(formatText(finding.details[0])).toBe(
      'A pole height of about 2.35 m explains it. 2.00 m was booked.',
    );
    expect((await applyFirstRemedy(driver)).pointChanges).toHaveLength(14);
    const expectedPositions = await (
      await ProjectDriver.restore(buildLevelSurvey())
    ).listPositions();
    expect(await driver.listPositions()).toEqual(expectedPositions);
  });

  test.each(['RD', 'FFL', 'SLAB'])(
    'a run coded %s among ground levels is a feature',
    async (code) => {
      const driver = await ProjectDriver.restore(
        buildLevelSurvey((number) => isInRun(number) && { rise: 0.35, code }),
      );
      expect((await listFindings(driver)).filter(({ severity }) => severity === 'mistake')).toEqual(
        [],
      );
    },
  );

  test('a kerb with higher ground behind it is no step', async () => {
    const contents = buildLevelSurvey(
      (number) => number > 50 && { rise: 0.3, code: number <= 60 ? 'KERB' : 'GR' },
    );
    expect(await listTitles(await ProjectDriver.restore(contents))).toEqual([]);
  });

  test('several errors are listed worst first', async () => {
    const rises = { 15: -0.6, 78: 1.5 };
    const contents = buildLevelSurvey((number) => ({
      rise: isInRun(number) ? -0.2 : (rises[number] ?? 0),
    }));
    expect(await listTitles(await ProjectDriver.restore(contents))).toEqual([
      '34 to 47 are 0.20 m too low',
      '78 is 1.50 m above the ground around it',
      expect.stringMatching(/^15 is 0\.[56]\d m below the ground around it$/),
    ]);
  });
});

describe('setups', () => {
  const BACKSIGHT = {
    role: 'backsight',
    name: 'B',
    code: null,
    direction: 0,
    zenith: 90,
    distance: 100,
    targetHeight: 1.5,
  };
  const SHOT = { ...BACKSIGHT, role: 'shot', name: '1', direction: 90, distance: 75 };

  async function addSetup(driver, stationName, pointings) {
    const { value } = await planSetupBatch(driver.store, driver.projectId, [
      { method: 'backsights', stationName, instrumentHeight: 1.5, pointings },
    ]);
    await driver.writeChanges(value.changes);
    return async (values) => {
      const request = { ...BACKSIGHT, role: 'check', setupId: value.book[0].setup.id, ...values };
      await driver.writeChanges(
        (await planPointing(driver.store, driver.projectId, request)).value,
      );
    };
  }

  async function createSite() {
    const driver = await ProjectDriver.create();
    await driver.addPoint('A', 0, 0, 10);
    await driver.addPoint('B', 0, 100, 10);
    return driver;
  }

  test('a closing check is asked for, shows drift, and is superseded by a good one', async () => {
    const driver = await createSite();
    const addCheck = await addSetup(driver, 'A', [BACKSIGHT, SHOT]);
    expect(await listTitles(driver)).toEqual(['The backsight at A is not checked']);
    await addCheck({ direction: 0.05 });
    expect(await listTitles(driver)).toEqual(['The backsight drifted at A']);
    await addCheck({ direction: 180.001, zenith: 270 });
    expect(await listTitles(driver)).toEqual([]);
  });

  test('a backsight without a distance stays unchecked', async () => {
    const driver = await createSite();
    const addCheck = await addSetup(driver, 'A', [{ ...BACKSIGHT, distance: null }, SHOT]);
    await addCheck({ distance: null });
    expect(await listTitles(driver)).toEqual(['The backsight at A is not checked']);
    await addCheck({});
    expect(await listTitles(driver)).toEqual([]);
  });

  test('a check on its last shot from another station closes a setup', async () => {
    const driver = await createSite();
    await addSetup(driver, 'A', [BACKSIGHT, SHOT]);
    // A 3-4-5 triangle.
    await addSetup(driver, 'B', [
      { ...BACKSIGHT, name: 'A' },
      { ...SHOT, role: 'check', direction: 323.1301, distance: 125 },
    ]);
    expect(await listTitles(driver)).toEqual([]);
  });

  test('a shot that lands on the backsight is a closing check', async () => {
    const driver = await createSite();
    await addSetup(driver, 'A', [BACKSIGHT, SHOT, { ...BACKSIGHT, role: 'shot', name: '2' }]);
    expect(await listTitles(driver)).toEqual([]);
  });

  test('one wrong reading in a set is named, and a collimation error is not', async () => {
    const driver = await createSite();
    const faces = [SHOT, { ...SHOT, direction: 270.02, zenith: 270 }];
    await addSetup(driver, 'A', [BACKSIGHT, ...faces, BACKSIGHT]);
    expect(await listTitles(driver)).toEqual([]);
    const set = [...faces, { ...SHOT, distance: 75.2 }].map((shot) => ({ ...shot, name: '2' }));
    await addSetup(driver, 'A', [BACKSIGHT, ...set, BACKSIGHT]);
    expect((await listFindings(driver)).flatMap(({ details }) => details.map(formatText))).toEqual([
      'Reading 3 of 3 lands 0.20 m from the rest, and is part of their mean.',
    ]);
  });

  test('a level run is closed by its return run, which must agree', async () => {
    const driver = await ProjectDriver.create();
    const addRun = (start, end, foresight) =>
      driver.addCalculation('level-book', {
        startLevel: '0',
        closing: 'none',
        readings: [
          { name: start, backsight: '1.5' },
          ...['1', '2'].map((name) => ({ name, backsight: '1', foresight: '1' })),
          { name: end, foresight },
        ],
      });
    await addRun('G', 'F', '1');
    expect(await listTitles(driver)).toEqual(['level-book is not closed']);
    await addRun('F', 'G', '2.001');
    expect(await listTitles(driver)).toEqual([]);
    await addRun('G', 'F', '1.1');
    expect(await listTitles(driver)).toEqual(['Levelling from G to F is out by 0.10 m']);
  });

  test('a transposed distance in the field book is corrected', async () => {
    const driver = await createSite();
    const legs = [
      ['B', 'A', 'S1', 90, 75],
      ['A', 'S1', 'S2', 90, 100],
      ['S1', 'S2', 'B', 90, 57],
    ];
    for (const [backsightName, stationName, name, direction, distance] of legs)
      await addSetup(driver, stationName, [
        { ...BACKSIGHT, name: backsightName, distance: stationName === 'S1' ? 75 : 100 },
        { ...BACKSIGHT, role: 'foresight', name, direction, distance },
      ]);
    expect(await listTitles(driver)).toEqual(['Traverse A to B does not close']);
    await applyFirstRemedy(driver);
    expect((await driver.store.listRecords(driver.projectId, 'pointings')).at(-1).distance).toBe(
      75,
    );
    expect(await listTitles(driver)).toEqual([]);
  });

  test('a mark that is stored twice must agree with itself', async () => {
    const driver = await createSite();
    await driver.addPoint('A_2', 0.01, 0, 10);
    await driver.addPoint('B_2', 0, 100, 10.2);
    expect(await listTitles(driver)).toEqual(['B and B_2 disagree']);
  });
});

test('a chainage that a row of pegs skips is located', async () => {
  const site = await openFieldProject();
  const [{ id: datasetId }] = (await site.store.listDatasets(site.projectId)).filter(
    ({ kind }) => kind === 'alignment',
  );
  for (const distance of [4, 24, 64, 84]) {
    const design = {
      kind: 'line',
      line: { kind: 'alignment', datasetId },
      station: { chainage: 446 + distance, distance },
      offset: 0,
      crossfall: 0,
      edgeOffset: null,
      depth: 0,
      groundFactor: 1,
    };
    await site.stakePeg(design, observeSite(0, distance));
  }
  const finding = (await listFindings(site)).find(({ kind }) => kind === 'unstakedPegs');
  expect(formatText(finding.details[0])).toMatch(/skips (0\+)?490\.00/);
  expect(finding.marks[0].n).toBeCloseTo(6_251_044, 2);
  expect(finding.marks).toHaveLength(1);
});

describe('acceptance', () => {
  async function acceptFirstFinding(driver) {
    const [finding] = await listFindings(driver);
    await driver.writeChanges(planFindingAcceptance(finding, 'Seen on site'));
  }

  test('it outlasts a restart, a rename and a change of grid, and lapses when the level changes', async () => {
    const driver = await ProjectDriver.restore(
      buildLevelSurvey((number) => number === 45 && { rise: 0.8 }),
    );
    await acceptFirstFinding(driver);
    await driver.restartApp();
    const { store, projectId } = driver;
    const edit = { kind: 'system', system: { kind: 'utm', zone: { number: 55, hemisphere: 'S' } } };
    await driver.writeChanges(
      await planGeoreferenceChange(store, projectId, { edit, shouldConvert: true }),
    );
    const point = { ...(await driver.getPoint('45')), name: 'Boulder' };
    expect(point.e).toBeGreaterThan(800_000);
    await driver.writeChanges({ points: { put: [point] } });
    expect(await listTitles(driver)).toEqual([]);
    expect(await listAcceptedFindings(store, projectId)).toMatchObject([
      { acceptance: { reason: 'Seen on site' } },
    ]);

    await driver.writeChanges({ points: { put: [{ ...point, z: point.z + 0.5 }] } });
    expect(await listFindings(driver)).toMatchObject([
      { kind: 'spike', acceptance: { reason: 'Seen on site' } },
    ]);
    expect(await listAcceptedFindings(store, projectId)).toEqual([]);
    await acceptFirstFinding(driver);
    expect(await store.listRecords(projectId, 'findingAcceptances')).toHaveLength(1);
  });

  test('it follows its calculation into a copy of the project', async () => {
    const driver = await ProjectDriver.create();
    const texts = { start: { e: '0', n: '0' }, legs: [{ bearing: '0', distance: '50' }] };
    await driver.addCalculation('traverse', texts, { closeOnStart: false }, 'Spur');
    expect(await listTitles(driver)).toEqual(['Spur is not closed']);
    await acceptFirstFinding(driver);
    const copy = await ProjectDriver.restore(
      completeJob(copyProject(await driver.store.getProjectContents(driver.projectId), 'Copy')),
    );
    expect(await listAcceptedFindings(copy.store, copy.projectId)).toHaveLength(1);
  });
});

test('a job needs a backup until its last change is in one', async () => {
  const driver = await ProjectDriver.create();
  const { store, projectId } = driver;
  const listKinds = async () =>
    (await checkJob(store, projectId)).openFindings.map(({ kind }) => kind);
  expect(await listKinds()).toEqual([]);
  await driver.addPoint('A', 0, 0);
  expect(await listKinds()).toEqual(['noBackup']);
  await store.recordBackup([projectId], (await store.getProject(projectId)).updatedAt);
  expect(await listKinds()).toEqual([]);
});
