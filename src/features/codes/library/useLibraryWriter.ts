import { planLibraryEdit } from '@/application/codes/planCodeChanges';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { CodeLibrary } from '@/model/codeLibrary';

/** Resolves to whether the library was saved. */
type WriteLibrary = (
  editLibrary: (library: CodeLibrary) => CodeLibrary,
  undoMessage: string,
) => Promise<boolean>;

export function useLibraryWriter(): WriteLibrary {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeCorrection = useCorrectionWriter();
  return (editLibrary, undoMessage) =>
    writeCorrection(() => planLibraryEdit(store, projectId, editLibrary), { undoMessage });
}
