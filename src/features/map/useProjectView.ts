import { useCallback } from 'react';

import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { DEFAULT_PROJECT_VIEW, type ProjectView } from '@/model/projectView';

type UpdateView = (update: (view: ProjectView) => Partial<ProjectView>) => Promise<void>;

/** How the current project was last shown, and a function that changes it. */
export function useProjectView(): [ProjectView, UpdateView] {
  const store = useStore();
  const { id, view = DEFAULT_PROJECT_VIEW } = useCurrentProject();
  return [view, useCallback((update) => store.updateView(id, update), [store, id])];
}

/** Remembers a tab or camera. The user did not ask for the write, so its failure is not shown. */
export function useViewRecorder(): (changes: Partial<ProjectView>) => void {
  const [, updateView] = useProjectView();
  return useCallback(
    (changes) => void Promise.allSettled([updateView(() => changes)]),
    [updateView],
  );
}
