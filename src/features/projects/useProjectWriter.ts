import { useCallback } from 'react';

import { JobCancelledError, type JobOptions } from '@/domain/job';
import { describeWriteError, useStore } from '@/features/data';
import type { ChangeSource } from '@/storage/store';
import { showToast } from '@/ui/overlay/toast';

import { useCurrentProject } from './currentProject';

interface WriteOptions {
  /** Confirms the write in a toast that offers Undo. */
  undoMessage?: string;
  jobOptions?: JobOptions;
}

/** Resolves to whether the changes were saved. */
export type WriteChanges = (changes: ChangeSource, options?: WriteOptions) => Promise<boolean>;

/** Resolves to whether `write` succeeded, after showing the user why if it did not. */
export async function reportWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showToast({
      message: describeWriteError(error),
      isError: !(error instanceof JobCancelledError),
    });
    return false;
  }
}

export function useProjectWriter(): WriteChanges {
  const store = useStore();
  const projectId = useCurrentProject().id;
  return useCallback(
    (changes, { undoMessage, jobOptions } = {}) =>
      reportWrite(
        store.write(projectId, changes, jobOptions).then((inverse) => {
          if (!undoMessage) return;
          const undoWrite = (): void => void reportWrite(store.write(projectId, inverse));
          showToast({ message: undoMessage, action: { label: 'Undo', onPress: undoWrite } });
        }),
      ),
    [store, projectId],
  );
}
