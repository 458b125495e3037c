import { useCallback } from 'react';

import type { JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { reportWrite, useStore } from '@/features/data';
import { type ChangeSet, isEmptyChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import type { ChangeSource, Store } from '@/storage/store';
import { dismissTaggedToast, showToast, useToastStore } from '@/ui/overlay/toast';

import { useCurrentProject } from './currentProject';

interface WriteOptions {
  /** Confirms the write in a toast that offers Undo. */
  undoMessage?: string;
  /** Called once the undo is saved. */
  onUndo?: () => void;
  jobOptions?: JobOptions;
}

/** Resolves to whether the changes were saved. */
type WriteChanges = (changes: ChangeSource, options?: WriteOptions) => Promise<boolean>;

/** The offer ends when records that the undo would overwrite are written again, or deleted. */
function showUndoToast(
  store: Store,
  projectId: string,
  inverse: ChangeSet,
  message: string,
  onUndo?: () => void,
): void {
  const tag = createId();
  const onPress = (): void => void reportWrite(store.write(projectId, inverse).then(onUndo));
  showToast({ message, tag, action: { label: t('Undo'), onPress } });
  const calculationIds = new Set<unknown>(inverse.calculations?.put?.map(({ id }) => id));
  const subjects = new Set([...Object.keys({ ...inverse, ...inverse.records }), 'deletions']);
  // Every write changes these two. Calculations are compared by id.
  subjects.delete('project');
  subjects.delete('calculations');
  const unsubscribe = store.subscribe((changedKeys) => {
    if (
      changedKeys.some(
        ([subject, id]) => calculationIds.has(id) || (id === projectId && subjects.has(subject)),
      )
    )
      dismissTaggedToast(tag);
    if (useToastStore.getState().toast?.tag !== tag) unsubscribe();
  });
}

export function useProjectWriter(): WriteChanges {
  const store = useStore();
  const projectId = useCurrentProject().id;
  return useCallback(
    (changes, { undoMessage, onUndo, jobOptions } = {}) =>
      reportWrite(
        store.write(projectId, changes, jobOptions).then((inverse) => {
          if (undoMessage && !isEmptyChangeSet(inverse))
            showUndoToast(store, projectId, inverse, undoMessage, onUndo);
        }),
      ),
    [store, projectId],
  );
}
