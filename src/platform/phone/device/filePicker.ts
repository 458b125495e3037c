import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/device';

import { createFileSource } from '../fileSource';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android providers disagree on the MIME type of CSV, so a narrower filter disables valid files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [asset] = result.assets;
    return { ...createFileSource(new File(asset.uri)), name: asset.name };
  },
};
