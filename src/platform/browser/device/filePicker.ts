import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/device';

export const filePicker: FilePicker = {
  async pickFile() {
    // `base64` would read the whole file before its size can be checked.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
