import { screen } from '@testing-library/react-native';

import { createStorageServices } from '../fakes/storage';
import { parseBackupFile } from '../support/backupFile';
import { buildPoint } from '../support/records';
import {
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
  takeSharedFile,
} from '../support/screenSteps';
import { buildTraverseChain } from '../support/traverseChain';

jest.mock('@/features/updates/UpdatesScreen', () => ({
  UpdatesScreen: () => {
    throw new Error('Injected render error');
  },
}));

const STORAGE_FULL = /^Not saved: storage is full/;

async function renderWithFullStorage(path, contents) {
  const services = createStorageServices();
  const { store } = await renderProject(path, contents, services);
  services.database.isFull = true;
  return { store, database: services.database };
}

test('a crash in one screen leaves backup and the other screens usable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const points = [buildPoint('site', 'CP1')];
  const { services } = await renderProject('/updates', { points });
  await expectText('This screen stopped working');
  await pressButton('Back up projects');
  await pressButton('Back up Road A');
  await pressText('Share');
  const backup = parseBackupFile((await takeSharedFile(services)).content);
  expect(backup.projects[0].points).toEqual(points);
  await pressButton('Back');
  await pressButton('Go to projects');
  await pressText('Road A');
  await pressText('Points');
  await expectText('CP1');
  consoleError.mockRestore();
});

test('a failed calculator save keeps the entry, never looks saved and can be repeated', async () => {
  const chain = buildTraverseChain(1);
  const { id } = chain.calculations[0];
  const { store, database } = await renderWithFullStorage(`/calculation/${id}`, chain);
  const readDistance = async () =>
    (await store.getCalculation(id)).draft.values.legs.rows[0].cells.distance;
  await fillFields({ 'Leg 1 Distance': '123.45' });
  await pressButton('Save');
  await expectText(STORAGE_FULL);
  expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
  expect(screen.getByDisplayValue('123.45')).toBeOnTheScreen();
  expect(await readDistance()).toBe('100');
  database.isFull = false;
  await pressButton('Try again');
  await expectText('Saved');
  expect(await readDistance()).toBe('123.45');
});

test('a tolerance that was not saved says so beside its field', async () => {
  await renderWithFullStorage('/settings');
  await fillFields({ 'Closure, 1 in': '20000' });
  await expectText('Not saved. Type it again.');
});
