import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/**
 * An iOS view controller presents one controller at a time, and ignores a request made while it is
 * dismissing another. An unmounted `Modal` emits no `onDismiss`, so its dismissal is given a time.
 */
const IS_QUEUED = Platform.OS === 'ios';
const DISMISSAL_DURATION_MS = IS_QUEUED ? 120 : 0;

interface DialogEntry {
  id: string;
  /** The dialog that this one is rendered in, or null on a screen. */
  parentId: string | null;
}

const useDialogStore = create<{ entries: DialogEntry[] }>(() => ({ entries: [] }));

let dismissalEndTime = 0;

/** In milliseconds. The upper bound covers a system clock that was set back. */
function getRemainingDismissalTime(): number {
  return Math.min(dismissalEndTime - Date.now(), DISMISSAL_DURATION_MS);
}

/** Returns the function that cancels `action`. */
function scheduleAfterDismissal(action: () => void): () => void {
  const remainingTime = getRemainingDismissalTime();
  const timer = remainingTime > 0 ? setTimeout(action, remainingTime) : undefined;
  if (timer === undefined) action();
  return () => clearTimeout(timer);
}

/** Call after closing a sheet. `action` runs once the share sheet or file picker can open. */
export function runAfterDismissal(action: () => void): void {
  // The timer lets React commit the state change that unmounts the sheet.
  setTimeout(() => scheduleAfterDismissal(action), 0);
}

/** Whether a dialog may be mounted. On iOS only the newest of those with one `parentId` may. */
export function useIsPresentable(id: string, parentId: string | null): boolean {
  const [isPresentable, setIsPresentable] = useState(!IS_QUEUED);
  const isNewest = useDialogStore(
    ({ entries }) => entries.findLast((entry) => entry.parentId === parentId)?.id === id,
  );

  useLayoutEffect(() => {
    if (!IS_QUEUED) return undefined;
    useDialogStore.setState(({ entries }) => ({ entries: [...entries, { id, parentId }] }));
    return () =>
      useDialogStore.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }));
  }, [id, parentId]);

  useLayoutEffect(() => {
    if (!isNewest) return undefined;
    const cancelPresentation = scheduleAfterDismissal(() => setIsPresentable(true));
    return () => {
      cancelPresentation();
      setIsPresentable(false);
      dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
    };
  }, [isNewest]);

  return isPresentable;
}
