import { planLibraryEdit } from '@/application/codes/planCodeChanges';
import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { planExclusion } from '@/application/network/planNetworkSettings';
import { wrapBytes } from '@/core/byteSource';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { createBackupFile } from '@/features/backup/createBackupFile';
import { prepareRestore } from '@/features/backup/restoreBackup';

import { addSetups, buildPointing, buildSetup, createControlSite } from '../../support/fieldBook';
import { observeSite, openFieldProject } from '../../support/fieldProject';
import { forkProject, mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';
import { buildSite } from '../../support/site';

const listStatuses = ({ differences }) => differences.map(({ status }) => status);

async function createCrews(control = { CP1: [0, 0] }) {
  const first = await createControlSite(control);
  return [first, await forkProject(first)];
}

async function mergeBothWays(first, second) {
  await mergeProject(first, second);
  await mergeProject(second, first, { crewName: 'A' });
}

async function addFence(driver, names) {
  for (const name of names.split(' '))
    await driver.addPoint(name, name.charCodeAt(0), name[1] ** 2, null, 'FENCE');
}

function addPegLine(driver) {
  return driver.addCalculation('line-arc', {
    start: { e: '0', n: '0' },
    end: { e: '0', n: '100' },
    positions: ['10', '20'].map((chainage) => ({ chainage, name: `H${chainage}` })),
  });
}

async function listLines({ store, projectId }) {
  return listCodedLines(await readCodedDrawing(store, projectId))
    .map(({ path }) => path.vertices.map(({ node }) => node.point.name).join(' '))
    .sort();
}

test('asks nothing about a correction of work that the other crew only received', async () => {
  const [first, second] = await createCrews();
  await first.addPoint('A1', 10, 0);
  await first.editPoint('CP1', { n: 1 });
  await second.addPoint('B1', 20, 0);
  await mergeBothWays(first, second);
  await first.editPoint('A1', { n: 2 });
  await first.editPoint('CP1', { n: 3 });

  expect(listStatuses(await mergeProject(first, second))).toEqual([]);
  expect(listStatuses(await mergeProject(second, first))).toEqual(['changedThere', 'changedThere']);
  expect(await second.listPositions()).toMatchObject({ A1: [10, 2, null], CP1: [0, 3, null] });
});

test.each([0, 1])('keeps a correction withdrawn that crew %i has withdrawn', async (crewIndex) => {
  const crews = await createCrews();
  await crews[0].editPoint('CP1', { n: 1 });
  await crews[1].addPoint('B1', 20, 0);
  await mergeBothWays(...crews);
  await crews[crewIndex].editPoint('CP1', { n: 0 });
  await mergeProject(...crews);

  expect((await crews[0].getPoint('CP1')).n).toBe(0);
});

test('knows the common state of a project that was itself restored', async () => {
  const [, first] = await createCrews();
  await first.addPoint('A1', 10, 0);
  const second = await forkProject(first);
  await first.editPoint('A1', { n: 2 });

  expect(listStatuses(await mergeProject(first, second))).toEqual([]);
});

test('each crew continues its own line of a string that both used', async () => {
  const [first, second] = await createCrews();
  await addFence(first, 'A1 A2');
  await addFence(second, 'B1 B2');
  await mergeBothWays(first, second);
  await addFence(first, 'A3');
  await addFence(second, 'B3');
  expect(await listLines(first)).toEqual(['A1 A2 A3', 'B1 B2']);
  await mergeProject(first, second, { crewName: 'Renamed' });
  await mergeProject(second, first, { crewName: 'A' });

  for (const crew of [first, second])
    expect(await listLines(crew)).toEqual(['A1 A2 A3', 'B1 B2 B3']);
});

test.each(['A2', 'B1'])(
  'a line that the other crew continued survives deleting %s',
  async (name) => {
    const [first] = await createCrews();
    await addFence(first, 'A1 A2');
    const second = await forkProject(first);
    await addFence(second, 'B1 B2');
    await mergeProject(first, second);
    await addFence(first, 'C1 C2');
    await first.deletePoint(name);
    expect(await listLines(first)).toEqual(['A1 A2 B1 B2'.replace(`${name} `, ''), 'C1 C2']);
    await first.restoreRecords(name);

    expect(await listLines(first)).toEqual(['A1 A2 B1 B2', 'C1 C2']);
  },
);

test('keeps apart the lines of two crews that have one name', async () => {
  const [office, first] = await createCrews();
  const second = await forkProject(office);
  for (const day of [1, 2]) {
    await addFence(first, `A${day}`);
    await addFence(second, `B${day}`);
    for (const crew of [first, second]) await mergeProject(office, crew);
  }

  expect(await listLines(office)).toEqual(['A1 A2', 'B1 B2']);
});

test('restoring a deletion leaves a point that a merge has brought back', async () => {
  const [first, second] = await createCrews();
  await first.addPoint('A1', 10, 0);
  const { all } = await first.store.getPoints(first.projectId);
  await first.deleteRecords({ pointIds: all.map(({ id }) => id) });
  await second.editPoint('CP1', { n: 1 });
  await mergeProject(first, second, { getChoice: () => 'incoming' });
  await first.restoreRecords('A1');

  expect(await first.listPositions()).toEqual({ CP1: [0, 1, null], A1: [10, 0, null] });
});

test('their calibration follows control that both crews typed, and keeps my marks', async () => {
  const crews = [];
  for (const height of [50, 49]) {
    const site = await openFieldProject(buildSite());
    const crew = new ProjectDriver(site.database, site.store, site.projectId);
    await crew.addPoint('BM', 0, 0, 53);
    await site.calibrateOnMark(observeSite(height, 0, height), {
      z: 53,
      controlPointId: (await crew.getPoint('BM')).id,
      typedValues: ['position'],
    });
    await site.capturePoint(`G${height}`, observeSite(10, height, 50));
    crews.push(crew);
  }
  await mergeProject(...crews, { gridChoice: 'incoming' });
  await crews[0].editPoint('BM', { z: 63 });

  expect((await crews[0].getPoint('G50')).z).toBeCloseTo(64, 2);
  const { georeference } = await crews[0].store.getProject(crews[0].projectId);
  expect(georeference.calibration.pairs.map(({ usesVertical }) => usesVertical)).toEqual([
    true,
    false,
  ]);
});

test.each([0, 1])('removes a peg that crew %i has taken out of the design', async (crewIndex) => {
  const [first] = await createCrews({});
  const id = await addPegLine(first);
  const crews = [first, await forkProject(first)];
  await crews[crewIndex].recalculate(id, ({ positions }) => positions.rows.pop());
  await crews[1 - crewIndex].storePoints(id);
  await mergeProject(...crews);

  expect(await first.listPositions()).toEqual({ H10: [0, 10, null] });
  expect((await mergeProject(...crews)).changes).toEqual({});
});

test('a crew that restores a backup continues its own line, and not that of the sender', async () => {
  const crews = await createCrews();
  for (const [index, name] of ['A', 'B'].entries()) {
    const crew = { name, numberRange: null };
    await crews[index].store.updateSettings((settings) => ({ ...settings, crew }));
    await addFence(crews[index], `${name}1 ${name}2`);
  }
  await mergeProject(...crews);
  const [{ store, database, projectId }, second] = crews;
  const backup = await createBackupFile({ store, blobStore: database.blobStore }, [projectId], 1);
  const restore = await prepareRestore(second.store, wrapBytes(backup.value.file.content));
  const copy = await ProjectDriver.restore(restore.value.projects[0]);
  await addFence(copy, 'B3');

  expect(await listLines(copy)).toEqual(['A1 A2', 'B1 B2 B3']);
});

test('their code library gains the codes of my new points', async () => {
  const [first, second] = await createCrews();
  await addFence(first, 'A1 A2');
  const removeCodes = (library) => ({ ...library, codes: [] });
  await second.writeChanges(await planLibraryEdit(second.store, second.projectId, removeCodes));
  await mergeProject(first, second);

  expect(await listLines(first)).toEqual(['A1 A2']);
  expect((await mergeProject(first, second)).changes).toEqual({});
});

test('a copy of a project keeps the bearing of a setup out of its network', async () => {
  const [first] = await createCrews({ CP1: [0, 0], CP2: [0, 100] });
  const [{ setup }] = await addSetups(first, [
    buildSetup('CP1', [buildPointing('backsight', 'CP2', { direction: 0 })]),
  ]);
  await first.writeChanges(
    await planExclusion(first.store, first.projectId, [`${setup.id}/azimuth`], true),
  );
  const { store, projectId } = await forkProject(first, true);

  const [copiedSetup] = await store.listRecords(projectId, 'setups');
  const [{ excludedKeys }] = await store.listRecords(projectId, 'networkSettings');
  expect(excludedKeys).toEqual([`${copiedSetup.id}/azimuth`]);
});

test.each([
  ['local', 10],
  ['incoming', 11],
])(
  'asks about a peg that was corrected before its calculation was deleted (%s)',
  async (choice, expectedNorthing) => {
    const [first] = await createCrews({});
    const id = await addPegLine(first);
    await first.storePoints(id);
    const second = await forkProject(first);
    await second.recalculate(id, ({ positions }) => (positions.rows[0].cells.chainage = '11'));
    await second.updateAll();
    await second.deleteRecords({ calculationIds: [id] });

    expect(listStatuses(await mergeProject(first, second, { getChoice: () => choice }))).toEqual([
      'changedByBoth',
      'deletedThere',
    ]);
    expect((await first.getPoint('H10')).n).toBeCloseTo(expectedNorthing, 6);
    expect((await mergeProject(first, second)).changes).toEqual({});
  },
);
