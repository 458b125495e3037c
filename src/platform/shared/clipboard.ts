import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/device';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard write was rejected');
  },
};
