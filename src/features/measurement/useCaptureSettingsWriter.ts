import { useStore } from '@/features/data';
import { readProject } from '@/features/data/readRecords';
import { useCurrentProject } from '@/features/projects/currentProject';
import { useProjectWriter } from '@/features/projects/useProjectWriter';
import type { CaptureSettings } from '@/model/captureSettings';

/** Returns a function that saves some of the project's capture settings and reports success. */
export function useCaptureSettingsWriter(): (
  changed: Partial<CaptureSettings>,
) => Promise<boolean> {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeChanges = useProjectWriter();
  return (changed) =>
    writeChanges(async () => {
      const { capture } = await readProject(store, projectId);
      return { project: { capture: { ...capture, ...changed } } };
    });
}
