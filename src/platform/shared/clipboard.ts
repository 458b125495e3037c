import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/device';

export const clipboardAccess: Pick<Clipboard, 'readText' | 'writeText'> = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard write was rejected');
  },
};
