import fc from 'fast-check';

import { planFieldBookDeletion } from '@/application/fieldBook/planFieldBookDeletion';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { planImport } from '@/application/import/planImport';

import { buildRoadSite, buildShotSite } from '../../support/correctionSites';
import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { readContents } from '../../support/importFile';
import { addLineCalculation, buildCodedSite, listCodedLines } from '../../support/linkedLines';
import { forkProject, mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';

const listNames = async (driver) => Object.keys(await driver.listPositions());

async function importPoints(driver, rows, answers = {}) {
  const { changes } = await planImport(driver.store, {
    projectId: driver.projectId,
    fileName: 'points.csv',
    contents: readContents(['Name,Easting,Northing,Elevation', ...rows].join('\n')),
    answers: {
      readOptions: {},
      metresPerUnit: 1,
      sameMarkAction: 'replace',
      duplicateAction: 'replace',
      ...answers,
    },
    time: Date.now(),
  });
  await driver.saveCorrection(changes);
}

describe('a restored point', () => {
  test('returns to its index in a line when the restoration also moves it', async () => {
    const { driver } = await buildShotSite();
    for (const name of ['S1', 'S2', 'S3']) await driver.editPoint(name, { code: 'FENCE' });
    await driver.deletePoint('S2');
    await driver.editPoint('CP1', { e: 1005 });
    await driver.restoreRecords('S2');
    expect(await driver.listPositions()).toMatchObject({ S2: [1045, 1000, 50] });
    expect(await listCodedLines(driver)).toEqual([['1005 1030', '1045 1000', '1005 980']]);
  });

  test('returns to its index after any deletions and restorations', async () => {
    const names = ['SW', 'NW', 'TOP', 'NE', 'SE', 'DOOR'];
    const steps = fc.array(fc.oneof(fc.subarray(names, { maxLength: 3 }), fc.nat()), {
      minLength: 4,
      maxLength: 10,
    });
    const property = fc.asyncProperty(steps, async (stepList) => {
      const driver = await ProjectDriver.create();
      await importPoints(
        driver,
        names.map((name, index) => `${name},${index},0,1`),
      );
      for (const step of [...stepList, ...names.map(() => -1)]) {
        const deletions = await driver.store.listDeletions(driver.projectId);
        if (Array.isArray(step)) {
          const points = await Promise.all(step.map((name) => driver.getPoint(name)));
          await driver.deleteRecords({ pointIds: points.flatMap((point) => point?.id ?? []) });
        } else if (deletions.length > 0) {
          const [name] = deletions.at(step % deletions.length).names;
          await driver.writeChanges((await driver.restoreRecords(name)).inverse);
          await driver.restoreRecords(name);
          await driver.restartApp();
        }
        const actualNames = await listNames(driver);
        expect(actualNames).toEqual(names.filter((name) => actualNames.includes(name)));
      }
      expect(await listNames(driver)).toEqual(names);
    });
    const examples = [[[['NE'], ['TOP', 'SE', 'DOOR'], ['SW', 'NW']]]];
    await fc.assert(property, { seed: 1, numRuns: 20, examples });
  });

  test('brings back the offset peg that was deleted with it, which still follows it', async () => {
    const driver = await buildCodedSite({
      K1: [0, 0, 'KERB'],
      K2: [20, 0, 'KERB'],
      K3: [20, 30, 'KERB'],
    });
    await driver.storePoints(
      await addLineCalculation(driver, [5, 0], 'offset-line', { offset: '2' }),
    );
    await driver.deletePoint('K3');
    await driver.restoreRecords('K3');
    await driver.editPoint('K3', { n: 35 });
    expect(await listNames(driver)).toEqual(['K1', 'K2', 'K3', 'OS1', 'OS2', 'OS3']);
    expect(await driver.listPositions()).toMatchObject({
      OS2: [22, -2, null],
      OS3: [22, 35, null],
    });
  });

  test('keeps its coordinates and index when its calculation no longer gives it', async () => {
    const { driver } = await buildRoadSite();
    await driver.addPoint('TBM', 0, 50);
    await driver.editPoint('IP1', { e: 240 });
    await driver.addPoint('GATE', 0, 60);
    await driver.editPoint('IP1', { e: 200 });
    await driver.restoreRecords('CH240');
    expect((await listNames(driver)).slice(-3)).toEqual(['TBM', 'CH240', 'GATE']);
    expect((await driver.getPoint('CH240')).e).toBeCloseTo(240, 6);
    expect(await driver.listStaleNames()).toEqual([]);
  });
});

test.each([
  ['restoration', (driver) => driver.restoreRecords('101')],
  ['merge', (driver, backup) => mergeProject(driver, backup, { getChoice: () => 'incoming' })],
])(
  'an old setup that a %s brings back and updates does not become the current one',
  async (_, restoreSetup) => {
    const control = { CP1: [1000, 2000, 50], CP2: [1000, 2100, 50] };
    const driver = await createControlSite(control);
    const buildShot = (station, backsight, name) =>
      buildSetup(station, [
        buildPointing('backsight', backsight, simulateSight(control[station], control[backsight])),
        buildPointing('shot', name, simulateSight(control[station], [1010, 2010, 50])),
      ]);
    const [{ setup }] = await addSetups(driver, [
      buildShot('CP1', 'CP2', '101'),
      buildShot('CP2', 'CP1', '201'),
    ]);
    const backup = await forkProject(driver);
    await runCommand(driver, planFieldBookDeletion, { setupId: setup.id });
    await driver.editPoint('CP1', { z: 51 });
    await restoreSetup(driver, backup);
    expect(await driver.listPositions()).toMatchObject({ 101: [1010, 2010, 51] });
    const book = await readFieldBook(driver.store, driver.projectId);
    expect(book.map((records) => records.setup.stationName)).toEqual(['CP1', 'CP2']);
  },
);

describe('a restored join code names the same point', () => {
  const ROWS = { G1: [0, 10, null], F1: [0, 0, 'FENCE'], F2: [10, 0, 'FENCE JPNG1'] };

  test('after that point was renamed', async () => {
    const driver = await buildCodedSite(ROWS);
    const expectedLines = await listCodedLines(driver);
    expect(expectedLines.flat()).toContain('0 10');
    await driver.deletePoint('F2');
    await driver.editPoint('G1', { name: 'G2' });
    await driver.addPoint('G1', 90, 90);
    await driver.restoreRecords('F2');
    expect(await listCodedLines(driver)).toEqual(expectedLines);
  });

  test('when that point returns with a suffix', async () => {
    const driver = await buildCodedSite(ROWS);
    const expectedLines = await listCodedLines(driver);
    const points = await Promise.all(['G1', 'F2'].map((name) => driver.getPoint(name)));
    await driver.deleteRecords({ pointIds: points.map(({ id }) => id) });
    await driver.addPoint('G1', 90, 90);
    await driver.restoreRecords('F2');
    expect(await listCodedLines(driver)).toEqual(expectedLines);
  });
});

describe('an import', () => {
  test('that replaces only the level of a computed point leaves its position linked', async () => {
    const { driver } = await buildShotSite();
    await importPoints(driver, ['S2,1040,1000,50.2']);
    await driver.editPoint('CP1', { e: 1005, z: 51 });
    expect(await driver.listPositions()).toMatchObject({ S2: [1045, 1000, 50.2] });
  });

  test('that sets the unit of an emptied project converts the codes of deleted points', async () => {
    const driver = await buildCodedSite({ A: [0, 0, 'BLD'], B: [0, 10, 'BLD RECT4'] });
    for (const name of ['A', 'B']) await driver.deletePoint(name);
    await importPoints(driver, ['C,100,100,1'], { metresPerUnit: 0.3048, shouldApplyUnit: true });
    for (const name of ['A', 'B']) await driver.restoreRecords(name);
    expect(await listCodedLines(driver)).toEqual([['0 0', '0 10', '4 10', '4 0']]);
  });
});
