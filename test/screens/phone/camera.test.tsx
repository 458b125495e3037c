// The phone's camera service and the screens, against mocks of the two native libraries.
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { camera } from '@/platform/phone/device/camera';

import { buildPoint } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { expectText, fillFields, pressButton, renderProject } from '../../support/screenSteps';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CONTENTS = { points: [buildPoint('site', 'BM1', { id: 'bm' })] };
const [resize, saveAsync] = [jest.fn(), jest.fn()];

function writeCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(name);
  return { uri: file.uri };
}

beforeEach(() => {
  const image = { width: 3000, height: 4000, saveAsync, release() {} };
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => image,
    release() {},
  });
  saveAsync.mockImplementation(async () => writeCacheFile('encoded.jpg'));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync
    .mockReset()
    .mockImplementation(async () => ({ assets: [writeCacheFile('camera.jpg')] }));
});

test('a new note and its photo survive the system ending the app during the camera', async () => {
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const { services, store, unmount } = await renderProject('/note/draft', {}, { camera });
  await fillFields({ Title: 'Pin found' });
  await pressButton('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  expect(await store.listNotes('site')).toMatchObject([{ title: 'Pin found' }]);
  unmount();

  getPendingResultAsync.mockResolvedValue({ assets: [writeCacheFile('camera.jpg')] });
  renderApp({ services });
  await screen.findByLabelText('Picture 1: Photo');
  expect(screen.getByDisplayValue('Pin found')).toBeOnTheScreen();
  expect(resize.mock.calls).toEqual([[{ width: 1536 }], [{ width: 240 }]]);
  await waitFor(async () => expect((await store.getSettings()).cameraSession).toBeUndefined());
  expect(
    ['camera.jpg', 'encoded.jpg'].filter((name) => new File(Paths.cache, name).exists),
  ).toEqual([]);
});

test('a refused permission and a full disk lose neither the edit nor the photo', async () => {
  const { store } = await renderProject('/point/bm', CONTENTS, { camera });
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await fillFields({ Elevation: '12.5' });
  await pressButton('Take photo');
  await expectText(/The camera is not allowed/);
  expect((await store.getPoints('site')).all[0].z).toBe(12.5);

  saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Take photo');
  await expectText(/storage is full/);
  await pressButton('Try again');
  await expectText('Photo saved');
  expect(await store.listRecords('site', 'photos')).toMatchObject([
    { pointId: 'bm', aspectRatio: 0.75 },
  ]);
});
