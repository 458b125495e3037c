import { planCaptureSettings } from '@/application/measurement/planCaptureSettings';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { CaptureSettings } from '@/model/captureSettings';

/** Returns a function that saves some of the project's capture settings and reports success. */
export function useCaptureSettingsWriter(): (
  changedSettings: Partial<CaptureSettings>,
) => Promise<boolean> {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeChanges = useProjectWriter();
  return (changedSettings) =>
    writeChanges(() => planCaptureSettings(store, projectId, changedSettings));
}
