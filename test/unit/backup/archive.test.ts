import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { wrapBytes } from '@/core/byteSource';
import { JobCancelledError } from '@/core/job';
import { commitRestore, createBackupFile, prepareRestore } from '@/features/backup/backupTasks';
import { SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import { deleteOrphanedBlobs } from '@/storage/blobStore/orphanedBlobs';
import { StorageFullError } from '@/storage/errors';

import { TestDatabase } from '../../fakes/storage';
import { joinParts } from '../../support/backupFile';
import { buildBlobPhotos } from '../../support/photos';
import { buildProject, RECORD_TIME } from '../../support/records';

const PHOTOS = [Buffer.alloc(700, 'first'), Buffer.alloc(1024, 'second'), Buffer.alloc(0)];

async function createDevice() {
  const database = new TestDatabase();
  return { database, store: await database.openStore(), blobStore: database.blobStore };
}

async function createSourceDevice(projectValues = {}) {
  const device = await createDevice();
  await device.store.addProject(buildProject({ id: 'road', ...projectValues }));
  for (const photo of PHOTOS) await device.blobStore.putBlob('road', wrapBytes(photo));
  const put = buildBlobPhotos(await device.blobStore.listBlobIds('road'));
  await device.store.write('road', { records: { photos: { put } } });
  return device;
}

async function backUpProject(device) {
  const { file, omittedCount } = (await createBackupFile(device, ['road'], RECORD_TIME)).value;
  return { bytes: await joinParts(file.content), omittedCount };
}

async function restoreBytes(device, bytes, options) {
  const outcome = await prepareRestore(device.store, wrapBytes(bytes));
  return outcome.ok ? commitRestore(device, outcome.value, options) : outcome;
}

function listContents({ blobStore }, scope) {
  return [...blobStore.scopes.get(scope).values()].map((bytes) => Buffer.from(bytes));
}

async function expectEmpty({ store, blobStore }) {
  expect([await store.listProjects(), await blobStore.listScopes()]).toEqual([[], []]);
}

test('a restored project and its copy each own their blobs', async () => {
  const { bytes } = await backUpProject(await createSourceDevice());
  const device = await createDevice();
  await restoreBytes(device, bytes);
  expect(listContents(device, 'road')).toEqual(PHOTOS);
  const [copyId] = (await restoreBytes(device, bytes)).value;
  await device.blobStore.deleteScope('road');
  expect(listContents(device, copyId)).toEqual(PHOTOS);
});

test("the system's tar unpacks a backup, and its own archive of the files restores", async () => {
  const source = await createSourceDevice();
  const directory = mkdtempSync(path.join(tmpdir(), 'backup-'));
  try {
    execFileSync('tar', ['-xf', '-'], {
      cwd: directory,
      input: (await backUpProject(source)).bytes,
    });
    const blobIds = await source.blobStore.listBlobIds('road');
    expect(blobIds.map((id) => readFileSync(path.join(directory, 'blobs', id)))).toEqual(PHOTOS);

    const device = await createDevice();
    const { errors } = await restoreBytes(
      device,
      readFileSync(path.join(directory, 'backup.jsonl')),
    );
    expect(errors[0].message.id).toMatch(/only one part of a backup/);
    await restoreBytes(
      device,
      execFileSync('tar', ['--format=pax', '-cf', '-', '.'], { cwd: directory }),
    );
    expect(listContents(device, 'road')).toEqual(PHOTOS);
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('a truncated or altered archive restores whole or not at all', async () => {
  const { bytes } = await backUpProject(await createSourceDevice());
  const errorCodes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.boolean(), async (offset, isTruncated) => {
      const damagedBytes = Buffer.from(bytes);
      damagedBytes[offset] ^= 1;
      const device = await createDevice();
      const outcome = await restoreBytes(
        device,
        isTruncated ? bytes.subarray(0, offset) : damagedBytes,
      );
      if (outcome.ok) return expect(listContents(device, 'road')).toEqual(PHOTOS);
      errorCodes.add(outcome.errors[0].code);
      await expectEmpty(device);
    }),
    { seed: 14, numRuns: 80 },
  );
  expect([...errorCodes]).toEqual(expect.arrayContaining(['backup-altered', 'backup-incomplete']));
});

test.each([
  ['a full disk', StorageFullError, ({ database }) => (database.isFull = true)],
  ['a cancellation', JobCancelledError, (_device, controller) => controller.abort()],
])('%s after any blob leaves nothing', async (_name, expectedError, interruptRestore) => {
  const { bytes } = await backUpProject(await createSourceDevice());
  for (let lastIndex = 0; lastIndex < PHOTOS.length; lastIndex++) {
    const device = await createDevice();
    const controller = new AbortController();
    const { putBlob } = device.blobStore;
    let index = 0;
    device.blobStore.putBlob = (...parameters) =>
      putBlob(...parameters).finally(
        () => index++ === lastIndex && interruptRestore(device, controller),
      );
    await expect(restoreBytes(device, bytes, controller)).rejects.toThrow(expectedError);
    await expectEmpty(device);
  }
});

test('a damaged blob is left out and counted, and the rest restores', async () => {
  const source = await createSourceDevice();
  source.blobStore.scopes.get('road').values().next().value[0] ^= 1;
  const { bytes, omittedCount } = await backUpProject(source);
  const device = await createDevice();
  await restoreBytes(device, bytes);
  expect([omittedCount, listContents(device, 'road')]).toEqual([1, PHOTOS.slice(1)]);
});

test('a backup holds only the shared blobs in use, and a failed restore keeps existing ones', async () => {
  const grid = Buffer.alloc(600, 'grid');
  const device = await createDevice();
  const blobId = await device.blobStore.putBlob(SHARED_SCOPE, wrapBytes(grid));
  const geoid = {
    blobId,
    fileName: 'a.gtx',
    name: 'A',
    datumName: '',
    frameName: '',
    accuracy: null,
  };
  const source = await createSourceDevice({
    georeference: { system: { kind: 'local' }, grids: { geoid } },
  });
  for (const content of [grid, Buffer.from('unused')])
    await source.blobStore.putBlob(SHARED_SCOPE, wrapBytes(content));
  const { bytes } = await backUpProject(source);

  device.database.onBatch = jest.fn().mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(restoreBytes(device, bytes)).rejects.toThrow('disk I/O error');
  expect(await device.blobStore.listScopes()).toEqual([SHARED_SCOPE]);

  device.blobStore.scopes.get(SHARED_SCOPE).get(blobId)[0] ^= 1;
  await restoreBytes(device, bytes);
  expect(listContents(device, SHARED_SCOPE)).toEqual([grid]);
});

test('only the blobs of a project that does not exist are orphans', async () => {
  const { store, blobStore } = await createSourceDevice();
  for (const scope of ['killed', SHARED_SCOPE])
    await blobStore.putBlob(scope, wrapBytes(PHOTOS[0]));
  await deleteOrphanedBlobs(store, blobStore);
  expect(await blobStore.listScopes()).toEqual(['road', SHARED_SCOPE]);
});

test.each([
  ['dms', { hasOwnAngleFormat: true, units: { angleFormat: 'decimal' } }],
  ['decimal', { hasOwnAngleFormat: false }],
])(
  'a decimal format from the settings is kept on a device that uses %s',
  async (deviceFormat, expectedProject) => {
    const setFormat = ({ store }, angleFormat) =>
      store.updateSettings((settings) => ({
        ...settings,
        units: { ...settings.units, angleFormat },
      }));
    const [source, device] = [await createSourceDevice(), await createDevice()];
    await setFormat(source, 'decimal');
    await setFormat(device, deviceFormat);
    await restoreBytes(device, (await backUpProject(source)).bytes);
    expect(await device.store.getProject('road')).toMatchObject(expectedProject);
  },
);

test('a version 1 backup restores', async () => {
  const device = await createDevice();
  await restoreBytes(device, readFileSync('test/fixtures/storage/version-1/backup.jsonl'));
  const [project] = await device.store.listProjects();
  expect(project.calculationCount).toBe(27);
});
