import { t } from '@/core/message';
import type { Clipboard } from '@/services/device';

import { showErrorToast, showToast } from './overlay/toast';

/** Copies `text`, and tells the user whether that succeeded. */
export function writeClipboard(clipboard: Clipboard, text: string): Promise<void> {
  return clipboard.writeText(text).then(
    () => showToast({ message: t('Copied') }),
    () => showErrorToast(t('Allow access to the clipboard, then copy again.')),
  );
}
