// The fixtures were written by the version 1 code: its sample project with the CSV files that it
// exported, and a project in the states that its faults left behind.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { upgradeProject } from '@/application/upgrade/upgradeProject';
import { completeJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { writePointsCsv } from '@/formats/points/writePointsCsv';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { TestDatabase } from '../../fakes/storage';
import { parseBackupFile } from '../../support/backupFile';
import { observeSite } from '../../support/fieldProject';
import { ProjectDriver } from '../../support/projectDriver';

function readFixture(name) {
  return new Uint8Array(gunzipSync(readFileSync(`test/fixtures/upgrade/${name}.gz`)));
}

const [sampleProject, faultProject] = parseBackupFile(readFixture('version-1.jsonl')).projects;

test('the sample opens current, with the same points, links and CSV files', async () => {
  const expectedFiles = JSON.parse(Buffer.from(readFixture('version-1-exports.json')));
  const driver = await ProjectDriver.restore(sampleProject);
  await driver.restartApp();
  const { project, points, calculations } = await driver.store.getProjectContents(driver.projectId);
  const { georeference, units, updatedAt } = project;
  expect(updatedAt).toBe(sampleProject.project.updatedAt);
  expect(await driver.listStaleNames()).toEqual([]);
  expect(completeJob(writePointsCsv(points, await loadProjectGrid(georeference), units))).toBe(
    expectedFiles.points,
  );
  expect(
    Object.fromEntries(
      calculations.map(({ title, result }) => [title, renderReportCsv(result.report, units)]),
    ),
  ).toEqual(expectedFiles.calculations);

  const [control, fencePost] = [await driver.getPoint('CP1'), await driver.getPoint('F1')];
  await driver.editPoint('CP1', { e: control.e + 0.01 });
  expect((await driver.getPoint('F1')).e - fencePost.e).toBeCloseTo(0.01, 5);
});

test('values that were left wrong open as stale, and an update corrects them', async () => {
  const driver = await ProjectDriver.restore(faultProject);
  expect(await driver.listStaleNames()).toEqual(['CH0', 'CH40', 'L1', 'Pyramid', 'S1']);
  await driver.updateAll();
  expect(await driver.listPositions()).toMatchObject({
    L1: [0, 200, null],
    L2: [1, 200, 11],
    S1: [10, 100, null],
    M: [100, 400, null],
  });
});

test('an upgrade that is interrupted at any batch leaves the project as it was', async () => {
  const database = new TestDatabase();
  await (await database.openStore()).addProjectContents([faultProject]);
  const readContents = async () => (await database.openStore()).getProjectContents('site');
  const expectedContents = await readContents();
  let failedBatchCount = 0;
  for (; ; failedBatchCount++) {
    const store = await database.openStore();
    let batchIndex = 0;
    database.onBatch = () => {
      if (batchIndex++ >= failedBatchCount) throw new Error('The process was killed');
    };
    const [{ status }] = await Promise.allSettled([upgradeProject(store, 'site')]);
    database.onBatch = () => {};
    if (status === 'fulfilled') break;
    expect(await readContents()).toEqual(expectedContents);
  }
  expect(failedBatchCount).toBeGreaterThan(0);
  expect((await readContents()).project.linkVersion).toBe(2);
});

/** A peg at Ch 80 R3 of a line that runs north from (1000, 1000), as version 1 stored it. */
async function restoreLinePeg(stakedPosition, designEasting) {
  const source = await ProjectDriver.create();
  await source.addPoint('A', 1000, 1000);
  await source.addPoint('B', 1000, 1100);
  await source.addPoint('PEG', ...stakedPosition);
  await source.writeChanges({
    points: { put: [{ ...(await source.getPoint('PEG')), observation: observeSite(0, 0) }] },
  });
  const design = { name: 'A-B 80 R3', e: designEasting, n: '1080' };
  const pegs = [
    { design, staked: await source.linkPoint('PEG'), chainage: '80.0025', offset: '2.9998' },
  ];
  const id = await source.addCalculation('as-staked', { tolerance: '0.05', pegs });
  const contents = await source.store.getProjectContents(source.projectId);
  return {
    id,
    driver: await ProjectDriver.restore({
      ...contents,
      project: { ...contents.project, linkVersion: faultProject.project.linkVersion },
    }),
  };
}

async function readPegRow(driver, id) {
  const [{ columns, rows }] = (await driver.getReport(id)).tables;
  return ['chainage', 'offset', 'design_e'].map(
    (key) => rows[0][columns.findIndex((column) => column.key === key)],
  );
}

test.each([
  ['a recalibration', [1003.45, 1080.077], '1003', [80.077, 3.45, 1003]],
  ['a conversion', [1002.9998, 1080.0025], '559003', [80.0025, 2.9998, 1003]],
])(
  'a line peg that %s left wrong opens as stale, and computes right',
  async (_, position, designEasting, expectedRow) => {
    const { driver, id } = await restoreLinePeg(position, designEasting);
    expect(await driver.listStaleNames()).toEqual(['as-staked']);
    await driver.recalculate(id);
    expect(await readPegRow(driver, id)).toEqual(
      expectedRow.map((value) => expect.closeTo(value, 6)),
    );
    const { pegs } = await readAsStakedReport(driver.store, driver.projectId);
    expect(pegs.map(({ offset }) => offset)).toEqual([expect.closeTo(expectedRow[1], 6)]);
  },
);

test('a right line peg opens current, and its chainage and offset follow its point', async () => {
  const { driver, id } = await restoreLinePeg([1002.9998, 1080.0025], '1003');
  expect(await driver.listStaleNames()).toEqual([]);
  await driver.editPoint('PEG', { e: 1003.5, n: 1081 });
  expect(await readPegRow(driver, id)).toEqual([81, 3.5, 1003]);
});
