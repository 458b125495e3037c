import { t } from '@/core/message';
import { dismissTaggedToast, showToast } from '@/ui/overlay/toast';

const TOAST_TAG = 'draftUndo';

export function showDraftUndoToast(message: string, undoEdit: () => void): void {
  showToast({ message, tag: TOAST_TAG, action: { label: t('Undo'), onPress: undoEdit } });
}

/** Called on any later edit, which the undo would discard, and on leaving the screen. */
export function dismissDraftUndoToast(): void {
  dismissTaggedToast(TOAST_TAG);
}
