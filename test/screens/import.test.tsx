import { waitFor } from '@testing-library/react-native';

import { createByteSource } from '@/core/byteSource';

import { SAMPLE_FILES } from '../support/importSamples';
import { expectText, pressButton, renderProject } from '../support/screenSteps';

test('a KMZ file is previewed, imported and undone', async () => {
  const { store, services } = await renderProject('/import');
  services.filePicker.enqueueFile('site.kmz', SAMPLE_FILES.KMZ);
  await pressButton('Choose file');
  await expectText('KMZ · Latitude and longitude');
  await pressButton('Import');
  await expectText('Imported 1 point and 1 layer');
  expect((await store.getPoints('site')).all).toMatchObject([
    { name: 'A', e: expect.closeTo(334368.634, 3), n: expect.closeTo(6250948.345, 3), z: 40 },
  ]);
  await pressButton('Undo');
  await waitFor(async () => expect(await store.listDatasets('site')).toEqual([]));
  expect((await store.getPoints('site')).all).toEqual([]);
});

test('an oversized file is refused after only its start is read', async () => {
  const readRange = jest.fn(async (start, end) => new Uint8Array(end - start));
  const file = { ...createByteSource(50_000_001, readRange), name: 'scan.csv' };
  await renderProject('/import', {}, { filePicker: { pickFile: async () => file } });
  await pressButton('Choose file');
  await expectText(/larger than 50 MB/);
  expect(Math.max(...readRange.mock.calls.flat())).toBeLessThan(1e6);
});
