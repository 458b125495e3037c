import { buildBackupFile, parseBackupFile } from '../backupFile';
import { chooseFile } from './files';

/** Stores `projects` through the Restore screen, and leaves `page` on that screen. */
export async function restoreProjects(page, projects) {
  const file = buildBackupFile(projects);
  // An invalid record fails here with its line number, instead of in a timeout.
  parseBackupFile(file.content);
  await page.goto('/backup');
  await chooseFile(
    page,
    () => page.getByRole('button', { name: 'Restore from a file' }).click(),
    file,
  );
  await page.getByRole('button', { name: /^Restore [\d,]+ projects?$/ }).click();
  await page.getByText(/^[\d,]+ projects? restored$/).waitFor();
}
