import type { Project } from '@/model/project';
import type { Store } from '@/storage/store';

/** Stores a new project, with the library that the user has chosen for new projects. */
export async function addProjectWithCodes(store: Store, project: Project): Promise<void> {
  const { codeLibrary } = await store.getSettings();
  if (!codeLibrary) return store.addProject(project);
  const records = { codeLibraries: [codeLibrary] };
  return store.addProjectContents([
    { project, records, calculations: [], notes: [], points: [], datasets: [] },
  ]);
}
