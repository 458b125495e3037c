// The phone's device services against mocks of the native modules.
import { readFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';

import { wrapBytes } from '@/core/byteSource';
import { filePicker } from '@/platform/phone/device/filePicker';
import { createFileSharer } from '@/platform/phone/device/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CSV_FILE = { name: 'Road A_points.csv', mimeType: 'text/csv', content: 'name\r\nØ300\r\n' };

const runTask = (task) => task({});

describe('fileSharer', () => {
  beforeEach(() => shareAsync.mockReset());

  test('shares the written file, and replaces an earlier one of the same name', async () => {
    const fileSharer = createFileSharer();
    await fileSharer.shareFile({ ...CSV_FILE, content: 'a longer, earlier export' }, runTask);
    await fileSharer.shareFile(CSV_FILE, runTask);
    const [uri, options] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe(CSV_FILE.content);
    expect(options).toMatchObject({ mimeType: 'text/csv', anchor: expect.any(Object) });
  });

  test('rejects on a failure and works afterwards', async () => {
    const fileSharer = createFileSharer();
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(fileSharer.shareFile(CSV_FILE, runTask)).rejects.toThrow('No activity');
    await fileSharer.shareFile(CSV_FILE, runTask);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('drops a concurrent request only on Android', async () => {
    const fileSharer = createFileSharer();
    await Promise.all([
      fileSharer.shareFile(CSV_FILE, runTask),
      fileSharer.shareFile(CSV_FILE, runTask),
    ]);
    expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 2);
  });
});

describe('saveFile', () => {
  const { saveFile } = createFileSharer();

  test('writes to the picked directory, replaces nothing and leaves no copy', async () => {
    const outputDirectory = Paths.document.createDirectory('card');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
    const cacheSize = Paths.cache.size;
    const parts = ['ab', 'c'].map((text) => wrapBytes(Buffer.from(text)));
    expect(await saveFile({ name: 'a.tar', content: 'first' }, runTask)).toBe('saved');
    expect(await saveFile({ name: 'a.tar', content: parts }, runTask)).toBe('saved');
    expect(outputDirectory.list().map((file) => [file.name, file.textSync()])).toEqual([
      ['a.tar', 'first'],
      ['a-2.tar', 'abc'],
    ]);
    expect(Paths.cache.size).toBe(cacheSize);
  });

  test('tells a cancellation from a failure', async () => {
    const picker = Platform.OS === 'android' ? 'The file picker' : 'File picking';
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValueOnce(new Error(`${picker} was cancelled by the user`))
      .mockResolvedValueOnce(new Directory(Paths.document, 'ejected'));
    expect(await saveFile(CSV_FILE, runTask)).toBe('cancelled');
    await expect(saveFile(CSV_FILE, runTask)).rejects.toThrow('does not exist');
  });
});

describe('filePicker', () => {
  test('returns null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toBeNull();
  });

  test('reads the size from the file when the provider omits it', async () => {
    const file = new File(Paths.cache, 'picked.csv');
    file.create();
    file.write('abc');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'a.csv', uri: file.uri }],
    });
    const pickedFile = await filePicker.pickFile();
    expect(pickedFile).toMatchObject({ name: 'a.csv', size: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
  });
});

test('networkMonitor reports the connection and makes no request', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  const { createNetworkMonitor } = await import('@/platform/shared/networkMonitor');
  const isConnected = await new Promise((resolve) => createNetworkMonitor().subscribe(resolve));
  expect(isConnected).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('installTextDecoder lets fontkit read a font without a native decoder', async () => {
  const { TextDecoder, Buffer, HermesInternal } = globalThis;
  const { FiraSans_400Regular: fontPath } = await import('@expo-google-fonts/fira-sans/400Regular');
  try {
    // @exodus/bytes selects its implementation from these globals.
    Object.assign(globalThis, { TextDecoder: undefined, Buffer: undefined, HermesInternal: {} });
    (await import('@/platform/phone/installTextDecoder')).installTextDecoder();
    const fontkit = await import('@cantoo/fontkit');
    expect(fontkit.create(new Uint8Array(readFileSync(fontPath))).postscriptName).toBe(
      'FiraSans-Regular',
    );
  } finally {
    Object.assign(globalThis, { TextDecoder, Buffer, HermesInternal });
  }
});
