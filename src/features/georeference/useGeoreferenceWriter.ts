import { readProject } from '@/application/readRecords';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { Georeference } from '@/model/georeference';
import { dismissToast } from '@/ui/overlay/toast';

export type GeoreferenceEdit = (current: Georeference) => Georeference;

/** Saves an edit that moves no point. Any other edit goes through `useChangeReview`. */
export function useGeoreferenceWriter(): (
  edit: GeoreferenceEdit,
  undoMessage?: string,
) => Promise<boolean> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return (editGeoreference, undoMessage) => {
    // An undo restores the whole georeference, so an earlier one would also revert this edit.
    dismissToast();
    return writeChanges(
      async () => {
        const { georeference } = await readProject(store, projectId);
        return { project: { georeference: editGeoreference(georeference) } };
      },
      { undoMessage },
    );
  };
}
