import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/device';

import { createBlobSource } from '../blobSource';

export const filePicker: FilePicker = {
  async pickFile() {
    // `base64` would read the whole file before its size can be checked.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    return file ? { ...createBlobSource(file), name: file.name } : null;
  },
};
