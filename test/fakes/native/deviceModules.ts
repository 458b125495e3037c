// These follow each library's Kotlin and Swift source. expo-file-system has its own mock.
import { File, Paths } from 'expo-file-system';

import { installNativeModule } from './installNativeModule';

let pickedFileCount = 0;

/** A system dialog. `closeDialog` settles the pending call with a value or a rejected promise. */
function createDialog(inProgressMessage) {
  let resolveCall = null;
  return {
    openDialog: jest.fn(() =>
      resolveCall
        ? Promise.reject(new Error(inProgressMessage))
        : new Promise((resolve) => (resolveCall = resolve)),
    ),
    isOpen: () => resolveCall !== null,
    closeDialog(result) {
      resolveCall(result);
      resolveCall = null;
    },
  };
}

export const documentPickerModule = installNativeModule('ExpoDocumentPicker', () => {
  const dialog = createDialog('Different document picking in progress');
  return { ...dialog, getDocumentAsync: dialog.openDialog };
});

export const sharingModule = installNativeModule('ExpoSharing', () => {
  const dialog = createDialog('Another share request is being processed now');
  return { ...dialog, shareAsync: dialog.openDialog };
});

export const clipboardModule = installNativeModule('ExpoClipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));

/** The picker copies the file to the cache under a generated name. */
export function buildPickerResult(name, content) {
  const file = new File(Paths.cache, 'DocumentPicker', String(++pickedFileCount));
  file.create({ intermediates: true });
  file.write(content);
  return { canceled: false, assets: [{ name, uri: file.uri }] };
}
