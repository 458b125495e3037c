import { t } from '@/core/message';
import type { Clipboard } from '@/services/device';

import { showErrorToast, showToast } from './overlay/toast';

/** Resolves to the clipboard's text, or to null after telling the user why there is none. */
export async function readClipboard(clipboard: Clipboard): Promise<string | null> {
  try {
    const text = await clipboard.readText();
    if (text.trim() !== '') return text;
    showToast({ message: t('Nothing to paste. Copy the values first.') });
  } catch {
    showErrorToast(t('Allow access to the clipboard, then paste again.'));
  }
  return null;
}
