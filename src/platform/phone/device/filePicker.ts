import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/device';

import { createFileSource } from '../fileSource';

let isPickerOpen = false;

export const filePicker: FilePicker = {
  async pickFile() {
    // Both platforms reject a second request while the picker is open, which a double tap causes.
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      // Android providers disagree on the MIME type of CSV, so a narrower filter disables valid files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [asset] = result.assets;
      return { ...createFileSource(new File(asset.uri)), name: asset.name };
    } finally {
      isPickerOpen = false;
    }
  },
};
