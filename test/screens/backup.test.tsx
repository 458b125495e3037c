import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';

import { createByteSource, wrapBytes } from '@/core/byteSource';
import { createBackupFile } from '@/features/backup/createBackupFile';
import { DataProvider, useNotes, usePoints, useSettings } from '@/features/data';
import { ServicesContext } from '@/services/services';
import { buildRowOperation } from '@/storage/database/connection';
import { NewerDatabaseError } from '@/storage/errors';

import { createFakeServices } from '../fakes/services';
import { buildBackupFile, parseBackupFile } from '../support/backupFile';
import { buildPhoto } from '../support/photos';
import {
  buildNote,
  buildPoints,
  buildProject,
  buildProjectContents,
  RECORD_TIME,
} from '../support/records';
import { renderApp } from '../support/renderApp';
import { pressButton, pressText } from '../support/screenSteps';

const ROAD = buildProjectContents({
  project: buildProject({ id: 'road' }),
  points: buildPoints('road', 3),
});
const PLOT = buildProjectContents({ project: buildProject({ id: 'plot', name: 'Plot 5' }) });

async function createServices(projects) {
  const services = createFakeServices();
  await (await services.database.openStore()).addProjectContents(projects);
  return services;
}

async function chooseBackup(services, content) {
  services.filePicker.enqueueFile('backup.jsonl', content);
  await pressButton('Restore from a file');
}

test('a backup records its time only once the file is saved or the user confirms it', async () => {
  const { services } = renderApp({ url: '/backup', services: await createServices([ROAD, PLOT]) });
  services.fileSharer.failNextShare();
  await pressButton('Back up Road A');
  await pressText('Share');
  await screen.findByText('Export failed');
  await pressButton('Back up Road A');
  await pressText('Share');
  await pressButton('Not saved');
  expect(screen.getAllByText('Never backed up')).toHaveLength(2);

  await pressButton('Back up Road A');
  await pressText('Share');
  await pressButton('It is saved');
  await screen.findByText(/^Backed up /);
  const { createdAt, projects } = parseBackupFile(services.fileSharer.sharedFiles[1].content);
  expect(projects).toMatchObject([{ points: ROAD.points }]);
  expect(await (await services.openStore()).getProject('road')).toMatchObject({
    lastBackupAt: createdAt,
    updatedAt: RECORD_TIME,
  });

  await pressButton('Back up Plot 5');
  await pressText('Save to device');
  await waitFor(() => expect(screen.getAllByText('Up to date')).toHaveLength(2));
});

test('a photo whose file is lost is named by its point, and comes back from a backup', async () => {
  const services = await createServices([ROAD]);
  const { blobStore } = services;
  const store = await services.database.openStore();
  const photos = [];
  for (const { id: pointId } of ROAD.points) {
    const blobId = await blobStore.putBlob('road', wrapBytes(new Uint8Array(Buffer.from(pointId))));
    photos.push(buildPhoto({ pointId, image: { blobId, thumbnailId: blobId } }));
  }
  await store.write('road', { records: { photos: { put: photos } } });
  const { content } = (await createBackupFile({ store, blobStore }, ['road'], 1)).value.file;
  const backup = Buffer.concat(await Promise.all(content.map((part) => part.readBytes())));
  await blobStore.deleteBlob('road', photos[1].image.blobId);

  renderApp({ url: '/project/road', services });
  await screen.findByText(`1 photo (${ROAD.points[1].name})`);
  services.filePicker.enqueueFile('backup.zip', new Uint8Array(backup));
  await pressText('Files are missing');
  await pressText('Get from a backup');
  await screen.findByText('Files recovered');
  await waitFor(() => expect(screen.queryByText('Files are missing')).toBeNull());
  expect(await blobStore.listBlobIds('road')).toHaveLength(3);
});

test('a restore refuses a bad file, stores nothing when storage is full, and never overwrites', async () => {
  const { services } = renderApp({ url: '/backup', services: await createServices([ROAD]) });
  const { content } = buildBackupFile([ROAD, PLOT]);
  await chooseBackup(services, content.subarray(0, 300));
  await screen.findByText(/This backup is incomplete/);

  services.database.isFull = true;
  await chooseBackup(services, content);
  await pressButton('Restore 2 projects');
  await screen.findByText(/storage is full/);
  expect(screen.queryByText('Plot 5')).not.toBeOnTheScreen();

  services.database.isFull = false;
  await chooseBackup(services, content);
  await screen.findByText('1 project already on this device');
  await pressButton('Restore 2 projects');
  await screen.findByText('2 projects restored');
  for (const name of ['Road A', 'Road A (restored)', 'Plot 5']) await screen.findByText(name);
});

test('an oversized file is refused before it is read', async () => {
  const readRange = jest.fn(async (start, end) => new Uint8Array(end - start));
  const file = { ...createByteSource(2e9, readRange), name: 'video.mp4' };
  renderApp({ url: '/backup', services: { filePicker: { pickFile: async () => file } } });
  await pressButton('Restore from a file');
  await screen.findByText('This file is 2000 MB. A backup can be up to 500 MB.');
  expect(readRange.mock.calls).toEqual([[0, 512]]);
});

test('an unreadable project is reported, and its backup is restored beside it', async () => {
  const services = await createServices([ROAD]);
  const connection = await services.database.openConnection();
  const [row] = await connection.fetchAll('projects');
  await connection.runBatch([buildRowOperation('update', 'projects', { ...row, json: '{' })]);
  renderApp({ url: '/backup', services });
  await screen.findByText('Could not read 1 project');

  await chooseBackup(services, buildBackupFile([ROAD]).content);
  await pressButton('Restore 1 project');
  await screen.findByText('1 project restored');
  expect(await connection.fetchByIds('projects', ['road'])).toMatchObject([{ json: '{' }]);
});

test('a newer database is explained, and opening can be repeated', async () => {
  const openStore = jest
    .fn(createFakeServices().openStore)
    .mockRejectedValueOnce(new NewerDatabaseError(2, 1));
  renderApp({ services: { openStore } });
  await screen.findByText(/saved by a newer version/);
  await pressButton('Try again');
  await screen.findByText('No projects yet');
});

test('offline, a write refreshes only the queries that it affects', async () => {
  jest.useFakeTimers();
  const isOnline = jest.spyOn(onlineManager, 'isOnline').mockReturnValue(false);
  const services = await createServices([ROAD]);
  const store = await services.openStore();
  const getPoints = jest.spyOn(store, 'getPoints');
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <DataProvider renderFallback={() => null}>{children}</DataProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => [
      useSettings().decimals,
      useNotes('road').data?.length,
      usePoints('road').data?.all.length,
    ],
    { wrapper },
  );
  await waitFor(() => expect(result.current).toEqual([3, 0, 3]));

  await act(() => store.write('road', { notes: { put: [buildNote('road')] } }));
  await act(() => store.updateSettings((settings) => ({ ...settings, decimals: 4 })));
  await waitFor(() => expect(result.current).toEqual([4, 1, 3]));
  expect(getPoints).toHaveBeenCalledTimes(1);
  isOnline.mockRestore();
});
