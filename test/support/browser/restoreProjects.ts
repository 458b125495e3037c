import { buildBackupFile, parseBackupFile } from '../backupFile';
import { clickButton } from './app';
import { chooseFile } from './files';
import { navigateInApp } from './routes';

/** Chooses a file on the Restore screen. */
export function chooseBackupFile(page, file) {
  return chooseFile(page, () => clickButton(page, 'Restore from a file'), file);
}

/** Stores `projects` through the Restore screen, and leaves `page` on that screen. */
export async function restoreProjects(page, projects) {
  const file = buildBackupFile(projects);
  // An invalid record fails here with its line number, instead of in a timeout.
  parseBackupFile(file.content);
  await page.goto('/backup');
  await chooseBackupFile(page, file);
  await page.getByRole('button', { name: /^Restore [\d,]+ projects?$/ }).click();
  await page.getByText(/^[\d,]+ projects? restored$/).waitFor();
}

/** Stores the project `contents`, then opens `path` inside it. */
export async function openProject(page, path, contents) {
  await restoreProjects(page, [contents]);
  await navigateInApp(page, `/project/${contents.project.id}${path}`);
}
