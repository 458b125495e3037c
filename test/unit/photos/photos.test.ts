import { strFromU8, unzipSync } from 'fflate';

import { planDeletion } from '@/application/deletion/planDeletion';
import { planRestoration } from '@/application/deletion/planRestoration';
import { planPhotoSave, preparePhoto } from '@/application/photos/photoCommands';
import { wrapBytes } from '@/core/byteSource';
import { createBackupFile } from '@/features/backup/createBackupFile';
import { commitRestore, prepareRestore } from '@/features/backup/restoreBackup';
import { buildPhotoFile } from '@/features/photos/buildPhotoFile';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { deleteOrphanedBlobs } from '@/storage/blobStore/orphanedBlobs';

import { joinParts } from '../../support/backupFile';
import { createSourceImage, TIE } from '../../support/photos';
import { ProjectDriver } from '../../support/projectDriver';
import { buildNote } from '../../support/records';

const UTM_SYSTEM = { kind: 'utm', zone: { number: 31, hemisphere: 'N' } };

/** BM1 has an annotated photo, and a note that has a plain one. */
async function createSite(system = UTM_SYSTEM) {
  const driver = await ProjectDriver.create({ georeference: { system } });
  const {
    store,
    projectId,
    database: { blobStore },
  } = driver;
  await driver.addPoint('BM1', 500_000, 0, 10);
  const pointId = (await driver.getPoint('BM1')).id;
  const note = buildNote(projectId, { title: 'Access', pointId });
  await driver.writeChanges({ notes: { put: [note] } });
  for (const [name, values] of Object.entries({
    mark: { pointId, caption: '=<b>', annotations: [TIE] },
    gate: { noteId: note.id },
  })) {
    const photo = await preparePhoto(
      blobStore,
      projectId,
      { pointId: null, noteId: null },
      createSourceImage(name),
    );
    await driver.writeChanges(planPhotoSave({ ...photo, ...values }));
  }
  return { driver, store, blobStore, projectId, pointId, noteId: note.id };
}

async function exportArchive({ store, blobStore, projectId }, extension = 'zip') {
  const selection = { pointIds: [], photos: await store.listRecords(projectId, 'photos') };
  const outcome = await buildPhotoFile(extension, selection, {
    store,
    blobStore,
    project: await store.getProject(projectId),
    settings: DEFAULT_SETTINGS,
  });
  const entries = outcome.ok
    ? Object.entries(unzipSync(await joinParts(outcome.value.content)))
    : [];
  return {
    ...outcome,
    files: Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)])),
  };
}

test('a zip names each photo after the current name of its point, and escapes text', async () => {
  const site = await createSite();
  await site.driver.editPoint('BM1', { name: '../BM 2' });
  const { files } = await exportArchive(site);
  expect(files).toEqual({
    'points.csv': expect.stringContaining('../BM 2'),
    'photos/BM-2.jpg': 'mark 2048',
    'photos/BM-2.svg': expect.stringMatching(/3\.048\sm.+Gate &lt;post&gt;/s),
    'photos/BM-2_2.jpg': 'gate 2048',
    'photos.csv': expect.stringContaining('photos/BM-2_2.jpg,../BM 2,Access'),
  });
  expect(files['photos.csv']).toContain("'=<b>");
});

test('a KMZ shows the annotated picture on its point, and needs a latitude', async () => {
  const { files } = await exportArchive(await createSite(), 'kmz');
  expect(Object.keys(files)[0]).toBe('doc.kml');
  expect(files['doc.kml']).toMatch(
    /photos\/BM1\.svg.+=&amp;lt;b.+photos\/BM1_2\.jpg.+<coordinates>3\.0+,0\.0+,/s,
  );
  expect((await exportArchive(await createSite({ kind: 'local' }), 'kmz')).errors[0].code).toBe(
    'noLatitude',
  );
});

test('a damaged photo is left out with a warning', async () => {
  const site = await createSite();
  site.blobStore.scopes.get(site.projectId).values().next().value[0] ^= 1;
  const { files, warnings } = await exportArchive(site);
  expect([warnings[0].code, files['photos/BM1.jpg'], files['photos/BM1_2.jpg']]).toEqual([
    'missingPhotos',
    undefined,
    'gate 2048',
  ]);
});

test('the files of a deleted point last until it is deleted for good', async () => {
  const site = await createSite();
  const { driver, store, blobStore, projectId, pointId } = site;
  const { files: expectedFiles } = await exportArchive(site);
  const deletePoint = async () => {
    await driver.saveCorrection(await planDeletion(store, projectId, { pointIds: [pointId] }));
    await deleteOrphanedBlobs(store, blobStore);
    return (await store.listDeletions(projectId))[0].id;
  };
  const deletionId = await deletePoint();
  expect(await store.listRecords(projectId, 'photos')).toMatchObject([{ noteId: site.noteId }]);
  await driver.saveCorrection(await planRestoration(store, deletionId));
  expect((await exportArchive(site)).files).toEqual(expectedFiles);

  await driver.writeChanges({ deletions: { removeIds: [await deletePoint()] } });
  await deleteOrphanedBlobs(store, blobStore);
  expect([...blobStore.scopes.get(projectId).values()].map((bytes) => strFromU8(bytes))).toEqual([
    'gate 2048',
    'gate 320',
  ]);
});

test('a restored copy keeps its links, and a backup holds no deleted photo', async () => {
  const site = await createSite();
  const { driver, store, blobStore, projectId } = site;
  const [{ id }] = await store.listRecords(projectId, 'photos');
  await driver.saveCorrection(await planDeletion(store, projectId, { photoIds: [id] }));
  const { file } = (await createBackupFile(site, [projectId], Date.now())).value;
  const plan = await prepareRestore(store, wrapBytes(await joinParts(file.content)));
  const [copyId] = (await commitRestore(site, plan.value)).value;
  expect((await exportArchive({ ...site, projectId: copyId })).files['photos.csv']).toContain(
    'photos/BM1.jpg,BM1,Access',
  );
  expect(await blobStore.listBlobIds(copyId)).toHaveLength(2);
});
