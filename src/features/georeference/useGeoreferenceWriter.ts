import type { ProjectReader } from '@/application/projectReader';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { ChangeSet } from '@/model/changeSet';
import { dismissToast } from '@/ui/overlay/toast';

/** Saves an edit that moves no point. Any other edit goes through `useChangeReview`. */
export function useGeoreferenceWriter<Request>(
  planEdit: (reader: ProjectReader, projectId: string, request: Request) => Promise<ChangeSet>,
): (request: Request, undoMessage?: string) => Promise<boolean> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return (request, undoMessage) => {
    // An undo restores the whole georeference, so an earlier one would also revert this edit.
    dismissToast();
    return writeChanges(() => planEdit(store, projectId, request), { undoMessage });
  };
}
