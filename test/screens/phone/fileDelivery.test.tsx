import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { wrapBytes } from '@/core/byteSource';
import { createDeviceServices } from '@/platform/phone/device';

import { buildPoints } from '../../support/records';
import {
  advanceTime,
  expectText,
  pressButton,
  pressText,
  renderProject,
  takeSharedFile,
} from '../../support/screenSteps';

test('nothing follows a share sheet, and a setting saves exports instead', async () => {
  const { services, store } = await renderProject('/capture', { points: buildPoints('site', 2) });
  await pressButton('Export CSV');
  const { name } = await takeSharedFile(services);
  expect(screen.queryByText('Save to device')).not.toBeOnTheScreen();

  await act(() => store.updateSettings((settings) => ({ ...settings, savesExports: true })));
  await advanceTime(1000);
  await pressButton('Export CSV');
  await expectText(`Saved ${name}`);
});

test('deleting a project deletes its blobs and the cached imports and exports', async () => {
  const { clearFileCache } = createDeviceServices();
  const cachedFiles = ['DocumentPicker', 'exports'].map(
    (name) => new File(Paths.cache, name, 'a.csv'),
  );
  for (const file of cachedFiles) file.create({ intermediates: true });
  const { services } = await renderProject('', {}, { clearFileCache });
  await pressButton('Back');
  await pressButton(/^Actions for/);
  await services.blobStore.putBlob('site', wrapBytes(Buffer.from('photo')));
  await pressText('Delete');
  await pressButton('Delete project');
  await expectText('No projects yet');
  expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false]);
  expect(await services.blobStore.listScopes()).toEqual([]);
});

test('no screen goes back on a drag from its middle', async () => {
  await renderProject('/capture');
  await screen.findByLabelText('Export CSV', { exact: false });
  const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  // The first is the router's own root, which has nothing behind it.
  expect(new Set(nativeScreens.slice(1).map(({ props }) => props.fullScreenSwipeEnabled))).toEqual(
    new Set(['false']),
  );
});
