// From the screens, through the phone's services and Expo's JavaScript, to fake native modules.
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { dismissToast } from '@/ui/overlay/toast';

import {
  buildPickerResult,
  clipboardModule,
  documentPickerModule,
  sharingModule,
} from '../../fakes/native/deviceModules';
import { parseCsvRecords } from '../../support/csvRecords';
import { SAMPLE_FILES } from '../../support/importSamples';
import { buildPoint } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import {
  advanceTime,
  expectText,
  pressButton,
  pressText,
  renderProject,
} from '../../support/screenSteps';

const POINTS = [buildPoint('site', 'Ø300', { e: 1000.125, n: 2000.5 })];

async function renderOnPhone(path, contents = {}) {
  const { createDeviceServices } = await import('@/platform/phone/device');
  const { clipboard, filePicker, fileSharer } = createDeviceServices();
  return renderProject(path, contents, { clipboard, filePicker, fileSharer });
}

/** `getResult` gives what the native call resolves to, or throws what it rejects with. */
async function closeDialog(nativeModule, getResult = () => null) {
  await waitFor(() => expect(nativeModule.isOpen()).toBe(true));
  await act(async () => nativeModule.closeDialog(Promise.resolve().then(getResult)));
  await advanceTime(0);
}

function failDialog(nativeModule, message) {
  return closeDialog(nativeModule, () => Promise.reject(new Error(message)));
}

describe('file picker', () => {
  test('a double tap opens one picker, cancelling changes nothing, and a binary file imports', async () => {
    const { store } = await renderOnPhone('/import');
    await pressButton('Choose file');
    await pressButton('Choose file');
    await closeDialog(documentPickerModule, () => ({ canceled: true, assets: null }));
    expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();

    await pressButton('Choose file');
    await closeDialog(documentPickerModule, () => buildPickerResult('Łódź.kmz', SAMPLE_FILES.KMZ));
    expect(documentPickerModule.getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: true, multiple: false }),
    );
    await expectText('Łódź.kmz');
    await pressButton('Import');
    await expectText('Imported 1 point and 1 layer');
    expect((await store.getPoints('site')).all).toMatchObject([
      { name: 'A', e: expect.closeTo(334368.634, 3) },
    ]);
  });

  test('a provider that fails, or a copy that the system has deleted, is reported', async () => {
    await renderOnPhone('/import');
    await pressButton('Choose file');
    await failDialog(documentPickerModule, 'Failed to read the selected document.');
    await expectText(/could not be read/);

    const buildResult = () => buildPickerResult('marks.csv', SAMPLE_FILES['CSV with a header']);
    await pressButton('Choose file');
    await closeDialog(documentPickerModule, buildResult);
    await pressButton('Change file');
    expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();

    await pressButton('Choose file');
    const result = buildResult();
    new File(result.assets[0].uri).delete();
    await closeDialog(documentPickerModule, () => result);
    await expectText(/could not be read/);
  });
});

describe('share sheet', () => {
  test('a full disk and a failed sheet are reported, and the next export is shared', async () => {
    await renderOnPhone('/capture', { points: POINTS });
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    });
    await pressButton('Export CSV');
    await expectText('Export failed: storage is full. Free some space, then try again.');
    expect(sharingModule.shareAsync).not.toHaveBeenCalled();
    act(() => dismissToast());

    await pressButton('Export CSV');
    await failDialog(sharingModule, 'Failed to share the file');
    await expectText('Export failed');

    await pressButton('Export CSV');
    await closeDialog(sharingModule);
    const [uri, { mimeType }] = sharingModule.shareAsync.mock.lastCall;
    expect([uri, mimeType]).toEqual([
      expect.stringMatching(/^file:.*\/Road-A_points_.*\.csv$/),
      'text/csv',
    ]);
    expect(parseCsvRecords(await new File(uri).text())).toMatchObject([{ name: 'Ø300' }]);
  });

  test('a shared backup counts once it is confirmed, and restores through the picker', async () => {
    const { services, store } = await renderOnPhone('', { points: POINTS });
    screen.unmount();
    renderApp({ url: '/backup', services });
    for (const answer of ['Not saved', 'It is saved']) {
      await expectText('Never backed up');
      await pressButton('Back up Road A');
      await pressText('Share');
      await closeDialog(sharingModule);
      await pressButton(answer);
    }
    await expectText(/^Backed up /);

    const sharedFile = new File(sharingModule.shareAsync.mock.lastCall[0]);
    await pressButton('Restore from a file');
    await closeDialog(documentPickerModule, () =>
      buildPickerResult(sharedFile.name, sharedFile.bytesSync()),
    );
    await pressButton('Restore 1 project');
    await expectText('1 project restored');
    const copy = (await store.listProjects()).find(({ id }) => id !== 'site');
    expect((await store.getPoints(copy.id)).all).toMatchObject([
      { name: 'Ø300', e: 1000.125, n: 2000.5 },
    ]);
  });
});

describe('clipboard', () => {
  test('rows are pasted after a refusal and a failure', async () => {
    await renderOnPhone('/calculation/new?type=area');
    // When the user answers "Don't Allow Paste", iOS gives no text and no error.
    await pressButton('Paste rows');
    await expectText(/^Nothing to paste/);

    clipboardModule.getStringAsync.mockRejectedValueOnce(
      new Error("'CLIPBOARD_SERVICE' unavailable"),
    );
    await pressButton('Paste rows');
    await expectText('Allow access to the clipboard, then paste again.');

    clipboardModule.getStringAsync.mockResolvedValue('0\t0\r\n100\t0\r\n100\t50\r\n0\t50\r\n');
    await pressButton('Paste rows');
    await expectText(/4 rows pasted/);
    await pressButton('Calculate');
    await expectText('5000.000 m²');
  });

  test('a copy that the system refuses is not reported as copied', async () => {
    await renderOnPhone('/calculation/new?type=area');
    await pressButton('Try an example');
    await pressText('Arc sides and description');
    await pressText('Write a description');
    await pressButton('Calculate');
    clipboardModule.setStringAsync.mockResolvedValueOnce(false);
    await pressButton(/^Copy/);
    await expectText('Allow access to the clipboard, then copy again.');

    await pressButton(/^Copy/);
    await expectText('Copied');
    const [copiedText] = clipboardModule.setStringAsync.mock.lastCall;
    expect(copiedText).toMatch(/thence/i);
    await expectText(copiedText);
  });
});
